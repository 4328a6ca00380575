// Each library's own mock. The factories run only when a test imports the library.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
require('react-native-gesture-handler/jestSetup');

// Jest has no layout engine, and FlashList renders no row in a viewport of size zero.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));

// @exodus/bytes takes Node's Buffer as proof of a complete TextDecoder, but the preset installs Expo's, which knows only
// UTF-8. A phone has no Buffer, so the library uses its own decoders there.
jest.mock('@exodus/bytes/encoding.js', () => {
  const expoTextDecoder = globalThis.TextDecoder;
  globalThis.TextDecoder = require('node:util').TextDecoder;
  const library = jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.TextDecoder = expoTextDecoder;
  return library;
});
