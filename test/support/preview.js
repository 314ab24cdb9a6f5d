const {spawn} = require('node:child_process');
const {once} = require('node:events');
const net = require('node:net');
const axios = require('axios');

const {getStack, repositoryDirectory} = require('./stack');
const {waitUntil} = require('./waitUntil');

/** Metro compiles the whole app for the first page that it serves. */
const BUNDLE_TIMEOUT_MS = 300_000;

const findFreePort = async () => {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
};

/** Starts Metro on the dev entry, unless PREVIEW_URL names a running one. */
const startPreview = async () => {
  if (process.env.PREVIEW_URL) {
    return {url: process.env.PREVIEW_URL, stop: async () => {}};
  }
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const metro = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      '--localhost',
      '--port',
      port,
    ],
    {
      cwd: repositoryDirectory,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        NODE_ENV: 'development',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exit = once(metro, 'exit');
  const stop = async () => {
    metro.kill();
    await exit;
  };
  try {
    await waitUntil(() => axios.get(`${url}/status`).catch(() => null));
  } catch (error) {
    await stop();
    throw error;
  }
  return {url, stop};
};

const storeSession = ({token, user}) => {
  if (!sessionStorage.getItem('isSessionStored')) {
    sessionStorage.setItem('isSessionStored', 'true');
    localStorage.setItem('auth.token', token);
    localStorage.setItem('auth.user', JSON.stringify(user));
  }
};

/** Opens the app in a new page of `context`, signed in as `account` if given. */
const openPreview = async (context, previewUrl, {account} = {}) => {
  const page = await context.newPage();
  // Keeps Fast Refresh from reloading the page when a source file changes.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  if (account) {
    await page.addInitScript(storeSession, {
      token: account.token,
      user: account.user,
    });
  }
  await page.goto(`${previewUrl}/?api=${getStack().apiUrl}`, {
    timeout: BUNDLE_TIMEOUT_MS,
  });
  await page.waitForFunction(() =>
    globalThis.shutterbeam?.navigationRef.isReady(),
  );
  return page;
};

const navigatePreview = (page, routeName, params) =>
  page.evaluate(
    route => globalThis.shutterbeam.navigationRef.navigate(...route),
    [routeName, params],
  );

module.exports = {
  BUNDLE_TIMEOUT_MS,
  navigatePreview,
  openPreview,
  startPreview,
};
