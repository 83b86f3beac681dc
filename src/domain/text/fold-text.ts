const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Removes case and accents, so that `cafe` matches `Café`. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  // The lower case of Σ depends on its position in the word.
  return lowerCaseText.normalize('NFD').replace(COMBINING_ACCENT_PATTERN, '').replaceAll('ς', 'σ');
}
