// Runs before each test file.

// The test renderer has no native views, and a bottom sheet warns without one.
beforeEach(() => {
  jest
    .spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get')
    .mockReturnValue(() => 1);
});
