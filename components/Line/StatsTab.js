import {useTranslation} from 'react-i18next';

import {useLineStatistics, useResend} from '../../tools/api/line';
import {useFocusedQueryOptions} from '../../tools/api/useFocusedQueryOptions';
import {useFormat} from '../../tools/i18n/useFormat';
import {
  Banner,
  Content,
  ListGroup,
  ListRow,
  QueryState,
  Row,
  SectionLabel,
  StatTile,
  Text,
  useErrorToast,
  useToast,
} from '../common';
import DeliveryRate from './DeliveryRate';

const DETAIL_ICONS = {
  linkedGuestCount: 'link-outline',
  unreachableGuestCount: 'person-remove-outline',
  sentPhotoCount: 'images-outline',
};

const StatsTab = ({event, onSelectTab}) => {
  const {t} = useTranslation('line');
  const {formatNumber} = useFormat();
  const showToast = useToast();
  const showError = useErrorToast();
  const query = useLineStatistics(event.id, useFocusedQueryOptions());
  const resending = useResend(event.id);

  const resendAll = () =>
    resending.mutate(undefined, {
      onSuccess: ({resentCount: count}) =>
        count > 0
          ? showToast(t('stats.resending', {count}))
          : showToast(t('stats.nothingResent'), {tone: 'warning'}),
      onError: showError,
    });

  return (
    <QueryState query={query}>
      {statistics => (
        <Content onRefresh={query.refetch}>
          <DeliveryRate statistics={statistics} />
          <Row>
            <StatTile label={t('stats.sent')} value={statistics.sentCount} />
            <StatTile
              label={t('stats.failed')}
              value={statistics.failedCount}
              color={statistics.failedCount > 0 ? 'danger' : undefined}
              onPress={() => onSelectTab('history')}
            />
            <StatTile
              label={t('stats.recipients')}
              value={statistics.recipientCount}
            />
          </Row>
          {statistics.failedCount > 0 && (
            <Banner
              tone="danger"
              message={t('stats.failures', {count: statistics.failedCount})}
              actionLabel={t('stats.resendAll')}
              isActionLoading={resending.isPending}
              onAction={resendAll}
            />
          )}
          <SectionLabel>{t('stats.guests')}</SectionLabel>
          <ListGroup>
            {Object.entries(DETAIL_ICONS).map(([name, icon]) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`stats.${name}`)}
                value={formatNumber(statistics[name])}
              />
            ))}
          </ListGroup>
          <Text variant="caption" color="textMuted">
            {t('stats.note')}
          </Text>
        </Content>
      )}
    </QueryState>
  );
};

export default StatsTab;
