import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { freePort } from './freePort.mjs';
import { startProgram } from './program.mjs';

/** A throwaway S3 server with one bucket, wholly on loopback. WEED_PATH can name the program. */
export async function startSeaweedFs() {
  const folder = mkdtempSync(join(tmpdir(), 'gift-dating-s3-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: 'app', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  /** @type {Record<string, string | number>} */
  const options = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': 'false',
    'master.electionTimeout': '1s',
    'master.volumeSizeLimitMB': 1024,
    'volume.max': 32,
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: 'true',
    's3.config': join(folder, 's3.json'),
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const part of ['master', 'volume', 'filer', 's3']) {
    options[`${part}.port`] = await freePort();
    options[`${part}.port.grpc`] = await freePort();
  }
  const endpoint = `http://127.0.0.1:${options['s3.port']}`;
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    service: 's3',
    retries: 0,
  });
  async function isReady() {
    const signal = AbortSignal.timeout(10_000);
    await client.fetch(`${endpoint}/media`, { method: 'PUT', signal });
    const body = randomUUID().repeat(100);
    return (await client.fetch(`${endpoint}/media/ready`, { method: 'PUT', body, signal })).ok;
  }
  const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const command = [process.env.WEED_PATH || 'weed', `-logdir=${folder}`, 'server', ...flags];
  const launch = () => startProgram(command, { isReady, cwd: folder });

  let program = await launch();
  return {
    settings: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: 'media',
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
    start: async () => void (program = await launch()),
    crash: () => program.stop(),
    freeze: () => program.child.kill('SIGSTOP'),
    thaw: () => program.child.kill('SIGCONT'),
    async remove() {
      await program.stop();
      rmSync(folder, { recursive: true });
    },
  };
}
