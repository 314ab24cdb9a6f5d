const isRefusal = error => [403, 404, 422].includes(error.status);

/**
 * Capture sessions that are open, or that the server has yet to hear about. A session's id is made
 * on the phone and its PUT is idempotent, so it can start offline and be sent any number of times.
 */
export default class SessionOutbox {
  #api;
  #storage;
  #openSessions = new Map();
  #unsentSessions = new Map();
  #requests = new Map();

  constructor({api, storage}) {
    this.#api = api;
    this.#storage = storage;
  }

  get hasUnsentSessions() {
    return this.#unsentSessions.size > 0;
  }

  restore(sessions) {
    for (const session of sessions) {
      this.#unsentSessions.set(session.id, session);
      if (!session.endedAt) {
        this.#openSessions.set(session.id, session);
      }
    }
  }

  async startSession(description) {
    const startedAt = new Date().toISOString();
    const session = {...description, startedAt, endedAt: null};
    await this.#enqueue(session);
    this.#openSessions.set(session.id, session);
  }

  async endSession(id, endedAt) {
    const session = this.#openSessions.get(id);
    if (session) {
      await this.#enqueue({...session, endedAt});
      this.#openSessions.delete(id);
    }
  }

  /** Resolves once the server has, or has refused, the session as it is now. */
  async sendSession(id) {
    while (this.#unsentSessions.has(id)) {
      if (!this.#requests.has(id)) {
        const request = this.#put(this.#unsentSessions.get(id));
        this.#requests.set(
          id,
          request.finally(() => this.#requests.delete(id)),
        );
      }
      await this.#requests.get(id);
    }
  }

  async sendAll() {
    await Promise.all(
      [...this.#unsentSessions.keys()].map(id => this.sendSession(id)),
    );
  }

  #enqueue(session) {
    this.#unsentSessions.set(session.id, session);
    return this.#storage.saveSession(session);
  }

  async #put(session) {
    try {
      await this.#api.putSession(session);
    } catch (error) {
      // A refused session must not hold back its photos, whose own responses say what is wrong.
      if (!isRefusal(error)) {
        throw error;
      }
    }
    if (this.#unsentSessions.get(session.id) === session) {
      this.#unsentSessions.delete(session.id);
      if (session.endedAt) {
        await this.#storage.removeSession(session.id);
      }
    }
  }
}
