/** Colours by role. Every text colour reads at 4.5:1 or better on the grounds that it is used on. */
export const lightColors = {
  background: '#FBF5EC',
  surface: '#FFFDF9',
  surfaceMuted: '#F2E9DD',
  border: '#E7DBCE',
  /** The outline of a control, at 3:1 or better. */
  borderStrong: '#94808C',
  text: '#2E1428',
  textMuted: '#6D5766',
  accent: '#A81E55',
  accentSoft: '#F9E2E8',
  onAccent: '#FFFFFF',
  /** Gold is for credits and nothing else. */
  credit: '#7D5600',
  creditSoft: '#FAEBC3',
  danger: '#B3261E',
  dangerSoft: '#FBE4DF',
  success: '#22663F',
  successSoft: '#E0F0E1',
  inverse: '#2E1428',
  onInverse: '#FBF5EC',
  scrim: 'rgba(27, 16, 25, 0.55)',
  /** Text, shading and translucent controls over a photo: the same in both modes. */
  onPhoto: '#FFFFFF',
  photoClear: 'rgba(20, 8, 18, 0)',
  photoShade: 'rgba(20, 8, 18, 0.86)',
  photoControl: 'rgba(20, 8, 18, 0.6)',
};

/** @typedef {typeof lightColors} Colors */
/** @typedef {keyof Colors} ColorName */

/** @type {Colors} */
export const darkColors = {
  ...lightColors,
  background: '#1B1019',
  surface: '#281A25',
  surfaceMuted: '#352531',
  border: '#402E3B',
  borderStrong: '#8C7786',
  text: '#F8EEE8',
  textMuted: '#C0ABB8',
  accent: '#F58FB4',
  accentSoft: '#47192F',
  onAccent: '#2E0A1B',
  credit: '#F0C75E',
  creditSoft: '#3E2A1C',
  danger: '#FF9E94',
  dangerSoft: '#47191A',
  success: '#8BD6A5',
  successSoft: '#183424',
  inverse: '#F8EEE8',
  onInverse: '#2E1428',
  scrim: 'rgba(0, 0, 0, 0.65)',
};
