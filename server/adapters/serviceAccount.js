const TIMEOUT_MS = 10_000;

/**
 * A source of access tokens for a Google service account. It renews them as they run out.
 * @param {{ client_email: string, private_key: string }} account
 * @param {string} scope
 */
export async function accessTokensOf(account, scope) {
  const { JWT } = await import('google-auth-library');
  const client = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: [scope],
    transporterOptions: { timeout: TIMEOUT_MS },
  });
  return async () => String((await client.getAccessToken()).token);
}
