/** The Nearlight mark: a map pin outline around a four-point star. The app and its icons share these paths. */
export const MARK_VIEW_BOX = '0 0 24 24';

/** Stroked with round joins, not filled. */
export const MARK_PIN_PATH = 'M12 22C8.2 18.5 4.5 14.3 4.5 9.5a7.5 7.5 0 0 1 15 0c0 4.8-3.7 9-7.5 12.5Z';
export const MARK_STROKE_WIDTH = 1.7;

/** Filled, not stroked. */
export const MARK_STAR_PATH = 'M12 5.3Q12.7 9 16.4 9.7Q12.7 10.4 12 14.1Q11.3 10.4 7.6 9.7Q11.3 9 12 5.3Z';
