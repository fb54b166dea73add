/**
 * Gives the props with which a screen takes the keyboard's focus back when it is uncovered. A
 * phone does that by itself.
 * @type {(covered: boolean) => {}}
 */
export const useFocusReturn = () => ({});
