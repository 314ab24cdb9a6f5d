import {useEffect, useMemo, useState} from 'react';

import {comparePhotos} from '../tools/api/photoList';
import {usePhotos} from '../tools/api/photos';
import {useServices} from '../tools/services/ServicesProvider';
import {Header, QueryState, Screen} from './common';
import PhotoCarousel from './PhotoViewer/PhotoCarousel';

/** Omits photos that arrive while the viewer is open; they would shift its pages. */
const useStablePhotos = ({data, items}) => {
  const [initialPhotos, setInitialPhotos] = useState(null);
  if (data && !initialPhotos) {
    setInitialPhotos(items);
  }
  return useMemo(() => {
    if (!initialPhotos?.length) {
      return items;
    }
    const initialIds = new Set(initialPhotos.map(photo => photo.id));
    const oldestPhoto = initialPhotos.at(-1);
    return items.filter(
      photo =>
        initialIds.has(photo.id) || comparePhotos(photo, oldestPhoto) > 0,
    );
  }, [initialPhotos, items]);
};

/** Route params: `eventId`, `photoId` and the `filter` of the grid behind it. */
const PhotoViewer = ({navigation, route}) => {
  const {eventId, photoId, filter} = route.params;
  const {orientation} = useServices();
  const query = usePhotos(eventId, filter);
  const photos = useStablePhotos(query);
  const isEmpty = query.data !== undefined && photos.length === 0;

  useEffect(() => {
    orientation.unlock();
    return () => {
      orientation.reset();
    };
  }, [orientation]);

  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  if (photos.length === 0) {
    return (
      <Screen>
        <Header leading="close" />
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  return (
    <PhotoCarousel
      photos={photos}
      initialPhotoId={photoId}
      onEndReached={query.loadMore}
    />
  );
};

export default PhotoViewer;
