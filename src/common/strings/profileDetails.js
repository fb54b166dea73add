/** @import { ChoiceName } from '../rules' */

const CM_PER_INCH = 2.54;

/** The optional parts of a profile, as they are asked and as others read them. */
export const detailStrings = {
  /** @type {Record<ChoiceName, string>} */
  questions: {
    lookingFor: 'I’m looking for',
    children: 'Children',
    smoking: 'Smoking',
    drinking: 'Drinking',
  },
  /**
   * Each reads well without its question. An answer that is not here is not shown.
   * @satisfies {{ [Name in ChoiceName]: Record<(typeof import('../rules').PROFILE_CHOICES)[Name][number], string> }}
   */
  answers: {
    lookingFor: {
      life_partner: 'A life partner',
      relationship: 'A relationship',
      open_to_see: 'Dates, then we’ll see',
      unsure: 'Still working it out',
    },
    children: {
      want: 'Wants children',
      dont_want: 'Doesn’t want children',
      have_want_more: 'Has children, wants more',
      have_enough: 'Has children, wants no more',
      open: 'Open to children',
    },
    smoking: { no: 'Doesn’t smoke', sometimes: 'Smokes sometimes', yes: 'Smokes' },
    drinking: { no: 'Doesn’t drink', sometimes: 'Drinks sometimes', yes: 'Drinks' },
  },
  optional: 'Optional. Tap an answer again to remove it.',
  work: 'Work',
  workPlaceholder: 'Midwife, or studying law',
  height: 'Height',
  notShown: 'Not shown',
  /** @param {number} cm */
  heightOf(cm) {
    const inches = Math.round(cm / CM_PER_INCH);
    return `${cm} cm (${Math.floor(inches / 12)}′ ${inches % 12}″)`;
  },
  causeNote: (/** @type {string} */ cause) => `${cause}: why it matters to me`,
  causeNotePlaceholder: 'One line, in your own words',
  causeNoteHint: 'Optional. It gives someone a reason to write.',
  quote: 'Reply with a gift',
  favourite: 'Favourite charity',
  favouriteHint: 'It is suggested first when someone sends you a gift.',
  charitiesMissing: 'The charities didn’t load, so your favourite stays as it is.',
  noFavourite: 'None',
  unlistedFavourite: 'A charity that is no longer listed',
};
