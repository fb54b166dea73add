import { pino } from 'pino';

/** @import { FastifyRequest } from 'fastify' */

/** PostgreSQL's class of data errors, whose messages quote the value. */
const DATA_EXCEPTION = /^22...$/;

/** A write for each request's line would be a twentieth of the server's time. */
const BUFFERED = { sync: false, minLength: 8192, periodicFlush: 1000 };

/** @param {NodeJS.ErrnoException} error */
function describeError({ name, code, message, stack }) {
  const quotesInput = name === 'SyntaxError' || DATA_EXCEPTION.test(String(code));
  if (!quotesInput) return { name, code, message, stack };
  return { name, code, stack: stack?.replace(message, '') };
}

/**
 * JSON lines. Requests are logged by route and errors by kind, because URLs, bodies and a database
 * error's details can hold tokens, codes, messages and positions.
 * @param {string} level
 * @param {import('pino').DestinationStream} [destination] standard output by default
 */
export function createLog(level, destination) {
  const serializers = {
    req: (/** @type {FastifyRequest} */ { method, routeOptions }) => ({
      method,
      route: routeOptions.url,
    }),
    err: (/** @type {Error | undefined} */ error) => error && describeError(error),
  };
  const formatters = { level: (/** @type {string} */ label) => ({ level: label }) };
  const timestamp = pino.stdTimeFunctions.isoTime;
  /** @type {import('pino').LoggerOptions['hooks']} */
  const hooks = {
    // Given no message, pino would use the error's own.
    logMethod(args, write, severity) {
      const isBare = args.length === 1 && typeof args[0] === 'object';
      write.apply(this, isBare ? [args[0], 'An error'] : args);
      if (severity >= pino.levels.values.warn) this.flush();
    },
  };
  return pino(
    { level, serializers, formatters, hooks, timestamp },
    destination ?? (level === 'info' ? pino.destination(BUFFERED) : undefined),
  );
}

/**
 * Node would print its warnings as plain text, among the JSON lines.
 * @param {import('pino').Logger} log
 */
export function logProcessWarnings(log) {
  process.removeAllListeners('warning');
  process.on('warning', (err) => log.warn({ err }, 'A warning from Node.js or a library'));
}
