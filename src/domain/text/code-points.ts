export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function fitsCodePoints(text: string, maxCount: number): boolean {
  // The UTF-16 length is an upper bound, so most text needs no count.
  return text.length <= maxCount || countCodePoints(text) <= maxCount;
}
