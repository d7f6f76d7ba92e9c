import { formatIssue } from '@/scripts/content/content-issue';
import { checkStaticRules } from '@/scripts/content/rules/static-rules';
import {
  createCard,
  createCodeStep,
  createContentFiles,
  createCourse,
  createExample,
  createExercise,
  createLesson,
  createQuiz,
  createTextStep,
  parseLesson,
} from '@/test/support/content-fixtures';
import { parseReferenceEntry } from '@/test/support/reference-fixtures';

const { steps, cards } = createLesson();
const [caseA, caseB, hiddenCase] = createExercise().tests;
const WIDE_LINE = 'x'.repeat(61);

function checkSource({ courses = [createCourse()], ...files }) {
  return checkStaticRules({
    courses: courses.map((course) => ({ ...course, filePath: `${course.id}/course.yaml` })),
    ...createContentFiles({ reference: [parseReferenceEntry({ stepId: undefined })], ...files }),
  }).map(formatIssue);
}

function checkAddedStep(step) {
  return checkSource({ lessons: [parseLesson({ steps: [...steps, { ...step, id: 'added' }] })] });
}

function replaceStep(id) {
  return steps.map((step) => (step.id === id ? createTextStep({ id }) : step));
}

it('accepts a valid lesson with a 60-column line', () => {
  expect(checkAddedStep(createCodeStep({ code: 'x'.repeat(60) }))).toEqual([]);
});

it.each([
  ['Lesson has 5 steps; expected 6 to 9', { steps: steps.filter(({ kind }) => kind !== 'code') }],
  [
    'Lesson has 10 steps; expected 6 to 9',
    { steps: [...steps, ...[...'abcd'].map((id) => createTextStep({ id }))] },
  ],
  ['Too few exercises: 1; the minimum is 2', { steps: replaceStep('echo') }],
  ['Too few quizzes: 1; the minimum is 2', { steps: replaceStep('quiz') }],
  ['Too few cards: 2; the minimum is 3', { cards: cards.slice(1) }],
  ['xp is 20; expected 10', { xp: 20 }],
  ['Duplicate step id "intro"', { steps: [...steps, createTextStep()] }],
  ['Duplicate card id "a"', { cards: [...cards, createCard({ id: 'a' })] }],
  ['Unknown stepId "gone" in card "card"', { cards: [...cards, createCard({ stepId: 'gone' })] }],
])('reports for a lesson: %s', (message, overrides) => {
  expect(checkSource({ lessons: [parseLesson(overrides)] })).toEqual([`first.yaml: ${message}`]);
});

it.each([
  ['code line 2 has 61 columns', createCodeStep({ code: `x\n${WIDE_LINE}` })],
  ['python fence line 1 has 61', createTextStep({ body: `~~~python\n${WIDE_LINE}\n~~~` })],
  ['starterCode line 1 has 61', createExercise({ starterCode: WIDE_LINE })],
  ['solution line 1 has 61', createExercise({ solution: WIDE_LINE })],
  ['tools.py line 1 has 61', createCodeStep({ inputFiles: { 'tools.py': WIDE_LINE } })],
  [
    'tests.0.testCode line 1 has 61',
    createExercise({ tests: [{ ...caseA, testCode: WIDE_LINE }, caseB, hiddenCase] }),
  ],
  ['body has 2 tips', createTextStep({ body: '> One\n\n> Two' })],
  ['Duplicate choice "2"', createQuiz({ choices: ['1', '2', '2'] })],
  ['correctIndex 3 is out of', createQuiz({ correctIndex: 3, choiceExplanations: [...'abc'] })],
  ['choiceExplanations needs one entry', createQuiz({ choiceExplanations: ['', 'b'] })],
  ['choiceExplanations needs one entry', createQuiz({ choiceExplanations: ['a', '', 'c'] })],
  ['isOutputPrediction requires code', createQuiz({ code: undefined })],
  ['tests needs 3 different', createExercise({ tests: [caseA, caseA, hiddenCase] })],
  ['tests needs a hidden', createExercise({ tests: [caseA, caseB, { expectedStdout: 'c' }] })],
  [
    'tests needs a visible',
    createExercise({
      tests: [caseA, caseB, hiddenCase].map((test) => ({ ...test, hidden: true })),
    }),
  ],
])('reports for a step: %s', (message, step) => {
  expect(checkAddedStep(step)).toEqual([
    expect.stringContaining(`first.yaml: step "added": ${message}`),
  ]);
});

it('accepts a single test case before input() is taught', () => {
  const lesson = parseLesson({ steps: [...steps, createExercise({ id: 'one', tests: [caseA] })] });
  const courses = [createCourse(['first', 'asking-with-input'])];
  expect(checkSource({ courses, lessons: [lesson] })).toEqual([]);
});

it('requires 20 XP for a checkpoint', () => {
  expect(checkSource({ lessons: [parseLesson({ id: 'basics-checkpoint' })] })).toEqual([
    'basics-checkpoint.yaml: xp is 10; expected 20',
  ]);
});

it('reports the ids and order that a second course repeats', () => {
  const courses = [createCourse(), createCourse(['first'], { id: 'other' })];
  expect(checkSource({ courses })).toEqual([
    'other/course.yaml: Duplicate course order 1',
    'other/course.yaml: Duplicate module id "start"',
    'other/course.yaml: Duplicate lesson id "first"',
  ]);
});

