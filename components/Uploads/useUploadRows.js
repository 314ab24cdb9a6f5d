import {useMemo} from 'react';

import {useServerPhotos} from '../../tools/api/uploads';
import {useStoredPhotos} from '../../tools/stores/UploadsProvider';
import {isOrphaned} from '../../tools/uploads/photoRecord';

const groupByEvent = photos =>
  [...new Set(photos.map(photo => photo.eventId))].map(eventId =>
    photos.filter(photo => photo.eventId === eventId),
  );

/** Rows for `storedPhotos`, then for the server's photos of which the phone has no copy. */
const useList = (storedPhotos, eventId, serverStatus) => {
  const query = useServerPhotos(eventId, serverStatus);
  const rows = useMemo(() => {
    const storedIds = new Set(storedPhotos.map(photo => photo.photoId));
    const serverPhotos = query.items.filter(({id}) => !storedIds.has(id));
    return [
      ...storedPhotos.map(photo => ({type: 'stored', photo})),
      ...serverPhotos.map(photo => ({type: 'server', photo})),
    ];
  }, [storedPhotos, query.items]);
  return {rows, query};
};

/** The two lists of the Uploads screen, for one event or, without `eventId`, the whole phone. */
export const useUploadRows = eventId => {
  const allPhotos = useStoredPhotos();
  const {pendingPhotos, failedPhotos} = useMemo(() => {
    const photos = allPhotos.filter(
      photo => !eventId || photo.eventId === eventId,
    );
    return {
      pendingPhotos: photos.filter(photo => !photo.isHalted),
      failedPhotos: photos.filter(photo => photo.isHalted),
    };
  }, [allPhotos, eventId]);

  return {
    pending: useList(pendingPhotos, eventId, 'processing'),
    failed: useList(failedPhotos, eventId, 'failed'),
    orphanGroups: groupByEvent(failedPhotos.filter(isOrphaned)),
  };
};
