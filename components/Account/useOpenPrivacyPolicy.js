import {useTranslation} from 'react-i18next';

import {useServices} from '../../tools/services/ServicesProvider';
import {useErrorToast} from '../common';

export const useOpenPrivacyPolicy = () => {
  const {i18n} = useTranslation();
  const {apiBaseUrl, linking} = useServices();
  const showError = useErrorToast();
  return () =>
    linking
      .openUrl(`${apiBaseUrl}/privacy?lang=${i18n.language}`)
      .catch(showError);
};
