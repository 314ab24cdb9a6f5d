import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import Icon from './Icon';
import {useTextStyle} from './Text';

/** A framed TextInput without a label. Forms use TextField instead. */
const Input = ({icon, right, hasError, onBlur, onFocus, style, ...props}) => {
  const [isFocused, setIsFocused] = useState(false);
  // iOS misaligns the text of a single-line input that has a line height.
  const {lineHeight, ...font} = useTextStyle('input');

  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}>
      {icon && <Icon name={icon} color="textMuted" style={styles.icon} />}
      <TextInput
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        style={[
          styles.input,
          font,
          props.multiline && [styles.multiline, {lineHeight}],
        ]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {right}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
  icon: {marginLeft: spacing.md},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 120, textAlignVertical: 'top'},
});

export default Input;
