import { Appearance } from 'react-native';
import { setNativeAppearance } from './nativeAppearance';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s appearance sets the %s color scheme', (appearance, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  setNativeAppearance(appearance);

  expect(setColorScheme.mock.calls).toEqual([[colorScheme]]);
});
