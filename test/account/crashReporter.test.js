import Bugsnag from '@bugsnag/expo';

import {createCrashReporter} from '../../tools/services/account/crashReporter';

jest.mock('@bugsnag/expo', () => ({start: jest.fn()}));

const getReportedMessage = errorMessage => {
  createCrashReporter('api-key');
  const event = {errors: [{errorMessage}]};
  Bugsnag.start.mock.lastCall[0].onError(event);
  return event.errors[0].errorMessage;
};

beforeEach(() => {
  jest.resetAllMocks();
});

it('does not start without an API key', () => {
  createCrashReporter(undefined).report(new Error('Rendering failed'));

  expect(Bugsnag.start).not.toHaveBeenCalled();
});

it('identifies the user by id only', () => {
  const client = {setUser: jest.fn()};
  Bugsnag.start.mockReturnValue(client);

  createCrashReporter('api-key').setUser('user-id');

  expect(client.setUser.mock.calls).toEqual([['user-id']]);
});

it.each([
  'file:///var/mobile/Documents/uploads/DSC_0001.JPG',
  '/data/user/0/app.shutterbeam/files/photo',
  'uploads/session/photo.part',
  'DSC_0001.JPG',
  'data:image/jpeg;base64,/9j/4AAQSkZJRg==',
  'https://photos.example.com/e/0123456789abcdef0123456789abcdef',
  'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl',
  'abcdef01abcdef01abcdef01abcdef01',
  'studio@example.com',
])('removes %s from a message', secret => {
  expect(getReportedMessage(`Cannot read ${secret} now`)).toBe(
    'Cannot read [redacted] now',
  );
});

it('keeps an ordinary message', () => {
  const message = "Cannot read property 'displayName' of undefined";

  expect(getReportedMessage(message)).toBe(message);
});
