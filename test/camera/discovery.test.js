import {
  listSubnetHosts,
  parseAddress,
} from '../../modules/camera-link/src/discovery/addresses';
import {createSimulatedCamera} from './simulator/createSimulatedCamera';
import {
  addNetworkCamera,
  addUpnpServer,
  CAMERA_HOST,
  createConnectedFixture,
  createFixture,
} from './support/createFixture';

/** A UPnP exchange ends at this timeout, which must outlast a reply on a busy machine. */
const UPNP_TIMING = {probeTimeoutMs: 1000};
const LARGE_SUBNET = {address: '10.0.0.5', prefixLength: 16, kind: 'wifi'};

const listContactedHosts = ({connectAttempts}) => [
  ...new Set(connectAttempts.map(({host}) => host)),
];

describe('finding a camera', () => {
  it('scans the subnet when nothing else answers', async () => {
    const {connect} = await createFixture('nikon');

    expect(await connect()).toEqual({
      id: 'nikon-Z_6_2-1234567',
      brand: 'nikon',
      model: 'Nikon Z 6_2',
      serialNumber: '1234567',
      transport: 'wifi',
      address: `${CAMERA_HOST}:15740`,
    });
  });

  it.each([
    ['canon', '192.168.1.2', '192.168.1.50'],
    ['nikon', '192.168.1.1', '192.168.1.50'],
    ['sony-remote', '192.168.122.1', '192.168.122.50'],
  ])(
    'tries the %s default %s before any scan',
    async (profile, host, address) => {
      const {connect, platform} = await createFixture(profile, {host});
      platform.interfaces = [{address, prefixLength: 24, kind: 'wifi'}];

      await connect();

      expect(listContactedHosts(platform)).toEqual([host]);
    },
  );

  it('tries the gateway before any scan', async () => {
    const {connect, platform} = await createFixture('nikon', {
      host: '10.0.7.1',
    });
    platform.interfaces = [{...LARGE_SUBNET, gateway: '10.0.7.1'}];

    await connect();

    expect(listContactedHosts(platform)).toEqual(['10.0.7.1']);
  });

  it('tries the saved address of a known camera first', async () => {
    const {connect, link, platform} = await createConnectedFixture('nikon');
    const [{id}] = await link.listKnownCameras();
    platform.connectAttempts = [];

    await connect({cameraId: id});

    expect(listContactedHosts(platform)).toEqual([CAMERA_HOST, '192.168.1.1']);
  });

  it('contacts only a manual address', async () => {
    const {connect, platform} = await createFixture('nikon');

    await connect({address: ' 192.168.001.077 '});

    expect(listContactedHosts(platform)).toEqual([CAMERA_HOST]);
  });

  it('finds a camera beyond the scan by SSDP', async () => {
    const {connect, platform} = await createFixture('sony-remote', {
      host: '10.0.9.9',
      timing: UPNP_TIMING,
    });
    platform.interfaces = [LARGE_SUBNET];
    platform.allowsMulticast = true;
    await addUpnpServer(platform, 'sony', '10.0.9.9');

    expect(await connect()).toMatchObject({address: '10.0.9.9:15740'});
  });

  it('keeps searching until the hotspot interface appears', async () => {
    const {connect, platform} = await createFixture('nikon', {
      medium: 'hotspot',
      timing: {searchDurationMs: 60_000},
    });
    jest.spyOn(platform.network, 'listInterfaces').mockResolvedValueOnce([]);

    expect(await connect()).toMatchObject({transport: 'hotspot'});
  });

  it('binds every socket to the interface of the camera', async () => {
    const {platform} = await createConnectedFixture('nikon');

    expect(
      new Set(platform.connectAttempts.map(({localAddress}) => localAddress)),
    ).toEqual(new Set(['192.168.1.50']));
  });

  it('passes a camera of another brand on the way', async () => {
    const {connect, platform} = await createFixture('nikon');
    const canon = createSimulatedCamera('canon');
    await addNetworkCamera(platform, canon, '192.168.1.10');

    expect(await connect()).toMatchObject({brand: 'nikon'});
  });

  it('passes another body when a known camera is requested', async () => {
    const {connect, platform} = await createFixture('nikon');
    const other = createSimulatedCamera('nikon', {serialNumber: '999'});
    await addNetworkCamera(platform, other, '192.168.1.1');

    expect(await connect({cameraId: 'nikon-Z_6_2-1234567'})).toMatchObject({
      serialNumber: '1234567',
    });
  });
});

