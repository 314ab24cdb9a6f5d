import {createMockedAdapter} from './createMockedAdapter';

const NOTIFICATION = {channelName: 'Camera', title: 'Gala', text: 'Connected'};

let adapter;

beforeEach(() => {
  adapter = createMockedAdapter('android');
});

describe('Android timers', () => {
  it('runs a callback once when its native timer fires', () => {
    const callback = jest.fn();
    adapter.timers.setTimeout(callback, 5000);
    const [[{timerId, delayMs}]] =
      adapter.CameraBackground.startTimer.mock.calls;

    adapter.CameraBackground.emit({timerId});
    adapter.CameraBackground.emit({timerId});

    expect(delayMs).toBe(5000);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('cancels the native timer on clearTimeout', () => {
    const timerId = adapter.timers.setTimeout(jest.fn(), 5000);

    adapter.timers.clearTimeout(timerId);

    expect(adapter.CameraBackground.cancelTimer).toHaveBeenCalledWith({
      timerId,
    });
  });

  it('ignores the event of a timer that was cleared too late', () => {
    const callback = jest.fn();
    const timerId = adapter.timers.setTimeout(callback, 5000);

    adapter.timers.clearTimeout(timerId);
    adapter.CameraBackground.emit({timerId});

    expect(callback).not.toHaveBeenCalled();
  });

  it('accepts clearTimeout of a timer that was never set', () => {
    expect(() => adapter.timers.clearTimeout(undefined)).not.toThrow();
  });
});

describe('the Android background service', () => {
  it('starts with the texts of its notification', async () => {
    await adapter.backgroundService.start(NOTIFICATION);

    expect(adapter.CameraBackground.startService).toHaveBeenCalledWith(
      NOTIFICATION,
    );
  });

  it('resolves to false when the system refuses to start it', async () => {
    adapter.CameraBackground.startService.mockRejectedValue(new Error());

    await expect(adapter.backgroundService.start(NOTIFICATION)).resolves.toBe(
      false,
    );
  });

  it('keeps the headless task pending until it stops', async () => {
    const steps = [];
    await adapter.backgroundService.start(NOTIFICATION);
    const task = adapter.headlessTasks
      .CameraSession()
      .then(() => steps.push('task finished'));
    await adapter.backgroundService.start(NOTIFICATION);

    steps.push('stop');
    await adapter.backgroundService.stop();
    await task;

    expect(steps).toEqual(['stop', 'task finished']);
  });

  it('finishes a headless task that starts after the stop', async () => {
    await adapter.backgroundService.start(NOTIFICATION);
    await adapter.backgroundService.stop();

    await expect(
      adapter.headlessTasks.CameraSession(),
    ).resolves.toBeUndefined();
  });
});
