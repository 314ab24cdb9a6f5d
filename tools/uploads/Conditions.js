import {DEFAULT_SETTINGS} from './constants';

/** The settings and circumstances that decide whether, and what, the queue may send. */
export default class Conditions {
  values = {
    ...DEFAULT_SETTINGS,
    isLoaded: false,
    loadError: null,
    isStarted: false,
    isAuthorized: true,
    hasNetwork: true,
    isWifi: false,
    /** False from a failed health check until one succeeds. */
    isServerReachable: true,
    isAppActive: true,
    isBlockedByCredits: false,
    isStorageFull: false,
  };

  #onChange;

  constructor(onChange) {
    this.#onChange = onChange;
  }

  update(changes) {
    const previous = this.values;
    if (Object.keys(changes).some(name => changes[name] !== previous[name])) {
      this.values = {...previous, ...changes};
      this.#onChange();
    }
  }

  get isRunning() {
    return this.values.isLoaded && this.values.isStarted;
  }

  get isOnline() {
    return this.values.hasNetwork && this.values.isServerReachable;
  }

  /** Small requests, such as hiding a published photo, are made in Offline mode too. */
  get canRequest() {
    return this.isRunning && this.isOnline && this.values.isAuthorized;
  }

  get canUpload() {
    return this.canRequest && this.values.mode === 'live';
  }

  get areOriginalsHeld() {
    return this.values.isWifiOnly && !this.values.isWifi;
  }

  /** The status of a photo that waits for its first upload. */
  get waitingStatus() {
    return this.canUpload && !this.values.isBlockedByCredits
      ? 'queued'
      : 'captured';
  }
}
