import { updateStrings } from '../../common/strings/update';

/** @type {typeof import('./appUpdate').updateAction} */
export const updateAction = () => ({
  label: updateStrings.actions.page,
  onPress: () => location.reload(),
});
