import type { TextStyle } from 'react-native';

export const fonts = {
  regular: 'WorkSans-Regular',
  semibold: 'WorkSans-SemiBold',
  bold: 'WorkSans-Bold',
  icons: 'HoldwellIcons',
} as const;

export const typography = {
  countdown: {
    fontFamily: fonts.bold,
    fontSize: 52,
    lineHeight: 60,
    fontVariant: ['tabular-nums'],
  },
  figure: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 32 },
  headline: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 28 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  group: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tiny: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;
