import {useTranslation} from 'react-i18next';

import {useFtpPassword} from '../../tools/api/ftp';
import {Banner, ListGroup, ListRow, SectionLabel} from '../common';
import FieldRow from './FieldRow';
import PasswordRow from './PasswordRow';
import Refusals from './Refusals';
import SetupSteps from './SetupSteps';
import UploadStatus from './UploadStatus';
import {useLoginActions} from './useLoginActions';

const LoginDetails = ({credential}) => {
  const {t} = useTranslation('ftp');
  const actions = useLoginActions(credential);
  const {data: password, isPending} = useFtpPassword(credential);
  const isPasswordMissing = !isPending && !password && !actions.isPending;

  return (
    <>
      <UploadStatus lastUploadAt={credential.lastUploadAt} />
      <Refusals credential={credential} />

      <SectionLabel>{t('fields.title')}</SectionLabel>
      <ListGroup>
        <FieldRow name="host" value={credential.host} />
        <FieldRow name="port" value={String(credential.port)} />
        <FieldRow name="username" value={credential.username} />
        <PasswordRow password={password} />
        <FieldRow name="directory" value={credential.directory} />
      </ListGroup>
      {isPasswordMissing && (
        <Banner
          tone="accent"
          icon="key-outline"
          message={t('missingPassword')}
          actionLabel={t('regenerate.confirm')}
          onAction={actions.regeneratePassword}
        />
      )}

      <SetupSteps />

      <SectionLabel>{t('manage')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="refresh-outline"
          title={t('regenerate.label')}
          disabled={actions.isPending}
          onPress={actions.regeneratePassword}
        />
        <ListRow
          icon="trash-outline"
          color="danger"
          title={t('delete.label')}
          disabled={actions.isPending}
          onPress={actions.deleteLogin}
        />
      </ListGroup>
    </>
  );
};

export default LoginDetails;
