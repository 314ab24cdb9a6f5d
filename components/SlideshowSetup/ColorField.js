import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {PALETTES} from '../../constants/slideshow';
import {colors, radii, sizes, spacing} from '../../constants/theme';
import {getTextColor} from '../../tools/slideshow/appearance';
import {Icon, Text, Touchable} from '../common';
import CustomColorSheet from './CustomColorSheet';

const SWATCH_SIZE = 36;

const Swatch = ({color, label, icon, isSelected, onPress}) => (
  <Touchable
    role="radio"
    aria-label={label}
    aria-checked={isSelected}
    onPress={onPress}
    style={[styles.target, isSelected && styles.selected]}>
    <View style={[styles.swatch, {backgroundColor: color}]}>
      {icon && <Icon name={icon} style={{color: getTextColor(color)}} />}
    </View>
  </Touchable>
);

/** Chooses the setting `name` from its palette, or by hex code. */
const ColorField = ({name, value, onChange}) => {
  const {t} = useTranslation('slideshow');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const palette = Object.entries(PALETTES[name]);
  const [selectedName] = palette.find(([, color]) => color === value) ?? [];

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text color="textSecondary">{t(name)}</Text>
        <Text variant="bodyStrong">
          {selectedName ? t(`colors.${selectedName}`) : value}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t(name)} style={styles.swatches}>
        {palette.map(([colorName, color]) => (
          <Swatch
            key={colorName}
            color={color}
            label={t(`colors.${colorName}`)}
            icon={color === value ? 'checkmark' : null}
            isSelected={color === value}
            onPress={() => onChange(color)}
          />
        ))}
        <Swatch
          color={selectedName ? colors.surfaceRaised : value}
          label={t(`custom.${name}`)}
          icon="color-palette-outline"
          isSelected={!selectedName}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && (
        <CustomColorSheet
          title={t(`custom.${name}`)}
          initialColor={value}
          onClose={() => setIsSheetOpen(false)}
          onSubmit={color => {
            setIsSheetOpen(false);
            onChange(color);
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.xs, padding: spacing.md, paddingBottom: spacing.sm},
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  swatches: {
    maxWidth: 8 * sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.pill,
  },
  selected: {borderColor: colors.accent},
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
});

export default ColorField;
