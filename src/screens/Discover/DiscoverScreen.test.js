import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { launchApp } from '../../../jest/app';
import { network } from '../../../jest/fakes';
import { createMember, here, sendGift } from '../../../jest/members';
import { server, setUpServer } from '../../../jest/server';

setUpServer({ env: { LIKES_PER_DAY: '3', DISCOVER_CARDS_PER_DAY: '200' } });

const EMPTY = 'No one new nearby — widen your filters.';
const KM_PER_DEGREE = 111.2;

const button = (name) => screen.findByRole('button', { name });
const press = async (name) => fireEvent.press(await button(name));
const isOnTop = async (name) => expect(await button(`Like ${name}`)).toBeOnTheScreen();
const swipesSent = () => network.requests.filter((line) => line === 'POST /api/swipes');
const likes = (member, target) =>
  member.call('POST', '/swipes', { targetId: target.id, action: 'like' });
const nearby = (displayName, km, fields) =>
  createMember({ displayName, lat: here().lat + km / KM_PER_DEGREE, ...fields });
const offeredTo = async (member) =>
  (await member.call('GET', '/discover')).items.map((card) => card.displayName);

function drag(member, translationX) {
  const at = { translationX, translationY: 0, velocityX: 0 };
  return act(async () =>
    fireGestureHandler(getByGestureTestId(`drag-${member.id}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...at },
      { state: State.END, ...at },
    ]),
  );
}

describe('the deck', () => {
  test('a drag, a button and a screen reader’s action each decide one card', async () => {
    const [me, ada] = [await createMember(), await nearby('Ada', 0)];
    await nearby('Bea', 5, { causeIds: ['animals', 'arts'] });
    await nearby('Cleo', 9);
    await launchApp({ as: me });
    expect(await screen.findByText('Less than 1 km')).toBeOnTheScreen();

    await drag(ada, 60);
    await isOnTop('Ada');
    await drag(ada, 200);
    await isOnTop('Bea');
    expect(screen.getByText('5 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Animal welfare, a cause you share')).toBeOnTheScreen();
    await press('Pass on Bea');
    fireEvent(await screen.findByLabelText(/^Cleo, \d+, 9 km/), 'accessibilityAction', {
      nativeEvent: { actionName: 'Like Cleo' },
    });

    expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
    await waitFor(async () => expect(await offeredTo(me)).toEqual([]));
    expect(swipesSent()).toHaveLength(3);
    expect((await likes(ada, me)).match).toMatchObject({ origin: 'mutual_like' });
  });

  test('it pages through everyone, each once and in order', async () => {
    const me = await createMember();
    const names = Array.from({ length: 24 }, (_, index) => `Person ${index + 1}`);
    for (const [index, name] of names.entries()) await nearby(name, 2 * (index + 1));
    await launchApp({ as: me });

    for (const name of names) fireEvent.press(await screen.findByLabelText(`Pass on ${name}`));
    expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
  }, 180_000);

  test('wider filters bring new people, and a failed save keeps the choices', async () => {
    const me = await createMember();
    await nearby('Ada', 80);
    await launchApp({ as: me });
    await press('Change filters');
    fireEvent(screen.getAllByLabelText('Maximum distance').at(-1), 'valueChange', 100);
    network.failNext('PATCH /api/me/profile');
    await press('Show people');
    expect(await screen.findByText(/can’t reach the server/)).toBeOnTheScreen();

    await press('Show people');
    await isOnTop('Ada');
  });

  test('a card is marked while my gift waits, and leaves when it is accepted', async () => {
    const [me, ada] = [await createMember({ credits: 30 }), await nearby('Ada', 1)];
    const gift = await sendGift(me, ada);
    await launchApp({ as: me });
    expect(await screen.findByText('Your gift is waiting')).toBeOnTheScreen();
    expect(await button('Send a gift to Ada')).toBeEnabled();

    await ada.call('POST', `/gifts/${gift.id}/accept`);
    expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
    expect(screen.queryByText('It’s a match')).not.toBeOnTheScreen();
  });

  test('a member with no recorded consent is asked until they agree', async () => {
    const me = await createMember({ consent: undefined });
    await launchApp({ as: me });
    await press('Review');
    await press('Not now');
    expect((await me.call('GET', '/me')).needsConsent).toBe(true);

    await press('Review');
    await press('I agree');
    await waitFor(() =>
      expect(screen.queryByText(/how we may use your answers/)).not.toBeOnTheScreen(),
    );
    expect((await me.call('GET', '/me')).needsConsent).toBe(false);
  });

  test('a paused member is told so, and can resume', async () => {
    const me = await createMember();
    await me.call('PATCH', '/me/profile', { paused: true });
    await launchApp({ as: me });
    await press('Resume');

    await waitFor(() => expect(screen.queryByText(/You’re paused/)).not.toBeOnTheScreen());
    expect((await me.call('GET', '/me')).profile.paused).toBe(false);
  });
});

describe('cards that have stopped being true', () => {
  const namesIn = (store) => store.getState().deck.cards.map((card) => card.displayName);

  test('whoever left, blocked, moved or was liked elsewhere leaves the deck within 15 s', async () => {
    const me = await createMember();
    const [ada, bea, cleo] = [
      await nearby('Ada', 1),
      await nearby('Bea', 3),
      await nearby('Cleo', 5),
    ];
    const [dara] = [await nearby('Dara', 7), await nearby('Esme', 9)];
    const { store } = await launchApp({ as: me });
    await isOnTop('Ada');
    await ada.call('DELETE', '/me');
    await bea.call('POST', '/blocks', { targetId: me.id });
    await cleo.call('PATCH', '/me/profile', { lat: -40, lng: 100 });
    await likes(me, dara);

    await waitFor(() => expect(namesIn(store)).toEqual(['Esme']), { timeout: 15_000 });
    await isOnTop('Esme');
  });

  test('saved cards are checked on opening, and a pass on one keeps the like sent elsewhere', async () => {
    const me = await createMember();
    const [ada, bea] = [await nearby('Ada', 1), await nearby('Bea', 3), await nearby('Cleo', 5)];
    const first = await launchApp({ as: me });
    await isOnTop('Ada');
    act(network.goOffline);
    await likes(me, ada);
    await bea.call('PATCH', '/me/profile', { lat: -40, lng: 100 });
    await press('Pass on Ada');
    await first.close();

    network.goOnline();
    const { store } = await launchApp();
    await isOnTop('Cleo');
    await waitFor(() => expect(store.getState().swipes).toEqual([]));
    expect((await likes(ada, me)).match).not.toBeNull();
  });

  test('an open profile lets go of someone within 30 s', async () => {
    const [me, ada] = [await createMember(), await nearby('Ada', 1)];
    await launchApp({ as: me });
    await press('View Ada’s profile');
    await screen.findByText('You share 1 cause');
    await waitFor(() => expect(network.requests).toContain(`GET /api/profiles/${ada.id}`));
    await ada.call('POST', '/blocks', { targetId: me.id });
    await screen.findByText('This profile is no longer available', {}, { timeout: 30_000 });
  });

  test('the match screen lets go of someone who left', async () => {
    const [me, ada] = [await createMember(), await nearby('Ada', 1)];
    await likes(ada, me);
    await launchApp({ as: me });
    await press('Like Ada');
    await button('Say hello');
    await ada.call('DELETE', '/me');
    await screen.findByText('This match is no longer available', {}, { timeout: 30_000 });
  });
});

describe('swipes', () => {
  test('one that keeps failing does not hold up the rest, and is sent once it can be', async () => {
    const me = await createMember();
    const [ada, bea] = [await nearby('Ada', 1), await nearby('Bea', 5)];
    await likes(bea, me);
    await launchApp({ as: me });
    network.breakRequests(ada.id);
    await press('Like Ada');
    await press('Like Bea');
    await screen.findByText('You and Bea liked each other.');

    network.broken.length = 0;
    await waitFor(async () => expect(await offeredTo(me)).toEqual([]));
  });

  test('the last pass can be undone, offline too, and a like cannot', async () => {
    const me = await createMember();
    await nearby('Ada', 1);
    await nearby('Bea', 5);
    const { store } = await launchApp({ as: me });
    await isOnTop('Ada');
    act(network.goOffline);
    await press('Pass on Ada');
    await press('Undo your pass on Ada');
    await isOnTop('Ada');
    act(network.goOnline);
    await waitFor(() => expect(store.getState().swipes).toEqual([]));
    expect(await offeredTo(me)).toEqual(['Ada', 'Bea']);

    await press('Like Ada');
    expect(screen.queryByLabelText(/^Undo/)).not.toBeOnTheScreen();
    await press('Pass on Bea');
    await screen.findByText(EMPTY);
    await press('Undo your pass on Bea');
    await isOnTop('Bea');
    await waitFor(async () => expect(await offeredTo(me)).toEqual(['Bea']));
  });

  test('past the day’s limits it says so, and the card that could not be liked comes back', async () => {
    const me = await createMember();
    for (const name of ['One', 'Two', 'Three']) await likes(me, await nearby(name, 1));
    const ada = await nearby('Ada', 1);
    await launchApp({ as: me });
    await press('Like Ada');
    await screen.findByText(/Your like for Ada wasn’t sent. You’ve sent today’s 3 likes/);
    await screen.findByText(/^No likes left today/);
    await drag(ada, 200);
    expect(await button('Like Ada')).toBeDisabled();

    await nearby('Bea', 5);
    while (await offeredTo(me).catch(() => false));
    await press('Pass on Ada');
    await screen.findByText('That’s everyone for today');
  });
});

describe('the empty deck', () => {
  test('names only the filters that can be widened, in the member’s unit', async () => {
    const me = await createMember({ verifiedOnly: true, distanceUnit: 'mi' });
    await nearby('Ada', 8);
    await launchApp({ as: me });
    await screen.findByText('Try looking further than 31 miles, or turning off “Verified only”.');

    await press('Change filters');
    await press('Reset');
    await press('Show people');
    await screen.findByText('5 miles');
  });

  test('with the widest filters, offers an invitation and a notice that brings the newcomer', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    const me = await createMember({ maxDistanceKm: 160 });
    await launchApp({ as: me });
    await screen.findByText(/Your filters are as wide as they go/);
    expect(screen.queryByText(/widen|Change filters/)).not.toBeOnTheScreen();
    await press('Invite a friend');
    expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/^Join me .* http/) });

    fireEvent.press(screen.getByRole('switch', { name: 'Tell me when someone fits' }));
    await waitFor(async () => expect((await me.call('GET', '/discover/alert')).enabled).toBe(true));
    await nearby('Ada', 1);
    await server.advanceClock(20 * 60);
    await isOnTop('Ada');
  });
});

describe('with no connection', () => {
  test('saved cards open after a cold start, and queued swipes outlast a refused one', async () => {
    const me = await createMember();
    const [ada, bea] = [await nearby('Ada', 1), await nearby('Bea', 3), await nearby('Cleo', 5)];
    const first = await launchApp({ as: me });
    await isOnTop('Ada');
    act(network.goOffline);
    await press('Like Ada');
    await first.close();

    await launchApp();
    await isOnTop('Bea');
    expect(await screen.findByText(/Gifts need a connection/)).toBeOnTheScreen();
    expect(await button('Send a gift to Bea')).toBeDisabled();
    await press('Like Bea');
    await ada.call('POST', '/blocks', { targetId: me.id });
    await likes(bea, me);
    network.requests.length = 0;
    act(network.goOnline);

    expect(await screen.findByText('You and Bea liked each other.')).toBeOnTheScreen();
    await press('Keep browsing');
    await isOnTop('Cleo');
    expect(swipesSent()).toHaveLength(2);
  });

  test('a reconnect leaves the top card in place, and a better newcomer comes after', async () => {
    const me = await createMember();
    await nearby('Ada', 9);
    const { store } = await launchApp({ as: me });
    await isOnTop('Ada');
    act(network.goOffline);
    await nearby('Bea', 1);
    act(network.goOnline);

    await waitFor(() => expect(store.getState().deck.cards).toHaveLength(2));
    await press('Pass on Ada');
    await isOnTop('Bea');
  });

  test('a like whose reply is lost is celebrated once', async () => {
    const [me, ada] = [await createMember(), await nearby('Ada', 1)];
    await likes(ada, me);
    const { store } = await launchApp({ as: me });
    network.loseNextReply('POST /api/swipes');
    await press('Like Ada');
    await press('Keep browsing');

    await waitFor(() => expect(store.getState().swipes).toEqual([]));
    expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
    expect(screen.queryByText(/It’s a match/)).not.toBeOnTheScreen();
  });
});

describe('a like from the other side', () => {
  test('opens the match moment for someone idle on Discover, which leads to the chat', async () => {
    const [me, ada] = [await createMember(), await nearby('Ada', 1)];
    await likes(me, ada);
    await launchApp({ as: me });
    await screen.findByText(EMPTY);
    const { match } = await likes(ada, me);
    expect(await screen.findByText('You both care about')).toBeOnTheScreen();

    await press('Say hello');
    await waitFor(() =>
      expect(network.requests).toContain(`GET /api/matches/${match.id}/messages`),
    );
  });

  test('is only a toast for someone in the middle of something', async () => {
    const [me, ada] = [await createMember(), await nearby('Ada', 1)];
    await likes(me, ada);
    await launchApp({ as: me });
    await press('Filters');
    await likes(ada, me);

    expect(await screen.findByText('It’s a match! Ada likes you too.')).toBeOnTheScreen();
    expect(screen.queryByText('Say hello')).not.toBeOnTheScreen();
  });
});

describe('Profile Detail', () => {
  async function openAda(me) {
    await launchApp({ as: me });
    await press('View Ada’s profile');
  }

  test('opens from the saved card with no connection, and a like there moves the deck on', async () => {
    const me = await createMember();
    await nearby('Ada', 1, { bio: 'I foster greyhounds.' });
    await nearby('Bea', 5);
    await launchApp({ as: me });
    await isOnTop('Ada');
    act(network.goOffline);
    await press('View Ada’s profile');
    expect(await screen.findByText('You share 1 cause')).toBeOnTheScreen();
    expect(screen.getByText('I foster greyhounds.')).toBeOnTheScreen();

    await press('Like Ada');
    await isOnTop('Bea');
  });

  test('accepts a waiting gift and goes straight to the chat', async () => {
    const [me, ada] = [await createMember(), await nearby('Ada', 1, { credits: 30 })];
    await sendGift(ada, me);
    await openAda(me);
    await press('Accept gift');

    await waitFor(() =>
      expect(network.requests).toContainEqual(expect.stringMatching(/messages$/)),
    );
    expect((await ada.call('GET', '/matches')).items).toMatchObject([{ origin: 'gift' }]);
    expect(screen.queryByText('Say hello')).not.toBeOnTheScreen();
  });

  test('says when someone has gone, and takes their card away', async () => {
    const [me, ada] = [await createMember(), await nearby('Ada', 1)];
    await launchApp({ as: me });
    await isOnTop('Ada');
    await ada.call('PATCH', '/me/profile', { paused: true });
    await press('View Ada’s profile');
    expect(await screen.findByText('This profile is no longer available')).toBeOnTheScreen();

    await press('Go back');
    expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
  });

  test('blocking someone returns to a deck without them', async () => {
    const me = await createMember();
    await nearby('Ada', 1);
    await nearby('Bea', 5);
    await openAda(me);
    await press('Report or block');
    await press('Block');
    fireEvent.press((await screen.findAllByRole('button', { name: 'Block' })).at(-1));

    await isOnTop('Bea');
    expect(await offeredTo(me)).toEqual(['Bea']);
  });
});
