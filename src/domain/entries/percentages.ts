/**
 * Converts positive integers to whole percentages that add up to 100, by the largest-remainder
 * method. The lower index wins a tie.
 */
export function calculatePercentages(values: readonly number[]): number[] {
  const total = values.reduce((sum, value) => sum + value, 0);
  const shares = values.map((value) => ({
    percent: Math.floor((value * 100) / total),
    remainder: (value * 100) % total,
  }));

  const unassignedPercent = shares.reduce((rest, share) => rest - share.percent, 100);
  const sharesByRemainder = [...shares].sort((first, second) => second.remainder - first.remainder);
  for (const share of sharesByRemainder.slice(0, unassignedPercent)) share.percent += 1;

  return shares.map((share) => share.percent);
}
