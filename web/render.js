import { createRoot } from 'react-dom/client';
import App from '../App';

/** @param {import('../src/redux/store').RunningStore} running */
export function render({ store, persistor }) {
  // Welcome has no icon until the connection fails, when it is too late to fetch their font.
  document.fonts.load('1em Ionicons').catch(console.error);
  const page = /** @type {HTMLElement} */ (document.getElementById('root'));
  createRoot(page).render(<App store={store} persistor={persistor} />);
}
