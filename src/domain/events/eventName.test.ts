import { readEventName } from './eventName';

test.each([
  [
    'All lanes, closed for the St. Norbert Night Market.',
    'St. Norbert Night Market',
  ],
  ['Travel reduced to one lane for the Run for the Cure.', 'Run for the Cure'],
  ['Closed for 2 hours for a parade.', 'Parade'],
  [
    'Open for rush hour. All lanes closed for the Fall Fair, with detours.',
    'Fall Fair',
  ],
  [
    'All lanes closed due to the Winter Film Festival from 5 pm.',
    'Winter Film Festival',
  ],
  [
    'All lanes closed for an event at Princess Auto Stadium.',
    'Event at Princess Auto Stadium',
  ],
])('"%s" names "%s"', (description, expected) => {
  expect(readEventName(description).title).toBe(expected);
});

test('a venue after "at" is separated from the title', () => {
  expect(
    readEventName('Closed for the Bombers game at Princess Auto Stadium.')
  ).toEqual({
    title: 'Bombers game',
    venue: 'Princess Auto Stadium',
  });
});

test.each([
  'Curb lane closed for film production or special event/festival.',
  'All lanes closed for filming.',
  'All lanes closed for a special event.',
  'All lanes closed. The sidewalk stays open for residents.',
  '',
])('"%s" names no event', description => {
  expect(readEventName(description)).toBeNull();
});
