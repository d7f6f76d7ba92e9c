import type { TraceStep } from '@/types/python';

/** Replaces the names that Python gives to anonymous functions. */
export function formatFunctionName(functionName: string): string {
  return functionName.replace('<lambda>', 'lambda').replace('<genexpr>', 'generator');
}

export function describeStep({ event, line: lineNumber, frames, resultText }: TraceStep): string {
  const frame = frames[frames.length - 1];
  const name = formatFunctionName(frame?.functionName ?? '');
  const line = frame?.modulePath ? `${lineNumber} of ${frame.modulePath}` : lineNumber;
  switch (event) {
    case 'line':
      return frame?.isClassBody
        ? `Defining class ${name}: line ${line} is next`
        : `Line ${line} is about to run`;
    case 'return':
      return frame?.generatorId && resultText === 'None'
        ? `${name} has finished`
        : `${name} returns ${resultText}`;
    case 'yield':
      return `${name} yields ${resultText}`;
    case 'await':
      return `${name} waits on line ${line}`;
    case 'exception':
      return `Line ${line} raised ${resultText}`;
    case 'end':
      return 'The program has ended';
  }
}
