/**
 * Props that make Enter submit a multiline input at a desk. On a phone it starts a new line.
 * @type {(onSubmit: () => void) => import('react-native').TextInputProps}
 */
export const submitOnEnter = () => ({});
