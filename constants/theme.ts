export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16 };
export const RADIUS = { sm: 6, md: 12, pill: 999 };

export const OUTLINE_WIDTH = 2;
/** With the outline, content sits one large space from the edge of a card. */
export const CARD_PADDING = SPACING.lg - OUTLINE_WIDTH;
export const HEADER_RULE_WIDTH = 3;
export const BEVEL_HEIGHT = 5;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const DISABLED_OPACITY = 0.45;
export const LOCKED_OPACITY = 0.6;

/** Text in bars and buttons, which cannot scroll, grows with the system setting up to this. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

export const DURATION_MS = { fast: 140, medium: 260, slow: 420 };

export const FONTS = {
  regular: 'Rubik_400Regular',
  bold: 'Rubik_700Bold',
  extraBold: 'Rubik_800ExtraBold',
  code: 'IBMPlexMono_500Medium',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 19, lineHeight: 24 },
  button: { fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 25 },
  bodySmall: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
  tab: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  code: { fontFamily: FONTS.code, fontSize: 15, lineHeight: 22 },
  codeSmall: { fontFamily: FONTS.code, fontSize: 13, lineHeight: 19 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Centres content in a readable column on tablets. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
