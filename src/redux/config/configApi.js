import { api } from '../api';

/** @import { PublicConfig } from '../../common/rules' */
/** @import { Query } from '../api' */

const CONFIG = { url: '/config', anonymous: true };

export const configApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<PublicConfig>} */
    getConfig: build.query({ query: () => CONFIG }),
  }),
});

export const { useGetConfigQuery } = configApi;

/**
 * For work outside a screen, which has no hook to read them from.
 * @param {import('../../utils/network/createNetwork').Network} network
 */
export async function fetchProviders(network) {
  return /** @type {PublicConfig} */ (await network.request(CONFIG)).providers;
}
