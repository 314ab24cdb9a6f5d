import {
  CanonOperation,
  Operation,
  SonyOperation,
} from '../../../modules/camera-link/src/ptp/codes';
import {ContainerType} from '../../../modules/camera-link/src/transports/usbContainers';
import {join, readParameters, u16, u32} from './encoding';
import {FaultInjector} from './FaultInjector';

const VENDOR_IDS = {canon: 0x04a9, nikon: 0x04b0, sony: 0x054c};
const MAX_PACKET_SIZE = 512;
const DATA_OUT_OPERATIONS = [
  Operation.SET_DEVICE_PROPERTY_VALUE,
  CanonOperation.SET_PROPERTY_VALUE,
  SonyOperation.SET_PROPERTY_VALUE,
];

const encodeContainer = (type, code, transactionId, ...fields) => {
  const payload = join(fields);
  const header = [u32(12 + payload.length), u16(type), u16(code)];
  return join(header, u32(transactionId), payload);
};

const parseCommand = bytes => {
  const buffer = Buffer.from(bytes);
  return {
    code: buffer.readUInt16LE(6),
    transactionId: buffer.readUInt32LE(8),
    parameters: readParameters(buffer.subarray(12)),
  };
};

const encodeResponse = ({transactionId}, {code, parameters}) =>
  encodeContainer(
    ContainerType.RESPONSE,
    code,
    transactionId,
    parameters.map(value => u32(value)),
  );

/**
 * A SimulatedCamera on a cable, as Android (`bulk`) or iOS (`transaction`) presents it. On Android
 * the session and any unread reply outlive the device handle, until a reset.
 */
export class UsbPort {
  faults = new FaultInjector();
  hasPtpInterface = true;
  isPermissionDenied = false;
  /** Which argument of the iOS completion holds the response. */
  isResponseFirst = false;
  maxTransferSize = 16 * 1024;

  #camera;
  #kind;
  #isCut = false;
  #containers = [];
  #pendingRequest = null;

  constructor(camera, kind) {
    this.#camera = camera;
    this.#kind = kind;
  }

  get vendorId() {
    return VENDOR_IDS[this.#camera.options.brand];
  }

  dropConnection() {
    this.#isCut = true;
    this.#camera.closeSession();
  }

  open() {
    if (this.isPermissionDenied) {
      throw Object.assign(new Error('Denied'), {code: 'usb_permission_denied'});
    }
    this.#isCut = false;
    return this.#kind === 'bulk' ? this.#openBulk() : this.#openTransaction();
  }

  #assertConnected() {
    if (this.#isCut) {
      throw new Error('The device is detached');
    }
  }

  /** Returns the reply's `frame(reply)` parts that reach the client. */
  #run(request, frame) {
    const reply = this.#camera.handle(request);
    if (reply.isUnanswered) {
      return [];
    }
    const {parts, isCut} = this.faults.apply(request, frame(reply));
    if (isCut) {
      this.#camera.closeSession();
    } else {
      reply.onSent?.();
    }
    return isCut ? [...parts.filter(part => part.length > 0), null] : parts;
  }

  #respondInBulk(request) {
    const {code, transactionId} = request;
    const parts = this.#run(request, reply => [
      ...(reply.data
        ? [encodeContainer(ContainerType.DATA, code, transactionId, reply.data)]
        : []),
      encodeResponse(request, reply),
    ]);
    this.#containers.push(...parts);
  }

  /** A transfer ends at `maxByteCount` or at a short packet, which may have no bytes. */
  #readTransfer(maxByteCount) {
    if (maxByteCount % MAX_PACKET_SIZE !== 0) {
      throw new Error(`Overflow: ${maxByteCount} is not a whole packet count`);
    }
    const container = this.#containers.shift();
    if (!container) {
      throw new Error('The transfer timed out');
    }
    const transferSize = Math.min(maxByteCount, this.maxTransferSize);
    if (container.length >= transferSize) {
      this.#containers.unshift(container.subarray(transferSize));
    }
    return new Uint8Array(container.subarray(0, transferSize));
  }

  #openBulk() {
    return {
      kind: 'bulk',
      maxPacketSize: MAX_PACKET_SIZE,
      read: async maxByteCount => {
        await new Promise(setImmediate);
        this.#assertConnected();
        return this.#readTransfer(maxByteCount);
      },
      write: async bytes => {
        this.#assertConnected();
        if (this.#pendingRequest) {
          const data = Buffer.from(bytes.subarray(12));
          this.#respondInBulk({...this.#pendingRequest, data});
          this.#pendingRequest = null;
        } else if (DATA_OUT_OPERATIONS.includes(parseCommand(bytes).code)) {
          this.#pendingRequest = parseCommand(bytes);
        } else {
          this.#respondInBulk(parseCommand(bytes));
        }
      },
      reset: async () => {
        this.#containers = [];
        this.#pendingRequest = null;
        this.#camera.closeSession();
      },
      close: () => {},
    };
  }

  #openTransaction() {
    const camera = this.#camera;
    camera.openSession();
    return {
      kind: 'transaction',
      sendCommand: async (command, data) => {
        await new Promise(setImmediate);
        this.#assertConnected();
        const request = {
          ...parseCommand(command),
          data: data ? Buffer.from(data) : undefined,
        };
        const parts = this.#run(request, reply => [
          reply.data ?? Buffer.alloc(0),
          encodeResponse(request, reply),
        ]);
        if (parts.length !== 2 || parts.includes(null)) {
          throw new Error('The transaction failed');
        }
        const values = parts.map(part => new Uint8Array(part));
        return this.isResponseFirst ? values.reverse() : values;
      },
      onEvent: listener => {
        const forward = (code, parameters) => {
          const fields = parameters.map(value => u32(value));
          listener(encodeContainer(ContainerType.EVENT, code, 0, fields));
        };
        camera.on('event', forward);
        return () => camera.off('event', forward);
      },
      close: () => camera.closeSession(),
    };
  }
}
