/** Weight that earlier samples keep each time a transfer completes. */
const DECAY = 0.6;

/**
 * Measures the uplink from completed transfers. Progress events would overstate it, because
 * they count bytes that are still in socket buffers. Concurrent transfers share the link, so
 * each is charged its share of the elapsed time.
 */
export default class RateEstimator {
  #activeCount = 0;
  /** Integral of 1 / activeCount over time. */
  #sharedClockMs = 0;
  #updatedAt = 0;
  #byteCount = 0;
  #durationMs = 0;

  /** Returns null until a transfer has completed. */
  getBytesPerMs() {
    return this.#byteCount > 0
      ? this.#byteCount / Math.max(this.#durationMs, 1)
      : null;
  }

  reset() {
    this.#byteCount = 0;
    this.#durationMs = 0;
  }

  /** Runs `transfer`, and takes it as a sample of `byteCount` bytes if it succeeds. */
  async measureTransfer(byteCount, transfer) {
    const startMs = this.#advanceClock();
    this.#activeCount += 1;
    try {
      const result = await transfer();
      const shareMs = this.#advanceClock() - startMs;
      this.#byteCount = this.#byteCount * DECAY + byteCount;
      this.#durationMs = this.#durationMs * DECAY + shareMs;
      return result;
    } finally {
      this.#advanceClock();
      this.#activeCount -= 1;
    }
  }

  #advanceClock() {
    const now = Date.now();
    if (this.#activeCount > 0) {
      this.#sharedClockMs += (now - this.#updatedAt) / this.#activeCount;
    }
    this.#updatedAt = now;
    return this.#sharedClockMs;
  }
}
