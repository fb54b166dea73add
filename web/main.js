// The screens are most of the download. The store starts without them, so that signing in, the deck
// and its first photo are fetched while they arrive.
import { createStore } from '../src/redux/store';
import { warmUp } from './warmUp';

const screens = import('./render');
const running = createStore();
warmUp(running);
screens.then(({ render }) => render(running));
