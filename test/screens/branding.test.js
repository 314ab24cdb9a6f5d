import {screen, waitFor} from '@testing-library/react-native';
import sharp from 'sharp';

import {createAccount} from '../support/api';
import {fillIn, press} from '../support/interactions';
import {closeToColor, readCenterColor} from '../support/previewImages';
import {renderApp} from '../support/renderApp';

const createLogo = (alpha = 1) => {
  const background = {r: 20, g: 200, b: 20, alpha};
  return sharp({create: {width: 200, height: 100, channels: 4, background}})
    .png()
    .toBuffer();
};

const createBrandedAccount = async () => {
  const account = await createAccount();
  const logo = await account.sendFile('/branding/logos', await createLogo());
  await account.api.put('/branding', {
    logoId: logo.id,
    position: 'center',
    opacity: 100,
    studioName: 'Daylight Studio',
  });
  return account;
};

const openBranding = (account, eventId) =>
  renderApp({account, route: 'Branding', params: {eventId}});

const addLogo = async (services, data) => {
  services.importPicker.selection = [{fileName: 'logo.png', data}];
  await press('Add a logo');
};

const saveBranding = async () => {
  await press('Save');
  await screen.findByText(/^Saved/);
};

describe('Branding', () => {
  it('saves a logo with its position as the account default', async () => {
    const account = await createAccount();
    const {services} = await openBranding(account);

    await addLogo(services, await createLogo());
    await press('Top left', 'radio');
    await saveBranding();

    expect(await account.api.get('/branding')).toMatchObject({
      logoId: expect.any(String),
      position: 'top_left',
    });
  });

  it.each(['landscape', 'portrait'])(
    'previews the logo on a %s photo',
    async orientation => {
      await openBranding(await createBrandedAccount());

      await waitFor(async () => {
        const image = screen.getByLabelText(
          `Preview on a ${orientation} photo`,
        );
        expect(await readCenterColor(image)).toEqual(
          closeToColor([20, 200, 20]),
        );
      });
    },
  );

  it('explains why an invisible logo is refused', async () => {
    const {services} = await openBranding(await createAccount());

    await addLogo(services, await createLogo(0));

    expect(await screen.findByText(/completely transparent/)).toBeOnTheScreen();
  });

  it('shows an invalid link beside its field and keeps the text', async () => {
    await openBranding(await createAccount());

    await fillIn('Website', 'my studio');
    await press('Save');

    await screen.findByText(/Enter a web address/);
    expect(screen.getByLabelText('Website')).toHaveDisplayValue('my studio');
  });

  it('removes the logo from one event and leaves the default', async () => {
    const account = await createBrandedAccount();
    const event = await account.createEvent();
    await openBranding(account, event.id);

    await press('Use my default', 'switch');
    await press('Remove');
    await saveBranding();

    expect(await account.api.get(`/events/${event.id}/branding`)).toMatchObject(
      {
        isInherited: false,
        logoId: null,
        studioName: 'Daylight Studio',
      },
    );
    expect((await account.api.get('/branding')).logoId).not.toBeNull();
  });

  it('returns an event to the account default', async () => {
    const account = await createBrandedAccount();
    const event = await account.createEvent();
    const path = `/events/${event.id}/branding`;
    await account.api.put(path, {studioName: 'Sponsor'});
    await openBranding(account, event.id);

    await press('Use my default', 'switch');
    await saveBranding();

    expect((await account.api.get(path)).studioName).toBe('Daylight Studio');
  });

  it('asks before it discards changes', async () => {
    await openBranding(await createAccount());
    await fillIn('Studio name', 'Daylight Studio');

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
