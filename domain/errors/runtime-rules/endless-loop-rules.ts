import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups } from '@/domain/errors/expressions';
import {
  hasSideEffect,
  listConditionNames,
  listRunningLoops,
  listUpdates,
  type Loop,
} from '@/domain/errors/loops';
import type { ErrorRule } from '@/domain/errors/rule';
import {
  createNamePattern,
  findEnclosing,
  findStatement,
  getFirstWord,
} from '@/domain/errors/statements';
import { formatNames } from '@/domain/errors/values';

/** `x != a or x != b`. */
const TWO_INEQUALITIES_WITH_OR = /^(\S+) *!= *\S+ or \1 *!=/;

/** `n + 1`, `n == n + 1` or `++n` as a whole statement. */
const DISCARDED_UPDATE = /^(?:NAME *(?:[-+*/]+|==) *[^=]|(?:\+\+|--)NAME)/;

const MAX_LOOP_COUNT = 20;
const LOOP_EXIT = /\b(?:break|return|raise|yield|exit|quit)\b/;

/** Applies `explain` to each running loop, and marks the header of the first one that it explains. */
function matchLoop(
  explain: (context: ErrorContext, loop: Loop) => string | false | undefined,
): ErrorRule['explain'] {
  return (context) => {
    for (const loop of listRunningLoops(context).slice(0, MAX_LOOP_COUNT)) {
      const message = explain(context, loop);
      if (message) return { message, line: loop.header.lineNumber };
    }
    return null;
  };
}

/** Shared by the time limit and the output limit. */
export const ENDLESS_LOOP_RULES: ErrorRule[] = [
  {
    title: 'Loop has no exit',
    lessonId: 'break-and-continue',
    explain: matchLoop(
      (_, { condition, body }) =>
        /^(?:True|1)$/.test(condition) &&
        !findStatement(body, LOOP_EXIT) &&
        `\`while ${condition}:\` repeats for ever, and this loop has no \`break\`. Add an \`if\` with a \`break\` for when it should stop.`,
    ),
  },
  {
    title: 'Condition is always true',
    lessonId: 'and-or-not',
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
    lessonId: 'while-loops',
    explain: matchLoop((context, loop) => {
      const names = listConditionNames(loop);
      if (
        names.length === 0 ||
        hasSideEffect(loop) ||
        names.some((name) => listUpdates(context, loop, name).length > 0)
      )
        return false;
      const isInnermost = [
        context.statement,
        findEnclosing(context.statement, 'while', 'for'),
      ].includes(loop.header);
      if (!isInnermost && findStatement(loop.body, LOOP_EXIT)) return false;
      const attempt = names
        .map((name) => findStatement(loop.body, DISCARDED_UPDATE, name))
        .find(Boolean);
      const nextStatement = loop.body[loop.body.length - 1]?.next;
      const isUpdateAfterLoop =
        nextStatement &&
        names.some((name) =>
          findStatement([nextStatement], /^NAME *(?:[-+*/]+=|=.*\bNAME\b)/, name),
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
    title: 'Loop never reaches end',
    lessonId: 'while-loops',
    explain: matchLoop((context, loop) => {
      const [name, comparison] = captureGroups(loop.condition, /^(\w+) *([<>]|!=)=? *[\w.()]+$/);
      const updates = listConditionNames(loop).flatMap((conditionName) =>
        listUpdates(context, loop, conditionName),
      );
      const [update] = updates;
      if (!name || !update) return false;
      const reversed = findStatement(updates, /^NAME *=[-+] *[A-Za-z]/, name);
      if (reversed)
        return `\`${reversed.text}\` replaces \`${name}\` instead of changing it, so the loop never ends. Write \`${reversed.text.replace(/=([-+])/, '$1=')}\`.`;
      const reset = findStatement(updates, /^NAME *= *[-+]? *\d+$/, name);
      if (reset?.parent === loop.header)
        return `\`${reset.text}\` gives \`${name}\` the same value on every round, so the loop never ends. ${/=[-+]/.test(reset.text) ? 'Put the sign before the `=`, as in `+=`.' : 'Set the starting value before the loop.'}`;
      if (updates.length > 1) return false;
      const [source] = captureGroups(
        update.text,
        createNamePattern(/^NAME *= *([A-Za-z_]\w*)$/, name),
      );
      if (source && listUpdates(context, loop, source).length === 0)
        return `\`${update.text}\` gives \`${name}\` the same value on every round, so the loop never ends. To add to it, write \`${name} += ${source}\`.`;

      const [sign] = captureGroups(
        update.text,
        createNamePattern(/^NAME *(?:= *NAME *)?([-+])=? *[\d.]+$/, name),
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
    lessonId: 'changing-a-list',
    explain: matchLoop((_, { header, body }) => {
      const [items] = captureGroups(header.text, /^for .+ in ([\w.]+):/);
      return (
        items &&
        findStatement(body, /^NAME\.(?:append|insert|extend)\(/, items) &&
        `The loop adds to \`${items}\` while it goes through \`${items}\`, so it never reaches the end. Collect the new items in a separate list.`
      );
    }),
  },
];
