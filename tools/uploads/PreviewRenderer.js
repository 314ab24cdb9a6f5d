import {PREVIEW_LONG_EDGE, PREVIEW_QUALITY} from './constants';

/** Thumbnail requests beyond this many are dropped, oldest first: they have left the screen. */
const MAX_THUMBNAIL_REQUESTS = 30;

/**
 * Renders each photo's preview, the 2048 px JPEG that is both its thumbnail and its proxy.
 * A decoded 24 MP photo takes about 100 MB, so one is rendered at a time, proxies first.
 */
export default class PreviewRenderer {
  #options;
  #requests = new Map();
  #proxyIds = [];
  #thumbnailIds = [];
  #isRendering = false;

  /** @param {{files, images, storage, onRendered: (id: string, size: object) => void}} options */
  constructor(options) {
    this.#options = options;
  }

  /** Resolves to true when the preview exists, and to false when it could not be made. */
  requestProxy(id) {
    this.#proxyIds.push(id);
    return this.#enqueue(id);
  }

  requestThumbnail(id) {
    if (this.#requests.has(id)) {
      return;
    }
    this.#thumbnailIds.push(id);
    if (this.#thumbnailIds.length > MAX_THUMBNAIL_REQUESTS) {
      const oldestId = this.#thumbnailIds.shift();
      if (!this.#proxyIds.includes(oldestId)) {
        this.#settle(oldestId, false);
      }
    }
    this.#enqueue(id);
  }

  /** Resolves once no pending render needs the photo's original. */
  async waitForRender(id) {
    await this.#requests.get(id)?.promise;
  }

  #enqueue(id) {
    if (!this.#requests.has(id)) {
      const request = {};
      request.promise = new Promise(resolve => {
        request.resolve = resolve;
      });
      this.#requests.set(id, request);
    }
    const {promise} = this.#requests.get(id);
    this.#renderAll();
    return promise;
  }

  #settle(id, isRendered) {
    this.#requests.get(id)?.resolve(isRendered);
    this.#requests.delete(id);
  }

  async #renderAll() {
    if (this.#isRendering) {
      return;
    }
    this.#isRendering = true;
    while (this.#proxyIds.length + this.#thumbnailIds.length > 0) {
      const id = this.#proxyIds.shift() ?? this.#thumbnailIds.pop();
      if (this.#requests.has(id)) {
        this.#thumbnailIds = this.#thumbnailIds.filter(other => other !== id);
        this.#settle(id, await this.#render(id));
      }
    }
    this.#isRendering = false;
  }

  async #render(id) {
    const {files, images, storage, onRendered} = this.#options;
    const partialPath = storage.getPath('partial', `${id}-preview`);
    try {
      const size = await images.resize(
        storage.getPath('originals', id),
        partialPath,
        {longEdge: PREVIEW_LONG_EDGE, quality: PREVIEW_QUALITY},
      );
      await files.move(partialPath, storage.getPath('previews', id));
      onRendered(id, size);
      return true;
    } catch {
      // The phone cannot decode the file or has no space. The original is sent regardless.
      return false;
    }
  }
}
