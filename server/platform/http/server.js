import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import { MAX_JSON_BYTES } from '../../../src/common/rules/index.js';
import { Refusal, toRefusal } from '../errors.js';
import { parserFor } from '../validation.js';
import { addCompression } from './compression.js';
import { TIMEOUTS, manageConnections, refuseUnreadable } from './connections.js';
import { ErrorBody } from './schemas.js';
import { addSecurityHeaders } from './securityHeaders.js';

/** @import { FastifyBaseLogger, FastifyError, FastifyInstance, FastifyReply, FastifyRequest, RawReplyDefaultExpression, RawRequestDefaultExpression, RawServerDefault } from 'fastify' */
/** @import { TypeBoxTypeProvider } from '@fastify/type-provider-typebox' */
/** @import { Context } from '../context.js' */

/** @typedef {FastifyInstance<RawServerDefault, RawRequestDefaultExpression, RawReplyDefaultExpression, FastifyBaseLogger, TypeBoxTypeProvider>} Api */

/**
 * The HTTP server before any route: parsing, validation, errors and the OpenAPI document.
 * @param {Context} context
 * @returns {Promise<Api>}
 */
export async function createHttpServer({ config, log }) {
  /** @type {Api} */
  const http = Fastify({
    loggerInstance: /** @type {FastifyBaseLogger} */ (log),
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: sendError,
    clientErrorHandler: refuseUnreadable,
    trustProxy: config.TRUST_PROXY,
    logController: new LogController({ disableRequestLogging: true }),
    // A request that arrives on an open connection during a shutdown is served, and then closes it.
    return503OnClosing: false,
    ...TIMEOUTS,
  }).withTypeProvider();

  manageConnections(http);
  addSecurityHeaders(http, config);
  await addCompression(http);
  http.addHook('onResponse', (request, reply, done) => {
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ req: request, status: reply.statusCode, ms }, 'Answered');
    done();
  });

  http.setErrorHandler(sendError);
  http.setValidatorCompiler(({ schema, httpPart }) => {
    const parse = parserFor(schema, { coerce: httpPart !== 'body' });
    return (input) => {
      try {
        return { value: parse(input ?? {}) };
      } catch (error) {
        // A malformed id names nothing, like any other id that is not yours.
        return { error: httpPart === 'params' ? new Refusal('not_found') : toRefusal(error, log) };
      }
    };
  });

  // Many clients label every POST as JSON, also those with nothing to send.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, String(body), done),
  );

  await http.register(cookie);
  await http.register(multipart);
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Gift Based Dating', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform: ({ schema, url }) => ({
      url,
      schema: {
        ...schema,
        hide: !url.startsWith('/api/'),
        response: { ...Object(schema?.response), default: ErrorBody },
      },
    }),
  });
  return http;
}

/**
 * @param {FastifyError} error
 * @param {FastifyRequest} request
 * @param {FastifyReply} reply
 */
function sendError(error, request, reply) {
  const { status, body } = toRefusal(asRefusalIfCallersFault(error), request.log);
  if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
  return reply.code(status).type('application/json').send(JSON.stringify(body));
}

/** @param {FastifyError} error */
function asRefusalIfCallersFault(error) {
  const { statusCode = 500, message } = error;
  if (error instanceof Refusal || statusCode >= 500) return error;
  if (statusCode === 413) {
    return new Refusal('too_large', {
      message: `A request can be at most ${MAX_JSON_BYTES / 1024} KB.`,
    });
  }
  return new Refusal(statusCode === 415 ? 'unsupported_type' : 'bad_request', { message });
}
