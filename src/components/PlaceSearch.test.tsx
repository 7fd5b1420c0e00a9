import { screen } from '@testing-library/react-native';
import { flushUpdates, press, renderApp } from '../../dev/testing/renderApp';
import { typeText } from '../../dev/testing/userInput';

const search = text => typeText('Search for a place', text);

/** Delays the city database's queries until the returned function is called. */
function delayQueries({ cityDatabase }) {
  const queryRows = cityDatabase.queryRows.bind(cityDatabase);
  let resolveDelay;
  const delay = new Promise(resolve => (resolveDelay = resolve));
  jest
    .spyOn(cityDatabase, 'queryRows')
    .mockImplementation((...args) => delay.then(() => queryRows(...args)));
  return resolveDelay;
}

let device;

beforeEach(async () => {
  device = await renderApp();
  await press('Places');
  await press('Search to add a place');
});

afterEach(() => jest.restoreAllMocks());

test('a result shows its neighbourhood and distance', async () => {
  await search('250 langside');
  expect(
    screen.getByLabelText(/^250 Langside St, West Broadway, \d+ m$/)
  ).toBeOnTheScreen();
});

test.each([
  ['99999 main st', /^That number isn't listed/],
  ['zzzzqq', 'No match in Winnipeg'],
  ['x'.repeat(201), 'That search is too long'],
])('query %# explains its outcome', async (text, expected) => {
  await search(text);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('results stay while the next query runs', async () => {
  await search('250 langside');
  delayQueries(device);
  await search('510 main');
  expect(screen.getByText('250 Langside St')).toBeOnTheScreen();
});

test('a late response to an earlier query is discarded', async () => {
  const resolveDelay = delayQueries(device);
  await search('250 langside');
  jest.restoreAllMocks();
  await search('510 main');
  await flushUpdates(resolveDelay);

  expect(screen.getByText('510 Main St')).toBeOnTheScreen();
  expect(screen.queryByText('250 Langside St')).toBeNull();
});

test('a failed search can be retried', async () => {
  jest
    .spyOn(device.cityDatabase, 'queryRows')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await search('510 main');
  await press('Try again');
  expect(screen.getByText('510 Main St')).toBeOnTheScreen();
});
