/** A random UUID on a changing request, with which its outcome can be asked for later. */
export const REQUEST_KEY_HEADER = 'x-request-key';

/** How long the server remembers how such a request ended. */
export const REQUEST_OUTCOME_HOURS = 24;
