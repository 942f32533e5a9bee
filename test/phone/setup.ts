import 'react-native-gesture-handler/jestSetup';

// Reanimated's resolver swaps in the worklets package's web body, which throws from these two.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
  getUISchedulerHolder: () => ({}),
}));
jest.mock('expo-file-system', () => require('./expo-file-system'));

// Gesture handler's native module installs this, for gestures that set their own state.
globalThis._setGestureStateSync = () => {};
jest.mock('@op-engineering/op-sqlite', () => require('./op-sqlite'));

jest.mock('expo-document-picker', () => require('./expo-document-picker'));
jest.mock('expo-image-picker', () => require('./expo-image-picker'));
jest.mock('expo-image-manipulator', () => require('./expo-image-manipulator'));
jest.mock('../../src/platform/pdf/pdf-page.dom', () => require('./hidden-pages').PdfPage);
jest.mock(
  '../../src/platform/images/flatten-page.dom',
  () => require('./hidden-pages').FlattenPage,
);
jest.mock('expo-sharing', () => require('./expo-sharing'));

jest.mock('expo-asset', () => require('./expo-asset'));
jest.mock('../../src/platform/fonts/font-assets', () => require('./font-assets'));
