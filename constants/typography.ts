import { clamp } from 'es-toolkit';
import type { TextStyle } from 'react-native';

export const fonts = {
  regular: 'Outfit_400Regular',
  semiBold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
};

const numerals: TextStyle = { fontFamily: fonts.bold, fontVariant: ['tabular-nums'] };

export const textVariants = {
  timer: { ...numerals, fontSize: 64, lineHeight: 72, letterSpacing: -1.5 },
  heroStat: { ...numerals, fontSize: 44, lineHeight: 50, letterSpacing: -1 },
  liveStat: { ...numerals, fontSize: 28, lineHeight: 34 },
  stat: { ...numerals, fontSize: 24, lineHeight: 30 },
  price: { ...numerals, fontSize: 17, lineHeight: 22 },
  tabTitle: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  screenTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  sheetTitle: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  header: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  row: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  metadata: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** The limit of the system's text scale for titles, numerals and text in a fixed-size control. */
export const LARGE_TEXT_MAX_SCALE = 1.3;
const BODY_TEXT_MAX_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 32;

/** Small text doubles and larger text scales less, so a title stays larger than the text below it. */
export function getMaxTextScale(fontSize: number): number {
  return clamp(MAX_SCALED_FONT_SIZE / fontSize, LARGE_TEXT_MAX_SCALE, BODY_TEXT_MAX_SCALE);
}
