/**
 * Whether a request comes from our own page, or from no page at all. The browser app is served
 * from here and the phones name the server itself, so no other origin is ever needed.
 * @param {{ PUBLIC_URL?: string }} config
 * @param {import('node:http').IncomingHttpHeaders} headers
 */
export function isOwnOrigin({ PUBLIC_URL }, { origin, host }) {
  if (origin === undefined) return true;
  if (!URL.canParse(origin)) return false;
  const page = new URL(origin);
  return (
    page.host === host || (PUBLIC_URL !== undefined && page.origin === new URL(PUBLIC_URL).origin)
  );
}
