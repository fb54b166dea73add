import { sqlState } from './sql.js';

/** PostgreSQL's codes for a lost connection, exhausted resources, a shutdown and the timeouts. */
const SERVER_STATES = /^((08|53|57P)\w+|57014|55P03)$/;
const NETWORK_CODES =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;
/** The driver gives these no code. */
const DRIVER_MESSAGES = /^Connection terminated|is not queryable$|when trying to connect$/;

/**
 * Whether an error means that the database is unavailable or too busy, and not that the code is wrong.
 * @param {unknown} error
 */
export function isOutage(error) {
  if (!(error instanceof Error)) return false;
  const code = String(sqlState(error));
  return (
    SERVER_STATES.test(code) || NETWORK_CODES.test(code) || DRIVER_MESSAGES.test(error.message)
  );
}
