import {randomBytes} from 'node:crypto';
import dgram from 'node:dgram';
import {on, once} from 'node:events';
import net from 'node:net';
import {FakeStorage} from '../support/fakes/FakeStorage';
import {systemTimers} from './systemTimers';

const LOOPBACK_HOST = '127.0.0.1';
const MULTICAST_HOST = '239.255.255.250';

const openTcpSocket = async (port, limitReadSize) => {
  const socket = net.connect({host: LOOPBACK_HOST, port, noDelay: true});
  await once(socket, 'connect');
  const chunks = socket[Symbol.asyncIterator]();
  let buffered = Buffer.alloc(0);
  // The failure is reported by the next read or write.
  socket.on('error', () => {});
  return {
    read: async maxByteCount => {
      if (buffered.length === 0) {
        buffered = (await chunks.next()).value ?? buffered;
      }
      const bytes = buffered.subarray(0, limitReadSize(maxByteCount));
      buffered = buffered.subarray(bytes.length);
      return bytes;
    },
    write: bytes =>
      new Promise((resolve, reject) => {
        socket.write(bytes, error => (error ? reject(error) : resolve()));
      }),
    close: () => socket.destroy(),
  };
};

const openUdpSocket = async platform => {
  const socket = dgram.createSocket('udp4');
  const abortController = new AbortController();
  const messages = on(socket, 'message', {signal: abortController.signal});
  await once(socket.bind(0, LOOPBACK_HOST), 'listening');
  return {
    send: async (bytes, host) => {
      const isMulticast = host === MULTICAST_HOST;
      if (isMulticast && !platform.allowsMulticast) {
        throw new Error('Multicast is not permitted');
      }
      platform.ssdpRoutes.forEach((port, routedHost) => {
        if (isMulticast || routedHost === host) {
          socket.send(bytes, port, LOOPBACK_HOST);
        }
      });
    },
    receive: async () => {
      const [bytes, sender] = (await messages.next()).value;
      const [host] = [...platform.ssdpRoutes].find(
        ([, port]) => port === sender.port,
      );
      return {bytes, host};
    },
    close: () => {
      if (!abortController.signal.aborted) {
        abortController.abort();
        socket.close();
      }
    },
  };
};

/**
 * A Platform for Node whose network is a table. The addresses that the link sees are made up: one
 * in `tcpRoutes` or `ssdpRoutes` leads to a loopback port, and any other is refused without opening
 * a socket. No traffic can therefore leave the machine or reach a port that the caller did not name.
 *
 * @returns {import('../../modules/camera-link/src/platformTypes').Platform}
 */
export const createNodePlatform = () => {
  const platform = {
    interfaces: [
      {address: '192.168.1.50', prefixLength: 24, gateway: null, kind: 'wifi'},
    ],
    /** From `host:port` to a loopback port. */
    tcpRoutes: new Map(),
    /** From a host to a loopback port. */
    ssdpRoutes: new Map(),
    /** The options of every `connectTcp` call. */
    connectAttempts: [],
    usbPorts: [],
    permission: 'granted',
    allowsMulticast: false,
    limitReadSize: maxByteCount => maxByteCount,

    timers: {...systemTimers},
    storage: new FakeStorage(),
    getRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),
    network: {
      requestPermission: async () => platform.permission,
      listInterfaces: async () => platform.interfaces,
      connectTcp: async options => {
        platform.connectAttempts.push(options);
        const address = `${options.host}:${options.port}`;
        if (!platform.tcpRoutes.has(address)) {
          throw new Error(`No route to ${address}`);
        }
        return openTcpSocket(platform.tcpRoutes.get(address), byteCount =>
          platform.limitReadSize(byteCount),
        );
      },
      openUdp: () => openUdpSocket(platform),
    },
    usb: {
      listDevices: async () =>
        platform.usbPorts.map(({vendorId, hasPtpInterface}, index) => ({
          id: String(index),
          vendorId,
          hasPtpInterface,
        })),
      openDevice: async deviceId => platform.usbPorts[deviceId].open(),
    },
  };
  return platform;
};
