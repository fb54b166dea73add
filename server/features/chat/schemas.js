import { Type } from 'typebox';
import { ClientId, Id, Nullable, Time } from '../../platform/http/schemas.js';

export const OutgoingMessage = Type.Object({
  matchId: Id,
  clientId: ClientId,
  body: Type.String(),
});

export const ReadMark = Type.Object({
  matchId: Id,
  throughSeq: Type.Optional(
    Type.Integer({
      minimum: 0,
      description: 'The last message that was seen. By default, the latest',
    }),
  ),
});

export const Message = Type.Object({
  id: Id,
  ...OutgoingMessage.properties,
  seq: Type.Integer({ description: 'Its place in the chat, from 1 and without gaps' }),
  senderId: Id,
  sentAt: Time,
  readAt: Nullable(Time),
});
