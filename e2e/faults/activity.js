// What members do during the run. Each keeps what the servers acknowledged in `acknowledged`.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { clip } from '../../server/testing/videos.js';
import { randomInt } from './random.js';

const SLOW_CLIP = await clip({ seconds: 20, size: '1920x1080' });
import { SMALL_PHOTO } from '../../server/testing/server.js';
import { MAX_GIFTS_PER_DAY } from '../../src/common/rules/index.js';

export async function chat({ acknowledged, isOver }, device, matchId) {
  while (!isOver()) {
    const clientId = randomUUID();
    const sent = await device.send({ matchId, clientId, body: `Message ${clientId}` });
    acknowledged.messages.push(sent);
    await sleep(randomInt('pause between messages', 100));
  }
}

/** Buys packs throughout, and spreads a day's allowance of gifts over the run. */
export async function trade(run, device, recipients) {
  const { acknowledged, charityId, deployment } = run;
  const chosen = recipients.slice(0, MAX_GIFTS_PER_DAY);
  let sent = 0;
  while (!run.isOver()) {
    const purchase = await deployment.receiptFor(device);
    await device.untilAnswered((client) => client.post('/purchases', purchase));
    acknowledged.purchases.push(device.id);

    if (sent < chosen.length * run.progress()) {
      const recipient = chosen[sent++];
      const order = {
        recipientId: recipient.id,
        giftTypeId: 'rose',
        charityId,
        clientId: randomUUID(),
      };
      let gift = await device.untilAnswered((client) => client.post('/gifts', order));
      const answer = (verb) =>
        recipient.untilAnswered((client) => client.post(`/gifts/${gift.id}/${verb}`));
      if (sent % 3 === 1) gift = (await answer('accept')).match.gift;
      if (sent % 3 === 2) gift = await answer('decline');
      acknowledged.gifts.push({ id: gift.id, senderId: device.id, status: gift.status });
    }
    await sleep(randomInt('pause between purchases', 4000));
  }
}

/** Keeps mail and storage in use. */
export async function visit({ acknowledged, isOver }, device) {
  while (!isOver()) {
    const email = `${randomUUID()}@example.com`;
    const [photo] = await Promise.all([
      device.untilAnswered((client) => client.upload('/me/photos', SMALL_PHOTO)),
      device.untilAnswered((client) => client.post('/auth/email', { email })),
    ]);
    acknowledged.photos.push(photo.url);
    acknowledged.mails.push(email);
    await sleep(500);
  }
}

/** Uploads a video that takes some seconds to convert. */
export async function film({ acknowledged }, device) {
  const video = await device.untilAnswered((client) => client.upload('/me/video', SLOW_CLIP));
  acknowledged.videos.push({ id: video.id, device });
}
