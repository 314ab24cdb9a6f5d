import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useUpdatePhoto} from '../api/photos';
import {useToast} from '../stores/FeedbackProvider';

/**
 * Saves changes to photos in the background and keeps each one until the server
 * has it. `changes` maps a photo id to `{photo, fields, error?}`. A failure after
 * the screen has closed appears in a toast.
 */
export const useUnsavedChanges = eventId => {
  const {t} = useTranslation('control');
  const showToast = useToast();
  const update = useUpdatePhoto(eventId);
  const [changes, setChanges] = useState({});
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const saveChange = async (photo, fields) => {
    const change = {photo, fields: {...changes[photo.id]?.fields, ...fields}};
    setChanges(current => ({...current, [photo.id]: change}));
    const error = await update
      .mutateAsync({id: photo.id, ...change.fields})
      .then(
        () => null,
        cause => (cause.code === 'photo_not_found' ? null : cause),
      );
    if (error && !isMountedRef.current) {
      showToast(t('review.notSaved', {fileName: photo.fileName}), {
        tone: 'danger',
        actionLabel: t('common:actions.retry'),
        onAction: () => saveChange(photo, change.fields),
      });
    }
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
