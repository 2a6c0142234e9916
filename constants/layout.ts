/** The widest that the app draws; a wider window centres it. */
export const COLUMN_WIDTH = 640;
