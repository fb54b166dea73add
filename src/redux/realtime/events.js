import { createAction } from '@reduxjs/toolkit';

/** @import { PayloadActionCreator } from '@reduxjs/toolkit' */
/** @import { ServerEvents } from '../../common/rules' */

/** The socket is up, for the first time or again. Anything sent while it was down was missed. */
export const socketConnected = createAction('socket/connected');
export const socketDisconnected = createAction('socket/disconnected');

/**
 * The server asks for the refetch at a random moment within this many milliseconds.
 * @type {PayloadActionCreator<number>}
 */
export const refetchSpread = createAction('socket/refetchSpread');

/**
 * An action for each event that the server sends.
 * @type {{ [Name in keyof ServerEvents]: PayloadActionCreator<ServerEvents[Name]> }}
 */
export const serverEvent = {
  'message:new': createAction('server/message:new'),
  'message:read': createAction('server/message:read'),
  'gift:received': createAction('server/gift:received'),
  'gift:updated': createAction('server/gift:updated'),
  'match:new': createAction('server/match:new'),
  'match:closed': createAction('server/match:closed'),
  'match:restored': createAction('server/match:restored'),
  'date:updated': createAction('server/date:updated'),
  'notice:new': createAction('server/notice:new'),
  'notice:seen': createAction('server/notice:seen'),
  'me:changed': createAction('server/me:changed'),
  'credits:changed': createAction('server/credits:changed'),
  'review:decided': createAction('server/review:decided'),
};
