import { createQueue } from './queue.js';

test('work runs in order, knows when more waits, and outlives a failure', async () => {
  const queue = createQueue();
  const outcomes = await Promise.allSettled([
    queue.run(() => Promise.reject(new Error('full'))),
    queue.run(queue.hasWaiting),
    queue.run(queue.hasWaiting),
  ]);
  expect(outcomes).toMatchObject([
    { status: 'rejected' },
    { value: true },
    { value: false },
  ]);
});
