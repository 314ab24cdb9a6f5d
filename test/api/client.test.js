import {once} from 'node:events';
import http from 'node:http';

import {createApiClient} from '../../tools/api/client';
import {createAuthStore, TOKEN_KEY} from '../../tools/stores/authStore';
import {FakeStorage} from '../support/fakes/FakeStorage';

const FIRST_SESSION = {token: 'first-token', user: {id: 'first'}};
const SECOND_SESSION = {token: 'second-token', user: {id: 'second'}};

let server;
let secureStorage;
let authStore;
let api;

/** Sends a GET and resolves once the server holds it, unanswered. */
const startRequest = async () => {
  const received = once(server, 'request');
  const result = api.get('/events').catch(error => error);
  const [request, response] = await received;
  return {request, response, result};
};

const sendRequest = async ({status = 200, headers, body = '{}'}) => {
  const {response, result} = await startRequest();
  response.writeHead(status, headers).end(body);
  return result;
};

beforeEach(async () => {
  server = http.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  secureStorage = new FakeStorage();
  authStore = createAuthStore({secureStorage, storage: new FakeStorage()});
  await authStore.getState().signIn(FIRST_SESSION);
  api = createApiClient({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    authStore,
    userId: FIRST_SESSION.user.id,
  });
});

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

it('sends the token of its user', async () => {
  const {request} = await startRequest();

  expect(request.headers.authorization).toBe('Bearer first-token');
});

it('sends no token once another user has signed in', async () => {
  await authStore.getState().signIn(SECOND_SESSION);

  const {request} = await startRequest();

  expect(request.headers.authorization).toBeUndefined();
});

it('stores a renewed token', async () => {
  await sendRequest({headers: {'X-Session-Token': 'renewed-token'}});

  expect(await secureStorage.getItem(TOKEN_KEY)).toBe('renewed-token');
});

it('ends the session on a 401', async () => {
  await sendRequest({status: 401});

  expect(authStore.getState()).toMatchObject({
    status: 'signedOut',
    signOutReason: 'expired',
  });
});

it('keeps the session when a 401 answers a replaced token', async () => {
  const {response, result} = await startRequest();
  await authStore.getState().replaceToken('renewed-token');

  response.writeHead(401).end();
  await result;

  expect(authStore.getState().status).toBe('signedIn');
});

it('rejects with the code and details of the response', async () => {
  const body = {code: 'duplicate_photo', message: 'Duplicate', photoId: 'id'};

  const error = await sendRequest({status: 409, body: JSON.stringify(body)});

  expect(error).toMatchObject({
    code: 'duplicate_photo',
    status: 409,
    details: {photoId: 'id'},
  });
});

it('reports the HTML error page of a proxy as server_error', async () => {
  const error = await sendRequest({status: 502, body: '<h1>Bad Gateway</h1>'});

  expect(error.code).toBe('server_error');
});

it('reports a dropped connection as network_error', async () => {
  const {request, result} = await startRequest();

  request.socket.destroy();

  expect((await result).code).toBe('network_error');
});

it('reports a timeout after 15 seconds without a response', async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  const {result} = await startRequest();

  jest.advanceTimersByTime(15_000);

  expect((await result).code).toBe('timeout');
});
