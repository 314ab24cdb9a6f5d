import {useTranslation} from 'react-i18next';

/** Returns a function that gives the title and the advice for an ErrorCode of the link. */
export const useFailureText = () => {
  const {t} = useTranslation('camera');
  return (errorCode, {brand, transport}) => {
    const key = `failures.${errorCode}`;
    const values = {brand: t(`brands.${brand}`)};
    return {
      title: t(`${key}.title`, values),
      // The advice for a transport or a brand, where there is one, replaces the general advice.
      message: t(
        [`${key}.${transport}`, `${key}.${brand}`, `${key}.message`],
        values,
      ),
    };
  };
};
