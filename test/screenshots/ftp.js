const {createAccount, createJpeg} = require('../support/api');
const {uploadByFtp} = require('../support/ftp');

const LONG_NAME =
  'International Association of Marine Engineers Annual Awards Dinner';

const sendRefusedFiles = async credential => {
  const truncatedJpeg = (await createJpeg()).subarray(0, -100);
  const files = [
    {fileName: 'DSC_0412.NEF'},
    {fileName: 'DSC_0413.NEF'},
    {fileName: 'DSC_0414.JPG', data: truncatedJpeg},
    // The account has 10 credits.
    ...Array.from({length: 12}, (_, index) => ({
      fileName: `DSC_0${415 + index}.JPG`,
    })),
  ];
  for (const file of files) {
    await Promise.allSettled([uploadByFtp(credential, file)]);
  }
};

module.exports = async ({openApp, navigate, capture, t}) => {
  const account = await createAccount({credits: 10});
  const page = await openApp({account});
  const press = name =>
    page.getByRole('button', {name, exact: true}).last().click();
  const waitForText = key => page.getByText(t(key)).last().waitFor();
  const pressText = key => page.getByText(t(key), {exact: true}).last().click();

  await navigate(page, 'Ftp');
  await waitForText('ftp:list.emptyMessage');
  await capture(page, 'list-empty');
  await press(t('actions.back'));

  const event = await account.createEvent();
  const busyEvent = await account.createEvent({name: LONG_NAME});
  await account.createEvent({name: 'Harbour Wedding'});
  await navigate(page, 'Ftp', {eventId: event.id});
  await waitForText('ftp:create.label');
  await capture(page, 'create');
  await press(t('ftp:create.label'));
  await press(t('actions.showPassword'));
  await capture(page, 'login');
  await pressText('ftp:regenerate.label');
  await capture(page, 'regenerate');
  await press(t('ftp:regenerate.confirm'));
  await waitForText('ftp:regenerate.done');
  await capture(page, 'setup');
  await press(t('actions.back'));

  await sendRefusedFiles(
    await account.api.post('/ftp', {eventId: busyEvent.id}),
  );
  await navigate(page, 'Ftp');
  await waitForText('ftp:list.on');
  await capture(page, 'list');
  await page.getByText(LONG_NAME).last().click();
  await waitForText('ftp:refusals.title');
  await capture(page, 'refusals');
  await page.context().setOffline(true);
  await page.getByText(t('ftp:missingPassword')).scrollIntoViewIfNeeded();
  await waitForText('errors.network_error');
  await capture(page, 'missing-password-offline');
};
