import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, durations, radii, spacing} from '../../constants/theme';
import {IconButton, Pill} from '../common';
import Slideshow from '../Slideshow';

const CONTROLS_TIMEOUT_MS = 4000;

/** The slideshow on the whole screen. A tap shows its controls for a moment. */
const Playback = ({event, settings, photos, isOffline}) => {
  const {t} = useTranslation('slideshow');
  const navigation = useNavigation();
  const {width, height} = useWindowDimensions();
  const {top, left, right} = useSafeAreaInsets();
  const [isPaused, setIsPaused] = useState(false);
  const [showQrOverride, setShowQrOverride] = useState(null);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const showQr = showQrOverride ?? settings.showQr;

  // `showQr` is a dependency so that using its button restarts the timeout.
  useEffect(() => {
    if (areControlsVisible && !isPaused) {
      const hideControls = () => setAreControlsVisible(false);
      const timer = setTimeout(hideControls, CONTROLS_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [areControlsVisible, isPaused, showQr]);

  const insets = {paddingTop: top, paddingLeft: left, paddingRight: right};
  return (
    <View style={[styles.screen, insets, {backgroundColor: settings.bgColor}]}>
      <Slideshow
        event={event}
        settings={{...settings, showQr}}
        photos={photos}
        size={{width: width - left - right, height: height - top}}
        isPaused={isPaused}
      />
      <Pressable
        role="button"
        aria-label={t('player.controls')}
        aria-expanded={areControlsVisible}
        onPress={() => setAreControlsVisible(!areControlsVisible)}
        onAccessibilityEscape={() => navigation.goBack()}
        style={StyleSheet.absoluteFill}
      />
      {areControlsVisible && (
        <Animated.View
          entering={FadeIn.duration(durations.short)}
          exiting={FadeOut.duration(durations.medium)}
          style={[styles.controls, {top, left}]}>
          <IconButton
            icon="close"
            label={t('common:actions.close')}
            onPress={() => navigation.goBack()}
            style={styles.button}
          />
          <IconButton
            icon={isPaused ? 'play' : 'pause'}
            label={t(isPaused ? 'player.resume' : 'player.pause')}
            onPress={() => setIsPaused(!isPaused)}
            style={styles.button}
          />
          {event.shareEnabled && (
            <IconButton
              role="switch"
              aria-checked={showQr}
              icon="qr-code-outline"
              label={t('showQr')}
              color={showQr ? 'ink' : 'textPrimary'}
              onPress={() => setShowQrOverride(!showQr)}
              style={[styles.button, showQr && styles.selected]}
            />
          )}
          {isOffline && (
            <Pill
              isOverPhoto
              icon="cloud-offline-outline"
              label={t('player.offline')}
            />
          )}
        </Animated.View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  controls: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  button: {
    backgroundColor: colors.scrim,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
  selected: {backgroundColor: colors.paper},
});

export default Playback;
