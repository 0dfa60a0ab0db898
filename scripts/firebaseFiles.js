const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };
const missingPaths = Object.values(FIREBASE_FILES).filter((path) => !existsSync(join(__dirname, '..', path)));
if (missingPaths.length === 1)
  throw new Error(`Crash reports need both Firebase config files; ${missingPaths[0]} is missing`);

module.exports = { FIREBASE_FILES, hasFirebase: missingPaths.length === 0 };
