// Injects single typing mistakes into the app's own programs, and counts the fixes that undo them.
import { createHash } from 'node:crypto';
import { parseArgs } from 'node:util';

import { explainError } from '@/domain/errors/explain-error';
import { applyLineEdit } from '@/domain/fixes/line-edit';
import { createRepairingRunner } from '@/domain/fixes/repairing-runner';
import { getCaseOptions, splitStdin } from '@/domain/grading/run-options';
import { launchHeadlessRunner } from '@/scripts/runtime/headless-runner';
import { curriculum, loadChallenge, loadLessonContent } from '@/services/curriculum';
import type { PythonRunner, RunOptions } from '@/types/python';

import { injectMistake, MISTAKE_NAMES } from './typing-mistakes';

const COMPARE_TREES = `import ast, sys
print(ast.dump(ast.parse(sys.argv[1])) == ast.dump(ast.parse(sys.argv[2])))`;

interface Program {
  code: string;
  stdin?: string;
  options: RunOptions;
}

type Outcome = 'restored' | 'wrong' | 'not offered';

const { values: settings } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    half: { type: 'string', default: '0' },
    count: { type: 'string', default: '60' },
    kind: { type: 'string', default: '' },
    verbose: { type: 'boolean' },
  },
});

function hashText(text: string): number {
  return createHash('sha256').update(text).digest().readUInt32BE();
}

/** Returns the examples and solutions whose id hashes to `settings.half`. */
function listPrograms(): Program[] {
  return [
    ...curriculum.lessons.flatMap(({ id }) => loadLessonContent(id).steps),
    ...curriculum.challenges.map(({ id }) => loadChallenge(id)),
  ]
    .filter(({ id }) => hashText(id) % 2 === Number(settings.half))
    .flatMap((step): Program[] => {
      if (step.kind === 'code' && !step.expectedError) {
        return [{ code: step.code, stdin: step.stdin, options: { inputFiles: step.inputFiles } }];
      }
      if (step.kind !== 'exercise' || !step.tests[0]) return [];
      const [testCase] = step.tests;
      return [
        { code: step.solution, stdin: testCase.stdin, options: getCaseOptions(step, testCase) },
      ];
    });
}

/** Returns null when `faultyCode` raises no error, so that there is no card. */
async function judgeFix(
  runner: PythonRunner,
  { code, stdin, options }: Program,
  faultyCode: string,
): Promise<Outcome | null> {
  const result = await createRepairingRunner(runner).run(faultyCode, splitStdin(stdin), options);
  if (result.status !== 'error') return null;
  const fix = result.repair?.fix;
  if (fix) {
    const commandLineArguments = [code, applyLineEdit(faultyCode, fix)];
    const { stdout } = await runner.run(COMPARE_TREES, [], { commandLineArguments });
    if (stdout === 'True\n') return 'restored';
  }
  const outcome = fix ? 'wrong' : 'not offered';
  if (settings.verbose) {
    const [lines, faultyLines] = [code.split('\n'), faultyCode.split('\n')];
    const index = lines.findIndex((line, lineIndex) => line !== faultyLines[lineIndex]);
    console.log(`${outcome}: ${explainError(result, faultyCode)?.title}`);
    console.log(`  meant |${lines[index]}\n  typed |${faultyLines[index]}`);
    if (fix) console.log(`  fixed |${fix.text}`);
  }
  return outcome;
}

async function measureMistake(runner: PythonRunner, mistakeName: string): Promise<Outcome[]> {
  let drawCount = 0;
  const pickItem = <Item>(items: ArrayLike<Item>): Item =>
    items[hashText(`${settings.seed} ${mistakeName} ${drawCount++}`) % items.length] as Item;
  const programs = listPrograms();
  const outcomes: Outcome[] = [];
  while (outcomes.length < Number(settings.count)) {
    const program = pickItem(programs);
    const faultyCode = injectMistake(program.code, mistakeName, pickItem);
    const outcome = faultyCode && (await judgeFix(runner, program, faultyCode));
    if (outcome) outcomes.push(outcome);
  }
  return outcomes;
}

function summarizeOutcomes(outcomes: Outcome[]): Record<string, string | number> {
  const offeredCount = outcomes.filter((outcome) => outcome !== 'not offered').length;
  const restoredCount = outcomes.filter((outcome) => outcome === 'restored').length;
  const formatShare = (count: number, total: number): string =>
    `${count} (${((100 * count) / total).toFixed(1)}%)`;
  return {
    mistakes: outcomes.length,
    offered: formatShare(offeredCount, outcomes.length),
    restored: formatShare(restoredCount, offeredCount),
  };
}

async function measureFixes(): Promise<void> {
  const { runner, close } = await launchHeadlessRunner();
  const rows: [name: string, outcomes: Outcome[]][] = [];
  try {
    for (const name of MISTAKE_NAMES.filter((item) => new RegExp(settings.kind).test(item))) {
      rows.push([name, await measureMistake(runner, name)]);
    }
  } finally {
    await close();
  }
  rows.push(['all', rows.flatMap(([, outcomes]) => outcomes)]);
  console.table(Object.fromEntries(rows.map(([name, row]) => [name, summarizeOutcomes(row)])));
}

measureFixes();
