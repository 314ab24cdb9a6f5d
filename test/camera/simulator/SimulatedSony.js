import {
  Event,
  ObjectFormat,
  Operation,
  Response,
  SonyDestination,
  SonyOperation,
  SonyProperty,
  SonyTransferFormat,
  SonyTransferSize,
} from '../../../modules/camera-link/src/ptp/codes';
import {encodeArray, join, u16, u32, u64, u8, zeros} from './encoding';
import {refuse, SimulatedCamera} from './SimulatedCamera';

/** gphoto2 takes its Sony path only when this is advertised. */
const CONTROL_DEVICE = 0x9207;
const BUFFER_HANDLE = 0xffffc001;
const BUFFER_READY_FLAG = 0x8000;
const LAST_CHUNK_FLAG = 2 ** 31;
const MODERN_VERSION = 0x012c;
const [UINT8_TYPE, UINT16_TYPE] = [2, 4];
const ALLOWED_VALUES = {
  [SonyProperty.SAVE_DESTINATION]: Object.values(SonyDestination),
  [SonyProperty.TRANSFER_SIZE]: Object.values(SonyTransferSize),
  [SonyProperty.TRANSFER_FORMAT]: Object.values(SonyTransferFormat),
};
const UINT16_PROPERTIES = [
  SonyProperty.BUFFERED_FILE_COUNT,
  SonyProperty.SAVE_DESTINATION,
];

const encodeContentFile = (object, index) => {
  const path = Buffer.from(`A:/DCIM/100MSDCF/${object.fileName}\0`);
  return join(
    [u32(index + 1), u32(path.length), path],
    [u32(object.format), u64(object.bytes.length), zeros(32)],
    [u32(1), u32(6000), u32(4000)], // image parameters
    [u32(0), u32(0)], // no video or audio parameters
  );
};

const encodeContent = files => {
  const [{shotNumber, timeMs}] = files;
  return join(
    [u32(1), u32(shotNumber), zeros(20)],
    [u64(timeMs), u64(timeMs), u64(timeMs), u64(timeMs)],
    [zeros(12), u32(0)], // rating, flags and no shot marks
    [u32(files.length), files.map(encodeContentFile)],
  );
};

/**
 * Options: `hasTransferMode`, `canSaveToCard` (false leaves out SAVE_DESTINATION),
 * `isDestinationLocked`, `staleSessionCount` (handshakes that fail with 0xA101).
 */
export class SimulatedSony extends SimulatedCamera {
  bufferedObjects = [];

  #version = MODERN_VERSION;
  #isTransferSession = false;
  #staleSessionCount;

  constructor({properties, canSaveToCard = true, ...options} = {}) {
    super({
      manufacturer: 'Sony Corporation',
      model: options.hasTransferMode ? 'ILCE-7M4' : 'ILCE-7M3',
      vendorExtension: 0x11,
      filePrefix: 'DSC0',
      rawExtension: 'ARW',
      properties: {
        ...(canSaveToCard && {
          [SonyProperty.SAVE_DESTINATION]: SonyDestination.HOST_AND_CARD,
        }),
        [SonyProperty.TRANSFER_SIZE]: SonyTransferSize.ORIGINAL,
        [SonyProperty.TRANSFER_FORMAT]: SonyTransferFormat.RAW_AND_JPEG,
        ...properties,
      },
      ...options,
    });
    this.#staleSessionCount = options.staleSessionCount ?? 0;
    this.addHandlers({
      // PC Remote mode shows no card through the standard operations.
      [Operation.GET_STORAGE_IDS]: () => encodeArray(u32, []),
      [Operation.GET_OBJECT_HANDLES]: () => encodeArray(u32, []),
      [CONTROL_DEVICE]: () => {},
      [SonyOperation.CONNECT]: () =>
        this.#staleSessionCount-- > 0
          ? refuse(Response.SONY_AUTHENTICATION_FAILED)
          : zeros(8),
      [SonyOperation.GET_EXTENDED_DEVICE_INFO]: ({parameters: [version]}) => {
        this.#version = version;
        const codes = this.#listProperties().map(([code]) => code);
        return join(u16(version), encodeArray(u16, codes), u32(0));
      },
      [SonyOperation.GET_ALL_PROPERTIES]: () => {
        const entries = this.#listProperties();
        return join(
          u64(entries.length),
          entries.map(entry => this.#encodeProperty(entry)),
        );
      },
      [SonyOperation.SET_PROPERTY_VALUE]: ({parameters: [code], data}) => {
        // A real body also answers OK to a write that it ignores.
        const isLocked =
          code === SonyProperty.SAVE_DESTINATION && options.isDestinationLocked;
        if (this.properties.has(code) && !isLocked) {
          this.properties.set(code, data.readUIntLE(0, data.length));
        }
      },
    });
    if (options.hasTransferMode) {
      this.#addTransferHandlers();
    }
  }

  requiresSession(code) {
    return code !== SonyOperation.OPEN_SESSION && super.requiresSession(code);
  }

  closeSession() {
    super.closeSession();
    this.#isTransferSession = false;
    this.bufferedObjects = [];
  }

  findObject(handle) {
    return handle === BUFFER_HANDLE ? this.bufferedObjects[0] : undefined;
  }

  finishTransfer() {
    this.bufferedObjects.shift();
  }

  announceFile([object]) {
    const {properties} = this;
    const isSentToHost =
      properties.get(SonyProperty.SAVE_DESTINATION) !== SonyDestination.CARD;
    const isFilteredOut =
      properties.get(SonyProperty.TRANSFER_FORMAT) ===
        SonyTransferFormat.JPEG &&
      object.hasJpeg &&
      object.format !== ObjectFormat.JPEG;
    if (isSentToHost && !isFilteredOut) {
      this.bufferedObjects.push({...object, parent: null});
      this.emit('event', Event.SONY_OBJECT_ADDED, [BUFFER_HANDLE]);
    }
    if (this.#isTransferSession) {
      this.emit('event', Event.SONY_CONTENT_LIST_CHANGED, []);
    }
  }

  #listProperties() {
    const count = this.bufferedObjects.length;
    return [
      [SonyProperty.BUFFERED_FILE_COUNT, count && BUFFER_READY_FLAG + count],
      ...this.properties,
    ];
  }

