import { createRoot } from 'react-dom/client';
import App from '../App';
import { createStore } from '../src/redux/store';

const { store, persistor } = createStore();
const page = /** @type {HTMLElement} */ (document.getElementById('root'));

// Welcome has no icon until the connection fails, when it is too late to fetch their font.
document.fonts.load('1em Ionicons').catch(console.error);

createRoot(page).render(<App store={store} persistor={persistor} />);
