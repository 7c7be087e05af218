import { addDays, countDaysBetween, getWeekday, getWeekStart, toCalendarDate, toLocalInstant } from './calendar';

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it.each([
  ['23-hour', '2027-03-28', '2027-03-29'],
  ['25-hour', '2027-10-31', '2027-11-01'],
])('counts a %s day as one day', (_, startDate, endDate) => {
  expect(countDaysBetween(startDate, endDate)).toBe(1);
});

it('numbers Sunday as weekday 7', () => {
  expect(getWeekday('2027-01-10')).toBe(7);
});

it('starts the week of a Sunday on the Monday before it', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

it('keeps a late evening on its local date', () => {
  expect(toCalendarDate(toLocalInstant('2027-05-02', 23, 59))).toBe('2027-05-02');
});
