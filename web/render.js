import { createRoot } from 'react-dom/client';
import App from '../App';
import { loadWelcome } from '../src/navigators/screens.web';
import { selectIsSignedIn } from '../src/redux/session/slice';

/** @param {import('../src/redux/store').RunningStore} running */
export async function render({ store, persistor, launched }) {
  // Welcome has no icon until the connection fails, when it is too late to fetch their font.
  document.fonts.load('1em Ionicons').catch(console.error);
  await launched;
  // It is already on its way, and a spinner would hold it back. If it fails, the screen says so.
  if (!selectIsSignedIn(store.getState())) await loadWelcome().catch(() => {});
  const page = /** @type {HTMLElement} */ (document.getElementById('root'));
  createRoot(page).render(<App store={store} persistor={persistor} />);
}
