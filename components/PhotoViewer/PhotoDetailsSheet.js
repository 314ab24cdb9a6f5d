import {useTranslation} from 'react-i18next';

import {
  describeCamera,
  describeExposure,
} from '../../tools/events/photoMetadata';
import {useFormat} from '../../tools/i18n/useFormat';
import {ListGroup, ListRow, Sheet} from '../common';

const PhotoDetailsSheet = ({photo, timeZone, isVisible, onClose}) => {
  const {t} = useTranslation('events');
  const {formatBytes, formatDateTime} = useFormat();
  const {metadata} = photo;
  const fileSize = photo.originalKey
    ? formatBytes(photo.byteCount)
    : t('viewer.originalPending');

  const rows = [
    ['takenAt', 'time-outline', formatDateTime(photo.takenAt, timeZone)],
    ['camera', 'camera-outline', describeCamera(metadata)],
    ['lens', 'disc-outline', metadata.lensModel],
    ['exposure', 'aperture-outline', describeExposure(metadata)],
    [
      'size',
      'expand-outline',
      `${photo.width} × ${photo.height} · ${fileSize}`,
    ],
    ['source', 'enter-outline', t(`sources.${photo.source}`)],
  ].filter(([, , value]) => value);

  return (
    <Sheet isVisible={isVisible} title={photo.fileName} onClose={onClose}>
      <ListGroup>
        {rows.map(([name, icon, value]) => (
          <ListRow
            key={name}
            icon={icon}
            title={value}
            subtitle={t(`viewer.fields.${name}`)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
};

export default PhotoDetailsSheet;
