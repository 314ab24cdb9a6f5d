import axios from 'axios';

import {pickImages} from '../../tools/services/media/pickImages';
import {FakeFiles} from './FakeFiles';

const createImages = files => ({
  resize: async (sourcePath, targetPath, {longEdge, quality}) => {
    const bitmap = await createImageBitmap(files.getBlob(sourcePath));
    const {width, height} = bitmap;
    const scale = Math.min(1, longEdge / Math.max(width, height));
    const canvas = new OffscreenCanvas(width * scale, height * scale);
    const context = canvas.getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    bitmap.close();
    const blob = await canvas.convertToBlob({type: 'image/jpeg', quality});
    await files.putBlob(targetPath, blob);
    return {width, height};
  },
});

const createUploader =
  files =>
  async ({url, path, headers, fields, signal, onProgress}) => {
    const response = await axios.postForm(
      url,
      {...fields, file: files.getBlob(path)},
      {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({progress = 0}) => onProgress(progress),
      },
    );
    return {...response, body: response.data};
  };

const createImportPicker = files => {
  const pickFiles = async ({allowsMultiple = true} = {}) => {
    const pickedImages = await pickImages({allowsMultiple});
    return pickedImages.map(({uri, fileName, byteCount}) => ({
      fileName,
      byteCount,
      copyTo: async path =>
        files.putBlob(path, await (await fetch(uri)).blob()),
    }));
  };
  return {pickFromLibrary: pickFiles, pickFromFiles: pickFiles};
};

export const createUploadsServices = () => {
  const files = new FakeFiles();
  return {
    files,
    images: createImages(files),
    uploadFile: createUploader(files),
    importPicker: createImportPicker(files),
    createId: () => crypto.randomUUID(),
  };
};
