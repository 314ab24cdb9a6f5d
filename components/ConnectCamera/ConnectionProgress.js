import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {LinkStatus} from '../../modules/camera-link/src';
import {useCameraSession} from '../../tools/stores/CameraSessionProvider';
import {Button, ProgressBar, Text} from '../common';
import SearchIndicator from './SearchIndicator';

const PHASES_BY_STATUS = {
  [LinkStatus.PAIRING]: 'pairing',
  [LinkStatus.INDEXING]: 'indexing',
  [LinkStatus.CONNECTED]: 'indexing',
};
const PHASE_ICONS = {searching: 'camera', pairing: 'link', indexing: 'images'};

const ConnectionProgress = ({request, onEnterAddress}) => {
  const {t} = useTranslation('camera');
  const {status, pairingCode, indexProgress} = useCameraSession(
    state => state.link,
  );
  const phase = PHASES_BY_STATUS[status] ?? 'searching';
  const title = t(`progress.${phase}`, {brand: t(`brands.${request.brand}`)});

  return (
    <View aria-live="polite" style={styles.container}>
      <SearchIndicator icon={PHASE_ICONS[phase]} />
      <Text variant="rowTitle" align="center" style={styles.title}>
        {title}
      </Text>
      {phase === 'searching' ? (
        onEnterAddress && (
          <Button
            variant="text"
            title={t('address.open')}
            onPress={onEnterAddress}
          />
        )
      ) : (
        <Text color="textMuted" align="center">
          {t(`progress.${phase}Hint`, {context: pairingCode ? 'code' : ''})}
        </Text>
      )}
      {Boolean(pairingCode) && (
        <Text variant="title" style={styles.code}>
          {pairingCode}
        </Text>
      )}
      {indexProgress?.totalCount > 0 && (
        <ProgressBar
          label={title}
          progress={indexProgress.indexedCount / indexProgress.totalCount}
          style={styles.progress}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs},
  title: {marginTop: spacing.sm},
  code: {letterSpacing: spacing.sm},
  progress: {width: '60%', marginTop: spacing.sm},
});

export default ConnectionProgress;
