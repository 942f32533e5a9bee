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
