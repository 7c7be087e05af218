import { addDays, countDaysBetween, listDates } from '../calendar';
import { buildPlanCalendar, MAX_PLAN_DAYS, MIN_PLAN_DAYS, splitPhases } from './planCalendar';

describe('splitPhases', () => {
  it.each([
    [4, [1, 1, 1, 1]],
    [5, [1, 2, 1, 1]],
    [7, [3, 2, 1, 1]],
    [8, [3, 2, 1, 2]],
    [12, [4, 4, 2, 2]],
    [26, [9, 10, 5, 2]],
    [52, [20, 20, 10, 2]],
  ])('splits %i weeks into %j', (weekCount, expected) => {
    const actual = splitPhases(weekCount).map(({ startWeek, endWeek }) => endWeek - startWeek + 1);

    expect(actual).toEqual(expected);
  });

  it('gives each phase its volume factor', () => {
    expect(splitPhases(12).map(({ volumeFactor }) => volumeFactor)).toEqual([1, 1.1, 0.95, 0.6]);
  });
});

describe('buildPlanCalendar', () => {
  it.each([
    ['Thursday', '2027-04-01', '2027-03-29'],
    ['Sunday', '2027-03-28', '2027-03-22'],
    ['Wednesday', '2027-03-31', '2027-03-22'],
  ])('ends the last week on a %s target', (_weekday, targetDate, startDate) => {
    const actual = buildPlanCalendar('2027-01-04', targetDate).weeks.at(-1);

    expect(actual).toMatchObject({ startDate, endDate: targetDate });
  });

  it('puts the days before week 1 in week 0 of the base phase', () => {
    const [actual] = buildPlanCalendar('2027-01-02', '2027-03-28').weeks;

    expect(actual).toEqual({ week: 0, startDate: '2027-01-02', endDate: '2027-01-03', phase: 'base' });
  });

  it('covers every day once and leaves no phase empty, for every start weekday and length', () => {
    for (const startDate of listDates('2027-01-04', '2027-01-10')) {
      for (let dayCount = MIN_PLAN_DAYS; dayCount <= MAX_PLAN_DAYS; dayCount += 1) {
        const { weeks } = buildPlanCalendar(startDate, addDays(startDate, dayCount));
        const lengths = weeks.map((week) => countDaysBetween(week.startDate, week.endDate) + 1);

        expect([weeks[0]!.startDate, lengths.reduce((total, length) => total + length)]).toEqual([
          startDate,
          dayCount + 1,
        ]);
        expect(new Set(weeks.filter(({ week }) => week > 0).map(({ phase }) => phase)).size).toBe(4);
      }
    }
  });
});
