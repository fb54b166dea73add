import { createSlice } from '@reduxjs/toolkit';
import { MODERATION_QUEUES } from '../../common/rules';
import { moderationApi } from './moderationApi';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { ModerationQueue, QueueCounts } from '../../common/rules' */
/** @import { Decision, Item } from './moderationApi' */

/** @typedef {Decision & { message: string }} FailedDecision */

const initialState = {
  queues: /** @type {Record<ModerationQueue, Item[]>} */ ({
    verifications: [],
    videos: [],
    reports: [],
  }),
  counts: /** @type {QueueCounts} */ ({ verifications: 0, videos: 0, reports: 0 }),
  /** Ids of decided items and blocked accounts, which a list that was on its way may still hold. */
  settled: /** @type {Record<string, true>} */ ({}),
  /** Item ids, in the order in which they were put off. */
  skipped: /** @type {string[]} */ ([]),
  failed: /** @type {Record<string, FailedDecision | undefined>} */ ({}),
};

/** @param {Decision} decision */
const subjectOf = ({ action, item }) => (action === 'block' ? item.userId : item.id);

/** @param {typeof initialState} state */
const isOpenIn = (state) => (/** @type {Item} */ item) =>
  !state.settled[item.id] && !state.settled[item.userId];

/**
 * The queues as the moderator works through them. The first item of each is the one on screen, and
 * only the moderator's own action changes it, so a key never lands on something unseen.
 */
export const moderationSlice = createSlice({
  name: 'moderation',
  initialState,
  reducers: {
    decisionMade(state, /** @type {PayloadAction<Decision>} */ { payload }) {
      state.settled[subjectOf(payload)] = true;
      delete state.failed[payload.item.id];
      for (const queue of MODERATION_QUEUES) {
        const open = state.queues[queue].filter(isOpenIn(state));
        state.counts[queue] -= state.queues[queue].length - open.length;
        state.queues[queue] = open;
      }
    },

    decisionFailed(state, /** @type {PayloadAction<FailedDecision>} */ { payload }) {
      const { queue, item } = payload;
      // The queue was closed meanwhile, and will be fetched afresh.
      if (!state.settled[subjectOf(payload)]) return;
      delete state.settled[subjectOf(payload)];
      state.failed[item.id] = payload;
      state.queues[queue].splice(1, 0, item);
      state.counts[queue] += 1;
    },

    itemSkipped(state, /** @type {PayloadAction<ModerationQueue>} */ { payload: queue }) {
      const [item, ...rest] = state.queues[queue];
      state.queues[queue] = [...rest, item];
      state.skipped = [...state.skipped.filter((id) => id !== item.id), item.id];
    },

    queueClosed: () => initialState,
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(moderationApi.endpoints.getQueueCounts.matchFulfilled, (state, { payload }) => {
        state.counts = { ...payload };
      })
      .addMatcher(moderationApi.endpoints.getQueue.matchFulfilled, (state, { meta, payload }) => {
        const queue = meta.arg.originalArgs;
        const shown = state.queues[queue].slice(0, 1);
        const behind = payload.items
          .filter((item) => isOpenIn(state)(item) && item.id !== shown[0]?.id)
          .sort((one, other) => state.skipped.indexOf(one.id) - state.skipped.indexOf(other.id));
        state.queues[queue] = [...shown, ...behind];
      }),
  selectors: { selectModeration: (state) => state },
});

export const { decisionMade, decisionFailed, itemSkipped, queueClosed } = moderationSlice.actions;
export const { selectModeration } = moderationSlice.selectors;
