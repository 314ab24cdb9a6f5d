import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {createAccount, createJpeg} from '../support/api';
import {openPhoto, renderEventDetail} from '../support/eventDetail';
import {createGuest} from '../support/guest';
import {press} from '../support/interactions';
import {renderApp} from '../support/renderApp';
import {waitUntil} from '../support/waitUntil';

const PAGE_SIZE = 60;

let account;
let event;
let guest;

const setReview = reviewEnabled =>
  account.api.put(`/events/${event.id}`, {reviewEnabled});
const uploadPhoto = (fileName, fields) =>
  account.uploadPhoto(event.id, {fileName, ...fields});
const renderReview = tab =>
  renderApp({account, route: 'Review', params: {eventId: event.id, tab}});
const waitUntilHidden = photo =>
  waitUntil(
    async () => (await account.api.get(`/photos/${photo.id}`)).isHidden,
  );

const expectGuestPhotos = photos =>
  waitFor(async () =>
    expect(await guest.listPhotoIds()).toEqual(photos.map(({id}) => id)),
  );

/** Waits until the photo is the current one, and lets its image load. */
const displayPhoto = async fileName => {
  const image = await screen.findByLabelText(fileName);
  await act(async () => fireEvent(image, 'load', {nativeEvent: {}}));
};

const swipePhoto = (fileName, translationX) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(`${fileName} swipe`), [
      {translationX},
    ]),
  );

beforeEach(async () => {
  account = await createAccount({credits: 1000});
  event = await account.createEvent();
  guest = createGuest(event);
});

describe('the review switch', () => {
  it('keeps new photos from guests once it is on', async () => {
    await renderReview();

    await press('Review before publishing', 'switch');
    await waitUntil(
      async () => (await account.api.get(`/events/${event.id}`)).reviewEnabled,
    );
    await uploadPhoto('A.JPG');

    expect(await screen.findByLabelText('A.JPG')).toBeOnTheScreen();
    expect(await guest.listPhotoIds()).toEqual([]);
  });

  it('returns to off when it cannot be saved', async () => {
    const {setOnline} = await renderReview();
    await screen.findByText('Nothing to review');
    await setOnline(false);

    await press('Review before publishing', 'switch');

    await screen.findAllByText('Can’t reach Shutterbeam.');
    expect(await screen.findByRole('switch', {checked: false})).toBeVisible();
  });
});

