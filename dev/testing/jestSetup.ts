// Runs before each test file.

/** The test renderer has no native views, and a bottom sheet warns without one. */
function mockNodeHandle(): void {
  jest
    .spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get')
    .mockReturnValue(() => 1);
}

beforeAll(mockNodeHandle);
// A test's `restoreAllMocks` removes it.
beforeEach(mockNodeHandle);
