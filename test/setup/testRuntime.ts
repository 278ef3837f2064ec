import { configure } from '@testing-library/react-native';

// React's development build captures a stack for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

// In fake milliseconds: long enough for a debounce or a chunked import to finish.
configure({ asyncUtilTimeout: 15_000 });

// React Native's mocks record their calls, which would retain every unmounted tree.
afterEach(() => {
  jest.clearAllMocks();
});
