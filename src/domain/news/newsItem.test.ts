import { formatPublishedDate, splitIncidentNumber } from './newsItem';

test.each([
  ['Arrest made: C27-1234', 'Arrest made', 'C27-1234'],
  ['Update: two charged: E27-1/C27-2', 'Update: two charged', 'E27-1/C27-2'],
  ['Reminder: slow down', 'Reminder: slow down', null],
])('"%s" has the headline "%s"', (title, headline, incidentNumber) => {
  expect(splitIncidentNumber(title)).toEqual({ headline, incidentNumber });
});

test.each([
  ['2027-01-11T05:00:00Z', 'Today'],
  ['2027-01-11T04:59:00Z', 'Yesterday'],
  ['2027-01-08T18:00:00Z', 'Jan 8'],
])('%s reads "%s"', (publishedAt, expected) => {
  expect(
    formatPublishedDate({ publishedAt }, Date.parse('2027-01-11T12:00:00Z'))
  ).toBe(expected);
});
