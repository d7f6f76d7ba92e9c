import type { PackedTrace } from '@/python-runtime/protocol';
import type { ExecutionTrace } from '@/types/python';

/** Resolves the indexes in `trace`. Steps share the frame and variable objects that are equal. */
export function unpackTrace(trace: PackedTrace): ExecutionTrace {
  const frames = trace.frames.map(({ variableIndexes, ...frame }) => ({
    ...frame,
    variables: variableIndexes.flatMap((index) => trace.variables[index] ?? []),
  }));
  const steps = trace.steps.map(({ frameIndexes, ...step }) => ({
    ...step,
    frames: frameIndexes.flatMap((index) => frames[index] ?? []),
  }));
  return { steps, modules: trace.modules, isTruncated: trace.isTruncated };
}
