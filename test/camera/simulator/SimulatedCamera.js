import {EventEmitter} from 'node:events';
import {
  ObjectFormat,
  Operation,
  Response,
} from '../../../modules/camera-link/src/ptp/codes';
import {
  encodeArray,
  encodeDate,
  encodeString,
  join,
  u16,
  u32,
  u64,
  zeros,
} from './encoding';

const GET_STORAGE_INFO = 0x1005;
const UNDEFINED_FORMAT = 0x3000;
const ALL = 0xffffffff;
const STORAGE_IDS = [0x00010001, 0x00020001];
const EMPTY_SLOT_STORAGE_ID = 0x00020000;
const CARD_CAPACITY = 64 * 2 ** 30;
const HANDLES_PER_CONNECTION = 0x100000;

export const refuse = code => ({code});

/**
 * The standard PTP operations of a camera with one or two cards. A handler takes {parameters, data}
 * and returns nothing for OK, a Buffer for a data phase, or {code?, data?, parameters?, onSent?}.
 *
 * Emits `event` with (code, parameters) for the event channel.
 */
export class SimulatedCamera extends EventEmitter {
  /** Every operation received: {code, parameters, data}. */
  requests = [];
  objects = [];
  properties = new Map();
  handlers = new Map();
  isSessionOpen = false;

  #shotCount = 0;
  #objectCount = 0;
  #handleBase = 0;

  /** @param options {manufacturer, model, serialNumber, filePrefix, rawExtension, cardCount, ...} */
  constructor(options) {
    super();
    this.options = {
      serialNumber: '0000001234567',
      vendorExtension: 6,
      cardCount: 1,
      properties: {},
      ...options,
    };
    Object.entries(this.options.properties).forEach(([code, value]) =>
      this.properties.set(Number(code), value),
    );
    this.storageIds = STORAGE_IDS.slice(0, this.options.cardCount);
    this.directories = this.storageIds.map(storageId => {
      const directory = {storageId, format: ObjectFormat.DIRECTORY};
      const parent = this.#addObject({...directory, fileName: 'DCIM'});
      return this.#addObject({...directory, fileName: '100PHOTO', parent});
    });
    this.addHandlers({
      [Operation.GET_DEVICE_INFO]: () => this.#encodeDeviceInfo(),
      [Operation.OPEN_SESSION]: () => this.openSession(),
      [Operation.CLOSE_SESSION]: () => this.closeSession(),
      [Operation.GET_STORAGE_IDS]: () =>
        encodeArray(
          u32,
          [...this.storageIds, EMPTY_SLOT_STORAGE_ID].slice(0, 2),
        ),
      [GET_STORAGE_INFO]: () => this.encodeStorageInfo(),
      [Operation.GET_OBJECT_HANDLES]: ({parameters}) =>
        this.#listHandles(parameters),
      [Operation.GET_OBJECT_INFO]: this.withObject(object =>
        this.encodeObjectInfo(object),
      ),
      [Operation.GET_OBJECT]: this.withObject(object => ({
        data: object.bytes,
        onSent: () => this.finishTransfer(object),
      })),
      [Operation.GET_PARTIAL_OBJECT]: this.withObject(
        (object, [offset, length]) => {
          const data = object.bytes.subarray(offset, offset + length);
          return {data, parameters: [data.length]};
        },
      ),
    });
  }

  addHandlers(handlers) {
    Object.entries(handlers).forEach(([code, handler]) =>
      this.handlers.set(Number(code), handler),
    );
  }

  handle(request) {
    this.requests.push(request);
    const handler = this.handlers.get(request.code);
    let reply;
    if (!handler) {
      reply = refuse(Response.OPERATION_NOT_SUPPORTED);
    } else if (!this.isSessionOpen && this.requiresSession(request.code)) {
      reply = refuse(Response.SESSION_NOT_OPEN);
    } else {
      reply = handler(request);
    }
    return {
      code: Response.OK,
      parameters: [],
      ...(Buffer.isBuffer(reply) ? {data: reply} : reply),
    };
  }

  requiresSession(code) {
    return (
      code !== Operation.GET_DEVICE_INFO && code !== Operation.OPEN_SESSION
    );
  }

  /** Handles change with each session, as they may on a real body. */
  openSession() {
    if (this.isSessionOpen) {
      return refuse(Response.SESSION_ALREADY_OPEN);
    }
    this.isSessionOpen = true;
    this.#handleBase = (this.#handleBase + HANDLES_PER_CONNECTION) % 2 ** 31;
    return undefined;
  }

  closeSession() {
    this.isSessionOpen = false;
  }

