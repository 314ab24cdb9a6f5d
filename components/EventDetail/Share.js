import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {radii, sizes, spacing} from '../../constants/theme';
import {
  Banner,
  Button,
  Card,
  Content,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  Text,
  useIsTablet,
} from '../common';
import EventHeader from './EventHeader';
import QrCard from './QrCard';
import SaveQrRow from './SaveQrRow';
import {useShareLinkActions} from './useShareLinkActions';

const Share = ({event}) => {
  const {t} = useTranslation('events');
  const actions = useShareLinkActions(event);
  const {height} = useWindowDimensions();
  // The card leaves room for the link and the Share button on short screens.
  const cardWidth = Math.min(
    useIsTablet() ? 400 : 310,
    Math.max(260, height * 0.4),
  );

  const resetRow = (
    <ListRow
      icon="refresh-outline"
      title={t('share.reset.label')}
      disabled={actions.isPending}
      onPress={actions.resetLink}
    />
  );

  const renderDisabledLink = () => (
    <>
      <EmptyState
        icon="ban-outline"
        title={t('share.disabled')}
        message={t('share.disabledMessage')}
      />
      <Button
        icon="link-outline"
        title={t('share.enable')}
        disabled={actions.isPending}
        onPress={actions.enableLink}
      />
      <ListGroup>{resetRow}</ListGroup>
    </>
  );

  const renderEnabledLink = () => (
    <>
      <QrCard event={event} width={cardWidth} style={styles.qrCard} />
      {event.accessMode === 'pin' && (
        <Banner
          tone="neutral"
          icon="keypad-outline"
          message={t('share.pinNotice', {pin: event.pin})}
        />
      )}
      <Card style={styles.link}>
        <Text color="textSecondary" numberOfLines={1} style={styles.url}>
          {event.shareUrl.replace(/^https?:\/\//, '')}
        </Text>
        <Button
          variant="text"
          title={t('share.copy')}
          onPress={actions.copyLink}
        />
      </Card>
      <Button
        icon="share-outline"
        title={t('share.shareLink')}
        onPress={actions.shareLink}
      />
      <ListGroup>
        <SaveQrRow event={event} />
        <ListRow
          icon="open-outline"
          title={t('share.open')}
          onPress={actions.openLink}
        />
        {resetRow}
        <ListRow
          icon="ban-outline"
          color="danger"
          title={t('share.disable.label')}
          disabled={actions.isPending}
          onPress={actions.disableLink}
        />
      </ListGroup>
    </>
  );

  return (
    <Screen>
      <EventHeader event={event} />
      <Content maxWidth={sizes.formWidth}>
        {event.shareEnabled ? renderEnabledLink() : renderDisabledLink()}
      </Content>
    </Screen>
  );
};

const styles = StyleSheet.create({
  qrCard: {
    alignSelf: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.card,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingLeft: spacing.lg,
  },
  url: {flex: 1},
});

export default Share;
