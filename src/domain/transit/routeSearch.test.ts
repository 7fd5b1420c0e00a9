import { searchRoutes } from './routeSearch';

const ROUTES = [
  { id: 'BLUE', name: '' },
  { id: 'FX2', name: "Main - St. Mary's" },
  { id: 'F8', name: 'Henderson - Pembina' },
  { id: '220', name: 'Crestview' },
  { id: '22', name: 'Portage' },
];

test.each([
  ['f8', ['F8']],
  [' Route F-8 ', ['F8']],
  ['blue line', ['BLUE']],
  ['#22', ['22', '220']],
  ['pemb', ['F8']],
  ['saint mary’s', ['FX2']],
  ['ferry', []],
  ['', ['BLUE', 'FX2', 'F8', '220', '22']],
])('"%s" finds %j', (query, routeIds) => {
  expect(searchRoutes(ROUTES, query).map(route => route.id)).toEqual(routeIds);
});
