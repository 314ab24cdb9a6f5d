import {screen} from '@testing-library/react-native';

import {createAccount} from '../support/api';
import {renderEventDetail} from '../support/eventDetail';
import {press} from '../support/interactions';
import {fakeImageLoader, findSlide} from '../support/slideshow';

// Player.test.js checks the time limit itself, with fake timers.
it('acceptance check 9: a photo that becomes ready is the next slide in the app', async () => {
  fakeImageLoader();
  const account = await createAccount({credits: 10});
  const event = await account.createEvent();
  await account.api.put(`/events/${event.id}/slideshow`, {intervalSec: 3});
  const firstPhoto = await account.uploadPhoto(event.id);
  await renderEventDetail({account, event});
  await press('Slideshow');
  await press('Play');
  await screen.findByRole('button', {name: 'Slideshow controls'});
  await findSlide(firstPhoto);

  const newPhoto = await account.uploadPhoto(event.id);

  expect(await findSlide(newPhoto)).toHaveAccessibleName('New photo');
});
