import { createAction } from '@reduxjs/toolkit';

/**
 * The member blocked someone. Whatever keeps a copy of that person drops it.
 * @type {import('@reduxjs/toolkit').PayloadActionCreator<{ userId: string }>}
 */
export const memberBlocked = createAction('safety/memberBlocked');
