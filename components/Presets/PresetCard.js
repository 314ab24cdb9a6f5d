import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Card, Icon, Text, Touchable} from '../common';
import SampleThumbnail from './SampleThumbnail';

const describePreset = ({adjustments, filter}, t) => {
  const count = Object.values(adjustments).filter(Boolean).length;
  const parts = [
    filter !== 'none' && t(`filters.${filter}.name`),
    count > 0 && t('adjustmentCount', {count}),
  ];
  return parts.filter(Boolean).join(' · ') || t('noChanges');
};

const PresetCard = ({preset, maxWidth, onPress, onShowActions}) => {
  const {t} = useTranslation('presets');
  const description = describePreset(preset, t);

  return (
    <Card style={[styles.card, {maxWidth}]}>
      <Touchable
        aria-label={preset.name}
        accessibilityHint={description}
        onPress={onPress}
        onLongPress={onShowActions}>
        <SampleThumbnail
          path={`/presets/${preset.id}/thumbnail`}
          version={preset.updatedAt}
          style={styles.thumbnail}
        />
        <View style={styles.titles}>
          <Text variant="rowTitle" numberOfLines={2}>
            {preset.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {description}
          </Text>
        </View>
      </Touchable>
      <Touchable
        aria-label={t('actions.show', {name: preset.name})}
        onPress={onShowActions}
        style={styles.actionsButton}>
        <View style={styles.actionsBadge}>
          <Icon name="ellipsis-horizontal" size={sizes.iconSmall} />
        </View>
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flex: 1, padding: 0},
  thumbnail: {aspectRatio: 4 / 3},
  titles: {gap: 2, padding: spacing.md},
  actionsButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.sm,
  },
  actionsBadge: {
    padding: 6,
    backgroundColor: colors.scrim,
    borderRadius: radii.pill,
  },
});

export default PresetCard;
