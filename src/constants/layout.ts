/** Sizes in dp, for Paper components, which take no className. */
export const TOUCH_TARGET_SIZE = 48;
export const SCREEN_PADDING = 16;
export const ROW_RADIUS = 12;
/** On a tablet, content is a centred column of this width. */
export const CONTENT_MAX_WIDTH = 640;
