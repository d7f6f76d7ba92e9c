import type { ErrorContext, Operand } from './error-context';
import { splitItems } from './expressions';
import type { ErrorRule, RuleResult } from './rule';
import { describeExpression, isNumericText } from './values';

export interface Operation {
  operator: string;
  operands: [Operand, Operand];
}

export const TEXT_TYPE = /^str$/;
export const NUMBER_TYPE = /^(?:int|float|bool)$/;
export const SCALAR_TYPE = /^(?:str|int|float|bool)$/;
export const ANY_TYPE = /./;
const SEQUENCE_TYPE = /^(?:str|list|tuple|bytes|deque)$/;
const UNKNOWN_OPERAND: Operand = { text: '', typeName: '' };

/** Each TypeError message about a binary operator, and its rewrite as "left operator right". */
const OPERATION_MESSAGES: [RegExp, string][] = [
  [/^unsupported operand type\(s\) for ([^\s=:]+)[^:]*: '(.+)' and '(.+?)'.*/, '$2 $1 $3'],
  [/^'(\S+)' not supported between instances of '(.+)' and '(.+)'/, '$2 $1 $3'],
  [/^can only concatenate (\w+) \(not "(.+)"\).*/, '$1 + $2'],
  [/^can't multiply sequence by non-int of type '(.+)'/, 'sequence * $1'],
];

/** The message about `*` names only the type of the operand that is not the sequence. */
function getProductTypes([left, right]: [Operand, Operand], countType: string): [string, string] {
  const isLeftSequence = left.typeName
    ? SEQUENCE_TYPE.test(left.typeName)
    : right.typeName === '' || right.typeName === countType;
  return isLeftSequence
    ? [left.typeName || 'str', countType]
    : [countType, right.typeName || 'str'];
}

/** In `hours * 60 + 1`, the operand at fault is the unconverted `hours`, which `*` only repeated. */
function createOperand(context: ErrorContext, text: string, typeName: string): Operand {
  const unconvertedFactor = splitItems(text.replace(/^\((.*)\)$/, '$1'), '*').find(
    (factor) => /^\w/.test(factor) && isNumericText(context, factor),
  );
  return { text: unconvertedFactor ?? text, typeName };
}

/** Reads the operator and the operands of a TypeError about a binary operation. */
export function parseOperation(context: ErrorContext): Operation | undefined {
  const { message } = context.error;
  const entry = OPERATION_MESSAGES.find(([pattern]) => pattern.test(message));
  if (!entry) return undefined;
  const [firstType = '', operator = '', secondType = ''] = message.replace(...entry).split(' ');
  // An operation inside a call, such as `sum(items)`, has no operands in the source.
  const isHidden = context.callee !== '' && !/^(?:pow|divmod)$/.test(context.callee);
  const [left = UNKNOWN_OPERAND, right = UNKNOWN_OPERAND] = isHidden ? [] : context.operands;
  const [leftType, rightType] =
    firstType === 'sequence' ? getProductTypes([left, right], secondType) : [firstType, secondType];
  return {
    operator,
    operands: [
      createOperand(context, left.text, leftType),
      createOperand(context, right.text, rightType),
    ],
  };
}

/** Applies `explain` when one operand's type matches `typePattern` and the other's `otherPattern`. */
export function matchOperands(
  typePattern: RegExp,
  otherPattern: RegExp,
  explain: (context: ErrorContext, first: Operand, other: Operand, operator: string) => RuleResult,
): ErrorRule['explain'] {
  const isMatch = (first: Operand, other: Operand): boolean =>
    typePattern.test(first.typeName) && otherPattern.test(other.typeName);
  return (context) => {
    const operation = parseOperation(context);
    if (!operation?.operands.every(({ text }) => text)) return null;
    const [left, right] = operation.operands;
    if (isMatch(left, right)) return explain(context, left, right, operation.operator);
    return isMatch(right, left) && explain(context, right, left, operation.operator);
  };
}

/** Returns the operand of the type `typeName`, else the only one of unknown type, else ''. */
export function findOperand(context: ErrorContext, typeName: string): string {
  const operands = parseOperation(context)?.operands ?? context.operands;
  const matches = operands.filter((operand) => operand.typeName === typeName.replace(/.*\./, ''));
  const unknowns = operands.filter((operand) => !operand.typeName);
  // These accept the type in their first argument, and refuse it in their last.
  const match = /(?:round|split|replace|open|print)$/.test(context.callee)
    ? matches.pop()
    : matches[0];
  return (match ?? (unknowns.length === 1 ? unknowns[0] : undefined))?.text ?? '';
}

export function describeOperand(context: ErrorContext, { text, typeName }: Operand): string {
  return describeExpression(context, text, typeName);
}

export function describeOperandOfType(context: ErrorContext, typeName: string): string {
  return describeExpression(context, findOperand(context, typeName), typeName);
}

export function describeCallee({ calleeName }: ErrorContext): string {
  return calleeName ? `\`${calleeName}()\`` : 'this';
}
