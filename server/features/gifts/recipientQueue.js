import pLimit from 'p-limit';
import { Refusal } from '../../platform/errors.js';

const MAX_WAITING = 500;

/**
 * Gifts to one member all need that member's lock. They wait for their turn here, where waiting
 * holds no database connection, so a rush on one person slows nobody else.
 * @returns {<Result>(recipientId: string, work: () => Promise<Result>) => Promise<Result>}
 */
export function createRecipientQueue() {
  /** @type {Map<string, { run: import('p-limit').LimitFunction, size: number }>} */
  const queues = new Map();
  return async (recipientId, work) => {
    const queue = queues.get(recipientId) ?? { run: pLimit(1), size: 0 };
    if (queue.size >= MAX_WAITING) throw new Refusal('unavailable');
    queues.set(recipientId, queue);
    queue.size += 1;
    return queue.run(work).finally(() => {
      queue.size -= 1;
      if (!queue.size) queues.delete(recipientId);
    });
  };
}
