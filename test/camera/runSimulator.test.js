import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {CAMERA_HOST, createFixture} from './support/createFixture';

const PHOTO_PATH = path.join(__dirname, '../photos/cat.jpg');

let simulator;

const startSimulator = (...commandArguments) => {
  simulator = spawn(
    process.execPath,
    [
      ...['--require', 'tsx/cjs'],
      path.join(__dirname, 'runSimulator.js'),
      ...commandArguments,
    ],
    {env: {...process.env, DEV_HOST: ''}},
  );
};

afterEach(() => simulator.kill());

it('sends the given JPEG to the link when Enter is pressed', async () => {
  startSimulator('--camera', 'nikon', '--port', '0', PHOTO_PATH);
  const [output] = await once(simulator.stdout, 'data');
  const port = Number(/127\.0\.0\.1:(\d+)/.exec(output)[1]);
  const {connect, link, platform, sink} = await createFixture('nikon');
  platform.tcpRoutes.set(`${CAMERA_HOST}:15740`, port);
  await connect();
  const delivery = new Promise(resolve => link.onPhoto(resolve));

  simulator.stdin.write('\n');
  await delivery;

  expect(sink.photos[0].bytes.equals(readFileSync(PHOTO_PATH))).toBe(true);
});

it('names an unknown camera in its error', async () => {
  startSimulator('--camera', 'leica');

  const [output] = await once(simulator.stderr, 'data');

  expect(String(output)).toContain('Unknown camera "leica"');
});
