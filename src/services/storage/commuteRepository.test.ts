import { buildCommute, GYM, HOME } from '../../../dev/testing/commuteBuilders';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import {
  deleteCommute,
  listCommutes,
  replaceCommuteRoute,
  saveCommute,
} from './commuteRepository';
import { savePlace } from './placeRepository';

const ROUTE = { polyline: '_p~iF', routeIds: [], isUserChosen: false };

/** Stores ROUTE for the commute as it was before `change` ran. */
async function storeRouteAfter(change) {
  const commute = buildCommute();
  const { userDatabase } = await createTestDevice({
    places: [HOME, GYM],
    commutes: [commute],
  });
  await change(userDatabase);
  await replaceCommuteRoute(
    userDatabase,
    commute,
    { origin: HOME, destination: GYM },
    ROUTE
  );
  return listCommutes(userDatabase);
}

const saveChanges = changes => database =>
  saveCommute(database, buildCommute(changes));

describe('a computed line', () => {
  test('is stored without undoing a new name', async () => {
    expect(
      await storeRouteAfter(saveChanges({ label: 'Workout' }))
    ).toMatchObject([{ label: 'Workout', route: ROUTE }]);
  });

  test('does not restore a deleted commute', async () => {
    expect(
      await storeRouteAfter(database => deleteCommute(database, 'to-gym'))
    ).toEqual([]);
  });

  test.each([
    ['the mode changed', saveChanges({ mode: 'walker' })],
    [
      'the ends were swapped',
      saveChanges({ originPlaceId: 'gym', destPlaceId: 'home' }),
    ],
    ['a place moved', database => savePlace(database, { ...GYM, lat: 49.9 })],
  ])('is dropped after %s', async (_name, change) => {
    expect(await storeRouteAfter(change)).toMatchObject([{ route: null }]);
  });

  test('does not replace a detour that was kept meanwhile', async () => {
    const route = { ...ROUTE, isUserChosen: true };
    expect(await storeRouteAfter(saveChanges({ route }))).toMatchObject([
      { route: { isUserChosen: true } },
    ]);
  });
});
