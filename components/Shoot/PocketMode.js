import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StatusBar, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, sizes, spacing} from '../../constants/theme';
import {useFormat} from '../../tools/i18n/useFormat';
import {useServices} from '../../tools/services/ServicesProvider';
import {useSessionCounts} from '../../tools/stores/UploadsProvider';
import {useIsAppActive} from '../../tools/useIsAppActive';
import {Icon, Text} from '../common';
import LinkStatusLine from './LinkStatusLine';
import UnlockSlider from './UnlockSlider';

// Android's back button is locked like the rest of the screen.
const ignoreBackButton = () => {};

/** Dims the screen while mounted. The brightness is restored whenever the app leaves the screen. */
const useDimmedScreen = () => {
  const {brightness} = useServices();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (!isAppActive) {
      return undefined;
    }
    const dimming = brightness.dim();
    return () => {
      dimming.then(restoreBrightness => restoreBrightness());
    };
  }, [brightness, isAppActive]);
};

/** Replaces the lock screen, because iOS suspends a locked app and the link with it. */
const PocketMode = ({session, onClose}) => {
  const {t} = useTranslation('camera');
  const {formatNumber} = useFormat();
  const {top, bottom} = useSafeAreaInsets();
  const {total, ready} = useSessionCounts(session.id);
  useDimmedScreen();

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={ignoreBackButton}>
      <StatusBar hidden />
      <GestureHandlerRootView
        style={[
          styles.root,
          {paddingTop: top + spacing.xxl, paddingBottom: bottom + spacing.xxl},
        ]}>
        <View style={styles.section}>
          <Icon name="lock-closed" size={sizes.iconLarge} color="textMuted" />
          <Text role="heading" variant="header" color="textMuted">
            {t('pocket.title')}
          </Text>
          <Text color="textMuted" align="center">
            {t('pocket.message')}
          </Text>
        </View>
        <View style={styles.section}>
          <Text variant="display" color="textSecondary">
            {formatNumber(total)}
          </Text>
          <Text color="textMuted" align="center">
            {t('pocket.counts', {readyCount: ready})}
          </Text>
          <LinkStatusLine camera={session.camera} />
        </View>
        <UnlockSlider onUnlock={onClose} />
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  root: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xxl,
    backgroundColor: colors.black,
  },
  section: {maxWidth: sizes.formWidth, alignItems: 'center', gap: spacing.sm},
});

export default PocketMode;
