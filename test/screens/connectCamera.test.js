import {act, screen, waitFor} from '@testing-library/react-native';

import en from '../../locales/en/camera.json';
import {ErrorCode, LinkStatus} from '../../modules/camera-link/src';
import {fillIn, press} from '../support/interactions';
import {navigate} from '../support/renderApp';
import {
  findConnectedStatus,
  openConnectCamera,
  startShooting,
} from '../support/shooting';

const failConnect = async (cameraLink, errorCode) => {
  cameraLink.failNextConnect(errorCode);
  await press('Find camera');
};

describe('choosing a camera', () => {
  it('shows the menu names of the chosen brand and transport', async () => {
    await openConnectCamera();

    await press('Sony', 'radio');
    await press('USB', 'radio');

    expect(screen.getByText(/USB Connection to PC Remote/)).toBeOnTheScreen();
  });

  it('changes USB to WiFi when the brand changes to Canon', async () => {
    await openConnectCamera();
    await press('Nikon', 'radio');
    await press('USB', 'radio');

    await press('Canon', 'radio');

    expect(screen.getByRole('radio', {name: 'WiFi'})).toBeChecked();
  });

  it('records the chosen camera in the capture session', async () => {
    const {account, event} = await openConnectCamera();
    await press('Nikon', 'radio');
    await press('Hotspot', 'radio');

    await press('Find camera');

    await waitFor(async () =>
      expect(
        await account.api.get(`/sessions?eventId=${event.id}`),
      ).toMatchObject({
        items: [
          {
            cameraBrand: 'nikon',
            cameraModel: 'Nikon Z 6II',
            transport: 'hotspot',
          },
        ],
      }),
    );
  });
});

describe('progress', () => {
  it('shows the pairing code that the camera reports', async () => {
    const {cameraLink} = await openConnectCamera();
    cameraLink.holdNextConnect(LinkStatus.PAIRING, {pairingCode: '4821'});

    await press('Find camera');

    expect(await screen.findByText('4821')).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Back'])('stops the search on %s', async buttonName => {
    const {cameraLink} = await openConnectCamera();
    cameraLink.holdNextConnect(LinkStatus.SEARCHING);
    await press('Find camera');
    await screen.findByText('Looking for your Canon…');

    await press(buttonName);

    await waitFor(() =>
      expect(cameraLink.getState().status).toBe(LinkStatus.IDLE),
    );
  });
});

describe('failures', () => {
  it('has a reason for every error code of the link', () => {
    const codes = Object.values(ErrorCode).filter(
      code => code !== ErrorCode.CANCELED,
    );

    expect(Object.keys(en.failures)).toEqual(expect.arrayContaining(codes));
  });

  it.each([
    [ErrorCode.NOT_FOUND, 'Camera not found'],
    [ErrorCode.PAIRING_REFUSED, 'The camera refused to pair'],
    [ErrorCode.BUSY, 'The camera is busy'],
    [ErrorCode.WRONG_BRAND, 'That camera isn’t a Canon'],
    [ErrorCode.WRONG_USB_MODE, 'Wrong USB mode'],
    [ErrorCode.SONY_ACCESS_AUTHENTICATION, 'Access authentication is on'],
    [ErrorCode.CANNOT_SAVE_TO_CARD, 'The camera can’t save to its card'],
  ])('names the reason %s and offers Retry', async (errorCode, reason) => {
    const {cameraLink} = await openConnectCamera();

    await failConnect(cameraLink, errorCode);

    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  });

  it('gives advice about the cable when no USB camera is found', async () => {
    const {cameraLink} = await openConnectCamera();
    await press('Nikon', 'radio');
    await press('USB', 'radio');

    await failConnect(cameraLink, ErrorCode.NOT_FOUND);

    expect(
      await screen.findByText(/Some cables only charge/),
    ).toBeOnTheScreen();
  });

  it('opens Shoot when Retry succeeds', async () => {
    const {cameraLink} = await openConnectCamera();
    await failConnect(cameraLink, ErrorCode.PAIRING_REFUSED);

    await press('Retry');

    expect(await findConnectedStatus()).toBeOnTheScreen();
  });

  it('links to Settings when local network access is denied', async () => {
    const {cameraLink, services} = await openConnectCamera();
    await failConnect(cameraLink, ErrorCode.LOCAL_NETWORK_DENIED);

    await press('Open Settings');

    expect(services.linking.settingsOpenCount).toBe(1);
  });

  it('releases the screen lock after a failure', async () => {
    const {cameraLink, services} = await openConnectCamera();

    await failConnect(cameraLink, ErrorCode.BUSY);
    await screen.findByText('The camera is busy');

    expect(services.keepAwake.activeTags.size).toBe(0);
  });
});

describe('a typed address', () => {
  const submitAddress = async (cameraLink, address) => {
    await failConnect(cameraLink, ErrorCode.NOT_FOUND);
    await screen.findByText('Camera not found');
    await press('Enter its address instead');
    await fillIn('IP address', address);
    await press('Connect');
  };

  it('is passed to the link', async () => {
    const {cameraLink} = await openConnectCamera();
    const connect = jest.spyOn(cameraLink, 'connect');

    await submitAddress(cameraLink, '192.168.1.7');
    await findConnectedStatus();

    expect(connect).toHaveBeenLastCalledWith(
      'canon',
      'wifi',
      expect.objectContaining({address: '192.168.1.7'}),
    );
  });

  it('is refused with an example when it is malformed', async () => {
    const {cameraLink} = await openConnectCamera();

    await submitAddress(cameraLink, '192.168.1');

    expect(await screen.findByText(/Enter four numbers/)).toBeOnTheScreen();
  });
});

describe('with an earlier connection', () => {
  it('connects a known camera in one tap', async () => {
    const {account, event} = await startShooting();
    await press('Change camera');

    await press('Connect to Canon EOS R6');

    await waitFor(async () => {
      const {items} = await account.api.get(`/sessions?eventId=${event.id}`);
      expect(items).toHaveLength(2);
    });
    expect(await findConnectedStatus()).toBeOnTheScreen();
  });

  it('forgets a known camera', async () => {
    await startShooting();
    await press('Change camera');

    await press('Forget Canon EOS R6');
    await press('Forget camera');

    await waitFor(() =>
      expect(screen.queryByText('Your cameras')).not.toBeOnTheScreen(),
    );
  });

  it('keeps the session when the user goes back without connecting', async () => {
    const {cameraLink} = await startShooting();
    await press('Change camera');

    await press('Back');

    expect(await findConnectedStatus()).toBeOnTheScreen();
    expect(cameraLink.getState().status).toBe(LinkStatus.CONNECTED);
  });

  it('sends new shots to another event once the switch is confirmed', async () => {
    const {account, cameraLink} = await startShooting();
    const nextEvent = await account.createEvent({name: 'Afterparty'});
    await navigate('ConnectCamera', {eventId: nextEvent.id});

    await press('Find camera');
    await press('Switch event');
    await findConnectedStatus();
    await act(() => cameraLink.takePhoto());

    await waitFor(async () =>
      expect(await account.api.get(`/events/${nextEvent.id}`)).toMatchObject({
        photoCount: 1,
      }),
    );
  });
});
