// Requests for an operation of the OpenAPI document: a good one, and ones with one bad part.
import { request as httpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { REFRESH_COOKIE_HEADER } from '../../../src/common/rules/index.js';
import { anyJson, badJson, damaged, fieldsOf, nearMiss, oddText, withBadField } from './values.js';

export const HANG_MS = 60_000;

const BOUNDARY = 'boundary';
const MULTIPART = `multipart/form-data; boundary=${BOUNDARY}`;
const GOOD_HEADERS = {
  accept: 'text/html',
  'accept-encoding': 'br, gzip',
  'content-type': 'application/json; charset=utf-8',
  cookie: 'refresh_token=abc%20d',
  origin: 'https://dating.example',
  range: 'bytes=0-10,20-',
  'x-forwarded-for': '192.0.2.1',
  [REFRESH_COOKIE_HEADER]: '1',
};

/** Every operation, with its JSON body's `schema`. */
export const operationsOf = ({ paths }) =>
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters = [], requestBody }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      parameters,
      schema: requestBody?.content['application/json']?.schema,
    })),
  );

/** Half a surrogate pair has no UTF-8, so it is written as the bytes that it would have. */
const escape = (value) =>
  [...String(value)]
    .map((character) => (character.isWellFormed() ? encodeURIComponent(character) : '%ED%A0%BD'))
    .join('');

function urlOf({ path, parameters }, values) {
  const query = parameters
    .filter((parameter) => parameter.in === 'query' && values[parameter.name] !== undefined)
    .map(({ name }) => `${name}=${escape(values[name])}`);
  return `${path.replace(/{(\w+)}/g, (_, name) => escape(values[name] ?? ''))}?${query.join('&')}`;
}

function multipart(...parts) {
  const chunks = parts.flatMap(({ contents, disposition = 'name="file"; filename="upload"' }) => [
    `--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`,
    contents,
    '\r\n',
  ]);
  return Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)));
}

/** `values` holds the `caller`, a good value for each field, and for an upload its `files`. */
export function goodRequest(operation, values) {
  const { method, schema } = operation;
  const { caller, files } = values;
  const headers = { authorization: `Bearer ${caller.accessToken}`, ...values.headers };
  const request = { method, url: urlOf(operation, values), headers };
  const carrying = (type, body) => ({
    ...request,
    headers: { ...headers, 'content-type': type },
    body,
  });
  if (files) return carrying(MULTIPART, multipart({ contents: files[0] }));
  return schema ? carrying('application/json', JSON.stringify(fieldsOf(schema, values))) : request;
}

function badUploads(files) {
  const file = fc.constantFrom(...files);
  const part = fc.record({
    contents: fc.oneof(file, oddText),
    disposition: fc.oneof(
      fc.constantFrom(undefined, 'name="file"', 'name="other"; filename="upload"'),
      oddText.map((text) => `name="file"; filename="${text}"`),
      oddText.map((text) => `name="${text}"`),
    ),
  });
  return fc.oneof(
    file.chain(damaged).map((contents) => multipart({ contents })),
    file.chain((contents) => damaged(multipart({ contents }))),
    fc.array(part, { maxLength: 8 }).map((parts) => multipart(...parts)),
  );
}

/** `odd` holds other `callers`, and `ids` of things that the request is not about. */
export function badRequests(operation, values, odd) {
  const { method, parameters, schema } = operation;
  const good = goodRequest(operation, values);
  const ids = [...odd.ids, values.caller.id];
  const withUrl = (url) => ({ ...good, url });
  const withBody = (body) => ({ ...good, body });
  const withHeader = (name, text) => {
    const sendable = text.replace(/[^\x20-\x7e\x80-\xff]/g, '\xff');
    return { ...good, headers: { ...good.headers, [name]: sendable } };
  };

  const badHeader = fc
    .constantFrom(...Object.entries({ ...GOOD_HEADERS, ...good.headers }))
    .chain(([name, text]) => fc.oneof(nearMiss(text), oddText).map((bad) => withHeader(name, bad)));
  const otherCaller = fc
    .constantFrom(...odd.callers)
    .map(({ accessToken }) => withHeader('authorization', `Bearer ${accessToken}`));
  const badUrl = nearMiss(good.url.slice(1)).map((url) =>
    withUrl(`/${url.replace(/[^!-~]/g, '%')}`),
  );
  const badParameters = parameters.map(({ name, schema: field }) =>
    badJson(field, values[name], ids).map((json) => {
      const bad = json?.startsWith('"') ? JSON.parse(json) : json;
      return withUrl(urlOf(operation, { ...values, [name]: bad }));
    }),
  );
  const badBody = fc.oneof(anyJson, damaged(Buffer.from(good.body ?? '{}'))).map(withBody);

  const kinds = [
    [1, badHeader],
    [1, otherCaller],
    [1, badUrl],
    ...badParameters.map((arbitrary) => [5, arbitrary]),
    method !== 'GET' && [1, badBody],
    schema && [15, withBadField(schema, values, ids).map(withBody)],
    values.files && [10, badUploads(values.files).map(withBody)],
  ];
  return fc.oneof(...kinds.filter(Boolean).map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

/** Sends the bytes as they are, where `fetch` would tidy or refuse them. */
export function send(serverUrl, { method, url, headers, body }) {
  const { hostname, port } = new URL(serverUrl);
  const length = body !== undefined && { 'content-length': Buffer.byteLength(body) };
  const options = { hostname, port, method, path: url, headers: { ...headers, ...length } };
  return new Promise((resolve, reject) => {
    httpRequest({ ...options, signal: AbortSignal.timeout(HANG_MS) }, (response) => {
      buffer(response).then((bytes) => {
        resolve({ status: response.statusCode, text: bytes.toString() });
      }, reject);
    })
      .on('error', reject)
      .end(body);
  });
}
