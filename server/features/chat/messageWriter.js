import { DEADLOCK, UNIQUE_VIOLATION, sqlState } from '../../platform/database/sql.js';
import { storeMessages } from './storeMessages.js';

/** @import { Context } from '../../platform/context.js' */
/** @import { Draft, Stored } from './storeMessages.js' */

/** @typedef {{ draft: Draft, resolve: (stored?: Stored) => void, reject: (error: unknown) => void }} Waiter */

/** Small enough that under load one batch is being answered while the next is being stored. */
const MAX_BATCH = 64;
const ATTEMPTS = 5;

/**
 * Keeps one write in flight, and puts whatever arrives meanwhile into the next. A lone message
 * waits for nothing, and under load many share a commit.
 * @param {Context} context
 * @returns {(draft: Draft) => Promise<Stored | undefined>} resolves after the commit
 */
export function createMessageWriter({ scope }) {
  /** @type {Waiter[]} */
  const waiting = [];
  let isWriting = false;

  /** A repeat is held for a later batch, where it finds the first copy stored. */
  function takeBatch() {
    /** @type {Map<string, Waiter>} */
    const batch = new Map();
    const repeats = [];
    for (const waiter of waiting.splice(0, MAX_BATCH)) {
      const key = waiter.draft.senderId + waiter.draft.clientId;
      if (batch.has(key)) repeats.push(waiter);
      else batch.set(key, waiter);
    }
    waiting.unshift(...repeats);
    return [...batch.values()];
  }

  /**
   * Another server may be storing the same message; a second attempt sees it as a repeat.
   * @param {Draft[]} drafts
   * @returns {ReturnType<typeof storeMessages>}
   */
  async function store(drafts, attempt = 1) {
    try {
      return await storeMessages(scope(), drafts);
    } catch (error) {
      const lostARace = sqlState(error) === UNIQUE_VIOLATION || sqlState(error) === DEADLOCK;
      if (!lostARace || attempt === ATTEMPTS) throw error;
      return store(drafts, attempt + 1);
    }
  }

  async function drain() {
    isWriting = true;
    while (waiting.length) {
      const batch = takeBatch();
      await store(batch.map(({ draft }) => draft)).then(
        // Answering waits until the next write has left, so that the two overlap.
        (stored) => setImmediate(() => batch.forEach(({ resolve }, i) => resolve(stored[i]))),
        (error) => batch.forEach(({ reject }) => reject(error)),
      );
    }
    isWriting = false;
  }

  return (draft) =>
    new Promise((resolve, reject) => {
      waiting.push({ draft, resolve, reject });
      if (!isWriting) drain();
    });
}
