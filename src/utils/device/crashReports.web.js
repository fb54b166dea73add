// Crashlytics has no browser SDK, so errors go to the console.

export function startCrashReports() {}

/** @param {string | null} _userId */
export function setCrashUser(_userId) {}

/** @param {unknown} error */
export function reportError(error) {
  console.error(error);
}
