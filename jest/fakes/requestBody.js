import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';

function encodePart({ headers, string, uri }, boundary) {
  const fields = Array.isArray(headers) ? Object.fromEntries(headers) : headers;
  if (uri && Platform.OS === 'android' && !fields['content-type']) {
    throw new Error('Binary FormData part needs a content-type header.');
  }
  const head = Object.entries(fields).map(([name, value]) => `${name}: ${value}\r\n`);
  return Buffer.concat([
    Buffer.from(`--${boundary}\r\n${head.join('')}\r\n`),
    uri ? readFileSync(fileURLToPath(uri)) : Buffer.from(string),
    Buffer.from('\r\n'),
  ]);
}

/** Turns the body that React Native hands to the platform into bytes, refusing what it refuses. */
export function encodeBody(data, requestHeaders) {
  const headers = Object.fromEntries(
    Object.entries(requestHeaders).map(([name, value]) => [name.toLowerCase(), value]),
  );
  let body = data.base64 ? Buffer.from(data.base64, 'base64') : Buffer.from(data.string ?? '');

  if (data.formData) {
    const declared = headers['content-type'] ?? 'multipart/form-data';
    if (Platform.OS === 'android' && !declared.startsWith('multipart/')) {
      throw new Error(`multipart != ${declared}`);
    }
    const boundary = randomUUID();
    const parts = data.formData.map((part) => encodePart(part, boundary));
    body = Buffer.concat([...parts, Buffer.from(`--${boundary}--\r\n`)]);
    headers['content-type'] = `multipart/form-data; boundary=${boundary}`;
  }
  return { body, headers: { ...headers, 'content-length': body.length } };
}
