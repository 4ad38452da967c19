/** Design tokens other than colour. */

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const CARD_GAP = 14;
export const RADIUS = { tile: 14, card: 18, feature: 26, pill: 999 } as const;
export const MIN_TOUCH_TARGET = 44;

export const FONT_FAMILY = {
  regular: 'Nunito_400Regular',
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} as const;

export const TYPOGRAPHY = {
  timer: { fontFamily: FONT_FAMILY.extraBold, fontSize: 64, lineHeight: 76 },
  display: { fontFamily: FONT_FAMILY.extraBold, fontSize: 38, lineHeight: 48 },
  title: { fontFamily: FONT_FAMILY.extraBold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONT_FAMILY.extraBold, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: FONT_FAMILY.extraBold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: FONT_FAMILY.extraBold, fontSize: 17, lineHeight: 22 },
  reading: { fontFamily: FONT_FAMILY.regular, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILY.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.bold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONT_FAMILY.extraBold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: FONT_FAMILY.bold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/**
 * Text follows the system size up to these factors. Whatever does not scroll has a lower limit, because
 * it takes its height from the content.
 */
export const MAX_FONT_SCALE = { content: 2, footer: 1.5, bar: 1.3 } as const;

/** As in the platforms' own type scales, large styles grow less, so a long word still fits a line. */
export const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  timer: 1.1,
  display: 1.3,
  title: 1.4,
  heading: 1.6,
  section: 1.8,
  button: 1.8,
  reading: 1.9,
};

export const DOUBLE_TAP_INTERVAL_MS = 300;
export const PRESSED_SCALE = 0.96;
export const DURATION_MS = { press: 80, card: 220, sheetIn: 320, sheetOut: 220, celebration: 400 } as const;
