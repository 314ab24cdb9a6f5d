import {randomUUID} from 'expo-crypto';
import {Directory, File, Paths} from 'expo-file-system';

import {pickImages} from '../media/pickImages';
import {getFile} from './files';

const describeCachedCopy = (cachedCopy, fileName) => ({
  fileName,
  byteCount: cachedCopy.size,
  copyTo: path => cachedCopy.move(getFile(path)),
});

/**
 * The URI of a document from Android's Recent, Images or Downloads lists holds an id instead of
 * the name, as in `image:1234`. Only a copy into a directory receives the real name.
 */
const describeUnnamedDocument = async document => {
  const directory = new Directory(Paths.cache, 'imports', randomUUID());
  directory.create({intermediates: true});
  await document.copy(directory);
  const [cachedCopy] = directory.list();
  return describeCachedCopy(cachedCopy, cachedCopy.name);
};

const describeDocument = document => ({
  // The name in an Android document URI can start with its volume, as in `1A2B:DSC_1.JPG`.
  fileName: document.name.split(':').pop(),
  byteCount: document.size,
  copyTo: path => document.copy(getFile(path)),
});

/** Each picker resolves to a list of `PickedFile`, which is empty when it is cancelled. */
export const importPicker = {
  pickFromLibrary: async ({allowsMultiple = true} = {}) => {
    const pickedImages = await pickImages({allowsMultiple});
    return pickedImages.map(({uri, fileName}) =>
      describeCachedCopy(new File(uri), fileName),
    );
  },

  pickFromFiles: async () => {
    const {result} = await File.pickFileAsync({
      multipleFiles: true,
      mimeTypes: ['image/jpeg', 'image/heic', 'image/heif', 'image/png'],
    });
    return Promise.all(
      (result ?? []).map(document =>
        document.name.includes('.')
          ? describeDocument(document)
          : describeUnnamedDocument(document),
      ),
    );
  },
};
