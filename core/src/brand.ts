/** The mark, as two round-ended strokes on a grid of 32. The app, its icons and the statement all draw it. */
export const MARK = {upper: 'M26 6H12a5 5 0 0 0 0 10h4', lower: 'M16 16h4a5 5 0 0 1 0 10H6', strokeWidth: 4} as const;
