// Apart from the form's rules, so that the store can start before the validator has loaded.
import { CAUSE_IDS } from '../rules';

/** @type {import('./profile').ProfileValues} */
export const EMPTY_PROFILE = {
  displayName: '',
  birthDate: '',
  gender: '',
  seekingGenders: [],
  bio: '',
  photos: [],
  causeIds: [],
  lookingFor: null,
  children: null,
  smoking: null,
  drinking: null,
  work: '',
  heightCm: null,
  causeNotes: Object.fromEntries(CAUSE_IDS.map((id) => [id, ''])),
  favouriteCharityId: null,
  place: null,
  consent: false,
};
