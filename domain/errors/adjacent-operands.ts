import type { ErrorContext } from './error-context';
import { isOperand, isOperandEnd, type ProgramToken } from './scan-program';

type TokenPair = [left: ProgramToken, right: ProgramToken];

export function isAdjacentOperand(token: ProgramToken): boolean {
  const isConcatenation = token.kind === 'string' && token.previous?.kind === 'string';
  return isOperand(token) && isOperandEnd(token.previous) && !isConcatenation;
}

/** Finds the first two values with no comma or operator between them. */
export function findAdjacentOperands({ tokens }: ErrorContext): TokenPair | [] {
  const right = tokens.find(isAdjacentOperand);
  return right?.previous ? [right.previous, right] : [];
}
