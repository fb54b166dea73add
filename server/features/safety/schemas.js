import { Type } from 'typebox';
import { Id, OneOf, Time } from '../../platform/http/schemas.js';

const named = { userId: Id, displayName: Type.String() };

export const BlockedMember = Type.Object({ ...named, createdAt: Time });

export const ReportableMember = Type.Object({
  ...named,
  connection: OneOf(['match', 'gift']),
  at: Time,
});
