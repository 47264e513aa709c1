/**
 * A cursor-paged list in the query cache. Its newest page is one query, cached for offline reading.
 * Older pages are a second query, so that a long list is never encrypted or refetched whole.
 */
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const getOlderPagesKey = (queryKey: QueryKey) => [...queryKey, 'older'];

/** Starts a list that the server does not have yet, so that no screen requests it. */
export function createEmptyList(queryClient: QueryClient, queryKey: QueryKey): void {
  queryClient.setQueryDefaults(queryKey, { meta: { isCachedOffline: true } });
  queryClient.setQueryData(queryKey, { items: [], nextCursor: null });
}

/** Applies `updateItems` to the items of every loaded page. */
export function updateListItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[]) => Item[],
): void {
  const updatePage = (page: Page<Item>) => ({ ...page, items: updateItems(page.items) });
  queryClient.setQueryData<Page<Item>>(queryKey, page => page && updatePage(page));
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey: getOlderPagesKey(queryKey) },
    data => data && { ...data, pages: data.pages.map(updatePage) },
  );
}

/** Puts `newItems` first in the newest page, in place of the items there that have their ids. */
export function prependListItems<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  newItems: Item[],
): void {
  const page = queryClient.getQueryData<Page<Item>>(queryKey);
  // A response that is on its way was computed before `newItems` existed.
  const cancellation = queryClient.cancelQueries({ queryKey, exact: true });
  if (page) {
    const otherItems = page.items.filter(item => !newItems.some(({ id }) => id === item.id));
    queryClient.setQueryData(queryKey, { ...page, items: [...newItems, ...otherItems] });
  } else {
    void cancellation.then(() => queryClient.invalidateQueries({ queryKey, exact: true }));
  }
}
