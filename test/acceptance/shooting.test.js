import {screen} from '@testing-library/react-native';

import {press} from '../support/interactions';
import {
  expectThumbnails,
  openConnectCamera,
  startShooting,
} from '../support/shooting';

it('acceptance check 2: USB is hidden for Canon and shown for Nikon', async () => {
  await openConnectCamera();

  await press('Canon', 'radio');
  expect(screen.getByRole('radio', {name: 'WiFi'})).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {name: 'USB'})).not.toBeOnTheScreen();

  await press('Nikon', 'radio');
  expect(screen.getByRole('radio', {name: 'USB'})).toBeOnTheScreen();
});

it('acceptance check 3: three live shots become ready and take the balance from 10 to 7', async () => {
  const {account, takePhotos} = await startShooting({credits: 10});
  expect(screen.getByRole('radio', {name: 'Live'})).toBeChecked();

  await takePhotos(3);

  await expectThumbnails(3, 'Ready');
  expect(await screen.findByText('7 credits')).toBeOnTheScreen();
  expect(await account.api.get('/credits')).toMatchObject({balance: 7});
});

it('acceptance check 4: shots in airplane mode stay captured and become ready when the network returns', async () => {
  const {account, event, setOnline, takePhotos} = await startShooting();
  await setOnline(false);

  await takePhotos(2);
  await expectThumbnails(2, 'Captured');
  expect(await account.api.get(`/events/${event.id}`)).toMatchObject({
    photoCount: 0,
  });

  await setOnline(true);
  await expectThumbnails(2, 'Ready');
});

it('acceptance check 5: with a balance of 0 a shot stays captured and the credits banner appears', async () => {
  const {account, event, takePhotos} = await startShooting({credits: 0});

  await takePhotos(1);

  expect(await screen.findByText('Out of credits')).toBeOnTheScreen();
  await expectThumbnails(1, 'Captured');
  expect(await account.api.get(`/events/${event.id}/photos`)).toMatchObject({
    items: [],
  });
});
