// Starts the development server and, with --with-app, Expo on the dev entry.
// When one of them exits, the other is stopped.
const {spawn} = require('node:child_process');

const {spawnPython} = require('./python');

const READY_FILE_DESCRIPTOR = 3;
const PREVIEW_PORT = 8081;

const children = [];

const stopChildren = () => children.forEach(child => child.kill());

const superviseChild = child => {
  children.push(child);
  child.on('exit', code => {
    process.exitCode ||= code;
    stopChildren();
  });
};

const startExpo = apiUrl => {
  const {hostname} = new URL(apiUrl);
  console.log(`Preview      http://localhost:${PREVIEW_PORT}\n`);
  const expoArguments = [
    ...['start', 'dev', '--dev-client', '--port', String(PREVIEW_PORT)],
    process.env.DEV_HOST ? '--lan' : '--localhost',
  ];
  superviseChild(
    spawn(
      process.execPath,
      [require.resolve('expo/bin/cli'), ...expoArguments],
      {
        stdio: 'inherit',
        env: {
          ...process.env,
          // Nothing here needs Expo's online services.
          EXPO_OFFLINE: '1',
          EXPO_PUBLIC_API_URL: apiUrl,
          REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
        },
      },
    ),
  );
};

const server = spawnPython(
  ['-m', 'dev.run', '--ready-fd', String(READY_FILE_DESCRIPTOR)],
  {stdio: ['ignore', 'inherit', 'inherit', 'pipe']},
);
superviseChild(server);
if (process.argv.includes('--with-app')) {
  server.stdio[READY_FILE_DESCRIPTOR].once('data', apiUrl =>
    startExpo(String(apiUrl)),
  );
}
process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);
