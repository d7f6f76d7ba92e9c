import {
  findEnclosingHeader,
  getNamesInRole,
  getNameType,
  type CompletionContext,
} from './completion-context';
import { getMethodTemplates, getOwnerTemplates } from './members';
import { createCallTemplate, type Template } from './template';

/** Returns `name = name` for each parameter of `__init__` that is not stored above the caret. */
function getParameterAssignments(context: CompletionContext): Template[] {
  const header = findEnclosingHeader(context, 'def') ?? '';
  // The two tokens are `self` and the dot.
  const isStatementStart = context.precedingTokens.length === 2;
  if (!header.includes('__init__') || !isStatementStart) return [];
  const parameters = Array.from(header.matchAll(/, *(\w+)/g), ([, name]) => name);
  const { lines, lineIndex } = context;
  const previousLines = lines.slice(Math.max(0, lineIndex - parameters.length), lineIndex);
  return parameters
    .map((name) => `${name} = ${name}`)
    .filter((assignment) => !previousLines.some((line) => line.text.endsWith(assignment)));
}

/** Returns what may follow the dot before the caret, most likely first. */
export function getMemberTemplates(context: CompletionContext): Template[] {
  const receiver = context.precedingTokens[context.precedingTokens.length - 2];
  if (!receiver) return [];
  if (receiver.kind === 'string') return ['join(|)', ...getOwnerTemplates('str')];

  const userDefinedMembers = [
    ...getNamesInRole(context, 'attribute'),
    ...getNamesInRole(context, 'method').map(createCallTemplate),
  ].filter((template) => !isStandardMember(template));
  if (receiver.text === 'self') return [...getParameterAssignments(context), ...userDefinedMembers];
  if (/super\(\)\.\w*$/.test(context.linePrefix)) return ['__init__(|)', ...userDefinedMembers];

  const owner = getNameType(context, receiver.text) ?? receiver.text;
  return [...getOwnerTemplates(owner), ...userDefinedMembers, ...getMethodTemplates()];
}

function isStandardMember(template: Template): boolean {
  return (
    getMethodTemplates().includes(template) ||
    getMethodTemplates().includes(template.replace('|', ''))
  );
}
