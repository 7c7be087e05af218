import { calculatePlateLoading, listWarmUpSets } from './barbell';

const kg = (value) => ({ value, unit: 'kg' });

describe('calculatePlateLoading', () => {
  it('rounds a load to the nearest pair of plates', () => {
    expect(calculatePlateLoading(kg(61.5))).toEqual({ platesPerSide: [20, 1.25], total: kg(62.5) });
  });

  it('uses pound plates on a 45 lb bar', () => {
    expect(calculatePlateLoading({ value: 225, unit: 'lb' }).platesPerSide).toEqual([45, 45]);
  });

  it('has no loading for less than the empty bar', () => {
    expect(calculatePlateLoading(kg(15))).toBeNull();
  });
});

describe('listWarmUpSets', () => {
  it('rises from the empty bar toward the working load', () => {
    expect(listWarmUpSets(kg(100)).map(({ load }) => load.value)).toEqual([20, 55, 80]);
  });

  it('omits a stage that is no heavier than the empty bar', () => {
    expect(listWarmUpSets(kg(30)).map(({ load }) => load.value)).toEqual([20, 25]);
  });

  it('has no sets when the working load is the empty bar', () => {
    expect(listWarmUpSets(kg(20))).toEqual([]);
  });
});
