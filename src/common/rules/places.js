export const POSTCODE_HINT = 'We can’t search by postcode. Type the name of your town or city.';

/**
 * Whether a text has digits and no word long enough to be a name: "78701", "SW1A 1AA", "1012 AB".
 * @param {string} text
 */
export const isPostcode = (text) => /\p{N}/u.test(text) && !/[a-z]{3}|[^\p{N}\s -~]/iu.test(text);
