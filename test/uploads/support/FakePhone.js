import {Buffer} from 'node:buffer';

import {QUEUE_SCOPE} from '../../../tools/uploads/counts';
import UploadQueue from '../../../tools/uploads/UploadQueue';
import FakeDevice, {encodePhoto} from './FakeDevice';
import FakeServer from './FakeServer';

export const SMALL_BYTES = 200_000;
export const LARGE_BYTES = 9_000_000;
/** 10 Mbit/s. */
export const SLOW_BYTES_PER_MS = 1250;
export const EVENTS_BY_USER = {ada: ['gala', 'fair'], ben: ['race', 'expo']};

const FIRST_SHOT_TIME = Date.parse('2027-01-11T18:00:00Z');
export const CAMERA = {
  cameraBrand: 'nikon',
  cameraModel: 'Z 6II',
  transport: 'wifi',
};

export const advanceTime = durationMs =>
  jest.advanceTimersByTimeAsync(durationMs);

/** The real queue on a fake device, connected to a fake server. Needs Jest's fake timers. */
export default class FakePhone {
  device = new FakeDevice();
  server = new FakeServer();
  network = {isOnline: true, isWifi: true};
  errors = [];

  #shotCount = 0;

  constructor({balance = 1000} = {}) {
    for (const [userId, eventIds] of Object.entries(EVENTS_BY_USER)) {
      this.server.balances.set(userId, balance);
      eventIds.forEach(id => this.server.ownersByEvent.set(id, userId));
    }
  }

  get counts() {
    return this.queue.view.getCounts(QUEUE_SCOPE);
  }

  get photos() {
    return this.queue.view.listPhotos();
  }

  /** Lists the upload requests as `<variant> <file name>`. */
  listUploads() {
    return this.server.uploads.map(
      ({variant, fields}) => `${variant} ${fields.fileName}`,
    );
  }

  /** Kills the app if it runs, and starts it. */
  async launch(userId = this.userId ?? 'ada') {
    this.process?.killAfterCalls(0);
    this.process = this.device.startProcess();
    await this.signIn(userId);
    return this;
  }

  async signIn(userId) {
    const {services, guard, isAlive} = this.process;
    const api = this.server.createApi(userId, this.device, isAlive);
    this.queue?.stop();
    this.userId = userId;
    this.queue = new UploadQueue({
      ...services,
      userId,
      api: {...guard(api), hasToken: api.hasToken},
      onError: error => this.errors.push(error),
    });
    this.queue.setNetwork(this.network);
    await this.queue.start();
  }

  setNetwork(changes) {
    this.network = {...this.network, ...changes};
    this.server.isReachable = this.network.isOnline;
    this.queue.setNetwork(this.network);
  }

  /** Describes the camera's next photo: `1.JPG`, `2.JPG` and so on, a second apart. */
  createShot(overrides) {
    const number = (this.#shotCount += 1);
    return {
      eventId: EVENTS_BY_USER[this.userId][0],
      fileName: `${number}.JPG`,
      content: `shot ${number}`,
      byteCount: SMALL_BYTES,
      takenAt: new Date(FIRST_SHOT_TIME + number * 1000).toISOString(),
      ...overrides,
    };
  }

  /** Writes a photo as the camera link does, and returns the uncommitted file. */
  async writeShot(shot) {
    const file = await this.queue.createFile(shot);
    await file.write(Buffer.from(encodePhoto(shot.content, shot.byteCount)));
    return file;
  }

  async capture(overrides) {
    const shot = this.createShot(overrides);
    await (await this.writeShot(shot)).commit();
    return shot;
  }

  async captureMany(count, overrides) {
    for (let index = 0; index < count; index += 1) {
      await this.capture(overrides);
    }
  }
}

export const launchPhone = options => new FakePhone(options).launch();
