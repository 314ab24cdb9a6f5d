import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../tools/services/ServicesProvider';
import {useUploadQueue} from '../../tools/stores/UploadsProvider';
import {importFiles} from '../../tools/uploads/importFiles';
import {useErrorToast, useToast} from '../common';
import ImportSheet from './ImportSheet';

/** Imports photos into the event's queue. The caller renders `importSheet`. */
export const useImportPhotos = eventId => {
  const {t} = useTranslation('uploads');
  const {importPicker} = useServices();
  const queue = useUploadQueue();
  const showToast = useToast();
  const showError = useErrorToast();
  const [isVisible, setIsVisible] = useState(false);
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  const reportResult = (
    {importedCount, failedNames, isStorageFull},
    totalCount,
  ) => {
    if (isStorageFull) {
      const message = t('import.storageFull', {importedCount, totalCount});
      showToast(message, {tone: 'danger'});
    } else if (failedNames.length > 0) {
      const values = {count: failedNames.length, fileName: failedNames[0]};
      showToast(t('import.unreadable', values), {tone: 'danger'});
    } else {
      showToast(t('import.done', {count: importedCount}));
    }
  };

  const importFromSource = async source => {
    const pickedFiles = await (source === 'library'
      ? importPicker.pickFromLibrary()
      : importPicker.pickFromFiles());
    const totalCount = pickedFiles.length;
    if (totalCount === 0) {
      return;
    }
    controllerRef.current = new AbortController();
    const result = await importFiles(queue, eventId, pickedFiles, {
      signal: controllerRef.current.signal,
      onProgress: doneCount => setProgress({doneCount, totalCount}),
    });
    setIsVisible(false);
    setProgress(null);
    reportResult(result, totalCount);
  };

  const closeSheet = () => {
    controllerRef.current?.abort();
    setIsVisible(false);
  };

  return {
    openImport: () => setIsVisible(true),
    isImporting: progress !== null,
    importSheet: (
      <ImportSheet
        isVisible={isVisible}
        progress={progress}
        onChooseSource={source => importFromSource(source).catch(showError)}
        onClose={closeSheet}
      />
    ),
  };
};
