import { isUsedElsewhere, listBindings } from '@/domain/errors/definitions';
import { captureGroups, hasOpenBracket } from '@/domain/errors/expressions';
import { findMethodOwners } from '@/domain/errors/library-names';
import { matchLine } from '@/domain/errors/match-line';
import { MISSING_NAME, UNDEFINED_NAME } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { createNamePattern, findStatement } from '@/domain/errors/statements';
import { getTypeName } from '@/domain/errors/values';

/** Lines that compile although their form is wrong, and so fail on a name, key or attribute. */
export const LINE_FORM_RULES: ErrorRule[] = [
  {
    title: 'Two loops, one line',
    lessonId: 'zip',
    pattern: MISSING_NAME,
    explain: matchLine([
      /^for (\w+) in ([\w.]+)(?:,| and) (\w+) in ([\w.]+):$/,
      'A `for` line has only one `in`, so pair the two lists first. Write `for $1, $3 in zip($2, $4):`.',
    ]),
  },
  {
    title: 'Loop parts swapped',
    lessonId: 'for-and-range',
    pattern: MISSING_NAME,
    explain: (context, name) => {
      const [items] = captureGroups(context.line, createNamePattern(/^for (\w+) in NAME:$/, name));
      return (
        /^(?:str|list|tuple|dict|set)$/.test(getTypeName(context, items)) &&
        isUsedElsewhere(context, name) &&
        `The new name comes first, and what it goes through comes after \`in\`. Write \`for ${name} in ${items}:\`.`
      );
    },
  },
  {
    title: 'while instead of for',
    lessonId: 'for-and-range',
    pattern: UNDEFINED_NAME,
    explain: (context, name) =>
      context.line.startsWith(`while ${name} in `) &&
      listBindings(context, name).length === 0 &&
      `\`while\` only tests a condition, and does not give \`${name}\` its values. Write \`${context.line.replace('while', 'for')}\`.`,
  },
  {
    title: 'Filter needs if',
    lessonId: 'filtering',
    pattern: UNDEFINED_NAME,
    explain: matchLine([
      /^(.* for (\w+) in [\w.]+) and (.*\b\2\b.*)$/,
      'A comprehension filters with `if`, not `and`. Write `$1 if $3`.',
    ]),
  },
  {
    title: 'Comprehension without for',
    lessonId: 'list-comprehensions',
    pattern: UNDEFINED_NAME,
    explain: ({ line }, name) => {
      const [value, source] = captureGroups(line, /(?:^|[ (=])\[([^[\]]+?) in ([^[\]]+)\]/);
      return (
        value.split(/\W/).includes(name) &&
        !/ (?:for|if) /.test(value) &&
        !line.includes(' for ') &&
        `A comprehension needs \`for\` and a name before \`in\`. Write \`[${value} for ${name} in ${source}]\`.`
      );
    },
  },
  {
    title: 'f-string written incorrectly',
    lessonId: 'f-strings',
    pattern: /^name 'f' is not defined/,
    explain: matchLine(
      [
        /^(.*)\bf\(("[^"]*"|'[^']*')\)(.*)$/,
        'The `f` of an f-string must touch the opening quote. Write `$1f$2$3`.',
      ],
      [
        /^(.*\()f *[,+] *(["'].*)$/,
        'The `f` of an f-string must touch the opening quote. Write `$1f$2`.',
      ],
    ),
  },
  {
    title: 'Method before its value',
    lessonId: 'cleaning-up-text',
    pattern: UNDEFINED_NAME,
    explain: (context, name) => {
      const [receiver] = captureGroups(context.after, /^\.(\w+)/);
      return (
        findMethodOwners(name).includes(getTypeName(context, receiver)) &&
        `The value comes first, then the dot, then the method. Write \`${receiver}.${name}\` instead of \`${name}.${receiver}\`.`
      );
    },
  },
  {
    title: 'Comma instead of dot',
    lessonId: 'cleaning-up-text',
    pattern: UNDEFINED_NAME,
    explain: (context, name) => {
      const [receiver] = captureGroups(context.before, /\b(\w+),$/);
      return (
        findMethodOwners(name).includes(getTypeName(context, receiver)) &&
        `A dot joins a method to its value, not a comma. Write \`${receiver}.${name}\`.`
      );
    },
  },
  {
    title: 'Named value needs =',
    lessonId: 'defaults-and-keywords',
    pattern: UNDEFINED_NAME,
    explain: ({ before, after, statements }, name) => {
      if (!hasOpenBracket(before) || !/(?:\.sort\(|, *)$/.test(before)) return null;
      if (name === 'reverse' && after.startsWith(')'))
        return '`reverse` is a setting, so it needs a value. Write `reverse=True`.';
      const isParameter =
        /^(?:sep|end|key|reverse|start|encoding)$/.test(name) ||
        findStatement(statements, /^def .*[(, ]NAME *=/, name);
      if (/^(?:sep|end)$/.test(name) && after.startsWith('('))
        return `\`${name}\` is a setting, not a function. Give it its value with \`=\`, as in \`${name}="-"\`.`;
      return (
        isParameter &&
        /^ *==/.test(after) &&
        `Two equals signs compare, and one passes a value by name. Write \`${name}=\`.`
      );
    },
  },
  {
    title: 'key needs a function',
    lessonId: 'sorting',
    pattern: MISSING_NAME,
    explain: ({ before, after, tokens }, name) => {
      const isInCall = tokens.some(({ text, opener }) => text === 'key' && opener);
      const [part] = captureGroups(after, /^(\[[^[\]]+\]|\.\w+(?:\(\))?)/);
      return (
        part &&
        isInCall &&
        name !== 'operator' &&
        /\bkey *= *$/.test(before) &&
        `\`key=\` needs a function that picks the part to compare. Write \`key=lambda ${name}: ${name}${part}\`.`
      );
    },
  },
  {
    title: 'Text without quotes',
    lessonId: 'first-program',
    pattern: UNDEFINED_NAME,
    explain: matchLine(
      [
        /^.*\bencoding *= *(\w+-\d+).*$/,
        'The name of an encoding is text, so it needs quotes. Write `encoding="$1"`.',
      ],
      [
        /^(\w+) *= *(?:\w+\()?input\(\1\)+$/,
        'The brackets of `input()` hold the question to show, which needs quotes. Write `input("$1")`.',
      ],
    ),
  },
  {
    title: 'Double == when storing',
    lessonId: 'variables',
    typePattern: /^(?:Name|UnboundLocal|Key|Attribute)Error$/,
    explain: ({ before, after, line, statement }) =>
      before === '' &&
      statement?.text.startsWith(line) &&
      /^ *==/.test(after) &&
      `Two equals signs compare, and one stores a value. Write \`${line.replace('==', '=')}\`.`,
  },
];
