import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, opacities, radii, sizes, spacing} from '../../constants/theme';
import {isAwaitingReview} from '../../tools/api/photoList';
import {Icon, PhotoImage, Text, Touchable} from '../common';

const STATUS_ICONS = {
  processing: {name: 'hourglass-outline', color: 'accentSoft'},
  failed: {name: 'alert-circle-outline', color: 'danger'},
};

/** A square thumbnail. It is a checkbox while `isSelected` is true or false. */
const PhotoTile = ({photo, isSelected, onPress, onLongPress}) => {
  const {t} = useTranslation('events');
  const isReady = photo.status === 'ready';
  const isSelectable = isSelected !== undefined;
  const label = [
    photo.fileName,
    !isReady && t(`photo.${photo.status}`),
    photo.isHidden && t('photo.hidden'),
    isAwaitingReview(photo) && t('photo.awaitingReview'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress(photo)}
      onLongPress={onLongPress && (() => onLongPress(photo))}
      style={styles.tile}>
      {isReady ? (
        <PhotoImage
          photo={photo}
          style={[StyleSheet.absoluteFill, photo.isHidden && styles.dimmed]}
        />
      ) : (
        <>
          <Icon size={sizes.iconLarge} {...STATUS_ICONS[photo.status]} />
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {t(`photo.${photo.status}`)}
          </Text>
        </>
      )}
      {photo.isHidden && (
        <View style={[styles.badge, styles.stateBadge, styles.hidden]}>
          <Icon name="eye-off" size={14} />
        </View>
      )}
      {isAwaitingReview(photo) && (
        <View style={[styles.badge, styles.stateBadge, styles.awaiting]}>
          <Icon name="time-outline" size={sizes.iconSmall} color="onAccent" />
        </View>
      )}
      {isSelected && <View style={styles.outline} />}
      {isSelectable && (
        <View
          style={[styles.badge, styles.checkbox, isSelected && styles.checked]}>
          {isSelected && (
            <Icon name="checkmark" size={sizes.iconSmall} color="onAccent" />
          )}
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  dimmed: {opacity: opacities.disabled},
  badge: {
    position: 'absolute',
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
    borderRadius: radii.pill,
  },
  stateBadge: {left: 6, bottom: 6},
  hidden: {backgroundColor: colors.borderStrong},
  awaiting: {backgroundColor: colors.warning},
  checkbox: {
    top: 6,
    right: 6,
    borderWidth: 1.5,
    borderColor: colors.textPrimary,
  },
  checked: {backgroundColor: colors.accent, borderColor: colors.accent},
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.thumbnail,
  },
});

export default PhotoTile;
