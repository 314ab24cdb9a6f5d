import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A row of a ListGroup. With `isSelected` set to true or false it is one option
 * of a radio group. `left` and `right` take any element.
 */
const ListRow = ({
  icon,
  title,
  subtitle,
  value,
  left,
  right,
  color = 'textPrimary',
  hasChevron = false,
  isSelected,
  style,
  ...props
}) => {
  const Container = props.onPress ? Touchable : View;
  const radioProps =
    isSelected === undefined ? {} : {role: 'radio', 'aria-checked': isSelected};

  return (
    <Container style={[styles.row, style]} {...radioProps} {...props}>
      {left}
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.titles}>
        <Text variant="row" color={color}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {right}
      {/* An unselected option keeps the space, so its text does not reflow. */}
      {isSelected !== undefined && (
        <Icon name="checkmark" color={isSelected ? 'accent' : 'transparent'} />
      )}
      {hasChevron && (
        <Icon name="chevron-forward" size={sizes.iconSmall} color="textMuted" />
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  titles: {flex: 1, gap: 2, paddingVertical: spacing.md},
  value: {maxWidth: '55%'},
});

export default ListRow;
