import {ActivityIndicator, StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  danger: 'danger',
  destructive: 'onAccent',
  text: 'accent',
};

/** `variant` is a key of LABEL_COLORS; `color` overrides the label's colour. */
const Button = ({
  title,
  icon,
  variant = 'primary',
  color = LABEL_COLORS[variant],
  isLoading = false,
  disabled,
  style,
  ...props
}) => (
  <Touchable
    aria-label={title}
    aria-busy={isLoading}
    disabled={disabled || isLoading}
    style={[styles.button, styles[variant], style]}
    {...props}>
    {isLoading && <ActivityIndicator size="small" color={colors[color]} />}
    {icon && !isLoading && <Icon name={icon} color={color} />}
    <Text variant="rowTitle" color={color} align="center" style={styles.label}>
      {title}
    </Text>
  </Touchable>
);

const raised = {
  backgroundColor: colors.surfaceRaised,
  borderWidth: 1,
  borderColor: colors.border,
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  label: {flexShrink: 1},
  primary: {backgroundColor: colors.accent},
  secondary: raised,
  danger: raised,
  destructive: {backgroundColor: colors.danger},
  text: {paddingHorizontal: spacing.md},
});

export default Button;
