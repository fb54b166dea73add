import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SHORT_CLIP } from '../../testing/reviews.js';
import { SMALL_PHOTO, ok, refused, startServer } from '../../testing/server.js';

const server = await startServer();

test("one member's videos take turns, so they cannot keep another member's waiting", async (t) => {
  const [eager, other] = [await server.member(), await server.member()];
  const { transcoder } = server.context.adapters;
  const { check } = transcoder;
  let reached, release;
  const firstReached = new Promise((resolve) => (reached = resolve));
  const released = new Promise((resolve) => (release = resolve));
  t.after(() => release());
  const checked = t.mock.method(transcoder, 'check');
  checked.mock.mockImplementationOnce(async (...video) => {
    reached();
    await released;
    return check(...video);
  });

  const uploads = [1, 2, 3, 4].map(() => eager.upload('/me/video', SHORT_CLIP));
  const { message } = await refused(Promise.race(uploads), 429, 'rate_limited');
  assert.match(message, /3 video uploads at once/);
  await firstReached;
  await ok(other.upload('/me/video', SHORT_CLIP));
  await ok(eager.upload('/me/photos', SMALL_PHOTO));
  assert.equal(checked.mock.callCount(), 2);

  release();
  const statuses = (await Promise.all(uploads)).map(({ status }) => status);
  assert.deepEqual(statuses.sort(), [200, 200, 200, 429]);
  await ok(eager.upload('/me/video', SHORT_CLIP));
});

test('an upload that is refused gives up its place', async () => {
  const member = await server.member();
  for (let count = 0; count < 4; count += 1) {
    await refused(member.upload('/me/video', 'Not a video'), 422, 'invalid_video');
  }
});
