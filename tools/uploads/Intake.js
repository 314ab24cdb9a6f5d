import {normalizeCameraTime} from './captureTime';
import {RESERVED_BYTES} from './constants';
import {UploadError} from './errors';

/** Brings photos from a camera or an import onto the phone, and watches the free space. */
export default class Intake {
  #options;
  #lastReceivedAt = 0;
  #refusedByteCount = 0;

  /** @param {{files, createId, storage, photos, conditions}} options */
  constructor(options) {
    this.#options = options;
  }

  /** Opens a file for a photo from the camera. The photo is durable once `commit` resolves. */
  async createFile({byteCount, ...description}) {
    const {files, storage, createId} = this.#options;
    const id = createId();
    const guard = operation => this.#guardWrite(byteCount, operation);
    await this.#requireSpace(byteCount);
    const writer = await guard(() =>
      files.openWriter(storage.getPath('partial', id)),
    );
    let closing;
    const closeWriter = () => (closing ??= writer.close());
    return {
      write: bytes => guard(() => writer.write(bytes)),
      commit: () =>
        guard(async () => {
          await closeWriter();
          await this.#commit({...description, id, source: 'camera'});
        }),
      discard: async () => {
        try {
          await closeWriter();
        } finally {
          await storage.removeFile('partial', id);
        }
      },
    };
  }

  /** @param {import('./types').PickedFile} pickedFile */
  async importFile(eventId, {fileName, byteCount, copyTo}) {
    const {storage, createId} = this.#options;
    const id = createId();
    await this.#requireSpace(byteCount);
    try {
      await this.#guardWrite(byteCount, async () => {
        await copyTo(storage.getPath('partial', id));
        await this.#commit({id, eventId, fileName, source: 'import'});
      });
    } finally {
      await storage.removeFile('partial', id);
    }
  }

  /** Clears `isStorageFull` once the refused photo would fit. */
  async checkFreeSpace() {
    if (await this.#hasSpace(this.#refusedByteCount)) {
      this.#options.conditions.update({isStorageFull: false});
    }
  }

  async #commit({takenAt, ...description}) {
    const {storage, photos} = this.#options;
    this.#lastReceivedAt = Math.max(Date.now(), this.#lastReceivedAt + 1);
    try {
      const record = await storage.commitFile({
        ...description,
        takenAt: normalizeCameraTime(takenAt),
        receivedAt: this.#lastReceivedAt,
      });
      if (await this.#isAlreadyQueued(record)) {
        await storage.removeOriginal(record.id);
      } else {
        await photos.add(record);
      }
    } catch (error) {
      // The caller is told that the photo was not taken over, so its source keeps it.
      await storage.removeOriginal(description.id);
      throw error;
    }
  }

  async #isAlreadyQueued(record) {
    const {files, storage, photos} = this.#options;
    const other = photos.index.findSameCapture(record);
    if (other?.byteCount !== record.byteCount) {
      return false;
    }
    const hashOriginal = ({id}) => files.hash(storage.getPath('originals', id));
    const otherHash = await hashOriginal(other).catch(() => null);
    return otherHash === (await hashOriginal(record));
  }

  async #hasSpace(byteCount) {
    const freeBytes = await this.#options.files.getFreeBytes();
    return freeBytes >= (byteCount ?? 0) + RESERVED_BYTES;
  }

  async #requireSpace(byteCount, cause) {
    if (!(await this.#hasSpace(byteCount))) {
      this.#refusedByteCount = byteCount;
      this.#options.conditions.update({isStorageFull: true});
      const message = `No free space for a file of ${byteCount} bytes`;
      throw new UploadError('storage_full', message, {cause});
    }
  }

  /** Reports a failure of `operation` as `storage_full` if the disk has filled meanwhile. */
  async #guardWrite(byteCount, operation) {
    try {
      return await operation();
    } catch (error) {
      await this.#requireSpace(byteCount, error);
      throw error;
    }
  }
}
