// Loaded into a test's server, where it answers for Apple and Google so that no request leaves it.

/** The public keys that their tokens are checked against. */
export const providerKeys = JSON.parse(process.env.PROVIDER_KEYS ?? '[]');

globalThis.fetch = async (url) =>
  /\/(keys|certs)$/.test(url)
    ? Response.json({ keys: providerKeys })
    : Response.json({ error: 'invalid_grant' }, { status: 400 });
