import { sqlState } from './sql.js';

/** PostgreSQL's classes for a lost connection, exhausted resources and a shutdown. */
const SERVER_STATES = /^(08|53|57P)\w+$/;
const NETWORK_CODES =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;
/** The driver gives these no code. */
const DRIVER_MESSAGES = /^Connection terminated|is not queryable$|when trying to connect$/;

/**
 * Whether an error means that the database is unavailable, and not that the code is wrong.
 * @param {unknown} error
 */
export function isOutage(error) {
  if (!(error instanceof Error)) return false;
  const code = String(sqlState(error));
  return (
    SERVER_STATES.test(code) || NETWORK_CODES.test(code) || DRIVER_MESSAGES.test(error.message)
  );
}
