import {ApiError} from '../../api/errors';

export const POLL_INTERVAL_MS = 30_000;

/**
 * @typedef {import('../../api/schema').components['schemas']['NotificationResponse']} PushMessage
 *
 * @typedef {object} PushService
 * @property {(user: {api: object, userId: string}) => () => void} register
 *   Starts receiving the user's messages. The returned function stops that.
 * @property {(listener: (message: PushMessage) => void) => () => void} onMessage
 *   The returned function removes the listener.
 */

/**
 * A PushService without a vendor: it polls the server's feed while the app runs.
 * The cursor is stored per user, so a restart neither repeats nor misses a message.
 */
export default class PollingPushService {
  #listeners = new Set();
  #services;

  /** @param {{storage: object, timers: object, onError: (error: Error) => void}} services */
  constructor(services) {
    this.#services = services;
  }

  onMessage(listener) {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  register({api, userId}) {
    const {timers, onError} = this.#services;
    const controller = new AbortController();
    const {signal} = controller;
    let timer = null;

    const poll = async () => {
      try {
        await this.#readFeed(api, `notificationCursor.${userId}`, signal);
      } catch (error) {
        // After a failed request, the next poll reads from the same cursor.
        if (!(error instanceof ApiError) && !signal.aborted) {
          onError(error);
        }
      }
      if (!signal.aborted) {
        timer = timers.setTimeout(poll, POLL_INTERVAL_MS);
      }
    };

    poll();
    return () => {
      controller.abort();
      timers.clearTimeout(timer);
    };
  }

  async #readFeed(api, cursorKey, signal) {
    const {storage} = this.#services;
    let page;
    do {
      const since = await storage.getItem(cursorKey);
      page = await api.get('/notifications', {params: {since}, signal});
      for (const message of page.items) {
        this.#listeners.forEach(listener => listener(message));
      }
      if (page.cursor !== since) {
        await storage.setItem(cursorKey, page.cursor);
      }
    } while (page.hasMore);
  }
}
