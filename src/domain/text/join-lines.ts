/** Replaces each run of line breaks with a space. */
export function joinLines(text: string): string {
  return text.replace(/[\r\n]+/g, ' ');
}
