import { createSlice } from '@reduxjs/toolkit';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { CaseChoices, ModerationQueue, QueueItems } from '../../common/rules' */

/** @typedef {QueueItems[ModerationQueue]} Item */

/**
 * @typedef {object} Decision
 * @property {ModerationQueue} queue
 * @property {Item} item
 * @property {'approve' | 'reject' | 'block' | 'skip'} action
 * @property {CaseChoices & { reason?: string }} [body]
 */

/** @typedef {Decision & { message: string }} FailedDecision */

const initialState = {
  queue: /** @type {ModerationQueue | null} */ (null),
  items: /** @type {Item[]} */ ([]),
  /** Whether the server has said what there is since the last decision. */
  isCurrent: false,
  hasSkipped: false,
  /** Counts answered decisions, to tell whether a claim was asked for before one of them. */
  clock: 0,
  /** By member: `clock` when the server answered the decision on them, or null until it has. */
  decidedAt: /** @type {Record<string, number | null>} */ ({}),
  failed: /** @type {Record<string, FailedDecision | undefined>} */ ({}),
};

/**
 * The items that a moderator has claimed from the open queue. The first is the one on screen. It
 * changes only when they act on it or it stops being theirs, so a key never lands on something unseen.
 */
export const moderationSlice = createSlice({
  name: 'moderation',
  initialState,
  reducers: {
    deskOpened: (desk, /** @type {PayloadAction<ModerationQueue | null>} */ { payload }) => ({
      ...initialState,
      queue: payload,
      clock: desk.clock,
    }),

    itemsClaimed(
      desk,
      /** @type {PayloadAction<{ queue: ModerationQueue, items: Item[], askedAt: number, lostId?: string }>} */ {
        payload: { queue, items, askedAt, lostId },
      },
    ) {
      if (queue !== desk.queue) return;
      const shown = desk.items.slice(0, 1).filter(({ id }) => id !== lostId);
      const behind = items.filter(({ userId }) => {
        const decidedAt = desk.decidedAt[userId];
        const isStale = decidedAt === null || decidedAt > askedAt;
        return !isStale && userId !== shown[0]?.userId;
      });
      desk.items = [...shown, ...behind];
      desk.isCurrent = askedAt === desk.clock && !Object.values(desk.decidedAt).includes(null);
    },

    decisionMade(desk, /** @type {PayloadAction<Decision>} */ { payload: { item, action } }) {
      desk.items = desk.items.filter(({ id }) => id !== item.id);
      desk.decidedAt[item.userId] = null;
      desk.isCurrent = false;
      desk.hasSkipped ||= action === 'skip';
      delete desk.failed[item.id];
    },

    decisionAnswered(desk, /** @type {PayloadAction<Decision>} */ { payload: { queue, item } }) {
      if (queue !== desk.queue) return;
      desk.clock += 1;
      desk.decidedAt[item.userId] = desk.clock;
    },

    decisionFailed(desk, /** @type {PayloadAction<FailedDecision>} */ { payload }) {
      const { queue, item } = payload;
      if (queue !== desk.queue) return;
      delete desk.decidedAt[item.userId];
      desk.failed[item.id] = payload;
      desk.items = desk.items.filter(({ userId }) => userId !== item.userId);
      desk.items.splice(1, 0, item);
    },
  },
  selectors: { selectDesk: (desk) => desk },
});

export const { deskOpened, itemsClaimed, decisionMade, decisionAnswered, decisionFailed } =
  moderationSlice.actions;
export const { selectDesk } = moderationSlice.selectors;
