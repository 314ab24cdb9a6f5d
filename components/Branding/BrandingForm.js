import {useNavigation} from '@react-navigation/native';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {useSaveBranding} from '../../tools/api/branding';
import {
  Button,
  ErrorBanner,
  Form,
  ListGroup,
  ListRow,
  SectionLabel,
  SwitchField,
  TextField,
  useGutter,
  useToast,
  useUnsavedChangesGuard,
} from '../common';
import WatermarkFields from './WatermarkFields';
import WatermarkPreview from './WatermarkPreview';

const BrandingForm = ({eventId, branding}) => {
  const {t} = useTranslation('branding');
  const navigation = useNavigation();
  const showToast = useToast();
  const gutter = useGutter(sizes.formWidth);
  const saving = useSaveBranding(eventId);
  const {control, formState, handleSubmit, setError} = useForm({
    values: {
      ...branding,
      studioName: branding.studioName ?? '',
      studioUrl: branding.studioUrl ?? '',
    },
  });
  const isInherited = useWatch({control, name: 'isInherited'});
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);
  // The link is the only field that the controls cannot keep valid.
  const isInvalidLink = error => error?.code === 'invalid_request';

  const saveBranding = handleSubmit(values =>
    saving.mutate(values, {
      onSuccess: () => {
        allowLeaving();
        navigation.goBack();
        showToast(t('saved'), {tone: 'success'});
      },
      onError: error => {
        if (isInvalidLink(error)) {
          const message = t('studio.invalidLink');
          setError('studioUrl', {message}, {shouldFocus: true});
        }
      },
    }),
  );

  return (
    <>
      <Form>
        <WatermarkPreview control={control} />
        {eventId && (
          <ListGroup>
            <SwitchField
              control={control}
              name="isInherited"
              title={t('useDefault')}
              subtitle={t('useDefaultHint')}
            />
            {isInherited && (
              <ListRow
                hasChevron
                title={t('editDefault')}
                onPress={() => navigation.push('Branding')}
              />
            )}
          </ListGroup>
        )}
        {!isInherited && (
          <>
            <SectionLabel>{t('watermark.title')}</SectionLabel>
            <WatermarkFields control={control} />
            <SectionLabel>{t('studio.title')}</SectionLabel>
            <TextField
              control={control}
              name="studioName"
              label={t('studio.name')}
              maxLength={80}
              autoCapitalize="words"
              autoComplete="organization"
            />
            <TextField
              control={control}
              name="studioUrl"
              label={t('studio.link')}
              hint={t('studio.hint')}
              placeholder="studio.example.com"
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
            />
          </>
        )}
      </Form>
      <View style={[styles.footer, {paddingHorizontal: gutter}]}>
        {!isInvalidLink(saving.error) && <ErrorBanner error={saving.error} />}
        <Button
          title={t('common:actions.save')}
          disabled={!formState.isDirty}
          isLoading={saving.isPending}
          onPress={saveBranding}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  footer: {gap: spacing.sm, paddingVertical: spacing.md},
});

export default BrandingForm;
