/**
 * Gives the props with which a screen takes the keyboard's focus back when it is uncovered. A
 * phone sees to that itself.
 * @type {(covered: boolean) => {}}
 */
export const useFocusReturn = () => ({});
