import type { BadgeCode } from '@/domain/progress/badges';
import { chartColors } from '@/theme';

/** Outlines in a 96 × 96 box. */
export const FRAME_PATHS = {
  hexagon: 'M48 6 85 27V69L48 90 11 69V27Z',
  circle: 'M48 7A41 41 0 1 0 48 89 41 41 0 1 0 48 7Z',
  shield: 'M48 6 84 17V48C84 68 68 83 48 90 28 83 12 68 12 48V17Z',
  octagon: 'M31 8H65L88 31V65L65 88H31L8 65V31Z',
} as const;

interface BadgeDrawing {
  frame: keyof typeof FRAME_PATHS;
  gradient: readonly [string, string];
  /** The symbol's solid parts, lines and translucent parts. */
  fillPath?: string;
  strokePath?: string;
  accentPath?: string;
}

const TRAINING = { frame: 'hexagon', gradient: [chartColors.base, chartColors.build] } as const;
const STREAK = { frame: 'circle', gradient: [chartColors.adjusted, chartColors.heart] } as const;
const STRENGTH = { frame: 'shield', gradient: [chartColors.build, chartColors.peak] } as const;
const ENDURANCE = { frame: 'shield', gradient: [chartColors.taper, chartColors.base] } as const;
const RECOVERY = { frame: 'octagon', gradient: [chartColors.peak, chartColors.heart] } as const;
const ROUTINE = { frame: 'circle', gradient: [chartColors.lime, chartColors.taper] } as const;

export const BADGE_DRAWINGS: Record<BadgeCode, BadgeDrawing> = {
  // A trail signpost.
  first_session: {
    ...TRAINING,
    fillPath: 'M32 30H60L68 37 60 44H32Z',
    accentPath: 'M62 48H36L29 54 36 60H62Z',
    strokePath: 'M47 25V70M38 70H56',
  },
  // A tent.
  sessions_10: {
    ...TRAINING,
    fillPath: 'M48 30 71 65H57L48 48 39 65H25Z',
    accentPath: 'M48 48 57 65H39Z',
    strokePath: 'M24 65H72M43 24 48 31 53 24',
  },
  // A compass needle.
  sessions_50: {
    ...TRAINING,
    fillPath: 'M59 37 53 53 43 43Z',
    accentPath: 'M37 59 43 43 53 53Z',
    strokePath: 'M48 26A22 22 0 1 0 48 70 22 22 0 1 0 48 26Z',
  },
  // A mountain range.
  sessions_100: {
    ...TRAINING,
    fillPath: 'M42 28 64 65H20ZM42 36 36 46 40 44 43 48 47 44Z',
    accentPath: 'M61 39 77 65H50Z M64 24A4.5 4.5 0 1 0 64 33 4.5 4.5 0 1 0 64 24Z',
  },
  // A flame.
  streak_7: {
    ...STREAK,
    fillPath:
      'M47 22C49 34 65 40 65 55A17 17 0 0 1 31 55C31 49 34 44 38 40 39 44 40 46 43 47 42 38 42 29 47 22ZM48 52C45 56 41 58 41 62A7 6 0 0 0 55 62C55 58 51 56 48 52Z',
  },
  // A campfire.
  streak_30: {
    ...STREAK,
    fillPath: 'M48 20C50 29 60 34 60 44A12 12 0 0 1 36 44C36 40 38 37 41 34 42 37 43 38 45 39 44 32 44 25 48 20Z',
    accentPath: 'M28 32 31 36 28 40 25 36ZM67 27 70 31 67 35 64 31Z',
    strokePath: 'M31 61 65 71M65 61 31 71',
  },
  // A logbook.
  check_ins_20: {
    ...RECOVERY,
    fillPath: 'M40 23H56V32H40Z',
    strokePath: 'M35 28H61A4 4 0 0 1 65 32V66A4 4 0 0 1 61 70H35A4 4 0 0 1 31 66V32A4 4 0 0 1 35 28ZM40 51 46 57 57 44',
  },
  // A star above rank stripes.
  level_5: {
    ...RECOVERY,
    fillPath: 'M48 20 52.5 30 63 31 55 38 57.5 49 48 43 38.5 49 41 38 33 31 43.5 30Z',
    strokePath: 'M34 55 48 62 62 55M34 65 48 72 62 65',
  },
  // A rising arrow above bars.
  personal_record: {
    ...STRENGTH,
    accentPath: 'M30 57H39V67H30ZM43.5 53H52.5V67H43.5ZM57 46H66V67H57Z',
    strokePath: 'M29 48 41 37 49 43 65 28M55 27H66V38',
  },
  // A kettlebell.
  lifted_10_tonnes: {
    ...STRENGTH,
    fillPath: 'M39 68A17 17 0 1 1 57 68Z',
    strokePath: 'M39 41 35 31A4 4 0 0 1 39 25H57A4 4 0 0 1 61 31L57 41',
  },
  // A loaded barbell.
  lifted_250_tonnes: {
    ...STRENGTH,
    fillPath: 'M32 30H39V62H32ZM57 30H64V62H57Z',
    accentPath: 'M24 36H30V56H24ZM66 36H72V56H66Z',
    strokePath: 'M21 46H75',
  },
  // A running shoe.
  run_marathon_distance: {
    ...ENDURANCE,
    fillPath: 'M27 33C31 38 38 38 41 31L56 45C64 47 71 48 71 56H27Z',
    strokePath: 'M28 62H69',
  },
  // A winding route.
  run_250_km: {
    ...ENDURANCE,
    fillPath:
      'M60 20A9 9 0 0 1 69 29C69 35 60 43 60 43S51 35 51 29A9 9 0 0 1 60 20ZM60 26A3 3 0 1 0 60 32 3 3 0 1 0 60 26Z',
    strokePath: 'M50 44H36A5.5 5.5 0 0 0 36 55H57A5.5 5.5 0 0 1 57 66H36',
  },
  // A lightning bolt.
  emergency_routine: { ...STREAK, fillPath: 'M54 22 32 53H46L42 74 65 42H51Z' },
  // A sunrise.
  morning_checks_5: {
    ...RECOVERY,
    fillPath: 'M34 55A14 14 0 0 1 62 55Z',
    strokePath: 'M48 27V33M28 35 32 39M68 35 64 39M24 60H72M36 68H60',
  },
  // A sprout.
  habit_completions_21: {
    ...ROUTINE,
    fillPath: 'M49 46C48 33 56 26 69 26 69 39 62 46 49 46ZM47 55C35 55 27 49 27 37 40 37 47 43 47 55Z',
    strokePath: 'M48 46V70M38 70H58',
  },
  // A steaming bowl.
  food_log_7_days: {
    ...ROUTINE,
    fillPath: 'M25 48H71C71 57 66 63 58 66V70H38V66C30 63 25 57 25 48Z',
    strokePath: 'M38 41C35 37 41 34 38 30M48 41C45 36 51 31 48 26M58 41C55 37 61 34 58 30',
  },
  // A flag on a summit.
  goal_completed: {
    frame: 'hexagon',
    gradient: [chartColors.adjusted, chartColors.peak],
    fillPath: 'M46 43 66 68H26ZM46 22H63L58 28 63 34H46Z',
    accentPath: 'M62 51 75 68H54Z',
    strokePath: 'M46 23V46',
  },
};
