import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {createFixture} from '../camera/support/createFixture';
import {hashBytes} from '../camera/support/photos';
import {createAccount, createJpeg} from '../support/api';
import {getStack} from '../support/stack';
import {waitUntil} from '../support/waitUntil';
import {startNodeQueue} from '../uploads/support/startNodeQueue';

const COLORS = ['#C0392B', '#27AE60', '#2980B9'];

let directory;
let queue;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'shutterbeam-camera-'));
});

afterEach(async () => {
  await queue.stop();
  await rm(directory, {recursive: true, maxRetries: 3});
});

it('takes the shots of a Canon through a cut link, the queue and the server to ready', async () => {
  const account = await createAccount({credits: 10});
  const event = await account.createEvent();
  const baseUrl = getStack().apiUrl;
  ({queue} = await startNodeQueue({account, baseUrl, directory}));
  queue.setNetwork({isOnline: true, isWifi: true});
  const {camera, connect, endpoint} = await createFixture('canon');
  await connect({
    createFile: photo => queue.createFile({...photo, eventId: event.id}),
  });
  const shots = await Promise.all(COLORS.map(color => createJpeg({color})));

  endpoint.faults.cutAfter(shots[0].length * 2);
  const fileNames = shots.map(bytes => camera.takePhoto(bytes));
  const photos = await waitUntil(async () => {
    const {items} = await account.api.get(`/events/${event.id}/photos`);
    const readyPhotos = items.filter(({status}) => status === 'ready');
    return readyPhotos.length === shots.length && readyPhotos;
  });

  const originals = await Promise.all(
    fileNames.map(name => {
      const {id} = photos.find(({fileName}) => fileName === name);
      return account.api.get(`/photos/${id}/original`, {
        responseType: 'arraybuffer',
      });
    }),
  );
  expect(originals.map(hashBytes)).toEqual(shots.map(hashBytes));
  expect(endpoint.faults.cutCount).toBe(1);
  expect(await account.api.get('/credits')).toMatchObject({balance: 7});
});
