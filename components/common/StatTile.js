import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {useFormat} from '../../tools/i18n/useFormat';
import Text from './Text';
import Touchable from './Touchable';

/** A counter with a label; it shares a row equally with its siblings. */
const StatTile = ({label, value, color, onPress, style}) => {
  const {formatNumber} = useFormat();
  const text = typeof value === 'number' ? formatNumber(value) : (value ?? '–');
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[styles.tile, style]}>
      <Text
        variant={text.length > 5 ? 'header' : 'counter'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {text}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {label}
      </Text>
    </Container>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.card,
  },
});

export default StatTile;
