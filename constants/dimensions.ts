export const SCREEN_INSET = 16;
export const TOUCH_TARGET = 44;
export const DEFAULT_ICON_SIZE = 22;
export const CARD_RADIUS = 12;
export const PILL_HEIGHT = 32;
export const PILL_RADIUS = 10;
export const TOOL_STRIP_HEIGHT = 56;
export const TRIM_HANDLE_WIDTH = 16;
export const WAVEFORM_STROKE_WIDTH = 2;
export const WAVEFORM_BAR_PITCH = 3;
/** Below this width, a row of seven controls does not fit between the screen insets. */
export const NARROW_WIDTH = 356;
/** From this window width, screens use two panes. */
export const TWO_PANE_WIDTH = 768;
/** Maximum width of a single column of content. */
export const COLUMN_WIDTH = 640;
/** Maximum width of a two-pane screen. */
export const MAX_SCREEN_WIDTH = 1280;
export const FADE_DURATION_MS = 180;
