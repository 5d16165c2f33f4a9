jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// expo-router's test library installs Reanimated's mock, which lacks `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// A warning fails its test. A test that expects one replaces the implementation and clears the calls.
beforeEach(() => {
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

afterEach(() => {
  const spies = [jest.mocked(console.error), jest.mocked(console.warn)];
  const messages = spies.flatMap(
    (spy) => spy.mock?.calls.map(([message]) => String(message)) ?? [],
  );
  spies.forEach((spy) => spy.mockRestore?.());
  expect(messages).toEqual([]);
});
