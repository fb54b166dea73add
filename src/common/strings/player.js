export const playerStrings = {
  failed: 'This video can’t be played right now.',
};
