import truncate from 'lodash/truncate';

import { splitStdin } from '@/domain/grading/run-options';
import { trimOutput } from '@/domain/grading/trim-output';
import { parseArguments } from '@/domain/playground/parse-arguments';
import type { InputFiles, PythonRunner, RunResult } from '@/types/python';

const MAX_QUOTED_LENGTH = 1_000;

export const FINISHED_STATUSES = ['completed', 'error'];

export interface Program {
  code: string;
  stdin?: string;
  inputFiles?: InputFiles;
  argumentText?: string;
}

/** `transcript` is the console text: output, prompts and echoed answers, without a traceback. */
export async function runProgram(
  runner: PythonRunner,
  { code, stdin, inputFiles, argumentText = '' }: Program,
): Promise<RunResult & { transcript: string }> {
  let transcript = '';
  const result = await runner.run(code, splitStdin(stdin), {
    inputFiles,
    commandLineArguments: parseArguments(argumentText) ?? [],
    onEvent: (event) => {
      if (event.type === 'output') transcript += event.chunks.map(({ text }) => text).join('');
    },
  });
  return { ...result, transcript };
}

export function getLastTracebackLine({ traceback }: RunResult): string {
  return traceback?.trimEnd().split('\n').at(-1) ?? '';
}

export function describeStatus(result: RunResult): string {
  return [`ended with status "${result.status}"`, getLastTracebackLine(result)]
    .filter(Boolean)
    .join(': ');
}

export function compareOutput(fieldName: string, expected: string, actual: string): string[] {
  if (trimOutput(expected) === trimOutput(actual)) return [];
  const [quotedExpected, quotedActual] = [expected, actual].map((output) =>
    JSON.stringify(truncate(trimOutput(output), { length: MAX_QUOTED_LENGTH })),
  );
  return [`${fieldName} is ${quotedExpected}, but the program gave ${quotedActual}`];
}
