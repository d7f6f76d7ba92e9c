import { findDefinition } from '@/domain/errors/definitions';
import { captureGroups, hasOpenBracket, maskBrackets } from '@/domain/errors/expressions';
import { findMethodOwners } from '@/domain/errors/library-names';
import { matchLine } from '@/domain/errors/match-line';
import { adviseRewrite, type ErrorRule } from '@/domain/errors/rule';
import { isOperand, isOperandEnd } from '@/domain/errors/scan-program';
import { BUILTINS } from '@/domain/syntax/python-names';

/** `seats.add(key: value)`; the groups are the dictionary, the key and the value. */
const PAIR_ADDED_BY_METHOD =
  /^([\w.]+)\.(?:add|update|insert|put|set|append(?=\(\w))\(([^:,{[]+?) *: *([^:]+)\)$/;

/** List, dictionary, comprehension and subscript syntax. */
export const COLLECTION_RULES: ErrorRule[] = [
  {
    title: 'Slice needs a colon',
    entryId: 'slicing',
    explain: matchLine([
      /^(.*\w\[[^[\];]*?)(?:\.\.| to | *; *)([^[\];]*\].*)$/,
      'A slice has a colon between its positions, and ends just before the second one.',
      '$1:$2',
    ]),
  },
  {
    title: 'Dictionary needs curly brackets',
    entryId: 'dictionary',
    explain: ({ tokens, before, marked, after, line }) => {
      if (marked !== ':') return null;
      if (/[[(]_*$/.test(maskBrackets(before)) && /\S for /.test(after))
        return {
          message: 'A comprehension of `key: value` pairs needs `{ }` around it.',
          entryId: 'dict-comprehension',
        };
      const [target, key, value] = captureGroups(line, PAIR_ADDED_BY_METHOD);
      if (target)
        return `A \`key: value\` pair only works between curly brackets. To add one entry, write \`${target}[${key}] = ${value}\`.`;
      const colon = tokens.find(
        ({ text, previous, opener }) =>
          text === ':' &&
          opener &&
          opener.text !== '{' &&
          previous?.previous === opener &&
          (previous.kind === 'string' ||
            (previous.kind === 'name' && opener.text === '(' && opener.previous?.text === '=')),
      );
      const owner = colon?.opener?.previous;
      const isPair =
        colon && (!isOperandEnd(owner) || /^(?:append|update|add|dict)$/.test(owner?.text ?? ''));
      return (
        isPair &&
        `A \`key: value\` pair only works between curly brackets. Write \`{${colon.previous?.text}: …}\`.`
      );
    },
  },
  {
    title: 'Slice needs square brackets',
    entryId: 'slicing',
    explain: (context) => {
      const [name, bounds] = captureGroups(context.line, /(?:^|[^.\w])(\w+)\(([-+\w :]*)\)/);
      if (context.marked !== ':' || !bounds.includes(':')) return null;
      if (BUILTINS.has(name) || findDefinition(context, name)) return null;
      const cause = 'A slice goes in square brackets, not round ones.';
      return adviseRewrite(cause, `${name}(${bounds})`, `${name}[${bounds}]`);
    },
  },
  {
    title: 'Square brackets on function',
    entryId: 'brackets',
    explain: ({ line }) => {
      const [method, builtin] = captureGroups(line, /\.(\w+)\[\]|\b(\w+)\[[^[\]]* for /);
      return (
        (findMethodOwners(method).length > 0 || BUILTINS.has(builtin)) &&
        `\`${method || builtin}\` is called with round brackets, not square ones. Write \`${method ? `.${method}()` : `${builtin}(…)`}\`.`
      );
    },
  },
  {
    title: 'Comprehension needs brackets',
    entryId: 'list-comprehension',
    explain: ({ marked, before, line }) => {
      const [head, comprehension] = captureGroups(line, /^(return |\w+ *= *)(.+ for .+ in .+)$/);
      const isBare = marked === 'for' && !hasOpenBracket(before) && !/:/.test(maskBrackets(line));
      const cause = 'A comprehension goes between square brackets.';
      return head && isBare && adviseRewrite(cause, line, `${head}[${comprehension}]`);
    },
  },
  {
    title: 'Empty square brackets',
    entryId: 'brackets',
    explain: ({ tokens }) => {
      const owner = tokens.find(
        ({ text, previous }) =>
          text === ']' && previous?.text === '[' && isOperandEnd(previous.previous),
      )?.previous?.previous;
      if (!owner) return null;
      return `\`${isOperand(owner) ? owner.text : ''}[]\` has nothing between its brackets. Put a position or a key there, or leave them out; an empty list is made with \`= []\`.`;
    },
  },
  {
    title: 'Comprehension out of order',
    entryId: 'list-comprehension',
    explain: ({ tokens, marked, before, statement }) => {
      const line = statement?.text ?? '';
      if (!tokens.some(({ text, opener }) => text === 'for' && opener)) return null;
      const form = '`[value for item in items if condition]`';
      if (/[([{] *(?:for|if) /.test(line))
        return `A comprehension starts with the value to keep, before any \`for\` or \`if\`. Write it as ${form}.`;
      const [word] = captureGroups(line, / for .* in .* (where|when|while|with) /);
      if (word) return `A comprehension filters with \`if\`, not \`${word}\`. Write it as ${form}.`;
      return (
        (/[,:] *(?:for|if) /.test(line) ||
          (/^[:,]$/.test(marked) && /\b(?:for|if) /.test(before))) &&
        `A comprehension has no commas or colons between or after its parts. Write it as ${form}.`
      );
    },
  },
];
