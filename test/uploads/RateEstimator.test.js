import RateEstimator from '../../tools/uploads/RateEstimator';

const createTransfer = durationMs => () =>
  new Promise(resolve => setTimeout(resolve, durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('adds up the rates of transfers that share the link', async () => {
  const estimator = new RateEstimator();
  estimator.measureTransfer(1000, createTransfer(100));
  estimator.measureTransfer(1000, createTransfer(100));
  await jest.advanceTimersByTimeAsync(100);

  expect(estimator.getBytesPerMs()).toBe(20);
});

it('takes no sample from a failed transfer', async () => {
  const estimator = new RateEstimator();
  await estimator
    .measureTransfer(1000, () => Promise.reject(new Error('Reset')))
    .catch(() => {});

  expect(estimator.getBytesPerMs()).toBeNull();
});
