import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { PDF } from '../testing/stores/payouts.js';
import { NEEDS_POSTGRES, adminOf, runAdmin } from '../testing/admin.js';
import { ok } from '../testing/server.js';
import { startServerWithStores } from '../testing/stores/index.js';

const server = await startServerWithStores();
const admin = adminOf(server);

test(
  'a statement is a table, or CSV that a spreadsheet reads as text',
  NEEDS_POSTGRES,
  async () => {
    const names = ['=SUM(A1)', '+1', '-1', '@cmd', 'Semi;=colon', 'Café, "Zoë"'];
    const charities = [];
    for (const name of names) charities.push(await server.charity({ name }));
    const [ada, ben] = [await server.member(), await server.member()];
    const sale = await server.buy(server.apple, ada, { sandbox: true });
    const gift = await ok(server.gift(ada, ben, { charityId: charities.at(-1).id }));
    await ok(ben.post(`/gifts/${gift.id}/accept`));
    await server.deliver(server.apple.refund(sale));
    server.clock.set('2030-07-01T00:00:00Z');
    await server.deliver(server.apple.reverse(sale));

    const table = await admin('statement', '2030-6');
    assert.match(table.stdout, /^Café, "Zoë" +1 +10$/m);
    assert.match(
      table.stdout,
      /^Total +1 +10\nSandbox credits granted +30\nUncovered refunds +10$/m,
    );

    const { stdout } = await admin('statement', '2030-06', '--csv');
    const rows = parse(stdout, { bom: true, columns: true });
    assert.deepEqual(
      rows.map(({ line, charity, credits }) => `${charity || line} ${credits}`).sort(),
      [
        ...["'=SUM(A1) 0", "'+1 0", "'-1 0", "'@cmd 0", 'Semi;=colon 0', 'Café, "Zoë" 10'],
        ...['total 10', 'sandbox_credits 30', 'uncovered_refunds 10'],
      ].sort(),
    );
    assert.match(stdout, /,"Semi;=colon",/);
    assert.match((await admin('statement', '2030-07', '--csv')).stdout, /uncovered_refunds,+-10,/);
    assert.match((await admin('statement', '2999-01')).stderr, /not over yet/);
    assert.equal((await admin('statement', '2020-01')).stderr, '');
  },
);

test('a month is closed: pledge, statement, due, record and void', NEEDS_POSTGRES, async () => {
  const says = async (pattern, ...args) => {
    const { stdout, stderr } = await admin(...args);
    assert.match(stdout + stderr, pattern);
    return stdout;
  };
  await says(/€0.50 for a rose/, 'pledge', 'set', '--currency', 'eur', '--per-credit', '0,05');
  server.clock.set('2024-02-10T00:00:00Z');
  const { id: charityId } = await server.charity({ name: 'Otter Trust' });
  const [ada, ben] = [await server.member(), await server.member()];
  await says(/balance is now 50/, 'credits', 'grant', ada.email, '50', '--reason', 'A lost pack');
  const gift = await ok(server.gift(ada, ben, { charityId, giftTypeId: 'diamond' }));
  await ok(ben.post(`/gifts/${gift.id}/accept`));
  await says(/^Otter Trust +EUR 2.50 +owed$/m, 'statement', '2024-02');
  await says(/Otter Trust +EUR 2.50 +2024-02 +\d+ +OVERDUE since 2024-04-29/, 'payout', 'due');

  const receipt = join(server.mediaDir, 'receipt');
  await writeFile(receipt, PDF);
  const record = ['payout', 'record', 'otter trust', '--month', '2024-02', '--date', '2024-03-03'];
  record.push('--reference', 'SEPA 17', '--receipt', receipt, '--note', 'Thank you!', '--amount');
  await says(/ambiguous/, ...record, '2,500');
  const recorded = await says(/Recorded €3 to Otter Trust.*\n.*€0.50 more/, ...record, '3,00');
  assert.equal((await ok(ben.get(`/gifts/${gift.id}`))).paidOn, '2024-03-03');
  await says(/,pledge,.*,EUR,2.50,2024-03-03\r/, 'statement', '2024-02', '--csv');
  await says(
    /owed €2.50 again/,
    'payout',
    'void',
    /id (\S+)/.exec(recorded)[1],
    '--reason',
    'Typo',
  );
  await says(/EUR 3.00 +2024-02 +SEPA 17 +Typo/, 'payout', 'list');
  await says(/pledge nothing/, 'pledge', 'end');
});

test("production's audit accepts a grant that has a reason", NEEDS_POSTGRES, async () => {
  const ada = await server.member();
  await admin('credits', 'grant', ada.id, '30', '--reason', 'Store review', '--test');
  assert.equal((await ok(ada.get('/pledge'))).testCredits, 30);
  await sql`update installation set purpose = 'production'`.execute(server.db);
  assert.equal((await admin('audit')).code, 0);
});

test('the audit exits with 0, or with 2 and the mismatch', NEEDS_POSTGRES, async () => {
  assert.equal((await admin('audit')).code, 0);
  const { id } = await server.charity();
  await server.db.insertInto('tallyParts').values({ charityId: id, credits: 7 }).execute();
  const { code, stdout } = await admin('audit');
  assert.equal(code, 2);
  assert.match(stdout, new RegExp(`FAILED .*tally.*\\n +${id}: expected 0, found 7`));
});

test('a database that no server has prepared is refused', NEEDS_POSTGRES, async () => {
  const { code, stderr } = await runAdmin({ DATABASE_URL: process.env.TEST_DATABASE_URL }, 'audit');
  assert.deepEqual([code, /is not set up/.test(stderr)], [1, true]);
});

test('a missing setting or a wrong month is named, with no stack trace', async () => {
  for (const [args, message] of [
    [['audit'], /^Check these settings:\n- DATABASE_URL is required\n$/],
    [['statement', '2030-13'], /as 2030-06/],
    [['statement'], /missing required argument 'month'/],
  ]) {
    const { code, stderr } = await runAdmin({}, ...args);
    assert.equal(code, 1);
    assert.match(stderr, message);
  }
});
