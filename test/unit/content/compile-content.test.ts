import fs from 'node:fs';

import { compileContent } from '@/scripts/content/compile-content';
import { prepareStarter } from '@/scripts/content/prepare-starter';
import { writeContent } from '@/scripts/content/write-content';
import { setUpContentDirectory } from '@/test/support/content-directory';
import {
  createCard,
  createCourse,
  createExample,
  createExercise,
  createQuiz,
  createTextStep,
  parseLesson,
} from '@/test/support/content-fixtures';
import { createFillGaps, parseChallenge, parseDrill } from '@/test/support/practice-fixtures';

function compileWithLesson(overrides) {
  return compileContent({
    courses: [{ ...createCourse(), filePath: 'course.yaml' }],
    lessons: [parseLesson(overrides)],
    examples: [createExample({ filePath: 'dice.yaml' })],
    reference: [],
    drills: [parseDrill([createFillGaps()])],
    challenges: [parseChallenge({ slowSolution: 'print(input())' })],
  });
}

function compileStep(step) {
  return compileWithLesson({ steps: [step] }).courseContents.basics.first.steps[0];
}

it('qualifies step and card ids with the lesson id in the outline', () => {
  const { outline } = compileWithLesson({ steps: [createTextStep()], cards: [createCard()] });
  expect(outline.lessons).toEqual([
    {
      id: 'first',
      courseId: 'basics',
      moduleId: 'start',
      order: 1,
      title: 'First',
      xp: 10,
      steps: [{ id: 'first/intro', kind: 'text' }],
      cardIds: ['first/card'],
      drillItemIds: ['first/item'],
    },
  ]);
});

it('links a card to its lesson and step', () => {
  expect(compileWithLesson().courseContents.basics.first.cards[0]).toMatchObject({
    lessonId: 'first',
    stepId: 'first/intro',
  });
});

it.each(['filePath', 'incorrectSolutions', 'introducedConcepts'])('does not ship %s', (name) => {
  expect(JSON.stringify(compileWithLesson())).not.toContain(name);
});

it('keeps the choices of an output prediction literal', () => {
  const quiz = compileStep(createQuiz({ choices: [' **a**\n`b`\n', '2', '3'] }));
  expect(quiz.choices[0]).toEqual([{ text: ' **a**\n`b`', style: 'code' }]);
});

it('parses the choices of any other quiz as Markdown', () => {
  const quiz = compileStep(createQuiz({ isOutputPrediction: false, choices: ['**a**', 'b', 'c'] }));
  expect(quiz.choices[0]).toEqual([{ text: 'a', style: 'bold' }]);
});

describe('contentVersion', () => {
  function getVersion(body) {
    return compileWithLesson({ steps: [createTextStep({ body })] }).outline.contentVersion;
  }

  it('is stable for equal content', () => {
    expect(getVersion('One.')).toBe(getVersion('One.'));
  });

  it('changes with the body of a step', () => {
    expect(getVersion('One.')).not.toBe(getVersion('Two.'));
  });
});

describe('search documents', () => {
  it('cover the lesson, its steps and its cards without hints, solutions or explanations', () => {
    const { searchDocuments } = compileWithLesson({
      steps: [createQuiz(), createExercise({ starterCode: 'if a:\n    b\n' })],
      cards: [createCard({ stepId: 'echo' })],
    });
    expect(searchDocuments.filter(({ target }) => target.type === 'step')).toMatchObject([
      { kind: 'lesson', target: { stepId: 'first/quiz' }, title: 'First', text: '' },
      { kind: 'quiz', target: { stepId: 'first/quiz' }, title: 'Quiz', text: '`print(1)`' },
      {
        kind: 'exercise',
        target: { stepId: 'first/echo' },
        title: 'Echo',
        text: 'Print the answer. `if a: b`',
      },
      { kind: 'card', target: { stepId: 'first/echo' }, title: 'Front?', text: 'Back.' },
    ]);
  });

  it('cover the title, topic and statement of a challenge, and nothing else', () => {
    const { searchDocuments } = compileWithLesson();
    expect(searchDocuments.filter(({ target }) => target.type === 'challenge')).toEqual([
      {
        kind: 'challenge',
        target: { type: 'challenge', challengeId: 'echo' },
        title: 'Echo',
        text: 'Text: Print the answer.',
      },
    ]);
  });

  it('omit starter code that contains an earlier solution', () => {
    const steps = [createExercise({ basedOn: 'earlier', starterCode: 'answer = 42' })];
    expect(compileWithLesson({ steps }).searchDocuments[1].text).toBe('Print the answer.');
  });
});

describe('prepareStarter', () => {
  it.each([
    ['empty starter code', '|'],
    ['a missing last line', 'if a:\n    b\n|'],
    ['an indented blank line', 'if a:\n    |\nc\n'],
    ['a comment', 'if a:\n    # Here|\nc\n'],
    ['a blank line under comments', 'if a:\n    # One\n    # Two\n    |\nc\n'],
    ['a line to fix', 'if a:\n    x\nc\n|'],
  ])('positions the caret for %s', (_, markedCode) => {
    const starterCode = markedCode.replace('|', '');
    expect(prepareStarter(starterCode, 'if a:\n    b\nc').caretOffset).toBe(
      markedCode.indexOf('|'),
    );
  });

  it('indents the blank line on which a block continues', () => {
    expect(prepareStarter('if a:\n    # Here\n', 'if a:\n    b\n')).toEqual({
      starterCode: 'if a:\n    # Here\n    ',
      caretOffset: 21,
    });
  });
});

describe('writeContent', () => {
  const { getPath } = setUpContentDirectory();

  it('writes one file per course and leaves no temporary file', () => {
    writeContent(compileWithLesson(), getPath('output'));
    expect(fs.readdirSync(getPath('output'), { recursive: true }).sort()).toEqual([
      'challenge-summaries.json',
      'challenges.json',
      'courses',
      'courses/basics.json',
      'drill-formats.json',
      'drills.json',
      'examples.json',
      'outline.json',
      'reference-summaries.json',
      'reference-words.json',
      'reference.json',
      'search-index.json',
      'search.json',
    ]);
  });

  it('escapes the characters of a record that are outside ASCII', () => {
    const courseContents = { basics: { first: { title: 'é🐍' } } };
    writeContent({ ...compileWithLesson(), courseContents }, getPath('output'));
    expect(JSON.parse(fs.readFileSync(getPath('output/courses/basics.json'), 'utf8'))).toEqual({
      first: '{"title":"\\u00e9\\ud83d\\udc0d"}',
    });
  });
});

it.each(['filePath', 'slowSolution', 'otherSolutions', 'incorrectSolutions'])(
  'omits %s from a compiled challenge',
  (fieldName) => {
    expect(compileWithLesson().challenges[0]).not.toHaveProperty(fieldName);
  },
);
