import {once} from 'node:events';
import net from 'node:net';
import {
  InitFailReason,
  PacketType,
} from '../../../modules/camera-link/src/transports/ptpIpPackets';
import {join, readParameters, u16, u32, u64, zeros} from './encoding';
import {FaultInjector} from './FaultInjector';

const DATA_PACKET_SIZE = 512 * 1024;
const DATA_OUT_PHASE = 2;
const MAX_PACKET_SIZE = 1024 * 1024;

const encodePacket = (type, ...fields) => {
  const payload = join(fields);
  return join(u32(8 + payload.length), u32(type), payload);
};

/** Returns headers and payloads as separate parts, so that file contents are never copied. */
const frameReply = ({transactionId}, {code, data, parameters}) => {
  const id = u32(transactionId);
  const parts = [];
  if (data) {
    parts.push(encodePacket(PacketType.START_DATA, id, u64(data.length)));
    let offset = 0;
    do {
      const payload = data.subarray(offset, offset + DATA_PACKET_SIZE);
      offset += payload.length;
      const type = offset < data.length ? PacketType.DATA : PacketType.END_DATA;
      parts.push(join(u32(12 + payload.length), u32(type), id), payload);
    } while (offset < data.length);
  }
  const response = [u16(code), id, parameters.map(value => u32(value))];
  return [...parts, encodePacket(PacketType.OPERATION_RESPONSE, response)];
};

/** Serves a SimulatedCamera over TCP, to one client at a time. */
export class PtpIpServer {
  /** 'accept', 'refuse', 'busy', 'ignore' (no answer), or 'offline' (every socket is closed). */
  pairingBehavior = 'accept';
  /** The {guid, name} of every InitCommandRequest. */
  initiators = [];
  pongCount = 0;
  faults = new FaultInjector();

  #camera;
  #server = net.createServer({noDelay: true}, socket => this.#accept(socket));
  #sockets = new Set();
  #commandSocket = null;
  #eventSocket = null;
  #pendingRequest = null;

  constructor(camera) {
    this.#camera = camera;
    camera.on('event', (code, parameters) => {
      const fields = [u16(code), u32(0), parameters.map(value => u32(value))];
      this.#eventSocket?.write(encodePacket(PacketType.EVENT, fields));
    });
  }

  get port() {
    return this.#server.address().port;
  }

  get socketCount() {
    return this.#sockets.size;
  }

  async listen({host = '127.0.0.1', port = 0} = {}) {
    await once(this.#server.listen(port, host), 'listening');
    return this;
  }

  sendPing() {
    this.#eventSocket.write(encodePacket(PacketType.PING));
  }

  dropConnection() {
    this.#commandSocket?.end();
    this.#eventSocket?.end();
    this.#commandSocket = null;
    this.#eventSocket = null;
    this.#camera.closeSession();
  }

  async close() {
    this.#sockets.forEach(socket => socket.destroy());
    await once(this.#server.close(), 'close');
  }

  #accept(socket) {
    let buffer = Buffer.alloc(0);
    this.#sockets.add(socket);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      this.#sockets.delete(socket);
      if (socket === this.#commandSocket) {
        this.dropConnection();
      }
    });
    socket.on('data', chunk => {
      buffer = join(buffer, chunk);
      while (buffer.length >= 8 && socket.writable) {
        const length = buffer.readUInt32LE(0);
        if (length < 8 || length > MAX_PACKET_SIZE) {
          socket.destroy();
        } else if (buffer.length < length) {
          return;
        } else {
          const packet = buffer.subarray(0, length);
          buffer = buffer.subarray(length);
          this.#receive(socket, packet.readUInt32LE(4), packet.subarray(8));
        }
      }
    });
  }

  #receive(socket, type, payload) {
    switch (type) {
      case PacketType.INIT_COMMAND_REQUEST:
        this.#pair(socket, payload);
        break;
      case PacketType.INIT_EVENT_REQUEST:
        this.#eventSocket = socket;
        socket.write(encodePacket(PacketType.INIT_EVENT_ACK));
        break;
      case PacketType.PING:
        socket.write(encodePacket(PacketType.PONG));
        break;
      case PacketType.PONG:
        this.pongCount += 1;
        break;
      case PacketType.OPERATION_REQUEST:
        this.#pendingRequest = {
          code: payload.readUInt16LE(4),
          transactionId: payload.readUInt32LE(6),
          parameters: readParameters(payload.subarray(10)),
        };
        if (payload.readUInt32LE(0) !== DATA_OUT_PHASE) {
          this.#respond(socket, this.#pendingRequest);
        }
        break;
      case PacketType.END_DATA:
        this.#respond(socket, {
          ...this.#pendingRequest,
          data: payload.subarray(4),
        });
        break;
      default:
        break;
    }
  }

  #pair(socket, payload) {
    this.initiators.push({
      guid: payload.toString('hex', 0, 16),
      name: payload.toString('utf16le', 16).split('\0')[0],
    });
    const reason = {refuse: InitFailReason.REJECTED, busy: InitFailReason.BUSY}[
      this.pairingBehavior
    ];
    if (reason) {
      socket.end(encodePacket(PacketType.INIT_FAIL, u32(reason)));
    } else if (this.pairingBehavior === 'offline') {
      socket.end();
    } else if (this.pairingBehavior === 'accept') {
      this.dropConnection();
      this.#commandSocket = socket;
      const name = Buffer.from(`${this.#camera.options.model}\0`, 'utf16le');
      const fields = [u32(1), zeros(16), name, u32(0x00010000)];
      socket.write(encodePacket(PacketType.INIT_COMMAND_ACK, fields));
    }
  }

  #respond(socket, request) {
    const reply = this.#camera.handle(request);
    if (reply.isUnanswered) {
      return;
    }
    const {parts, isCut} = this.faults.apply(
      request,
      frameReply(request, reply),
    );
    socket.cork();
    parts.forEach(part => socket.write(part));
    socket.uncork();
    if (isCut) {
      this.dropConnection();
    } else {
      reply.onSent?.();
    }
  }
}
