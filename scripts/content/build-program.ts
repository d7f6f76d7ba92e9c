import type { DrawingCommand } from '@/types/drawing';
import type { OutputChunk } from '@/types/python';

/** A program that runs at build time, with a fixed clock and a seeded `random`. */
export interface BuildProgram {
  code: string;
  /** One answer a line. */
  stdin?: string;
  inputFiles?: Record<string, string>;
  argumentText?: string;
  setupCode?: string;
  testCode?: string;
}

export interface BuildProgramResult {
  /** The status and traceback of a program that did not complete. */
  error?: string;
  /** Includes the echoed answers. */
  chunks: OutputChunk[];
  commands: DrawingCommand[];
}

export function getStdout({ chunks }: BuildProgramResult): string {
  return chunks.map(({ stream, text }) => (stream === 'stdout' ? text : '')).join('');
}
