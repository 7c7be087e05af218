import { calculateDailySleep, calculateSleepMinutes } from './sleep';

const buildInterval = (start, end) => ({ start: new Date(`2027-03-${start}`), end: new Date(`2027-03-${end}`) });

const overlappingIntervals = [
  buildInterval('09T23:00', '10T01:00'),
  buildInterval('09T23:00', '10T06:30'),
  buildInterval('10T00:30', '10T03:00'),
];

describe('calculateSleepMinutes', () => {
  it('counts overlapping records once', () => {
    expect(calculateSleepMinutes(overlappingIntervals)).toBe(450);
  });

  it('leaves out the time between intervals, in any order', () => {
    const actual = calculateSleepMinutes([
      buildInterval('10T03:00', '10T04:00'),
      buildInterval('10T01:00', '10T02:00'),
    ]);

    expect(actual).toBe(120);
  });

  it('ignores an interval that ends before it starts', () => {
    expect(calculateSleepMinutes([buildInterval('10T03:00', '10T01:00')])).toBe(0);
  });
});

describe('calculateDailySleep', () => {
  it('assigns a night to its waking date', () => {
    expect(calculateDailySleep(overlappingIntervals)).toEqual([{ date: '2027-03-10', value: 450 }]);
  });

  it('assigns a stage that ended before midnight to the waking date', () => {
    const actual = calculateDailySleep([buildInterval('09T22:00', '09T23:30'), buildInterval('10T00:00', '10T06:00')]);

    expect(actual).toEqual([{ date: '2027-03-10', value: 450 }]);
  });

  it('adds an afternoon nap to its own date', () => {
    const actual = calculateDailySleep([
      buildInterval('09T00:00', '09T06:00'),
      buildInterval('09T15:00', '09T15:30'),
      buildInterval('09T23:00', '10T06:00'),
    ]);

    expect(actual).toEqual([
      { date: '2027-03-09', value: 390 },
      { date: '2027-03-10', value: 420 },
    ]);
  });
});
