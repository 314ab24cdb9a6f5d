// gphoto2 is an independent PTP/IP client, so it checks that the simulator speaks the real protocol.

import {mkdtemp, readdir, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  CanonOperation,
  NikonOperation,
  SonyOperation,
} from '../../modules/camera-link/src/ptp/codes';
import {createSimulatedCamera} from './simulator/createSimulatedCamera';
import {PtpIpServer} from './simulator/PtpIpServer';
import {createPhotoBytes, hashBytes} from './support/photos';
import {runGphoto2} from './support/runGphoto2';

const describeWithGphoto2 =
  process.env.TEST_WITH_GPHOTO2 === '1' ? describe : describe.skip;
/** gphoto2 discards what its first polls report. */
const POLL_COUNT_BEFORE_SHOT = 8;

describeWithGphoto2('gphoto2', () => {
  let directory;
  let server;

  beforeEach(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'shutterbeam-gphoto2-'));
  });

  afterEach(async () => {
    await server.close();
    await rm(directory, {recursive: true});
  });

  it.each([
    ['canon', CanonOperation.GET_EVENT],
    ['nikon', NikonOperation.GET_EVENT_EXTENDED],
    ['sony-remote', SonyOperation.GET_ALL_PROPERTIES],
  ])(
    'downloads a new shot from the %s simulator',
    async (profile, pollCode) => {
      const camera = createSimulatedCamera(profile);
      const bytes = createPhotoBytes(profile, 2_500_000);
      const handlePoll = camera.handlers.get(pollCode);
      let pollCount = 0;
      camera.handlers.set(pollCode, request => {
        if (++pollCount === POLL_COUNT_BEFORE_SHOT) {
          camera.takePhoto(bytes);
        }
        return handlePoll(request);
      });
      server = await new PtpIpServer(camera).listen();

      await runGphoto2(directory, server.port, [
        '--wait-event-and-download=FILEADDED',
        '--keep',
      ]);

      const names = (await readdir(directory)).filter(name =>
        /jpg$/i.test(name),
      );
      expect(names).toHaveLength(1);
      expect(hashBytes(await readFile(path.join(directory, names[0])))).toBe(
        hashBytes(bytes),
      );
    },
  );
});
