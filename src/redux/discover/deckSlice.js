import { createSlice } from '@reduxjs/toolkit';
import { toFailure } from '../../utils/network/errors';
import { giftsApi } from '../gifts/giftsApi';
import { serverEvent } from '../realtime/events';
import { memberBlocked } from '../safety/actions';
import { deckApi } from './deckApi';
import { fullCardApi } from './fullCardApi';
import { swipeQueued, swipeSettled } from './swipesSlice';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Card, Gift, Page, RecheckedCards } from '../../common/rules' */
/** @import { Swipe } from './swipesSlice' */

/**
 * @typedef {object} Deck
 * @property {Card[]} cards the top one first
 * @property {string | null} nextCursor
 * @property {boolean} loaded whether the server has answered for the present search
 * @property {string[]} removedIds who left since the last refresh began, which its answer may not know
 * @property {Card} [lastPassed] if the last decision was a pass
 */

/** The top card, and the one that a drag uncovers. A refresh leaves these in their places. */
export const CARDS_IN_VIEW = 2;

/** @type {Deck} */
const initialState = { cards: [], nextCursor: null, loaded: false, removedIds: [] };

/** @type {(cards: Card[], userId: string) => Card | undefined} */
export const cardOf = (cards, userId) => cards.find((card) => card.userId === userId);

/** @type {(deck: Deck, userId: string) => void} */
function remove(deck, userId) {
  deck.cards = deck.cards.filter((card) => card.userId !== userId);
  if (deck.lastPassed?.userId === userId) delete deck.lastPassed;
  ignoreInRefresh(deck, userId);
}

/** @type {(deck: Deck, userId: string) => void} */
function ignoreInRefresh(deck, userId) {
  if (!deck.removedIds.includes(userId)) deck.removedIds.push(userId);
}

/** @type {(deck: Deck, page: Page<Card>) => void} */
function append(deck, { items, nextCursor }) {
  const known = new Set([...deck.removedIds, ...deck.cards.map((card) => card.userId)]);
  deck.cards.push(...items.filter((card) => !known.has(card.userId)));
  deck.nextCursor = nextCursor;
}

/** @type {(deck: Deck, firstPage: Page<Card>) => void} */
function refresh(deck, firstPage) {
  // Someone missing from the page may only have slipped to a later one. The recheck finds out.
  deck.cards = deck.cards
    .slice(0, CARDS_IN_VIEW)
    .map((card) => cardOf(firstPage.items, card.userId) ?? card);
  deck.loaded = true;
  append(deck, firstPage);
}

/** @type {(deck: Deck, swipe: Swipe) => void} */
function applySwipe(deck, { targetId, action }) {
  const card = action === 'undo' ? deck.lastPassed : cardOf(deck.cards, targetId);
  remove(deck, targetId);
  deck.lastPassed = action === 'pass' ? card : undefined;
  if (action === 'undo' && card) deck.cards.unshift(card);
}

/** @type {(deck: Deck, gift: Gift) => void} */
function markGift(deck, gift) {
  const card = cardOf(deck.cards, gift.recipientId);
  if (card) card.giftPending = gift.status === 'sent';
}

const { getDeck, getMoreCards } = deckApi.endpoints;
const { getProfile } = fullCardApi.endpoints;

/** The people waiting in Discover. It is saved, so that the app opens on cards with no connection. */
export const deckSlice = createSlice({
  name: 'deck',
  initialState,
  reducers: {
    /** The member's filters, causes or place changed, so these cards no longer apply. */
    searchChanged: (deck) => ({ ...initialState, removedIds: deck.removedIds }),

    /** @type {(deck: Deck, action: PayloadAction<{ askedIds: string[], kept: RecheckedCards['items'] }>) => void} */
    cardsRechecked(deck, { payload: { askedIds, kept } }) {
      for (const card of deck.cards.filter(({ userId }) => askedIds.includes(userId))) {
        const latest = kept.find(({ userId }) => userId === card.userId);
        if (latest) card.distanceKm = latest.distanceKm;
        else remove(deck, card.userId);
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(swipeQueued, (deck, { payload }) => applySwipe(deck, payload))
      .addCase(swipeSettled, (deck, { payload }) => ignoreInRefresh(deck, payload.targetId))
      .addCase(memberBlocked, (deck, { payload }) => remove(deck, payload.userId))
      .addCase(serverEvent['match:new'], (deck, { payload }) =>
        remove(deck, payload.profile.userId),
      )
      .addCase(serverEvent['gift:updated'], (deck, { payload }) => markGift(deck, payload))
      .addMatcher(giftsApi.endpoints.sendGift.matchFulfilled, (deck, { payload }) =>
        markGift(deck, payload),
      )
      .addMatcher(getDeck.matchPending, (deck) => ({ ...deck, removedIds: [] }))
      .addMatcher(getDeck.matchFulfilled, (deck, { payload }) => refresh(deck, payload))
      .addMatcher(getMoreCards.matchFulfilled, (deck, { payload, meta }) => {
        if (meta.arg.originalArgs === deck.nextCursor) append(deck, payload);
      })
      .addMatcher(getMoreCards.matchRejected, (deck, { meta }) => {
        // The deck then runs out and starts afresh, which finds the same people.
        if (!meta.condition && meta.arg.originalArgs === deck.nextCursor) deck.nextCursor = null;
      })
      .addMatcher(getProfile.matchFulfilled, (deck, { payload }) => {
        const { matchId, giftFromThemId, usuallyReplies, ...latest } = payload;
        const card = cardOf(deck.cards, latest.userId);
        if (card && matchId) remove(deck, card.userId);
        else if (card) Object.assign(card, latest);
      })
      .addMatcher(getProfile.matchRejected, (deck, { payload, meta }) => {
        if (toFailure(payload).code === 'not_found') remove(deck, meta.arg.originalArgs);
      }),
  selectors: {
    selectCards: (deck) => deck.cards,
    selectCard: (deck, /** @type {string} */ userId) => cardOf(deck.cards, userId),
    selectLastPassed: (deck) => deck.lastPassed,
    selectNextCursor: (deck) => deck.nextCursor,
    selectExpectsCards: (deck) => !deck.loaded || deck.nextCursor !== null,
  },
});

export const { cardsRechecked, searchChanged } = deckSlice.actions;
export const { selectCards, selectCard, selectLastPassed, selectNextCursor, selectExpectsCards } =
  deckSlice.selectors;
