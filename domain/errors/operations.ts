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
const SEQUENCE_TYPE = /^(?:str|list|tuple|bytes|deque)$/;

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
  const { error, operands } = context;
  const entry = OPERATION_MESSAGES.find(([pattern]) => pattern.test(error.message));
  if (!entry) return undefined;
  const [firstType = '', operator = '', secondType = ''] = error.message
    .replace(...entry)
    .split(' ');
  const [leftType, rightType] =
    firstType === 'sequence' ? getProductTypes(operands, secondType) : [firstType, secondType];
  return {
    operator,
    operands: [
      createOperand(context, operands[0].text, leftType),
      createOperand(context, operands[1].text, rightType),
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
