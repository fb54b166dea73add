/**
 * Reports whether someone is using the device. A phone that is left alone locks itself, which puts
 * the app in the background, so there is nothing to watch.
 * @type {(onChange: (isAttentive: boolean) => void) => () => void}
 */
export const watchAttention = () => () => {};
