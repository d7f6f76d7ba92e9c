import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups } from '@/domain/errors/expressions';
import type { RuleResult } from '@/domain/errors/rule';
import { createFamily } from '@/domain/errors/rule-builders';
import {
  findEnclosing,
  findStatement,
  getDefinedName,
  getFirstWord,
  listBody,
  regex,
  type Statement,
} from '@/domain/errors/statements';

/** The engine's stack overflowed, and the driver found no proof that the recursion is endless. */
const STACK_OVERFLOW = /^Stack overflow/;

/** Explains why `call`, in the function that `header` defines, recurses without end. */
function explainSelfCall(header: Statement, call: Statement): string {
  const name = getDefinedName(header);
  const body = listBody(header);
  if (/^class \w+\(\w/.test(header.parent?.text ?? '') && call.text.includes(`self.${name}(`))
    return `\`self.${name}()\` calls this same method again, without end. For the parent's version, write \`super().${name}(…)\`.`;
  if (!findStatement(body.slice(0, body.indexOf(call) + 1), /\b(?:if|while|for|match|try)\b/)) {
    const isLastLine = call === body[body.length - 1] && call.text.startsWith(name);
    return `\`${name}\` calls itself every time, so it never finishes. Add an \`if\` that returns before that call${isLastLine ? ", or remove the call's indentation if it belongs outside the function" : ''}.`;
  }
  const [wholeSlice] = captureGroups(call.text, /\b(\w+\[0?:\])/);
  if (wholeSlice)
    return `\`${wholeSlice}\` keeps every item, so \`${name}\` gets no closer to stopping. Leave one out each time, as in \`[1:]\`.`;
  return call.text.includes(header.text.slice('def '.length, -1))
    ? `\`${name}\` calls itself with the same values that it received, so it gets no closer to stopping. Pass a smaller problem each time.`
    : `\`${name}\` called itself too many times without reaching a case that stops. Check that each call moves towards that case, cannot skip past it, and returns there.`;
}

function explainRecursion({ statement }: ErrorContext): RuleResult {
  const header = getFirstWord(statement) === 'def' ? statement : findEnclosing(statement, 'def');
  const name = getDefinedName(header);
  if (!header || !name) return null;
  const call = findStatement(listBody(header), regex`\b${name}\(`);
  if (call) return { message: explainSelfCall(header, call), line: call.lineNumber };
  return name.startsWith('__')
    ? `This line makes Python call \`${name}\` again from inside \`${name}\`, without end. Work with the object's attributes there, not with the object or its class.`
    : `\`${name}\` is part of a circle of functions that keep calling each other. Add a case that returns without making another call.`;
}

export const RECURSION_RULES = createFamily({ typePattern: /^RecursionError$/ }, [
  {
    title: 'Too deep for Snakelet',
    entryId: 'limits',
    pattern: STACK_OVERFLOW,
    explain:
      'Snakelet has less room than a computer for calls nested through objects or built-in functions, and it ran out. If these calls do come to an end, use a loop or a plain function here, or run this program on a computer.',
  },
  {
    title: 'Property calls itself',
    entryId: 'property',
    explain: ({ statement, line }) => {
      const header = findEnclosing(statement, 'def');
      const name = getDefinedName(header);
      return (
        /^@(?:property|\w+\.setter)/.test(header?.previous?.text ?? '') &&
        line.includes(`self.${name}`) &&
        `Inside this property, \`self.${name}\` runs the property again, without end. Keep the value under another name, such as \`self._${name}\`.`
      );
    },
  },
  {
    title: 'Calls that never end',
    entryId: 'recursion-error',
    explain: explainRecursion,
  },
]);
