import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {colors, radii, spacing} from '../../constants/theme';
import {useResetSlideshowToken, useUpdateEvent} from '../../tools/api/events';
import {useServices} from '../../tools/services/ServicesProvider';
import {
  Banner,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Sheet,
  Text,
  useConfirm,
  useErrorToast,
  useToast,
} from '../common';

const QR_CODE_SIZE = 184;

const DisabledLink = ({event}) => {
  const {t} = useTranslation('slideshow');
  const showError = useErrorToast();
  const update = useUpdateEvent(event.id);
  return (
    <EmptyState
      icon="ban-outline"
      title={t('events:share.disabled')}
      message={t('venue.disabled')}
      actionLabel={t('events:share.enable')}
      actionIcon="link-outline"
      onAction={() => update.mutate({shareEnabled: true}, {onError: showError})}
    />
  );
};

const VenueLink = ({event}) => {
  const {t} = useTranslation('slideshow');
  const {clipboard, sharing} = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const reset = useResetSlideshowToken(event.id);
  const url = event.slideshowUrl;
  const hasToken = event.accessMode !== 'link';

  const copyLink = () =>
    clipboard
      .copy(url)
      .then(() => showToast(t('events:share.copied')), showError);

  const resetLink = async () => {
    const isConfirmed = await confirm({
      title: t('venue.reset.title'),
      message: t('venue.reset.message'),
      confirmLabel: t('venue.reset.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      reset.mutate(undefined, {
        onSuccess: () => showToast(t('venue.reset.done')),
        onError: showError,
      });
    }
  };

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('venue.qrCode')}
        style={styles.qrCode}>
        <QRCode
          value={url}
          size={QR_CODE_SIZE}
          color={colors.ink}
          backgroundColor={colors.paper}
        />
      </View>
      <Text color="textSecondary" align="center">
        {t('venue.message')}
      </Text>
      {hasToken && <Banner icon="key-outline" message={t('venue.private')} />}
      <Button
        icon="share-outline"
        title={t('events:share.shareLink')}
        onPress={() =>
          sharing.share({title: event.name, message: url}).catch(showError)
        }
      />
      <ListGroup>
        <ListRow
          icon="copy-outline"
          title={t('events:share.copy')}
          onPress={copyLink}
        />
        {hasToken && (
          <ListRow
            icon="refresh-outline"
            color="danger"
            title={t('venue.reset.label')}
            disabled={reset.isPending}
            onPress={resetLink}
          />
        )}
      </ListGroup>
    </>
  );
};

/** Shares the link that plays the slideshow in a browser. */
const VenueSheet = ({event, isVisible, onClose}) => {
  const {t} = useTranslation('slideshow');
  return (
    <Sheet isVisible={isVisible} title={t('venue.title')} onClose={onClose}>
      {event.shareEnabled ? (
        <VenueLink event={event} />
      ) : (
        <DisabledLink event={event} />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  qrCode: {
    alignSelf: 'center',
    padding: spacing.xl,
    backgroundColor: colors.paper,
    borderRadius: radii.card,
  },
});

export default VenueSheet;
