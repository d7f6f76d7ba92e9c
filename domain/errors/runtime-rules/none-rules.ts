import type { ErrorContext } from '@/domain/errors/error-context';
import {
  captureGroups,
  getReceiver,
  listArguments,
  splitTrailer,
} from '@/domain/errors/expressions';
import { TYPE_OR_ATTRIBUTE_ERROR } from '@/domain/errors/message-patterns';
import { parseOperation } from '@/domain/errors/operations';
import type { ErrorRule } from '@/domain/errors/rule';
import { explainNoneOrigin } from '@/domain/errors/value-origins';
import { describeExpression, getTypeName, getValue } from '@/domain/errors/values';

/** Returns the part of the failing expression that is None. */
function findNoneExpression(context: ErrorContext): string {
  const { error, marked, line } = context;
  if (error.typeName === 'AttributeError') return getReceiver(marked);
  if (/not subscriptable|item assignment|not callable/.test(error.message))
    return splitTrailer(marked)[0];
  if (error.message.startsWith('cannot unpack')) return captureGroups(line, /=(.+)/)[0].trim();
  if (error.message.startsWith('unsupported format')) return captureGroups(marked, /^\{(.+):/)[0];
  if (error.message.startsWith('argument of type')) return context.operands[1].text;

  const operand = parseOperation(context)?.operands.find(({ typeName }) => typeName === 'NoneType');
  if (operand) return operand.text;
  const value = error.node?.kind === 'AugAssign' ? context.operands[1].text : marked;
  const candidates = [value, ...listArguments(value)];
  return (
    candidates.find((text) => getTypeName(context, text) === 'NoneType') ??
    candidates.find((text) => !getValue(context, text) && explainNoneOrigin(context, text)) ??
    ''
  );
}

export const NONE_RULES: ErrorRule[] = [
  {
    title: 'The value is None',
    entryId: 'none',
    typePattern: TYPE_OR_ATTRIBUTE_ERROR,
    pattern: /NoneType|not None$/,
    explain: (context) => {
      const expression = findNoneExpression(context);
      const origin = explainNoneOrigin(context, expression);
      const cause = `${describeExpression(context, expression, 'NoneType')}, which means "no value".`;
      return {
        ...origin,
        message: `${cause} ${origin?.message ?? 'That often comes from a function without `return`, or from a method such as `.sort()`. Check where this value is made.'}`,
      };
    },
  },
];
