export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function fitsCodePoints(text: string, maxCount: number): boolean {
  // The UTF-16 length is an upper bound, so most text needs no count.
  return text.length <= maxCount || countCodePoints(text) <= maxCount;
}

/** Shortens `text` to `maxCount` code points, of which the last is then an ellipsis. */
export function truncateText(text: string, maxCount: number): string {
  if (fitsCodePoints(text, maxCount)) return text;
  return `${Array.from(text)
    .slice(0, maxCount - 1)
    .join('')}…`;
}
