import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { object, string } from 'yup';

/** @param {string} path */
export function readAppleKey(path) {
  const key = createPrivateKey(readFileSync(path));
  if (key.asymmetricKeyType !== 'ec') throw new Error('Not an elliptic-curve key');
  return key;
}

/** @param {string} path */
export function readServiceAccount(path) {
  const text = string().required();
  return object({ project_id: text, client_email: text, private_key: text }).validateSync(
    JSON.parse(readFileSync(path, 'utf8')),
  );
}
