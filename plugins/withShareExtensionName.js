// expo-sharing has no option for its iOS extension's display name, which defaults to the name of the Xcode target.
const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { IOSConfig, withFinalizedMod } = require('expo/config-plugins');

const DISPLAY_NAME_PATTERN = /(<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;
const BUILD_SETTING_PATTERN = /(INFOPLIST_KEY_CFBundleDisplayName = )"expo-sharing-extension"/g;

/** @type {import('expo/config-plugins').Mod} */
async function writeDisplayName(config) {
  const plistPath = path.join(config.modRequest.platformProjectRoot, 'expo-sharing-extension/Info.plist');
  await writeFile(plistPath, (await readFile(plistPath, 'utf8')).replace(DISPLAY_NAME_PATTERN, `$1${config.name}`));
  const projectPath = IOSConfig.Paths.getPBXProjectPath(config.modRequest.projectRoot);
  await writeFile(
    projectPath,
    (await readFile(projectPath, 'utf8')).replace(BUILD_SETTING_PATTERN, `$1"${config.name}"`),
  );
  return config;
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withShareExtensionName(config) {
  return withFinalizedMod(config, ['ios', writeDisplayName]);
};
