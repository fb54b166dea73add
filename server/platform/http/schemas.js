import { Type } from 'typebox';
import { ERRORS } from '../../../src/common/rules/index.js';

/** @import { TSchema } from 'typebox' */

export const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

export const Id = Type.String({ pattern: `^${UUID_PATTERN}$` });
export const IdParams = Type.Object({ id: Id });
export const UserParams = Type.Object({ userId: Id });
export const ClientId = Type.String({ minLength: 1, maxLength: 100 });
export const Time = Type.String({ description: 'ISO 8601' });
export const NoContent = Type.Null({ description: 'Done' });

/**
 * Written as a type list, which serialises much faster than a union.
 * @template {TSchema} Schema
 * @param {Schema} schema
 * @param {string} [description]
 */
export function Nullable(schema, description) {
  const { type } = /** @type {{ type?: string }} */ (schema);
  return /** @type {import('typebox').TUnsafe<import('typebox').Static<Schema> | null>} */ (
    Type.Unsafe({ ...schema, type: [type, 'null'], ...(description && { description }) })
  );
}

/**
 * @template {string} Value
 * @param {readonly Value[]} values
 */
export function OneOf(values) {
  return /** @type {import('typebox').TUnsafe<Value>} */ (
    Type.Unsafe({ type: 'string', enum: values })
  );
}

export const ErrorBody = Type.Object(
  {
    code: OneOf(/** @type {(keyof typeof ERRORS)[]} */ (Object.keys(ERRORS))),
    message: Type.String(),
    fields: Type.Optional(
      Type.Record(Type.String(), Type.String(), {
        description: 'With `invalid`: what is wrong with each field',
      }),
    ),
    status: Type.Optional(OneOf(['blocked'])),
    reason: Type.Optional(Type.String({ description: 'With `blocked`, at sign-in: why' })),
    until: Type.Optional(Type.String({ description: 'With `blocked`: when a suspension ends' })),
    appealToken: Type.Optional(
      Type.String({ description: 'With `blocked`, at sign-in: for the one appeal' }),
    ),
    appeal: Type.Optional(
      Type.Object(
        { status: Type.String(), answer: Nullable(Type.String()) },
        { description: 'With `blocked`, at sign-in: the appeal that was made' },
      ),
    ),
    outcome: Type.Optional(Type.String({ description: 'With `already_decided`: which way' })),
    giftId: Type.Optional(
      Type.String({ description: 'With `gift_from_them`: the gift to accept' }),
    ),
    retryAfterSeconds: Type.Optional(
      Type.Integer({ description: 'With a refusal that ends by itself' }),
    ),
  },
  { description: 'A refusal' },
);
