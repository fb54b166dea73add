import { readdir } from 'node:fs/promises';
import { ok } from './client.js';
import { clip } from './videos.js';

export const SHORT_CLIP = await clip();

/** The steps of review and safety, for a server from `startServer`. */
export async function reviewing(server) {
  async function makeModerator(client) {
    await server.db
      .updateTable('users')
      .set({ role: 'moderator' })
      .where('id', '=', client.id)
      .execute();
    return client;
  }
  const moderator = await makeModerator(await server.signIn());
  const decide = (queue, item, verdict, body, by = moderator) =>
    by.post(`/moderation/${queue}/${item.id}/${verdict}`, body);

  /** Waits for the videos that are being converted. */
  const converted = () =>
    Promise.all(
      server.app.jobs.all.filter(({ name }) => name.startsWith('convert')).map((job) => job.run()),
    );

  async function askToVerify(member) {
    const pose = await ok(member.post('/me/verification/pose'));
    const request = await ok(member.upload('/me/verification', SHORT_CLIP));
    await converted();
    return { ...pose, ...request };
  }

  /** Every item of a queue, in order. */
  async function queue(name, by = moderator) {
    const items = [];
    let cursor = '';
    do {
      const page = await ok(by.get(`/moderation/${name}?limit=100&cursor=${cursor}`));
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  /** The answer to a right code, which a blocked or suspended member gets as a refusal. */
  async function trySignIn({ email }) {
    await ok(server.stranger.post('/auth/email', { email }));
    const code = server.inbox.latestCode(email);
    return server.stranger.post('/auth/email/verify', { email, code });
  }

  const act = (step, member, body, by = moderator) =>
    by.post(`/moderation/users/${member.id}/${step}`, { reason: 'Threats', ...body });
  const history = async ({ id }) =>
    (await ok(moderator.get(`/moderation/users/${id}/history`))).items;

  return {
    trySignIn,
    act,
    history,
    /** Reverses the latest decision about a member. */
    reverse: async (member) =>
      moderator.post(`/moderation/decisions/${(await history(member))[0].id}/reverse`, {
        reason: 'A mistake',
      }),
    moderator,
    makeModerator,
    decide,
    askToVerify,
    converted,
    queue,
    itemOf: async (name, { id }) => (await queue(name)).find((item) => item.id === id),
    verify: async (member) => ok(decide('verifications', await askToVerify(member), 'approve')),
    async approvedVideo(member, contents = SHORT_CLIP) {
      const video = await ok(member.upload('/me/video', contents));
      await converted();
      await ok(decide('videos', video, 'approve'));
      return video;
    },
    report: (reporter, target, details) =>
      ok(reporter.post('/reports', { targetId: target.id, reason: 'spam', ...details })),
    blockAccount: (member, by) => act('block', member, {}, by),
    async say(member, match, ...bodies) {
      const socket = await member.connect();
      for (const body of bodies) {
        const message = { matchId: match.id, clientId: crypto.randomUUID(), body };
        const { error } = await socket.emitWithAck('message:send', message);
        if (error) throw new Error(error.message);
      }
      socket.close();
    },
    async download(url, headers) {
      const response = await fetch(server.url + url, { headers });
      return Object.assign(response, { contents: Buffer.from(await response.arrayBuffer()) });
    },
    /** The files in the media store whose names hold `text`. */
    storedFiles: async (text = '.') =>
      (await readdir(server.mediaDir, { recursive: true })).filter((name) => name.includes(text)),
  };
}
