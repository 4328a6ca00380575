// Asks Play services to download ML Kit's text model when the app is installed, instead of at the first scan.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const NAME = 'com.google.mlkit.vision.DEPENDENCIES';

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withTextRecognitionModel(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    application['meta-data'] = [
      ...(application['meta-data'] ?? []).filter((entry) => entry.$['android:name'] !== NAME),
      // expo-dev-launcher declares the same name in a development build.
      { $: { 'android:name': NAME, 'android:value': 'ocr', 'tools:replace': 'android:value' } },
    ];
    return manifestConfig;
  });
};
