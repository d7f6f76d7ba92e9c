import { listBindings } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups } from '@/domain/errors/expressions';
import { hasSideEffect, listConditionNames, listUpdates, matchLoop } from '@/domain/errors/loops';
import type { ErrorRule } from '@/domain/errors/rule';
import { findEnclosing, findStatement, regex } from '@/domain/errors/statements';
import { formatNames } from '@/domain/errors/values';

/** `x != a or x != b`. */
const TWO_INEQUALITIES_WITH_OR = /^(\S+) *!= *\S+ or \1 *!=/;

/** `name == 1`, `name != "1"` or `name in range(…)`; the groups are the name and the start of the value. */
const LITERAL_COMPARISON = /(?:^|[ (])(\w+) *(?:[=!]=| (?:not )?in ) *[[(]?(-?\d|range|["'])/;
const TEXT_ASSIGNMENT =
  /^\w+ *= *(?:input\([^()]*\)(?:\.(?:strip|lower|upper)\(\))*|"[^"]*"|'[^']*')$/;
const NUMBER_ASSIGNMENT = /^\w+ *= *(?:int\(|float\(|(?:random\.)?randint\(|-?\d)/;

/** A statement that makes a new value from an old one. */
const STATE_CHANGE = /[-+*/%]=|^(\w+) *=(?!=).*\b\1\b|^\w+,/;

const ALWAYS_TRUE = /^(?:True|1)$/;
const LOOP_EXIT = /\b(?:break|return|raise|exit|quit)\b/;

/** Explains a comparison in `condition` between a literal and a name that is always of another type. */
function explainTypeMismatch(context: ErrorContext, condition: string): string | false {
  const [name, literalStart] = captureGroups(condition, LITERAL_COMPARISON);
  const isTextLiteral = /["']/.test(literalStart);
  const bindings = listBindings(context, name);
  const pattern = isTextLiteral ? NUMBER_ASSIGNMENT : TEXT_ASSIGNMENT;
  if (bindings.length === 0 || !bindings.every(({ text }) => pattern.test(text))) return false;
  return isTextLiteral
    ? `\`${name}\` is a number, but \`${condition}\` compares it with text, which never matches. Leave out the quotes so that the loop can end.`
    : `\`${name}\` is text, but \`${condition}\` compares it with a number, which never matches. Convert it with \`int()\` so that the loop can end.`;
}

/** A mistake unless the loop sleeps: an animation or a clock is endless on purpose. */
export const MISSING_BREAK_RULES: ErrorRule[] = [
  {
    title: 'Loop has no exit',
    entryId: 'infinite-loop',
    explain: matchLoop(
      (_, { condition, body }) =>
        ALWAYS_TRUE.test(condition) &&
        !findStatement(body, LOOP_EXIT) &&
        !findStatement(body, /\byield\b/) &&
        `\`while ${condition}:\` repeats for ever, and this loop has no \`break\`. Add an \`if\` with a \`break\` for when it should stop.`,
    ),
  },
];

/** Loops that cannot end, whether they use up the time, the output, the memory or the input. */
export const ENDLESS_LOOP_RULES: ErrorRule[] = [
  {
    title: 'Condition is always true',
    entryId: 'or',
    explain: matchLoop((_, { condition }) => {
      if (TWO_INEQUALITIES_WITH_OR.test(condition))
        return `\`${condition}\` is always true, because a value cannot equal both at once. Use \`and\` instead of \`or\`.`;
      const [text] = captureGroups(condition, / or ("[^"]+"|'[^']+')$/);
      return (
        text &&
        `\`or ${text}\` is always true, because that text is not compared with anything. Write a whole comparison on each side of \`or\`.`
      );
    }),
  },
  {
    title: 'Loop variable never changes',
    entryId: 'infinite-loop',
    explain: matchLoop((context, loop) => {
      const names = listConditionNames(loop);
      if (
        names.length === 0 ||
        hasSideEffect(loop.condition) ||
        names.some((name) => listUpdates(context, loop, name).length > 0)
      )
        return false;
      const isInnermost = [
        context.statement,
        findEnclosing(context.statement, 'while', 'for'),
      ].includes(loop.header);
      if (!isInnermost && findStatement(loop.body, LOOP_EXIT)) return false;
      const attempt = names
        .map((name) =>
          findStatement(loop.body, regex`^(?:${name} *(?:[-+*/]+|==) *[^=]|(?:\+\+|--)${name})`),
        )
        .find(Boolean);
      const nextStatement = loop.body[loop.body.length - 1]?.next;
      const isUpdateAfterLoop =
        nextStatement &&
        names.some((name) =>
          findStatement([nextStatement], regex`^${name} *(?:[-+*/]+=|=.*\b(?:${name}|input)\b)`),
        );
      const fix = isUpdateAfterLoop
        ? `Indent line ${nextStatement.lineNumber} so that it is inside the loop.`
        : 'Add a line that does, indented inside the loop.';
      const advice = attempt
        ? `\`${attempt.text}\` works out a value but does not store it, which needs \`=\` or \`+=\`.`
        : fix;
      return `Nothing inside this loop changes ${formatNames(names).replace(' and ', ' or ')}, so \`${loop.condition}\` stays true for ever. ${advice}`;
    }),
  },
  {
    title: 'Text compared with number',
    entryId: 'type-conversion',
    explain: matchLoop((context, { condition, body }) => {
      const conditions = ALWAYS_TRUE.test(condition)
        ? body.map(({ text }) => captureGroups(text, /^(?:el)?if (.+?):/)[0])
        : [condition];
      return conditions.map((text) => explainTypeMismatch(context, text)).find(Boolean);
    }),
  },
  {
    title: 'Loop never asks again',
    entryId: 'infinite-loop',
    explain: matchLoop(({ statements }, { condition, header, body }) => {
      const canChange = body.some(
        ({ text }) => hasSideEffect(text.replace(/^print\(/, '')) || STATE_CHANGE.test(text),
      );
      if (!ALWAYS_TRUE.test(condition) || canChange) return false;
      for (const { text, lineNumber, parent } of statements) {
        const [name] = captureGroups(text, /^(\w+) *=.*\binput\(/);
        const isBeforeLoop = parent === header.parent && lineNumber < header.lineNumber;
        if (name && isBeforeLoop && findStatement(body, regex`\b${name}\b`))
          return `\`${name}\` is read once, before the loop, so every round tests the same answer. Move line ${lineNumber} inside the loop.`;
      }
      return false;
    }),
  },
];
