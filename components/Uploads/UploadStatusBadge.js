import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes} from '../../constants/theme';
import {Icon} from '../common';

const STATUS_APPEARANCES = {
  captured: {icon: 'phone-portrait-outline', color: 'warning'},
  queued: {icon: 'time', color: 'warning'},
  uploading: {icon: 'arrow-up', color: 'accent'},
  processing: {icon: 'color-wand', color: 'accentSoft'},
  ready: {icon: 'checkmark', color: 'success'},
  failed: {icon: 'alert', color: 'danger'},
  skipped: {icon: 'remove', color: 'textMuted'},
};

/** A round badge that shows a photo's status on its thumbnail. */
const UploadStatusBadge = ({status, style}) => {
  const {t} = useTranslation('uploads');
  const {icon, color} = STATUS_APPEARANCES[status];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`status.${status}`)}
      style={[styles.badge, style]}>
      <Icon name={icon} color={color} size={sizes.iconSmall} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
    borderRadius: radii.pill,
  },
});

export default UploadStatusBadge;
