import {randomUUID} from 'expo-crypto';

import {files} from './files';
import {images} from './images';
import {importPicker} from './importPicker';
import {uploadFile} from './uploadFile';

/** tools/uploads/types.js describes these services. */
export const createUploadsServices = () => ({
  files,
  images,
  uploadFile,
  importPicker,
  createId: randomUUID,
});
