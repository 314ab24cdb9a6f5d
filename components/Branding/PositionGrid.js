import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes} from '../../constants/theme';
import {Touchable} from '../common';

const POSITION_ROWS = [
  ['top_left', 'top', 'top_right'],
  ['left', 'center', 'right'],
  ['bottom_left', 'bottom', 'bottom_right'],
];

const PositionGrid = ({control}) => {
  const {t} = useTranslation('branding');
  const {field} = useController({control, name: 'position'});

  return (
    <View
      role="radiogroup"
      aria-label={t('watermark.position')}
      style={styles.grid}>
      {POSITION_ROWS.map(positions => (
        <View key={positions[0]} style={styles.row}>
          {positions.map(position => (
            <Touchable
              key={position}
              role="radio"
              aria-label={t(`positions.${position}`)}
              aria-checked={position === field.value}
              onPress={() => field.onChange(position)}
              style={styles.cell}>
              <View
                style={position === field.value ? styles.marker : styles.dot}
              />
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {
    backgroundColor: colors.surfaceRaised,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.thumbnail,
  },
  row: {flexDirection: 'row'},
  cell: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 6,
    height: 6,
    backgroundColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
  marker: {
    width: 26,
    height: 16,
    backgroundColor: colors.accent,
    borderRadius: 4,
  },
});

export default PositionGrid;
