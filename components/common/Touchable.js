import {Pressable, StyleSheet} from 'react-native';

import {opacities} from '../../constants/theme';

/** A Pressable with the button role that dims while pressed or disabled. */
const Touchable = ({disabled, style, ...props}) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
});

export default Touchable;
