import {FlashList} from '@shopify/flash-list';

import {spacing} from '../../constants/theme';
import {useGutter} from './layout';
import LoadingState from './LoadingState';
import PullToRefresh from './PullToRefresh';

/**
 * A virtualized list of a usePagedQuery result, with gutters, pull to refresh
 * and paging. Other props go to the FlashList.
 */
const PagedList = ({query, paddingBottom = spacing.xl, ...props}) => (
  <FlashList
    data={query.items}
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
    contentContainerStyle={{paddingHorizontal: useGutter(), paddingBottom}}
    {...props}
  />
);

export default PagedList;
