import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {useEventSettings} from '../../tools/events/useEventSettings';
import {useErrorMessage} from '../../tools/i18n/useErrorMessage';
import {
  Banner,
  Content,
  EmptyState,
  ErrorBanner,
  ErrorState,
  ListGroup,
  LoadingState,
  SwitchRow,
  useErrorToast,
} from '../common';
import ReviewDeck from './ReviewDeck';

const WaitingPhotos = ({event, queue}) => {
  const {t} = useTranslation('control');
  const getErrorMessage = useErrorMessage();
  const showError = useErrorToast();
  const {settings, saveSettings} = useEventSettings(event);
  const {query, failedChanges} = queue;
  const state = settings.reviewEnabled ? 'on' : 'off';

  const renderQueue = () => {
    if (queue.photos.length > 0) {
      return <ReviewDeck event={event} queue={queue} />;
    }
    if (!query.data && query.error) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    if (query.loadMoreError) {
      return (
        <ErrorState error={query.loadMoreError} onRetry={query.loadMore} />
      );
    }
    if (!query.data || query.hasMore) {
      return <LoadingState />;
    }
    return (
      <EmptyState
        icon={settings.reviewEnabled ? 'checkmark-done' : 'flash-outline'}
        title={t(`review.empty.${state}`)}
        message={t(`review.emptyMessage.${state}`)}
        actionLabel={t('common:actions.undo')}
        actionIcon="arrow-undo-outline"
        actionVariant="secondary"
        onAction={queue.canUndo ? queue.undoDecision : undefined}
      />
    );
  };

  return (
    <Content alwaysBounceVertical={false} contentStyle={styles.content}>
      <ListGroup>
        <SwitchRow
          title={t('review.switch')}
          subtitle={settings.reviewEnabled ? undefined : t('review.offHint')}
          value={settings.reviewEnabled}
          onValueChange={reviewEnabled =>
            saveSettings({reviewEnabled}).catch(showError)
          }
        />
      </ListGroup>
      {failedChanges.length > 0 ? (
        <Banner
          tone="danger"
          title={t('review.unsaved', {count: failedChanges.length})}
          message={getErrorMessage(failedChanges[0].error)}
          actionLabel={t('common:actions.retry')}
          onAction={queue.retryChanges}
        />
      ) : (
        query.data && (
          <ErrorBanner error={query.error} onRetry={query.refetch} />
        )
      )}
      {renderQueue()}
    </Content>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: spacing.md, paddingBottom: spacing.md},
});

export default WaitingPhotos;
