import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {openTab} from '../../tools/navigation';
import {
  useQueueCounts,
  useUploadQueue,
  useUploadStatus,
} from '../../tools/stores/UploadsProvider';
import {Banner} from '../common';

/**
 * Says why photos are not going out. Without `showOffline`, which suits a screen about uploads,
 * it mentions only what holds back photos that are already on the phone.
 */
const UploadBanners = ({showOffline = false, showOrphans = true, style}) => {
  const {t} = useTranslation('uploads');
  const navigation = useNavigation();
  const queue = useUploadQueue();
  const {mode, isOnline, isBlockedByCredits, isStorageFull} = useUploadStatus();
  const {waiting, orphaned} = useQueueCounts();

  const banners = [
    isStorageFull && {
      name: 'storageFull',
      tone: 'danger',
      icon: 'phone-portrait-outline',
    },
    isBlockedByCredits &&
      (showOffline || waiting > 0) && {
        name: 'noCredits',
        icon: 'wallet-outline',
        onAction: () => openTab('Credits'),
      },
    mode === 'offline' &&
      waiting > 0 && {
        name: 'offlineMode',
        tone: 'neutral',
        icon: 'cloud-offline-outline',
        onAction: () => queue.setMode('live'),
      },
    mode === 'live' &&
      !isOnline &&
      showOffline && {name: 'noConnection', icon: 'cloud-offline-outline'},
    orphaned > 0 &&
      showOrphans && {
        name: 'orphans',
        count: orphaned,
        onAction: () => navigation.navigate('Uploads', {filter: 'failed'}),
      },
  ].filter(Boolean);

  if (banners.length === 0) {
    return null;
  }
  return (
    <View style={[styles.banners, style]}>
      {banners.map(({name, count, ...props}) => (
        <Banner
          key={name}
          title={t(`banners.${name}.title`, {count})}
          message={t(`banners.${name}.message`)}
          actionLabel={props.onAction && t(`banners.${name}.action`)}
          {...props}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  banners: {gap: spacing.sm},
});

export default UploadBanners;
