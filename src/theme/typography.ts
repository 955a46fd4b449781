/** Android finds a font by its file name in android/app/src/main/assets/fonts. */
const FONTS = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  mono: 'JetBrainsMono-Bold',
};

export const TEXT_STYLES = {
  verdict: {fontFamily: FONTS.bold, fontSize: 42, lineHeight: 52},
  verdictDetail: {fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 28},
  display: {fontFamily: FONTS.bold, fontSize: 34, lineHeight: 42},
  headline: {fontFamily: FONTS.bold, fontSize: 26, lineHeight: 33},
  title: {fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26},
  button: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21},
  input: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 21},
  bodyStrong: {fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21},
  label: {fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  pill: {fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16},
  small: {fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16},
  monoLarge: {fontFamily: FONTS.mono, fontSize: 20, lineHeight: 26, letterSpacing: 0.5},
  mono: {fontFamily: FONTS.mono, fontSize: 15, lineHeight: 20},
  monoSmall: {fontFamily: FONTS.mono, fontSize: 13, lineHeight: 18},
};

export type TextVariant = keyof typeof TEXT_STYLES;

/** Limits font scaling for text in a control whose width is fixed, such as a tab. */
export const COMPACT_FONT_SCALE = 1.3;
