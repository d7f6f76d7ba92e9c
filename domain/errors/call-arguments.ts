import type { ErrorContext } from './error-context';
import { captureGroups, listArguments, maskBrackets, splitTrailer } from './expressions';
import { describeExpression, getTypeName, getValue } from './values';

/** Returns the argument of the failing call that has the type `typeName`, or an empty string. */
export function findArgument(context: ErrorContext, typeName: string): string {
  const argumentTexts = listArguments(context.marked).map((text) =>
    text.replace(/^\w+ *=(?!=) */, ''),
  );
  const unknownTexts = argumentTexts.filter(
    (text) => !getValue(context, text) && !/^len\(_*\)$/.test(maskBrackets(text)),
  );
  const knownTexts = argumentTexts.filter((text) => getTypeName(context, text) === typeName);
  const isLastAtFault = /(?:round|split|replace|open)$/.test(splitTrailer(context.marked)[0]);
  return (
    (isLastAtFault ? knownTexts.pop() : knownTexts[0]) ??
    (unknownTexts.length === 1 ? (unknownTexts[0] ?? '') : '')
  );
}

export function describeArgument(context: ErrorContext, typeName: string): string {
  return describeExpression(context, findArgument(context, typeName), typeName);
}

export function describeCallee({ marked }: ErrorContext): string {
  const [name] = captureGroups(splitTrailer(marked)[0], /\b(\w+)$/);
  return name ? `\`${name}()\`` : 'this';
}
