// Bad values, as JSON text: that can say what JavaScript cannot, such as 1e999.
import fc from 'fast-check';

const ODD_CHARACTERS = [
  ...['\0', '\ud83d', '\udc00', '\uffff', '\ufeff', '\u202e', '\u200d', '\u0301', '\u2028', '\x7f'],
  ...['\r\n', '\t', ' ', '%', '_', '\\', "'", '"', '/', '.', ',', '@', '{', '$1', '<', '(', '-'],
  ...['İ', 'ß', 'ﷺ', '٣', '9', '👩‍👩‍👧‍👦'],
];
const ODD_WORDS = [
  ...['', 'null', 'NaN', 'Infinity', '__proto__', 'constructor', 'toString', '..', ',,', 'a@b'],
  ...['0000-00-00', '0000-01-01', '0001-01-01', '1999-02-29', '9999-12-31', '+275760-09-13'],
  '00000000-0000-0000-0000-000000000000',
];
const ODD_NUMBERS = ['0', '-0', '-1', '0.5', '1e-320', '32768', '2147483648', '1e21', '1e999'];

const oddCharacter = fc.constantFrom(...ODD_CHARACTERS);
const length = fc.constantFrom(2, 31, 100, 141, 200, 501, 1001, 3000, 9000, 70_000);
const asJson = (arbitrary) => arbitrary.map((value) => JSON.stringify(value));
const repeated = (text, size) => text.repeat(Math.ceil(size / text.length)).slice(0, size);

export const oddText = fc.oneof(
  fc.constantFrom(...ODD_WORDS),
  fc.string({ unit: oddCharacter, minLength: 1 }),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme', size: 'medium' }),
  fc.tuple(oddCharacter, length).map(([text, size]) => `a${repeated(text, size)}`),
);

export const anyJson = fc.oneof(
  asJson(fc.jsonValue({ maxDepth: 2 })),
  asJson(oddText),
  fc.constantFrom(...ODD_NUMBERS, 'null', 'true', '[]', '{}', '[null]', '{"__proto__":{"a":1}}'),
  length.map((depth) => '['.repeat(depth) + ']'.repeat(depth)),
);

/** A good text with one slip in it. */
export const nearMiss = (text) =>
  fc.tuple(fc.nat(text.length), oddCharacter, fc.nat(4)).map(([at, odd, kind]) => {
    const [head, tail] = [text.slice(0, at), text.slice(at)];
    return [head + odd + tail, head + odd + tail.slice(1), head, text + text, text.toUpperCase()][
      kind
    ];
  });

const byPattern = {};
/** These are slow to build, and most routes share a few patterns. */
const textMatching = (pattern) =>
  (byPattern[pattern] ??= fc.stringMatching(new RegExp(pattern), { size: 'medium' }));

/** What a schema allows but the code behind it may not expect. `ids` are real, of other things. */
function allowedBy(schema, good, ids) {
  const { minimum = -(2 ** 53), maximum = 2 ** 53, pattern } = schema;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch ([schema.type].flat()[0]) {
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number': {
      const within = fc.double({ min: minimum, max: maximum, noNaN: true });
      const edges = fc.constantFrom(minimum, maximum);
      return fc.oneof(edges, schema.type === 'integer' ? within.map(Math.round) : within);
    }
    case 'array':
      return fc.oneof(
        fc.array(allowedBy(schema.items, good?.[0], ids)),
        length.map((size) => Array(Math.min(size, 1000)).fill(good?.[0])),
      );
    case 'object': {
      const fields = Object.entries(schema.properties).map(([name, field]) => [
        name,
        allowedBy(field, good?.[name], ids),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    default: {
      const fitting = ids.filter((id) => new RegExp(pattern ?? '').test(id));
      const real = fitting.length ? [fc.constantFrom(...fitting)] : [];
      if (!pattern) return fc.oneof(oddText, nearMiss(good ?? 'Paris, FR'), ...real);
      const matching = textMatching(pattern);
      const largest = matching.map((text) => text.replace(/\d/g, '9'));
      return fc.oneof(matching, largest, ...real, ...real);
    }
  }
}

/** A replacement for a good value. Most get past the schema. Undefined leaves the field out. */
export function badJson(schema, good, ids) {
  return fc.oneof(
    { weight: 12, arbitrary: asJson(allowedBy(schema, good, ids)) },
    { weight: 2, arbitrary: asJson(nearMiss(String(good ?? '1'))) },
    { weight: 5, arbitrary: anyJson },
    { weight: 1, arbitrary: fc.constant(undefined) },
  );
}

/** The good values that a schema's properties name. */
export const fieldsOf = (schema, values) =>
  Object.fromEntries(Object.keys(schema.properties).map((name) => [name, values[name]]));

/** An object as JSON text, with one field spoilt. */
export function withBadField(schema, values, ids) {
  const good = fieldsOf(schema, values);
  return fc.constantFrom(...Object.keys(good)).chain((name) =>
    badJson(schema.properties[name], good[name], ids).map((bad) => {
      const pairs = Object.entries(good)
        .map(([key, value]) => [key, key === name ? bad : JSON.stringify(value)])
        .filter(([, json]) => json !== undefined);
      return `{${pairs.map(([key, json]) => `"${key}":${json}`)}}`;
    }),
  );
}

/** Bytes that were cut short, or had a few of them changed. */
export function damaged(bytes) {
  const place = fc.nat(bytes.length - 1);
  const changes = fc.array(fc.tuple(place, fc.constantFrom(0, 1, 0x7f, 0x80, 0xff)), {
    minLength: 1,
  });
  return fc.oneof(
    place.map((end) => bytes.subarray(0, end)),
    changes.map((list) => {
      const copy = Buffer.from(bytes);
      for (const [at, byte] of list) copy[at] = byte;
      return copy;
    }),
  );
}
