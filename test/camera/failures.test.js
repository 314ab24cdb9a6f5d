import {
  CanonProperty,
  NikonMedia,
  NikonProperty,
  SonyDestination,
  SonyOperation,
  SonyProperty,
} from '../../modules/camera-link/src/ptp/codes';
import {
  addUpnpServer,
  CAMERA_HOST,
  createFixture,
} from './support/createFixture';

const expectFailure = async (fixture, errorCode, options) => {
  await expect(fixture.connect(options)).rejects.toMatchObject({
    code: errorCode,
  });
  expect(fixture.link.getState()).toMatchObject({status: 'failed', errorCode});
};

describe('on a network', () => {
  it('reports no_network when no interface is up', async () => {
    const fixture = await createFixture('nikon');
    fixture.platform.interfaces = [];

    await expectFailure(fixture, 'no_network');
  });

  it('reports local_network_denied when the permission is refused', async () => {
    const fixture = await createFixture('nikon');
    fixture.platform.permission = 'denied';

    await expectFailure(fixture, 'local_network_denied');
  });

  it('reports local_network_denied when only a socket reveals it', async () => {
    const fixture = await createFixture('nikon');
    fixture.platform.permission = 'unknown';
    jest
      .spyOn(fixture.platform.network, 'connectTcp')
      .mockRejectedValue({code: 'local_network_denied', message: 'Denied'});

    await expectFailure(fixture, 'local_network_denied');
  });

  it('reports invalid_address for a manual address that is none', async () => {
    const fixture = await createFixture('nikon');

    await expectFailure(fixture, 'invalid_address', {address: '192.168.1'});
  });

  it.each(['canon', 'nikon', 'sony-remote'])(
    'reports not_found when no %s answers',
    async profile => {
      const fixture = await createFixture(profile);
      fixture.platform.tcpRoutes.clear();

      await expectFailure(fixture, 'not_found');
    },
  );

  it.each([
    ['refuse', 'pairing_refused'],
    ['busy', 'busy'],
  ])('reports the pairing answer "%s" as %s', async (behavior, code) => {
    const fixture = await createFixture('canon');
    fixture.endpoint.pairingBehavior = behavior;

    await expectFailure(fixture, code);
  });

  it('reports pairing_timeout when nobody confirms on the camera', async () => {
    const fixture = await createFixture('canon', {
      timing: {pairingTimeoutMs: 20},
    });
    fixture.endpoint.pairingBehavior = 'ignore';

    await expectFailure(fixture, 'pairing_timeout');
  });

  it('reports wrong_brand without sending a vendor operation', async () => {
    const fixture = await createFixture('nikon');

    await expectFailure(fixture, 'wrong_brand', {brand: 'sony'});

    expect(fixture.camera.requests.filter(({code}) => code >= 0x9000)).toEqual(
      [],
    );
  });

  it('reports wrong_mode for a Canon that refuses remote mode', async () => {
    const fixture = await createFixture('canon', {camera: {remoteModes: []}});

    await expectFailure(fixture, 'wrong_mode');
  });

  it('reports wrong_mode for a Nikon that denies every access to its files', async () => {
    const fixture = await createFixture('nikon', {
      camera: {isLegacy: true, deniesObjectInfo: true},
    });

    await expectFailure(fixture, 'wrong_mode');
  });

  it('reports sony_access_authentication when only SSH is open', async () => {
    const fixture = await createFixture('sony-transfer', {
      timing: {probeTimeoutMs: 1000},
    });
    fixture.platform.tcpRoutes.clear();
    await addUpnpServer(fixture.platform, 'sony', CAMERA_HOST, {
      requiresSsh: true,
    });

    await expectFailure(fixture, 'sony_access_authentication');
  });

  it('connects on the next try after a refusal', async () => {
    const fixture = await createFixture('canon');
    fixture.endpoint.pairingBehavior = 'refuse';
    await expectFailure(fixture, 'pairing_refused');
    fixture.endpoint.pairingBehavior = 'accept';

    await fixture.connect();

    expect(fixture.link.getState()).toMatchObject({
      status: 'connected',
      errorCode: null,
    });
  });
});

describe('on USB', () => {
  const medium = 'android-usb';

  it('refuses a Canon, which has no USB transport', async () => {
    const {connect} = await createFixture('canon', {medium});

    await expect(connect()).rejects.toThrow('not supported for brand "canon"');
  });

  it('reports not_found when nothing is attached', async () => {
    const fixture = await createFixture('nikon', {medium});
    fixture.platform.usbPorts = [];

    await expectFailure(fixture, 'not_found');
  });

  it('reports wrong_brand for another vendor', async () => {
    const fixture = await createFixture('nikon', {medium});

    await expectFailure(fixture, 'wrong_brand', {brand: 'sony'});
  });

  it('reports wrong_usb_mode for a camera in mass storage mode', async () => {
    const fixture = await createFixture('sony-remote', {medium});
    fixture.endpoint.hasPtpInterface = false;

    await expectFailure(fixture, 'wrong_usb_mode');
  });

  it('reports wrong_usb_mode for a Sony in MTP mode', async () => {
    const fixture = await createFixture('sony-remote', {medium});
    fixture.camera.handlers.delete(SonyOperation.CONNECT);

    await expectFailure(fixture, 'wrong_usb_mode');
  });

  it('reports usb_permission_denied when the dialog is refused', async () => {
    const fixture = await createFixture('nikon', {medium});
    fixture.endpoint.isPermissionDenied = true;

    await expectFailure(fixture, 'usb_permission_denied');
  });
});

describe('cannot_save_to_card', () => {
  it.each([
    [
      'a Canon that offers no card',
      'canon',
      {properties: {[CanonProperty.CAPTURE_DESTINATION]: 4}, destinations: [4]},
    ],
    [
      'a Nikon that keeps recording to memory',
      'nikon',
      {
        properties: {[NikonProperty.RECORDING_MEDIA]: NikonMedia.MEMORY},
        isMediaLocked: true,
      },
    ],
    ['a Sony with no save destination', 'sony-remote', {canSaveToCard: false}],
    [
      'a Sony that acknowledges the change and ignores it',
      'sony-transfer',
      {
        properties: {[SonyProperty.SAVE_DESTINATION]: SonyDestination.HOST},
        isDestinationLocked: true,
      },
    ],
  ])('releases %s', async (_, profile, camera) => {
    const fixture = await createFixture(profile, {camera});

    await expectFailure(fixture, 'cannot_save_to_card');

    expect(fixture.camera.isSessionOpen).toBe(false);
  });
});
