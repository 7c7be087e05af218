import { calculateLevel } from './level';

it.each([
  { sessionCount: 0, checkInCount: 0, expected: { totalXp: 0, level: 1, levelXp: 0 } },
  { sessionCount: 9, checkInCount: 4, expected: { totalXp: 490, level: 1, levelXp: 490 } },
  { sessionCount: 9, checkInCount: 5, expected: { totalXp: 500, level: 2, levelXp: 0 } },
  { sessionCount: 20, checkInCount: 20, expected: { totalXp: 1200, level: 3, levelXp: 200 } },
])(
  'derives the level of $sessionCount sessions and $checkInCount check-ins',
  ({ sessionCount, checkInCount, expected }) => {
    expect(calculateLevel(sessionCount, checkInCount)).toEqual(expected);
  },
);
