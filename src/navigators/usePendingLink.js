/** @import { NavigationContainerRef } from '@react-navigation/native' */
/** @import { StackParams } from '../common/routes' */

/**
 * Opens the address that a browser came for, once sign-in and onboarding are out of the way. The
 * phone apps take no links.
 * @type {(navigation: NavigationContainerRef<StackParams>, gate: { ready: boolean, home: keyof StackParams }) => void}
 */
export const usePendingLink = () => {};
