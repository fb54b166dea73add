// What the members of the browser's tests and the phone's have in common.

const TOWN_SPACING_DEGREES = 3;
const TOWNS_IN_A_ROW = 100;

/**
 * Each number gives a place too far from any other for their members to meet.
 * @param {number} number
 */
export const townAt = (number) => ({
  lat: 12 + Math.floor(number / TOWNS_IN_A_ROW) * TOWN_SPACING_DEGREES,
  lng: -150 + (number % TOWNS_IN_A_ROW) * TOWN_SPACING_DEGREES,
});

/** Someone who sees, and is seen by, everyone in their town. It lacks only a photo and a place. */
export const PLAIN_PROFILE = {
  displayName: 'Robin',
  birthDate: '1994-05-17',
  gender: 'woman',
  seekingGenders: ['woman', 'man', 'nonbinary'],
  causeIds: ['animals'],
};
