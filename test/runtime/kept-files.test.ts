import { loadLessonContent } from '@/services/curriculum';
import { setUpPython } from '@/test/support/real-python';

const python = setUpPython();

it.each([
  [
    'contact-book-commands',
    'book.json',
    ['add', 'Zoë', '555 0102'],
    ['find', 'zoë'],
    'Zoë: 5550102',
  ],
  ['inventory-commands', 'shop.db', ['sell pen 2'], ['report'], 'pen 38'],
])(
  'the project of %s remembers its data once %s is kept',
  async (lessonId, path, firstAnswers, secondAnswers, expectedLine) => {
    const { solution, inputFiles } = loadLessonContent(lessonId).steps.find(
      (step) => step.snippetTitle,
    );
    const { outputFiles } = await python.runner.run(solution, [...firstAnswers, 'quit'], {
      inputFiles,
    });
    const { base64 } = outputFiles.find((file) => file.path === path);
    const { stdout } = await python.runner.run(solution, [...secondAnswers, 'quit'], {
      inputFiles: { [path]: { base64 } },
    });
    expect(stdout.split('\n')).toContain(expectedLine);
  },
);
