/* eslint-env node */
// Prints the native projects' settings as JSON, for Gradle and CocoaPods.
// They come from the environment, then from .env. docs/phone-app.md lists them.
const { existsSync } = require('node:fs');
const { resolve } = require('node:path');
const { version } = require('./package.json');

const envPath = resolve(__dirname, '.env');
if (existsSync(envPath)) {
  process.loadEnvFile(envPath);
}
const readSetting = (name, defaultValue = '') =>
  process.env[name] || defaultValue;

const serverUrl = new URL(
  readSetting('EAVESLINE_SERVER_URL', 'http://localhost'),
);
const keystoreFile = readSetting('ANDROID_KEYSTORE_FILE');

console.log(
  JSON.stringify({
    version,
    buildNumber: readSetting('BUILD_NUMBER', '1'),
    linkHost: serverUrl.hostname,
    isServerHttps: serverUrl.protocol === 'https:',
    androidMapsKey: readSetting('GOOGLE_MAPS_ANDROID_KEY'),
    iosMapsKey: readSetting('GOOGLE_MAPS_IOS_KEY'),
    appleTeamId: readSetting('APPLE_TEAM_ID'),
    keystoreFile: keystoreFile && resolve(__dirname, keystoreFile),
    keystorePassword: readSetting('ANDROID_KEYSTORE_PASSWORD'),
    keyAlias: readSetting('ANDROID_KEY_ALIAS'),
    keyPassword: readSetting('ANDROID_KEY_PASSWORD'),
  }),
);
