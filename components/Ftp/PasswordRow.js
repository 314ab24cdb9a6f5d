import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {sizes} from '../../constants/theme';
import {IconButton} from '../common';
import FieldRow from './FieldRow';

const MASK = '•'.repeat(12);

/** Without `password` it has the mask and no buttons. */
const PasswordRow = ({password}) => {
  const {t} = useTranslation('ftp');
  const [revealedPassword, setRevealedPassword] = useState(null);
  // A new password starts masked.
  const isRevealed = Boolean(password) && password === revealedPassword;

  return (
    <FieldRow
      name="password"
      value={password}
      displayValue={isRevealed ? password : MASK}
      valueLabel={isRevealed ? [...password].join(' ') : t('fields.hidden')}>
      {Boolean(password) && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(
            isRevealed
              ? 'common:actions.hidePassword'
              : 'common:actions.showPassword',
          )}
          color="accent"
          size={sizes.icon}
          onPress={() => setRevealedPassword(isRevealed ? null : password)}
        />
      )}
    </FieldRow>
  );
};

export default PasswordRow;
