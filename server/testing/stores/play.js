import { randomBytes, randomUUID } from 'node:crypto';
import { SignJWT, createRemoteJWKSet, exportJWK, generateKeyPair } from 'jose';
import { playApi } from '../../adapters/play/api.js';
import { playStore } from '../../adapters/play/index.js';
import { DAY } from '../../platform/clock.js';
import { pageOf, startLoopback } from '../loopback.js';

const PACKAGE = 'example.giftdating';
const SENDER = { audience: 'https://api.example/google', email: 'push@project.example' };
const ACCESS_TOKEN = randomUUID();
const BASE = `/androidpublisher/v3/applications/${PACKAGE}/purchases/`;

const failure = (code, message) => [code, { error: { code, message } }];

/**
 * A stand-in for Google Play and its Pub/Sub pushes, and the real `adapter` set up to trust it.
 * `charge` and `refund` give a notification to the test to deliver, or to lose.
 */
export async function startPlay() {
  const pushKeys = await generateKeyPair('RS256');
  const jwk = { ...(await exportJWK(pushKeys.publicKey)), kid: 'one', alg: 'RS256' };
  const sales = new Map();
  const voided = [];

  function listVoided(query) {
    const [start, end] = ['startTime', 'endTime'].map((name) => Number(query.get(name)));
    if (start < Date.now() - 30 * DAY) return failure(400, 'Start time must be within 30 days.');
    const withPartial = query.get('includeQuantityBasedPartialRefund') === 'true';
    const wanted = voided
      .filter(({ voidedTimeMillis: time }) => Number(time) >= start && Number(time) <= end)
      .filter(({ voidedQuantity }) => withPartial || !voidedQuantity);
    const { page, next } = pageOf(wanted, query.get('token'));
    const tokenPagination = next && { nextPageToken: next };
    return [200, page.length ? { voidedPurchases: page, tokenPagination } : {}];
  }

  const service = await startLoopback(({ method, url, headers }) => {
    if (url.pathname === '/certs') return [200, { keys: [jwk] }];
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return failure(401, 'Unauthenticated.');
    const call = `${method} ${url.pathname.replace(BASE, '')}`;
    if (call === 'GET voidedpurchases') return listVoided(url.searchParams);

    const sale = sales.get(/tokens\/([^:]+)/.exec(call)?.[1]);
    if (!sale) return failure(404, 'The purchase token was not found.');
    if (sale.packageName !== PACKAGE) return failure(400, 'The token does not match the package.');
    if (call === `GET productsv2/tokens/${sale.token}`) return [200, describe(sale)];
    if (call !== `POST products/${sale.productId}/tokens/${sale.token}:acknowledge`) {
      return failure(404, 'No such method.');
    }
    if (sale.failAcknowledge) return failure(503, 'The service is unavailable.');
    sale.acknowledged = true;
    return [204];
  });

  /** `claims` and `key` make forgeries. */
  async function push(fields, { claims, key = pushKeys.privateKey } = {}) {
    const notification = { version: '1.0', packageName: PACKAGE, ...fields };
    const data = JSON.stringify({ ...notification, eventTimeMillis: String(Date.now()) });
    const token = await new SignJWT({
      iss: 'https://accounts.google.com',
      aud: SENDER.audience,
      email: SENDER.email,
      email_verified: true,
      exp: Math.floor(Date.now() / 1000) + 3600,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: jwk.kid })
      .sign(key);
    return {
      path: '/store-notifications/google',
      headers: { authorization: `Bearer ${token}` },
      body: {
        message: { data: Buffer.from(data).toString('base64'), messageId: randomUUID() },
        subscription: 'projects/example/subscriptions/play',
      },
    };
  }

  const adapterWith = (accessToken) =>
    playStore({
      packageName: PACKAGE,
      api: playApi({ packageName: PACKAGE, url: `${service.url}/`, accessToken }),
      sender: { ...SENDER, keys: createRemoteJWKSet(new URL('/certs', service.url)) },
    });

  return {
    name: 'Google Play',
    service,
    push,
    adapterWith,
    adapter: adapterWith(async () => ACCESS_TOKEN),

    async sell(accountId, fields) {
      const token = `${randomBytes(12).toString('hex')}.AO-J1O${randomBytes(60).toString('base64url')}`;
      const defaults = { packageName: PACKAGE, productId: 'credits_30', state: 'PURCHASED' };
      const sale = { ...defaults, quantity: 1, refunded: 0, token, accountId, ...fields };
      sales.set(token, sale);
      return Object.assign(sale, { claim: { platform: 'android', receipt: token } });
    },

    charge({ token, productId }, forgery) {
      const sold = { version: '1.0', notificationType: 1, purchaseToken: token, sku: productId };
      return push({ oneTimeProductNotification: sold }, forgery);
    },

    /** `units` is how many of its quantity stand refunded in all. */
    refund(sale, units = sale.quantity) {
      const whole = units === sale.quantity;
      const purchaseToken = sale.token;
      const voidedQuantity = whole ? undefined : units - sale.refunded;
      voided.push({ purchaseToken, voidedQuantity, voidedTimeMillis: String(Date.now()) });
      Object.assign(sale, { refunded: units }, whole && { state: 'CANCELLED' });
      const refundType = whole ? 1 : 2;
      return push({ voidedPurchaseNotification: { purchaseToken, productType: 2, refundType } });
    },
  };
}

function describe({ state, productId, quantity, refunded, accountId, sandbox, acknowledged }) {
  const productOfferDetails = { quantity, refundableQuantity: quantity - refunded };
  return {
    kind: 'androidpublisher#productPurchaseV2',
    purchaseStateContext: { purchaseState: state },
    productLineItem: [{ productId, productOfferDetails }],
    obfuscatedExternalAccountId: accountId ?? undefined,
    testPurchaseContext: sandbox ? { fopType: 'TEST' } : undefined,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
  };
}
