const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * Fences off an Arabic or Hebrew name, which would otherwise turn the sentence around it backwards.
 * @param {string} name
 */
export const inSentence = (name) => (RIGHT_TO_LEFT.test(name) ? `\u200e\u2068${name}\u2069` : name);
