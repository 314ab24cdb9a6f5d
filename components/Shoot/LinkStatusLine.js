import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {LinkStatus} from '../../modules/camera-link/src';
import {useCameraSession} from '../../tools/stores/CameraSessionProvider';
import {isLinkDown} from '../../tools/stores/cameraSessionStore';
import {Icon, Text} from '../common';
import {TRANSPORT_ICONS} from '../ConnectCamera/transportIcons';

const describeLink = (link, transport) => {
  if (isLinkDown(link)) {
    return {key: 'disconnected', color: 'danger', icon: 'close-circle'};
  }
  if (link.status !== LinkStatus.CONNECTED) {
    const key = link.status === LinkStatus.PAIRING ? 'pairing' : 'reconnecting';
    return {key, color: 'warning', icon: 'sync'};
  }
  if (link.isPaused) {
    return {key: 'paused', color: 'warning', icon: 'pause-circle'};
  }
  // A single photo arrives too quickly for its count to be read.
  const key = link.pendingPhotoCount > 1 ? 'receiving' : 'connected';
  return {key, color: 'success', icon: TRANSPORT_ICONS[transport]};
};

const LinkStatusLine = ({camera}) => {
  const {t} = useTranslation('camera');
  const link = useCameraSession(state => state.link);
  const {key, color, icon} = describeLink(link, camera.transport);
  const status = t(`status.${key}`, {photoCount: link.pendingPhotoCount});

  return (
    <View style={styles.line}>
      <Icon name={icon} size={sizes.iconSmall} color={color} />
      <Text
        variant="bodyStrong"
        color={color}
        align="center"
        style={styles.text}>
        {`${camera.model} · ${status}`}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: {flexShrink: 1},
});

export default LinkStatusLine;
