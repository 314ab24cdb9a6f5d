import {useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import {useApi} from './ApiProvider';

/**
 * Queries a list route that returns `{items, cursor, hasMore}`. The result is
 * useInfiniteQuery's, plus `items` of all loaded pages and `loadMore`.
 */
export const usePagedQuery = ({path, params, ...options}) => {
  const api = useApi();
  const query = useInfiniteQuery({
    queryFn: ({pageParam, signal}) =>
      api.get(path, {params: {...params, cursor: pageParam}, signal}),
    initialPageParam: null,
    getNextPageParam: page => (page.hasMore ? page.cursor : null),
    ...options,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );

  const loadMore = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage({cancelRefetch: false});
    }
  };

  return {...query, items, loadMore};
};
