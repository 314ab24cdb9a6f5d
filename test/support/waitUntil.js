const {setTimeout} = require('node:timers/promises');

const POLL_INTERVAL_MS = 100;

/** Polls `getResult` until it resolves to a truthy value, and returns that. */
const waitUntil = async (getResult, {timeout = 60_000} = {}) => {
  const deadline = performance.now() + timeout;
  while (performance.now() < deadline) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Still falsy after ${timeout} ms: ${getResult}`);
};

module.exports = {waitUntil};
