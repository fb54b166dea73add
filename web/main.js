import { createRoot } from 'react-dom/client';
import { createElement } from 'react';
import App from '../App';

createRoot(/** @type {HTMLElement} */ (document.getElementById('root'))).render(createElement(App));
