import { randomUUID } from 'node:crypto';
import { expect, ok } from '../fixtures.js';

/** A dialog's button comes after the one of the same name that opened it. */
export const button = (page, name) => page.getByRole('button', { name, exact: true }).last();

export const sees = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();

export const meOf = (member) => ok(member.get('/me'));

export async function matchOf(one, other) {
  await ok(other.post('/swipes', { targetId: one.id, action: 'like' }));
  return (await ok(one.post('/swipes', { targetId: other.id, action: 'like' }))).match;
}

export async function sendRose(sender, recipient) {
  const [charity] = (await ok(sender.get('/charities'))).items;
  const gift = { recipientId: recipient.id, giftTypeId: 'rose', charityId: charity.id };
  return ok(sender.post('/gifts', { ...gift, clientId: randomUUID() }));
}

/** Members with these names, each further from `town`, and so in this order in its deck. */
export async function neighbours({ member, town }, names, fields) {
  const members = [];
  for (const displayName of names) {
    const lat = town.lat + 0.03 * (members.length + 1);
    members.push(await member({ displayName, lat, ...fields }));
  }
  return members;
}
