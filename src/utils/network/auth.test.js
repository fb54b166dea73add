import { createAuth } from './auth';
import { ApiError, offlineError } from './errors';

// A real server cannot be made to expire a token, or to hold an answer, on cue.
const refusal = (code) => new ApiError({ code, message: code });
const tokens = (accessToken, id = 'robin') => ({ accessToken, refreshToken: 'r', user: { id } });

async function signedIn({ refresh, answer }) {
  const events = { onSignedIn: jest.fn(), onRefused: jest.fn() };
  const tokenStore = {
    headers: {},
    read: async () => ({}),
    save: async () => {},
    clear: async () => {},
    exclusively: (task) => task(),
  };
  async function send({ url, headers }) {
    if (url === '/sign-in') return tokens('old');
    if (url === '/auth/sign-out') return null;
    return url === '/auth/refresh' ? refresh() : answer(headers.authorization);
  }
  const auth = createAuth(send, tokenStore, events);
  await auth.signIn({ url: '/sign-in' });
  return { auth, events };
}

const onlyNewToken = (authorization) =>
  authorization === 'Bearer new' ? 'answer' : Promise.reject(refusal('unauthorized'));

test('concurrent 401s share one refresh, and each request is then repeated', async () => {
  const refresh = jest.fn(() => tokens('new'));
  const { auth } = await signedIn({ refresh, answer: onlyNewToken });

  const answers = await Promise.all(['/a', '/b', '/c'].map((url) => auth.request({ url })));
  expect(answers).toEqual(['answer', 'answer', 'answer']);
  expect(refresh).toHaveBeenCalledTimes(1);
});

test.each([
  ['no answer', offlineError(), []],
  ['a server fault', refusal('internal'), []],
  ['a 401', refusal('unauthorized'), [['expired']]],
  ['a block', refusal('blocked'), [['blocked']]],
])('only a refusal ends the sign-in: a refresh that meets %s', async (_name, error, ended) => {
  const refresh = () => Promise.reject(error);
  const { auth, events } = await signedIn({ refresh, answer: onlyNewToken });

  await expect(auth.request({ url: '/a' })).rejects.toBeInstanceOf(ApiError);
  expect(events.onRefused.mock.calls).toEqual(ended);
});

test('a request is never repeated as the account that another tab changed to', async () => {
  const answer = jest.fn(onlyNewToken);
  const { auth, events } = await signedIn({ refresh: () => tokens('new', 'sam'), answer });

  await expect(auth.request({ url: '/a' })).rejects.toBeInstanceOf(ApiError);
  expect(answer.mock.calls).toEqual([['Bearer old']]);
  expect(events.onSignedIn).toHaveBeenLastCalledWith({ id: 'sam' });
  expect(events.onRefused).not.toHaveBeenCalled();
});

test('an answer that arrives after sign-out is dropped', async () => {
  const { auth } = await signedIn({ answer: () => auth.signOut().then(() => 'private') });

  await expect(auth.request({ url: '/a' })).rejects.toMatchObject({
    failure: { code: 'unauthorized' },
  });
});
