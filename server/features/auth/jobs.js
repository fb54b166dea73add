import { DAY, before } from '../../platform/clock.js';

/** An ended session is kept this long, so that a blocked member's app can still learn why. */
const ENDED_SESSION_DAYS = 7;

/** @type {import('../../platform/jobs.js').Job} */
export const forgetOldSignIns = {
  name: 'forget old sign-ins',
  everySeconds: 3600,
  async run({ db, clock }) {
    const now = clock.realNow();
    const yesterday = before(now, DAY);
    await db.deleteFrom('signInCodes').where('createdAt', '<', yesterday).execute();
    await db.deleteFrom('wrongGuesses').where('createdAt', '<', yesterday).execute();
    await db.deleteFrom('refreshTokens').where('expiresAt', '<', now).execute();
    await db
      .deleteFrom('sessions')
      .where('expiresAt', '<', before(now, ENDED_SESSION_DAYS * DAY))
      .execute();
  },
};
