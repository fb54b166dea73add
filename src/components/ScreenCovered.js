import { createContext } from 'react';

/** Whether another screen lies over the one that a component belongs to. */
export const ScreenCovered = createContext(false);
