import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useUpdateEvent} from '../../tools/api/events';
import {getPinRules} from '../../tools/events/pinForm';
import {Button, ErrorBanner, Sheet, TextField} from '../common';

/** Sets the event's PIN and makes guests enter it. Mount it to open it. */
const PinSheet = ({event, onClose}) => {
  const {t} = useTranslation('control');
  const update = useUpdateEvent(event.id);
  const {control, handleSubmit} = useForm({
    defaultValues: {pin: event.pin ?? ''},
  });
  const isChanging = event.accessMode === 'pin';
  const savePin = handleSubmit(({pin}) =>
    update.mutate({accessMode: 'pin', pin}, {onSuccess: onClose}),
  );

  return (
    <Sheet
      isVisible
      title={t(isChanging ? 'pin.change' : 'pin.set')}
      onClose={onClose}>
      <ErrorBanner error={update.error} />
      <TextField
        control={control}
        name="pin"
        rules={getPinRules(t)}
        label={t('pin.label')}
        hint={t(isChanging ? 'pin.changeHint' : 'pin.setHint')}
        keyboardType="number-pad"
        autoComplete="off"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={savePin}
      />
      <Button
        title={t('common:actions.save')}
        isLoading={update.isPending}
        onPress={savePin}
      />
    </Sheet>
  );
};

export default PinSheet;
