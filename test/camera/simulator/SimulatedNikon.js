import {
  Event,
  NikonMedia,
  NikonOperation,
  NikonProperty,
  Operation,
  Response,
} from '../../../modules/camera-link/src/ptp/codes';
import {encodeArray, join, u16, u32, u64, u8} from './encoding';
import {refuse, SimulatedCamera} from './SimulatedCamera';

const PROPERTY_NOT_SUPPORTED = 0x200a;
const MEMORY_HANDLE = 0xffff0001;
const PAIRING_OPERATIONS = [
  Operation.GET_DEVICE_INFO,
  Operation.OPEN_SESSION,
  Operation.CLOSE_SESSION,
  NikonOperation.GET_PAIRING_CODE,
  NikonOperation.CONFIRM_PAIRING,
];

/**
 * Options: `isLegacy` (GetEvent and the application mode property instead of the newer
 * operations), `pairingCode` (digits; requires computer pairing), `deniesObjectInfo`,
 * `isMediaLocked`.
 */
export class SimulatedNikon extends SimulatedCamera {
  isInApplicationMode = false;

  #events = [];
  #memoryObjects = [];
  #isPaired;

  constructor({properties, ...options} = {}) {
    super({
      manufacturer: 'Nikon Corporation',
      model: 'Z 6_2',
      filePrefix: 'DSC_',
      rawExtension: 'NEF',
      properties: {
        [NikonProperty.RECORDING_MEDIA]: NikonMedia.CARD,
        ...(options.isLegacy && {[NikonProperty.APPLICATION_MODE]: 0}),
        ...properties,
      },
      ...options,
    });
    this.#isPaired = !options.pairingCode;
    this.addHandlers({
      [NikonOperation.GET_EVENT]: () =>
        join(
          u16(this.#events.length),
          this.#events.splice(0).map(([code, id]) => [u16(code), u32(id)]),
        ),
      [Operation.GET_DEVICE_PROPERTY_VALUE]: ({parameters: [property]}) =>
        this.properties.has(property)
          ? u8(this.properties.get(property))
          : refuse(PROPERTY_NOT_SUPPORTED),
      [Operation.SET_DEVICE_PROPERTY_VALUE]: ({parameters, data}) => {
        if (options.isMediaLocked) {
          return refuse(Response.ACCESS_DENIED);
        }
        this.properties.set(parameters[0], data[0]);
        return undefined;
      },
    });
    if (!options.isLegacy) {
      this.#addModernHandlers();
    }
    if (options.pairingCode) {
      this.addHandlers({
        [NikonOperation.GET_PAIRING_CODE]: () =>
          encodeArray(u8, [...options.pairingCode].map(Number)),
        [NikonOperation.CONFIRM_PAIRING]: () => {
          this.#isPaired = true;
        },
      });
    }
    if (options.deniesObjectInfo) {
      this.addHandlers({
        [Operation.GET_OBJECT_INFO]: () => refuse(Response.ACCESS_DENIED),
      });
    }
  }

  listOperations() {
    return this.#isPaired ? super.listOperations() : PAIRING_OPERATIONS;
  }

  closeSession() {
    super.closeSession();
    this.#events = [];
  }

  findObject(handle) {
    return handle === MEMORY_HANDLE
      ? this.#memoryObjects[0]
      : super.findObject(handle);
  }

  finishTransfer(object) {
    this.#memoryObjects = this.#memoryObjects.filter(item => item !== object);
  }

  announceFile(objects, isHostOnly) {
    for (const object of objects) {
      if (isHostOnly) {
        this.#memoryObjects.push(object);
        this.#events.push([Event.NIKON_OBJECT_ADDED_IN_MEMORY, MEMORY_HANDLE]);
      } else {
        this.#events.push([Event.OBJECT_ADDED, this.getHandle(object)]);
      }
    }
  }

  #addModernHandlers() {
    this.addHandlers({
      [NikonOperation.GET_EVENT_EXTENDED]: () =>
        join(
          u32(this.#events.length),
          this.#events
            .splice(0)
            .map(([code, id]) => [u16(code), u16(1), u32(id)]),
        ),
      [NikonOperation.CHANGE_APPLICATION_MODE]: ({parameters: [mode]}) => {
        this.isInApplicationMode = mode === 1;
      },
      [NikonOperation.GET_OBJECT_SIZE]: this.withObject(object =>
        u64(object.bytes?.length ?? 0),
      ),
      [NikonOperation.GET_PARTIAL_OBJECT_EXTENDED]: this.withObject(
        (object, [offset, , length]) =>
          object.bytes.subarray(offset, offset + length),
      ),
    });
  }
}
