import { calculateTargets } from './targets';

const MAN = {
  sex: 'male',
  age: 30,
  heightCm: 180,
  weightKg: 80,
  trainingDayCount: 4,
  goalType: 'strength',
  isPregnantOrBreastfeeding: false,
};
const WOMAN = { ...MAN, sex: 'female', heightCm: 165, weightKg: 65, goalType: 'fat_loss' };

it('uses Mifflin-St Jeor', () => {
  expect([calculateTargets(MAN).bmrKcal, calculateTargets(WOMAN).bmrKcal]).toEqual([1780, 1370.25]);
});

it('raises the activity factor from 1.4 to 1.8 with the training days', () => {
  const actual = [2, 3, 4, 5, 6].map(
    (trainingDayCount) => calculateTargets({ ...MAN, trainingDayCount }).activityFactor,
  );

  expect(actual).toEqual([1.4, 1.5, 1.6, 1.7, 1.8]);
});

it.each([
  ['strength', { kcal: 2848, proteinG: 160, carbsG: 408, fatG: 64 }],
  ['race', { kcal: 2848, proteinG: 160, carbsG: 408, fatG: 64 }],
  [null, { kcal: 2848, proteinG: 160, carbsG: 408, fatG: 64 }],
  ['muscle_gain', { kcal: 3133, proteinG: 160, carbsG: 479, fatG: 64 }],
  ['fat_loss', { kcal: 2278, proteinG: 176, carbsG: 250, fatG: 64 }],
])('sets the targets for the goal %s', (goalType, macros) => {
  expect(calculateTargets({ ...MAN, goalType })).toMatchObject({ macros, limits: [] });
});

it.each([
  [{ age: 17 }, 'no_deficit_minor'],
  [{ weightKg: 50 }, 'no_deficit_low_bmi'],
  [{ isPregnantOrBreastfeeding: true }, 'no_deficit_pregnancy'],
])('applies no deficit for %o', (overrides, limit) => {
  expect(calculateTargets({ ...WOMAN, ...overrides })).toMatchObject({ goalOffset: 0, limits: [limit] });
});

it('keeps energy at 1,200 kcal or more for a woman', () => {
  const actual = calculateTargets({ ...WOMAN, age: 70, heightCm: 150, weightKg: 45, trainingDayCount: 2 });

  expect(actual).toMatchObject({ macros: { kcal: 1200 }, limits: ['energy_floor'] });
});

it('lowers protein to keep 100 g of carbohydrate', () => {
  const actual = calculateTargets({ ...WOMAN, age: 52, heightCm: 158, weightKg: 95, trainingDayCount: 2 });

  expect(actual).toMatchObject({
    macros: { kcal: 1698, proteinG: 154, carbsG: 100, fatG: 76 },
    limits: ['protein_lowered'],
  });
});

it('raises energy when protein at 1.6 g/kg still leaves under 100 g of carbohydrate', () => {
  const actual = calculateTargets({ ...WOMAN, age: 60, heightCm: 155, weightKg: 130, trainingDayCount: 2 });

  expect(actual).toMatchObject({
    macros: { kcal: 2168, proteinG: 208, carbsG: 100, fatG: 104 },
    limits: ['protein_lowered', 'energy_raised'],
  });
});
