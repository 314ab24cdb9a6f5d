/** Looks the globals up on each call, so that Jest's fake timers apply. */
export const systemTimers = {
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: timerId => clearTimeout(timerId),
};
