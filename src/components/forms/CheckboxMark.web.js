import { Icon } from '../basics/Icon';

/** @type {typeof import('./CheckboxMark').CheckboxMark} */
export const CheckboxMark = ({ checked }) => (
  <Icon
    name={checked ? 'checkbox' : 'square-outline'}
    size={28}
    color={checked ? 'accent' : 'borderStrong'}
  />
);
