import {
  captureGroups,
  listArguments,
  maskBrackets,
  splitItems,
} from '@/domain/errors/expressions';
import { matchLine } from '@/domain/errors/match-line';
import type { ErrorRule } from '@/domain/errors/rule';
import { unmaskText } from '@/domain/errors/scan-program';
import { findStatement, regex } from '@/domain/errors/statements';

/** `name: value` or `"name"=value` in a call; one of the groups is the name. */
const MALFORMED_KEYWORD_ARGUMENT = /, *(\w+) *:|[(,] *["'](\w+)["'] *=(?!=)/;
const VALID_PARAMETER = /^(?:\*{0,2}[A-Za-z_]\w* *(?:[:=](?!=).*)?|[*/])$/;

/** `def f(age int)` or `def f(age -> int)`; the groups are the parameter and the type. */
const HINT_WITHOUT_COLON = /^def .*?[(,] *(\w+)(?: +| *-> *)(int|float|str|bool|list|dict) *[,)]/;

/** The parameter lists of functions and the argument lists of calls. */
export const PARAMETER_RULES: ErrorRule[] = [
  {
    title: 'Setting outside the brackets',
    entryId: 'keyword-argument',
    explain: matchLine([
      /^([^()]*\w\([^()]+)\),? *((?:sep|end|key|reverse|start) *=[^()]+?)(:?)$/,
      '`$2` is part of the call, so it goes inside the brackets. Write `$1, $2)$3`.',
    ]),
  },
  {
    title: 'Type hint needs colon',
    entryId: 'type-hint',
    explain: ({ line }) => {
      const [name, typeName] = captureGroups(line, HINT_WITHOUT_COLON);
      return name && `A colon joins a parameter to its type. Write \`${name}: ${typeName}\`.`;
    },
  },
  {
    title: 'Default needs one =',
    entryId: 'default-parameter',
    explain: ({ line }) =>
      /^def .*[(,] *\w+ *==/.test(line) &&
      `Two equals signs compare, and one sets a default value. Write \`${line.replace(/ *== */g, '=')}\`.`,
  },
  {
    title: 'Dot in a parameter',
    entryId: 'parameter',
    explain: ({ line }) =>
      /^def \w+\((?:self, *)?self\. *\w/.test(line) &&
      `Parameters are plain names with commas between them, and \`self.\` is only used inside the method. Write \`${line.replace(/\(self\./, '(self, self.').replace(/\bself\. */g, '')}\`.`,
  },
  {
    title: 'Star after the name',
    entryId: 'args',
    explain: matchLine([
      /^(def .*[(, ])(\w+)(\*\*?)([,)].*)$/,
      'The `$3` goes in front of the parameter. Write `$1$3$2$4`.',
    ]),
  },
  {
    title: 'Named value written incorrectly',
    entryId: 'keyword-argument',
    explain: ({ line, statements, marked }) => {
      const name = captureGroups(unmaskText(line), MALFORMED_KEYWORD_ARGUMENT).join('');
      return (
        name &&
        /[:=]/.test(marked) &&
        !/^def |\{/.test(line) &&
        findStatement(statements, regex`^def .*[(, ]${name}\b`) &&
        `To pass a value by name, write the name without quotes and then \`=\`: \`${name}=…\`.`
      );
    },
  },
  {
    title: 'Parameter needs a name',
    entryId: 'parameter',
    explain: ({ line }) => {
      const [header] = captureGroups(maskBrackets(line), /^(def +\w+ *\(_*\))/);
      const parameter = listArguments(line.slice(0, header.length)).find(
        (item) => !VALID_PARAMETER.test(item),
      );
      if (!parameter || parameter.includes(';')) return null;
      const [first, second] = captureGroups(parameter, /^([A-Za-z_]\w*) +([A-Za-z_]\w*)/);
      if (/^(?:int|str|float|bool|list|[Ss]tring|double)$/.test(first))
        return `A parameter needs no type in front of it. Write just \`${second}\`.`;
      if (second === 'and')
        return `Parameters are separated by commas, not by \`and\`. Write \`${parameter.replace(/ and /g, ', ')}\`.`;
      if (first)
        return `\`${parameter}\` is not one name. Put a comma between parameters, \`${first}, ${second}\`, or join the words: \`${first}_${second}\`.`;
      return `The brackets of a \`def\` line hold plain names, so \`${parameter}\` cannot go there. Use a name, and give the value when you call the function.`;
    },
  },
  {
    title: 'Default comes too early',
    entryId: 'default-parameter',
    pattern: /^parameter without a default follows/,
    explain: ({ marked }) =>
      `\`${marked}\` has no default value, but comes after a parameter that has one. Put the parameters with defaults last.`,
  },
  {
    title: 'Same name used twice',
    entryId: 'parameter',
    pattern: /^(?:duplicate (?:argument|parameter) '|keyword argument repeated: )(\w+)/,
    explain: (_, name) =>
      `\`${name}\` appears twice between these brackets. Remove one, or give it a different name.`,
  },
  {
    title: 'Missing value after =',
    entryId: 'keyword-argument',
    pattern: /^expected (?:default|argument) value expression/,
    explain: ({ line }) =>
      `\`${captureGroups(line, /\b(\w+) *= *(?:[,)]|$)/)[0]}=\` has no value after it. Add one, or remove the \`=\`.`,
  },
  {
    title: 'Arguments in wrong order',
    entryId: 'keyword-argument',
    pattern: /^(?:positional argument|iterable argument unpacking) follows keyword/,
    explain: ({ statement }) => {
      const [argument] = captureGroups(statement?.text ?? '', /[(,] *(\w+ *=(?!=)[^,()]*|\*\*\w+)/);
      return `After a named value such as \`${argument}\`, every other value in the call needs a name too. Move the unnamed values to the front.`;
    },
  },
  {
    title: 'Star parameter misplaced',
    entryId: 'args',
    pattern:
      /var-(?:keyword|positional)|may appear only once|must follow bare \*|must be ahead of \*|must precede \/|between \/ and \*/,
    explain:
      'Parameters go in this order: `def f(a, /, b, *args, c, **kwargs)`. Each of `/`, `*` and `**` can appear once and takes no default, `/` needs a name before it, and a lone `*` needs one after it.',
  },
  {
    title: 'Words after the brackets',
    entryId: 'def',
    pattern: /^expected ':'/,
    explain: ({ before, line }) =>
      /^def .*\) *$/.test(before) &&
      line.endsWith(':') &&
      `The colon comes straight after the brackets, unless you add a return type with \`->\`. Write \`${before.trim()}:\`.`,
  },
  {
    title: 'Comma instead of colon',
    entryId: 'dict-comprehension',
    pattern: /parentheses around the comprehension/,
    explain: ({ before, marked }) =>
      before.endsWith('{') &&
      `In a dictionary, a colon joins each key to its value. Write \`${splitItems(marked).join(': ')}\`.`,
  },
  {
    title: 'Missing inner brackets',
    entryId: 'brackets',
    pattern: /^Generator expression must be|parentheses around the comprehension/,
    explain: ({ marked }) =>
      `Python cannot tell what the comma here separates. Put \`${marked}\` in round brackets of its own.`,
  },
];
