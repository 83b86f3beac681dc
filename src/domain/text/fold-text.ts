const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const FOLDED_PATTERN = /[\u0300-\u036fłøđıßς‘’]/g;
/** Characters that Unicode does not decompose, and the apostrophes that phone keyboards insert. */
const REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};

/** Removes case and accents, so that `cafe` matches `Café`. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(FOLDED_PATTERN, (character) => REPLACEMENTS[character] ?? '');
}
