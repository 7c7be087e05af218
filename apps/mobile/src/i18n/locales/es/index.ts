import { account } from './account';
import { adjustments } from './adjustments';
import { auth } from './auth';
import { checkIn } from './checkIn';
import { coach } from './coach';
import { common } from './common';
import { eatingOut } from './eatingOut';
import { evidence } from './evidence';
import { goal } from './goal';
import { habits } from './habits';
import { health } from './health';
import { library } from './library';
import { nutrition } from './nutrition';
import { onboarding } from './onboarding';
import { plan } from './plan';
import { player } from './player';
import { progress } from './progress';
import { reminders } from './reminders';
import { review } from './review';
import { scanner } from './scanner';
import { settings } from './settings';
import { today } from './today';
import { training } from './training';

export const es = {
  account,
  adjustments,
  auth,
  checkIn,
  coach,
  common,
  eatingOut,
  evidence,
  goal,
  habits,
  health,
  library,
  nutrition,
  onboarding,
  plan,
  player,
  progress,
  reminders,
  review,
  scanner,
  settings,
  today,
  training,
};
