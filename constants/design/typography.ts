/** Each weight is its own font file, so a style selects it by family and never sets `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  hero: { fontFamily: bold, fontSize: 48, lineHeight: 56, letterSpacing: -1 },
  value: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  section: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  meta: { fontFamily: medium, fontSize: 11, lineHeight: 15 },
  metaStrong: { fontFamily: semibold, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: medium,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
