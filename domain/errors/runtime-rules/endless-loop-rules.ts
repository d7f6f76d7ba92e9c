import { listBindings } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups } from '@/domain/errors/expressions';
import { hasSideEffect, listConditionNames, listUpdates, matchLoop } from '@/domain/errors/loops';
import type { ErrorRule } from '@/domain/errors/rule';
import {
  findEnclosing,
  findStatement,
  getFirstWord,
  isMentioned,
  regex,
} from '@/domain/errors/statements';
import { formatNames, getValueText } from '@/domain/errors/values';

/** `x != a or x != b`. */
const TWO_INEQUALITIES_WITH_OR = /^(\S+) *!= *\S+ or \1 *!=/;

/** `n + 1`, `n == n + 1` or `++n` as a whole statement; either group is the name. */
const DISCARDED_UPDATE = /^([\w.]+) *(?:[-+*/]+|==) *[^=]|^(?:\+\+|--)([\w.]+)/;
/** `n += 1`, `n = n + 1` or `n = input()`; the group is the name. */
const UPDATE = /^([\w.]+) *(?:[-+*/]+=|=.*\b(?:\1|input)\b)/;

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
      if (names.length === 0 || hasSideEffect(loop.condition)) return false;
      if (names.some((name) => listUpdates(context, loop, name).length > 0)) return false;
      const innermostHeaders = [
        context.statement,
        findEnclosing(context.statement, 'while', 'for'),
      ];
      if (!innermostHeaders.includes(loop.header) && findStatement(loop.body, LOOP_EXIT))
        return false;
      const cause = `Nothing inside this loop changes ${formatNames(names).replace(' and ', ' or ')}, so \`${loop.condition}\` stays true for ever.`;
      const attempt = loop.body.find(({ text }) =>
        names.includes(captureGroups(text, DISCARDED_UPDATE).join('')),
      );
      if (attempt)
        return `${cause} \`${attempt.text}\` works out a value but does not store it, which needs \`=\` or \`+=\`.`;
      const next = loop.body[loop.body.length - 1]?.next;
      if (next && names.includes(captureGroups(next.text, UPDATE)[0]))
        return `${cause} Indent line ${next.lineNumber} so that it is inside the loop.`;
      return `${cause} Add a line that does, indented inside the loop.`;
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
        if (name && isBeforeLoop && isMentioned(body, name))
          return `\`${name}\` is read once, before the loop, so every round tests the same answer. Move line ${lineNumber} inside the loop.`;
      }
      return false;
    }),
  },
];

/** Loops that change their variable, but in a way that does not end them. */
export const LOOP_UPDATE_RULES: ErrorRule[] = [
  {
    title: 'Loop never reaches end',
    entryId: 'infinite-loop',
    explain: matchLoop((context, loop) => {
      const [name, comparison] = captureGroups(loop.condition, /^(\w+) *([<>]|!=)=? *[\w.()]+$/);
      const updates = listConditionNames(loop).flatMap((conditionName) =>
        listUpdates(context, loop, conditionName),
      );
      const [update] = updates;
      if (!name || !update) return false;
      const reversed = findStatement(updates, regex`^${name} *=[-+] *[A-Za-z]`);
      if (reversed)
        return `\`${reversed.text}\` replaces \`${name}\` instead of changing it, so the loop never ends. Write \`${reversed.text.replace(/=([-+])/, '$1=')}\`.`;
      const reset = findStatement(updates, regex`^${name} *= *[-+]? *\d+$`);
      if (reset?.parent === loop.header)
        return `\`${reset.text}\` gives \`${name}\` the same value on every round, so the loop never ends. ${/=[-+]/.test(reset.text) ? 'Put the sign before the `=`, as in `+=`.' : 'Set the starting value before the loop.'}`;
      if (updates.length > 1) return false;
      const [source] = captureGroups(update.text, regex`^${name} *= *([A-Za-z_]\w*)$`);
      if (source && listUpdates(context, loop, source).length === 0)
        return `\`${update.text}\` gives \`${name}\` the same value on every round, so the loop never ends. To add to it, write \`${name} += ${source}\`.`;
      const valueText = getValueText(context, name);
      if (
        /^[01]$/.test(valueText) &&
        update.parent === loop.header &&
        findStatement(updates, regex`^${name} *(?:= *${name} *)?\*+=? *\w+$`)
      )
        return `\`${name}\` is \`${valueText}\`, and \`${update.text}\` leaves it at \`${valueText}\`, so the loop never ends. Check its starting value and that calculation.`;

      const [sign] = captureGroups(
        update.text,
        regex`^${name} *(?:= *${name} *)?([-+])=? *[\d.]+$`,
      );
      if (sign && comparison === (sign === '+' ? '>' : '<'))
        return `\`${update.text}\` moves \`${name}\` away from the end, so \`${loop.condition}\` stays true. Change it in the other direction.`;
      const skip = loop.body.find(
        (statement) => statement.text === 'continue' && statement.lineNumber < update.lineNumber,
      );
      if (sign && skip)
        return `\`continue\` on line ${skip.lineNumber} jumps back before \`${update.text}\` runs, so \`${name}\` gets stuck. Update \`${name}\` before the \`continue\`.`;
      if (sign && /^(?:if|elif|else)$/.test(getFirstWord(update.parent)))
        return `\`${update.text}\` only runs in one branch, so \`${name}\` gets stuck when that branch is skipped. Move it out so that it runs on every round.`;
      return (
        sign &&
        comparison === '!=' &&
        `\`${name}\` never lands exactly on the value that ends \`${loop.condition}\`. Compare with \`<\` or \`>\` instead.`
      );
    }),
  },
  {
    title: 'List grows while looping',
    entryId: 'infinite-loop',
    explain: matchLoop((_, { header, body }) => {
      const [items] = captureGroups(header.text, /^for .+ in ([\w.]+):/);
      return (
        items &&
        findStatement(body, regex`^${items}\.(?:append|insert|extend)\(`) &&
        `The loop adds to \`${items}\` while it goes through \`${items}\`, so it never reaches the end. Collect the new items in a separate list.`
      );
    }),
  },
];
