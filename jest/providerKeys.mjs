// Loaded into a test's server, where it answers for Apple and Google so that no request leaves it.
const keys = [JSON.parse(process.env.PROVIDER_PUBLIC_KEY)];

globalThis.fetch = async (url) =>
  /\/(keys|certs)$/.test(url)
    ? Response.json({ keys })
    : Response.json({ error: 'invalid_grant' }, { status: 400 });
