import { systemClock } from './systemClock';

test('a zone five hours west of Greenwich has a negative offset', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(300);

  expect(systemClock.getUtcOffsetMs()).toBe(-18_000_000);
});
