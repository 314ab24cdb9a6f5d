import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {useCreateFtpCredential} from '../../tools/api/ftp';
import {Button, EmptyState, ErrorBanner} from '../common';

/** `hasErrorBanner` is true while the screen already shows a failed refresh. */
const CreateLogin = ({eventId, hasErrorBanner}) => {
  const {t} = useTranslation('ftp');
  const creation = useCreateFtpCredential(eventId);
  const createLogin = () => creation.mutate();

  return (
    <>
      {!hasErrorBanner && (
        <ErrorBanner error={creation.error} onRetry={createLogin} />
      )}
      <EmptyState
        icon="server-outline"
        title={t('create.title')}
        message={t('create.message')}>
        <Button
          icon="add"
          title={t('create.label')}
          isLoading={creation.isPending}
          onPress={createLogin}
          style={styles.button}
        />
      </EmptyState>
    </>
  );
};

const styles = StyleSheet.create({
  button: {marginTop: spacing.lg, paddingHorizontal: spacing.xl},
});

export default CreateLogin;
