import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { io } from 'socket.io-client';
import { WebSocketServer } from 'ws';
import { toFormData } from '../../src/utils/device/localFile';
import { network } from '.';

const folder = mkdtempSync(join(tmpdir(), 'uploads-'));
let server, address, http, received;

beforeAll(async () => {
  server = createServer(async (request, response) => {
    // Not recorded: its sender gives up, so it may only arrive during the next test.
    if (request.url === '/silent') return;
    const body = Buffer.concat(await request.toArray());
    received.push({ headers: request.headers, body });
    response.writeHead(request.url === '/missing' ? 404 : 200).end('{"greeting":"héllo"}');
  });
  // Just enough of the Socket.IO protocol to accept a client and acknowledge one event.
  new WebSocketServer({ server }).on('connection', (socket) => {
    socket.send('0{"sid":"a","upgrades":[],"pingInterval":25000,"pingTimeout":20000}');
    socket.on('message', (packet) =>
      socket.send(`${packet}` === '40' ? '40{"sid":"b"}' : '430[7]'),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  address = `http://127.0.0.1:${server.address().port}`;
  http = axios.create({ baseURL: address });
});
beforeEach(() => {
  received = [];
});
afterAll(() => {
  server.close();
  rmSync(folder, { recursive: true });
});

test('axios exchanges JSON and sees statuses and timeouts', async () => {
  expect((await http.post('/', { name: 'Zoë' })).data).toEqual({ greeting: 'héllo' });
  expect(`${received[0].body}`).toBe('{"name":"Zoë"}');
  await expect(http.get('/missing')).rejects.toMatchObject({ response: { status: 404 } });
  await expect(http.get('/silent', { timeout: 20 })).rejects.toThrow(/timeout/);
});

test('a local file is uploaded from disk, with progress', async () => {
  const bytes = Buffer.alloc(200_000, 0xfe);
  writeFileSync(join(folder, 'a.jpg'), bytes);
  const file = { uri: `file://${folder}/a.jpg`, name: 'a.jpg', type: 'image/jpeg' };
  const progress = [];

  await http.post('/', toFormData(file), {
    onUploadProgress: (event) => progress.push(event.progress),
  });

  expect(received[0].headers['content-type']).toMatch(/^multipart\/form-data; boundary=/);
  expect(`${received[0].body}`).toContain('name="file"; filename="a.jpg"');
  expect(received[0].body.includes(bytes)).toBe(true);
  expect(progress[0]).toBeLessThan(1);
  expect(progress.at(-1)).toBe(1);
});

test('a failed request never arrives, and one whose reply is lost does', async () => {
  network.failNext('POST /first');
  network.loseNextReply('POST /second');
  await expect(http.post('/first')).rejects.toThrow('Network Error');
  expect(received).toHaveLength(0);
  await expect(http.post('/second')).rejects.toThrow('Network Error');
  expect(received).toHaveLength(1);
});

test('going offline tells NetInfo, drops the socket and fails requests', async () => {
  const socket = io(address, { transports: ['websocket'], reconnection: false });
  expect(await socket.emitWithAck('ping')).toBe(7);
  const dropped = new Promise((resolve) => socket.on('disconnect', resolve));

  network.goOffline();

  await dropped;
  expect((await NetInfo.fetch()).isConnected).toBe(false);
  await expect(http.get('/')).rejects.toThrow('Network Error');
  network.goOnline();
  expect((await NetInfo.fetch()).isConnected).toBe(true);
  expect((await http.get('/')).status).toBe(200);
});
