import {screen} from '@testing-library/react-native';
import axios from 'axios';
import sharp from 'sharp';

import {createAccount, createJpeg} from '../support/api';
import {openPhoto, renderEventDetail} from '../support/eventDetail';
import {fillIn, press} from '../support/interactions';
import {renderApp} from '../support/renderApp';

/** Downloads the image shown under `label`; 0 means that it has no colour. */
const measureChroma = async label => {
  const image = await screen.findByLabelText(label);
  const [{uri, headers}] = image.props.source;
  const {data} = await axios.get(uri, {headers, responseType: 'arraybuffer'});
  const {channels} = await sharp(Buffer.from(data)).stats();
  const means = channels.map(channel => channel.mean);
  return Math.max(...means) - Math.min(...means);
};

it('acceptance check 1: a new account sees the empty message and creates its first event', async () => {
  await renderApp({account: await createAccount()});
  await screen.findByText('No events yet. Create your first event');

  await press('New event');
  await fillIn('Event name', 'Spring Gala');
  await press('Save');

  expect(
    await screen.findByRole('button', {name: /Spring Gala/}),
  ).toBeOnTheScreen();
});

it('acceptance check 6: a mono preset grades to black and white and keeps the original', async () => {
  const account = await createAccount({credits: 10});
  const preset = await account.api.post('/presets', {
    name: 'Black and white',
    filter: 'mono',
  });
  const event = await account.createEvent({defaultPresetId: preset.id});
  const {services} = await renderEventDetail({account, event, tab: 'Gallery'});
  services.importPicker.selection = [
    {fileName: 'RED.JPG', data: await createJpeg({color: '#D02020'})},
  ];

  await press('Import');
  await press(/Files/);
  await openPhoto('RED.JPG');
  const gradedChroma = await measureChroma('RED.JPG, Graded');
  await press('Original', 'radio');
  const originalChroma = await measureChroma('RED.JPG, Original');

  expect(gradedChroma).toBeLessThan(2);
  expect(originalChroma).toBeGreaterThan(150);
});

it('acceptance check 12: a disabled link shows "Event not available"', async () => {
  const account = await createAccount();
  const event = await account.createEvent();
  const openLink = async () =>
    (await axios.get(event.shareUrl, {validateStatus: null})).data;
  expect(await openLink()).toContain('Spring Gala');
  await renderEventDetail({account, event, tab: 'Share'});

  await press('Disable link');
  await screen.findByText('Disable the link?');
  await press('Disable link');
  await screen.findByText('The guest link is disabled');

  const page = await openLink();
  expect(page).toContain('Event not available');
  expect(page).not.toContain('Spring Gala');
});
