import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { press, renderApp, resumeAfter } from '../../dev/testing/renderApp';
import { HOUR_MS } from '../domain/time/durations';

const FAILING_FEED_IDS = [
  'city-closures',
  'weather-conditions',
  'city-police-news',
];

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

async function waitForAnnouncements() {
  await waitFor(() => expect(announce).toHaveBeenCalled(), { timeout: 10_000 });
  return announce.mock.calls.flat();
}

beforeEach(() => announce.mockClear());

test('the failures of a launch are announced once', async () => {
  await renderApp({ failingFeedIds: FAILING_FEED_IDS });
  expect(await waitForAnnouncements()).toEqual(["3 sources couldn't update"]);
});

test('the failures on returning to the foreground are announced once', async () => {
  const device = await renderApp();
  device.feedTransport.failingFeedIds = FAILING_FEED_IDS;
  await resumeAfter(device, HOUR_MS);
  expect(await waitForAnnouncements()).toEqual(["3 sources couldn't update"]);
});

test("the failure of the user's refresh is announced once", async () => {
  const device = await renderApp();
  device.feedTransport.failingFeedIds = ['city-closures'];
  await press('Refresh');
  expect(await waitForAnnouncements()).toEqual(["1 source couldn't update"]);
});

test("only the user's refresh announces a success", async () => {
  const device = await renderApp();
  await resumeAfter(device, HOUR_MS);
  await press('Refresh');
  expect(await waitForAnnouncements()).toEqual(['Updated']);
});
