/** A browser refuses to play sound on a page that has had no click or key yet. */
export const mayAutoPlay = () => navigator.userActivation?.hasBeenActive ?? true;
