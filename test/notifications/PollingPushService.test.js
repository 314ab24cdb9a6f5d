import {ApiError} from '../../tools/api/errors';
import PollingPushService, {
  POLL_INTERVAL_MS,
} from '../../tools/services/notifications/PollingPushService';
import {systemTimers} from '../camera/systemTimers';
import {FakeStorage} from '../support/fakes/FakeStorage';

const createPage = (items, cursor, hasMore = false) => ({
  items,
  cursor,
  hasMore,
});

let api;
let onError;
let received;
let service;

const register = async (userId = 'user') => {
  const unregister = service.register({api, userId});
  await jest.advanceTimersByTimeAsync(0);
  return unregister;
};

const listCursors = () =>
  api.get.mock.calls.map(([, {params}]) => params.since);

beforeEach(() => {
  jest.useFakeTimers();
  api = {get: jest.fn().mockResolvedValue(createPage([], '7'))};
  onError = jest.fn();
  received = [];
  const storage = new FakeStorage();
  service = new PollingPushService({storage, timers: systemTimers, onError});
  service.onMessage(message => received.push(message.id));
});

afterEach(() => jest.clearAllTimers());

it('polls from the cursor of the previous response', async () => {
  await register();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(listCursors()).toEqual([null, '7']);
});

it('emits the messages of every page', async () => {
  api.get
    .mockResolvedValueOnce(createPage([{id: 'first'}], '1', true))
    .mockResolvedValueOnce(createPage([{id: 'second'}], '2'));

  await register();

  expect(received).toEqual(['first', 'second']);
});

it('keeps a cursor for each user between registrations', async () => {
  for (const userId of ['user', 'other', 'user']) {
    (await register(userId))();
  }

  expect(listCursors()).toEqual([null, null, '7']);
});

it('continues after a failed request without reporting it', async () => {
  api.get.mockRejectedValueOnce(new ApiError({code: 'network_error'}));

  await register();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(api.get).toHaveBeenCalledTimes(2);
  expect(onError).not.toHaveBeenCalled();
});

it('stops polling when it is unregistered', async () => {
  const unregister = await register();

  unregister();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(api.get).toHaveBeenCalledTimes(1);
});
