import {formatHex} from '../../tools/uploads/formatHex';

const CACHE_NAME = 'documents';
const FREE_BYTES = 64e9;

/** The queue's `Files` in a browser: blobs in memory, kept across reloads by the Cache API. */
export class FakeFiles {
  freeBytes = FREE_BYTES;

  #blobs = new Map();
  #uris = new WeakMap();
  #cache = this.#openCache();

  getBlob(path) {
    if (!this.#blobs.has(path)) {
      throw new Error(`${path} does not exist`);
    }
    return this.#blobs.get(path);
  }

  async putBlob(path, blob) {
    this.#blobs.set(path, blob);
    await (await this.#cache).put(`/${path}`, new Response(blob));
  }

  getUri(path) {
    const blob = this.#blobs.get(path);
    if (blob && !this.#uris.has(blob)) {
      this.#uris.set(blob, URL.createObjectURL(blob));
    }
    return this.#uris.get(blob) ?? null;
  }

  async getFreeBytes() {
    return this.freeBytes;
  }

  async getSize(path) {
    return this.#blobs.get(path)?.size ?? null;
  }

  async createDirectory() {}

  async list(directory) {
    await this.#cache;
    return [...this.#blobs.keys()]
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => path.split('/').pop());
  }

  async openWriter(path) {
    const chunks = [];
    return {
      write: async bytes => chunks.push(bytes.slice()),
      close: () => this.putBlob(path, new Blob(chunks)),
    };
  }

  writeText(path, text) {
    return this.putBlob(path, new Blob([text]));
  }

  async readText(path) {
    return this.#blobs.get(path)?.text() ?? null;
  }

  async readRange(path, offset, byteCount) {
    const range = this.getBlob(path).slice(offset, offset + byteCount);
    return new Uint8Array(await range.arrayBuffer());
  }

  async hash(path) {
    const bytes = await this.getBlob(path).arrayBuffer();
    return formatHex(await crypto.subtle.digest('SHA-256', bytes));
  }

  async move(sourcePath, targetPath) {
    await this.putBlob(targetPath, this.getBlob(sourcePath));
    await this.#deleteBlob(sourcePath);
  }

  async remove(path) {
    URL.revokeObjectURL(this.#uris.get(this.#blobs.get(path)));
    await this.#deleteBlob(path);
  }

  async #deleteBlob(path) {
    this.#blobs.delete(path);
    await (await this.#cache).delete(`/${path}`);
  }

  async #openCache() {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      const response = await cache.match(request);
      const path = new URL(request.url).pathname.slice(1);
      this.#blobs.set(path, await response.blob());
    }
    return cache;
  }
}
