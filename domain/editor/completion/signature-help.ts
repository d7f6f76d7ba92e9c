import compact from 'lodash/compact';
import difference from 'lodash/difference';

import type { CaretContext } from '@/domain/editor/caret-context';
import { getKeywordName } from '@/domain/reference/entry';
import { findCallableEntries, hasOwner } from '@/domain/reference/lookup';
import { loadReferenceIndex } from '@/domain/reference/summaries';
import type { ParameterSummary, ReferenceSummary } from '@/types/reference';

import { getCompletionContext, getNameType } from './completion-context';
import { findEnclosingCall, type EnclosingCall } from './enclosing-call';

export interface SignatureHelp {
  entry: ReferenceSummary;
  currentParameter: ParameterSummary | undefined;
  /** The keywords that no earlier argument has filled. */
  unusedKeywords: string[];
}

const DEFINITION = /^ *(?:def|class) (\w+)/;

function definesName({ lines }: CaretContext, name: string): boolean {
  return lines.some(({ text }) => text.includes(name) && DEFINITION.exec(text)?.[1] === name);
}

/** A receiver of unknown type gets the earliest taught method. Null if the program defines `name`. */
function findCalledEntry(
  context: CaretContext,
  { name, receiver }: EnclosingCall,
): ReferenceSummary | null {
  const index = loadReferenceIndex();
  const receiverType =
    receiver?.kind === 'string'
      ? 'str'
      : receiver && getNameType(getCompletionContext(context), receiver.text);
  const [entry, ...otherEntries] = findCallableEntries(
    index,
    name,
    receiverType ?? receiver?.text,
  ).filter(
    ({ kind, signature }) => signature?.includes(`${name}(`) && (receiver || kind !== 'method'),
  );
  if (!entry) return null;
  // The `replace` of a `Path(...)` is not that of a string.
  if (receiverType && otherEntries.length > 0 && !hasOwner(entry, receiverType)) return null;
  return definesName(context, name) ? null : entry;
}

/** As in `range(5)`, where a lone argument is `stop` and not `start`. */
function isLoneStop({ lineSuffix }: CaretContext, [first, second]: ParameterSummary[]): boolean {
  const hasOptionalStart = first?.label === 'start' && /^stop\b/.test(second?.label ?? '');
  return hasOptionalStart && !/^(?:[^(),]|\([^()]*\))*,/.test(lineSuffix);
}

export function getSignatureHelp(context: CaretContext): SignatureHelp | null {
  const call = findEnclosingCall(context);
  const entry = call && findCalledEntry(context, call);
  if (!call || !entry) return null;

  const { parameters } = entry;
  const earlierKeywords = compact(call.keywords.slice(0, -1));
  const keyword = call.keywords[call.keywords.length - 1];
  const positionalCount = call.keywords.length - 1 - earlierKeywords.length;
  const variadicIndex = parameters.findIndex(({ label }) => label.startsWith('*'));
  const filledCount =
    variadicIndex === -1 ? positionalCount : Math.min(positionalCount, variadicIndex);
  const unusedKeywords = difference(
    compact(parameters.slice(filledCount).map(getKeywordName)),
    earlierKeywords,
  );
  // No positional argument can follow a keyword argument.
  const isPositional = !keyword && earlierKeywords.length === 0;
  const currentParameter = isPositional
    ? parameters[filledCount === 0 && isLoneStop(context, parameters) ? 1 : filledCount]
    : parameters.find((parameter) => getKeywordName(parameter) === (keyword ?? unusedKeywords[0]));
  return { entry, currentParameter, unusedKeywords };
}
