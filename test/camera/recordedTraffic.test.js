// Exchanges recorded from a Canon EOS R and a Sony RX100 VII, from github.com/simonmitchell/rocc.

import {readFileSync} from 'node:fs';
import path from 'node:path';
import {DEFAULT_TIMING} from '../../modules/camera-link/src/constants';
import {parseCanonEvents} from '../../modules/camera-link/src/drivers/canon/parseCanonEvents';
import {parseSonyProperties} from '../../modules/camera-link/src/drivers/sony/sonyDatasets';
import {
  CanonOperation,
  CanonProperty,
  Event,
  Operation,
  Response,
  SonyDestination,
  SonyOperation,
  SonyProperty,
} from '../../modules/camera-link/src/ptp/codes';
import {parseDeviceInfo} from '../../modules/camera-link/src/ptp/datasets';
import {
  encodeInitCommandRequest,
  encodeOperation,
  PacketType,
  parseMessage,
  readControlPacket,
} from '../../modules/camera-link/src/transports/ptpIpPackets';
import {PtpIpTransport} from '../../modules/camera-link/src/transports/PtpIpTransport';
import {StreamReader} from '../../modules/camera-link/src/transports/StreamReader';
import {readParameters} from './simulator/encoding';
import {systemTimers} from './systemTimers';

const SAMPLE_DATA_DIRECTORY = process.env.SAMPLE_DATA_DIRECTORY;
const describeWithData = SAMPLE_DATA_DIRECTORY ? describe : describe.skip;

const readText = fileName =>
  readFileSync(
    path.join(SAMPLE_DATA_DIRECTORY, 'camera-traffic', fileName),
    'utf8',
  );

const parseHex = text => Buffer.from(text.replace(/\s/g, ''), 'hex');

/** Returns [{sent, replies, events}]. One file has a trailing comma. */
const readSteps = flowName =>
  JSON.parse(
    readText(`PTPFlow_${flowName}.json`).replace(/,(\s*[\]}])/g, '$1'),
  ).steps.map(({packetReceived, response}) => {
    const listPackets = loop =>
      (response ?? [])
        .filter(packet => packet.loop === loop)
        .map(({data}) => parseHex(data));
    return {
      sent: parseHex(packetReceived.data),
      replies: listPackets('control'),
      events: listPackets('event'),
    };
  });

const isOperation = ({sent}) =>
  sent.readUInt32LE(4) === PacketType.OPERATION_REQUEST;

const toRequest = ({sent}) => ({
  code: sent.readUInt16LE(12),
  transactionId: sent.readUInt32LE(14),
  parameters: readParameters(sent.subarray(18)),
});

const createReplaySocket = packets => {
  const remaining = [...packets];
  return {
    read: async () => remaining.shift() ?? new Uint8Array(0),
    write: async () => {},
    close: () => {},
  };
};

const createTransport = packets =>
  new PtpIpTransport(createReplaySocket(packets), {
    timers: systemTimers,
    timing: DEFAULT_TIMING,
  });

const replayStep = async step => {
  const chunks = [];
  const response = await createTransport(step.replies).execute({
    ...toRequest(step),
    maxByteCount: 65_536,
    onData: chunk => chunks.push(chunk),
  });
  return {...response, data: Buffer.concat(chunks)};
};

const replayOperation = (flowName, operationCode) =>
  replayStep(
    readSteps(flowName)
      .filter(isOperation)
      .find(step => toRequest(step).code === operationCode),
  );

