import { createRoot } from 'react-dom/client';
import App from '../App';
import { createStore } from '../src/redux/store';

const { store, persistor } = createStore();
const page = /** @type {HTMLElement} */ (document.getElementById('root'));

createRoot(page).render(<App store={store} persistor={persistor} />);
