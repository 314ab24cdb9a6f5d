import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useEventSettings} from '../../tools/events/useEventSettings';
import {
  Banner,
  ListGroup,
  ListRow,
  SectionLabel,
  Text,
  useConfirm,
  useErrorToast,
} from '../common';
import PinSheet from './PinSheet';

const MODE_ICONS = {
  link: 'link-outline',
  pin: 'keypad-outline',
  own_photos: 'person-circle-outline',
};

const AccessModes = ({event}) => {
  const {t} = useTranslation('control');
  const confirm = useConfirm();
  const showError = useErrorToast();
  const {settings, saveSettings} = useEventSettings(event);
  const [isPinOpen, setIsPinOpen] = useState(false);

  const saveAfterConfirmation = async (fields, dialog) => {
    if (await confirm(dialog)) {
      await saveSettings(fields).catch(showError);
    }
  };

  const modeHandlers = {
    link: () =>
      saveAfterConfirmation(
        {accessMode: 'link'},
        {
          title: t('link.title'),
          message: t('link.message'),
          confirmLabel: t('link.confirm'),
        },
      ),
    pin: () => setIsPinOpen(true),
    own_photos: () =>
      saveAfterConfirmation(
        {accessMode: 'own_photos', faceSearchEnabled: true},
        {
          title: t('ownPhotos.title'),
          message: event.faceSearchEnabled
            ? t('ownPhotos.warning')
            : `${t('ownPhotos.warning')}\n\n${t('ownPhotos.needsFaceSearch')}`,
          confirmLabel: t('ownPhotos.confirm'),
        },
      ),
  };

  return (
    <>
      <SectionLabel>{t('access.who')}</SectionLabel>
      <ListGroup>
        {Object.entries(MODE_ICONS).map(([mode, icon]) => (
          <ListRow
            key={mode}
            icon={icon}
            title={t(`events:accessModes.${mode}`)}
            subtitle={t(`access.hints.${mode}`)}
            isSelected={mode === settings.accessMode}
            onPress={() => mode !== settings.accessMode && modeHandlers[mode]()}
          />
        ))}
      </ListGroup>
      {settings.accessMode === 'pin' && (
        <ListGroup>
          <ListRow
            hasChevron
            icon="key-outline"
            title={t('pin.change')}
            right={<Text variant="counter">{settings.pin}</Text>}
            onPress={() => setIsPinOpen(true)}
          />
        </ListGroup>
      )}
      {settings.accessMode === 'own_photos' && (
        <Banner
          title={t('ownPhotos.warning')}
          message={t('ownPhotos.expiry')}
        />
      )}
      {isPinOpen && (
        <PinSheet event={event} onClose={() => setIsPinOpen(false)} />
      )}
    </>
  );
};

export default AccessModes;
