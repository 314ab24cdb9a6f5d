import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {MAX_PRESET_NAME_LENGTH} from '../../constants/presets';
import {Button, Sheet, TextField} from '../common';

const NameSheet = ({name, submitLabel, onSubmit, onClose}) => {
  const {t} = useTranslation('presets');
  const {control, handleSubmit} = useForm({defaultValues: {name}});
  const submitName = handleSubmit(values => onSubmit(values.name.trim()));

  return (
    <Sheet isVisible title={t('name.title')} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        control={control}
        name="name"
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        rules={{validate: value => value.trim() !== '' || t('name.required')}}
        maxLength={MAX_PRESET_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      <Button title={submitLabel} onPress={submitName} />
    </Sheet>
  );
};

export default NameSheet;
