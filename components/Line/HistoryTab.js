import {useTranslation} from 'react-i18next';

import {useLineSends, useResend} from '../../tools/api/line';
import {useFocusedQueryOptions} from '../../tools/api/useFocusedQueryOptions';
import {
  Content,
  EmptyState,
  PagedList,
  QueryState,
  useErrorToast,
} from '../common';
import SendRow from './SendRow';

const HistoryTab = ({event}) => {
  const {t} = useTranslation('line');
  const showError = useErrorToast();
  const query = useLineSends(event.id, useFocusedQueryOptions());
  const resending = useResend(event.id);
  const resendingId = resending.isPending ? resending.variables : null;

  return (
    <QueryState query={query}>
      {() =>
        query.items.length > 0 ? (
          <PagedList
            query={query}
            extraData={resendingId}
            renderItem={({item}) => (
              <SendRow
                send={item}
                timeZone={event.timeZone}
                isResending={item.id === resendingId}
                onResend={() => resending.mutate(item.id, {onError: showError})}
              />
            )}
          />
        ) : (
          <Content onRefresh={query.refetch}>
            <EmptyState
              icon="chatbubbles-outline"
              title={t('history.empty')}
              message={t('history.emptyMessage')}
            />
          </Content>
        )
      }
    </QueryState>
  );
};

export default HistoryTab;
