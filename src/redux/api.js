import { createApi } from '@reduxjs/toolkit/query/react';
import { reportError } from '../utils/device/crashReports';
import { ApiError, toFailure } from '../utils/network/errors';

/** @import { BaseQueryApi, QueryReturnValue } from '@reduxjs/toolkit/query' */
/** @import { Page } from '../common/rules' */
/** @import { Network } from '../utils/network/createNetwork' */
/** @import { Failure } from '../utils/network/errors' */
/** @import { ReadGate } from './connection/readGate' */
/** @import { Request } from '../utils/network/http' */

/**
 * What thunks and listeners get as `extra`. `saveState` resolves once the state is on the disk.
 * @typedef {{ network: Network, readGate: ReadGate, saveState: () => Promise<unknown> }} Services
 */

/**
 * @template Result
 * @typedef {Promise<QueryReturnValue<Result, Failure, {}>>} Answer
 */

/**
 * @param {Request | string} request
 * @param {BaseQueryApi} context
 * @returns {Answer<unknown>}
 */
const baseQuery = async (request, { extra, signal, type }) => {
  const { network, readGate } = /** @type {Services} */ (extra);
  try {
    const details = typeof request === 'string' ? { url: request } : request;
    if (type === 'query' && !details.anonymous && !details.urgent) await readGate.opened;
    return { data: await network.request({ signal, ...details }) };
  } catch (error) {
    if (!(error instanceof ApiError || signal.aborted)) reportError(error);
    return { error: toFailure(error) };
  }
};

/**
 * The base query, as a `queryFn` is handed it.
 * @typedef {(request: Request | string) => ReturnType<typeof baseQuery>} SendQuery
 */

export const TAGS = /** @type {const} */ ([
  'Badges',
  'Blocks',
  'Charities',
  'Credits',
  'Dates',
  'DemoInbox',
  'Discover',
  'Gifts',
  'Matches',
  'Me',
  'Messages',
  'ModeratedMember',
  'Moderation',
  'Notices',
  'Notifications',
  'Profile',
  'Reportable',
]);

/** Each feature adds its endpoints to this with `injectEndpoints`. */
export const api = createApi({
  baseQuery,
  refetchOnReconnect: true,
  tagTypes: TAGS,
  endpoints: () => ({}),
});

/**
 * @template Result
 * @template [Arg=void]
 * @typedef {import('@reduxjs/toolkit/query').QueryDefinition<Arg, typeof baseQuery, Tag, Result, 'api'>} Query
 */

/**
 * @template Result
 * @template [Arg=void]
 * @typedef {import('@reduxjs/toolkit/query').MutationDefinition<Arg, typeof baseQuery, Tag, Result, 'api'>} Mutation
 */

/**
 * @template Item
 * @template [Arg=void]
 * @template [Extra={}] what each page holds besides its items
 * @typedef {import('@reduxjs/toolkit/query').InfiniteQueryDefinition<Arg, string | null, typeof baseQuery, Tag, Page<Item> & Extra, 'api'>} PagedQuery
 */

/** @typedef {(typeof TAGS)[number]} Tag */
