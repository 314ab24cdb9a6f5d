const {createAccount} = require('../support/api');
const {uploadSamplePhotos} = require('./support/samplePhotos');

const LONG_NAME =
  'The 25th International Conference of Wedding and Portrait Photographers Banquet';

const getDate = dayOffset =>
  new Date(Date.now() + dayOffset * 86_400_000).toISOString().slice(0, 10);

const createEvents = async account => {
  const today = await account.createEvent({faceSearchEnabled: true});
  await account.createEvent({name: 'Riverside Wedding', date: getDate(12)});
  const earlier = await account.createEvent({
    name: LONG_NAME,
    date: getDate(-3),
  });
  const archived = await account.createEvent({
    name: 'Sunrise Trail Run',
    date: getDate(-22),
  });
  await uploadSamplePhotos(account, today.id, {count: 3});
  await uploadSamplePhotos(account, earlier.id, {count: 1});
  await account.api.put(`/events/${archived.id}`, {isArchived: true});
  return today;
};

module.exports = async ({openApp, navigate, capture, t}) => {
  const account = await createAccount({credits: 1000});
  const page = await openApp({account});
  const press = name => page.getByRole('button', {name}).last().click();

  await page.getByText(t('events:list.empty')).waitFor();
  await capture(page, 'empty');
  await press(t('events:newEvent'));
  await press(t('actions.save'));
  await capture(page, 'editor-new');
  await press(t('actions.close'));

  const event = await createEvents(account);
  await page.reload();
  await page.getByText('Riverside Wedding').waitFor();
  await capture(page, 'list');

  await press(t('events:list.search'));
  await page.getByLabel(t('events:list.searchLabel')).fill('wedding');
  await capture(page, 'search');
  await page.getByLabel(t('events:list.searchLabel')).fill('birthday');
  await capture(page, 'search-empty');
  await press(t('actions.cancel'));

  await navigate(page, 'EventEditor', {eventId: event.id});
  await capture(page, 'editor');
  await press(t('events:editor.preset'));
  await capture(page, 'editor-preset');
  await press(t('actions.close'));
  await press(t('events:editor.delete'));
  await capture(page, 'editor-delete');
  await press(t('actions.cancel'));

  await page.context().setOffline(true);
  await press(t('actions.close'));
  await page.getByText(t('errors.network_error')).waitFor();
  await capture(page, 'offline');
};
