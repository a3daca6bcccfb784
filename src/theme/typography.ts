import type { TextStyle } from 'react-native';

/** One family per weight, because Android ignores `fontWeight` for fonts loaded from assets. */
const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

const { regular, medium, semibold, bold } = fontFamilies;

export const typography = {
  display: {
    fontFamily: bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  subtitle: {
    fontFamily: semibold,
    fontSize: 17,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  heading: {
    fontFamily: semibold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: {
    fontFamily: semibold,
    fontSize: 15,
    lineHeight: 21,
    letterSpacing: -0.1,
  },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

/** `maxFontSizeMultiplier` for text in fixed-size chrome: headers, segments and tiles. */
export const CHROME_MAX_FONT_SCALE = 1.3;

export type TextVariant = keyof typeof typography;
