import { createTimeline } from './timeline';

describe('createTimeline', () => {
  it('plays the frames of a repetition back in reverse without repeating either end', () => {
    expect(createTimeline({ duration: 2 }, 3).frameOrder).toEqual([0, 1, 2, 3, 2, 1]);
  });

  it('stops a cycle one frame before it restarts', () => {
    expect(createTimeline({ duration: 2, isCyclic: true }, 2).progresses).toEqual([0, 0.25, 0.5, 0.75]);
  });

  it('repeats a short repetition', () => {
    expect(createTimeline({ duration: 1, isCyclic: true }, 2).frameOrder).toEqual([0, 1, 0, 1]);
  });
});
