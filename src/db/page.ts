export const PAGE_SIZE = 20;

/** One page of a keyset-paginated list. `nextCursor` is null on the last page. */
export type Page<Item, Cursor> = {
  items: Item[];
  nextCursor: Cursor | null;
};

/** Builds a page from `items`, the result of a query with `LIMIT pageSize + 1`. */
export function buildPage<Item, Cursor>(
  items: Item[],
  getCursor: (item: Item) => Cursor,
  pageSize: number = PAGE_SIZE,
): Page<Item, Cursor> {
  const lastItem = items[pageSize - 1];
  const hasNextPage = items.length > pageSize && lastItem !== undefined;
  return { items: items.slice(0, pageSize), nextCursor: hasNextPage ? getCursor(lastItem) : null };
}
