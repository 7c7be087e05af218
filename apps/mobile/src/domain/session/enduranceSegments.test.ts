import { listEnduranceSegments } from './enduranceSegments';

it('puts a recovery between repeats and none after the last', () => {
  const intervals = { warmUpMinutes: 10, repeatCount: 2, workSeconds: 180, recoverySeconds: 90, coolDownMinutes: 5 };

  const actual = listEnduranceSegments(intervals).map(({ kind, endSecond }) => [kind, endSecond]);

  expect(actual).toEqual([
    ['warmUp', 600],
    ['work', 780],
    ['recovery', 870],
    ['work', 1050],
    ['coolDown', 1350],
  ]);
});
