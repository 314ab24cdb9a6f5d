import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useCameraSession} from '../../tools/stores/CameraSessionProvider';
import {
  useSessionCounts,
  useUploadQueue,
  useUploadStatus,
} from '../../tools/stores/UploadsProvider';
import {
  Button,
  Row,
  SegmentedControl,
  useConfirm,
  useErrorToast,
  useToast,
} from '../common';
import PocketMode from './PocketMode';

const SessionControls = ({session}) => {
  const {t} = useTranslation('camera');
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const queue = useUploadQueue();
  const {mode} = useUploadStatus();
  const {total, pending, unsentOriginals} = useSessionCounts(session.id);
  const onCameraCount = useCameraSession(state => state.link.pendingPhotoCount);
  const endSession = useCameraSession(state => state.endSession);
  const [isPocketMode, setIsPocketMode] = useState(false);

  const confirmEnd = async () => {
    const unsentCount = pending + unsentOriginals;
    const sentences = [
      t('end.message'),
      unsentCount > 0 && t('end.unsent', {count: unsentCount}),
      onCameraCount > 0 && t('end.onCamera', {count: onCameraCount}),
    ];
    const isConfirmed = await confirm({
      title: t('end.title'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('end.confirm'),
      cancelLabel: t('end.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await endSession().then(
        () => showToast(t('end.done', {count: total})),
        showError,
      );
    }
  };

  return (
    <>
      <SegmentedControl
        label={t('mode.label')}
        value={mode}
        onChange={value => queue.setMode(value).catch(showError)}
        options={[
          {
            value: 'live',
            label: t('mode.live'),
            icon: 'radio-outline',
            iconColor: 'success',
          },
          {
            value: 'offline',
            label: t('mode.offline'),
            icon: 'cloud-offline-outline',
            iconColor: 'warning',
          },
        ]}
      />
      <Row>
        <Button
          variant="secondary"
          icon="moon-outline"
          title={t('pocket.title')}
          onPress={() => setIsPocketMode(true)}
          style={styles.button}
        />
        <Button
          variant="danger"
          icon="stop-circle-outline"
          title={t('end.confirm')}
          onPress={confirmEnd}
          style={styles.button}
        />
      </Row>
      {isPocketMode && (
        <PocketMode session={session} onClose={() => setIsPocketMode(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {flex: 1},
});

export default SessionControls;
