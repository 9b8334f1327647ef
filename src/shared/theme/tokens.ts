export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const RADIUS = { sm: 6, md: 10, lg: 16, sheet: 22, pill: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH = 44;
export const TAB_BAR_HEIGHT = 58;
/** On a tablet, content stays in one column of this width. */
export const COLUMN_WIDTH = 640;

export const FONTS = { regular: "Nunito-Medium", strong: "Nunito-Bold", heavy: "Nunito-ExtraBold" } as const;

export const TYPE = {
    display: { fontFamily: FONTS.heavy, fontSize: 32, lineHeight: 40 },
    heading: { fontFamily: FONTS.heavy, fontSize: 22, lineHeight: 28 },
    title: { fontFamily: FONTS.heavy, fontSize: 18, lineHeight: 24 },
    strong: { fontFamily: FONTS.strong, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
    label: { fontFamily: FONTS.strong, fontSize: 14, lineHeight: 20 },
    small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
    tag: { fontFamily: FONTS.strong, fontSize: 12, lineHeight: 16 },
    fine: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
    caption: { fontFamily: FONTS.strong, fontSize: 12, lineHeight: 16, letterSpacing: 0.6, textTransform: "uppercase" },
} as const;

export const COLUMN = { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" } as const;
