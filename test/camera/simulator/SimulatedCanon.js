import {
  CanonDestination,
  CanonDisplay,
  CanonEvent,
  CanonOperation,
  CanonProperty,
  Operation,
  Response,
} from '../../../modules/camera-link/src/ptp/codes';
import {encodeArray, join, readParameters, u32, zeros} from './encoding';
import {refuse, SimulatedCamera} from './SimulatedCamera';

// gphoto2 takes its EOS path only when these are advertised.
const GET_STORAGE_IDS = 0x9101;
const GET_STORAGE_INFO = 0x9102;
const REMOTE_RELEASE_ON = 0x9128;
const UINT32_TYPE = 3;

const encodeRecord = (code, ...fields) => {
  const body = join(fields);
  return join(u32(8 + body.length), u32(code), body);
};

/** Options: `remoteModes` that it accepts, and the `destinations` that it allows. */
export class SimulatedCanon extends SimulatedCamera {
  #records = [];
  #isEventModeOn = false;

  constructor({properties, ...options} = {}) {
    super({
      manufacturer: 'Canon.Inc',
      model: 'Canon EOS R6',
      filePrefix: 'IMG_',
      rawExtension: 'CR3',
      remoteModes: [1, 5],
      destinations: [2, 6, 4],
      properties: {
        [CanonProperty.CAPTURE_DESTINATION]: CanonDestination.CARD_2,
        [CanonProperty.DISPLAY_OUTPUT]: CanonDisplay.CAMERA,
        ...properties,
      },
      ...options,
    });
    this.addHandlers({
      [GET_STORAGE_IDS]: () => encodeArray(u32, this.storageIds),
      [GET_STORAGE_INFO]: () => this.encodeStorageInfo(),
      [REMOTE_RELEASE_ON]: () => {},
      [CanonOperation.KEEP_DEVICE_ON]: () => {},
      [CanonOperation.GET_PARTIAL_OBJECT]: this.handlers.get(
        Operation.GET_PARTIAL_OBJECT,
      ),
      [CanonOperation.TRANSFER_COMPLETE]: this.withObject(object =>
        this.deleteFile(object.fileName),
      ),
      [CanonOperation.SET_REMOTE_MODE]: ({parameters: [mode]}) =>
        mode === 0 || this.options.remoteModes.includes(mode)
          ? undefined
          : refuse(Response.INVALID_PARAMETER),
      [CanonOperation.SET_EVENT_MODE]: ({parameters: [mode]}) =>
        this.#setEventMode(mode === 1),
      [CanonOperation.GET_EVENT]: () =>
        join(this.#records.splice(0), encodeRecord(CanonEvent.END)),
      [CanonOperation.SET_PROPERTY_VALUE]: ({data}) => {
        const [, property, value] = readParameters(data);
        this.setProperty(property, value);
      },
    });
  }

  setProperty(property, value) {
    this.properties.set(property, value);
    this.#addRecord(CanonEvent.PROPERTY_CHANGED, u32(property), u32(value));
  }

  closeSession() {
    super.closeSession();
    this.#setEventMode(false);
  }

  announceFile(objects, isHostOnly) {
    for (const object of objects) {
      const handle = u32(this.getHandle(object));
      const size = u32(object.bytes.length);
      const name = Buffer.from(object.fileName.padEnd(16, '\0'));
      if (isHostOnly) {
        this.#addRecord(
          CanonEvent.TRANSFER_REQUESTED,
          [handle, u32(object.format), zeros(4)],
          [size, zeros(4), name],
        );
      } else {
        this.#addRecord(
          CanonEvent.OBJECT_ADDED,
          [handle, u32(object.storageId), u32(object.format), zeros(8)],
          [size, u32(this.getHandle(object.parent)), zeros(4), name, zeros(4)],
        );
      }
    }
  }

  #addRecord(code, ...fields) {
    if (this.#isEventModeOn) {
      this.#records.push(encodeRecord(code, fields));
    }
  }

  #setEventMode(isOn) {
    this.#isEventModeOn = isOn;
    this.#records = [];
    this.properties.forEach((value, code) => this.setProperty(code, value));
    this.#addRecord(
      CanonEvent.ALLOWED_VALUES_CHANGED,
      [u32(CanonProperty.CAPTURE_DESTINATION), u32(UINT32_TYPE)],
      encodeArray(u32, this.options.destinations),
    );
  }
}