describeWithData('recorded traffic', () => {
  it.each([
    'Canon_Connect',
    'Sony_Connect',
    'Sony_Connect_Already_Open',
    'Sony_GetEvent',
    'Sony_TakePic',
  ])('reads every reply of %s', async flowName => {
    const steps = readSteps(flowName).filter(
      step => isOperation(step) && step.replies.length > 0,
    );

    const responses = await Promise.all(steps.map(replayStep));

    expect(responses.map(({code}) => code)).toEqual(
      steps.map(({replies}) => replies.at(-1).readUInt16LE(8)),
    );
  });

  it('encodes the recorded Canon requests byte for byte', () => {
    const [{sent: init}, , ...steps] = readSteps('Canon_Connect');
    const identity = {guid: init.subarray(8, 24), name: 'iPhone Xs Max'};

    const packets = [
      encodeInitCommandRequest(identity),
      ...steps.flatMap(step => encodeOperation(toRequest(step))),
    ];

    expect(packets.map(packet => Buffer.from(packet))).toEqual([
      init,
      ...steps.map(({sent}) => sent),
    ]);
  });

  it('completes a handshake whose acknowledgement has no version', async () => {
    const [command, event] = readSteps('Sony_Connect');
    const eventSocket = createReplaySocket(event.events);
    jest.spyOn(eventSocket, 'write');

    await createTransport(command.replies).initialize({
      identity: {guid: new Uint8Array(16), name: 'Test'},
      connectEventSocket: async () => eventSocket,
      pairingTimeoutMs: 10_000,
    });

    expect(Buffer.from(eventSocket.write.mock.calls[0][0])).toEqual(event.sent);
  });

  it('reads the DeviceInfo of an EOS R', async () => {
    const {data} = await replayOperation(
      'Canon_Connect',
      Operation.GET_DEVICE_INFO,
    );

    expect(parseDeviceInfo(data)).toMatchObject({
      manufacturer: 'Canon.Inc',
      model: 'Canon EOS R',
      serialNumber: 'a2118dd440db48f893b0d96117d1fd6',
      operations: expect.arrayContaining([
        Operation.GET_OBJECT_INFO,
        Operation.GET_PARTIAL_OBJECT,
        ...Object.values(CanonOperation),
      ]),
    });
  });

  it('reads the properties in the first GetEvent of a Canon', () => {
    const {values, allowedValues} = parseCanonEvents(
      parseHex(readText('Canon_Event_Prop_And_Available.hexstring')),
    );

    expect(values.get(CanonProperty.CAPTURE_DESTINATION)).toBe(2);
    expect(allowedValues.get(CanonProperty.CAPTURE_DESTINATION)).toEqual([
      2, 6, 4,
    ]);
  });

  it('reads the DeviceInfo of an RX100 VII', async () => {
    const {data} = await replayOperation(
      'Sony_Connect',
      Operation.GET_DEVICE_INFO,
    );

    expect(parseDeviceInfo(data)).toMatchObject({
      manufacturer: 'Sony Corporation',
      model: 'DSC-RX100M7',
      operations: expect.arrayContaining([
        SonyOperation.CONNECT,
        SonyOperation.GET_ALL_PROPERTIES,
      ]),
    });
  });

  it('reads all 78 properties of an RX100 VII', async () => {
    const {data} = await replayOperation(
      'Sony_GetEvent',
      SonyOperation.GET_ALL_PROPERTIES,
    );

    const properties = parseSonyProperties(data);

    expect(properties.size).toBe(78);
    expect(properties.get(SonyProperty.BUFFERED_FILE_COUNT).value).toBe(0);
    expect(properties.get(SonyProperty.SAVE_DESTINATION)).toEqual({
      byteCount: 2,
      value: SonyDestination.HOST,
      // This body takes a new destination only from its own menu.
      allowedValues: [],
    });
  });

  it('reads the refusal of a Sony that holds an earlier session', async () => {
    const {code} = await replayOperation(
      'Sony_Connect_Already_Open',
      SonyOperation.CONNECT,
    );

    expect(code).toBe(Response.SONY_AUTHENTICATION_FAILED);
  });

  it('reads the event of a new Sony photo', async () => {
    const packet = readSteps('Sony_TakePic')
      .flatMap(({events}) => events)
      .at(-1);

    const {payload} = await readControlPacket(
      new StreamReader(async () => packet),
    );

    expect(parseMessage(payload).code).toBe(Event.SONY_OBJECT_ADDED);
  });
});
