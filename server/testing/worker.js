// Runs test files one after another in one process, which loads the server only once. Each worker
// takes the next file that no other has claimed.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe } from 'node:test';
import { pathToFileURL } from 'node:url';
import { reuseDatabases } from './database.js';

const { files, claims } = JSON.parse(process.env.TEST_QUEUE);
const env = { ...process.env };

function restoreEnv() {
  for (const name of Object.keys(process.env)) if (!(name in env)) delete process.env[name];
  Object.assign(process.env, env);
}

function claim(index) {
  try {
    mkdirSync(join(claims, String(index)));
    return true;
  } catch (error) {
    if (error.code === 'EEXIST') return false;
    throw error;
  }
}

const closeDatabases = reuseDatabases();
for (const [index, file] of files.entries()) {
  if (!claim(index)) continue;
  await describe(file, async () => void (await import(pathToFileURL(file))));
  restoreEnv();
}
await closeDatabases();
