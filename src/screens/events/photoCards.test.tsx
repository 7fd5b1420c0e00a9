import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../dev/testing/renderApp';

test.each([
  ['city-activities', 'Kids activities · Tap to try again'],
  ['city-police-news', 'Police news · Tap to try again'],
  ['province-highways', 'Highway conditions · Tap to try again'],
  ['province-advisories', "Highway advisories: Couldn't update"],
])('%s, failed alone, marks only its own card', async (feedId, expected) => {
  await renderApp({ failingFeedIds: [feedId] });
  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.getAllByText(/Couldn't/)).toHaveLength(1);
  expect(screen.getByLabelText(/^City Signal: Clear/)).toBeOnTheScreen();
});

test('failed closures do not read as a week without events', async () => {
  await renderApp({ failingFeedIds: ['city-closures'] });
  expect(screen.queryByText('No events listed this week')).toBeNull();
});

test('an event opens the list, with the streets that it closes', async () => {
  await renderApp({ scenario: 'winter' });
  await press(/^Polar Bear Fun Run/);
  expect(
    screen.getByText(/^Only events with a street closure/)
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Provencher Blvd, Street closed/ })
  ).toBeOnTheScreen();
});

test('a failed venue lookup is stated, and the programs stay', async () => {
  await renderApp({ failingFeedIds: ['city-recreation-venues'] });
  expect(screen.getByText(/^Couldn't load venue locations/)).toBeOnTheScreen();
  expect(screen.getByText('Swimmer 1')).toBeOnTheScreen();
});

test("a filtered program opens the City's page", async () => {
  const device = await renderApp();
  await press('See all: Kids activities');
  await press('Skating', 'radio');
  await press(/ spaces?$/, 'link');
  expect(device.openedLinks).toEqual([
    'https://www.winnipeg.ca/cms/recreation/leisure/leisureguide.stm',
  ]);
});

test("a police release opens on the City's site", async () => {
  const device = await renderApp();
  await press('See all: Police news');
  await press(/^Road Safety Week/, 'link');
  expect(device.openedLinks).toEqual([
    'https://www.winnipeg.ca/police/community/news-releases/2027-05-18-release-0',
  ]);
});
