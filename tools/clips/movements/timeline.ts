import type { Movement } from './movement';

interface Timeline {
  /** The progress of each distinct frame. */
  progresses: number[];
  /** Indices into `progresses`, in playback order. */
  frameOrder: number[];
}

const DEFAULT_DURATION = 2.4;
/** Players can stall briefly when a clip restarts, so a short repetition is repeated within the clip. */
const MIN_CLIP_DURATION = 2;

export function createTimeline(
  { duration = DEFAULT_DURATION, isCyclic }: Pick<Movement, 'duration' | 'isCyclic'>,
  frameRate: number,
): Timeline {
  const halfFrameCount = Math.round((duration * frameRate) / 2);
  const frameCount = 2 * halfFrameCount;
  const indices = [...Array(frameCount * Math.ceil(MIN_CLIP_DURATION / duration)).keys()].map(
    (index) => index % frameCount,
  );
  if (isCyclic)
    return { progresses: indices.slice(0, frameCount).map((index) => index / frameCount), frameOrder: indices };
  return {
    progresses: indices
      .slice(0, halfFrameCount + 1)
      .map((index) => (1 - Math.cos((Math.PI * index) / halfFrameCount)) / 2),
    frameOrder: indices.map((index) => Math.min(index, frameCount - index)),
  };
}
