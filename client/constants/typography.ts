export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  amount: { fontSize: 44, lineHeight: 52, letterSpacing: -1, fontFamily: FONT_FAMILIES.bold },
  hero: { fontSize: 32, lineHeight: 38, letterSpacing: -0.6, fontFamily: FONT_FAMILIES.bold },
  pageTitle: { fontSize: 28, lineHeight: 34, letterSpacing: -0.5, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 24, lineHeight: 30, letterSpacing: -0.4, fontFamily: FONT_FAMILIES.bold },
  heading: {
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
    fontFamily: FONT_FAMILIES.semibold,
  },
  subheading: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.semibold },
  small: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;
