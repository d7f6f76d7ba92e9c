import { LEVEL_XP_FACTOR } from '@/constants/rewards';

export interface LevelProgress {
  level: number;
  remainingXp: number;
  /** Share of the way from this level to the next. */
  fraction: number;
}

function getRequiredXp(level: number): number {
  return LEVEL_XP_FACTOR * level * (level - 1);
}

export function calculateLevelProgress(totalXp: number): LevelProgress {
  let level = 1;
  while (getRequiredXp(level + 1) <= totalXp) level += 1;
  const startXp = getRequiredXp(level);
  const endXp = getRequiredXp(level + 1);
  return { level, remainingXp: endXp - totalXp, fraction: (totalXp - startXp) / (endXp - startXp) };
}
