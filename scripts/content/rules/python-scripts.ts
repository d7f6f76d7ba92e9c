// Calls the scripts in scripts/content/python/ on the shipped interpreter.
import { z } from 'zod';

import { splitStdin } from '@/domain/grading/run-options';
import { readScript } from '@/scripts/content/read-script';
import type { CodeQuery, PythonRunner } from '@/types/python';

import { describeStatus, type Program } from './run-program';

export interface Mutant {
  /** The one-based line at which the edit starts. */
  line: number;
  /** The whole edited program. */
  code: string;
}

async function runScript(
  runner: PythonRunner,
  fileName: string,
  moduleFileNames: string[],
  request: unknown,
): Promise<unknown> {
  const modules = Object.fromEntries(moduleFileNames.map((name) => [name, readScript(name)]));
  const inputFiles = { ...modules, 'request.json': JSON.stringify(request) };
  const result = await runner.run(readScript(fileName), [], { inputFiles });
  if (result.status !== 'completed') throw new Error(`${fileName} ${describeStatus(result)}`);
  return JSON.parse(result.stdout);
}

/** Returns the sorted concept names that each query's code uses; none if it does not parse. */
export async function findConcepts(
  runner: PythonRunner,
  queries: CodeQuery[],
): Promise<string[][]> {
  const analyses = await runner.analyzeCode(queries);
  if (!analyses) throw new Error(`analyzeCode did not complete for ${queries.length} queries`);
  return analyses.map(({ concepts }) => concepts);
}

/** Returns those of `concepts` that `findConcepts` can never report. */
export async function findUnknownConcepts(
  runner: PythonRunner,
  concepts: string[],
): Promise<string[]> {
  const response = await runScript(runner, 'find_unknown_concepts.py', [], concepts);
  return z.array(z.string()).parse(response);
}

/** Returns the console text of each program, or null for one that raises or loops endlessly. */
export async function runPrograms(
  runner: PythonRunner,
  programs: string[],
  { stdin, inputFiles = {} }: Omit<Program, 'code'>,
): Promise<(string | null)[]> {
  const request = { programs, stdinLines: splitStdin(stdin), inputFiles };
  const response = await runScript(runner, 'run_programs.py', ['iteration_limit.py'], request);
  return z.array(z.string().nullable()).parse(response);
}

/** Returns no mutant for `code` that does not parse. */
export async function listMutants(runner: PythonRunner, code: string): Promise<Mutant[]> {
  const response = await runScript(runner, 'list_mutants.py', [], code);
  return z.array(z.object({ line: z.int(), code: z.string() })).parse(response);
}

/** For each query, the object or the keyword parameters that do not exist. */
export async function findUnknownNames(
  runner: PythonRunner,
  queries: { qualifiedName: string; keywords: string[]; exampleCode: string }[],
): Promise<string[][]> {
  const response = await runScript(runner, 'find_unknown_names.py', [], queries);
  return z.array(z.array(z.string())).parse(response);
}
