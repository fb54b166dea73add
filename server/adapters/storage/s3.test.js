import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { startLoopback } from '../../testing/loopback.js';
import { s3Storage } from './s3.js';

const statuses = [];
const requests = [];
const service = await startLoopback(({ method, body }) => {
  requests.push(`${method} ${body}`.trim());
  return [statuses.shift(), 'stored'];
});
const credentials = { region: 'us-east-1', accessKeyId: 'id', secretAccessKey: 'secret' };
const s3 = s3Storage({ endpoint: service.url, bucket: 'media', ...credentials });

test('a 500 or 503 is tried again, with the whole body', async () => {
  statuses.push(500, 503, 200, 503, 200);
  await s3.put('a', Buffer.from('photo'));
  assert.equal(await text(await s3.read('a')), '"stored"');
  assert.deepEqual(requests.splice(0), ['PUT photo', 'PUT photo', 'PUT photo', 'GET', 'GET']);
});

test('it gives up after four tries, and never repeats a refusal', async () => {
  statuses.push(503, 503, 503, 503, 403);
  await assert.rejects(s3.remove('a'), /answered DELETE with 503/);
  await assert.rejects(s3.size('a'), /answered HEAD with 403/);
  assert.deepEqual(requests.splice(0), ['DELETE', 'DELETE', 'DELETE', 'DELETE', 'HEAD']);
});
