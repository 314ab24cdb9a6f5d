/** Calls `run` every `intervalMs` for as long as `hasWork()` is true. Runs never overlap. */
export default class RepeatingTask {
  #options;
  #timer = null;
  #isRunning = false;
  #isRunRequested = false;

  /**
   * @param {{timers: object, intervalMs: number, hasWork: () => boolean,
   *   run: () => Promise<void>, onError: (error: Error) => void}} options
   */
  constructor(options) {
    this.#options = options;
  }

  /** Starts or cancels the timer to match `hasWork()`. */
  schedule() {
    const {timers, intervalMs, hasWork} = this.#options;
    if (!hasWork()) {
      this.#cancelTimer();
    } else if (this.#timer === null && !this.#isRunning) {
      this.#timer = timers.setTimeout(() => this.runNow(), intervalMs);
    }
  }

  /** Runs at once if there is work, or right after the run in progress. */
  async runNow() {
    const {hasWork, run, onError} = this.#options;
    this.#cancelTimer();
    this.#isRunRequested = true;
    if (this.#isRunning) {
      return;
    }
    this.#isRunning = true;
    while (this.#isRunRequested && hasWork()) {
      this.#isRunRequested = false;
      await run().catch(onError);
    }
    this.#isRunning = false;
    this.schedule();
  }

  #cancelTimer() {
    if (this.#timer !== null) {
      this.#options.timers.clearTimeout(this.#timer);
      this.#timer = null;
    }
  }
}
