// Everything about the phone builds that can be checked without Apple's or Google's SDK.
import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import { findMissingGlobals } from './phone/hermesGlobals.mjs';

const PLATFORMS = /** @type {const} */ (['ios', 'android']);
const MAX_BYTECODE_MB = 7;
/** @type {Record<string, string>} */
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const project = join(import.meta.dirname, '..');
const require = createRequire(import.meta.url);
const installed = (/** @type {string} */ name) => join(project, 'node_modules', name);
const scratch = mkdtempSync(join(tmpdir(), 'check-phone-'));
process.env.SHARED_TRANSFORMS = join(scratch, 'transforms');

/**
 * Returns what the command printed, and throws with it if the command fails.
 * @param {string} command
 * @param {string[]} args
 */
const run = async (command, args) =>
  (await promisify(execFile)(command, args, { cwd: project, maxBuffer: 2 ** 26 })).stdout;

/** @param {string[]} args */
const reactNative = (...args) =>
  // Babel makes much short-lived garbage, and more room for it saves a tenth of the time.
  run(process.execPath, ['--max-semi-space-size=64', installed('react-native/cli.js'), ...args]);

/**
 * Judged from the package's own files, so that it does not depend on what autolinking found.
 * @param {string} name
 * @param {'ios' | 'android'} platform
 */
function hasNativeCode(name, platform) {
  const folder = installed(name);
  return platform === 'ios'
    ? readdirSync(folder).some((file) => file.endsWith('.podspec'))
    : ['build.gradle', 'build.gradle.kts'].some((file) =>
        existsSync(join(folder, 'android', file)),
      );
}

/** @param {'ios' | 'android'} platform */
async function checkAutolinking(platform) {
  const linked = JSON.parse(await reactNative('config', '--platform', platform)).dependencies;
  /** @type {Record<string, { platforms: Record<string, unknown> } | undefined>} */
  const overrides = require('../react-native.config.js').dependencies;
  const { dependencies, devDependencies } = require('../package.json');
  const native = Object.keys({ ...dependencies, ...devDependencies }).filter(
    (name) =>
      name !== 'react-native' &&
      overrides[name]?.platforms[platform] !== null &&
      hasNativeCode(name, platform),
  );
  const missing = native.filter((name) => !linked[name]?.platforms[platform]);
  if (missing.length > 0) throw new Error(`Not linked: ${missing.join(', ')}`);
  return `${native.length} libraries`;
}

async function checkCodegen() {
  const output = join(scratch, 'codegen');
  await reactNative('codegen', '--platform', 'all', '--outputPath', output);
  const headers = readdirSync(output, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.h'),
  );
  if (headers.length === 0) throw new Error('Codegen wrote nothing.');
  return `${headers.length} headers`;
}

/**
 * Bundles the app and compiles it with Hermes, by the steps of a real build.
 * @param {'ios' | 'android'} platform
 * @param {'debug' | 'release'} mode
 */
async function build(platform, mode) {
  const bundle = join(scratch, `${platform}-${mode}.js`);
  const bytecode = join(scratch, `${platform}-${mode}.hbc`);
  const isDebug = mode === 'debug';
  await reactNative(
    ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
    ...['--config', join(import.meta.dirname, 'phone/metro.config.cjs')],
    ...['--dev', String(isDebug), '--minify', 'false'],
    ...['--bundle-output', bundle, '--assets-dest', join(scratch, platform)],
    ...(isDebug ? ['--sourcemap-output', `${bundle}.map`] : []),
  );
  const hermes = dirname(require.resolve('hermes-compiler/package.json'));
  await run(join(hermes, 'hermesc', HERMESC[process.platform]), [
    ...['-emit-binary', '-w', '-out', bytecode, bundle],
    ...(isDebug ? ['-Og'] : ['-O', '-output-source-map']),
  ]);
  return { bytecode, sourceMap: `${bundle}.map` };
}

/** @param {'ios' | 'android'} platform */
async function checkRelease(platform) {
  const megabytes = statSync((await build(platform, 'release')).bytecode).size / 1e6;
  const size = `${megabytes.toFixed(2)} MB of bytecode`;
  if (megabytes > MAX_BYTECODE_MB) throw new Error(`${size}; the limit is ${MAX_BYTECODE_MB} MB.`);
  return size;
}

/** @param {'ios' | 'android'} platform */
async function checkDebug(platform) {
  /** @type {{ sources: string[] }} */
  const { sources } = JSON.parse(readFileSync((await build(platform, 'debug')).sourceMap, 'utf8'));
  const own = sources.filter((file) => file.endsWith('.js') && !file.includes('node_modules'));
  if (own.length === 0) throw new Error('The source map names none of the app’s files.');
  const missing = await findMissingGlobals(
    Object.fromEntries(
      own.map((file) => [relative(project, file), readFileSync(resolve(project, file), 'utf8')]),
    ),
  );
  if (missing.length > 0) throw new Error(['Hermes lacks these:', ...missing].join('\n'));
  return `${own.length} of the app’s files use only what Hermes has`;
}

/**
 * @param {string} name
 * @param {Promise<string>} check
 */
async function report(name, check) {
  try {
    console.log(`ok    ${name}: ${await check}`);
  } catch (error) {
    const { message, stdout = '' } = /** @type {Error & { stdout?: string }} */ (error);
    console.error(`FAIL  ${name}: ${message}\n${stdout}`);
    process.exitCode = 1;
  }
}

await Promise.all([
  report('codegen', checkCodegen()),
  ...Object.entries({
    autolinking: checkAutolinking,
    'debug bundle': checkDebug,
    'release bundle': checkRelease,
  }).map(async ([name, check]) => {
    // One after the other, so that the second reuses what the first compiled.
    for (const platform of PLATFORMS) await report(`${platform} ${name}`, check(platform));
  }),
]);
rmSync(scratch, { recursive: true });
