import {StyleSheet, View} from 'react-native';

import {radii, sizes, spacing, tones} from '../../constants/theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

const DEFAULT_ICONS = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

/** An inline notice with an optional action; `tone` is a key of `tones`. */
const Banner = ({
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  isActionLoading,
  style,
}) => {
  const {color, background, border} = tones[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[
        styles.banner,
        {backgroundColor: background, borderColor: border},
        style,
      ]}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        {Boolean(title) && <Text variant="bodyStrong">{title}</Text>}
        {Boolean(message) && <Text color="textSecondary">{message}</Text>}
      </View>
      {onAction && (
        <Button
          variant="text"
          color={tone === 'neutral' ? 'accent' : color}
          title={actionLabel}
          isLoading={isActionLoading}
          onPress={() => onAction()}
          style={styles.action}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  texts: {flex: 1, padding: spacing.md},
  action: {maxWidth: '40%', paddingLeft: 0},
});

export default Banner;
