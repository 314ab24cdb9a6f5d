import {useServices} from '../services/ServicesProvider';
import {useApi} from './ApiProvider';
import {ApiError} from './errors';
import {postFile} from './postFile';

const DIRECTORY = 'imageUploads';
const UPLOAD_TIMEOUT_MS = 60_000;

const rejectAsCorrupt = ({message}) =>
  Promise.reject(new ApiError({code: 'corrupt_image', message}));

/**
 * Returns a function that posts a file from `importPicker` to `route` and
 * resolves to the response body. With `resizeOptions` it sends a reduced JPEG.
 */
export const useImageUpload = () => {
  const api = useApi();
  const {createId, files, images, uploadFile} = useServices();

  const uploadWithTimeout = request => {
    const controller = new AbortController();
    const {signal} = controller;
    const timer = setTimeout(() => controller.abort(), UPLOAD_TIMEOUT_MS);
    return uploadFile({...request, signal, fields: {}, onProgress: () => {}})
      .catch(({message}) => {
        const code = signal.aborted ? 'timeout' : 'network_error';
        throw new ApiError({code, message});
      })
      .finally(() => clearTimeout(timer));
  };

  return async (route, pickedFile, resizeOptions) => {
    const copyPath = `${DIRECTORY}/${createId()}`;
    const uploadPath = resizeOptions ? `${copyPath}.jpg` : copyPath;
    await files.createDirectory(DIRECTORY);
    try {
      await pickedFile.copyTo(copyPath);
      if (resizeOptions) {
        await images
          .resize(copyPath, uploadPath, resizeOptions)
          .catch(rejectAsCorrupt);
      }
      return await postFile(api, uploadWithTimeout, {route, path: uploadPath});
    } finally {
      await files.remove(copyPath);
      await files.remove(uploadPath);
    }
  };
};
