import {StyleSheet, View} from 'react-native';

import {scaleSize, spacing} from '../../constants/theme';
import Button from './Button';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';

/** Fills its parent with an icon, an explanation and the next step. */
const EmptyState = ({
  icon,
  title,
  message,
  actionLabel,
  actionIcon,
  actionVariant,
  onAction,
  style,
  children,
}) => (
  <View style={[styles.container, style]}>
    <Card hasGradient style={styles.emblem}>
      <Icon name={icon} size={40} color="accentSoft" />
    </Card>
    <Text role="heading" variant="heading" align="center" style={styles.title}>
      {title}
    </Text>
    {Boolean(message) && (
      <Text color="textMuted" align="center" style={styles.text}>
        {message}
      </Text>
    )}
    {onAction && (
      <Button
        title={actionLabel}
        icon={actionIcon}
        variant={actionVariant}
        onPress={() => onAction()}
        style={styles.action}
      />
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  emblem: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: 28,
  },
  title: {maxWidth: scaleSize(280)},
  text: {maxWidth: scaleSize(310)},
  action: {minWidth: 200, marginTop: spacing.lg},
});

export default EmptyState;
