/** `45 min`, `2 h` or `1 h 15 min`. */
export function formatDuration(durationMin: number): string {
  const hourCount = Math.floor(durationMin / 60);
  const minuteCount = durationMin % 60;
  if (hourCount === 0) return `${minuteCount} min`;
  const hours = `${formatInteger(hourCount)} h`;
  return minuteCount === 0 ? hours : `${hours} ${minuteCount} min`;
}

/** Joins each number to its unit with a no-break space, for large text that can wrap. */
export function attachUnits(text: string): string {
  return text.replace(/(\d) /g, '$1\u00A0');
}

/** `58,400`. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `1 day` or `3 days`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, 'entry', 'entries');
}

/** Formats a non-empty share, so a `percent` of 0 is `<1%`. */
export function formatPercent(percent: number): string {
  return percent === 0 ? '<1%' : `${percent}%`;
}