  /**
   * Takes one shot and returns the name of its last file.
   *
   * @param {Uint8Array} bytes The JPEG. Other formats hold the same bytes reversed.
   * @param options {formats: ('jpeg' | 'raw' | 'heif')[], timeMs, isHostOnly}
   */
  takePhoto(bytes, {formats = ['jpeg'], timeMs = Date.now(), isHostOnly} = {}) {
    const {filePrefix, rawExtension, firstShotNumber = 1} = this.options;
    const shotNumber = firstShotNumber + this.#shotCount++;
    const stem = filePrefix + String(shotNumber).padStart(4, '0');
    const extensions = {jpeg: 'JPG', raw: rawExtension, heif: 'HIF'};
    const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    const files = formats.map(format => ({
      fileName: `${stem}.${extensions[format]}`,
      format: format === 'jpeg' ? ObjectFormat.JPEG : UNDEFINED_FORMAT,
      bytes: format === 'jpeg' ? buffer : Buffer.from(buffer).reverse(),
      hasJpeg: formats.includes('jpeg'),
      shotNumber,
      timeMs,
    }));
    for (const file of files) {
      const objects = (isHostOnly ? [null] : this.directories).map(parent =>
        this.#addObject({...file, parent, storageId: parent?.storageId ?? 0}),
      );
      if (this.isSessionOpen) {
        this.announceFile(objects, isHostOnly);
      }
    }
    return files.at(-1).fileName;
  }

  deleteFile(fileName) {
    this.objects = this.objects.filter(object => object.fileName !== fileName);
  }

  /** Called with the copies of one new file, one per card. */
  announceFile() {}

  /** Called when the whole of a GetObject reply has been sent. */
  finishTransfer() {}

  listOperations() {
    return [...this.handlers.keys()];
  }

  getHandle(object) {
    return object ? this.#handleBase + object.id : 0;
  }

  findObject(handle) {
    return this.objects.find(object => this.getHandle(object) === handle);
  }

  /** Builds a handler for an operation whose first parameter is a handle. */
  withObject(handler) {
    return ({parameters: [handle, ...parameters]}) => {
      const object = this.findObject(handle);
      return object
        ? handler(object, parameters)
        : refuse(Response.INVALID_OBJECT_HANDLE);
    };
  }

  encodeStorageInfo() {
    const [removableRam, dcfLayout, readWrite] = [4, 3, 0];
    return join(
      [u16(removableRam), u16(dcfLayout), u16(readWrite)],
      [u64(CARD_CAPACITY), u64(CARD_CAPACITY), u32(9999)],
      [encodeString('SD'), encodeString('')],
    );
  }

  encodeObjectInfo(object) {
    const isDirectory = object.format === ObjectFormat.DIRECTORY;
    return join(
      [u32(object.storageId), u16(object.format), u16(0)],
      u32(object.bytes?.length ?? 0),
      zeros(26), // thumbnail and pixel sizes
      [u32(this.getHandle(object.parent)), u16(isDirectory ? 1 : 0), zeros(8)],
      encodeString(object.fileName),
      [encodeDate(object.timeMs), encodeDate(object.timeMs), encodeString('')],
    );
  }

  #addObject(fields) {
    const object = {id: ++this.#objectCount, timeMs: 0, ...fields};
    this.objects.push(object);
    return object;
  }

  #listHandles([storageId, , parentHandle = 0]) {
    if (storageId !== ALL && !this.storageIds.includes(storageId)) {
      return refuse(Response.STORE_NOT_AVAILABLE);
    }
    const storageIds = storageId === ALL ? this.storageIds : [storageId];
    const expectedParent = parentHandle === ALL ? 0 : parentHandle;
    const objects = this.objects.filter(
      object =>
        storageIds.includes(object.storageId) &&
        (parentHandle === 0 ||
          this.getHandle(object.parent) === expectedParent),
    );
    return encodeArray(
      u32,
      objects.map(object => this.getHandle(object)),
    );
  }

  #encodeDeviceInfo() {
    const {manufacturer, model, serialNumber, vendorExtension} = this.options;
    return join(
      [u16(100), u32(vendorExtension), u16(100), encodeString(''), u16(0)],
      encodeArray(u16, this.listOperations()),
      [encodeArray(u16, []), encodeArray(u16, [])], // events, properties
      [
        encodeArray(u16, [ObjectFormat.JPEG]),
        encodeArray(u16, [ObjectFormat.JPEG]),
      ],
      [manufacturer, model, '1.0.0', serialNumber].map(encodeString),
    );
  }
}
