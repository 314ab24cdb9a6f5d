import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {parseHexColor} from '../../tools/slideshow/parseHexColor';
import {Button, Sheet, TextField} from '../common';

const CustomColorSheet = ({title, initialColor, onClose, onSubmit}) => {
  const {t} = useTranslation('slideshow');
  const {control, handleSubmit} = useForm({
    defaultValues: {code: initialColor},
  });
  const color = parseHexColor(useWatch({control, name: 'code'}));
  const submit = handleSubmit(({code}) => onSubmit(parseHexColor(code)));

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <TextField
        control={control}
        name="code"
        rules={{
          validate: code => parseHexColor(code) !== null || t('custom.invalid'),
        }}
        label={t('custom.label')}
        hint={t('custom.hint')}
        right={
          color && <View style={[styles.sample, {backgroundColor: color}]} />
        }
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Button title={t('custom.apply')} onPress={submit} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  sample: {
    width: spacing.xxl,
    height: spacing.xxl,
    marginRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.thumbnail,
  },
});

export default CustomColorSheet;
