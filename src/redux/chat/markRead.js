/**
 * Tells the server that the member has seen a chat. Its `message:read` event updates the state.
 * @param {string} matchId
 * @returns {import('../types').Thunk}
 */
export const markRead =
  (matchId) =>
  (_dispatch, _getState, { network }) =>
    // If this is lost the messages stay unread, and the chat says it again after reconnecting.
    void network.socket.send('message:read', { matchId }).catch(() => {});
