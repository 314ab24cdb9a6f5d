import {useTranslation} from 'react-i18next';

import {
  ErrorCode,
  LinkStatus,
  WarningCode,
} from '../../modules/camera-link/src';
import {useServices} from '../../tools/services/ServicesProvider';
import {useCameraSession} from '../../tools/stores/CameraSessionProvider';
import {isLinkDown} from '../../tools/stores/cameraSessionStore';
import {Banner, useConfirm, useErrorToast} from '../common';
import {useFailureText} from '../ConnectCamera/useFailureText';
import {useImportPhotos} from '../Uploads/useImportPhotos';
import ActionNotice from './ActionNotice';

// These say only that the camera is out of reach, which the banner's title already does.
const UNREACHABLE_CODES = [
  ErrorCode.CONNECTION_LOST,
  ErrorCode.NOT_FOUND,
  ErrorCode.TIMEOUT,
];
// UploadBanners reports a full phone.
const SHOWN_WARNINGS = Object.values(WarningCode).filter(
  code => code !== WarningCode.STORAGE_FULL,
);

const LinkBanners = ({session}) => {
  const {t} = useTranslation('camera');
  const {cameraLink} = useServices();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const getFailureText = useFailureText();
  const link = useCameraSession(state => state.link);
  const reconnect = useCameraSession(state => state.reconnect);
  const {openImport, importSheet} = useImportPhotos(session.eventId);
  const {errorCode, missedPhotoCount} = link;

  const getDisconnectMessage = () =>
    !errorCode || UNREACHABLE_CODES.includes(errorCode)
      ? t('disconnected.message')
      : getFailureText(errorCode, session.camera).message;

  const confirmSkip = async () => {
    const isConfirmed = await confirm({
      title: t('missed.skipTitle', {count: missedPhotoCount}),
      message: t('missed.skipMessage'),
      confirmLabel: t('missed.skipConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cameraLink.skipMissedPhotos().catch(showError);
    }
  };

  const renderWarning = code => (
    <ActionNotice
      key={code}
      tone="warning"
      icon="warning-outline"
      title={t(`warnings.${code}.title`)}
      message={t(`warnings.${code}.message`)}
      actionLabel={t('warnings.import')}
      onAction={openImport}
      dismissLabel={t('warnings.dismiss')}
      onDismiss={() => cameraLink.dismissWarning(code)}
    />
  );

  return (
    <>
      {link.status === LinkStatus.RECONNECTING && (
        <Banner icon="sync" message={t('reconnecting')} />
      )}
      {isLinkDown(link) && (
        <ActionNotice
          tone="danger"
          icon="alert-circle-outline"
          title={t('disconnected.title')}
          message={getDisconnectMessage()}
          actionLabel={t('disconnected.reconnect')}
          onAction={reconnect}
        />
      )}
      {link.status === LinkStatus.CONNECTED && missedPhotoCount > 0 && (
        <ActionNotice
          tone="accent"
          icon="download-outline"
          title={t('missed.title')}
          message={t('missed.message')}
          actionLabel={t('missed.fetch', {count: missedPhotoCount})}
          onAction={cameraLink.fetchMissedPhotos}
          dismissLabel={t('missed.skip')}
          onDismiss={confirmSkip}
        />
      )}
      {link.warnings
        .filter(code => SHOWN_WARNINGS.includes(code))
        .map(renderWarning)}
      {importSheet}
    </>
  );
};

export default LinkBanners;
