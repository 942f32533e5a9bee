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
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));
jest.mock(
  '../../assets/sample-project.zip',
  () => require('node:url').pathToFileURL('assets/sample-project.zip').href,
);
jest.mock('expo-camera', () => require('./expo-camera'));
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

// React Native's own mock of Modal always shows.
jest.unmock('react-native/Libraries/Modal/Modal');
jest.mock('react-native/Libraries/Modal/RCTModalHostViewNativeComponent', () =>
  require('./modal-host'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
require('@shopify/flash-list/jestSetup');
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  require('./android-calendar'),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  require('./android-calendar'),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () =>
  require('./android-calendar'),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () =>
  require('./android-calendar'),
);
