import { Formatter } from '@/i18n/formatter';
import { createLabelSchema, toLabelValues, type LabelValues } from './labelSchema';

const format = new Formatter('en', 'metric');

function parse(values: Partial<LabelValues>) {
  const typedValues = { name: ' Oat bar ', energy: '375', proteinG: '3', carbsG: '18,5', fatG: ' 4.5 ' };
  return createLabelSchema(format).safeParse({ ...toLabelValues(null, format), ...typedValues, ...values });
}

it('reads a label as people type it', () => {
  expect(parse({ energy: '1570', energyUnit: 'kj' }).data).toEqual({
    name: 'Oat bar',
    per100: { kcal: 375, proteinG: 3, carbsG: 18.5, fatG: 4.5 },
    allergens: [],
    hasAllergenData: false,
    traces: [],
  });
});

it('treats "none" as a declaration', () => {
  expect(parse({ allergens: ['none'] }).data).toMatchObject({ allergens: [], hasAllergenData: true });
});

it('derives the unsuitable diets', () => {
  expect(parse({ strictestDiet: 'pescatarian' }).data?.unsuitableDiets).toEqual(['vegetarian', 'vegan']);
});

it.each<[Partial<LabelValues>, string, RegExp]>([
  [{ name: ' ' }, 'name', /name/],
  [{ fatG: '1.2.3' }, 'fatG', /Enter a number/],
  [{ basis: 'serving' }, 'servingG', /serving size/],
  [{ basis: 'serving', servingG: '0' }, 'servingG', /from 0.1/],
  [{ energy: '1570' }, 'energy', /kJ/],
  [{ energy: '1,570', energyUnit: 'kj' }, 'energy', /too little/],
  [{ carbsG: '95' }, 'proteinG', /more than 100 g/],
])('refuses %j at the field %s', (values, field, message) => {
  expect(parse(values).error?.issues).toEqual([
    expect.objectContaining({ path: [field], message: expect.stringMatching(message) }),
  ]);
});