  #encodeProperty([code, value]) {
    const isWide = UINT16_PROPERTIES.includes(code);
    const encode = isWide ? u16 : u8;
    const values = ALLOWED_VALUES[code];
    const list = values && [
      u16(values.length),
      values.map(item => encode(item)),
    ];
    return join(
      [u16(code), u16(isWide ? UINT16_TYPE : UINT8_TYPE), u8(1), u8(1)],
      [encode(0), encode(value)],
      list
        ? [u8(2), list, this.#version === MODERN_VERSION ? list : []]
        : u8(0),
    );
  }

  /** Returns the files of each shot on the card in `slot`, ordered by time. */
  #listContents(slot) {
    const contents = new Map();
    this.objects
      .filter(
        ({bytes, storageId}) =>
          bytes && storageId === this.storageIds[slot - 1],
      )
      .forEach(object =>
        contents.set(object.shotNumber, [
          ...(contents.get(object.shotNumber) ?? []),
          object,
        ]),
      );
    return [...contents.values()].sort(([a], [b]) => a.timeMs - b.timeMs);
  }

  #addTransferHandlers() {
    const inTransferSession =
      handler =>
      ({parameters}) =>
        this.#isTransferSession
          ? handler(parameters)
          : refuse(Response.OPERATION_NOT_SUPPORTED);
    this.addHandlers({
      [SonyOperation.OPEN_SESSION]: () => {
        const refusal = this.openSession();
        this.#isTransferSession ||= !refusal;
        return refusal;
      },
      [SonyOperation.GET_CAPTURE_DATES]: inTransferSession(([slot]) => {
        const [newest] = this.#listContents(slot).at(-1) ?? [];
        return newest
          ? encodeArray(u64, [newest.timeMs])
          : refuse(Response.INVALID_PARAMETER);
      }),
      [SonyOperation.GET_CONTENT_LIST]: inTransferSession(
        ([low, high, limit, slot]) => {
          const contents = this.#listContents(slot);
          const page = contents
            .filter(([{timeMs}]) => timeMs > high * 2 ** 32 + low)
            .slice(0, limit);
          // A real body never answers for an empty slot.
          return contents.length === 0
            ? {isUnanswered: true}
            : join(zeros(144), u32(page.length), page.map(encodeContent));
        },
      ),
      [SonyOperation.GET_CONTENT_DATA]: inTransferSession(
        ([contentId, slotAndFile, offset, , flaggedLength]) => {
          const object = this.#listContents(slotAndFile >>> 24).find(
            ([{shotNumber}]) => shotNumber === contentId,
          )?.[(slotAndFile & 0xffff) - 1];
          const end = offset + (flaggedLength % LAST_CHUNK_FLAG);
          const isFlaggedLast = flaggedLength >= LAST_CHUNK_FLAG;
          return object && isFlaggedLast === (end === object.bytes.length)
            ? object.bytes.subarray(offset, end)
            : refuse(Response.INVALID_PARAMETER);
        },
      ),
    });
  }
}
