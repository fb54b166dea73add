import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import { hasFirebase } from './firebase';

/** Call it first thing at launch: it installs the handlers for JavaScript crashes. */
export function startCrashReports() {
  if (hasFirebase()) getCrashlytics();
}

/**
 * The id is all that a report says about the member.
 * @param {string | null} userId
 */
export function setCrashUser(userId) {
  if (hasFirebase()) setUserId(getCrashlytics(), userId ?? '');
}

/**
 * Records an error that the app survived.
 * @param {unknown} error
 */
export function reportError(error) {
  // Crashlytics drops anything but an Error. The value is left out, as it may hold a member's data.
  const recordable = error instanceof Error ? error : new Error(`A ${typeof error} was thrown.`);
  if (hasFirebase()) recordError(getCrashlytics(), recordable);
}
