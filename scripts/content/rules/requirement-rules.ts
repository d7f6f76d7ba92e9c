import type { ExerciseSource } from '@/scripts/content/exercise-schemas';

const MIN_REQUIREMENT_COUNT = 3;
const MAX_REQUIREMENT_COUNT = 7;

function checkRequirementIds({ tests, requirements }: ExerciseSource): string[] {
  return tests.flatMap(({ requirementId }, index) => {
    if (requirementId === undefined) {
      return requirements ? `tests.${index} needs a requirementId` : [];
    }
    const isKnown = requirements?.some(({ id }) => id === requirementId);
    return isKnown ? [] : `Unknown requirementId "${requirementId}" in tests.${index}`;
  });
}

export function checkRequirements(step: ExerciseSource): string[] {
  const { requirements, tests, starterCode, snippetTitle } = step;
  const messages = checkRequirementIds(step);
  if (!requirements) return messages;

  if (requirements.length < MIN_REQUIREMENT_COUNT || requirements.length > MAX_REQUIREMENT_COUNT) {
    messages.push(
      `requirements has ${requirements.length} entries; expected ${MIN_REQUIREMENT_COUNT} to ${MAX_REQUIREMENT_COUNT}`,
    );
  }
  for (const { id } of requirements) {
    if (!tests.some(({ requirementId, hidden }) => requirementId === id && !hidden)) {
      messages.push(`Requirement "${id}" needs a visible case`);
    }
  }
  if (starterCode !== '') messages.push('An exercise with requirements needs an empty starterCode');
  if (!snippetTitle) messages.push('An exercise with requirements needs a snippetTitle');
  return messages;
}
