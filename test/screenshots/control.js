const {createAccount} = require('../support/api');
const {createGuest} = require('../support/guest');
const {uploadSamplePhotos} = require('./support/samplePhotos');

const PHOTO_PAGE_ROUTE = /\/events\/[^/]+\/photos(\?(?!since).*)?$/;

// Grading takes less time than a screenshot, and does not fail on demand.
const showUnreadyPhotos = page =>
  page.route(PHOTO_PAGE_ROUTE, async route => {
    const response = await route.fetch();
    const json = await response.json();
    Object.assign(json.items[0], {status: 'processing'});
    Object.assign(json.items[1], {status: 'failed', error: 'corrupt_image'});
    await route.fulfill({response, json});
  });

module.exports = async ({openApp, navigate, capture, t}) => {
  const account = await createAccount({credits: 1000});
  const event = await account.createEvent();
  const eventId = event.id;
  const page = await openApp({account});
  const press = (name, role = 'button') =>
    page.getByRole(role, {name}).last().click();
  const waitForText = text => page.getByText(text).last().waitFor();
  const openTab = screen => navigate(page, 'EventDetail', {eventId, screen});

  const captureSwipe = async (name, distance) => {
    const {width, height} = page.viewportSize();
    await page.mouse.move(width / 2, height / 2);
    await page.mouse.down();
    await page.mouse.move(width / 2 + distance, height / 2, {steps: 8});
    await capture(page, name);
    // A release at the start point decides nothing, at any pointer velocity.
    await page.mouse.move(width / 2, height / 2, {steps: 8});
    await page.mouse.up();
  };

  const captureReview = async () => {
    const photos = await uploadSamplePhotos(account, eventId, {count: 2});
    await navigate(page, 'Review', {eventId});
    await waitForText(t('control:review.empty.off'));
    await capture(page, 'review-off');
    await press(t('control:review.switch'), 'switch');
    await capture(page, 'review-empty');
    await press(t('control:review.tabs.requests'), 'tab');
    await capture(page, 'requests-empty');

    const guest = createGuest(event);
    await guest.requestRemoval(photos[0], '');
    await guest.requestRemoval(
      photos[1],
      'I am in the background and would rather not be online. Thank you!',
    );
    await uploadSamplePhotos(account, eventId, {count: 10});
    await waitForText(t('control:requests.noReason'));
    await capture(page, 'requests');

    await press(t('control:review.tabs.photos'), 'tab');
    await capture(page, 'review');
    await captureSwipe('review-swipe-approve', 140);
    await captureSwipe('review-swipe-hide', -140);
    await press(t('control:review.approveAll'));
    await waitForText(t('control:review.approveAllTitle', {count: 10}));
    await capture(page, 'review-approve-all');
    await press(t('actions.cancel'));

    await page.context().setOffline(true);
    await press(t('control:review.hide'));
    await capture(page, 'review-unsaved');
    await page.context().setOffline(false);
    await press(t('actions.retry'));
    await page
      .getByText(t('control:review.unsaved', {count: 1}))
      .waitFor({state: 'hidden'});
    await press(t('actions.back'));
  };

  const captureGallery = async () => {
    await showUnreadyPhotos(page);
    await openTab('Overview');
    await waitForText(t('control:requests.count', {count: 2}));
    await capture(page, 'overview');
    await openTab('Gallery');
    await capture(page, 'gallery');
    await press(t('events:gallery.select'));
    await press(t('events:photo.hidden'), 'checkbox');
    await press(t('events:photo.awaitingReview'), 'checkbox');
    await capture(page, 'selection');
    await press(t('actions.close'));
    for (const state of ['processing', 'failed', 'awaitingReview']) {
      await press(new RegExp(`JPG, ${t(`events:photo.${state}`)}`));
      await capture(page, `viewer-${state}`);
      await press(t('actions.close'));
    }
    await page.unrouteAll({behavior: 'wait'});
  };

  const captureGuestAccess = async () => {
    await navigate(page, 'GuestAccess', {eventId});
    await capture(page, 'access');
    await press(t('events:accessModes.pin'), 'radio');
    await page.getByRole('textbox').last().fill('48');
    await press(t('actions.save'));
    await capture(page, 'access-pin-invalid');
    await page.getByRole('textbox').last().fill('482193');
    await press(t('actions.save'));
    await waitForText('482193');
    await capture(page, 'access-pin');
    await press(t('actions.back'));
    await openTab('Share');
    await capture(page, 'share-pin');

    await navigate(page, 'GuestAccess', {eventId});
    await press(t('events:accessModes.own_photos'), 'radio');
    await capture(page, 'access-own-confirm');
    await press(t('control:ownPhotos.confirm'));
    await capture(page, 'access-own');
    await page
      .getByText(t('control:slideshow.linkHint'))
      .scrollIntoViewIfNeeded();
    await capture(page, 'access-end');
    await navigate(page, 'EventEditor', {eventId});
    await capture(page, 'editor-locked');
  };

  const captureShootingEvent = async () => {
    await press(t('actions.close'));
    await page.addStyleTag({
      content: '[data-testid="cameraControl"] {display: none}',
    });
    await navigate(page, 'ConnectCamera', {eventId});
    await press(t('camera:connect.findCamera'));
    await waitForText(t('camera:counts.ready'));
    await navigate(page, 'Tabs', {screen: 'Events'});
    await waitForText(t('events:list.shootingNow'));
    await capture(page, 'shooting-now');
  };

  await captureReview();
  await captureGallery();
  await captureGuestAccess();
  await captureShootingEvent();
};
