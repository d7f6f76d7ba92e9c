// The worker's side of the contract with python-runtime/driver, installed as the package _snakelet.
import * as z from 'zod/mini';

import {
  packedFrameSchema,
  packedStepSchema,
  pythonErrorSchema,
  sourceModuleSchema,
  traceVariableSchema,
} from '@/python-runtime/protocol';
import { drawingCommandSchema } from '@/types/drawing';

export const WORKING_DIRECTORY = '/home/learner';
export const PROGRAM_FILE_NAME = 'main.py';
export const REQUEST_PATH = '/tmp/request.json';

// These are expressions, so that they bind no name in the program's namespace.
export const BOOT_COMMAND = '__import__("_snakelet").prepare_interpreter()';
export const RUN_COMMAND = '__import__("_snakelet").run_program()';
export const RUN_SHELL_ENTRY_COMMAND = '__import__("_snakelet").run_shell_entry()';
export const FLUSH_DRAWING_COMMAND = '__import__("_snakelet").flush_drawing()';
export const FLUSH_FILES_COMMAND = '__import__("_snakelet").flush_open_files()';
export const REPORT_INTERRUPTION_COMMAND = '__import__("_snakelet").report_interruption()';
export const REPORT_STACK_OVERFLOW_COMMAND = '__import__("_snakelet").report_stack_overflow()';

const driverMessageSchema = z.discriminatedUnion('type', [
  /** `input()` is about to write its prompt. A null `text` matches any write. */
  z.object({ type: z.literal('prompt'), text: z.nullable(z.string()) }),
  /** Each character of later answers is echoed as `mask`, which may be empty. Null ends this. */
  z.object({ type: z.literal('inputMask'), mask: z.nullable(z.string()) }),
  /** `startIndex` counts the execution's earlier commands. */
  z.object({
    type: z.literal('drawing'),
    startIndex: z.number(),
    commands: z.array(drawingCommandSchema),
  }),
  z.object({ type: z.literal('testStarted') }),
  z.object({
    type: z.literal('report'),
    traceback: z.nullable(z.string()),
    error: z.nullable(pythonErrorSchema),
  }),
  z.object({
    type: z.literal('step'),
    step: z.omit(packedStepSchema, { outputLength: true }),
    newVariables: z.array(traceVariableSchema),
    newFrames: z.array(packedFrameSchema),
    newModules: z.array(sourceModuleSchema),
  }),
  z.object({ type: z.literal('traceFailed') }),
  /** A shell entry ended without an abort. */
  z.object({ type: z.literal('entryFinished'), namespaceOutline: z.string() }),
]);

export type DriverMessage = z.infer<typeof driverMessageSchema>;

export function parseDriverMessage(json: string): DriverMessage {
  return driverMessageSchema.parse(JSON.parse(json));
}
