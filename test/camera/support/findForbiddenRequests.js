// Written from the protocol with literal codes, so that a mistake in the allowlist cannot hide here.

const FORBIDDEN_OPERATIONS = {
  all: {
    0x100b: 'DeleteObject',
    0x100c: 'SendObjectInfo',
    0x100d: 'SendObject',
    0x100e: 'InitiateCapture',
    0x100f: 'FormatStore',
    0x1010: 'ResetDevice',
    0x1013: 'PowerDown',
  },
  canon: {
    0x9105: 'DeleteObject',
    0x9106: 'FormatStore',
    0x910f: 'RemoteRelease',
    0x911a: 'PCHDDCapacity',
    0x911b: 'SetUILock',
    0x9128: 'RemoteReleaseOn',
    0x9153: 'GetViewFinderData',
  },
  nikon: {
    0x90c0: 'Capture',
    0x90c2: 'ChangeCameraMode',
    0x90c3: 'DeleteImageInMemory',
    0x9201: 'StartLiveView',
    0x9207: 'InitiateCaptureRecInMedia',
  },
  sony: {0x9207: 'ControlDevice', 0x9250: 'DeleteContent'},
};

const isForbiddenWrite = {
  canon: ({code, data}) =>
    code === 0x9110 &&
    data.readUInt32LE(4) === 0xd11c &&
    data.readUInt32LE(8) === 4,
  nikon: ({code, parameters, data}) =>
    code === 0x1016 && parameters[0] === 0xd10b && data[0] !== 0,
  sony: ({code, parameters, data}) =>
    (code === 0x9205 && parameters[0] === 0xd25a) ||
    (code === 0x9205 && parameters[0] === 0xd222 && data[0] === 1) ||
    (code === 0x9210 && parameters[1] === 1),
};

/** Returns the recorded requests that endanger the card or the controls, or that the camera lacks. */
export const findForbiddenRequests = camera => {
  const {brand} = camera.options;
  return camera.requests.filter(
    request =>
      request.code in FORBIDDEN_OPERATIONS.all ||
      request.code in FORBIDDEN_OPERATIONS[brand] ||
      !camera.handlers.has(request.code) ||
      isForbiddenWrite[brand](request),
  );
};
