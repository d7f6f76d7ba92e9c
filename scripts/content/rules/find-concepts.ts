import fs from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { PythonRunner } from '@/types/python';

import { describeStatus } from './run-program';

export interface ConceptQuery {
  code: string;
  /** Paths of the input files beside the program, which can shadow standard modules. */
  filePaths: string[];
}

function readPythonFile(fileName: string): string {
  return fs.readFileSync(path.join(__dirname, '../python', fileName), 'utf8');
}

/** Returns the sorted concept names that each query's code uses; none if it does not parse. */
export async function findConcepts(
  runner: PythonRunner,
  queries: ConceptQuery[],
): Promise<string[][]> {
  const result = await runner.run(readPythonFile('find_concepts.py'), [], {
    inputFiles: {
      'name_concepts.py': readPythonFile('name_concepts.py'),
      'syntax_concepts.py': readPythonFile('syntax_concepts.py'),
      'queries.json': JSON.stringify(queries),
    },
  });
  if (result.status !== 'completed') throw new Error(`find_concepts.py ${describeStatus(result)}`);
  return z.array(z.array(z.string())).length(queries.length).parse(JSON.parse(result.stdout));
}
