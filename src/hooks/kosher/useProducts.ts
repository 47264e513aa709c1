import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isSearchableQuery } from '../../domain/kosher/searchIndex';
import type { DatasetReader } from '../../services/kosher/datasetReader';
import { queryKeys } from '../../services/query/queryKeys';

// The dataset is on the phone, and an update changes the query key.
const LOCAL_QUERY_OPTIONS = { networkMode: 'always', staleTime: Infinity } as const;

export function useProductLookup(reader: DatasetReader | null | undefined, productIds: string[]) {
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: queryKeys.kosher.lookup(reader?.summary, productIds),
    queryFn: reader ? () => reader.findProducts(productIds) : skipToken,
  });
}

/** Reads the name indexes while the user types the first query. */
export function useProductSearch(reader: DatasetReader, query: string) {
  useEffect(() => {
    // The search repeats a failed read and reports its error.
    reader.loadIndexes().catch(() => undefined);
  }, [reader]);

  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: queryKeys.kosher.search(reader.summary, query),
    queryFn: isSearchableQuery(query) ? () => reader.searchProducts(query) : skipToken,
    placeholderData: keepPreviousData,
  });
}
