import { Dimensions } from 'react-native';

/** React Native Web always reports a `fontScale` of 1. This reports the one that a screenshot sets. */
Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = window.foredueFontScale ?? 1;
});
