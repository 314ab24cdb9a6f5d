import ReconnectingWebSocket from 'partysocket/ws';

// The server closes with this code when the link, PIN or token stops working.
const ACCESS_ENDED_CODE = 4403;

/**
 * Follows an event's changes, and catches up after every reconnection.
 * docs/guests.md lists the messages.
 *
 * @param {object} options
 * @param {string} options.eventPath
 * @param {number} options.revision The revision of the photos that the page has.
 * @param {string} [options.token] The slideshow token.
 * @param {(message: object) => void} options.onMessage
 * @param {(isConnected: boolean) => void} options.onConnectionChange
 */
export const openLiveSocket = ({
  eventPath,
  revision,
  token,
  onMessage,
  onConnectionChange,
}) => {
  let since = revision;

  const createUrl = () => {
    const url = new URL(`${eventPath}/live`, location.href);
    url.protocol = url.protocol.replace('http', 'ws');
    url.search = new URLSearchParams({since, ...(token && {token})});
    return url.href;
  };

  const socket = new ReconnectingWebSocket(createUrl, [], {
    // The jitter spreads a crowd's reconnections after a server restart.
    minReconnectionDelay: 1000 + Math.random() * 2000,
    connectionTimeout: 10_000,
  });
  socket.addEventListener('open', () => onConnectionChange(true));
  socket.addEventListener('message', event => {
    const message = JSON.parse(event.data);
    since = message.revision ?? since;
    onMessage(message);
  });
  socket.addEventListener('close', event => {
    if (event.code === ACCESS_ENDED_CODE) {
      socket.close();
      location.reload();
    } else {
      onConnectionChange(false);
    }
  });

  // A socket can die without a close event when the network changes or the phone sleeps.
  window.addEventListener('offline', () => socket.reconnect());
  window.addEventListener('online', () => socket.reconnect());
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) {
      socket.reconnect();
    }
  });
  return socket;
};
