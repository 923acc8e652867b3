/** Fifteen reds: A makes 147. */
export const MAXIMUM = `${'1 7 '.repeat(15)}2 3 4 5 6 7`;

/** Six reds: A has potted the last red and is on a colour. 17–4. */
export const LAST_RED_POTTED = '1 3 1 3 - 1 3 - 1 3 1 3 1';

/** Six reds: A comes to the table with the yellow on. 21–12. */
export const YELLOW_ON = '1 6 1 6 1 6 - 1 3 1 3 1 3 -';

/** Six reds: B comes to the table with the blue on. 30–12. */
export const BLUE_ON = `${YELLOW_ON} 2 3 4 -`;

/** Six reds: B is on the last black with a break of 11. 30–23. */
export const BLACK_ON = `${BLUE_ON} 5 6`;

/** Six reds: B has potted the last black to tie. 30–30. */
export const LEVEL_AFTER_BLACK = `${BLACK_ON} 7`;
