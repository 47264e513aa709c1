import { useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getOlderPagesKey, type Page } from '../services/query/pagedList';

const PAGE_SIZE = 100;

type FetchPage<Item> = (
  query: { cursor?: string; limit: number },
  signal: AbortSignal,
) => Promise<Page<Item>>;

/** `items` is newest first, and undefined until the first page has loaded. */
export function usePagedList<Item extends { id: string }>(
  queryKey: QueryKey,
  fetchPage: FetchPage<Item>,
) {
  const newest = useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchPage({ limit: PAGE_SIZE }, signal),
    meta: { isCachedOffline: true },
  });
  const firstCursor = newest.data?.nextCursor ?? undefined;
  const older = useInfiniteQuery({
    queryKey: [...getOlderPagesKey(queryKey), firstCursor],
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam, limit: PAGE_SIZE }, signal),
    initialPageParam: firstCursor,
    getNextPageParam: page => page.nextCursor,
    enabled: false,
    meta: { isCachedOffline: false },
  });

  const items = useMemo(() => {
    if (!newest.data) {
      return undefined;
    }
    const newestIds = new Set(newest.data.items.map(item => item.id));
    const olderItems = older.data?.pages.flatMap(page => page.items) ?? [];
    return [...newest.data.items, ...olderItems.filter(item => !newestIds.has(item.id))];
  }, [newest.data, older.data]);

  const hasOlderItems = older.data ? older.hasNextPage : firstCursor !== undefined;
  return {
    items,
    query: newest,
    isLoadingOlder: older.isFetching,
    olderError: older.error,
    loadOlder: () => {
      if (hasOlderItems && !older.isFetching) {
        void older.fetchNextPage();
      }
    },
  };
}

export type PagedList = Omit<ReturnType<typeof usePagedList>, 'items' | 'query'>;
