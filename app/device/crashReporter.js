/** Reports to Crashlytics, which also records fatal errors by itself. Without Firebase, drops. */
export function createCrashReporter({ hasFirebase }) {
  if (!hasFirebase) return { recordError() {} };

  // Required here, because its native module is linked only in a build that has Firebase.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  // Crashlytics has just installed its handler of uncaught errors.
  const reportUncaughtError = global.ErrorUtils.getGlobalHandler();
  global.ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(createRedactedError(error), isFatal),
  );
  return { recordError: (error) => recordError(crashlytics, createRedactedError(error)) };
}

/** A message can quote what the user typed, so only the error's name and frames are kept. */
function createRedactedError(error) {
  const redactedError = new Error(error?.name);
  redactedError.stack = String(error?.stack).replace(error?.message, '');
  return redactedError;
}
