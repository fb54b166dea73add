import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';

test('a warning from Node.js is a line of the log, and not plain text', async () => {
  const program = `
    import { createLog, logProcessWarnings } from '${new URL('log.js', import.meta.url)}';
    logProcessWarnings(createLog('warn'));
    process.emitWarning('Too many listeners');`;
  const args = ['--input-type=module', '--eval', program];
  const { stdout, stderr } = await promisify(execFile)(process.execPath, args);
  assert.match(JSON.stringify(JSON.parse(stdout + stderr).err), /Too many listeners/);
});
