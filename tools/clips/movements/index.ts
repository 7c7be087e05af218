import { ARM_MOVEMENTS } from './arm';
import { CARDIO_MOVEMENTS } from './cardio';
import { CHEST_PRESS_MOVEMENTS } from './chestPress';
import { HINGE_MOVEMENTS } from './hinge';
import { HIP_EXTENSION_MOVEMENTS } from './hipExtension';
import { LEG_ISOLATION_MOVEMENTS } from './legIsolation';
import { LUNGE_MOVEMENTS } from './lunge';
import type { Movements } from './movement';
import { PUSH_UP_MOVEMENTS } from './pushUp';
import { ROW_MOVEMENTS } from './row';
import { SHOULDER_MOVEMENTS } from './shoulder';
import { SQUAT_MOVEMENTS } from './squat';
import { TRUNK_MOVEMENTS } from './trunk';
import { VERTICAL_PULL_MOVEMENTS } from './verticalPull';

export const MOVEMENTS: Movements = {
  ...ARM_MOVEMENTS,
  ...CARDIO_MOVEMENTS,
  ...CHEST_PRESS_MOVEMENTS,
  ...HINGE_MOVEMENTS,
  ...HIP_EXTENSION_MOVEMENTS,
  ...LEG_ISOLATION_MOVEMENTS,
  ...LUNGE_MOVEMENTS,
  ...PUSH_UP_MOVEMENTS,
  ...ROW_MOVEMENTS,
  ...SHOULDER_MOVEMENTS,
  ...SQUAT_MOVEMENTS,
  ...TRUNK_MOVEMENTS,
  ...VERTICAL_PULL_MOVEMENTS,
};
