import {useTranslation} from 'react-i18next';

import {Content, EmptyState, PagedList, QueryState} from '../common';
import RemovalRequestCard from './RemovalRequestCard';

/** `query` comes from useRemovalRequests. */
const RemovalRequests = ({event, query}) => {
  const {t} = useTranslation('control');

  return (
    <QueryState query={query}>
      {() =>
        query.items.length > 0 ? (
          <PagedList
            query={query}
            // The key keeps a recycled card from showing another's pending write.
            renderItem={({item}) => (
              <RemovalRequestCard key={item.id} event={event} request={item} />
            )}
          />
        ) : (
          <Content onRefresh={query.refetch}>
            <EmptyState
              icon="flag-outline"
              title={t('requests.empty')}
              message={t('requests.emptyMessage')}
            />
          </Content>
        )
      }
    </QueryState>
  );
};

export default RemovalRequests;
