import {createApiClient} from '../../../tools/api/client';
import {createAuthStore} from '../../../tools/stores/authStore';
import {createQueueApi} from '../../../tools/uploads/createQueueApi';
import UploadQueue from '../../../tools/uploads/UploadQueue';
import {systemTimers} from '../../camera/systemTimers';
import {FakeStorage} from '../../support/fakes/FakeStorage';
import {createNodeServices} from './nodeServices';

/**
 * Starts the real queue of `account` on real files in `directory`, against the server at
 * `baseUrl`. `wrapUploader` can decorate the uploader, to inject a fault.
 */
export const startNodeQueue = async ({
  account,
  baseUrl,
  directory,
  storage = new FakeStorage(),
  wrapUploader = uploadFile => uploadFile,
}) => {
  const userId = account.user.id;
  const authStore = createAuthStore({storage, secureStorage: storage});
  await authStore.getState().signIn(account);
  const {uploadFile, ...services} = createNodeServices(directory);
  const queue = new UploadQueue({
    ...services,
    userId,
    storage,
    timers: systemTimers,
    api: createQueueApi(
      createApiClient({baseUrl, authStore, userId}),
      wrapUploader(uploadFile),
    ),
    onError: error => console.error(error),
  });
  await queue.start();
  return {queue, authStore, storage};
};

/** Hands the photo `data` to the queue as the camera link does. */
export const capturePhoto = async (queue, {data, ...description}) => {
  const file = await queue.createFile({...description, byteCount: data.length});
  await file.write(data);
  await file.commit();
};
