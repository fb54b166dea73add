import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { workQueue } from './workQueue.js';

test('work runs a few at a time, too much is refused, and a failure frees its place', async () => {
  const inTurn = workQueue({ atOnce: 2, maxWaiting: 3, whenFull: 'Busy' });
  let [running, most] = [0, 0];
  async function fail() {
    most = Math.max(most, (running += 1));
    await setImmediate();
    running -= 1;
    throw new Error('Ran');
  }
  const outcomes = await Promise.allSettled(Array.from({ length: 6 }, () => inTurn(fail)));
  assert.deepEqual(
    outcomes.map(({ reason }) => reason.message),
    [...Array(5).fill('Ran'), 'Busy'],
  );
  assert.equal(most, 2);
  assert.equal(await inTurn(async () => 'Done'), 'Done');
});
