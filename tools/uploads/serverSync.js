/** The small requests that follow uploads: status changes and visibility. */
import {
  canSendVisibility,
  isAwaitingServer,
  UNSENT_FIELDS,
} from './photoRecord';
import {applyDeletion, applyServerPhoto} from './transitions';

/** Returns the record unless an upload has changed it since `snapshot`, making a poll stale. */
const findUnchanged = (photos, snapshot) => {
  const record = photos.get(snapshot.id);
  const isUnchanged =
    isAwaitingServer(record) &&
    record.stage === snapshot.stage &&
    record.cursor === snapshot.cursor &&
    record.isHidden === snapshot.isHidden &&
    record.hasUnsentVisibility === snapshot.hasUnsentVisibility;
  return isUnchanged ? record : null;
};

/** Follows a photo that has no cursor, which is one that the server reported as a duplicate. */
const pollPhoto = async ({api, photos}, snapshot) => {
  const photo = await api.getPhoto(snapshot.photoId).catch(error => {
    if (error.status !== 404) {
      throw error;
    }
    return null;
  });
  const record = findUnchanged(photos, snapshot);
  if (record) {
    // After a 404, a new upload tells a deleted photo from a deleted event.
    const changes = photo
      ? applyServerPhoto(record, photo, null)
      : {...UNSENT_FIELDS, mayBeOnServer: true};
    photos.update(record.id, changes);
  }
};

/**
 * Reads one page of changes from the first snapshot's cursor, and returns the snapshots that
 * the page says nothing about. Each photo has its own cursor, because cursors cannot be compared
 * and a shared one could pass a photo's change before its 202 arrives.
 */
const pollChanges = async ({api, photos}, snapshots) => {
  const {eventId, cursor} = snapshots[0];
  const page = await api.getChanges(eventId, cursor);
  const changedPhotos = new Map(page.items.map(photo => [photo.id, photo]));
  const deletedIds = new Set(page.deletedIds);
  const remaining = [];
  for (const snapshot of snapshots) {
    const record = findUnchanged(photos, snapshot);
    const photo = changedPhotos.get(snapshot.photoId);
    if (!record) {
      continue;
    }
    if (deletedIds.has(record.photoId)) {
      photos.update(record.id, applyDeletion(record, record.photoId));
    } else if (photo) {
      photos.update(record.id, applyServerPhoto(record, photo, page.cursor));
    } else if (record.cursor !== cursor) {
      remaining.push(snapshot);
    } else if (page.cursor !== cursor) {
      photos.update(record.id, {cursor: page.cursor});
      if (page.hasMore) {
        remaining.push(photos.get(record.id));
      }
    }
  }
  return remaining;
};

const pollEvent = async (context, eventId, snapshots) => {
  const {photos, conditions} = context;
  try {
    let remaining = snapshots;
    while (remaining.length > 0 && conditions.canRequest) {
      remaining = await pollChanges(context, remaining);
    }
  } catch (error) {
    if (error.code !== 'event_not_found') {
      throw error;
    }
    photos.markEventDeleted(eventId);
  }
};

/** Fetches the status of every photo that awaits the server. */
export const pollStatuses = async context => {
  const {photos} = context;
  const requests = [];
  const snapshotsByEvent = new Map();
  for (const id of photos.index.awaitingIds) {
    const snapshot = photos.get(id);
    if (snapshot.cursor === null) {
      requests.push(pollPhoto(context, snapshot));
    } else if (snapshotsByEvent.has(snapshot.eventId)) {
      snapshotsByEvent.get(snapshot.eventId).push(snapshot);
    } else {
      snapshotsByEvent.set(snapshot.eventId, [snapshot]);
    }
  }
  for (const [eventId, snapshots] of snapshotsByEvent) {
    requests.push(pollEvent(context, eventId, snapshots));
  }
  await Promise.all(requests);
};

const sendPhotoVisibility = async ({api, photos}, {id, photoId, isHidden}) => {
  let isDeleted = false;
  try {
    await api.setHidden(photoId, isHidden);
  } catch (error) {
    if (error.status !== 404) {
      throw error;
    }
    isDeleted = true;
  }
  const record = photos.get(id);
  if (
    canSendVisibility(record) &&
    (isDeleted || record.isHidden === isHidden)
  ) {
    photos.update(id, {hasUnsentVisibility: false});
  }
};

/** Sends every hide or unhide of a photo that is already on the server. */
export const sendVisibility = async context => {
  const {photos} = context;
  await Promise.all(
    [...photos.index.unsentVisibilityIds].map(id =>
      sendPhotoVisibility(context, photos.get(id)),
    ),
  );
};
