const {randomUUID} = require('node:crypto');
const sharp = require('sharp');

const {createAccount} = require('../support/api');
const {samplePhotos, uploadSamplePhotos} = require('./support/samplePhotos');

const HOUR_MS = 3_600_000;
const HOURLY_COUNTS = [12, 38, 64, 131, 97, 82, 57];
const EXIF = {
  IFD0: {Make: 'NIKON CORPORATION', Model: 'NIKON Z 6_2'},
  IFD2: {
    LensModel: 'NIKKOR Z 50mm f/1.8 S',
    ExposureTime: '1/250',
    FNumber: '18/10',
    FocalLength: '50/1',
    ISOSpeedRatings: '400',
  },
};

const getTime = hourOffset =>
  new Date(
    (Math.floor(Date.now() / HOUR_MS) + hourOffset) * HOUR_MS,
  ).toISOString();

const fillEvent = async (account, eventId) => {
  const sessionId = randomUUID();
  await account.api.put(`/sessions/${randomUUID()}`, {
    eventId,
    cameraBrand: 'canon',
    cameraModel: 'Canon EOS R6 Mark II',
    transport: 'wifi',
    startedAt: getTime(-5),
    endedAt: getTime(-3.25),
  });
  await account.api.put(`/sessions/${sessionId}`, {
    eventId,
    cameraBrand: 'nikon',
    cameraModel: 'Z 6II',
    transport: 'usb',
    startedAt: getTime(-1),
  });
  const photos = await uploadSamplePhotos(account, eventId, {
    count: 16,
    sessionId,
  });
  await account.api.put(`/photos/${photos[3].id}`, {isHidden: true});
  await account.uploadPhoto(eventId, {
    data: await sharp(samplePhotos[1]).withExif(EXIF).toBuffer(),
  });
};

// A whole evening of uploads cannot be produced in a few seconds.
const showBusyStatistics = page =>
  page.route('**/statistics', async route => {
    const response = await route.fetch();
    const json = {
      ...(await response.json()),
      photoCount: 486,
      uploadedCount: 481,
      pendingCount: 4,
      failedCount: 1,
      guestViewCount: 1092,
      faceSearchCount: 214,
      lineSendCount: 167,
      uploadsPerHour: HOURLY_COUNTS.map((count, index) => ({
        hour: getTime(index + 1 - HOURLY_COUNTS.length),
        count,
      })),
    };
    await route.fulfill({response, json});
  });

module.exports = async ({openApp, navigate, capture, t}) => {
  const account = await createAccount({credits: 1000});
  const event = await account.createEvent({faceSearchEnabled: true});
  const page = await openApp({account});
  const press = (name, role = 'button') =>
    page.getByRole(role, {name}).last().click();
  const openTab = screen =>
    navigate(page, 'EventDetail', {eventId: event.id, screen});

  for (const tab of ['Overview', 'Gallery', 'Sessions']) {
    await openTab(tab);
    await capture(page, `${tab.toLowerCase()}-empty`);
  }

  await fillEvent(account, event.id);
  await showBusyStatistics(page);
  await openTab('Overview');
  await page.getByText('131', {exact: true}).waitFor();
  await capture(page, 'overview');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await capture(page, 'overview-end');
  await page.unrouteAll({behavior: 'wait'});

  await openTab('Sessions');
  await page.getByText('Nikon Z 6II').waitFor();
  await capture(page, 'sessions');
  await press('Nikon Z 6II');
  await capture(page, 'session-photos');
  await press(t('actions.back'));

  await openTab('Gallery');
  await capture(page, 'gallery');
  await press(t('events:export.title'));
  await capture(page, 'export');
  await press(t('actions.close'));
  await press(t('events:gallery.select'));
  await press('DSC_0001', 'checkbox');
  await press('DSC_0005', 'checkbox');
  await capture(page, 'selection');
  await press(t('actions.close'));

  await press('DSC_0001');
  await press(t('events:viewer.setCover'));
  await capture(page, 'viewer');
  await press(t('events:viewer.previous'));
  await press(t('events:viewer.details'));
  await capture(page, 'viewer-details');
  await press(t('actions.close'));
  await press(t('actions.close'));

  await openTab('Share');
  await capture(page, 'share');
  await press(t('events:share.saveQr'));
  await page.getByText(t('events:share.saved')).waitFor();
  await capture(page, 'share-saved');
  await press(t('events:share.disable.label'));
  await capture(page, 'share-confirm');
  await press(t('events:share.disable.label'));
  await page.getByText(t('events:share.saved')).waitFor({state: 'hidden'});
  await capture(page, 'share-disabled');

  await page.context().setOffline(true);
  await openTab('Gallery');
  await press(t('events:sources.ftp'), 'radio');
  await capture(page, 'gallery-error');

  await account.api.delete(`/events/${event.id}`);
  await page.context().setOffline(false);
  await page.getByText(t('events:detail.backToEvents')).waitFor();
  await capture(page, 'deleted');
};
