import minBy from 'lodash/minBy';
import orderBy from 'lodash/orderBy';

import { getModuleLessons } from '@/domain/curriculum';
import type { ChallengeOutline, CourseModule, CurriculumOutline } from '@/types/content';
import type { LearnerData } from '@/types/learner';

const RECENT_ANSWER_COUNT = 10;
const MIN_ANSWER_COUNT = 5;
/** The share of correct answers from which levels 2, 3 and 4 start. */
const LEVEL_THRESHOLDS = [0.4, 0.7, 0.9];

export const MAX_SKILL_LEVEL = LEVEL_THRESHOLDS.length + 1;

export interface Skill extends CourseModule {
  /** Recent answers and solved challenges. */
  answerCount: number;
  correctCount: number;
  /** From 1 to MAX_SKILL_LEVEL, or 0 when there are too few answers. */
  level: number;
}

function calculateLevel(correctCount: number, answerCount: number): number {
  if (answerCount < MIN_ANSWER_COUNT) return 0;
  return 1 + LEVEL_THRESHOLDS.filter((threshold) => correctCount / answerCount >= threshold).length;
}

/** A solved challenge is one more correct answer in the module of each lesson that it relies on. */
export function listSkills(
  curriculum: CurriculumOutline,
  answers: LearnerData['answers'],
  solvedChallenges: ChallengeOutline[],
): Skill[] {
  return curriculum.modules.map((courseModule) => {
    const lessonIds = getModuleLessons(curriculum, courseModule.id).map(({ id }) => id);
    const records = lessonIds.flatMap((lessonId) => Object.values(answers[lessonId] ?? {}));
    const recentRecords = orderBy(records, 'answeredAt', 'desc').slice(0, RECENT_ANSWER_COUNT);
    const challengeCount = solvedChallenges.filter((challenge) =>
      challenge.lessonIds.some((lessonId) => lessonIds.includes(lessonId)),
    ).length;
    const answerCount = recentRecords.length + challengeCount;
    const correctCount = recentRecords.filter((record) => record.isCorrect).length + challengeCount;
    return {
      ...courseModule,
      answerCount,
      correctCount,
      level: calculateLevel(correctCount, answerCount),
    };
  });
}

/** The rated skill with the lowest share of correct answers, unless it is at the top level. */
export function findWeakestSkill(skills: Skill[]): Skill | undefined {
  const candidates = skills.filter(({ level }) => level > 0 && level < MAX_SKILL_LEVEL);
  return minBy(candidates, ({ correctCount, answerCount }) => correctCount / answerCount);
}
