import { foldText } from './fold-text';

export type TextSegment = { text: string; isMatch: boolean };

/** Splits `text` into alternating segments that do and do not match one of `foldedTerms`. */
export function splitByMatches(text: string, foldedTerms: readonly string[]): TextSegment[] {
  // Folding can change the length, so each character is folded separately to map indexes back.
  const characters = Array.from(text, (original) => ({ original, folded: foldText(original) }));
  const foldedText = characters.map(({ folded }) => folded).join('');
  const matchFlags = new Array<boolean>(foldedText.length).fill(false);
  for (const term of foldedTerms) {
    for (
      let index = foldedText.indexOf(term);
      index >= 0;
      index = foldedText.indexOf(term, index + 1)
    ) {
      matchFlags.fill(true, index, index + term.length);
    }
  }

  const segments: TextSegment[] = [];
  let foldedLength = 0;
  for (const { original, folded } of characters) {
    foldedLength += folded.length;
    const isMatch = matchFlags[foldedLength - 1] ?? false;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += original;
    else segments.push({ text: original, isMatch });
  }
  return segments;
}
