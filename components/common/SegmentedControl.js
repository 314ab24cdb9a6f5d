import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A single choice among `options` of `{value, label, icon?, iconColor?}`.
 * `label` is the group's accessibility label.
 */
const SegmentedControl = ({label, options, value, onChange, style}) => (
  <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
    {options.map(option => {
      const isSelected = option.value === value;
      const color = isSelected ? 'textPrimary' : 'textMuted';
      return (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          style={styles.target}>
          <View style={[styles.segment, isSelected && styles.selected]}>
            {option.icon && (
              <Icon
                name={option.icon}
                size={sizes.iconSmall}
                color={(isSelected && option.iconColor) || color}
              />
            )}
            <Text
              variant="bodyStrong"
              color={color}
              align="center"
              style={styles.label}>
              {option.label}
            </Text>
          </View>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card - 3,
  },
  selected: {backgroundColor: colors.surfaceSelected},
  label: {flexShrink: 1},
});

export default SegmentedControl;
