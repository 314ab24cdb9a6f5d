import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {createAccount, createJpeg} from '../support/api';
import {fillIn, press} from '../support/interactions';
import {closeToColor, readCenterColor} from '../support/previewImages';
import {renderApp} from '../support/renderApp';

const GREY = [118, 118, 118];
// One stop below GREY, which is what an exposure of -50 gives.
const DARK_GREY = [85, 85, 85];

/** Opens a preset with `fields`, or a new one, on a grey sample photo. */
const openEditor = async fields => {
  const account = await createAccount();
  await account.sendFile(
    '/presets/sample',
    await createJpeg({color: '#767676'}),
  );
  const preset =
    fields && (await account.api.post('/presets', {name: 'Gala', ...fields}));
  const app = await renderApp({
    account,
    route: 'PresetEditor',
    params: {presetId: preset?.id},
  });
  await screen.findByLabelText('Exposure');
  const fetchNewestPreset = async () =>
    (await account.api.get('/presets')).items[0];
  return {...app, fetchNewestPreset};
};

const triggerAction = (label, actionName) =>
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: {actionName},
  });

const expectPreviewColor = (color, testId = 'gradedPreview') =>
  waitFor(async () =>
    expect(await readCenterColor(screen.getByTestId(testId))).toEqual(
      closeToColor(color),
    ),
  );

describe('PresetEditor', () => {
  it('saves a new preset under the name it asks for', async () => {
    const {fetchNewestPreset} = await openEditor();
    triggerAction('Exposure', 'increment');
    await press('Sepia', 'radio');

    await press('Save');
    await fillIn('Name', ' Garden party ');
    await press('Save preset');

    await screen.findByText('Preset saved');
    expect(await fetchNewestPreset()).toMatchObject({
      name: 'Garden party',
      filter: 'sepia',
      adjustments: {exposure: 5},
    });
  });

  it('refuses a blank name', async () => {
    await openEditor();

    await press('Save');
    await fillIn('Name', '  ');
    await press('Save preset');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  it('saves the strength of the filter', async () => {
    const {fetchNewestPreset} = await openEditor({filter: 'film'});

    await press('Filter', 'tab');
    await screen.findByLabelText('Strength');
    triggerAction('Strength', 'decrement');
    await press('Save');

    await screen.findByText('Preset saved');
    expect((await fetchNewestPreset()).filterStrength).toBe(95);
  });

  it('starts a newly chosen filter at full strength', async () => {
    await openEditor({filter: 'film', filterStrength: 40});

    await press('Mono', 'radio');
    await press('Filter', 'tab');

    expect(await screen.findByLabelText('Strength')).toHaveAccessibilityValue({
      now: 100,
    });
  });

  it('moves a slider by the distance that is dragged', async () => {
    await openEditor({adjustments: {exposure: 10}});
    const slider = screen.getByLabelText('Exposure');
    fireEvent(slider, 'layout', {nativeEvent: {layout: {width: 420}}});

    await act(async () =>
      fireGestureHandler(getByGestureTestId('Exposure drag'), [
        {state: State.BEGAN, translationX: 0},
        {state: State.ACTIVE, translationX: 0},
        {translationX: 60},
        {state: State.END, translationX: 60},
      ]),
    );

    await waitFor(() => expect(slider).toHaveAccessibilityValue({now: 40}));
  });

  it('resets a slider on a double tap', async () => {
    await openEditor({adjustments: {exposure: 40}});

    await act(async () =>
      fireGestureHandler(getByGestureTestId('Exposure double tap')),
    );

    expect(screen.getByLabelText('Exposure')).toHaveAccessibilityValue({
      now: 0,
    });
  });

  it('stops a slider at its end', async () => {
    await openEditor({adjustments: {exposure: 98}});

    triggerAction('Exposure', 'increment');

    expect(await screen.findByText('+100')).toBeOnTheScreen();
  });

  it('previews the latest of many quick changes', async () => {
    await openEditor();
    await expectPreviewColor(GREY);

    for (let stepCount = 0; stepCount < 10; stepCount += 1) {
      triggerAction('Exposure', 'decrement');
    }

    await expectPreviewColor(DARK_GREY);
  });

  it('keeps the last preview when the next one fails', async () => {
    const {setOnline} = await openEditor({adjustments: {exposure: -50}});
    await expectPreviewColor(DARK_GREY);

    await setOnline(false);
    triggerAction('Exposure', 'increment');

    await screen.findByText('Can’t reach Shutterbeam.');
    await expectPreviewColor(DARK_GREY);
  });

  it('shows the original while the photo is held', async () => {
    await openEditor({adjustments: {exposure: -50}});
    expect(screen.getByTestId('originalPreview')).not.toBeVisible();

    fireEvent(screen.getByLabelText('Hold to compare'), 'pressIn');

    expect(screen.getByTestId('originalPreview')).toBeVisible();
    await expectPreviewColor(GREY, 'originalPreview');
  });

  it('previews on a photo from the library', async () => {
    const {services} = await openEditor();
    const data = await createJpeg({color: '#1E3CC8', width: 3000});
    services.importPicker.selection = [{fileName: 'IMG_1.JPG', data}];

    await press('Change photo');

    await expectPreviewColor([30, 60, 200]);
  });

  it('says so when the picked file is damaged', async () => {
    const {services} = await openEditor();
    const data = Buffer.from('not a photo');
    services.importPicker.selection = [{fileName: 'IMG_1.JPG', data}];

    await press('Change photo');

    expect(await screen.findByText(/file is damaged/)).toBeOnTheScreen();
  });

  it('undoes a reset of all sliders', async () => {
    await openEditor({adjustments: {exposure: -50}});
    await press('Filter', 'tab');
    await press(/Reset filter and sliders/);
    await expectPreviewColor(GREY);

    await press('Undo');

    await expectPreviewColor(DARK_GREY);
  });

  it('asks before it discards changes', async () => {
    await openEditor({});
    triggerAction('Contrast', 'increment');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText('Contrast')).toHaveAccessibilityValue({
      now: 5,
    });
  });

  it('keeps the changes through a failed save', async () => {
    const {setOnline, fetchNewestPreset} = await openEditor({});
    await press('Noir', 'radio');
    await setOnline(false);
    await press('Save');
    await screen.findAllByText('Can’t reach Shutterbeam.');

    await setOnline(true);
    await press('Save');

    await screen.findByText('Preset saved');
    expect((await fetchNewestPreset()).filter).toBe('noir');
  });
});
