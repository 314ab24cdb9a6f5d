import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {useSaveLineSettings} from '../../tools/api/line';
import {
  Button,
  ErrorBanner,
  Form,
  ListGroup,
  SwitchField,
  useGutter,
  useToast,
  useUnsavedChangesGuard,
} from '../common';
import BatchWindowField from './BatchWindowField';
import ChatPreview from './ChatPreview';
import MessageField from './MessageField';
import RequirementBanner from './RequirementBanner';

const pickFormValues = ({isEnabled, messageText, batchWindowSeconds}) => ({
  isEnabled,
  messageText,
  batchWindowSeconds,
});

const SettingsForm = ({event, settings}) => {
  const {t} = useTranslation('line');
  const showToast = useToast();
  const gutter = useGutter();
  const saving = useSaveLineSettings(event.id);
  const {control, formState, handleSubmit, reset} = useForm({
    values: pickFormValues(settings),
    resetOptions: {keepDirtyValues: true},
    mode: 'onChange',
  });
  const messageText = useWatch({control, name: 'messageText'});
  useUnsavedChangesGuard(formState.isDirty);

  const saveSettings = handleSubmit(values =>
    saving.mutate(values, {
      onSuccess: saved => {
        reset(pickFormValues(saved), {keepDirtyValues: false});
        showToast(t('settings.saved'));
      },
    }),
  );

  return (
    <>
      <Form maxWidth={sizes.contentWidth} contentStyle={styles.form}>
        <RequirementBanner event={event} />
        <ListGroup>
          <SwitchField
            control={control}
            name="isEnabled"
            title={t('settings.enabled')}
            subtitle={t('settings.enabledHint')}
          />
        </ListGroup>
        <MessageField control={control} event={event} />
        <ChatPreview event={event} messageText={messageText} />
        <BatchWindowField control={control} />
      </Form>
      {formState.isDirty && (
        <View style={[styles.footer, {paddingHorizontal: gutter}]}>
          <ErrorBanner error={saving.error} />
          <Button
            title={t('common:actions.save')}
            isLoading={saving.isPending}
            onPress={saveSettings}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  form: {gap: spacing.lg},
  footer: {gap: spacing.sm, paddingVertical: spacing.md},
});

export default SettingsForm;
