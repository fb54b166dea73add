// The whole app on the fake phone, against the test file's server.
import { setTimeout as sleep } from 'node:timers/promises';
import { configure, render, waitFor } from '@testing-library/react-native';
import App from '../App';
import { createStore } from '../src/redux/store';
import { sessionApi } from '../src/redux/session/sessionApi';
import { network } from './fakes';
import { server } from './server';

// A wait ends as soon as it is met; the limit only has to outlast a busy machine.
configure({ asyncUtilTimeout: 15_000 });

const running = new Set();
afterEach(() => Promise.all([...running].map((app) => app.close())));

// A connection reports its end a moment after it is cut, and the file must still be there to hear.
afterAll(() => {
  network.dropConnections();
  return sleep(200);
});

/**
 * The app's state and network with no screens, signed in as `as` if given. After `close`, starting
 * again is a relaunch of the same phone. `device` can give a second phone its own storage.
 */
export async function startStore({ as, ...device } = {}) {
  const { store, persistor, close } = createStore({ serverUrl: server.url, ...device });
  const app = {
    store,
    persistor,
    async close() {
      running.delete(app);
      app.view?.unmount();
      await close();
    },
  };
  running.add(app);
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));

  if (as) {
    const { email } = as;
    const { requestCode, verifyCode } = sessionApi.endpoints;
    await store.dispatch(requestCode.initiate({ email })).unwrap();
    await store
      .dispatch(verifyCode.initiate({ email, code: await server.codeFor(email) }))
      .unwrap();
    await waitFor(() => {
      expect(store.getState()).toMatchObject({
        me: { user: { email } },
        connection: { live: true },
      });
    });
  }
  return app;
}

/** As `startStore`, with the screens rendered. */
export async function launchApp(options) {
  const app = await startStore(options);
  app.view = render(<App store={app.store} persistor={app.persistor} />);
  return app;
}

/** Waits until the app's state holds all of `state`. */
export const reaches = ({ store }, state) =>
  waitFor(() => expect(store.getState()).toMatchObject(state));
