import type { Product } from '@/api/schema.gen';
import { calculatePortionMacros } from '../nutrition/macros';
import { assessDish, assessProduct, type VerdictCriteria } from './verdict';

const PRODUCT: Product = { barcode: '96385074', name: 'Bar', source: 'shared', allergens: [], hasAllergenData: true };
const SERVING = { kcal: 200, proteinG: 10, carbsG: 20, fatG: 9 };
const CRITERIA: VerdictCriteria = { allergies: [], dietType: 'omnivore', goalType: 'race', remainingKcal: 1000 };

function assess(product: Partial<Product>, criteria: Partial<VerdictCriteria>, macros = SERVING) {
  const { verdict, reasons } = assessProduct({ ...PRODUCT, ...product }, macros, { ...CRITERIA, ...criteria });
  return { verdict, ...reasons[0] };
}

describe('allergens of a product', () => {
  it.each<[Partial<Product>, string]>([
    [{ allergens: ['peanuts'] }, 'contains_allergen'],
    [{ allergensText: 'gluten y cacahuetes' }, 'contains_allergen'],
    [{ ingredientsText: 'maíz, cacahuetes, sal', hasAllergenData: false }, 'ingredients_name_allergen'],
    [{ name: 'Peanut butter' }, 'ingredients_name_allergen'],
    [{ traces: ['peanuts'] }, 'may_contain_allergen'],
    [{ tracesText: 'erdnusse' }, 'may_contain_allergen'],
    [{ ingredientsText: 'Cocoa. May contain peanuts.' }, 'may_contain_allergen'],
  ])('avoids %j for a peanut allergy', (product, code) => {
    expect(assess(product, { allergies: ['peanuts'] })).toEqual({ verdict: 'avoid', code, allergen: 'peanuts' });
  });

  it('keeps peanuts and tree nuts apart', () => {
    expect(assess({ allergens: ['tree_nuts'] }, { allergies: ['peanuts'] }).verdict).toBe('good');
  });

  it('is at best okay without allergen data for a user with an allergy', () => {
    const actual = assess({ hasAllergenData: undefined }, { allergies: ['milk'] });

    expect(actual).toEqual({ verdict: 'okay', code: 'allergens_unknown' });
  });

  it('is good without allergen data for a user without allergies', () => {
    expect(assess({ hasAllergenData: undefined }, {}).verdict).toBe('good');
  });

  it('keeps every reason, worst first', () => {
    const criteria: VerdictCriteria = { ...CRITERIA, allergies: ['milk', 'soy'], remainingKcal: 300 };

    const actual = assessProduct({ ...PRODUCT, allergens: ['milk'], traces: ['soy'] }, SERVING, criteria);

    expect(actual.reasons).toEqual([
      { code: 'contains_allergen', allergen: 'milk' },
      { code: 'may_contain_allergen', allergen: 'soy' },
      { code: 'high_energy_share', percent: 67 },
    ]);
  });
});

describe('diet of a product', () => {
  it.each<[Partial<Product>, VerdictCriteria['dietType'], string]>([
    [{ unsuitableDiets: ['vegan'] }, 'vegan', 'avoid'],
    [{ allergens: ['milk'] }, 'vegan', 'avoid'],
    [{ ingredientsText: 'carne de cerdo' }, 'pescatarian', 'avoid'],
    [{ ingredientsText: 'atún' }, 'pescatarian', 'okay'],
    [{}, 'vegetarian', 'okay'],
    [{ ingredientsText: 'Cacao. Puede contener leche', traces: ['milk'] }, 'vegan', 'okay'],
    [{ suitableDiets: ['vegan'], ingredientsText: 'chicken flavour' }, 'vegan', 'good'],
  ])('judges %j for a %s as %s', (product, dietType, expected) => {
    expect(assess(product, { dietType }).verdict).toBe(expected);
  });
});

describe('energy of a serving', () => {
  it('is good at exactly 50% of the remaining energy', () => {
    expect(assess({}, { remainingKcal: 400 })).toEqual({ verdict: 'good', code: 'fits_remaining_energy', percent: 50 });
  });

  it('is good at exactly 50% after scaling with floating-point error', () => {
    const macros = calculatePortionMacros({ ...SERVING, kcal: 100 }, 110);

    expect(assess({}, { remainingKcal: 220 }, macros).verdict).toBe('good');
  });

  it('is okay just above 50%', () => {
    expect(assess({}, { remainingKcal: 399 })).toEqual({ verdict: 'okay', code: 'high_energy_share', percent: 51 });
  });

  it.each([0, -150])('is okay with %d kcal remaining', (remainingKcal) => {
    expect(assess({}, { remainingKcal })).toEqual({ verdict: 'okay', code: 'no_energy_remaining' });
  });

  it('skips both tests for food without energy', () => {
    const water = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };

    expect(assess({}, { remainingKcal: 0, goalType: 'muscle_gain' }, water).verdict).toBe('good');
  });

  it('is okay when the product has no nutrition values', () => {
    const actual = assessProduct(PRODUCT, undefined, CRITERIA);

    expect(actual).toEqual({ verdict: 'okay', reasons: [{ code: 'nutrition_unknown' }] });
  });
});

describe('protein of a serving', () => {
  it.each([
    ['muscle_gain', 2.5, 'good'],
    ['muscle_gain', 2.49, 'okay'],
    ['fat_loss', 0, 'good'],
  ] as const)('for %s with %d g in 200 kcal is %s', (goalType, proteinG, expected) => {
    expect(assess({}, { goalType }, { ...SERVING, proteinG }).verdict).toBe(expected);
  });
});

describe('assessDish', () => {
  it.each<[Partial<VerdictCriteria>, string, string]>([
    [{ allergies: ['peanuts'] }, 'avoid', 'usually_contains_allergen'],
    [{ allergies: ['milk'] }, 'okay', 'allergens_unverified'],
    [{ dietType: 'vegetarian' }, 'avoid', 'usual_diet_conflict'],
    [{ dietType: 'pescatarian' }, 'okay', 'diet_unverified'],
    [{}, 'good', 'fits_remaining_energy'],
  ])('judges prawn pad thai for %j as %s', (criteria, verdict, code) => {
    const padThai = { allergens: ['peanuts', 'crustaceans'], strictestDiet: 'pescatarian' } as const;

    const actual = assessDish(padThai, SERVING, { ...CRITERIA, ...criteria });

    expect([actual.verdict, actual.reasons[0]?.code]).toEqual([verdict, code]);
  });
});
