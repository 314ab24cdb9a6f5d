import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing, tones} from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';

/** A status label. `isOverPhoto` gives it a background that is dark enough. */
const Pill = ({label, icon, tone = 'neutral', isOverPhoto = false, style}) => {
  const {color, background} = tones[tone];
  const labelColor = isOverPhoto && tone === 'neutral' ? 'textPrimary' : color;
  return (
    <View
      style={[
        styles.pill,
        {backgroundColor: isOverPhoto ? colors.scrim : background},
        style,
      ]}>
      {icon && <Icon name={icon} size={12} color={labelColor} />}
      <Text
        variant="captionStrong"
        color={labelColor}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
});

export default Pill;
