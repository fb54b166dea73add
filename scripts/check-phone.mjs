// Everything about the phone builds that can be checked without Apple's or Google's SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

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

/**
 * Returns what the command printed, and throws with it if the command fails.
 * @param {string} command
 * @param {string[]} args
 */
const run = (command, args) =>
  execFileSync(command, args, {
    cwd: project,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 2 ** 26,
  });

/** @param {string[]} args */
const reactNative = (...args) => run(process.execPath, [installed('react-native/cli.js'), ...args]);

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
function checkAutolinking(platform) {
  const linked = JSON.parse(reactNative('config', '--platform', platform)).dependencies;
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

function checkCodegen() {
  const output = join(scratch, 'codegen');
  reactNative('codegen', '--platform', 'all', '--outputPath', output);
  const headers = readdirSync(output, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.h'),
  );
  if (headers.length === 0) throw new Error('Codegen wrote nothing.');
  return `${headers.length} headers`;
}

/** @param {'ios' | 'android'} platform */
function checkBundle(platform) {
  const bundle = join(scratch, `${platform}.js`);
  const bytecode = join(scratch, `${platform}.hbc`);
  // The same steps as a release build, where Hermes does the minifying.
  reactNative(
    ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundle, '--assets-dest', join(scratch, platform)],
  );
  const hermes = dirname(require.resolve('hermes-compiler/package.json'));
  run(join(hermes, 'hermesc', HERMESC[process.platform]), [
    ...['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecode, bundle],
  ]);

  const megabytes = statSync(bytecode).size / 1e6;
  const size = `${megabytes.toFixed(2)} MB of bytecode`;
  if (megabytes > MAX_BYTECODE_MB) throw new Error(`${size}; the limit is ${MAX_BYTECODE_MB} MB.`);
  return size;
}

/** @type {[string, () => string][]} */
const checks = [['codegen', checkCodegen]];
for (const platform of PLATFORMS) {
  checks.push([`${platform} autolinking`, () => checkAutolinking(platform)]);
  checks.push([`${platform} release bundle`, () => checkBundle(platform)]);
}

for (const [name, check] of checks) {
  try {
    console.log(`ok    ${name}: ${check()}`);
  } catch (error) {
    const { message, stdout = '' } = /** @type {Error & { stdout?: string }} */ (error);
    console.error(`FAIL  ${name}: ${message}\n${stdout}`);
    process.exitCode = 1;
  }
}
rmSync(scratch, { recursive: true });
