import { Type } from 'typebox';
import { Id, Nullable, OneOf, Time } from '../../platform/http/schemas.js';
import { Message } from '../chat/schemas.js';
import { Gift } from '../giftRecords/schemas.js';
import { Card } from '../profiles/schemas.js';

export const Match = Type.Object({
  id: Id,
  origin: OneOf(['mutual_like', 'gift']),
  profile: Card,
  gift: Nullable(Gift),
  lastMessage: Nullable(Message),
  unreadCount: Type.Integer(),
  isNew: Type.Boolean({ description: 'I have not opened it, and it has no message yet' }),
  createdAt: Time,
});
