/** Fixed, so that the list can place any row without measuring those before it. */
export const ROW_HEIGHT = 46;
export const TITLES_HEIGHT = 66;
export const HEAD_HEIGHT = TITLES_HEIGHT + ROW_HEIGHT;
export const NAME_WIDTH = 200;
export const COLUMN_WIDTH = 108;
