import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PROJECT = join(__dirname, '../..');
const PICKER = 'node_modules/react-native-image-crop-picker';

test('the patched picker exports a slow-motion video, which has no URL', () => {
  const copy = mkdtempSync(join(tmpdir(), 'gift-dating-patches-'));
  for (const path of ['package.json', 'patches', `${PICKER}/package.json`, `${PICKER}/ios/src`]) {
    cpSync(join(PROJECT, path), join(copy, path), { recursive: true });
  }
  const strict = ['--error-on-fail', '--error-on-warn'];
  execFileSync(process.execPath, [require.resolve('patch-package'), ...strict], { cwd: copy });
  const read = (file) => readFileSync(join(copy, PICKER, 'ios/src', file), 'utf8');
  const [picker, header, compression] = [
    'ImageCropPicker.mm',
    'Compression.h',
    'Compression.m',
  ].map(read);
  rmSync(copy, { recursive: true });

  expect(picker.match(/.*\(AVURLAsset ?\*\).*/g)).toEqual([
    expect.stringContaining('[asset isKindOfClass:[AVURLAsset class]] ?'),
  ]);
  expect(picker.match(/compressVideo:\w+/g)).toEqual(['compressVideo:asset']);
  for (const source of [header, compression]) {
    expect(source).toContain('compressVideo:(AVAsset*)asset\n');
    expect(source).not.toContain('inputURL');
  }
});
