import { z } from 'zod';

import { addDays, listDates } from '@/domain/calendar';
import { countPlanWeeks } from '@/domain/plan/planCalendar';
import { Formatter } from '@/i18n/formatter';

import { listGoalRules, suggestTargetDate, toGoalValues } from './goalValues';

const TODAY = '2027-01-04';

function isValidTargetDate(dayCount: number, savedTargetDate?: string) {
  const values = toGoalValues({ targetDate: addDays(TODAY, dayCount) }, {}, TODAY);
  const rules = listGoalRules(values, new Formatter('en', 'metric'), TODAY, savedTargetDate);
  return z.object(rules.date).safeParse(values).success;
}

describe('goal values', () => {
  it.each(listDates(TODAY, '2027-01-10'))('suggests a date that gives 12 weeks from %s', (today) => {
    expect(countPlanWeeks(today, suggestTargetDate(today, 12))).toBe(12);
  });

  it('accepts a target from 28 to 364 days ahead', () => {
    expect([27, 28, 364, 365].map((dayCount) => isValidTargetDate(dayCount))).toEqual([false, true, true, false]);
  });

  it('accepts the saved target when it is closer than 4 weeks', () => {
    expect(isValidTargetDate(10, addDays(TODAY, 10))).toBe(true);
  });
});
