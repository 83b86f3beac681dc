export const LIGHT_COLORS = {
  background: '#F5F5F3',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  fill: '#EAEAE7',
  separator: '#E6E6E3',
  outline: '#C4C6CB',
  textPrimary: '#16171B',
  textSecondary: '#5C606A',
  textPlaceholder: '#6C707A',
  /** Text on a `textPrimary` or `danger` background. */
  textInverse: '#FFFFFF',
  danger: '#C62F2A',
  dangerBackground: '#FCEBEA',
  warning: '#8A5A00',
  warningBackground: '#FFF3D6',
  highImpactFill: '#FFC233',
  highImpactStroke: '#C98200',
  switchTrack: '#24A148',
  /** Icons on a category color, and the thumb of a switch. */
  onColor: '#FFFFFF',
  scrim: '#00000066',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#0E0F12',
  surface: '#1B1C20',
  surfaceRaised: '#474A53',
  fill: '#2A2C32',
  separator: '#2C2E34',
  outline: '#4D505A',
  textPrimary: '#F4F4F5',
  textSecondary: '#A9ADB8',
  textPlaceholder: '#8F939E',
  textInverse: '#16171B',
  danger: '#FF7B72',
  dangerBackground: '#3A1D1C',
  warning: '#FFCE63',
  warningBackground: '#382C10',
  highImpactFill: '#FFC233',
  highImpactStroke: '#FFC233',
  switchTrack: '#24A148',
  onColor: '#FFFFFF',
  scrim: '#000000A6',
};

export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
export const RADII = { card: 18, button: 16, block: 12, sheet: 24, pill: 999 } as const;
export const FLOATING_SHADOW = '0 6px 16px rgba(0, 0, 0, 0.18)';
export const ANIMATION_DURATION_MS = 200;

/** Text follows the system size up to this factor, at which every layout is checked. */
export const MAX_FONT_SCALE = 2;
/** `maxFontSizeMultiplier` for text in bars and other controls whose width cannot grow. */
export const COMPACT_FONT_SCALE = 1.3;

/** Each weight is its own family: Android ignores `fontWeight` for fonts loaded at run time. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_VARIANTS = {
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  figure: { fontFamily: FONT_FAMILIES.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.6 },
  subtitle: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.5,
  },
  heading: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.15 },
  control: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  footnote: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  micro: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
} as const;
