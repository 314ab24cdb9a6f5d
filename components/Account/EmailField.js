import {useTranslation} from 'react-i18next';

import {TextField} from '../common';

/** Ignores case, surrounding spaces and full-width forms, as the server does. */
export const normalizeEmail = email =>
  email.normalize('NFKC').trim().toLowerCase();

const isEmail = text =>
  /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(normalizeEmail(text));

const EmailField = props => {
  const {t} = useTranslation('account');
  return (
    <TextField
      name="email"
      label={t('fields.email')}
      rules={{validate: email => isEmail(email) || t('fields.emailInvalid')}}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  );
};

export default EmailField;
