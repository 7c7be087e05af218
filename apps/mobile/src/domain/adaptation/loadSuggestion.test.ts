import { getExercise } from '@/catalog/exercises';

import { suggestLoad } from './loadSuggestion';

const kg = (value) => ({ value, unit: 'kg' });
const lb = (value) => ({ value, unit: 'lb' });

/** Suggests a load after `reps` at `load` (one value, or one per set) for a slot of 3 × 8 with a range up to 12. */
function suggest(exerciseId, load, reps, { isPainful = false, ...slotOverrides } = {}) {
  const slot = { exerciseId, setCount: 3, measure: 'reps', target: 8, baseTarget: 8, maxTarget: 12, ...slotOverrides };
  const sets = reps.map((count, setIndex) => ({
    setIndex,
    [slot.measure === 'reps' ? 'reps' : 'durationSeconds']: count,
    load: Array.isArray(load) ? load[setIndex] : load,
  }));
  const { reason, after } = suggestLoad(getExercise(exerciseId), slot, sets, isPainful);
  return { reason, load: after.load, target: after.baseTarget + after.targetIncrease };
}

describe('barbell', () => {
  it.each([
    [kg(60), kg(61.5)],
    [kg(50), kg(51.5)],
    [lb(135), lb(137.5)],
    [lb(187), lb(192.5)],
  ])('raises %j to %j when every set hit its target', (load, expected) => {
    expect(suggest('back_squat', load, [8, 8, 8])).toEqual({ reason: 'raised', load: expected, target: 8 });
  });

  it('drops 5% when every set missed', () => {
    expect(suggest('back_squat', kg(60), [6, 6, 6])).toMatchObject({ reason: 'dropped', load: kg(57) });
  });

  it.each([
    [[8, 8, 7], 'held_near_miss'],
    [[8, 8, 6], 'held_miss'],
    [[8, 8], 'held_incomplete'],
  ])('keeps the load after %j', (reps, reason) => {
    expect(suggest('back_squat', kg(60), reps)).toEqual({ reason, load: kg(60), target: 8 });
  });

  it('starts from the lowest load used, across units', () => {
    expect(suggest('back_squat', [kg(65), lb(140), kg(60)], [8, 8, 8]).load).toEqual(kg(61.5));
  });

  it('is not held back by a miss in an added set', () => {
    expect(suggest('back_squat', kg(60), [8, 8, 8, 4]).reason).toBe('raised');
  });

  it('uses the prescribed load for sets logged without one', () => {
    expect(suggest('back_squat', kg(0), [8, 8, 8], { load: kg(60) }).load).toEqual(kg(61.5));
  });

  it('adds a rep where rounding to 2.5 lb leaves the load unchanged', () => {
    expect(suggest('bench_press', lb(45), [8, 8, 8])).toEqual({ reason: 'target_raised', load: lb(45), target: 9 });
  });

  it('does not raise an exercise that stresses a painful area', () => {
    expect(suggest('back_squat', kg(60), [8, 8, 8], { isPainful: true })).toMatchObject({
      reason: 'held_pain',
      load: kg(60),
    });
  });

  it('stops at the largest load that the input accepts', () => {
    expect(suggest('deadlift', kg(495), [8, 8, 8]).load).toEqual(kg(500));
    expect(suggest('deadlift', kg(500), [12, 12, 12], { target: 12 }).reason).toBe('held_at_maximum');
  });
});

describe('dumbbells and machines', () => {
  it('adds one rep while the step is too large', () => {
    expect(suggest('dumbbell_curl', kg(12), [8, 8, 8])).toEqual({ reason: 'target_raised', load: kg(12), target: 9 });
  });

  it('takes the next step and resets the reps at the top of the range', () => {
    const actual = suggest('dumbbell_curl', kg(12), [12, 12, 12], { target: 12 });

    expect(actual).toEqual({ reason: 'raised', load: kg(14), target: 8 });
  });

  it('takes 65 lb to 75 lb on a machine with 10 lb steps', () => {
    expect(suggest('leg_extension', lb(65), [12, 12, 12], { target: 12 }).load).toEqual(lb(75));
  });

  it('drops by at least one step', () => {
    expect(suggest('dumbbell_curl', kg(12), [6, 6, 6]).load).toEqual(kg(10));
  });

  it('never drops to zero', () => {
    expect(suggest('dumbbell_curl', kg(2), [6, 6, 6])).toMatchObject({ reason: 'held_miss', load: kg(2) });
  });
});

describe('bodyweight', () => {
  it('adds a rep', () => {
    expect(suggest('push_up', undefined, [8, 8, 8])).toEqual({ reason: 'target_raised', load: undefined, target: 9 });
  });

  it('adds 5 seconds to a hold', () => {
    const slot = { measure: 'seconds', target: 30, baseTarget: 30, maxTarget: 60 };

    expect(suggest('plank', undefined, [30, 30, 30], slot).target).toBe(35);
  });

  it('suggests the harder variation at the top of the range', () => {
    expect(suggest('knee_push_up', undefined, [12, 12, 12], { target: 12 })).toMatchObject({
      reason: 'harder_variation',
      target: 12,
    });
  });

  it('takes back an earned rep when every set missed', () => {
    expect(suggest('push_up', undefined, [7, 7, 7], { target: 10 })).toMatchObject({ reason: 'dropped', target: 9 });
  });
});
