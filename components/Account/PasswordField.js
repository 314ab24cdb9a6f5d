import {useTranslation} from 'react-i18next';

import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../constants/account';
import {TextField} from '../common';

/** With `isNew`, the field states and checks the length of a new password. */
const PasswordField = ({isNew = false, ...props}) => {
  const {t} = useTranslation('account');

  const validatePassword = password => {
    const {length} = [...password];
    if (length > MAX_PASSWORD_LENGTH) {
      return t('fields.passwordTooLong', {length: MAX_PASSWORD_LENGTH});
    }
    if (isNew && length < MIN_PASSWORD_LENGTH) {
      return t('fields.passwordTooShort', {length: MIN_PASSWORD_LENGTH});
    }
    return length > 0 || t('fields.passwordRequired');
  };

  return (
    <TextField
      isPassword
      label={t('fields.password')}
      hint={isNew && t('fields.passwordHint', {length: MIN_PASSWORD_LENGTH})}
      rules={{validate: validatePassword}}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      {...props}
    />
  );
};

export default PasswordField;
