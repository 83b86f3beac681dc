// Registers the published mocks of gesture-handler, reanimated and worklets.
import 'expo-router/testing-library';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The published mock of useScrollOffset returns a plain object instead of a shared value.
const reanimatedMock = jest.requireMock('react-native-reanimated');
reanimatedMock.useScrollOffset = () => reanimatedMock.useSharedValue(0);