it('reports a wide line in a Playground example', () => {
  const examples = [createExample({ filePath: 'dice.yaml', code: WIDE_LINE })];
  expect(checkSource({ examples })).toEqual([
    'dice.yaml: code line 1 has 61 columns; the maximum is 60',
  ]);
});

it('reports an introduced concept that has no reference entry', () => {
  expect(checkSource({ lessons: [parseLesson({ introducedConcepts: ['builtin:len'] })] })).toEqual([
    'first.yaml: builtin:len has no reference entry',
  ]);
});

describe('projects', () => {
  it('holds a project lesson to its own rules', () => {
    const courses = [createCourse(['first'], { id: 'projects' })];
    expect(checkSource({ courses, lessons: [parseLesson({}, 'projects')] })).toEqual([
      'first.yaml: Step "second-echo" ends a project and needs a snippetTitle',
      'first.yaml: Too few exercises: 2; the minimum is 3',
      'first.yaml: xp is 10; expected 20',
    ]);
  });

  it.each([
    [{ basedOn: 'echo' }, 'has basedOn outside a project'],
    [
      { snippetTitle: 'Echo' },
      'has a snippetTitle, but has no requirements and does not end a project',
    ],
  ])('rejects %j in another course', (overrides, message) => {
    expect(checkAddedStep(createExercise(overrides))).toEqual([
      `first.yaml: Step "added" ${message}`,
    ]);
  });
});

describe('whole programs', () => {
  const tests = [
    { ...caseA, requirementId: 'a' },
    { ...caseB, requirementId: 'b' },
    { ...caseB, requirementId: 'c' },
    { ...hiddenCase, requirementId: 'c' },
  ];
  const requirements = { a: 'Echoes a.', b: 'Echoes b.', c: 'Echoes c.' };

  function checkProgram(overrides, id = 'echo-program') {
    const program = createExercise({ snippetTitle: 'Echo', requirements, tests, ...overrides });
    const texts = ['intro', 'b', 'c', 'd'].map((id) => createTextStep({ id }));
    const lesson = { id, xp: 20, steps: [...texts, createQuiz(), program], cards: cards.slice(1) };
    return checkSource({ lessons: [parseLesson(lesson)] });
  }

  it('accepts a lesson with one quiz, two cards and the program', () => {
    expect(checkProgram({})).toEqual([]);
  });

  it.each([
    ['tests.4 needs a requirementId', { tests: [...tests, caseA] }],
    ['Unknown requirementId "d"', { tests: [...tests, { ...caseA, requirementId: 'd' }] }],
    ['Requirement "c" needs a visible case', { tests: tests.toSpliced(2, 1) }],
    ['has 1 entries; expected 3 to 7', { requirements: { c: 'Echoes.' }, tests: tests.slice(2) }],
    ['needs an empty starterCode', { starterCode: 'x = 1' }],
    ['needs a snippetTitle', { snippetTitle: undefined }],
  ])('reports: %s', (message, overrides) => {
    expect(checkProgram(overrides)).toContainEqual(expect.stringContaining(message));
  });

  it('requires a lesson id that ends in -program', () => {
    expect(checkProgram({}, 'echo')).toEqual([
      'echo.yaml: Step "echo" has requirements, so it must end a "-program" lesson',
    ]);
  });
});

describe('answer bias', () => {
  function checkQuizzes([correctChoice, ...distractors], overrides = {}) {
    const quizzes = Array.from({ length: 16 }, (_, index) => {
      const { correctIndex = index % 4 } = overrides;
      const choices = distractors.toSpliced(correctIndex, 0, correctChoice);
      return createQuiz({ id: `quiz-${index}`, choices, correctIndex, ...overrides });
    });
    const issues = checkSource({ lessons: [parseLesson({ steps: quizzes })] });
    return issues.filter((issue) => issue.includes('Picking'));
  }

  it('accepts evenly spread answers of equal length', () => {
    expect(checkQuizzes(['aa', 'bb', 'cc', 'dd'])).toEqual([]);
  });

  it.each([
    ['the choice at index 1', ['aa', 'bb', 'cc', 'dd'], { correctIndex: 1 }],
    ['the longest choice', ['aaa', 'bb', 'cc', 'dd'], {}],
    ['the shortest choice', ['a', 'bb', 'cc', 'dd'], {}],
    ['the choice most like the others', ['abc', 'xbc', 'ayc', 'abz'], {}],
  ])('reports that %s wins, for the course and for the curriculum', (name, choices, overrides) => {
    expect(checkQuizzes(choices, overrides)).toEqual([
      expect.stringContaining(`basics/course.yaml: Picking ${name} scores 100.0% on 16 quizzes`),
      expect.stringContaining('It wins first/quiz-0, first/quiz-1,'),
    ]);
  });

  it('holds the longest of prose choices to 33%', () => {
    expect(checkQuizzes(['aaa', 'bb', 'cc', 'dd'], { isOutputPrediction: false })).toContainEqual(
      expect.stringContaining(
        'longest prose choice scores 100.0% on 16 quizzes; expected under 33%',
      ),
    );
  });
});
