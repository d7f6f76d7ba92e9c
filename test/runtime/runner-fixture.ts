import { setUpPython } from '@/test/support/real-python';

/** `setUpPython` with shorthands for running programs. */
export function setUpRunner(launchOptions = {}) {
  const fixture = setUpPython(launchOptions);
  const getRunner = () => fixture.runner;

  const runCode = (code, { stdin = [], ...options } = {}) => getRunner().run(code, stdin, options);

  /** Each answer is a line, or a function of the text shown so far. EOF follows the last one. */
  async function runWithAnswers(code, answers, options = {}) {
    const remainingAnswers = [...answers];
    const chunks = [];
    const inputRequests = [];
    const commandBatches = [];
    const getShownText = () => chunks.map((chunk) => chunk.text).join('');

    async function onEvent(event) {
      if (event.type === 'output') {
        chunks.push(...event.chunks);
      } else if (event.type === 'drawing') {
        commandBatches.push(event.commands);
      } else {
        inputRequests.push(event);
        const answer = remainingAnswers.shift() ?? null;
        getRunner().submitInput(
          typeof answer === 'function' ? await answer(getShownText()) : answer,
        );
      }
    }

    const result = await runCode(code, { ...options, isInteractive: true, onEvent });
    return {
      ...result,
      chunks,
      inputRequests,
      commands: commandBatches.flat(),
      shownText: getShownText(),
    };
  }

  return { getRunner, runCode, runWithAnswers, setTimeouts: fixture.setTimeouts };
}

/** A template tag for Python source: keeps backslashes and removes the first line's indentation. */
export function python(strings, ...values) {
  const lines = String.raw(strings, ...values)
    .trimEnd()
    .split('\n')
    .slice(1);
  const indentWidth = lines[0].search(/\S/);
  return lines.map((line) => `${line.slice(indentWidth)}\n`).join('');
}
