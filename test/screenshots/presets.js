const {readFile} = require('node:fs/promises');
const path = require('node:path');
const sharp = require('sharp');

const {createAccount} = require('../support/api');

const LONG_NAME =
  'Candlelit ballroom with mixed tungsten and purple uplighting';
const LOGO_SVG = `<svg width="900" height="240" fill="white">
  <circle cx="120" cy="120" r="92" fill="none" stroke="white" stroke-width="18"/>
  <circle cx="120" cy="120" r="40"/>
  <text x="260" y="168" font-family="sans-serif" font-size="140" font-weight="700">STUDIO</text>
</svg>`;

const getPhotoPath = name => path.join(__dirname, '../photos', name);

module.exports = async ({openApp, navigate, capture, t}) => {
  const account = await createAccount({credits: 10});
  await account.api.post('/presets', {name: LONG_NAME, filter: 'noir'});
  const event = await account.createEvent();
  await account.uploadPhoto(event.id, {
    data: await readFile(getPhotoPath('rocket.jpg')),
  });
  const page = await openApp({account});

  const press = (name, role = 'button') =>
    page.getByRole(role, {name, exact: true}).last().click();
  const pickFile = async (buttonName, file) => {
    const fileChooser = page.waitForEvent('filechooser');
    await press(buttonName);
    await (await fileChooser).setFiles(file);
  };
  const captureLoaded = async name => {
    await page.waitForTimeout(1500);
    await capture(page, name);
  };

  await press(t('tabs.Presets'), 'tab');
  await captureLoaded('list');
  await press(t('presets:actions.show', {name: 'Golden Hour'}));
  await capture(page, 'actions');
  await page.getByText(t('presets:actions.setDefault')).click();
  await press(event.name, 'switch');
  await capture(page, 'events');
  await press(t('actions.close'));

  await press('Golden Hour');
  const slider = page.getByRole('slider').first();
  await captureLoaded('editor-light');
  await slider.dragTo(slider, {
    sourcePosition: {x: 100, y: 30},
    targetPosition: {x: 200, y: 30},
    steps: 10,
  });
  await captureLoaded('editor-dragged');
  await slider.dblclick({delay: 30});
  await press(t('presets:tabs.color'), 'tab');
  await capture(page, 'editor-color');
  await pickFile(
    t('presets:sample.change'),
    getPhotoPath('portrait_admiral.jpg'),
  );
  await press(t('presets:tabs.filter'), 'tab');
  await captureLoaded('editor-filter');
  await page.getByText(t('presets:name.label'), {exact: true}).click();
  await capture(page, 'editor-name');
  await press(t('actions.done'));
  await page.getByText(t('presets:sample.reset')).click();
  await captureLoaded('editor-bundled-sample');

  await page.context().setOffline(true);
  await press(t('presets:filters.mono.name'), 'radio');
  await press(t('actions.save'));
  await capture(page, 'editor-offline');
  await page.context().setOffline(false);
  await press(t('actions.close'));
  await press(t('unsavedChanges.discard'));

  await navigate(page, 'Branding');
  await captureLoaded('branding-empty');
  await pickFile(t('branding:watermark.add'), {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await sharp(Buffer.from(LOGO_SVG)).png().toBuffer(),
  });
  await page.getByLabel(t('branding:studio.name')).fill('Studio');
  await captureLoaded('branding');
  await press(t('actions.save'));
  await page.getByText(t('branding:saved')).waitFor();
  await navigate(page, 'Branding', {eventId: event.id});
  await captureLoaded('branding-event');

  await navigate(page, 'EventDetail', {eventId: event.id});
  await page.getByText(t('presets:reapply.title'), {exact: true}).click();
  await capture(page, 'reapply');
};
