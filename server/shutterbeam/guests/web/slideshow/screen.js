/** What makes a browser a venue screen: full screen, the wake lock and idle controls. */

const IDLE_DELAY_MS = 4000;

export const setPressed = (button, isPressed) =>
  button.setAttribute('aria-pressed', isPressed);

export const initializeFullscreen = button => {
  // An iPhone has no Fullscreen API.
  button.hidden = !document.fullscreenEnabled;
  button.addEventListener('click', () =>
    document.fullscreenElement
      ? document.exitFullscreen()
      : document.documentElement.requestFullscreen(),
  );
  document.addEventListener('fullscreenchange', () =>
    setPressed(button, document.fullscreenElement !== null),
  );
};

export const keepScreenAwake = () => {
  // The API needs HTTPS, and the browser may refuse; the slideshow plays anyway.
  const requestLock = () =>
    navigator.wakeLock?.request('screen').catch(() => {});
  requestLock();
  // A browser releases the lock of a hidden page, and Safari may need a gesture.
  document.addEventListener('visibilitychange', requestLock);
  document.addEventListener('click', requestLock, {once: true});
};

/** Gives `element` the class `idle` while there is no pointer or key input. */
export const trackIdleness = element => {
  let timer;
  const restartTimer = () => {
    element.classList.remove('idle');
    clearTimeout(timer);
    timer = setTimeout(() => element.classList.add('idle'), IDLE_DELAY_MS);
  };
  for (const type of ['pointermove', 'click', 'keydown']) {
    document.addEventListener(type, restartTimer);
  }
  restartTimer();
};
