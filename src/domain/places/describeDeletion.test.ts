import { describeDeletion } from './describeDeletion';

const COMMUTES = [
  { label: 'Morning', originPlaceId: 'home', destPlaceId: 'work' },
  { label: 'Evening', originPlaceId: 'work', destPlaceId: 'gym' },
];

test('an unused place only warns that deletion is permanent', () => {
  expect(describeDeletion('park', false, COMMUTES)).toBe(
    "This can't be undone."
  );
});

test('commutes that start or end at the place are named', () => {
  expect(describeDeletion('work', false, COMMUTES)).toBe(
    "This also deletes your commutes “Morning” and “Evening”. This can't be undone."
  );
});

test('the home warns that its reminders stop', () => {
  expect(describeDeletion('home', true, [])).toBe(
    "It is your home, so your reminders stop, and your pickup days and snow zone no longer show. This can't be undone."
  );
});
