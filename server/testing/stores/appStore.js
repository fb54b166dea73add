import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { notificationHistory } from '../../adapters/appStore/history.js';
import { appStore } from '../../adapters/appStore/index.js';
import { createChain, rootOf, signWith } from '../../demo/store/chain.js';
import { pageOf, startLoopback } from '../loopback.js';

export const APP = { bundleId: 'example.giftdating', appAppleId: 1234567890 };
const ISSUER_ID = randomUUID();

/**
 * A stand-in for the App Store, and the real `adapter` set up to trust it. `charge`, `refund` and
 * `reverse` enter a notification in its history and give it to the test to deliver, or to lose.
 */
export async function startAppStore() {
  const chain = await createChain();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const history = [];
  let lastId = 2_000_000_000_000_000;
  let lastSigned = 0;
  const sign = (payload, signer = chain) => {
    lastSigned = Math.max(lastSigned + 1, Date.now());
    return signWith(signer, { signedDate: lastSigned, ...payload });
  };

  const answer = async ({ method, url, headers, body }) => {
    const claims = { issuer: ISSUER_ID, audience: 'appstoreconnect-v1' };
    const token = headers.authorization?.slice('Bearer '.length);
    const known = await jwtVerify(token, apiKey.publicKey, claims).catch(() => null);
    if (known?.payload.bid !== APP.bundleId) return [401, {}];
    if (`${method} ${url.pathname}` !== 'POST /inApps/v1/notifications/history') return [404, {}];
    const { startDate, endDate } = JSON.parse(body);
    const inPeriod = history.filter(({ sentAt }) => sentAt >= startDate && sentAt <= endDate);
    const { page, next } = pageOf(inPeriod, url.searchParams.get('paginationToken'));
    const notificationHistory = page.map(({ signedPayload }) => ({ signedPayload }));
    return [200, { notificationHistory, hasMore: Boolean(next), paginationToken: next }];
  };
  const [service, sandboxService] = await Promise.all([
    startLoopback(answer),
    startLoopback(answer),
  ]);

  /** `changes` alter the transaction inside; `data`, `signer` and `innerSigner` make forgeries. */
  async function notification(notificationType, sale, options = {}) {
    const { changes, data, signer, innerSigner } = options;
    const { environment } = sale.transaction;
    const signedPayload = await sign(
      {
        notificationType,
        notificationUUID: randomUUID(),
        version: '2.0',
        data: {
          bundleId: APP.bundleId,
          environment,
          appAppleId: environment === 'Production' ? APP.appAppleId : undefined,
          signedTransactionInfo: await sign({ ...sale.transaction, ...changes }, innerSigner),
          ...data,
        },
      },
      signer,
    );
    history.push({ signedPayload, sentAt: Date.now() });
    return { path: '/store-notifications/apple', body: { signedPayload } };
  }

  return {
    name: 'App Store',
    service,
    sandboxService,
    sign,
    notification,
    adapter: appStore(
      { root: rootOf(chain), checkRevocation: false, ...APP },
      notificationHistory({
        url: service.url,
        sandboxUrl: sandboxService.url,
        privateKey: apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
        keyId: 'TESTKEY123',
        issuerId: ISSUER_ID,
        bundleId: APP.bundleId,
      }),
    ),

    /** StoreKit may give the account token back in either case. */
    async sell(accountId, { sandbox, signer, ...fields } = {}) {
      const transactionId = String((lastId += 1));
      const transaction = {
        transactionId,
        originalTransactionId: transactionId,
        bundleId: APP.bundleId,
        environment: sandbox ? 'Sandbox' : 'Production',
        type: 'Consumable',
        productId: 'credits_30',
        quantity: 1,
        purchaseDate: Date.now(),
        appAccountToken: accountId?.toUpperCase(),
        ...fields,
      };
      return { transaction, claim: { platform: 'ios', receipt: await sign(transaction, signer) } };
    },

    charge: (sale) => notification('ONE_TIME_CHARGE', sale),

    /** `units` is how many of its quantity stand refunded in all. */
    refund(sale, units = sale.transaction.quantity) {
      const whole = units === sale.transaction.quantity;
      const changes = {
        revocationDate: Date.now(),
        revocationType: whole ? 'REFUND_FULL' : 'REFUND_PRORATED',
        revocationPercentage: Math.round((100_000 * units) / sale.transaction.quantity),
      };
      return notification('REFUND', sale, { changes });
    },

    reverse: (sale) => notification('REFUND_REVERSED', sale),
  };
}
