import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {useBalance} from '../../tools/api/credits';
import {useEvent} from '../../tools/api/events';
import {useRecentPhotos} from '../../tools/stores/UploadsProvider';
import {Content, Header, IconButton, Screen} from '../common';
import UploadBanners from '../Uploads/UploadBanners';
import FeaturedPhoto from './FeaturedPhoto';
import LinkBanners from './LinkBanners';
import LinkStatusLine from './LinkStatusLine';
import RecentPhotos from './RecentPhotos';
import SessionControls from './SessionControls';
import SessionCounts from './SessionCounts';

/** Skips photos whose preview is still being made, so that a burst does not blank the frame. */
const findLatestPhoto = photos =>
  photos.find(
    ({thumbnailUri, status}) => thumbnailUri || status === 'failed',
  ) ?? photos[0];

const LiveSession = ({session}) => {
  const {t} = useTranslation('camera');
  const navigation = useNavigation();
  const {width, height} = useWindowDimensions();
  const eventName = useEvent(session.eventId).data?.name ?? session.eventName;
  const balance = useBalance().data?.balance;
  const photos = useRecentPhotos(session.id);
  // A selection outlasts new shots, so that Hide never applies to a photo that just replaced it.
  const [selectedId, setSelectedId] = useState(null);

  const selectedPhoto = photos.find(({id}) => id === selectedId);
  const isLandscape = width > height;
  const isWideColumn = !isLandscape && width >= sizes.tabletWidth;

  return (
    <Screen>
      <Header
        leading="none"
        title={eventName}
        subtitle={
          balance !== undefined && t('common:creditCount', {count: balance})
        }
        right={
          <IconButton
            icon="swap-horizontal"
            label={t('shoot.changeCamera')}
            onPress={() =>
              navigation.navigate('ConnectCamera', {eventId: session.eventId})
            }
          />
        }
      />
      <Content
        maxWidth={isLandscape ? width : sizes.contentWidth}
        contentStyle={styles.content}>
        <LinkStatusLine camera={session.camera} />
        <LinkBanners session={session} />
        <UploadBanners showOffline />
        <View style={[styles.stack, isLandscape && styles.columns]}>
          <View style={isLandscape && styles.photoColumn}>
            <FeaturedPhoto
              photo={selectedPhoto ?? findLatestPhoto(photos)}
              onShowLatest={selectedPhoto && (() => setSelectedId(null))}
            />
          </View>
          <View style={[styles.stack, isLandscape && styles.detailColumn]}>
            <SessionCounts session={session} />
            <RecentPhotos
              photos={photos}
              aspectRatio={isWideColumn ? 3 / 2 : 1}
              selectedId={selectedId}
              onSelect={setSelectedId}
            />
            <SessionControls session={session} />
          </View>
        </View>
      </Content>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.sm, paddingTop: 0, paddingBottom: spacing.md},
  stack: {gap: spacing.sm},
  columns: {flexDirection: 'row', gap: spacing.lg},
  photoColumn: {flex: 2},
  detailColumn: {flex: 1, minWidth: 320},
});

export default LiveSession;
