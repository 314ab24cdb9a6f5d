import {Buffer} from 'node:buffer';

export const PROXY_BYTES = 400_000;

/** A fake photo is the text `<content>:<size>`, so that a large file takes no memory. */
export const encodePhoto = (content, byteCount) => `${content}:${byteCount}`;

const getDeclaredSize = text =>
  Number(/:(\d+)$/.exec(text)?.[1] ?? text.length);

/** A phone's disk and AsyncStorage in memory. Both outlive the app's processes. */
export default class FakeDevice {
  disk = new Map();
  values = new Map();
  freeBytes = 64e9;
  canResize = true;
  onRemove = () => {};

  #idCount = 0;

  listFiles(kind) {
    return [...this.disk.keys()].filter(path => path.includes(`/${kind}/`));
  }

  listKeys(kind) {
    return [...this.values.keys()].filter(key => key.includes(`:${kind}:`));
  }

  readFile(path) {
    if (!this.disk.has(path)) {
      throw new Error(`${path} does not exist`);
    }
    const text = this.disk.get(path);
    return {text, byteCount: getDeclaredSize(text)};
  }

  /**
   * Returns the services of one app process. Once the process is killed, its calls have no
   * effect and never settle, and its timers never fire.
   */
  startProcess() {
    let remainingCallCount = Infinity;
    const isAlive = () => remainingCallCount > 0;
    const hang = () => new Promise(() => {});
    const guard = methods =>
      Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [
          name,
          async (...parameters) => {
            if (!isAlive()) {
              return hang();
            }
            remainingCallCount -= 1;
            const result = await method(...parameters);
            return isAlive() ? result : hang();
          },
        ]),
      );
    return {
      guard,
      isAlive,
      killAfterCalls: callCount => {
        remainingCallCount = callCount;
      },
      services: {
        files: {...guard(this.#createFiles(guard)), getUri: path => path},
        storage: guard(this.#createStorage()),
        images: guard({resize: (...paths) => this.#resize(...paths)}),
        createId: () => `id-${(this.#idCount += 1)}`,
        timers: {
          setTimeout: (callback, delayMs) =>
            setTimeout(() => isAlive() && callback(), delayMs),
          clearTimeout: timer => clearTimeout(timer),
        },
      },
    };
  }

  #resize(sourcePath, targetPath) {
    const {text} = this.readFile(sourcePath);
    if (!this.canResize) {
      throw new Error(`${sourcePath} cannot be decoded`);
    }
    this.disk.set(targetPath, encodePhoto(`proxy of ${text}`, PROXY_BYTES));
    return {width: 6000, height: 4000};
  }

  #createFiles(guard) {
    const {disk} = this;
    return {
      getFreeBytes: () => this.freeBytes,
      getSize: path => (disk.has(path) ? this.readFile(path).byteCount : null),
      createDirectory: () => {},
      list: directory =>
        [...disk.keys()]
          .filter(path => path.startsWith(`${directory}/`))
          .map(path => path.slice(directory.length + 1)),
      openWriter: path => {
        disk.set(path, '');
        return guard({
          write: bytes => {
            if (this.freeBytes === 0) {
              throw new Error('No space left on device');
            }
            disk.set(path, this.readFile(path).text + Buffer.from(bytes));
          },
          close: () => {},
        });
      },
      writeText: (path, text) => disk.set(path, text),
      readText: path => disk.get(path) ?? null,
      readRange: (path, offset, byteCount) =>
        Buffer.from(this.readFile(path).text).subarray(
          offset,
          offset + byteCount,
        ),
      hash: path => `hash of ${this.readFile(path).text}`,
      move: (sourcePath, targetPath) => {
        disk.set(targetPath, this.readFile(sourcePath).text);
        disk.delete(sourcePath);
      },
      remove: path => {
        if (disk.has(path)) {
          this.onRemove(path);
          disk.delete(path);
        }
      },
    };
  }

  #createStorage() {
    const {values} = this;
    return {
      getAllKeys: () => [...values.keys()],
      multiGet: keys => keys.map(key => [key, values.get(key) ?? null]),
      setItem: (key, value) => values.set(key, value),
      multiRemove: keys => keys.forEach(key => values.delete(key)),
      removeItem: key => values.delete(key),
    };
  }
}
