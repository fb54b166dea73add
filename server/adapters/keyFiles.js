import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Type } from 'typebox';
import { parserFor } from '../platform/validation.js';

const Text = Type.String({ minLength: 1 });
const parseServiceAccount = parserFor(
  Type.Object({ project_id: Text, client_email: Text, private_key: Text }),
);

/** @param {string} path */
export function readAppleKey(path) {
  const key = createPrivateKey(readFileSync(path));
  if (key.asymmetricKeyType !== 'ec') throw new Error('Not an elliptic-curve key');
  return key;
}

/** @param {string} path */
export function readServiceAccount(path) {
  return parseServiceAccount(JSON.parse(readFileSync(path, 'utf8')));
}
