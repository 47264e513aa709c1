export const SCREEN_PADDING = 20;
export const TAB_BAR_HEIGHT = 62;
/** The minimum distance from the bottom edge on phones without a home indicator. */
export const MIN_BOTTOM_INSET = 12;
