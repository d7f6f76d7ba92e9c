import type { ErrorContext } from './error-context';
import { captureGroups, splitItems, splitOperands } from './expressions';
import type { ErrorRule, RuleResult } from './rule';
import { describeExpression, getTypeName, isNumericText } from './values';

export interface Operand {
  /** Empty when the source does not show it. */
  text: string;
  typeName: string;
}

export interface Operation {
  operator: string;
  operands: [Operand, Operand];
}

export const TEXT_TYPE = /^str$/;
export const NUMBER_TYPE = /^(?:int|float|bool)$/;

/** Each TypeError message about a binary operator, and its rewrite as "left operator right". */
const OPERATION_MESSAGES: [RegExp, string][] = [
  [/^unsupported operand type\(s\) for ([^\s=:]+)[^:]*: '(.+)' and '(.+?)'.*/, '$2 $1 $3'],
  [/^'(\S+)' not supported between instances of '(.+)' and '(.+)'/, '$2 $1 $3'],
  [/^can only concatenate (\w+) \(not "(.+)"\).*/, '$1 + $2'],
  [/^can't multiply sequence by non-int of type '(.+)'/, 'sequence * $1'],
];

function splitComparison(text: string, operator: string): [string, string] {
  const [left, right] = splitOperands(text, operator);
  // In a chain such as `1 <= x <= 5`, the first comparison is taken as the failing one.
  const [first, second] = captureGroups(left, /^([\w.]+) *[<>]=? *(.+)$/);
  return first ? [first, second] : [left, right.replace(/ *[<>].*/, '')];
}

/** The message about `*` names only the operand that is not the sequence, on either side. */
function inferProductTypes(
  context: ErrorContext,
  texts: [string, string],
  otherType: string,
): [string, string] {
  const [leftType, rightType] = texts.map((text) => getTypeName(context, text));
  const isRightSequence =
    otherType !== rightType &&
    (leftType === otherType || rightType !== '' || texts[1].startsWith('input('));
  return isRightSequence ? [otherType, rightType || 'str'] : [leftType || 'str', otherType];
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
  const { error, marked } = context;
  const entry = OPERATION_MESSAGES.find(([pattern]) => pattern.test(error.message));
  if (!entry) return undefined;
  const [firstType = '', operator = '', secondType = ''] = error.message
    .replace(...entry)
    .split(' ');
  const texts = /^[<>]=?$/.test(operator)
    ? splitComparison(marked, operator)
    : splitOperands(marked, operator);
  const [leftType, rightType] =
    firstType === 'sequence'
      ? inferProductTypes(context, texts, secondType)
      : [firstType, secondType];
  return {
    operator,
    operands: [
      createOperand(context, texts[0], leftType),
      createOperand(context, texts[1], rightType),
    ],
  };
}

type OperandExplainer = (
  context: ErrorContext,
  operand: Operand,
  other: Operand,
  operator: string,
) => RuleResult;

/** Applies `explain` when one operand's type matches `typePattern` and the other's `otherPattern`. */
export function matchOperands(
  typePattern: RegExp,
  otherPattern: RegExp,
  explain: OperandExplainer,
): ErrorRule['explain'] {
  return (context) => {
    const operation = parseOperation(context);
    if (!operation) return null;
    const [left, right] = operation.operands;
    const [operand, other] =
      typePattern.test(left.typeName) && otherPattern.test(right.typeName)
        ? [left, right]
        : [right, left];
    return (
      typePattern.test(operand.typeName) &&
      otherPattern.test(other.typeName) &&
      explain(context, operand, other, operation.operator)
    );
  };
}

export function describeOperand(context: ErrorContext, { text, typeName }: Operand): string {
  return describeExpression(context, text, typeName);
}
