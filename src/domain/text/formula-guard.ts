/**
 * Matches text that a spreadsheet would evaluate, which CSV export prefixes with an apostrophe.
 * It also matches such text behind apostrophes, so that removing one always restores the original.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function removeFormulaGuard(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
