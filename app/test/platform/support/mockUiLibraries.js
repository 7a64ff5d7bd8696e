// Replaces the native half of each UI library with the mock that the library ships.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Only Metro compiles the stylesheet.
jest.mock('../../../global.css', () => ({}));
