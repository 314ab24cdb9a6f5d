import {useTranslation} from 'react-i18next';

import {useEventSettings} from '../../tools/events/useEventSettings';
import {
  ListGroup,
  ListRow,
  SectionLabel,
  SwitchRow,
  useErrorToast,
} from '../common';

const DOWNLOAD_SIZES = ['full', 'reduced', 'off'];

const Downloads = ({event}) => {
  const {t} = useTranslation('control');
  const showError = useErrorToast();
  const {settings, saveSettings} = useEventSettings(event);
  const saveFields = fields => saveSettings(fields).catch(showError);
  const unavailableReason =
    (settings.downloadSize === 'off' && t('downloads.allNeedsDownloads')) ||
    (settings.accessMode === 'own_photos' && t('downloads.allNeedsGallery'));

  return (
    <>
      <SectionLabel>{t('downloads.title')}</SectionLabel>
      <ListGroup>
        {DOWNLOAD_SIZES.map(downloadSize => (
          <ListRow
            key={downloadSize}
            title={t(`downloads.sizes.${downloadSize}`)}
            subtitle={t(`downloads.hints.${downloadSize}`)}
            isSelected={downloadSize === settings.downloadSize}
            onPress={() => saveFields({downloadSize})}
          />
        ))}
      </ListGroup>
      <ListGroup>
        {unavailableReason ? (
          <ListRow
            icon="albums-outline"
            color="textMuted"
            title={t('downloads.all')}
            subtitle={unavailableReason}
          />
        ) : (
          <SwitchRow
            icon="albums-outline"
            title={t('downloads.all')}
            subtitle={t('downloads.allHint')}
            value={settings.downloadAllEnabled}
            onValueChange={downloadAllEnabled =>
              saveFields({downloadAllEnabled})
            }
          />
        )}
      </ListGroup>
    </>
  );
};

export default Downloads;
