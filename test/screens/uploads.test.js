import {act, screen, waitFor} from '@testing-library/react-native';

import {createAccount, createJpeg} from '../support/api';
import {press} from '../support/interactions';
import {navigate, renderApp} from '../support/renderApp';

const NOT_AN_IMAGE = Buffer.from('not an image');

/** Opens an event's gallery on a phone with no network, and imports `selection` there. */
const importOffline = async (selection, {credits = 10} = {}) => {
  const account = await createAccount({credits});
  const event = await account.createEvent();
  const params = {eventId: event.id};
  const app = await renderApp({account, route: 'EventDetail', params});
  await press(/Gallery/);
  await screen.findByText('No photos yet');
  await app.setOnline(false);
  app.services.importPicker.selection = selection;
  await press('Import');
  await press('Files');
  await screen.findByText(/added to the upload queue/);
  return {account, event, ...app};
};

const createSelection = async () => [
  {fileName: 'IMG_1.JPG', data: await createJpeg()},
];

const listServerPhotos = async (account, eventId) =>
  (await account.api.get(`/events/${eventId}/photos`)).items;

const waitForServerPhoto = (account, eventId, expected) =>
  waitFor(async () =>
    expect(await listServerPhotos(account, eventId)).toMatchObject([expected]),
  );

it('says so when nothing is waiting', async () => {
  await renderApp({account: await createAccount(), route: 'Uploads'});

  expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
});

it('lists an offline import with what it is waiting for, also after a restart', async () => {
  const {restart} = await importOffline(await createSelection());
  await restart();
  await navigate('Uploads');

  expect(await screen.findByText('IMG_1.JPG')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
});

it('uploads an import that was hidden offline as hidden', async () => {
  const {account, event, setOnline} = await importOffline(
    await createSelection(),
  );
  await navigate('Uploads', {eventId: event.id});
  await press('Hide IMG_1.JPG from guests');
  await setOnline(true);

  await waitForServerPhoto(account, event.id, {
    source: 'import',
    isHidden: true,
  });
});

it('links to Credits when photos wait for them', async () => {
  const {setOnline} = await importOffline(await createSelection(), {
    credits: 0,
  });
  await navigate('Uploads');
  await setOnline(true);
  await screen.findByText('Waiting for credits');
  await press('Add credits');

  expect(
    await screen.findByRole('heading', {name: 'Credits'}),
  ).toBeOnTheScreen();
});

describe('a refused file', () => {
  beforeEach(async () => {
    const {event, setOnline} = await importOffline([
      {fileName: 'notes.jpg', data: NOT_AN_IMAGE},
    ]);
    await navigate('Uploads', {eventId: event.id, filter: 'failed'});
    await setOnline(true);
  });

  it('is listed with the reason', async () => {
    expect(
      await screen.findByText(/isn’t a JPEG, HEIF or PNG/),
    ).toBeOnTheScreen();
  });

  it('can be discarded after a confirmation', async () => {
    await press('Discard notes.jpg');
    await press('Discard');

    expect(await screen.findByText('No failed photos')).toBeOnTheScreen();
  });
});

describe('a photo that failed on the server and is not on the phone', () => {
  let account;
  let event;

  beforeEach(async () => {
    account = await createAccount({credits: 10});
    event = await account.createEvent();
    // A Huffman table with too many codes passes the upload's checks and fails in grading.
    const data = await createJpeg();
    const tableIndex = data.indexOf(Buffer.from([0xff, 0xc4]));
    data.fill(0xff, tableIndex + 5, tableIndex + 21);
    await account.uploadPhoto(event.id, {data, fileName: 'FTP_1.JPG'});
    const params = {eventId: event.id, filter: 'failed'};
    await renderApp({account, route: 'Uploads', params});
  });

  it('is listed with the reason', async () => {
    expect(await screen.findByText(/damaged or incomplete/)).toBeOnTheScreen();
  });

  it('is handed back to the server by Retry', async () => {
    const changesPath = `/events/${event.id}/photos?since=`;
    const {cursor} = await account.api.get(`${changesPath}0`);
    await press('Retry FTP_1.JPG');

    await waitFor(async () =>
      expect((await account.api.get(changesPath + cursor)).items).toHaveLength(
        1,
      ),
    );
  });

  it('can be deleted after a confirmation', async () => {
    await press('Delete FTP_1.JPG');
    await press('Delete');

    expect(await screen.findByText('No failed photos')).toBeOnTheScreen();
  });
});

it('uploads a failed photo after Retry all', async () => {
  const {account, event, services, setOnline} = await importOffline(
    await createSelection(),
  );
  // The file is unavailable for one attempt, which fails the photo at once.
  jest.spyOn(services.files, 'getSize').mockResolvedValueOnce(null);
  await navigate('Uploads', {filter: 'failed'});
  await setOnline(true);
  await press('Retry all');

  await waitForServerPhoto(account, event.id, {status: 'ready'});
});

it('moves the photos of a deleted event to the chosen event', async () => {
  const {account, event, setOnline} = await importOffline(
    await createSelection(),
  );
  const otherEvent = await account.createEvent({name: 'Autumn Fair'});
  await account.api.delete(`/events/${event.id}`);
  await navigate('Uploads', {filter: 'failed'});
  await setOnline(true);
  await press('Move to event');
  await press('Autumn Fair');

  await waitForServerPhoto(account, otherEvent.id, {status: 'ready'});
});

it('holds originals on mobile data once that is switched on in Settings', async () => {
  const {services, setOnline} = await importOffline(await createSelection());
  await navigate('Tabs', {screen: 'Settings'});
  await press('Originals on WiFi only', 'switch');
  await press(/Photos on this phone/);
  await act(async () => services.network.setWifi(false));
  await setOnline(true);

  expect(await screen.findByText(/Original waits for WiFi/)).toBeOnTheScreen();
});

it('says that a photo waits for WiFi when the phone cannot make its preview', async () => {
  const {services, setOnline} = await importOffline([
    {fileName: 'notes.jpg', data: NOT_AN_IMAGE},
  ]);
  await navigate('Tabs', {screen: 'Settings'});
  await press('Originals on WiFi only', 'switch');
  await press(/Photos on this phone/);
  await act(async () => services.network.setWifi(false));
  await setOnline(true);

  expect(await screen.findByText('Waiting for WiFi')).toBeOnTheScreen();
});
