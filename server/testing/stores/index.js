import assert from 'node:assert/strict';
import { auditBooks } from '../../features/credits/audit.js';
import { createLog } from '../../platform/log.js';
import { ok, startServer } from '../server.js';
import { startAppStore } from './appStore.js';
import { startPlay } from './play.js';

export { whileFailing } from '../loopback.js';

/** `startServer`, with both real store adapters talking to stand-ins. `logged` holds its log. */
export async function startServerWithStores({ adapters, ...options } = {}) {
  const [apple, play] = await Promise.all([startAppStore(), startPlay()]);
  const logged = [];
  const server = await startServer({
    ...options,
    adapters: { ...adapters, stores: { ios: apple.adapter, android: play.adapter } },
    log: createLog('warn', { write: (line) => logged.push(line) }),
  });

  const redeem = (member, sale) => member.post('/purchases', sale.claim);
  const post = ({ path, body, headers }) => server.stranger.post(path, body, headers);

  return {
    ...server,
    apple,
    play,
    logged,
    redeem,
    /** Sends a store's notification, and gives the answer. */
    send: async (notification) => post(await notification),
    /** Sends a store's notification, which must be taken. */
    deliver: async (notification) => ok(post(await notification)),
    /** Buys a pack and has it granted. */
    async buy(store, member, fields) {
      const sale = await store.sell(member.id, fields);
      await ok(redeem(member, sale));
      return sale;
    },
    /** A member's ledger, oldest first, as "pack 30". */
    async ledgerOf({ id }) {
      const entries = server.db.selectFrom('creditLedger').selectAll().where('userId', '=', id);
      return (await entries.orderBy('id').execute()).map(({ kind, delta }) => `${kind} ${delta}`);
    },
    async assertBooksAgree() {
      const { findings } = await auditBooks(server.db);
      assert.deepEqual(
        findings.filter(({ mismatches }) => mismatches),
        [],
      );
    },
  };
}
