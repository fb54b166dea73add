import { SECOND } from '../../platform/clock.js';
import { pushDataFor, topicOf } from './content.js';
import { deliverBatch } from './deliver.js';
import { enqueue } from './queue.js';

/** @import { Context } from '../../platform/context.js' */
/** @import { Realtime } from '../../platform/realtime.js' */
/** @import { WantedPush } from './queue.js' */

const GATHER_MS = SECOND;

/**
 * Turns events into pushes. An event costs a look-up in memory; those of one second are queued
 * together, so chat never waits for a push.
 * @param {Context} context
 * @param {Realtime} realtime
 */
export function createPushSender(context, realtime) {
  const { adapters, events, log, scope } = context;
  const { push } = adapters;
  /** @type {Map<string, WantedPush>} */
  const gathered = new Map();
  /** @type {NodeJS.Timeout | undefined} */
  let timer;
  let sending = Promise.resolve();
  let isClosed = false;

  async function queueGathered() {
    clearTimeout(timer);
    timer = undefined;
    const pushes = [...gathered.values()];
    gathered.clear();
    if (!pushes.length) return;
    await enqueue(scope(), pushes).catch((err) => log.error({ err }, 'Pushes could not be queued'));
  }

  /** Rounds take turns, which bounds the requests that are open to the push service. */
  function sendRound() {
    const queued = queueGathered();
    sending = sending
      .then(async () => {
        await queued;
        while (push && !isClosed && (await deliverBatch(context, push, realtime)));
      })
      .catch((err) => log.error({ err }, 'Pushes could not be sent'));
    return sending;
  }

  if (push) {
    events.on('socketEvent', (event) => {
      const { userId } = event;
      const data = !realtime.isConnectedHere(userId) && pushDataFor(event);
      if (!data) return;
      const topic = topicOf(data);
      gathered.set(userId + topic, { userId, topic, data });
      timer ??= setTimeout(sendRound, GATHER_MS);
    });
  }

  return {
    /** @type {import('../../platform/jobs.js').Job} */
    retries: { name: 'send pushes', everySeconds: 5, run: sendRound },
    /** Leaves what is unsent in the queue, for another process or the next start. */
    close() {
      isClosed = true;
      return sendRound();
    },
  };
}
