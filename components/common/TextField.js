import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import IconButton from './IconButton';
import Input from './Input';
import Text from './Text';

/**
 * A labelled input bound to the field `name` of a react-hook-form form. The
 * messages in `rules` appear below it. Other props go to the TextInput.
 */
const TextField = ({
  control,
  name,
  rules,
  label,
  hint,
  isPassword = false,
  style,
  ...props
}) => {
  const {t} = useTranslation();
  const {
    field: {ref, value, onChange, onBlur},
    fieldState: {error},
  } = useController({control, name, rules});
  const [isRevealed, setIsRevealed] = useState(false);
  const note = error?.message || hint;

  const passwordProps = isPassword && {
    autoCapitalize: 'none',
    autoCorrect: false,
    secureTextEntry: !isRevealed,
    right: (
      <IconButton
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        label={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
        color="textMuted"
        size={sizes.icon}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };

  return (
    <View style={[styles.field, style]}>
      <Text variant="bodyStrong" color="textSecondary">
        {label}
      </Text>
      <Input
        ref={ref}
        aria-label={label}
        hasError={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        {...passwordProps}
        {...props}
      />
      {Boolean(note) && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textMuted'}>
          {note}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});

export default TextField;
