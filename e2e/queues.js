import { CLAIM_MINUTES, MODERATION_QUEUES } from '../src/common/rules/index.js';
import { ok } from './fixtures.js';

/** The queues are the whole server's, so a test first clears what earlier ones left. */
export async function emptyQueues({ member }) {
  const moderator = await member({ moderator: true, profile: null });
  for (const queue of MODERATION_QUEUES) {
    const { items } = await ok(moderator.get(`/moderation/${queue}?limit=100`));
    for (const { id } of items) await ok(moderator.post(`/moderation/${queue}/${id}/approve`, {}));
  }
}

/** The same for the Photos tab, once the claims of earlier tests' moderators have lapsed. */
export async function emptyPhotoQueue(moderator) {
  await ok(moderator.post('/demo/clock', { advanceSeconds: CLAIM_MINUTES * 60 }));
  for (;;) {
    const { items } = await ok(moderator.post('/moderation/photos/claim', {}));
    if (!items.length) return;
    await ok(moderator.post('/moderation/photos/decide', { keep: items.map(({ id }) => id) }));
  }
}
