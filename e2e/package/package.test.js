// Installs the package outside the checkout, from a tarball and from a git URL, and uses it.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import ts from 'typescript';
import { launchDemo } from '../demoServer.js';
import { mainJourney } from './journey.js';

const PROJECT = join(import.meta.dirname, '../..');
const TOOLCHAIN = /(^|\/)(@?react[^/]*|metro[^/]*|hermes[^/]*|@babel|vite|jest|typescript)$/;

const scratch = mkdtempSync(join(tmpdir(), 'gift-dating-package-'));
after(() => rmSync(scratch, { recursive: true }));

// Under `npm run`, npm hands its own settings and the checkout's programs to what it starts.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(config_(local_|global_)?prefix|package)/.test(name),
  ),
);
env.PATH = env.PATH.replace(/[^:]*node_modules[^:]*:/g, '');
const run = async (cwd, program, ...args) =>
  (await promisify(execFile)(program, args, { cwd, env, maxBuffer: 2 ** 26 })).stdout;

async function pack() {
  await run(PROJECT, 'npm', 'pack', '--pack-destination', scratch);
  return join(
    scratch,
    readdirSync(scratch).find((file) => file.endsWith('.tgz')),
  );
}

/** A new repository of the files as they are now, so that uncommitted changes are tried too. */
async function commit() {
  const repository = join(scratch, 'repository');
  const listed = await run(PROJECT, 'git', 'ls-files', '-zco', '--exclude-standard');
  for (const file of listed.split('\0').filter((name) => name && existsSync(join(PROJECT, name)))) {
    cpSync(join(PROJECT, file), join(repository, file));
  }
  const author = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
  await run(repository, 'git', 'init');
  await run(repository, 'git', 'add', '.');
  await run(repository, 'git', ...author, 'commit', '--no-gpg-sign', '-m', 'Test');
  return `git+${pathToFileURL(repository)}`;
}

function packagesImportedBy(file) {
  const source = readFileSync(file, 'utf8');
  const imported = ts.preProcessFile(source).importedFiles.map(({ fileName }) => fileName);
  const resolved = [...source.matchAll(/import\.meta\.(?:resolve|url\))\(['`]([^'`]+)['`]\)/g)].map(
    ([, name]) => name,
  );
  return [...imported, ...resolved]
    .filter((name) => !name.startsWith('.') && !isBuiltin(name))
    .map((name) => /^(@[^/]+\/)?[^/]+/.exec(name)[0]);
}

for (const [source, locate] of Object.entries({ 'a tarball': pack, 'a git URL': commit })) {
  test(`installed from ${source}`, async (t) => {
    const home = mkdtempSync(join(scratch, 'home-'));
    await run(home, 'npm', 'install', '--prefix', home, '--no-audit', '--no-fund', await locate());
    const installed = join(home, 'node_modules/gift-dating');
    const files = readdirSync(installed, { recursive: true }).filter(
      (file) => !file.startsWith('node_modules'),
    );

    await t.test('it holds no tests, and brings no phone toolchain', () => {
      const { packages } = JSON.parse(readFileSync(join(home, 'package-lock.json')));
      const names = Object.keys(packages);
      assert.ok(names.includes('node_modules/fastify'));
      const unwanted = [
        ...files.filter((file) => /\.test\.js$|\btesting\b|^(android|ios|e2e|jest)\b/.test(file)),
        ...names.filter((name) => TOOLCHAIN.test(name)),
      ];
      assert.deepEqual(unwanted, []);
    });

    await t.test('its dependencies are exactly what it imports', () => {
      const { dependencies } = JSON.parse(readFileSync(join(installed, 'package.json')));
      const imported = files
        .filter((file) => /^(server|src)\b.*\.js$/.test(file))
        .flatMap((file) => packagesImportedBy(join(installed, file)));
      assert.deepEqual([...new Set(imported)].sort(), Object.keys(dependencies).sort());
    });

    const command = join(home, 'node_modules/.bin/gift-dating');
    await t.test('production and the admin commands load', async () => {
      assert.match(await run(home, command, 'admin', '--help'), /audit/);
      await assert.rejects(run(home, command, 'serve'), { stderr: /^Check these settings/ });
    });

    await t.test('the demo serves the main journey', async () => {
      const demo = await launchDemo(['--data', join(home, 'data')], [command]);
      await mainJourney(demo.url).finally(demo.stop);
    });
  });
}
