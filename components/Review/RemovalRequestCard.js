import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useUpdatePhoto} from '../../tools/api/photos';
import {useDismissRemovalRequest} from '../../tools/api/removalRequests';
import {useFormat} from '../../tools/i18n/useFormat';
import {
  Button,
  Card,
  PhotoImage,
  Row,
  Text,
  useErrorToast,
  useIsTablet,
  useToast,
} from '../common';

const RemovalRequestCard = ({event, request}) => {
  const {photo, reason} = request;
  const {t} = useTranslation('control');
  const {formatDateTime} = useFormat();
  const showToast = useToast();
  const showError = useErrorToast();
  const update = useUpdatePhoto(event.id);
  const dismissal = useDismissRemovalRequest(event.id);
  const isPending = update.isPending || dismissal.isPending;
  const imageHeight = useIsTablet() ? 340 : 200;

  const setHidden = isHidden => update.mutateAsync({id: photo.id, isHidden});

  const hidePhoto = async () => {
    await setHidden(true);
    showToast(t('hidden', {count: 1}), {
      actionLabel: t('common:actions.undo'),
      onAction: () => setHidden(false).catch(showError),
    });
  };

  return (
    <Card style={styles.card}>
      <PhotoImage
        accessible
        accessibilityLabel={photo.fileName}
        photo={photo}
        rendition="graded"
        contentFit="contain"
        style={[styles.image, {height: imageHeight}]}
      />
      <View style={styles.details}>
        <Text variant="row" color={reason ? 'textPrimary' : 'textMuted'}>
          {reason || t('requests.noReason')}
        </Text>
        <Text variant="caption" color="textMuted">
          {`${photo.fileName} · ${formatDateTime(request.createdAt, event.timeZone)}`}
        </Text>
        <Row style={styles.buttons}>
          <Button
            variant="secondary"
            title={t('requests.dismiss')}
            disabled={isPending}
            isLoading={dismissal.isPending}
            onPress={() => dismissal.mutateAsync(request.id).catch(showError)}
            style={styles.button}
          />
          <Button
            variant="danger"
            icon="eye-off-outline"
            title={t('requests.hide')}
            disabled={isPending}
            isLoading={update.isPending}
            onPress={() => hidePhoto().catch(showError)}
            style={styles.button}
          />
        </Row>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {padding: 0, marginTop: spacing.md},
  image: {backgroundColor: colors.black},
  details: {gap: spacing.xs, padding: spacing.lg},
  buttons: {marginTop: spacing.sm},
  button: {flex: 1, paddingHorizontal: spacing.sm},
});

export default RemovalRequestCard;
