import { DEFAULT_GOAL } from '@/testing/trainingDriver';

import { stampReportedFitness, suggestLaterDate } from './goalEdit';

const RACE = { distance: '10k', weeklyMinutes: 90, longestRunMinutes: 40 } as const;
const RACE_GOAL = { ...DEFAULT_GOAL, type: 'race', race: RACE } as const;

describe('suggestLaterDate', () => {
  it('adds three weeks', () => {
    expect(suggestLaterDate('2027-03-28', '2027-02-01')).toBe('2027-04-18');
  });

  it('is at least four weeks from today', () => {
    expect(suggestLaterDate('2027-02-03', '2027-02-01')).toBe('2027-03-01');
  });
});

describe('stampReportedFitness', () => {
  it('dates the fitness of a goal that becomes a race', () => {
    expect(stampReportedFitness(RACE_GOAL, DEFAULT_GOAL, '2027-02-01').race?.reportedDate).toBe('2027-02-01');
  });

  it('keeps the earlier date when only the weekdays change', () => {
    const saved = { ...RACE_GOAL, race: { ...RACE, reportedDate: '2027-01-20' } };

    const actual = stampReportedFitness({ ...RACE_GOAL, weekdays: [2, 7] }, saved, '2027-02-01');

    expect(actual.race?.reportedDate).toBe('2027-01-20');
  });
});
