import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';

import {colors, durations, opacities} from '../../constants/theme';
import {Icon} from '../common';

const BACKDROP_BLUR_RADIUS = 40;

/**
 * Fills its parent with the phone's own preview of a queued `photo`. With
 * `isUncropped`, a blurred copy fills the space beside it.
 */
const LocalThumbnail = ({photo, isUncropped = false}) => (
  <View style={[styles.frame, photo.isHidden && styles.hidden]}>
    {photo.thumbnailUri && isUncropped && (
      <Image
        source={{uri: photo.thumbnailUri}}
        blurRadius={BACKDROP_BLUR_RADIUS}
        cachePolicy="none"
        style={styles.backdrop}
      />
    )}
    {photo.thumbnailUri ? (
      <Image
        source={{uri: photo.thumbnailUri}}
        contentFit={isUncropped ? 'contain' : 'cover'}
        cachePolicy="none"
        transition={durations.short}
        style={StyleSheet.absoluteFill}
      />
    ) : (
      <Icon name="image-outline" color="textMuted" />
    )}
  </View>
);

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
  backdrop: {...StyleSheet.absoluteFill, opacity: opacities.disabled},
  hidden: {opacity: opacities.disabled},
});

export default LocalThumbnail;
