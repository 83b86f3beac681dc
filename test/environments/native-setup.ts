// Registers the published mocks of gesture-handler, reanimated and worklets.
import 'expo-router/testing-library';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
