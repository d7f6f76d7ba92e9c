import { isUsedElsewhere, listBindings } from '@/domain/errors/definitions';
import { captureGroups, hasOpenBracket } from '@/domain/errors/expressions';
import { findMethodOwners } from '@/domain/errors/library-names';
import { matchLine } from '@/domain/errors/match-line';
import { MISSING_NAME } from '@/domain/errors/message-patterns';
import { adviseRewrite } from '@/domain/errors/rule';
import { createFamily } from '@/domain/errors/rule-builders';
import { findStatement, isClassMember, regex } from '@/domain/errors/statements';
import { TWO_LOOPS_RULE } from '@/domain/errors/syntax-rules/block-rules';
import { getTypeName } from '@/domain/errors/values';
import { BUILTINS } from '@/domain/syntax/python-names';

/** Lines that are valid Python with another meaning, so that a name seems to be missing. */
export const MISREAD_LINE_RULES = createFamily({ pattern: MISSING_NAME }, [
  {
    title: 'Double == when storing',
    entryId: 'assignment',
    typePattern: /^(?:Name|UnboundLocal|Key|Attribute)Error$/,
    pattern: undefined,
    explain: ({ before, after, line, statement }) =>
      before === '' &&
      statement?.text.startsWith(line) &&
      /^ *==/.test(after) &&
      adviseRewrite(
        'Two equals signs compare, and one stores a value.',
        line,
        line.replace('==', '='),
      ),
  },
  {
    title: 'Name and type swapped',
    entryId: 'type-hint',
    explain: ({ statements }, name) => {
      const pattern = regex`^def .*\b(int|float|str|bool|list|dict) *: *${name}\b`;
      const header = findStatement(statements, pattern);
      const [typeName] = captureGroups(header?.text ?? '', pattern);
      const message = `A parameter's name comes before the colon, and its type after it. Write \`${name}: ${typeName}\`.`;
      return header && { message, line: header.lineNumber };
    },
  },
  {
    title: 'Colon instead of =',
    entryId: 'assignment',
    explain: ({ statements }, name) => {
      const annotation = findStatement(statements, regex`^${name} *:[^=]+$`);
      if (!annotation || isClassMember(annotation)) return null;
      const value = annotation.text.replace(/^\w+ *: */, '');
      const message = `The colon on line ${annotation.lineNumber} only describes \`${name}\`, and gives it no value. Write \`${name} = ${BUILTINS.has(value) ? '…' : value}\`.`;
      return { message, line: annotation.lineNumber };
    },
  },
  {
    title: 'Named value needs =',
    entryId: 'keyword-argument',
    explain: ({ before, after, statements }, name) => {
      if (!hasOpenBracket(before) || !/(?:\.sort\(|, *)$/.test(before)) return null;
      if (name === 'reverse' && after.startsWith(')'))
        return '`reverse` is a setting, so it needs a value. Write `reverse=True`.';
      const isParameter =
        /^(?:sep|end|key|reverse|start|encoding)$/.test(name) ||
        findStatement(statements, regex`^def .*[(, ]${name} *=`);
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
    entryId: 'lambda',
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
    title: 'Key needs quotes',
    entryId: 'key',
    explain: ({ before, after, tokens, error }, name) => {
      const isLookup =
        /(?:\[|\.get\()$/.test(before) &&
        error.variables.some(({ valueText }) => valueText.includes(`'${name}':`));
      const isLiteralKey =
        /^ *:/.test(after) &&
        tokens.some(({ text, opener }) => text === name && opener?.text === '{') &&
        !tokens.some(({ text }) => text === 'for');
      return (
        (isLookup || isLiteralKey) &&
        `Without quotes, Python reads the key \`${name}\` as a variable. Write \`"${name}"\`.`
      );
    },
  },
  TWO_LOOPS_RULE,
  {
    title: 'Loop parts swapped',
    entryId: 'for',
    explain: (context, name) => {
      const [items] = captureGroups(context.line, regex`^for (\w+) in ${name}:$`);
      return (
        /^(?:str|list|tuple|dict|set)$/.test(getTypeName(context, items)) &&
        isUsedElsewhere(context, name) &&
        `The new name comes first, and what it goes through comes after \`in\`. Write \`for ${name} in ${items}:\`.`
      );
    },
  },
  {
    title: 'while instead of for',
    entryId: 'for',
    explain: (context, name) =>
      context.line.startsWith(`while ${name} in `) &&
      listBindings(context, name).length === 0 &&
      `\`while\` only tests a condition, and does not give \`${name}\` its values. Write \`${context.line.replace('while', 'for')}\`.`,
  },
  {
    title: 'Comprehension written incorrectly',
    entryId: 'list-comprehension',
    explain: matchLine(
      [
        /^(.* for (\w+) in [\w.]+) and (.*\b\2\b.*)$/,
        'A comprehension filters with `if`, not `and`. Write `$1 if $3`.',
      ],
      [
        /^(?!.* (?:for|if) )(?:.*[ (=])?\[((?:\w+\()?([A-Za-z_]\w*)[^[\]]*?) in ([^[\]]+)\]/,
        'A comprehension needs `for` and a name before `in`. Write `[$1 for $2 in $3]`.',
      ],
    ),
  },
  {
    title: 'Text without quotes',
    entryId: 'string-literal',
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
    title: 'f-string written incorrectly',
    entryId: 'f-string',
    pattern: /^name 'f' is not defined/,
    explain: matchLine([
      /\bf(?:\(("[^"]*"|'[^']*')\)| *[,+] *("[^"]*"|'[^']*'))/,
      'The `f` of an f-string must touch the opening quote.',
      'f$1$2',
    ]),
  },
  {
    title: 'Method written incorrectly',
    entryId: 'dot-notation',
    explain: (context, name) => {
      const [text] = captureGroups(context.line, regex`\b(${name}\.\w+|\w+,${name})\b`);
      const receiver = text.split(/[.,]/).find((word) => word !== name) ?? '';
      return (
        findMethodOwners(name).includes(getTypeName(context, receiver)) &&
        `The value comes first, then a dot, then the method. Write \`${receiver}.${name}\` instead of \`${text}\`.`
      );
    },
  },
]);
