import {FlashList} from '@shopify/flash-list';
import {useLayoutEffect, useRef} from 'react';

import {spacing} from '../../constants/theme';
import {useGutter} from './layout';
import ListCell, {RowCountContext} from './ListCell';
import LoadingState from './LoadingState';
import PullToRefresh from './PullToRefresh';

/**
 * A virtualized list of a usePagedQuery result, with gutters, pull to refresh
 * and paging. Other props go to the FlashList.
 */
const PagedList = ({
  query,
  data = query.items,
  paddingBottom = spacing.xl,
  ...props
}) => {
  const gutter = useGutter();
  const rowCountRef = useRef(data.length);

  useLayoutEffect(() => {
    rowCountRef.current = data.length;
  }, [data.length]);

  return (
    <RowCountContext value={rowCountRef}>
      <FlashList
        data={data}
        CellRendererComponent={ListCell}
        keyExtractor={item => item.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        indicatorStyle="white"
        maintainVisibleContentPosition={{disabled: true}}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        onEndReached={query.loadMore}
        ListFooterComponent={
          query.isFetchingNextPage ? <LoadingState size="small" /> : null
        }
        contentContainerStyle={{paddingHorizontal: gutter, paddingBottom}}
        {...props}
      />
    </RowCountContext>
  );
};

export default PagedList;
