import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {namespaces} from './createI18n';

/**
 * Returns a function that translates an error, or a bare error code, through
 * `errors.<code>` of any namespace. `error.details` fills the placeholders.
 */
export const useErrorMessage = () => {
  const {t} = useTranslation();
  return useCallback(
    error => {
      const code = typeof error === 'string' ? error : error?.code;
      const fallbackCode = error?.status >= 500 ? 'server_error' : 'unknown';
      return t([`errors.${code}`, `errors.${fallbackCode}`], {
        ns: ['common', ...namespaces],
        replace: error?.details,
      });
    },
    [t],
  );
};
