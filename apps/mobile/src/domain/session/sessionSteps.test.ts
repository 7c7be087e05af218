import { appendSwappedOutExercises, findNextOpenStepIndex, listSessionSteps } from './sessionSteps';

const prescription = {
  exercises: [
    { exerciseId: 'back_squat', setCount: 2 },
    { exerciseId: 'push_up', setCount: 1 },
    { exerciseId: 'plank', setCount: 1 },
  ],
};
const createSet = (exerciseId, setIndex, isWarmUp = false) => ({ exerciseId, setIndex, isWarmUp });

describe('listSessionSteps', () => {
  it('puts a logged set at its index and leaves the others open', () => {
    const set = createSet('back_squat', 1);

    expect(listSessionSteps(prescription, [set])[0].sets).toEqual([null, set]);
  });

  it('does not count a warm-up as a working set', () => {
    expect(listSessionSteps(prescription, [createSet('back_squat', 0, true)])[0].sets).toEqual([null, null]);
  });

  it('shows an added set that was logged on another phone', () => {
    expect(listSessionSteps(prescription, [createSet('back_squat', 3)])[0].sets).toHaveLength(4);
  });

  it('puts the run before the exercises', () => {
    const steps = listSessionSteps({ ...prescription, endurance: { exerciseId: 'running' } }, []);

    expect(steps[0].kind).toBe('endurance');
  });
});

describe('findNextOpenStepIndex', () => {
  it('passes over a finished exercise', () => {
    expect(findNextOpenStepIndex(listSessionSteps(prescription, [createSet('push_up', 0)]), 0)).toBe(2);
  });

  it('returns to an earlier exercise that was left open', () => {
    expect(findNextOpenStepIndex(listSessionSteps(prescription, []), 2)).toBe(0);
  });
});

describe('appendSwappedOutExercises', () => {
  it('appends each unprescribed exercise that has sets once', () => {
    const sets = [createSet('push_up', 0), createSet('leg_press', 0), createSet('leg_press', 1)];

    const actual = appendSwappedOutExercises(
      prescription,
      sets.map((set) => ({ ...set, reps: 8 })),
    );

    expect(actual.exercises.slice(3)).toMatchObject([{ exerciseId: 'leg_press', setCount: 2, target: 8 }]);
  });
});
