import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { ok } from '../../testing/server.js';
import { startServerWithStores } from '../../testing/stores/index.js';
import { payLastMonth } from '../../testing/stores/payouts.js';
import { auditBooks } from './audit.js';

const server = await startServerWithStores();
const { apple, db } = server;

const [ada, ben, cat] = [await server.member(), await server.member(), await server.member()];
const refunded = await server.buy(apple, ada);
await ok(ben.post(`/gifts/${(await ok(server.gift(ada, ben))).id}/accept`));
await ok(server.gift(ada, cat));
await server.deliver(apple.refund(refunded));
await server.buy(server.play, ada);
await server.grant(ben, 3);
await payLastMonth(server);
await server.buy(apple, cat, { sandbox: true });

const COPIED = [
  ...['tally_parts', 'gifts', 'store_purchases', 'store_refunds'],
  ...['pledge_parts', 'payouts', 'payout_receipts', 'payout_voids', 'paid_months'],
];
const TABLES = ['users', 'credit_ledger', ...COPIED];
const LEDGER = 'id, user_id, delta, test_delta, kind, gift_id, store_transaction_id, created_at';

/** Runs SQL with every trigger off, as a bad restore or a careless repair would. */
const tamper = (statements) =>
  db.transaction().execute(async (trx) => {
    await sql.raw(`set local session_replication_role = replica; ${statements}`).execute(trx);
  });

await tamper(TABLES.map((table) => `create table saved_${table} as table ${table}`).join(';'));
const RESTORE = `
  update users set balance = saved.balance, test_balance = saved.test_balance
    from saved_users saved where saved.id = users.id;
  update installation set purpose = 'test';
  delete from credit_ledger;
  insert into credit_ledger (${LEDGER}) overriding system value
    select ${LEDGER} from saved_credit_ledger;
  ${COPIED.map((t) => `delete from ${t}; insert into ${t} overriding system value table saved_${t}`).join(';')}`;

const FAULTS = [
  [/balance is the sum/, 'update users set balance = balance + 1'],
  [/ever been negative/, "delete from credit_ledger where kind = 'pack'"],
  [/charged to its sender/, "delete from credit_ledger where kind = 'gift'"],
  [/charged to its sender/, "delete from gifts where status = 'accepted'"],
  [/charged to its sender/, `update credit_ledger set user_id = '${ben.id}' where kind = 'gift'`],
  [/expired gift is refunded/, "delete from credit_ledger where kind = 'gift_refund'"],
  [/expired gift is refunded/, "update gifts set status = 'sent' where status = 'expired'"],
  [/tally/, 'delete from tally_parts'],
  [/credited once/, "delete from store_purchases where id like 'android%'"],
  [/credited once/, "update credit_ledger set delta = 300 where kind = 'pack'"],
  [/refund took/, "delete from credit_ledger where kind = 'store_refund'"],
  [/taken or recorded/, 'update store_purchases set refunded_share = 1'],
  [/with a reason/, "update installation set purpose = 'production'"],
  [/test credits are the sum/, 'update users set test_balance = 0'],
  [/give test credits/, 'update store_purchases set sandbox = false where sandbox'],
  [/at the rate/, 'update gifts set pledge_amount = 49 where pledge_id is not null'],
  [/month's total/, 'update pledge_parts set amount = 49'],
  [/month's total/, "update gifts set responded_at = responded_at + interval '40 days'"],
  [/payout covers/, 'delete from paid_months'],
  [/payout covers/, "insert into payout_voids select id, 'Oops', now() from payouts"],
  [/its receipt/, 'delete from payout_receipts'],
];

test('sound books pass', async () => {
  const { passed, findings } = await auditBooks(db);
  assert.equal(passed, true);
  assert.ok(findings.every(({ rule }) => FAULTS.some(([tested]) => tested.test(rule))));
});

for (const [rule, fault] of FAULTS) {
  test(`it notices: ${fault.replace(ben.id, 'another')}`, async () => {
    await tamper(fault);
    const { passed, findings } = await auditBooks(db);
    await tamper(RESTORE);
    const { mismatches, examples } = findings.find((finding) => rule.test(finding.rule));
    assert.equal(passed, false);
    assert.ok(mismatches > 0 && examples[0].expected !== examples[0].found);
    assert.equal((await auditBooks(db)).passed, true);
  });
}

test('the database refuses to rewrite the ledger, overdraw or grant twice', async () => {
  const entry =
    'insert into credit_ledger (user_id, delta, kind, store_transaction_id, created_at)';
  for (const [statement, reason] of [
    ['update credit_ledger set delta = 1', /append-only/],
    ['delete from credit_ledger', /append-only/],
    ['delete from store_refunds', /append-only/],
    ['update payouts set amount = 60', /append-only/],
    ['delete from payout_receipts', /append-only/],
    ['delete from pledges', /append-only/],
    ['update gifts set pledge_amount = 1', /keeps the pledge/],
    ['insert into paid_months table paid_months', /paid_months_pkey/],
    [`${entry} values ('${ben.id}', -4, 'gift', null, now())`, /balance/],
    [`${entry} select user_id, 30, 'pack', id, now() from store_purchases`, /one_grant/],
  ]) {
    await assert.rejects(sql.raw(statement).execute(db), reason);
  }
});

test('the packs on sale are 30, 100 and 300 credits, and credits never expire', async () => {
  const { items } = await ok(ada.get('/credit-packs'));
  assert.deepEqual(
    items.map(({ productId, credits }) => `${productId} ${credits}`),
    ['credits_30 30', 'credits_100 100', 'credits_300 300'],
  );
  server.clock.set('2060-01-01T00:00:00Z');
  await server.runJobs();
  assert.equal((await ok(ada.get('/credits'))).balance, 30);
});
