import {screen, waitFor} from '@testing-library/react-native';

import {createAccount} from '../support/api';
import {press} from '../support/interactions';
import {renderApp} from '../support/renderApp';

const openPresets = account =>
  renderApp({account, route: 'Tabs', params: {screen: 'Presets'}});

describe('Presets', () => {
  it('lists the starter presets of a new account', async () => {
    await openPresets(await createAccount());

    expect(await screen.findByText('Golden Hour')).toBeOnTheScreen();
    expect(screen.getByText('Mono · 5 adjustments')).toBeOnTheScreen();
  });

  it('duplicates a preset with its settings', async () => {
    const account = await createAccount();
    await openPresets(account);

    await press('Options for Analog');
    await press(/Duplicate/);

    expect(await screen.findByText('Analog copy')).toBeOnTheScreen();
    const {items} = await account.api.get('/presets');
    expect(items[0]).toMatchObject({filter: 'film', adjustments: {grain: 30}});
  });

  it('deletes a preset after a confirmation', async () => {
    await openPresets(await createAccount());

    await press('Options for Analog');
    await press(/Delete preset/);
    await press('Delete');

    await screen.findByText('Preset deleted');
    expect(screen.queryByText('Analog')).toBeNull();
  });

  it('sets a preset as the default of an event', async () => {
    const account = await createAccount();
    const event = await account.createEvent();
    const {items} = await account.api.get('/presets');
    await openPresets(account);

    await press(`Options for ${items[0].name}`);
    await press(/Set as an event’s default/);
    await press(event.name, 'switch');

    await waitFor(async () =>
      expect(await account.api.get(`/events/${event.id}`)).toMatchObject({
        defaultPresetId: items[0].id,
      }),
    );
  });

  it('keeps the preset and names the cause when deleting fails', async () => {
    const {setOnline} = await openPresets(await createAccount());
    await press('Options for Analog');
    await press(/Delete preset/);

    await setOnline(false);
    await press('Delete');

    await screen.findByText('Can’t reach Shutterbeam.');
    expect(screen.getByRole('heading', {name: 'Analog'})).toBeOnTheScreen();
  });

  it('invites a new preset when none is left', async () => {
    const account = await createAccount();
    const {items} = await account.api.get('/presets');
    await Promise.all(
      items.map(({id}) => account.api.delete(`/presets/${id}`)),
    );

    await openPresets(account);

    expect(await screen.findByText('No presets yet')).toBeOnTheScreen();
  });
});

describe('Reapply', () => {
  const openGradedEvent = async () => {
    const account = await createAccount({credits: 10});
    const event = await account.createEvent();
    const photo = await account.uploadPhoto(event.id);
    const preset = await account.api.post('/presets', {
      name: 'Evening',
      filter: 'mono',
    });
    await account.api.put(`/events/${event.id}`, {defaultPresetId: preset.id});
    await renderApp({
      account,
      route: 'EventDetail',
      params: {eventId: event.id},
    });
    return {preset, fetchPhoto: () => account.api.get(`/photos/${photo.id}`)};
  };

  it('shows progress until the photos have the current preset', async () => {
    const {preset, fetchPhoto} = await openGradedEvent();

    await press(/Reapply preset/);
    await press('Reapply');

    await screen.findByText('Updating photos: 0 of 1');
    await screen.findByText('All photos are updated');
    expect((await fetchPhoto()).presetId).toBe(preset.id);
  });

  it('changes nothing when the confirmation is cancelled', async () => {
    const {fetchPhoto} = await openGradedEvent();

    await press(/Reapply preset/);
    await screen.findByText('Reapply to 1 photo?');
    await press('Cancel');

    expect((await fetchPhoto()).presetId).toBeNull();
  });
});
