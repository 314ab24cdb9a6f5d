import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {usePhotos} from '../../tools/api/photos';
import {Row, SectionLabel, useIsTablet} from '../common';
import PhotoTile from '../Photos/PhotoTile';

/** One row of the newest photos; nothing until the event has one. */
const LatestPhotos = ({eventId}) => {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const {items} = usePhotos(eventId, {}, {isLive: useIsFocused()});
  const columnCount = useIsTablet() ? 6 : 4;
  if (items.length === 0) {
    return null;
  }

  const openPhoto = photo =>
    navigation.navigate('PhotoViewer', {eventId, photoId: photo.id});

  return (
    <>
      <SectionLabel>{t('overview.latestPhotos')}</SectionLabel>
      <Row style={styles.row}>
        {Array.from({length: columnCount}, (_, index) => (
          <View key={items[index]?.id ?? index} style={styles.cell}>
            {items[index] && (
              <PhotoTile photo={items[index]} onPress={openPhoto} />
            )}
          </View>
        ))}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  row: {gap: spacing.xs},
  cell: {flex: 1},
});

export default LatestPhotos;
