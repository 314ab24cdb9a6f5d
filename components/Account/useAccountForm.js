import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useErrorMessage} from '../../tools/i18n/useErrorMessage';

const FIELDS_BY_ERROR_CODE = {
  email_taken: 'email',
  incorrect_password: 'currentPassword',
  invalid_credentials: 'password',
};

/**
 * A form that calls `onSubmit(values)`. A refusal that concerns one field
 * appears beside it; any other failure is returned as `error`.
 */
export const useAccountForm = ({defaultValues, onSubmit}) => {
  const {t} = useTranslation('account');
  const getErrorMessage = useErrorMessage();
  const form = useForm({defaultValues});
  const [error, setError] = useState(null);

  const showFailure = failure => {
    const field = FIELDS_BY_ERROR_CODE[failure.code];
    if (field) {
      form.setError(field, {message: getErrorMessage(failure)});
    } else if (failure.code === 'invalid_request' && 'email' in defaultValues) {
      // The address is the one value that the server checks more strictly.
      form.setError('email', {message: t('fields.emailInvalid')});
    } else {
      setError(failure);
    }
  };

  const submit = form.handleSubmit(async values => {
    setError(null);
    await onSubmit(values).catch(showFailure);
  });

  const {isDirty, isSubmitting} = form.formState;
  return {
    ...form,
    error,
    isDirty,
    isSubmitting,
    submit: () => !isSubmitting && submit(),
  };
};
