import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {parseAddress} from '../../modules/camera-link/src';
import {Button, Sheet, TextField} from '../common';

const AddressSheet = ({isVisible, onClose, onSubmit}) => {
  const {t} = useTranslation('camera');
  const {control, handleSubmit} = useForm({defaultValues: {address: ''}});
  const submit = handleSubmit(({address}) => onSubmit(address));

  return (
    <Sheet isVisible={isVisible} title={t('address.title')} onClose={onClose}>
      <TextField
        control={control}
        name="address"
        rules={{
          validate: text => parseAddress(text) !== null || t('address.invalid'),
        }}
        label={t('address.label')}
        hint={t('address.hint')}
        placeholder="192.168.1.2"
        keyboardType="numbers-and-punctuation"
        returnKeyType="go"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={submit}
      />
      <Button title={t('connect.connect')} onPress={submit} />
    </Sheet>
  );
};

export default AddressSheet;
