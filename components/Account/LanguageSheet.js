import {useTranslation} from 'react-i18next';

import {useLanguage} from '../../tools/i18n/LanguageProvider';
import {ListGroup, ListRow, Sheet} from '../common';

export const useLanguageName = () => {
  const {language, languages} = useLanguage();
  return languages.find(({code}) => code === language).name;
};

const LanguageSheet = ({isVisible, onClose}) => {
  const {t} = useTranslation('account');
  const {language, languages, setLanguage} = useLanguage();

  const selectLanguage = code => {
    onClose();
    setLanguage(code);
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t('settings.language')}
      onClose={onClose}>
      <ListGroup>
        {languages.map(({code, name}) => (
          <ListRow
            key={code}
            title={name}
            isSelected={code === language}
            onPress={() => selectLanguage(code)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
};

export default LanguageSheet;