describe('pairing', () => {
  it('passes through searching, pairing and indexing', async () => {
    const {listStatuses} = await createConnectedFixture('canon');

    expect(listStatuses()).toEqual([
      'searching',
      'pairing',
      'indexing',
      'connected',
    ]);
  });

  it('presents the same GUID and name after an app restart', async () => {
    const fixture = await createConnectedFixture('nikon');
    await fixture.link.disconnect();
    fixture.createLink();

    await fixture.connect();

    const [first, second] = fixture.endpoint.initiators;
    expect(first).toEqual({guid: expect.any(String), name: 'Shutterbeam'});
    expect(second).toEqual(first);
  });

  it('searches for a Canon and reads its description before pairing', async () => {
    const {connect, platform} = await createFixture('canon', {
      timing: UPNP_TIMING,
    });
    const {requestLog} = await addUpnpServer(platform, 'canon', CAMERA_HOST);

    await connect({address: CAMERA_HOST});

    expect(requestLog).toEqual(['M-SEARCH', 'GET /upnp/CameraDevDesc.xml']);
  });

  it('finds a Canon that opens its port only after it is searched for', async () => {
    const {connect, endpoint, platform} = await createFixture('canon', {
      timing: {...UPNP_TIMING, searchDurationMs: 60_000},
    });
    platform.tcpRoutes.clear();
    await addUpnpServer(platform, 'canon', CAMERA_HOST, {
      onDescriptionRead: () =>
        platform.tcpRoutes.set(`${CAMERA_HOST}:15740`, endpoint.port),
    });

    expect(await connect()).toMatchObject({address: `${CAMERA_HOST}:15740`});
  });

  it('shows the code of a Nikon, confirms it and connects again', async () => {
    const {endpoint, states} = await createConnectedFixture('nikon', {
      camera: {pairingCode: '4071'},
    });

    expect(states).toContainEqual(
      expect.objectContaining({status: 'pairing', pairingCode: '4071'}),
    );
    expect(endpoint.initiators).toHaveLength(2);
  });

  it('does not repeat the pairing of a known Nikon', async () => {
    const {connect, endpoint} = await createConnectedFixture('nikon', {
      camera: {pairingCode: '4071'},
    });

    await connect();

    expect(endpoint.initiators).toHaveLength(3);
  });

  it('connects again when a Sony still holds an earlier session', async () => {
    const {endpoint} = await createConnectedFixture('sony-remote', {
      camera: {staleSessionCount: 1},
    });

    expect(endpoint.initiators).toHaveLength(2);
  });

  it('falls back to remote mode 1 on a Canon that refuses mode 5', async () => {
    const {deliverPhoto} = await createConnectedFixture('canon', {
      camera: {remoteModes: [1]},
    });

    expect(await deliverPhoto()).toBe('IMG_0001.JPG');
  });

  it('is canceled by disconnect while the camera waits for confirmation', async () => {
    const {connect, endpoint, link, waitForState} =
      await createFixture('nikon');
    endpoint.pairingBehavior = 'ignore';
    const outcome = connect().catch(error => error);
    await waitForState({status: 'pairing'});

    await link.disconnect();

    expect(await outcome).toMatchObject({code: 'canceled'});
    expect(link.getState()).toMatchObject({status: 'idle', errorCode: null});
  });
});

describe('known cameras', () => {
  it('lists a body once, with its last transport', async () => {
    const {connect, link} = await createConnectedFixture('nikon');

    const camera = await connect();

    expect(await link.listKnownCameras()).toEqual([camera]);
  });

  it('forgets a body on request', async () => {
    const {link} = await createConnectedFixture('nikon');

    await link.forgetCamera(link.getState().camera.id);

    expect(await link.listKnownCameras()).toEqual([]);
  });
});

describe('addresses', () => {
  it.each([
    ['192.168.1.2', '192.168.1.2', 15740],
    ['192.168.001.010', '192.168.1.10', 15740],
    ['192,168,1,2', '192.168.1.2', 15740],
    ['１９２．１６８．１．２', '192.168.1.2', 15740],
    ['http://10.0.0.7:15741/', '10.0.0.7', 15741],
  ])('reads %s', (text, host, port) => {
    expect(parseAddress(text)).toEqual({host, port});
  });

  it.each([
    '',
    'camera',
    '192.168.1',
    '192.168.1.256',
    '1.2.3.4:0',
    '1.2.3.4:70000',
  ])('rejects "%s"', text => {
    expect(parseAddress(text)).toBeNull();
  });

  it('limits the scan of a large subnet to the 253 nearest hosts', () => {
    const hosts = listSubnetHosts(LARGE_SUBNET);

    expect([hosts.length, hosts[0], hosts.at(-1)]).toEqual([
      253,
      '10.0.0.1',
      '10.0.0.254',
    ]);
  });
});
