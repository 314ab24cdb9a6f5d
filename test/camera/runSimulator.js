// A camera for a development build: `npm run camera:simulator -- --help`.

import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import readline from 'node:readline';
import {parseArgs} from 'node:util';
import {Port} from '../../modules/camera-link/src/constants';
import {
  createSimulatedCamera,
  PROFILES,
} from './simulator/createSimulatedCamera';
import {PtpIpServer} from './simulator/PtpIpServer';

const USAGE = `Usage: npm run camera:simulator -- [options] [JPEG files or directories]

  --camera NAME       ${Object.keys(PROFILES).join(', ')} (default canon)
  --port NUMBER       default ${Port.PTP_IP}
  --interval SECONDS  also take a photo at this interval

Listens on DEV_HOST, or on 127.0.0.1.`;
const COMMANDS =
  'Enter: take a photo. A number: take that many. d: drop or restore the link. Ctrl-C: quit.';
const MAX_BURST_SIZE = 1000;
const SAMPLE_DIRECTORY = path.join(__dirname, '../photos');

const listJpegPaths = inputPath =>
  (statSync(inputPath).isDirectory()
    ? readdirSync(inputPath).map(name => path.join(inputPath, name))
    : [inputPath]
  ).filter(filePath => /\.jpe?g$/i.test(filePath));

const readOptions = () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      camera: {type: 'string', default: 'canon'},
      port: {type: 'string', default: String(Port.PTP_IP)},
      interval: {type: 'string'},
      help: {type: 'boolean'},
    },
  });
  const photoPaths = (
    positionals.length > 0 ? positionals : [SAMPLE_DIRECTORY]
  ).flatMap(listJpegPaths);
  if (!Object.hasOwn(PROFILES, values.camera)) {
    throw new Error(`Unknown camera "${values.camera}".\n\n${USAGE}`);
  }
  if (values.interval !== undefined && !(Number(values.interval) > 0)) {
    throw new Error(
      `--interval "${values.interval}" is not a positive number.`,
    );
  }
  if (photoPaths.length === 0) {
    throw new Error(`No JPEG file in ${positionals.join(', ')}.`);
  }
  return {...values, photoPaths};
};

const runSimulator = async () => {
  const options = readOptions();
  if (options.help) {
    console.log(USAGE);
    return;
  }
  const photos = options.photoPaths.map(filePath => readFileSync(filePath));
  const host = process.env.DEV_HOST || '127.0.0.1';
  // Replayed EXIF times repeat, so only a new name keeps a shot distinct from an earlier run's.
  const camera = createSimulatedCamera(options.camera, {
    firstShotNumber: Math.floor(Date.now() / 100) % 10 ** 9,
  });
  const server = await new PtpIpServer(camera).listen({
    host,
    port: Number(options.port),
  });
  let shotCount = 0;
  const takePhoto = () =>
    console.log(camera.takePhoto(photos[shotCount++ % photos.length]));
  const toggleLink = () => {
    const isUp = server.pairingBehavior === 'accept';
    server.pairingBehavior = isUp ? 'offline' : 'accept';
    server.dropConnection();
    console.log(isUp ? 'Link dropped.' : 'Link restored.');
  };

  console.log(`${camera.options.model} listens on ${host}:${server.port}`);
  console.log(COMMANDS);
  if (options.interval) {
    setInterval(takePhoto, Number(options.interval) * 1000);
  }
  readline.createInterface({input: process.stdin}).on('line', line => {
    const command = line.trim().toLowerCase() || '1';
    if (command === 'd') {
      toggleLink();
    } else if (/^\d+$/.test(command) && Number(command) <= MAX_BURST_SIZE) {
      Array.from({length: Number(command)}).forEach(takePhoto);
    } else {
      console.log(COMMANDS);
    }
  });
};

runSimulator().catch(error => {
  console.error(error.message);
  process.exit(1);
});
