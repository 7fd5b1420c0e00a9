import { screen } from '@testing-library/react-native';
import { buildClosureRow } from '../../../dev/fixtures/closureRow';
import { buildLineAtDistance } from '../../../dev/testing/builders';
import { press, renderApp } from '../../../dev/testing/renderApp';

const buildClosure = (now, street, metres, options = {}) =>
  buildClosureRow(now, {
    id: metres,
    street,
    line: buildLineAtDistance(metres),
    ...options,
  });

async function openClosures(buildRows, options = {}) {
  const device = await renderApp({
    fixtures: { 'city-closures': ({ now }) => buildRows(now) },
    ...options,
  });
  await press('Closures');
  return device;
}

const listStreetRows = () =>
  screen
    .queryAllByRole('button', { name: / St,/ })
    .map(row => row.props.accessibilityLabel);

test('acceptance 2: a closure 500 m away is listed before one 3 km away', async () => {
  await openClosures(now => [
    buildClosure(now, 'Far St', 3000),
    buildClosure(now, 'Near St', 500),
  ]);
  expect(listStreetRows()).toEqual([
    'Near St, Curb lane closed · Whole block, 500 m, to May 21',
    'Far St, Curb lane closed · Whole block, 3.0 km, to May 21',
  ]);
});

test('only closures in effect or starting within 7 days are listed', async () => {
  await openClosures(now => [
    buildClosure(now, 'Ended St', 100, { toDay: -1 }),
    buildClosure(now, 'Soon St', 200, { fromDay: 2 }),
    buildClosure(now, 'Later St', 300, { fromDay: 9, toDay: 10 }),
  ]);
  expect(listStreetRows()).toEqual([
    'Soon St, Curb lane closed · Whole block, 200 m, Starts Thu',
  ]);
});

test('the Parking chip lists bans as city-wide, without closures', async () => {
  await openClosures(now => [buildClosure(now, 'Near St', 500)], {
    scenario: 'winter',
  });
  await press(/^Parking/, 'radio');
  expect(screen.getAllByText('City-wide')).toHaveLength(2);
  expect(listStreetRows()).toEqual([]);
});

test('a failed feed does not read as an empty list', async () => {
  await openClosures(() => [], { failingFeedIds: ['city-parking-bans'] });
  await press('Parking', 'radio');
  expect(screen.getByText("Can't confirm")).toBeOnTheScreen();
});

test('an empty list states a failure once', async () => {
  await openClosures(() => [], { failingFeedIds: ['city-parking-bans'] });
  await press('Parking', 'radio');
  expect(screen.getByText(/parking bans/i)).toHaveTextContent(
    "Parking bans: Couldn't update"
  );
});

test('an empty list that is still current states a failed update', async () => {
  const device = await openClosures(() => []);
  await press('Parking', 'radio');
  device.feedTransport.failingFeedIds = ['city-parking-bans'];
  await press('Refresh');
  expect(
    screen.getByText("Parking bans: Couldn't update · last at 08:05")
  ).toBeOnTheScreen();
});

test('a row opens the description and the source’s attribution', async () => {
  await openClosures(now => [
    buildClosure(now, 'Near St', 500, { effect: 'Closed for <b>paving</b>.' }),
  ]);
  await press(/^Near St/);
  expect(screen.getByText('Closed for <b>paving</b>.')).toBeOnTheScreen();
  expect(
    screen.getByRole('link', { name: /Open Government Licence – Winnipeg/ })
  ).toBeOnTheScreen();
});
