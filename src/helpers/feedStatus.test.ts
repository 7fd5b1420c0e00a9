import { buildSource, NOON, parseTime } from '../../dev/testing/signalBuilders';
import { listFeedProblems } from './feedStatus';

const buildFeed = (label, status, fetchedAt) => ({
  ...buildSource(fetchedAt, { label }),
  status,
});

const listConciseTexts = (...feeds) =>
  listFeedProblems(feeds, NOON).map(problem => problem.conciseText);

test('feeds that all failed share one line, with the oldest time', () => {
  expect(
    listConciseTexts(
      buildFeed('Parking bans', 'failed', parseTime('07:11')),
      buildFeed('Plow shifts', 'failed', parseTime('07:10'))
    )
  ).toEqual(["Couldn't update · last at 07:10"]);
});

test('a feed that failed alone is named', () => {
  expect(
    listConciseTexts(
      buildFeed('Parking bans', 'ready', NOON),
      buildFeed('Plow shifts', 'failed', null)
    )
  ).toEqual(["Plow shifts: Couldn't update"]);
});

test('each distinct problem has its own line', () => {
  expect(
    listConciseTexts(
      buildFeed('Street closures', 'failed', parseTime('07:10')),
      buildFeed('Parking bans', 'failed', null),
      buildFeed('Transit reroutes', 'unavailable', null)
    )
  ).toEqual([
    "Street closures: Couldn't update · last at 07:10",
    "Parking bans: Couldn't update",
    'Transit reroutes: Not available',
  ]);
});
