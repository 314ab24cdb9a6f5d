import {createMockedAdapter} from './createMockedAdapter';

const HANDLE = 3;
const BYTES = Uint8Array.of(12, 0, 0, 0);
const DEVICES = [{id: 'device', vendorId: 0x04b0, hasPtpInterface: true}];

let usb;
let CameraUsb;

describe.each(['android', 'ios'])('USB on %s', platform => {
  beforeEach(() => {
    ({usb, CameraUsb} = createMockedAdapter(platform));
    CameraUsb.listDevices.mockReturnValue(DEVICES);
  });

  it('lists the attached devices', async () => {
    CameraUsb.requestPermission.mockReturnValue(true);

    await expect(usb.listDevices()).resolves.toEqual(DEVICES);
  });

  it('rejects with usb_permission_denied when the user refuses', async () => {
    CameraUsb.requestPermission.mockReturnValue(false);

    const opening = usb.listDevices().then(([{id}]) => usb.openDevice(id));

    await expect(opening).rejects.toMatchObject({
      code: 'usb_permission_denied',
    });
  });
});

describe('an open Android device', () => {
  let device;

  beforeEach(async () => {
    ({usb, CameraUsb} = createMockedAdapter('android'));
    CameraUsb.requestPermission.mockReturnValue(true);
    CameraUsb.openDevice.mockReturnValue({handle: HANDLE, maxPacketSize: 512});
    device = await usb.openDevice('device');
  });

  it('is a bulk device with the packet size of its endpoint', () => {
    expect(device).toMatchObject({kind: 'bulk', maxPacketSize: 512});
  });

  it('reads with the given limit and timeout', async () => {
    await device.read(1024, 5000);

    expect(CameraUsb.readBulk).toHaveBeenCalledWith({
      handle: HANDLE,
      maxByteCount: 1024,
      timeoutMs: 5000,
    });
  });

  it('writes with the given timeout', async () => {
    await device.write(BYTES, 5000);

    expect(CameraUsb.writeBulk).toHaveBeenCalledWith({
      handle: HANDLE,
      bytes: BYTES,
      timeoutMs: 5000,
    });
  });

  it.each([
    ['reset', 'resetDevice'],
    ['close', 'closeDevice'],
  ])('passes %s to %s', async (methodName, nativeName) => {
    await device[methodName]();

    expect(CameraUsb[nativeName]).toHaveBeenCalledWith({handle: HANDLE});
  });
});

describe('an open iOS device', () => {
  let device;

  beforeEach(async () => {
    ({usb, CameraUsb} = createMockedAdapter('ios'));
    CameraUsb.openDevice.mockReturnValue(HANDLE);
    device = await usb.openDevice('device');
  });

  it('sends a command that has no data phase', async () => {
    await device.sendCommand(BYTES, null);

    expect(CameraUsb.sendCommand).toHaveBeenCalledWith({
      handle: HANDLE,
      command: BYTES,
      data: null,
    });
  });

  it('reports only its own events', () => {
    const listener = jest.fn();
    device.onEvent(listener);

    CameraUsb.emit({handle: HANDLE + 1, container: new Uint8Array()});
    CameraUsb.emit({handle: HANDLE, container: BYTES});

    expect(listener.mock.calls).toEqual([[BYTES]]);
  });

  it('reports no event after the listener unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = device.onEvent(listener);

    unsubscribe();
    CameraUsb.emit({handle: HANDLE, container: BYTES});

    expect(listener).not.toHaveBeenCalled();
  });

  it('closes by its handle', () => {
    device.close();

    expect(CameraUsb.closeDevice).toHaveBeenCalledWith({handle: HANDLE});
  });
});
