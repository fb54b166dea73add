import helmet from 'helmet';

/** @import { Config } from '../config.js' */
/** @import { Api } from './server.js' */

const SELF = "'self'";
const NONE = "'none'";

/**
 * @param {Api} http
 * @param {Config} config
 */
export function addSecurityHeaders(http, { PUBLIC_URL }) {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // react-native-web writes its style sheet at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        // A picked or recorded file is previewed, and read for upload, by its blob: address.
        imgSrc: [SELF, 'blob:', 'data:'],
        mediaSrc: [SELF, 'blob:'],
        connectSrc: [SELF, 'blob:'],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    // Google's sign-in runs in a popup.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    strictTransportSecurity: /^https:/i.test(PUBLIC_URL ?? '') && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  http.addHook('onRequest', (request, reply, done) => {
    // On the raw reply, where the app's files and signed media can replace it with their own.
    reply.raw.setHeader('cache-control', 'no-store');
    setHeaders(request.raw, reply.raw, () => done());
  });
}
