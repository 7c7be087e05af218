import { calculatePortionMacros } from '../nutrition/macros';
import { applyUserLabel, convertLabelToPer100, findImplausibleValue } from './label';

const MACRO_GRAMS = { proteinG: 3, carbsG: 18, fatG: 4.5 };

describe('convertLabelToPer100', () => {
  it('converts 1,570 kJ to 375 kcal', () => {
    const actual = convertLabelToPer100({ basisG: 100, energy: 1570, energyUnit: 'kj', ...MACRO_GRAMS });

    expect(actual).toEqual({ kcal: 375, ...MACRO_GRAMS });
  });

  it('scales a 30 g serving to 100 g, and back to 2.5 servings', () => {
    const actual = convertLabelToPer100({ basisG: 30, energy: 120, energyUnit: 'kcal', ...MACRO_GRAMS });

    expect(actual).toEqual({ kcal: 400, proteinG: 10, carbsG: 60, fatG: 15 });
    expect(calculatePortionMacros(actual, 2.5 * 30).kcal).toBe(300);
  });
});

describe('findImplausibleValue', () => {
  it.each([
    [{ kcal: 900, proteinG: 0, carbsG: 0, fatG: 100 }, null],
    [{ kcal: 560, proteinG: 20.1, carbsG: 45.1, fatG: 35.1 }, null],
    [{ kcal: 901, proteinG: 0, carbsG: 0, fatG: 100 }, 'energy'],
    [{ kcal: 500, proteinG: 40, carbsG: 40, fatG: 21 }, 'macros'],
    [{ kcal: 400, proteinG: 0, carbsG: 100.1, fatG: 0 }, 'macros'],
  ])('judges %j as %s', (per100, expected) => {
    expect(findImplausibleValue(per100)).toBe(expected);
  });
});

describe('applyUserLabel', () => {
  it("takes the user's values and keeps the server's allergens", () => {
    const label = { name: 'Mine', per100: { kcal: 120, ...MACRO_GRAMS }, allergens: ['milk' as const] };

    const actual = applyUserLabel('96385074', label, {
      barcode: '96385074',
      name: 'Theirs',
      source: 'shared',
      per100: { kcal: 500, ...MACRO_GRAMS },
      allergens: ['peanuts'],
    });

    expect(actual).toMatchObject({ name: 'Mine', per100: label.per100, allergens: ['milk', 'peanuts'] });
  });
});
