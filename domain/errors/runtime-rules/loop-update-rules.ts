import { captureGroups } from '@/domain/errors/expressions';
import { listConditionNames, listUpdates, matchLoop } from '@/domain/errors/loops';
import type { ErrorRule } from '@/domain/errors/rule';
import { findStatement, getFirstWord, regex } from '@/domain/errors/statements';
import { getValue } from '@/domain/errors/values';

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
      const valueText = getValue(context, name)?.valueText ?? '';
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
