/**
 * Imports `pickedFiles` one by one. An unreadable file is reported and the rest continue;
 * a full phone or an aborted `signal` ends the import.
 *
 * @param {import('./UploadQueue').default} queue
 * @param {string} eventId
 * @param {import('./types').PickedFile[]} pickedFiles
 * @param {{signal?: AbortSignal, onProgress?: (doneCount: number) => void}} options
 */
export const importFiles = async (
  queue,
  eventId,
  pickedFiles,
  options = {},
) => {
  const result = {importedCount: 0, failedNames: [], isStorageFull: false};
  for (const [index, pickedFile] of pickedFiles.entries()) {
    if (options.signal?.aborted || result.isStorageFull) {
      break;
    }
    options.onProgress?.(index);
    try {
      await queue.importFile(eventId, pickedFile);
      result.importedCount += 1;
    } catch (error) {
      result.isStorageFull = error.code === 'storage_full';
      result.failedNames.push(pickedFile.fileName);
    }
  }
  return result;
};
