import { Formatter } from '@/i18n/formatter';

import { TrainingText } from './trainingText';

const ENGLISH = new TrainingText(new Formatter('en', 'metric'));
const SQUAT = {
  exerciseId: 'back_squat',
  setCount: 3,
  measure: 'reps',
  target: 8,
  maxTarget: 12,
  restSeconds: 120,
} as const;
const INTERVAL_RUN = {
  exerciseId: 'running',
  kind: 'intervals',
  minutes: 36,
  intervals: {
    warmUpMinutes: 10,
    repeatCount: 5,
    workSeconds: 150,
    recoverySeconds: 120,
    coolDownMinutes: 5,
    paceSecondsPerKm: 300,
  },
} as const;

const normalizeSpaces = (text: string) => text.replace(/\s/g, ' ');

describe('TrainingText', () => {
  it('words a loaded prescription', () => {
    const actual = ENGLISH.prescription({ ...SQUAT, load: { value: 61.5, unit: 'kg' } });

    expect(normalizeSpaces(actual)).toBe('3 × 8 · 61.5 kg');
  });

  it('words a one-sided hold in Spanish', () => {
    const text = new TrainingText(new Formatter('es', 'metric'));

    const actual = text.prescription({ ...SQUAT, exerciseId: 'side_plank', measure: 'seconds', target: 30 });

    expect(normalizeSpaces(actual)).toBe('3 × 30 s por lado');
  });

  it('summarizes a lifting session to the nearest 5 minutes', () => {
    const actual = ENGLISH.sessionSummary({ titleCode: 'lower_a', exercises: [SQUAT] });

    expect(normalizeSpaces(actual)).toBe('1 exercise · 3 sets · about 15 min');
  });

  it('names a load once for consecutive sets', () => {
    const sets = [
      [60, 8],
      [60, 7],
      [55, 8],
    ].map(([value, reps]) => ({ load: { value, unit: 'kg' }, reps }));

    expect(normalizeSpaces(ENGLISH.loggedSets(sets))).toBe('60 kg × 8, 7 · 55 kg × 8');
  });

  it('lists the steps of an interval run', () => {
    const actual = ENGLISH.enduranceSteps(INTERVAL_RUN).map(({ amount }) => normalizeSpaces(amount));

    expect(actual).toEqual(['10 min', '5 × 2 min 30 s', '2 min', '5 min']);
  });

  it('gives the pace of the repeats per mile in imperial units', () => {
    const [, repeats] = new TrainingText(new Formatter('en', 'imperial')).enduranceSteps(INTERVAL_RUN);

    expect(normalizeSpaces(repeats!.guidance)).toContain('8:03 /mi');
  });
});
