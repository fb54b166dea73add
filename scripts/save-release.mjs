// Saves a database, a media folder and a phone's state made by this version, for later versions'
// tests to open. Run it once, as the last step before a release.
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { run } from './setup/run.mjs';

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
const folder = join('e2e/releases', version);
const draft = (process.env.RELEASE_FOLDER = mkdtempSync(join(tmpdir(), 'gift-dating-release-')));
process.on('exit', () => rmSync(draft, { recursive: true }));

run('node scripts/test-server.mjs --postgres server/testing/releases/save.js');
run('npx jest --selectProjects ios --testMatch "**/jest/releases/save.js"');
rmSync(folder, { recursive: true, force: true });
cpSync(draft, folder, { recursive: true });
console.log(`\nSaved ${folder}`);
