export const GUTTER = 24;
export const RADIUS = 8;
export const TOUCH = 48;
export const FORM_WIDTH = 480;
export const PAGE_WIDTH = 1120;
