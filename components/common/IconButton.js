import {StyleSheet} from 'react-native';

import {sizes} from '../../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `label` is the accessibility label. */
const IconButton = ({
  icon,
  label,
  color,
  size = sizes.iconLarge,
  style,
  ...props
}) => (
  <Touchable aria-label={label} style={[styles.button, style]} {...props}>
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
