import { isMonthFirstTime, parseLogTime } from './parseLogTime';

const UTC_CLOCK = { isUtc: true, date: '2027-01-05' };

test.each([
  '2027-01-05T09:30:02Z',
  '2027-01-05 10:30:02+01:00',
  '05/01/2027 09:30:02',
  '5/1/27 09:30:02',
  '2027-01-05 09:30:02 UTC',
  '9:30:02',
  '1799141402',
  '1799141402000',
])('reads %s', (text) => {
  expect(parseLogTime(text, UTC_CLOCK)).toBe(Date.UTC(2027, 0, 5, 9, 30, 2));
});

test('reads the French form of a time', () => {
  expect(parseLogTime('9h30', UTC_CLOCK)).toBe(Date.UTC(2027, 0, 5, 9, 30));
});

test('reads a time without a zone in the time zone of the phone', () => {
  expect(parseLogTime('09:30', { ...UTC_CLOCK, isUtc: false })).toBe(
    new Date(2027, 0, 5, 9, 30).getTime(),
  );
});

test.each(['1/15/2027 14:30', '1/15/2027 2:30 PM'])('reads %s with the month first', (text) => {
  expect(parseLogTime(text, UTC_CLOCK, isMonthFirstTime(text))).toBe(Date.UTC(2027, 0, 15, 14, 30));
});

test.each(['', 'noon', '31/02/2027 09:30', '25:00:00', '2027-01-05'])('rejects "%s"', (text) => {
  expect(parseLogTime(text, UTC_CLOCK)).toBeNull();
});
