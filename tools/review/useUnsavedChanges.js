import {useState} from 'react';

import {useUpdatePhoto} from '../api/photos';

/**
 * Saves changes to photos in the background and keeps each one until the server
 * has it. `changes` maps a photo id to `{photo, fields, error?}`.
 */
export const useUnsavedChanges = eventId => {
  const update = useUpdatePhoto(eventId);
  const [changes, setChanges] = useState({});

  const saveChange = async (photo, fields) => {
    const change = {photo, fields: {...changes[photo.id]?.fields, ...fields}};
    setChanges(current => ({...current, [photo.id]: change}));
    const error = await update
      .mutateAsync({id: photo.id, ...change.fields})
      .then(
        () => null,
        cause => (cause.code === 'photo_not_found' ? null : cause),
      );
    setChanges(current => {
      const {[photo.id]: latestChange, ...otherChanges} = current;
      if (latestChange !== change) {
        return current;
      }
      return error
        ? {...otherChanges, [photo.id]: {...change, error}}
        : otherChanges;
    });
  };

  const failedChanges = Object.values(changes).filter(({error}) => error);
  const retryChanges = () =>
    failedChanges.forEach(({photo, fields}) => saveChange(photo, fields));

  return {changes, failedChanges, saveChange, retryChanges};
};
