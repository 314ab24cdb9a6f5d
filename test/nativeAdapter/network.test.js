import {createMockedAdapter} from './createMockedAdapter';

const HANDLE = 7;
const BYTES = Uint8Array.of(1, 2, 3);
const TCP_OPTIONS = {
  host: '192.168.1.1',
  port: 15740,
  localAddress: '192.168.1.20',
  timeoutMs: 1000,
};

const listKinds = async (platform, interfaces) => {
  const {network, CameraNetwork} = createMockedAdapter(platform);
  CameraNetwork.listInterfaces.mockReturnValue(
    interfaces.map(entry => ({
      address: '10.0.0.2',
      prefixLength: 24,
      ...entry,
    })),
  );
  return (await network.listInterfaces()).map(({kind}) => kind);
};

describe.each(['android', 'ios'])('sockets on %s', platform => {
  let network;
  let CameraNetwork;

  beforeEach(() => {
    ({network, CameraNetwork} = createMockedAdapter(platform));
    CameraNetwork.connectTcp.mockReturnValue(HANDLE);
    CameraNetwork.openUdp.mockReturnValue(HANDLE);
  });

  it('connects from the given local address', async () => {
    await network.connectTcp(TCP_OPTIONS);

    expect(CameraNetwork.connectTcp).toHaveBeenCalledWith(TCP_OPTIONS);
  });

  it('connects by the default route when the local address is null', async () => {
    await network.connectTcp({...TCP_OPTIONS, localAddress: null});

    expect(CameraNetwork.connectTcp).toHaveBeenCalledWith(
      expect.objectContaining({localAddress: null}),
    );
  });

  it('reads from the connected socket', async () => {
    CameraNetwork.readTcp.mockReturnValue(BYTES);
    const socket = await network.connectTcp(TCP_OPTIONS);

    await expect(socket.read(512)).resolves.toBe(BYTES);
    expect(CameraNetwork.readTcp).toHaveBeenCalledWith({
      handle: HANDLE,
      maxByteCount: 512,
    });
  });

  it('starts a write only after the previous one has finished', async () => {
    const steps = [];
    CameraNetwork.writeTcp.mockImplementation(async ({bytes}) => {
      steps.push(`start ${bytes}`);
      await Promise.resolve();
      steps.push(`end ${bytes}`);
    });
    const socket = await network.connectTcp(TCP_OPTIONS);

    await Promise.all([1, 2].map(byte => socket.write(Uint8Array.of(byte))));

    expect(steps).toEqual(['start 1', 'end 1', 'start 2', 'end 2']);
  });

  it('closes a TCP socket by its handle', async () => {
    (await network.connectTcp(TCP_OPTIONS)).close();

    expect(CameraNetwork.closeTcp).toHaveBeenCalledWith({handle: HANDLE});
  });

  it('sends a datagram to the given host and port', async () => {
    const socket = await network.openUdp({localAddress: '192.168.1.20'});

    await socket.send(BYTES, '192.168.1.2', 1900);

    expect(CameraNetwork.sendUdp).toHaveBeenCalledWith({
      handle: HANDLE,
      bytes: BYTES,
      host: '192.168.1.2',
      port: 1900,
    });
  });

  it('receives a datagram with its sender', async () => {
    const datagram = {bytes: BYTES, host: '192.168.1.2'};
    CameraNetwork.receiveUdp.mockReturnValue(datagram);
    const socket = await network.openUdp({localAddress: '192.168.1.20'});

    await expect(socket.receive()).resolves.toEqual(datagram);
  });

  it('closes a UDP socket by its handle', async () => {
    (await network.openUdp({localAddress: '192.168.1.20'})).close();

    expect(CameraNetwork.closeUdp).toHaveBeenCalledWith({handle: HANDLE});
  });

  it('reports a missing gateway as null', async () => {
    const address = {address: '192.168.1.20', prefixLength: 24};
    CameraNetwork.listInterfaces.mockReturnValue([
      {...address, name: 'any', transport: 'wifi'},
    ]);

    await expect(network.listInterfaces()).resolves.toEqual([
      {...address, gateway: null, kind: 'wifi'},
    ]);
  });
});

describe('interface classification', () => {
  it.each([
    ['android', {name: 'wlan0', transport: 'wifi'}, 'wifi'],
    ['android', {name: 'eth0', transport: 'ethernet'}, 'ethernet'],
    ['android', {name: 'wlan1', transport: null}, 'hotspot'],
    ['android', {name: 'swlan0', transport: null}, 'hotspot'],
    ['android', {name: 'ap0', transport: null}, 'hotspot'],
    ['ios', {name: 'en0'}, 'wifi'],
    ['ios', {name: 'en2'}, 'ethernet'],
    ['ios', {name: 'bridge100'}, 'hotspot'],
  ])('on %s classifies %j as %s', async (platform, entry, expectedKind) => {
    await expect(listKinds(platform, [entry])).resolves.toEqual([expectedKind]);
  });

  it.each([
    ['android', ['rmnet_data0', 'ccmni1', 'tun0', 'v4-wlan0']],
    ['ios', ['lo0', 'pdp_ip0', 'utun3', 'ipsec0']],
  ])(
    'on %s omits cellular, VPN and virtual interfaces',
    async (platform, names) => {
      const interfaces = names.map(name => ({name}));

      await expect(listKinds(platform, interfaces)).resolves.toEqual([]);
    },
  );

  it('omits a self-assigned address', async () => {
    const interfaces = [{name: 'en2', address: '169.254.7.1'}];

    await expect(listKinds('ios', interfaces)).resolves.toEqual([]);
  });
});

describe('local network permission', () => {
  it('reports the result of the probe on iOS', async () => {
    const {network, CameraNetwork} = createMockedAdapter('ios');
    CameraNetwork.requestPermission.mockReturnValue('denied');

    await expect(network.requestPermission()).resolves.toBe('denied');
  });

  it('is granted on an Android version that does not require it', async () => {
    const {network, CameraNetwork} = createMockedAdapter('android');
    CameraNetwork.isPermissionRequired.mockReturnValue(false);

    await expect(network.requestPermission()).resolves.toBe('granted');
  });

  it('is denied when Android will not ask again', async () => {
    const {network, CameraNetwork, PermissionsAndroid} =
      createMockedAdapter('android');
    CameraNetwork.isPermissionRequired.mockReturnValue(true);
    PermissionsAndroid.request.mockResolvedValue('never_ask_again');

    await expect(network.requestPermission()).resolves.toBe('denied');
  });
});
