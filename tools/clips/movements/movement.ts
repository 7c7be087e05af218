import type { Part } from '../equipment/parts';
import type { ViewAngles } from '../render/camera';
import type { Pose } from '../rig/pose';
import type { SolvedPose } from '../rig/solvePose';
import type { Tween } from './tween';

export interface Movement {
  camera: ViewAngles;
  /** By default a movement eases from its first keyframe to its last and plays back in reverse. */
  isCyclic?: boolean;
  /** Seconds per repetition. Defaults to 2.4. */
  duration?: number;
  /** The progress that the thumbnail shows. Defaults to 0.85. */
  thumbnailProgress?: number;
  /** `progress` runs from 0 to 1. */
  pose: (tween: Tween, progress: number) => Pose;
  equipment?: (body: SolvedPose, progress: number) => Part[];
}

/** Movements by exercise id. */
export type Movements = Record<string, Movement>;
