import { lessonSchema } from '@/scripts/content/schemas';

// Each builder returns a YAML document, or part of one, that satisfies every content rule.

export function createTextStep(overrides = {}) {
  return { id: 'intro', kind: 'text', title: 'Intro', body: 'Some text.', ...overrides };
}

export function createCodeStep(overrides = {}) {
  return {
    id: 'example',
    kind: 'code',
    title: 'Example',
    body: 'Run it.',
    code: 'print(1)\n',
    expectedOutput: '1\n',
    ...overrides,
  };
}

export function createQuiz(overrides = {}) {
  return {
    id: 'quiz',
    kind: 'quiz',
    title: 'Quiz',
    code: 'print(1)\n',
    isOutputPrediction: true,
    choices: ['1', '2', '3'],
    correctIndex: 0,
    explanation: 'It prints one.',
    choiceExplanations: ['', 'Not two.', 'Not three.'],
    ...overrides,
  };
}

export function createExercise(overrides = {}) {
  return {
    id: 'echo',
    kind: 'exercise',
    title: 'Echo',
    body: 'Print the answer.',
    starterCode: '',
    solution: 'print(input())\n',
    incorrectSolutions: ['print("a")\n'],
    tests: [
      { stdin: 'a', expectedStdout: 'a' },
      { stdin: 'b', expectedStdout: 'b' },
      { stdin: 'c', expectedStdout: 'c', hidden: true },
    ],
    hints: ['Idea.', 'Tool.', 'Line.'],
    ...overrides,
  };
}

export function createCard(overrides = {}) {
  return { id: 'card', stepId: 'intro', front: 'Front?', back: 'Back.', ...overrides };
}

export function createLesson(overrides = {}) {
  return {
    id: 'first',
    title: 'First',
    xp: 10,
    introducedConcepts: ['builtin:print', 'builtin:input'],
    steps: [
      createTextStep(),
      createCodeStep(),
      createQuiz(),
      createQuiz({ id: 'second-quiz' }),
      createExercise(),
      createExercise({ id: 'second-echo' }),
    ],
    cards: ['a', 'b', 'c'].map((id) => createCard({ id })),
    ...overrides,
  };
}

export function createCourse(lessonIds = ['first'], overrides = {}) {
  return {
    id: 'basics',
    order: 1,
    title: 'Basics',
    topics: 'Topics',
    summary: 'Summary.',
    modules: [{ id: 'start', title: 'Start', lessons: lessonIds }],
    ...overrides,
  };
}

export function createExample(overrides = {}) {
  return {
    id: 'dice',
    theme: 'games',
    title: 'Dice',
    summary: 'Roll.',
    code: 'print(6)',
    ...overrides,
  };
}

/** Returns the lesson as `readContent` would. */
export function parseLesson(overrides = {}, courseId = 'basics') {
  const lesson = lessonSchema.parse(createLesson(overrides));
  return { ...lesson, filePath: `${lesson.id}.yaml`, courseId, moduleId: 'start' };
}

export function createContentFiles(overrides = {}) {
  return { lessons: [], examples: [], drills: [], challenges: [], reference: [], ...overrides };
}
