/** Rows in one page of a list that loads as it scrolls. */
export const LIST_PAGE_SIZE = 50;
