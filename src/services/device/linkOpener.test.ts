import { Linking } from 'react-native';
import { linkOpener } from './linkOpener';

afterEach(() => jest.clearAllMocks());

test('an https URL opens', async () => {
  await linkOpener.openUrl('https://www.winnipeg.ca/');

  expect(Linking.openURL.mock.calls).toEqual([['https://www.winnipeg.ca/']]);
});

test.each(['http://www.winnipeg.ca/', 'tel:311', 'intent://https://'])(
  '%s is refused',
  async url => {
    await expect(linkOpener.openUrl(url)).rejects.toThrow('url must use https');

    expect(Linking.openURL).not.toHaveBeenCalled();
  }
);

test("openSystemSettings opens the app's settings page", async () => {
  await linkOpener.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
