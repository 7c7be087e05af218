import { createTween } from './tween';

describe('createTween', () => {
  it('passes through every keyframe', () => {
    const actual = [0, 0.5, 1].map((progress) => createTween(progress, false)(10, 40, 20));

    expect(actual).toEqual([10, 40, 20]);
  });

  it('is linear between two keyframes', () => {
    expect(createTween(0.25, false)([0, 4, 8], [4, 0, 8])).toEqual([1, 3, 8]);
  });

  it('stays still between equal keyframes, so that a planted foot does not slide', () => {
    expect(createTween(0.8, false)(0, 1, 1)).toBe(1);
  });

  it('returns to the first keyframe when cyclic', () => {
    const actual = [0.5, 0.75, 1].map((progress) => createTween(progress, true)(0, 10));

    expect(actual).toEqual([10, 5, 0]);
  });
});
