import { api } from '../api';
import { meChanged } from '../me/slice';

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { City, OwnPhoto, OwnProfile, Page, ProfileChanges, WholeProfile } from '../../common/rules' */
/** @import { Mutation, Query } from '../api' */
/** @import { Thunk } from '../types' */

/** @param {'PUT' | 'PATCH'} method */
const saveWith = (method) => ({
  query: (/** @type {ProfileChanges} */ body) => ({ url: '/me/profile', method, body }),
  // 'Me' always: a save can cost the badge, and a refusal can mean that another device came first.
  invalidatesTags: (/** @type {OwnProfile | undefined} */ saved) =>
    saved ? /** @type {const} */ (['Me', 'Discover', 'Profile']) : /** @type {const} */ (['Me']),
  /**
   * @param {ProfileChanges} _changes
   * @param {{ dispatch: (action: UnknownAction) => void, queryFulfilled: Promise<{ data: OwnProfile }> }} request
   */
  async onQueryStarted(_changes, { dispatch, queryFulfilled }) {
    const saved = await queryFulfilled.catch(() => null);
    if (saved) dispatch(meChanged({ profile: saved.data }));
  },
});

export const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Mutation<OwnProfile, Partial<WholeProfile>>} */
    createProfile: build.mutation(saveWith('PUT')),

    /** @type {Mutation<OwnProfile, ProfileChanges>} */
    updateProfile: build.mutation(saveWith('PATCH')),

    /** @type {Mutation<null, string>} */
    checkAge: build.mutation({
      query: (birthDate) => ({
        url: '/me/age-check',
        method: 'POST',
        body: { birthDate },
        repeatable: true,
      }),
    }),

    /** @type {Query<Page<City>, string>} */
    searchCities: build.query({ query: (q) => ({ url: '/cities', params: { q } }) }),
  }),
});

export const {
  useCheckAgeMutation,
  useCreateProfileMutation,
  useUpdateProfileMutation,
  useSearchCitiesQuery,
} = profileApi;

/**
 * A thunk and not an endpoint, because a file and a callback have no place in the state.
 * @param {Pick<import('../../utils/network/http').Request, 'file' | 'onProgress' | 'signal'>} upload
 * @returns {Thunk<Promise<OwnPhoto>>}
 */
export const uploadPhoto =
  (upload) =>
  (_dispatch, _getState, { network }) =>
    /** @type {Promise<OwnPhoto>} */ (
      network.request({ url: '/me/photos', method: 'POST', ...upload })
    );
