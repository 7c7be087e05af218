import { decideRecognitionStep } from './recognition';

describe('decideRecognitionStep', () => {
  it.each([
    [0.7, 'accept'],
    [0.699, 'choose'],
    [0.3, 'choose'],
    [0.299, 'search'],
  ])('at a confidence of %d is %s', (confidence, expected) => {
    expect(decideRecognitionStep([{ confidence }])).toBe(expected);
  });

  it('offers search without candidates', () => {
    expect(decideRecognitionStep([])).toBe('search');
  });
});
