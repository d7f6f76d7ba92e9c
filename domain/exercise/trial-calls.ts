import { getLineTokens, splitSourceLines } from '@/domain/syntax/source-lines';

import type { ProjectBase } from './project';

interface TopLevelCall {
  functionName: string;
  lineText: string;
  lineNumber: number;
}

const DEFINITION = /^(?:async )?(?:def|class) +([^\s(:]+)/;
const UNINDENTED_STATEMENT = /^[^\s#)\]}]/;

/** Lists the calls of `print`, `input` and the program's own functions outside every definition. */
function listTopLevelCalls(code: string): TopLevelCall[] {
  const functionNames = new Set(['print', 'input']);
  const calls: TopLevelCall[] = [];
  let definitionName: string | undefined;
  splitSourceLines(code).forEach((line, lineIndex) => {
    if (!line.startState && UNINDENTED_STATEMENT.test(line.text)) {
      definitionName = DEFINITION.exec(line.text)?.[1];
    }
    if (definitionName) {
      functionNames.add(definitionName);
      return;
    }
    getLineTokens(line).forEach(({ text }, index, tokens) => {
      if (functionNames.has(text) && tokens[index + 1]?.text === '(') {
        calls.push({ functionName: text, lineText: line.text, lineNumber: lineIndex + 1 });
      }
    });
  });
  return calls;
}

/** The line number in `code` of the first top-level call that the learner left in an earlier exercise. */
export function findTrialCallLine(code: string, base: ProjectBase): number | null {
  const referenceNames = listTopLevelCalls(base.referenceCode).map((call) => call.functionName);
  const earlierLines = base.learnerCode.split('\n');
  const trialCall = listTopLevelCalls(code).find(
    ({ functionName, lineText }) =>
      earlierLines.includes(lineText) && !referenceNames.includes(functionName),
  );
  return trialCall?.lineNumber ?? null;
}
