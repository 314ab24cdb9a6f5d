import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_PRESET_NAME_LENGTH} from '../../constants/presets';
import {useDeletePreset, useSavePreset} from '../../tools/api/presets';
import {
  ErrorBanner,
  ListGroup,
  ListRow,
  Sheet,
  useConfirm,
  useToast,
} from '../common';
import PresetEvents from './PresetEvents';

// Leaves room for the translated "copy" suffix.
const MAX_COPIED_NAME_LENGTH = MAX_PRESET_NAME_LENGTH - 10;

const PresetActions = ({preset, onEdit, onClose}) => {
  const {t} = useTranslation('presets');
  const confirm = useConfirm();
  const showToast = useToast();
  const duplication = useSavePreset();
  const deletion = useDeletePreset();
  const [isChoosingEvents, setIsChoosingEvents] = useState(false);
  const isBusy = duplication.isPending || deletion.isPending;

  const closeWithToast = message => () => {
    onClose();
    showToast(message, {tone: 'success'});
  };

  const duplicatePreset = () => {
    const name = [...preset.name].slice(0, MAX_COPIED_NAME_LENGTH).join('');
    duplication.mutate(
      {...preset, id: undefined, name: t('copyName', {name})},
      {onSuccess: closeWithToast(t('duplicated'))},
    );
  };

  const deletePreset = async () => {
    const isConfirmed = await confirm({
      title: t('delete.title', {name: preset.name}),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(preset.id, {onSuccess: closeWithToast(t('delete.done'))});
    }
  };

  return (
    <Sheet isVisible title={preset.name} onClose={onClose}>
      {isChoosingEvents ? (
        <PresetEvents preset={preset} />
      ) : (
        <>
          <ErrorBanner error={deletion.error ?? duplication.error} />
          <ListGroup>
            <ListRow
              icon="options-outline"
              title={t('common:actions.edit')}
              onPress={() => {
                onClose();
                onEdit();
              }}
            />
            <ListRow
              hasChevron
              icon="albums-outline"
              title={t('actions.setDefault')}
              onPress={() => setIsChoosingEvents(true)}
            />
            <ListRow
              icon="copy-outline"
              title={t('actions.duplicate')}
              disabled={isBusy}
              onPress={duplicatePreset}
            />
            <ListRow
              icon="trash-outline"
              color="danger"
              title={t('actions.delete')}
              disabled={isBusy}
              onPress={deletePreset}
            />
          </ListGroup>
        </>
      )}
    </Sheet>
  );
};

export default PresetActions;
