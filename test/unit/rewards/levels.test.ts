import * as fc from 'fast-check';

import { calculateLevelProgress } from '@/domain/rewards/levels';

it.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [299, 2],
  [300, 3],
  [4500, 10],
])('puts %i XP at level %i', (totalXp, expectedLevel) => {
  expect(calculateLevelProgress(totalXp).level).toBe(expectedLevel);
});

it('measures progress within the level', () => {
  expect(calculateLevelProgress(150)).toEqual({ level: 2, remainingXp: 150, fraction: 0.25 });
});

it('reaches the next level after exactly remainingXp', () => {
  const property = fc.property(fc.nat(1_000_000), (totalXp) => {
    const { level, remainingXp } = calculateLevelProgress(totalXp);
    expect(calculateLevelProgress(totalXp + remainingXp - 1).level).toBe(level);
    expect(calculateLevelProgress(totalXp + remainingXp)).toMatchObject({
      level: level + 1,
      fraction: 0,
    });
  });
  fc.assert(property, { seed: 2027 });
});
