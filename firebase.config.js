const androidFirebaseFile = process.env.FIREBASE_ANDROID_FILE;
const iosFirebaseFile = process.env.FIREBASE_IOS_FILE;

module.exports = {
  androidFirebaseFile,
  iosFirebaseFile,
  hasFirebase: Boolean(androidFirebaseFile || iosFirebaseFile),
};
