import {useTranslation} from 'react-i18next';

import {useCreateExport} from '../../tools/api/photos';
import {useServices} from '../../tools/services/ServicesProvider';
import {
  ListGroup,
  ListRow,
  Sheet,
  Text,
  useConfirm,
  useErrorToast,
  useToast,
} from '../common';

const KINDS = [
  {kind: 'originals', icon: 'camera-outline'},
  {kind: 'graded', icon: 'color-filter-outline'},
  {kind: 'graded_unmarked', icon: 'image-outline'},
];

/** Creates a short-lived ZIP link and hands it to the browser. */
const ExportSheet = ({eventId, isVisible, onClose}) => {
  const {t} = useTranslation('events');
  const {linking} = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const creation = useCreateExport(eventId);

  const exportPhotos = async kind => {
    const {url, photoCount, missingOriginalCount} =
      await creation.mutateAsync(kind);
    if (photoCount === 0) {
      showToast(t('export.nothing'), {tone: 'warning'});
      return;
    }
    const isAccepted =
      missingOriginalCount === 0 ||
      (await confirm({
        title: t('overview.missingOriginals', {count: missingOriginalCount}),
        message: t('export.missingOriginalsMessage'),
        confirmLabel: t('export.anyway'),
      }));
    if (isAccepted) {
      await linking.openUrl(url);
      onClose();
    }
  };

  return (
    <Sheet isVisible={isVisible} title={t('export.title')} onClose={onClose}>
      <Text color="textMuted">{t('export.message')}</Text>
      <ListGroup>
        {KINDS.map(({kind, icon}) => (
          <ListRow
            key={kind}
            icon={icon}
            title={t(`export.kinds.${kind}`)}
            subtitle={t(`export.hints.${kind}`)}
            disabled={creation.isPending}
            onPress={() => exportPhotos(kind).catch(showError)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
};

export default ExportSheet;
