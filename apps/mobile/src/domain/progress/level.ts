export const XP_PER_SESSION = 50;
export const XP_PER_CHECK_IN = 10;
export const XP_PER_LEVEL = 500;

export interface LevelProgress {
  totalXp: number;
  level: number;
  /** The XP earned since `level` was reached. */
  levelXp: number;
}

/** Derives XP from record counts instead of storing it, so that two phones cannot award it twice. */
export function calculateLevel(sessionCount: number, checkInCount: number): LevelProgress {
  const totalXp = sessionCount * XP_PER_SESSION + checkInCount * XP_PER_CHECK_IN;
  return { totalXp, level: Math.floor(totalXp / XP_PER_LEVEL) + 1, levelXp: totalXp % XP_PER_LEVEL };
}
