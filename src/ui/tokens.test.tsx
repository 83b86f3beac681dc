import { CATEGORY_COLORS } from '@/domain/categories/category-appearance';

import { DARK_THEME, LIGHT_THEME } from './theme';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ['textPrimary', 'background'],
  ['textPrimary', 'surface'],
  ['textPrimary', 'surfaceRaised'],
  ['textPrimary', 'fill'],
  ['textPrimary', 'warningBackground'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'fill'],
  ['textSecondary', 'dangerBackground'],
  ['textPlaceholder', 'surface'],
  ['textPlaceholder', 'background'],
  ['textInverse', 'textPrimary'],
  ['textInverse', 'danger'],
  ['danger', 'surface'],
  ['danger', 'background'],
  ['danger', 'dangerBackground'],
  ['warning', 'warningBackground'],
];

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (_themeName, { colors, getTint }) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  describe.each(Object.entries(CATEGORY_COLORS))('%s', (_colorName, color) => {
    test('has a contrast of 3 on the surface', () => {
      expect(getContrast(color, colors.surface)).toBeGreaterThanOrEqual(3);
    });

    test('gives secondary text a contrast of 4.5 on its tint', () => {
      expect(getContrast(colors.textSecondary, getTint(color))).toBeGreaterThanOrEqual(4.5);
    });
  });
});
