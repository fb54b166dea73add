import { Type } from 'typebox';
import { NOTIFICATION_SWITCHES } from '../../../src/common/rules/index.js';
import { Id, Nullable, Time } from '../../platform/http/schemas.js';
import { KINDS } from './kinds.js';

/** What every notice has, beside its kind and that kind's details. */
export const NoticeBasics = Type.Object({
  id: Id,
  createdAt: Time,
  seenAt: Nullable(Time),
  title: Type.String({ description: 'Names nobody. Show it for a kind that you do not know' }),
  path: Type.String({ description: 'The screen that it opens, as an address in the web app' }),
  isCurrent: Type.Boolean({ description: 'False once it is dealt with, as an answered gift is' }),
  person: Nullable(
    Type.Object({ userId: Id, displayName: Type.String() }),
    'Whom it is about, unless they have left, blocked or unmatched',
  ),
});

const listedKinds = Object.entries(KINDS).filter(([kind]) => kind !== 'message');

/** @type {import('typebox').TUnsafe<import('../../../src/common/rules/index.js').Notice>} */
export const Notice = Type.Unsafe({
  anyOf: listedKinds.map(([kind, { details }]) =>
    Type.Object({ kind: Type.Literal(kind), ...NoticeBasics.properties, ...details }),
  ),
});

export const NotificationSettings = Type.Object(
  /** @type {Record<(typeof NOTIFICATION_SWITCHES)[number], import('typebox').TBoolean>} */ (
    Object.fromEntries(NOTIFICATION_SWITCHES.map((name) => [name, Type.Boolean()]))
  ),
);
