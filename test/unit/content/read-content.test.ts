import { readContent } from '@/scripts/content/read-content';
import { setUpContentDirectory } from '@/test/support/content-directory';
import {
  createCourse,
  createExercise,
  createLesson,
  createTextStep,
} from '@/test/support/content-fixtures';

const { getPath, writeFile } = setUpContentDirectory();

function readLesson(overrides) {
  writeFile('courses/basics/first.yaml', createLesson(overrides));
  const { source, issues } = readContent(getPath());
  return { lesson: source.lessons[0], issues };
}

it('reads valid content without issues', () => {
  expect(readContent(getPath()).issues).toEqual([]);
});

it('orders lessons by course order, not by directory name', () => {
  writeFile('courses/advanced/course.yaml', createCourse(['a'], { id: 'advanced', order: 2 }));
  writeFile('courses/advanced/a.yaml', createLesson({ id: 'a' }));
  expect(readContent(getPath()).source.lessons.map(({ id }) => id)).toEqual(['first', 'a']);
});

it('keeps Markdown characters in a title literal', () => {
  const title = '__init__, *args and **kwargs';
  expect(readLesson({ title }).lesson.title).toBe('__init__, *args and **kwargs');
});

it('reports a listed lesson without a file', () => {
  writeFile('courses/basics/course.yaml', createCourse(['first', 'absent']));
  expect(readContent(getPath()).issues).toEqual([
    { filePath: getPath('courses/basics/absent.yaml'), message: 'File does not exist' },
  ]);
});

it('reports a file that the course does not list', () => {
  writeFile('courses/basics/extra.yaml', createLesson({ id: 'extra' }));
  expect(readContent(getPath()).issues).toEqual([
    {
      filePath: getPath('courses/basics/extra.yaml'),
      message: 'File is not listed in course.yaml',
    },
  ]);
});

it('reports invalid YAML with its line', () => {
  writeFile('courses/basics/first.yaml', 'id: first\ntitle: a: b\n');
  expect(readContent(getPath()).issues[0].message).toContain('at line 2');
});

it('reports an id that differs from the file name', () => {
  expect(readLesson({ id: 'other' }).issues).toMatchObject([
    { message: 'id is "other", but the file path requires "first"' },
  ]);
});

it.each([
  ['an unknown field', { hint: 'Typo.' }, 'step "echo"'],
  ['an id that is not kebab-case', { id: 'My_Step' }, 'step "My_Step", id'],
  ['two hints', { hints: ['One.', 'Two.'] }, 'step "echo", hints'],
  ['no incorrect solution', { incorrectSolutions: [] }, 'step "echo", incorrectSolutions'],
  ['a numeric output', { tests: [{ expectedStdout: 3 }] }, 'step "echo", tests.0.expectedStdout'],
  ['unsupported Markdown', { body: '# Heading' }, 'step "echo", body'],
])('locates %s', (_, overrides, location) => {
  expect(readLesson({ steps: [createExercise(overrides)] }).issues).toMatchObject([{ location }]);
});

describe('basedOn', () => {
  const extension = createExercise({
    id: 'extension',
    basedOn: 'echo',
    starterCode: '# Next\n',
    solution: 'print(2)\n',
    incorrectSolutions: ['print(3)\n'],
  });

  it('prepends the earlier solution to every program', () => {
    expect(readLesson({ steps: [createExercise(), extension] }).lesson.steps[1]).toMatchObject({
      starterCode: 'print(input())\n\n# Next\n',
      solution: 'print(input())\n\nprint(2)',
      incorrectSolutions: ['print(input())\n\nprint(3)'],
    });
  });

  it('follows a chain across lessons', () => {
    const steps = [createExercise({ basedOn: 'first/extension', solution: 'print(4)' })];
    writeFile('courses/basics/course.yaml', createCourse(['first', 'second']));
    writeFile('courses/basics/first.yaml', createLesson({ steps: [createExercise(), extension] }));
    writeFile('courses/basics/second.yaml', createLesson({ id: 'second', steps }));
    expect(readContent(getPath()).source.lessons[1].steps[0].solution).toBe(
      'print(input())\n\nprint(2)\n\nprint(4)',
    );
  });

  it.each([
    ['a later exercise', [extension, createExercise()]],
    ['a text step', [createTextStep({ id: 'echo' }), extension]],
  ])('rejects a reference to %s', (_, steps) => {
    expect(readLesson({ steps }).issues[0].message).toContain('"echo" is not an earlier exercise');
  });
});
