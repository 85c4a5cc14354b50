export { renderRouter } from 'expo-router/testing-library';

// That import replaces Reanimated with a mock that lacks functions which the sheets call.
jest.dontMock('react-native-reanimated');
