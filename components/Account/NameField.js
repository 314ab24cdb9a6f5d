import {useTranslation} from 'react-i18next';

import {MAX_NAME_LENGTH} from '../../constants/account';
import {TextField} from '../common';

const NameField = props => {
  const {t} = useTranslation('account');
  return (
    <TextField
      name="displayName"
      label={t('fields.name')}
      rules={{validate: name => name.trim() !== '' || t('fields.nameRequired')}}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="name"
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
};

export default NameField;
