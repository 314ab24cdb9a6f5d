import Ionicons from '@expo/vector-icons/Ionicons';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';

import {colors, opacities, radii, sizes, spacing} from '../constants/theme';
import {LinkStatus} from '../modules/camera-link/src';
import {pickImages} from '../tools/services/media/pickImages';

const BURST_SHOT_COUNT = 10;
const MISSED_PHOTO_COUNT = 37;

const shootChosenFiles = async cameraLink => {
  for (const {uri} of await pickImages({allowsMultiple: true})) {
    await cameraLink.takePhotoFrom(uri);
  }
};

const shootBurst = async cameraLink => {
  for (let index = 0; index < BURST_SHOT_COUNT; index += 1) {
    await cameraLink.takePhoto();
  }
};

const ACTIONS = {
  'Shoot a file…': shootChosenFiles,
  'Shoot a burst': shootBurst,
  'Shoot RAW only': link => link.takePhoto({format: 'raw'}),
  'Offer missed photos': link => link.offerMissedPhotos(MISSED_PHOTO_COUNT),
  'Drop the link': link => link.dropLink(),
  'Restore the link': link => link.restoreLink(),
  'Refuse the next pairing': link => link.refusePairing(),
};

const ControlButton = ({label, icon, onPress}) => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={onPress}
    style={({pressed}) => [styles.button, pressed && styles.pressed]}>
    {icon ? (
      <Ionicons name={icon} size={sizes.iconLarge} color={colors.ink} />
    ) : (
      <Text style={styles.label}>{label}</Text>
    )}
  </Pressable>
);

/** The shutter and the faults of the FakeCameraLink. It floats above the app while the link is in use. */
const CameraControl = ({cameraLink}) => {
  const {status} = useSyncExternalStore(
    cameraLink.onState,
    cameraLink.getState,
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isIdle = status === LinkStatus.IDLE;

  // The control is hidden while idle, so a dropped link could not be restored from it.
  useEffect(() => {
    if (isIdle) {
      cameraLink.restoreLink();
    }
  }, [cameraLink, isIdle]);

  if (isIdle) {
    return null;
  }
  return (
    <View testID="cameraControl" style={styles.control}>
      <View style={styles.panel}>
        <ControlButton
          label="Take a shot"
          icon="aperture"
          onPress={() => cameraLink.takePhoto()}
        />
        <ControlButton
          label="Fake camera menu"
          icon={isMenuOpen ? 'close' : 'ellipsis-horizontal'}
          onPress={() => setIsMenuOpen(!isMenuOpen)}
        />
      </View>
      {isMenuOpen && (
        <View style={styles.panel}>
          {Object.entries(ACTIONS).map(([label, runAction]) => (
            <ControlButton
              key={label}
              label={label}
              onPress={() => {
                setIsMenuOpen(false);
                runAction(cameraLink);
              }}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  control: {
    position: 'absolute',
    top: '26%',
    right: 0,
    flexDirection: 'row-reverse',
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  panel: {backgroundColor: colors.warning, borderRadius: radii.card},
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  pressed: {opacity: opacities.pressed},
  label: {color: colors.ink, fontWeight: '600'},
});

export default CameraControl;
