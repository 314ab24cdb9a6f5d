import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {usePresets} from '../../tools/api/presets';
import {queryKeys} from '../../tools/api/queryKeys';
import {useReapplyProgress, useStartReapply} from '../../tools/api/reapply';
import {
  ListRow,
  ProgressBar,
  useConfirm,
  useErrorToast,
  useToast,
} from '../common';

/** A ListGroup row that regrades `event` after a confirmation, with progress. */
const ReapplyRow = ({event}) => {
  const {t} = useTranslation('presets');
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const start = useStartReapply(event.id);
  const {totalCount = 0, remainingCount = 0} =
    useReapplyProgress(event.id).data ?? {};
  const preset = usePresets().items.find(
    ({id}) => id === event.defaultPresetId,
  );
  const doneCount = totalCount - remainingCount;
  const isRunning = remainingCount > 0;
  const wasRunning = useRef(false);

  useEffect(() => {
    if (wasRunning.current && !isRunning) {
      showToast(t('reapply.done'), {tone: 'success'});
      queryClient.invalidateQueries({queryKey: queryKeys.events});
    }
    wasRunning.current = isRunning;
  }, [isRunning, queryClient, showToast, t]);

  const confirmReapply = async () => {
    const isConfirmed = await confirm({
      title: t('reapply.confirmTitle', {count: event.photoCount}),
      message: event.defaultPresetId
        ? t('reapply.withPreset', {name: preset?.name ?? t('reapply.preset')})
        : t('reapply.withoutPreset'),
      confirmLabel: t('reapply.confirm'),
    });
    if (isConfirmed) {
      start.mutate(undefined, {onError: showError});
    }
  };

  return (
    <View>
      <ListRow
        icon="color-wand-outline"
        title={t('reapply.title')}
        subtitle={
          isRunning
            ? t('reapply.progress', {doneCount, totalCount})
            : t('reapply.hint')
        }
        disabled={event.photoCount === 0 || start.isPending}
        onPress={confirmReapply}
      />
      {isRunning && (
        <ProgressBar
          label={t('reapply.title')}
          progress={doneCount / totalCount}
          style={styles.progress}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  progress: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
});

export default ReapplyRow;
