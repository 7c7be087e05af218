import { calculateAdherence } from './adherence';

const target = { kcal: 2000, proteinG: 100, carbsG: 265, fatG: 60 };

function createDay(kcal, proteinG) {
  return { target, eaten: { kcal, proteinG, carbsG: 0, fatG: 0 }, meals: [] };
}

it.each([
  [2200, 90, 1],
  [1800, 130, 1],
  [2201, 100, 0],
  [2000, 89, 0],
])('counts %d kcal and %d g of protein as %d days on target', (kcal, proteinG, expected) => {
  expect(calculateAdherence([createDay(kcal, proteinG)]).onTargetDayCount).toBe(expected);
});

it('leaves days without a log out of the mean', () => {
  const actual = calculateAdherence([createDay(1800, 100), createDay(0, 0)]);

  expect(actual).toMatchObject({ dayCount: 2, loggedDayCount: 1, meanEaten: { kcal: 1800 } });
});
