export const GRADING_MS = 300;
const LATENCY_MS = 50;

export const createRefusal = (status, code, details = {}) =>
  Object.assign(new Error(code), {status, code, details});

const createNetworkError = () =>
  Object.assign(new Error('No response'), {code: 'network_error'});

/** Resolves after `delayMs`, or rejects when `signal` aborts. */
const delay = (delayMs, signal) =>
  new Promise((resolve, reject) => {
    if (delayMs !== Infinity) {
      setTimeout(resolve, delayMs);
    }
    signal?.addEventListener('abort', () => reject(createNetworkError()));
  });

/**
 * A model of the server's upload rules on Jest's fake clock. The integration tests run the queue
 * against the real server.
 */
export default class FakeServer {
  isReachable = true;
  bytesPerMs = 100_000;
  /** Consumed one per upload: 'lost_response', 'stall', 'reset', 'grading' or a refusal. */
  faults = [];
  balances = new Map();
  ownersByEvent = new Map();
  sessions = new Map();
  photos = [];
  /** Every upload request, in the order in which they started. */
  uploads = [];

  #revision = 0;

  deletePhoto(photo) {
    this.#changePhoto(photo, {isDeleted: true});
  }

  deleteEvent(eventId) {
    this.ownersByEvent.delete(eventId);
    this.photos = this.photos.filter(photo => photo.eventId !== eventId);
  }

  /** @returns {import('../../../tools/uploads/types').QueueApi} */
  createApi(userId, device, isAlive) {
    const route =
      handler =>
      async (...parameters) => {
        await delay(LATENCY_MS / 2);
        this.#requireReachable();
        const response = handler(...parameters);
        await delay(LATENCY_MS / 2);
        return response;
      };
    return {
      uploadPhoto: request =>
        this.#upload(userId, request, device.readFile(request.path), isAlive),
      putSession: route(session => {
        this.#requireEvent(userId, session.eventId);
        this.sessions.set(session.id, session);
      }),
      getPhoto: route(photoId => ({...this.#findPhoto(photoId)})),
      getChanges: route((eventId, cursor) => {
        this.#requireEvent(userId, eventId);
        return this.#listChanges(eventId, cursor);
      }),
      setHidden: route((photoId, isHidden) => {
        this.#changePhoto(this.#findPhoto(photoId), {isHidden});
      }),
      getBalance: route(() => this.balances.get(userId)),
      // The client discards a token that gets a 401.
      hasToken: () => false,
      checkHealth: () => route(() => true)().catch(() => false),
    };
  }

  #requireReachable() {
    if (!this.isReachable) {
      throw createNetworkError();
    }
  }

  #requireEvent(userId, eventId) {
    if (!this.ownersByEvent.has(eventId)) {
      throw createRefusal(404, 'event_not_found');
    }
    if (this.ownersByEvent.get(eventId) !== userId) {
      throw createRefusal(403, 'forbidden');
    }
  }

  #findPhoto(photoId) {
    const photo = this.photos.find(({id}) => id === photoId);
    if (!photo || photo.isDeleted) {
      throw createRefusal(404, 'photo_not_found');
    }
    return photo;
  }

  #changePhoto(photo, changes) {
    Object.assign(photo, changes, {revision: (this.#revision += 1)});
    photo.wasVisible ||= photo.status === 'ready' && !photo.isHidden;
  }

  #listChanges(eventId, cursor) {
    const changed = this.photos.filter(
      photo => photo.eventId === eventId && photo.revision > Number(cursor),
    );
    return {
      items: changed.filter(photo => !photo.isDeleted).map(item => ({...item})),
      deletedIds: changed.filter(photo => photo.isDeleted).map(({id}) => id),
      cursor: String(this.#revision),
      hasMore: false,
    };
  }

  async #upload(userId, request, file, isAlive) {
    const {eventId, fields, signal, onProgress} = request;
    const variant = fields.variant ?? 'original';
    const upload = {userId, eventId, fields, variant, startedAt: Date.now()};
    upload.isActive = () => !upload.hasEnded && isAlive();
    this.uploads.push(upload);
    const fault = this.faults.shift();
    try {
      await delay(fault === 'stall' ? Infinity : LATENCY_MS, signal);
      for (const fraction of [0.25, 0.5, 0.75, 1]) {
        await delay(file.byteCount / this.bytesPerMs / 4, signal);
        this.#requireReachable();
        if (fault === 'reset' || !isAlive()) {
          throw createNetworkError();
        }
        onProgress(fraction);
      }
      if (fault instanceof Error) {
        throw fault;
      }
      const photo = this.#ingest(upload, file, fault === 'grading');
      const response = {...photo, cursor: String(this.#revision)};
      await delay(LATENCY_MS, signal);
      if (fault === 'lost_response') {
        throw createNetworkError();
      }
      return response;
    } finally {
      upload.hasEnded = true;
    }
  }

  #ingest({userId, eventId, fields, variant}, file, failsGrading) {
    const {fileName, takenAt, sessionId} = fields;
    this.#requireEvent(userId, eventId);
    if (sessionId && this.sessions.get(sessionId)?.eventId !== eventId) {
      throw createRefusal(422, 'session_not_found');
    }
    const sha256 = fields.originalSha256 ?? `hash of ${file.text}`;
    const key = [eventId, fileName, takenAt ?? sha256].join('/');
    const isOriginal = variant === 'original';
    const original = {
      originalKey: isOriginal ? key : null,
      originalCount: isOriginal ? 1 : 0,
    };

    const existing = this.photos.find(photo => photo.key === key);
    if (existing && existing.status !== 'failed') {
      const {id: photoId, isDeleted, originalKey} = existing;
      if (
        isDeleted ||
        originalKey ||
        !isOriginal ||
        existing.sha256 !== sha256
      ) {
        throw createRefusal(409, 'duplicate_photo', {photoId, isDeleted});
      }
      this.#changePhoto(existing, original);
      return existing;
    }

    const processingCount = this.photos.filter(
      photo => photo.userId === userId && photo.status === 'processing',
    ).length;
    if (this.balances.get(userId) <= processingCount) {
      throw createRefusal(402, 'insufficient_credits');
    }
    const photo = existing ?? {id: `photo-${this.#revision}`, isDeleted: false};
    if (!existing) {
      this.photos.push(photo);
    }
    this.#changePhoto(photo, {
      key,
      userId,
      eventId,
      sessionId,
      fileName,
      sha256,
      ...original,
      status: 'processing',
      error: null,
      isHidden: Boolean(photo.isHidden || fields.isHidden),
    });
    setTimeout(() => this.#grade(photo, failsGrading), GRADING_MS);
    return photo;
  }

  #grade(photo, isFailure) {
    if (isFailure) {
      this.#changePhoto(photo, {status: 'failed', error: 'render_failed'});
    } else {
      this.#changePhoto(photo, {status: 'ready'});
      this.balances.set(photo.userId, this.balances.get(photo.userId) - 1);
    }
  }
}
