import {createCameraLink} from '../../../modules/camera-link/src';
import {Port} from '../../../modules/camera-link/src/constants';
import {createNodePlatform} from '../createNodePlatform';
import {createSimulatedCamera} from '../simulator/createSimulatedCamera';
import {PtpIpServer} from '../simulator/PtpIpServer';
import {startUpnpServer} from '../simulator/startUpnpServer';
import {UsbPort} from '../simulator/UsbPort';
import {createPhotoSink} from './createPhotoSink';
import {createPhotoBytes} from './photos';

export const CAMERA_HOST = '192.168.1.77';

/** Waits are short, while timeouts stay long enough for a busy machine. */
const TEST_TIMING = {
  retryIntervalMs: 10,
  pollIntervalMs: 2,
  searchDurationMs: 0,
  searchIntervalMs: 2,
  probeTimeoutMs: 10,
  pairingSettleMs: 2,
  closeTimeoutMs: 30_000,
  jpegTimeoutMs: 0,
};
const HOTSPOT_INTERFACE = {
  address: '172.20.10.1',
  prefixLength: 28,
  gateway: null,
  kind: 'hotspot',
};
const USB_KINDS = {'android-usb': 'bulk', 'ios-usb': 'transaction'};

const cleanups = [];

export const closeFixtures = async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
};

afterEach(closeFixtures);

/** Serves `camera` at `host` on the platform's made-up network. */
export const addNetworkCamera = async (platform, camera, host) => {
  const server = await new PtpIpServer(camera).listen();
  cleanups.push(() => server.close());
  platform.tcpRoutes.set(`${host}:${Port.PTP_IP}`, server.port);
  return server;
};

export const addUpnpServer = async (platform, brand, host, options) => {
  const server = await startUpnpServer(brand, options);
  cleanups.push(server.close);
  const port =
    brand === 'canon' ? Port.CANON_DESCRIPTION : Port.SONY_DESCRIPTION;
  platform.tcpRoutes.set(`${host}:${port}`, server.httpPort);
  platform.ssdpRoutes.set(host, server.ssdpPort);
  return server;
};

const attachCamera = (platform, camera, medium, host) => {
  if (medium === 'hotspot') {
    platform.interfaces = [HOTSPOT_INTERFACE];
    return addNetworkCamera(platform, camera, '172.20.10.6');
  }
  if (medium === 'wifi') {
    return addNetworkCamera(platform, camera, host);
  }
  platform.usbPorts.push(new UsbPort(camera, USB_KINDS[medium]));
  return platform.usbPorts.at(-1);
};

/**
 * The real link, a simulated camera and a sink for its photos. All close after the test.
 *
 * @param {string} profileName A key of PROFILES.
 * @param {object} [options] `medium` is wifi, hotspot, android-usb or ios-usb; `camera` holds the
 *   simulator's options.
 */
export const createFixture = async (
  profileName,
  {medium = 'wifi', host = CAMERA_HOST, camera: cameraOptions, timing} = {},
) => {
  const platform = createNodePlatform();
  const camera = createSimulatedCamera(profileName, cameraOptions);
  const endpoint = await attachCamera(platform, camera, medium, host);
  const sink = createPhotoSink();
  let shotCount = 0;

  const fixture = {
    platform,
    camera,
    endpoint,
    sink,
    states: [],

    /** Replaces the link with a new one on the same storage, as a new app process has. */
    createLink: platformOverrides => {
      const link = createCameraLink(
        {...platform, ...platformOverrides},
        {...TEST_TIMING, ...timing},
      );
      link.onState(state => fixture.states.push(state));
      cleanups.push(link.disconnect);
      fixture.link = link;
    },

    connect: ({brand = camera.options.brand, ...options} = {}) =>
      fixture.link.connect(brand, medium in USB_KINDS ? 'usb' : medium, {
        inventoryKey: 'event-1',
        createFile: sink.createFile,
        ...options,
      }),

    takePhoto: options =>
      camera.takePhoto(createPhotoBytes(shotCount++), options),

    /** Resolves to the first state, current or future, that has all of `expected`. */
    waitForState: expected =>
      new Promise(resolve => {
        const check = state => {
          if (expect.objectContaining(expected).asymmetricMatch(state)) {
            unsubscribe();
            resolve(state);
          }
        };
        const unsubscribe = fixture.link.onState(check);
        check(fixture.link.getState());
      }),

    waitForPhoto: fileName =>
      new Promise(resolve => {
        const check = () => {
          const photo = sink.photos.find(item => item.fileName === fileName);
          if (photo) {
            unsubscribe();
            resolve(photo);
          }
        };
        const unsubscribe = fixture.link.onPhoto(check);
        check();
      }),

    /** Takes a photo and waits for it, which also shows that earlier announcements were handled. */
    deliverPhoto: async options => {
      const fileName = fixture.takePhoto(options);
      await fixture.waitForPhoto(fileName);
      return fileName;
    },

    listStatuses: () =>
      fixture.states
        .map(({status}) => status)
        .filter((status, index, all) => status !== all[index - 1]),
  };
  fixture.createLink();
  return fixture;
};

export const createConnectedFixture = async (profileName, options) => {
  const fixture = await createFixture(profileName, options);
  await fixture.connect();
  return fixture;
};
