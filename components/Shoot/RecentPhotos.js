import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Icon, Touchable} from '../common';
import UploadStatusBadge from '../Uploads/UploadStatusBadge';
import LocalThumbnail from './LocalThumbnail';
import {useToggleHidden} from './useToggleHidden';

const PHOTO_INDEXES_BY_ROW = [
  [0, 1, 2, 3, 4],
  [5, 6, 7, 8, 9],
];

/** A tap selects or deselects a photo, and a long press hides it. */
const RecentPhotos = ({photos, aspectRatio, selectedId, onSelect}) => {
  const {t} = useTranslation('camera');
  const toggleHidden = useToggleHidden();
  const tileStyle = [styles.tile, {aspectRatio}];

  const renderPhoto = photo => {
    const isSelected = photo.id === selectedId;
    const labelParts = [
      photo.fileName,
      t(`uploads:status.${photo.status}`),
      photo.isHidden && t('photo.isHidden'),
    ];
    return (
      <Touchable
        key={photo.id}
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-selected={isSelected}
        onPress={() => onSelect(isSelected ? null : photo.id)}
        onLongPress={() => toggleHidden(photo)}
        style={tileStyle}>
        <LocalThumbnail photo={photo} />
        {photo.isHidden && (
          <Icon
            name="eye-off"
            size={sizes.iconSmall}
            style={styles.hiddenIcon}
          />
        )}
        <UploadStatusBadge status={photo.status} style={styles.badge} />
        {isSelected && <View style={[styles.outline, styles.selected]} />}
      </Touchable>
    );
  };

  return (
    <View style={styles.grid}>
      {PHOTO_INDEXES_BY_ROW.map(indexes => (
        <View key={indexes[0]} style={styles.row}>
          {indexes.map(index =>
            photos[index] ? (
              renderPhoto(photos[index])
            ) : (
              <View key={index} style={tileStyle}>
                <View style={styles.outline} />
              </View>
            ),
          )}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {gap: spacing.xs},
  row: {flexDirection: 'row', gap: spacing.xs},
  tile: {
    flex: 1,
    backgroundColor: colors.surface,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  hiddenIcon: {position: 'absolute', top: spacing.xs, left: spacing.xs},
  badge: {position: 'absolute', right: spacing.xs, bottom: spacing.xs},
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.thumbnail,
  },
  selected: {borderWidth: 2, borderColor: colors.textPrimary},
});

export default RecentPhotos;
