import {File} from 'expo-file-system';

import {pickImages} from '../media/pickImages';
import {getFile} from './files';

/** Each picker resolves to a list of `PickedFile`, which is empty when it is cancelled. */
export const importPicker = {
  pickFromLibrary: async ({allowsMultiple = true} = {}) => {
    const pickedImages = await pickImages({allowsMultiple});
    return pickedImages.map(({uri, fileName}) => {
      const cachedCopy = new File(uri);
      return {
        fileName,
        byteCount: cachedCopy.size,
        copyTo: path => cachedCopy.move(getFile(path)),
      };
    });
  },

  pickFromFiles: async () => {
    const {result} = await File.pickFileAsync({
      multipleFiles: true,
      mimeTypes: ['image/jpeg', 'image/heic', 'image/heif', 'image/png'],
    });
    return (result ?? []).map(file => ({
      // The name in an Android document URI can start with its volume, as in `1A2B:DSC_1.JPG`.
      fileName: file.name.split(':').pop(),
      byteCount: file.size,
      copyTo: path => file.copy(getFile(path)),
    }));
  },
};
