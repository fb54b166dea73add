import { useGetPledgeQuery } from '../../redux/charities/charitiesApi';

/** What the operator gives for my credits, asked afresh by each screen that states it. */
export const usePledgeTerms = () =>
  useGetPledgeQuery(undefined, { refetchOnMountOrArgChange: true }).data;
