const INTERFACE_NAME = 'en0';

/** Implements the mocked Kotlin or Swift functions with `platform`, a Node Platform. */
export const implementNativeModules = (mocks, platform) => {
  const resources = new Map();
  let lastHandle = 0;

  const addResource = resource => {
    lastHandle += 1;
    resources.set(lastHandle, resource);
    return lastHandle;
  };
  const closeResource = ({handle}) => {
    resources.get(handle)?.close();
    resources.delete(handle);
  };
  const withResource = operation => async values => {
    if (!resources.has(values.handle)) {
      throw new Error(`Handle ${values.handle} is closed`);
    }
    return operation(resources.get(values.handle), values);
  };

  const {network, usb, timers} = platform;
  const nodeTimersById = new Map();
  const implementations = {
    CameraNetwork: {
      isPermissionRequired: () => false,
      requestPermission: network.requestPermission,
      listInterfaces: () =>
        platform.interfaces.map(({address, prefixLength, kind}) => ({
          name: INTERFACE_NAME,
          address,
          prefixLength,
          transport: kind,
        })),
      connectTcp: async options =>
        addResource(await network.connectTcp(options)),
      // The native side returns a plain Uint8Array, without Buffer's methods.
      readTcp: withResource(
        async (socket, {maxByteCount}) =>
          new Uint8Array(await socket.read(maxByteCount)),
      ),
      writeTcp: withResource((socket, {bytes}) => socket.write(bytes)),
      closeTcp: closeResource,
      openUdp: async options => addResource(await network.openUdp(options)),
      sendUdp: withResource((socket, {bytes, host, port}) =>
        socket.send(bytes, host, port),
      ),
      receiveUdp: withResource(socket => socket.receive()),
      closeUdp: closeResource,
    },
    CameraUsb: {
      requestPermission: () => true,
      listDevices: usb.listDevices,
      openDevice: async ({deviceId}) => {
        const device = await usb.openDevice(deviceId);
        const handle = addResource(device);
        if (device.kind === 'bulk') {
          return {handle, maxPacketSize: device.maxPacketSize};
        }
        device.onEvent(container => mocks.CameraUsb.emit({handle, container}));
        return handle;
      },
      readBulk: withResource((device, {maxByteCount}) =>
        device.read(maxByteCount),
      ),
      writeBulk: withResource((device, {bytes}) => device.write(bytes)),
      resetDevice: withResource(device => device.reset()),
      sendCommand: withResource((device, {command, data}) =>
        device.sendCommand(command, data),
      ),
      closeDevice: closeResource,
    },
    CameraBackground: {
      startTimer: ({timerId, delayMs}) => {
        const emit = () => mocks.CameraBackground.emit({timerId});
        nodeTimersById.set(timerId, timers.setTimeout(emit, delayMs));
      },
      cancelTimer: ({timerId}) =>
        timers.clearTimeout(nodeTimersById.get(timerId)),
    },
  };

  // Each platform declares only some of these modules and functions.
  for (const [moduleName, functions] of Object.entries(implementations)) {
    for (const [name, implementation] of Object.entries(functions)) {
      mocks[moduleName]?.[name]?.mockImplementation(implementation);
    }
  }
  return {getOpenHandleCount: () => resources.size};
};
