const fs = require('node:fs');
const path = require('node:path');

const {createAccount} = require('../support/api');

const readPhoto = name =>
  fs.readFileSync(path.join(__dirname, '../photos', name));

const createFile = (name, buffer) => ({name, buffer, mimeType: 'image/jpeg'});

const FILES = [
  createFile('DSC_0141.JPG', readPhoto('coffee.jpg')),
  createFile('DSC_0142.JPG', readPhoto('portrait_astronaut.jpg')),
  createFile(
    'Opening ceremony, second shooter, edited copy 0143.JPG',
    readPhoto('rocket.jpg'),
  ),
  createFile('DSC_0144.JPG', readPhoto('cat.jpg')),
  createFile('DSC_0145.JPG', readPhoto('galaxies.jpg').subarray(0, 20_000)),
  createFile('DSC_0146.NEF', Buffer.from('raw')),
];

module.exports = async ({openApp, navigate, capture, t}) => {
  const account = await createAccount();
  const event = await account.createEvent();
  const otherEvent = await account.createEvent({name: 'Riverside Wedding'});
  const page = await openApp({account});
  const press = (name, role = 'button') =>
    page.getByRole(role, {name}).last().click();
  const waitForText = key => page.getByText(t(key)).last().waitFor();
  const goBack = () => press(t('actions.back'));

  const openImport = async eventId => {
    await navigate(page, 'EventDetail', {eventId});
    await page.getByText(t('events:detail.tabs.Gallery')).last().click();
    await press(t('events:gallery.import'));
  };
  const importFiles = async files => {
    const fileChooser = page.waitForEvent('filechooser');
    await press(t('uploads:import.files.title'));
    await (await fileChooser).setFiles(files);
    const toast = page.getByText(
      t('uploads:import.done', {count: files.length}),
    );
    await toast.waitFor();
    await toast.waitFor({state: 'hidden'});
    await goBack();
  };

  await navigate(page, 'Uploads');
  await capture(page, 'empty');
  await goBack();

  await openImport(otherEvent.id);
  await capture(page, 'import');
  await importFiles(FILES.slice(0, 2));
  await account.api.delete(`/events/${otherEvent.id}`);
  await openImport(event.id);
  await importFiles(FILES);

  await navigate(page, 'Uploads', {eventId: event.id});
  await press(t('uploads:actions.hide', {fileName: FILES[1].name}));
  await capture(page, 'no-credits');

  // Uploads are held, so that they can be seen in progress.
  let releaseUploads;
  const release = new Promise(resolve => (releaseUploads = resolve));
  await page.route(`**/events/${event.id}/photos`, route =>
    release.then(() => route.continue()),
  );
  await account.api.post('/credits/redeem', {code: 'DEV10'});
  await waitForText('uploads:reasons.sending');
  await capture(page, 'uploading');
  releaseUploads();
  await waitForText('uploads:empty.pending.title');
  await goBack();

  await navigate(page, 'Uploads', {filter: 'failed'});
  await capture(page, 'failed');
  await press(t('uploads:orphans.move'));
  await capture(page, 'move');
  await press(t('actions.close'));
  await press(t('uploads:orphans.discard'));
  await capture(page, 'discard');
};
