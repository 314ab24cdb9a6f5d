const {createAccount} = require('../support/api');
const {createLargeJpeg} = require('../support/createLargeJpeg');

const UPLOAD_ROUTE = /\/events\/[^/]+\/photos$/;
const SLOW_UPLOAD_BYTES_PER_SECOND = 15_000;

const getDate = dayOffset =>
  new Date(Date.now() + dayOffset * 86_400_000).toISOString().slice(0, 10);

module.exports = async ({openApp, navigate, capture, t}) => {
  let page;

  const openPhone = async account => {
    page = await openApp({account});
    await page.addStyleTag({
      content: '[data-testid="cameraControl"] {display: none}',
    });
    await navigate(page, 'Tabs', {screen: 'Shoot'});
  };
  const press = (name, role = 'button') =>
    page.getByRole(role, {name}).last().click();
  const waitForText = text => page.getByText(text).last().waitFor();
  const waitForCount = (key, count) =>
    page.getByLabel(`${t(`camera:counts.${key}`)}: ${count}`).waitFor();
  const callCamera = (methodName, ...values) =>
    page.evaluate(
      async ([name, parameters]) => {
        await globalThis.shutterbeam.services.cameraLink[name](...parameters);
      },
      [methodName, values],
    );
  const takePhotos = async count => {
    for (let index = 0; index < count; index += 1) {
      await callCamera('takePhoto');
    }
  };
  const findCamera = () => press(t('camera:connect.findCamera'));

  const captureProgress = async (name, status, details) => {
    await callCamera('holdNextConnect', status, details);
    await findCamera();
    await capture(page, name);
    await press(t('actions.cancel'));
  };

  const captureFailure = async (errorCode, brand, transport) => {
    await press(t(`camera:brands.${brand}`), 'radio');
    await press(t(`camera:transports.${transport}`), 'radio');
    await callCamera('failNextConnect', errorCode);
    await findCamera();
    await capture(page, `failure-${errorCode}`);
  };

  const captureConnectCamera = async () => {
    await capture(page, 'connect');
    await press(t('camera:brands.nikon'), 'radio');
    await press(t('camera:transports.hotspot'), 'radio');
    await captureProgress('searching', 'searching');
    await captureProgress('pairing', 'pairing', {pairingCode: '4821'});
    await captureProgress('indexing', 'indexing', {
      indexProgress: {indexedCount: 640, totalCount: 1000},
    });
    await captureFailure('local_network_denied', 'canon', 'wifi');
    await captureFailure('wrong_usb_mode', 'sony', 'usb');
    await captureFailure('cannot_save_to_card', 'sony', 'wifi');
    await captureFailure('not_found', 'nikon', 'wifi');
    await press(t('camera:address.open'));
    await page.getByLabel(t('camera:address.label')).fill('192.168.1');
    await press(t('camera:connect.connect'));
    await capture(page, 'address');
    await press(t('actions.close'));
  };

  const captureSlowUpload = async () => {
    const devTools = await page.context().newCDPSession(page);
    const limitUploadRate = uploadThroughput =>
      devTools.send('Network.emulateNetworkConditions', {
        offline: false,
        latency: 0,
        downloadThroughput: -1,
        uploadThroughput,
      });
    await devTools.send('Network.enable');
    await limitUploadRate(SLOW_UPLOAD_BYTES_PER_SECOND);
    await takePhotos(1);
    await waitForText(/DSC_0020 · [4-9]\d%/);
    await capture(page, 'shoot-uploading');
    await limitUploadRate(-1);
    await waitForCount('ready', 19);
  };

  const captureUploads = async () => {
    await capture(page, 'shoot-empty');
    await takePhotos(12);
    await waitForCount('ready', 12);
    await page.route(UPLOAD_ROUTE, route =>
      route.fulfill({
        status: 422,
        headers: {'Access-Control-Allow-Origin': '*'},
        json: {code: 'corrupt_image'},
      }),
    );
    await takePhotos(1);
    await waitForCount('failed', 1);
    await capture(page, 'shoot-failed');
    await page.unroute(UPLOAD_ROUTE);
    await takePhotos(2);
    await waitForCount('ready', 14);

    const heldRoutes = [];
    await page.route(UPLOAD_ROUTE, route => heldRoutes.push(route));
    await takePhotos(4);
    await waitForCount('waiting', 1);
    await capture(page, 'shoot-live');
    await Promise.all(heldRoutes.map(route => route.continue()));
    await page.unroute(UPLOAD_ROUTE);
    await waitForCount('ready', 18);

    await captureSlowUpload();

    await press(/DSC_0015/);
    await press(t('camera:photo.hideLabel'));
    await capture(page, 'shoot-hidden');
    await press(t('camera:photo.showLatest'));
  };

  const captureNotices = async () => {
    await callCamera('takePhoto', {format: 'raw'});
    await waitForText(t('camera:warnings.raw_only.title'));
    await capture(page, 'shoot-raw-only');
    await callCamera('offerMissedPhotos', 37);
    await waitForText(t('camera:missed.fetch', {count: 37}));
    await capture(page, 'shoot-missed-photos');
    await press(t('camera:missed.skip'));
    await press(t('camera:missed.skipConfirm'));
    await press(t('camera:mode.offline'), 'radio');
    await takePhotos(2);
    await waitForCount('waiting', 2);
    await capture(page, 'shoot-offline');
    await press(t('camera:end.confirm'));
    await capture(page, 'shoot-end');
    await press(t('camera:end.cancel'));
    await page.context().setOffline(true);
    await press(t('camera:mode.live'), 'radio');
    await waitForText(t('uploads:banners.noConnection.title'));
    await capture(page, 'shoot-no-internet');
    await page.context().setOffline(false);
    await press(t('camera:shoot.changeCamera'));
    await capture(page, 'connect-known-camera');
    await press(t('actions.back'));
    await callCamera('dropLink');
    await waitForText(t('camera:reconnecting'));
    await capture(page, 'shoot-reconnecting');
    // A failed connection reaches the same state as two minutes of retries.
    await callCamera('connect', 'nikon', 'wifi', {}).catch(() => {});
    await waitForText(t('camera:disconnected.title'));
    await capture(page, 'shoot-disconnected');
  };

  // Needs a phone that has not measured its upload rate yet.
  const captureBacklog = async () => {
    let uploadCount = 0;
    await page.route(UPLOAD_ROUTE, async route => {
      uploadCount += 1;
      if (uploadCount === 1) {
        await route.continue();
      }
    });
    const base64 = Buffer.from(await createLargeJpeg()).toString('base64');
    await callCamera('takePhotoFrom', `data:image/jpeg;base64,${base64}`);
    await waitForText(t('camera:counts.unsentOriginals', {count: 1}));
    await takePhotos(1);
    await capture(page, 'shoot-unsent-originals');
    await page.evaluate(() => {
      globalThis.shutterbeam.services.files.getFreeBytes = async () => 0;
    });
    await takePhotos(1);
    await waitForText(t('uploads:banners.storageFull.title'));
    await capture(page, 'shoot-phone-full');
  };

  const account = await createAccount({credits: 1000});
  await account.createEvent({name: 'Spring Gala', date: getDate(0)});
  await account.createEvent({name: 'Riverside Wedding', date: getDate(12)});
  await account.createEvent({name: 'Founders Meetup', date: getDate(-3)});
  await openPhone(account);
  await waitForText(t('camera:chooser.question'));
  await capture(page, 'choose-event');
  await press(/Spring Gala/);
  await captureConnectCamera();
  await findCamera();
  await waitForText(t('camera:shoot.emptyTitle'));
  await captureUploads();
  await captureNotices();

  const newAccount = await createAccount();
  await openPhone(newAccount);
  await waitForText(t('camera:chooser.emptyTitle'));
  await capture(page, 'no-events');
  const event = await newAccount.createEvent({
    name: 'International Association of Landscape Architects Annual Awards Dinner 2027',
  });
  await navigate(page, 'ConnectCamera', {eventId: event.id});
  await findCamera();
  await waitForText(t('camera:shoot.emptyTitle'));
  await takePhotos(3);
  await waitForCount('waiting', 3);
  await capture(page, 'shoot-no-credits');
  await press(t('camera:pocket.title'));
  await capture(page, 'pocket-mode');

  await openPhone(account);
  await press(/Riverside Wedding/);
  await findCamera();
  await waitForText(t('camera:shoot.emptyTitle'));
  await captureBacklog();
};
