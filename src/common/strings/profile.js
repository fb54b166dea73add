import { CAUSE_COUNT, MAX_PHOTO_BYTES, PHOTO_COUNT } from '../rules';
import { inSentence } from './inSentence';

/** The fields that Onboarding and Edit Profile share. */
export const profileStrings = {
  name: 'First name',
  birthDate: 'Birth date',
  birthDateHint: 'Others see your age, never your birth date.',
  ageHint: (/** @type {number} */ age) => `Others see that you’re ${age}, never your birth date.`,
  gender: 'Gender',
  genderMissing: 'Choose your gender.',
  genders: { woman: 'Woman', man: 'Man', nonbinary: 'Non-binary' },
  seeking: 'I’d like to meet',
  sought: { woman: 'Women', man: 'Men', nonbinary: 'Non-binary people' },
  bio: 'Bio',
  bioPlaceholder: 'What you love, what you care about, and who you hope to meet',

  photos: {
    add: 'Add photos',
    main: 'Main',
    inReview: 'In review',
    someInReview: (/** @type {number} */ count) =>
      count === 1
        ? 'One photo is in review. Only you see it until a moderator approves it.'
        : `${count} photos are in review. Only you see them until a moderator approves them.`,
    notListed: 'Until then, or until you add another, you aren’t shown in Discover.',
    comparedFirst:
      'Your badge covers every photo that others see, so a moderator compares new ones first.',
    emptyHint: `Add at least one, and up to ${PHOTO_COUNT.max}.`,
    hint: 'Tap a photo to move or remove it, or hold and drag.',
    place: (/** @type {number} */ place, /** @type {number} */ count) =>
      `Photo ${place} of ${count}`,
    makeMain: 'Make this my main photo',
    earlier: 'Move earlier',
    later: 'Move later',
    remove: 'Remove photo',
    moved: (/** @type {number} */ place) => `Moved to place ${place}.`,
    removed: 'Photo removed.',
    uploading: (/** @type {string} */ name) => `Uploading ${name}`,
    retry: 'Retry',
    retryFile: (/** @type {string} */ name) => `Retry ${name}`,
    discardFile: (/** @type {string} */ name) => `Remove ${name}`,
    problem: (/** @type {string} */ name, /** @type {string} */ why) =>
      `${inSentence(name)}: ${why}`,
    tooLarge: `A photo can be at most ${MAX_PHOTO_BYTES / 1024 / 1024} MB.`,
    leftOut: (/** @type {number} */ count) =>
      `A profile holds ${PHOTO_COUNT.max} photos, so ${count} of those ${count === 1 ? 'was' : 'were'} left out.`,
    denied: 'Allow access to your photos in your phone’s settings, then try again.',
    unreadable: 'That photo could not be opened. Try another.',
    stillUploading: 'Your photos are still uploading. It won’t be long.',
    unfinished: 'Retry or remove the photo that did not upload.',
  },

  causes: {
    label: 'Causes',
    charitiesMissing: 'The charities didn’t load. You can still choose your causes.',
    chosen: (/** @type {number} */ count) =>
      count === CAUSE_COUNT.max
        ? `All ${count} chosen. Untick one to swap it.`
        : `${count} of up to ${CAUSE_COUNT.max} chosen`,
  },

  place: {
    locate: 'Use my location',
    located: 'Your current location',
    privacy:
      'Others see your city and a distance, never a map. Distances can still reveal where you are to within a square about 670 m wide. If you’d rather not share that, choose just your city.',
    denied: 'Location is off, and that’s fine. Search for your city instead.',
    unavailable: 'We couldn’t find your location. Try again, or search for your city.',
    missing: 'Share your location or choose a city.',
    chooseCity: 'Choose a city',
    search: 'City name',
    searchPlaceholder: 'Lisbon, or Portland, Maine',
    results: 'Matching cities',
    noResults: 'No city by that name. Check the spelling, or try a larger place nearby.',
    credit: { before: 'City names from ', source: 'GeoNames', after: ', CC BY 4.0' },
  },

  openSettings: 'Open settings',
};
