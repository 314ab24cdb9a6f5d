const SCRIPTED_KINDS = [
  'line_send_failed',
  'line_quota_exhausted',
  'credits_low',
  'ftp_photo_refused',
  'removal_requested',
];

/** A PushService that emits messages on demand. */
export class FakePushService {
  #listeners = new Set();
  #api = null;
  #scriptIndex = 0;

  register({api}) {
    this.#api = api;
    return () => {
      this.#api = null;
    };
  }

  onMessage(listener) {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  /** Emits a message of `kind` about `event`. */
  emit(kind, event) {
    const message = {
      id: `${kind}-${Date.now()}`,
      kind,
      eventId: event?.id ?? null,
      eventName: event?.name ?? null,
      count: 1,
      updatedAt: new Date().toISOString(),
    };
    this.#listeners.forEach(listener => listener(message));
  }

  /** Emits the script's next message, about the signed-in user's first event. */
  async emitNext() {
    const event = (await this.#api?.get('/events'))?.items[0];
    const kind = SCRIPTED_KINDS[this.#scriptIndex++ % SCRIPTED_KINDS.length];
    // Every other kind is about an event.
    if (!event || kind === 'credits_low') {
      this.emit('credits_low');
    } else {
      this.emit(kind, event);
    }
  }
}
