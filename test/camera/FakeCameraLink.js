import {CameraError} from '../../modules/camera-link/src/CameraError';
import {
  DEFAULT_TIMING,
  ErrorCode,
  LinkStatus,
  Transport,
} from '../../modules/camera-link/src/constants';
import {FileLocation} from '../../modules/camera-link/src/link/cameraFiles';
import {createLink} from '../../modules/camera-link/src/link/createLink';
import {CHUNK_SIZE} from '../../modules/camera-link/src/ptp/bytes';
import {runAbortable} from '../../modules/camera-link/src/support/async';
import {FakeStorage} from '../support/fakes/FakeStorage';
import {systemTimers} from './systemTimers';

const SHOT_COUNT_KEY = 'fakeCamera.shotCount';
const BODIES = {
  canon: {model: 'Canon EOS R6', prefix: 'IMG_', raw: 'CR3'},
  nikon: {model: 'Nikon Z 6II', prefix: 'DSC_', raw: 'NEF'},
  sony: {model: 'Sony ILCE-7M4', prefix: 'DSC0', raw: 'ARW'},
};

const listExtensions = (format, body) =>
  ({
    jpeg: ['JPG'],
    raw: [body.raw],
    'raw+jpeg': [body.raw, 'JPG'],
    heif: ['HIF'],
  })[format];

/**
 * The real link logic (inventory, catch-up, reconnection) over a camera in memory.
 *
 * The JPEG bytes are replayed unchanged, so their EXIF times repeat and only the names keep shots
 * distinct. With `storage`, the numbering continues across restarts. Without it, numbering starts
 * from the clock.
 *
 * @param {object} options
 * @param {(shotIndex: number) => Uint8Array | Promise<Uint8Array>} options.loadPhoto
 * @param {import('../../modules/camera-link/src/platformTypes').KeyValueStorage} [options.storage]
 * @param {import('../../modules/camera-link/src/platformTypes').Timers} [options.timers]
 * @param {Partial<typeof DEFAULT_TIMING>} [options.timing]
 * @param {boolean} [options.canListCard] False behaves like an older Sony.
 */
export const createFakeCameraLink = ({
  loadPhoto,
  storage,
  timers = systemTimers,
  timing,
  canListCard = true,
}) => {
  const linkStorage = storage ?? new FakeStorage();
  const card = [];
  let shotNumber = null;
  let shotIndex = 0;
  let lastShotTime = 0;
  let body = BODIES.canon;
  let announcedFiles = [];
  let connectionCount = 0;
  let isReachable = true;
  let nextErrorCode = null;
  let nextHold = null;
  let connectArguments = null;

  const takeShotNumber = async () => {
    const firstNumber = storage
      ? Number(await storage.getItem(SHOT_COUNT_KEY))
      : Date.now();
    shotNumber = (shotNumber ?? firstNumber) + 1;
    const number = shotNumber;
    await storage?.setItem(SHOT_COUNT_KEY, String(number));
    return number;
  };

  const addShot = async (format, shotTime) => {
    const bytes = await loadPhoto(shotIndex++);
    const number = String(await takeShotNumber()).padStart(4, '0');
    const files = listExtensions(format, body).map(extension => ({
      fileName: `${body.prefix}${number}.${extension}`,
      byteCount: bytes.length,
      captureTime: new Date(shotTime).toISOString(),
      location: FileLocation.CARD,
      bytes,
    }));
    card.push(...files);
    return files;
  };

  const takeShotTime = () => {
    lastShotTime = Math.max(Date.now(), lastShotTime + 1);
    return lastShotTime;
  };

  const createConnection = ({brand, transport}) => {
    const connectionNumber = ++connectionCount;
    const assertOpen = () => {
      if (connectionNumber !== connectionCount) {
        throw new CameraError(ErrorCode.CONNECTION_LOST, 'The link dropped');
      }
    };
    body = BODIES[brand];
    announcedFiles = [];
    return {
      camera: {
        id: `${brand}-000001`,
        brand,
        model: body.model,
        serialNumber: '000001',
        transport,
        address: transport === Transport.USB ? null : '192.168.1.2:15740',
      },
      cardEntries: canListCard ? [...card] : null,
      pollEntries: async () => {
        assertOpen();
        return announcedFiles.splice(0);
      },
      describeEntry: async file => file,
      download: async ({bytes}, writeChunk) => {
        for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
          assertOpen();
          await writeChunk(bytes.slice(offset, offset + CHUNK_SIZE));
        }
      },
      close: async () => {},
    };
  };

  const openConnection = async request => {
    const hold = nextHold;
    const errorCode = nextErrorCode;
    nextHold = null;
    nextErrorCode = null;
    if (hold) {
      request.onStatus(hold.status, hold.details);
      await runAbortable(request.signal, () => hold.released);
    }
    if (!isReachable) {
      throw new CameraError(ErrorCode.NOT_FOUND, 'No camera answered');
    }
    request.onStatus(LinkStatus.PAIRING);
    if (errorCode) {
      throw new CameraError(errorCode, `Scripted failure ${errorCode}`);
    }
    return createConnection(request);
  };

  const link = createLink({
    openConnection,
    storage: linkStorage,
    timers,
    timing: {...DEFAULT_TIMING, pollIntervalMs: 50, ...timing},
  });

  const failNextConnect = errorCode => {
    nextErrorCode = errorCode;
  };

  return {
    ...link,
    connect: (...values) => {
      connectArguments = values;
      return link.connect(...values);
    },
    failNextConnect,
    refusePairing: () => failNextConnect(ErrorCode.PAIRING_REFUSED),

    /** Puts a shot on the card, connected or not, and resolves to its last file's name. */
    takePhoto: async ({format = 'jpeg'} = {}) => {
      const files = await addShot(format, takeShotTime());
      announcedFiles.push(...files);
      return files[files.length - 1].fileName;
    },

    /** The camera stays unreachable until `restoreLink`. */
    dropLink: () => {
      isReachable = false;
      connectionCount += 1;
    },

    restoreLink: () => {
      isReachable = true;
    },

    /** Keeps the next `connect` at `status` until the returned function is called. */
    holdNextConnect: (status, details) => {
      const hold = {status, details};
      hold.released = new Promise(resolve => {
        hold.release = resolve;
      });
      nextHold = hold;
      return hold.release;
    },

    /**
     * Plays a body swap: takes `count` unannounced shots, and repeats the last `connect` if the
     * link is up, so that they are offered.
     */
    offerMissedPhotos: async count => {
      for (let index = 0; index < count; index += 1) {
        await addShot('jpeg', takeShotTime());
      }
      if (link.getState().status === LinkStatus.CONNECTED) {
        const [brand, transport, options] = connectArguments;
        await link.connect(brand, transport, {...options, isResuming: false});
      }
    },
  };
};
