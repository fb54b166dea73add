import { createAction, createSlice } from '@reduxjs/toolkit';
import { appBackgrounded, appForegrounded } from '../lifecycle';
import { socketConnected, socketDisconnected } from '../realtime/events';

/** @import { PayloadActionCreator } from '@reduxjs/toolkit' */

/** `online` means that the server answers, which a network alone does not promise. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true, live: false, foreground: true },
  reducers: {
    cameOnline: (connection) => ({ ...connection, online: true }),
    wentOffline: (connection) => ({ ...connection, online: false }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(socketConnected, (connection) => ({ ...connection, live: true }))
      .addCase(socketDisconnected, (connection) => ({ ...connection, live: false }))
      .addCase(appForegrounded, (connection) => ({ ...connection, foreground: true }))
      .addCase(appBackgrounded, (connection) => ({ ...connection, foreground: false })),
  selectors: {
    selectIsOnline: (connection) => connection.online,
    selectIsSocketConnected: (connection) => connection.live,
    selectIsForeground: (connection) => connection.foreground,
    selectShouldConnect: (connection) => connection.online && connection.foreground,
  },
});

export const { cameOnline, wentOffline } = connectionSlice.actions;
export const { selectIsOnline, selectIsSocketConnected, selectIsForeground, selectShouldConnect } =
  connectionSlice.selectors;

/**
 * The device gained or lost its network.
 * @type {PayloadActionCreator<boolean>}
 */
export const networkChanged = createAction('connection/networkChanged');
