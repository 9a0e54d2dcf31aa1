import { createTestDevice } from '../../tests/support/testPhone.js';
import { startScheduler } from './scheduler.js';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('failures are retried ever more slowly, and success returns to every two minutes', async () => {
  const seconds = [];
  const scheduler = startScheduler(
    createTestDevice(),
    async () => seconds.push(Date.now() / 1000) > 5,
  );
  await jest.advanceTimersByTimeAsync(400_000);
  await scheduler.stop();
  expect(seconds).toEqual([0, 10, 30, 70, 150, 270, 390]);
  expect(jest.getTimerCount()).toBe(0);
});

test('requests made during a run share one more run', async () => {
  const device = createTestDevice();
  const sync = jest.fn(
    () => new Promise(resolve => setTimeout(resolve, 1000, true)),
  );
  const scheduler = startScheduler(device, sync);
  await jest.advanceTimersByTimeAsync(500);
  scheduler.request();
  device.listeners.foreground.forEach(listener => listener());
  expect(sync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(5000);
  await scheduler.stop();
  expect([sync.mock.calls.length, device.listeners.foreground.size]).toEqual([
    2, 0,
  ]);
});