describe('a photo that awaits review', () => {
  let photo;

  const openReview = async () => {
    const app = await renderReview();
    await displayPhoto('A.JPG');
    return app;
  };

  beforeEach(async () => {
    await setReview(true);
    photo = await uploadPhoto('A.JPG');
  });

  it('is published by Approve', async () => {
    await openReview();

    await press('Approve');

    await expectGuestPhotos([photo]);
  });

  it('is published by a swipe to the right', async () => {
    await openReview();

    await swipePhoto('A.JPG', 200);

    await expectGuestPhotos([photo]);
  });

  it('is hidden by a swipe to the left', async () => {
    await openReview();

    await swipePhoto('A.JPG', -200);

    await waitUntilHidden(photo);
    expect(await guest.listPhotoIds()).toEqual([]);
  });

  it('cannot be approved before its image is displayed', async () => {
    await renderReview();

    expect(await screen.findByRole('button', {name: 'Approve'})).toBeDisabled();
  });

  it('leaves the guests’ gallery when its approval is undone', async () => {
    await openReview();
    await press('Approve');
    await expectGuestPhotos([photo]);

    await press('Undo');

    await expectGuestPhotos([]);
    expect(await screen.findByLabelText('A.JPG')).toBeOnTheScreen();
  });

  it('can be approved after its hiding is undone', async () => {
    await openReview();
    await press('Hide');
    await press('Undo');
    await displayPhoto('A.JPG');

    await press('Approve');

    await expectGuestPhotos([photo]);
  });

  it('stays in front when a newer photo arrives', async () => {
    await openReview();

    await uploadPhoto('B.JPG');

    await screen.findAllByText('Waiting · 2');
    expect(screen.getByLabelText('A.JPG')).toBeOnTheScreen();
  });

  it('keeps a decision made offline until Retry saves it', async () => {
    const {setOnline} = await openReview();
    await setOnline(false);
    await press('Approve');
    await screen.findByText('1 decision not saved');
    await setOnline(true);

    await press('Retry');

    await expectGuestPhotos([photo]);
  });

  it('asks before the screen closes with its decision unsaved', async () => {
    const {setOnline} = await openReview();
    await setOnline(false);
    await press('Approve');
    await screen.findByText('1 decision not saved');

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('reports a decision that fails after the screen has closed', async () => {
    const {setOnline} = await openReview();
    await setOnline(false);

    // Both presses precede the failure of the request.
    fireEvent.press(screen.getByRole('button', {name: 'Approve'}));
    fireEvent.press(screen.getByRole('button', {name: 'Back'}));

    expect(
      await screen.findByText('Your decision on A.JPG wasn’t saved.'),
    ).toBeOnTheScreen();
  });

  it('is not published by Approve all while its hiding is unsaved', async () => {
    await uploadPhoto('OLDER.JPG', {takenAt: '2020-01-01T00:00:00Z'});
    const {setOnline} = await openReview();
    await setOnline(false);

    await press('Hide');

    await screen.findByText('1 decision not saved');
    expect(screen.getByRole('button', {name: 'Approve all'})).toBeDisabled();
  });

  it('is published by Approve all without one that arrives later', async () => {
    await openReview();
    await press('Approve all');
    await screen.findByText('Publish 1 photo?');
    await uploadPhoto('B.JPG');

    await press('Publish');

    await screen.findByText('Photo published');
    expect(await guest.listPhotoIds()).toEqual([photo.id]);
  });

  it('is counted by Approve all beyond the first page', async () => {
    const data = await createJpeg({width: 32, height: 32});
    await Promise.all(
      Array.from({length: PAGE_SIZE}, () =>
        account.uploadPhoto(event.id, {data}),
      ),
    );
    await renderReview();

    await press('Approve all');

    expect(await screen.findByText('Publish 61 photos?')).toBeOnTheScreen();
  });

  it('is counted on the Overview', async () => {
    await renderEventDetail({account, event});

    expect(await screen.findByText('1 photo awaits review')).toBeOnTheScreen();
  });

  it('is marked in the gallery and approved from the viewer', async () => {
    await renderEventDetail({account, event, tab: 'Gallery'});
    await openPhoto('A.JPG, Awaiting review');

    await press('Approve');

    await expectGuestPhotos([photo]);
  });
});

describe('a removal request', () => {
  let photo;

  beforeEach(async () => {
    photo = await uploadPhoto('A.JPG');
    await guest.requestRemoval(photo, 'My eyes are closed.');
  });

  it('opens from its count on the Overview', async () => {
    await renderEventDetail({account, event});
    await screen.findByText('1 removal request');

    await press('View');

    expect(await screen.findByText('My eyes are closed.')).toBeOnTheScreen();
  });

  it('hides its photo with one tap', async () => {
    await renderReview('requests');

    await press('Hide photo');

    await screen.findByText('No removal requests');
    expect(await guest.listPhotoIds()).toEqual([]);
  });

  it('publishes its photo again on Undo', async () => {
    await renderReview('requests');
    await press('Hide photo');

    await press('Undo');

    await expectGuestPhotos([photo]);
  });

  it('leaves its photo published when it is dismissed', async () => {
    await renderReview('requests');

    await press('Dismiss');

    await screen.findByText('No removal requests');
    expect(await guest.listPhotoIds()).toEqual([photo.id]);
  });
});

describe('a selection in the gallery', () => {
  const selectPhotos = async names => {
    await renderEventDetail({account, event, tab: 'Gallery'});
    await press('Select photos');
    for (const name of names) {
      await press(name, 'checkbox');
    }
  };

  it('is hidden from guests', async () => {
    await uploadPhoto('A.JPG');
    await uploadPhoto('B.JPG');
    const unselectedPhoto = await uploadPhoto('C.JPG');
    await selectPhotos(['A.JPG', 'B.JPG']);

    await press('Hide');

    await screen.findByRole('button', {name: 'A.JPG, Hidden from guests'});
    expect(await guest.listPhotoIds()).toEqual([unselectedPhoto.id]);
  });

  it('is unhidden', async () => {
    const photo = await uploadPhoto('A.JPG', {isHidden: true});
    await selectPhotos(['A.JPG, Hidden from guests']);

    await press('Unhide');

    await screen.findByText('Photo no longer hidden');
    expect(await guest.listPhotoIds()).toEqual([photo.id]);
  });
});
