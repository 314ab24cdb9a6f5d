import {
  useFocusEffect,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler} from 'react-native';

import {usePhotos} from '../../tools/api/photos';
import {useServices} from '../../tools/services/ServicesProvider';
import {Content, Header, IconButton, QueryState, Screen} from '../common';
import PhotoGrid from './PhotoGrid';
import SelectionActions from './SelectionActions';

const toggleId = (ids, id) => {
  const nextIds = new Set(ids);
  if (!nextIds.delete(id)) {
    nextIds.add(id);
  }
  return nextIds;
};

/**
 * A screen with a live grid of the photos that match `filter`, and multi-select
 * actions. `renderHeader` receives the Select button, or null without photos.
 */
const PhotoBrowser = ({
  eventId,
  filter,
  renderHeader,
  toolbar,
  emptyState,
  floatingButton,
}) => {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const {haptics} = useServices();
  const query = usePhotos(eventId, filter, {isLive: useIsFocused()});
  const [selectedIds, setSelectedIds] = useState(null);
  const isSelecting = selectedIds !== null;
  const hasPhotos = query.items.length > 0;
  // Only photos in the grid count, so no action reaches one that a filter hides.
  const selectedPhotos = query.items.filter(({id}) => selectedIds?.has(id));

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setSelectedIds(null);
          return isSelecting;
        },
      );
      return () => subscription.remove();
    }, [isSelecting]),
  );

  const togglePhoto = photo => {
    haptics.select();
    setSelectedIds(ids => toggleId(ids, photo.id));
  };

  const openPhoto = photo =>
    navigation.navigate('PhotoViewer', {eventId, filter, photoId: photo.id});

  const selectButton = hasPhotos ? (
    <IconButton
      icon="checkmark-circle-outline"
      label={t('gallery.select')}
      onPress={() => setSelectedIds(new Set())}
    />
  ) : null;

  return (
    <Screen
      footer={
        isSelecting && (
          <SelectionActions
            eventId={eventId}
            photos={selectedPhotos}
            onDone={() => setSelectedIds(null)}
          />
        )
      }>
      {isSelecting ? (
        <Header
          leading="close"
          title={t('gallery.selected', {count: selectedPhotos.length})}
          onLeadingPress={() => setSelectedIds(null)}
        />
      ) : (
        renderHeader(selectButton)
      )}
      {toolbar}
      <QueryState query={query} maxWidth={Infinity}>
        {() =>
          hasPhotos || query.hasMore ? (
            <PhotoGrid
              key={JSON.stringify(filter)}
              query={query}
              selectedIds={selectedIds}
              onPress={isSelecting ? togglePhoto : openPhoto}
              onLongPress={togglePhoto}
            />
          ) : (
            <Content onRefresh={query.refetch}>{emptyState}</Content>
          )
        }
      </QueryState>
      {!isSelecting && floatingButton}
    </Screen>
  );
};

export default PhotoBrowser;
