import { SECOND } from '../../platform/clock.js';
import { DEADLOCK, UNIQUE_VIOLATION, sqlState } from '../../platform/database/sql.js';
import { Refusal } from '../../platform/errors.js';
import { LOCKED, storeMessages } from './storeMessages.js';

/** @import { Context } from '../../platform/context.js' */
/** @import { Draft, Stored } from './storeMessages.js' */

/**
 * @typedef {object} Waiter
 * @property {Draft} draft
 * @property {(stored?: Stored) => void} resolve
 * @property {(error: unknown) => void} reject
 * @property {number} [lockedSince] when its chat was first found locked
 */

/** Small enough that under load one batch is being answered while the next is being stored. */
const MAX_BATCH = 64;
const ATTEMPTS = 5;
const LONGEST_PAUSE_MS = 100;
const LIMITS = { maxWaiting: 10_000, maxLockMs: 15 * SECOND };

/**
 * Keeps one write in flight, and puts whatever arrives meanwhile into the next. A lone message
 * waits for nothing, and under load many share a commit. A chat whose row is locked is set aside
 * and retried in order, so it delays no other. Past either limit the answer is `unavailable`.
 * @param {Pick<Context, 'scope'>} context
 * @returns {(draft: Draft) => Promise<Stored | undefined>} resolves after the commit
 */
export function createMessageWriter({ scope }, { maxWaiting, maxLockMs } = LIMITS) {
  /** @type {Waiter[]} */
  const waiting = [];
  /** @type {Map<string, Waiter[]>} by the id of a locked chat */
  const setAside = new Map();
  let setAsideCount = 0;
  let isWriting = false;

  /** A repeat is held for a later batch, where it finds the first copy stored. */
  function takeBatch() {
    /** @type {Map<string, Waiter>} */
    const batch = new Map();
    const repeats = [];
    for (const waiter of waiting.splice(0, MAX_BATCH)) {
      const key = waiter.draft.senderId + waiter.draft.clientId;
      if (setAside.has(waiter.draft.matchId)) retryLater(waiter);
      else if (batch.has(key)) repeats.push(waiter);
      else batch.set(key, waiter);
    }
    waiting.unshift(...repeats);
    return [...batch.values()];
  }

  /** @param {Waiter} waiter */
  function retryLater(waiter) {
    const { matchId } = waiter.draft;
    setAsideCount += 1;
    const earlier = setAside.get(matchId);
    if (earlier) return void earlier.push(waiter);

    const chat = [waiter];
    setAside.set(matchId, chat);
    const lockedMs = performance.now() - (waiter.lockedSince ??= performance.now());
    // Most locks last a moment, so the pause starts short and grows with the lock's age.
    setTimeout(resume, Math.min(lockedMs + 1, LONGEST_PAUSE_MS));

    function resume() {
      setAside.delete(matchId);
      setAsideCount -= chat.length;
      if (lockedMs >= maxLockMs) return chat.forEach(({ reject }) => reject(busy()));
      waiting.unshift(...chat);
      drain();
    }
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

  /** @param {Waiter[]} batch */
  async function write(batch) {
    const outcomes = await store(batch.map(({ draft }) => draft));
    outcomes.forEach((outcome, i) => outcome === LOCKED && retryLater(batch[i]));
    // Answering waits until the next write has left, so that the two overlap.
    setImmediate(() =>
      outcomes.forEach((outcome, i) => outcome !== LOCKED && batch[i].resolve(outcome)),
    );
  }

  async function drain() {
    if (isWriting) return;
    isWriting = true;
    while (waiting.length) {
      const batch = takeBatch();
      if (!batch.length) continue;
      await write(batch).catch((error) => batch.forEach(({ reject }) => reject(error)));
    }
    isWriting = false;
  }

  return (draft) =>
    new Promise((resolve, reject) => {
      if (waiting.length + setAsideCount >= maxWaiting) return reject(busy());
      waiting.push({ draft, resolve, reject });
      if (!isWriting) drain();
    });
}

const busy = () => new Refusal('unavailable');
