import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useFormat} from '../../tools/i18n/useFormat';
import {
  useQueueCounts,
  useUploadQueue,
  useUploadStatus,
} from '../../tools/stores/UploadsProvider';
import {ListGroup, ListRow, SwitchRow, useErrorToast} from '../common';

const SETTING_NAMES = ['isProxyFirst', 'isWifiOnly'];

const UploadSettings = () => {
  const {t} = useTranslation('uploads');
  const {formatNumber} = useFormat();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const queue = useUploadQueue();
  const status = useUploadStatus();
  const {stored} = useQueueCounts();

  return (
    <ListGroup>
      {SETTING_NAMES.map(name => (
        <SwitchRow
          key={name}
          title={t(`settings.${name}.title`)}
          subtitle={t(`settings.${name}.hint`)}
          value={status[name]}
          onValueChange={value =>
            queue.updateSettings({[name]: value}).catch(showError)
          }
        />
      ))}
      <ListRow
        hasChevron
        title={t('settings.storedPhotos')}
        value={formatNumber(stored)}
        onPress={() => navigation.navigate('Uploads')}
      />
    </ListGroup>
  );
};

export default UploadSettings;
