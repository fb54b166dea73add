/** @returns {boolean} */
export const hasFirebase = () => false;
