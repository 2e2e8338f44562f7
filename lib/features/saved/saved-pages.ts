import type { SavedItem } from '@/lib/contract/records';

export type PageEdit = (pages: SavedItem[][], item: SavedItem) => SavedItem[][];

/** The order of `selectSavedItems`. */
function isListedBefore(item: SavedItem, other: SavedItem): boolean {
  return item.savedAt === other.savedAt ? item.id > other.id : item.savedAt > other.savedAt;
}

export function removeFromPages(pages: SavedItem[][], item: SavedItem): SavedItem[][] {
  return pages.map((page) => page.filter(({ refId }) => refId !== item.refId));
}

/** Inserts `item` in list order, replacing any item with the same `refId`. */
export function insertIntoPages(pages: SavedItem[][], item: SavedItem): SavedItem[][] {
  const newPages = removeFromPages(pages, item);
  const page =
    newPages.find((items) => items.some((other) => isListedBefore(item, other))) ??
    newPages[newPages.length - 1];
  const index = page.filter((other) => isListedBefore(other, item)).length;
  page.splice(index, 0, item);
  return newPages;
}
