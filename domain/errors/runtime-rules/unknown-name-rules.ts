import { findDefinition, findRelatedName } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups } from '@/domain/errors/expressions';
import { listMemberExpressions } from '@/domain/errors/instances';
import { findMethodOwners, listModuleNames } from '@/domain/errors/library-names';
import { UNDEFINED_NAME } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { unmaskText } from '@/domain/errors/scan-program';
import { findEnclosing, findStatement, getFirstWord, regex } from '@/domain/errors/statements';
import { findLoopVariable } from '@/domain/errors/value-origins';
import { formatNames, getTypeName, isNumberType } from '@/domain/errors/values';

/** The comparison that an English word stands for, as in `number is even`. */
const PROPERTY_TESTS = new Map(
  Object.entries({
    even: 'NAME % 2 == 0',
    odd: 'NAME % 2 == 1',
    empty: 'len(NAME) == 0',
    blank: 'NAME == ""',
    positive: 'NAME > 0',
    digit: 'NAME.isdigit()',
    negative: 'NAME < 0',
  }),
);

function getUnknownNameAdvice(context: ErrorContext, name: string): string {
  const { before, after, statement } = context;
  const [loopName] = captureGroups(after, /\bfor (\w+) in /);
  if (loopName && loopName !== '_' && !before.split(/\W/).includes(loopName))
    return `The \`for\` here calls each item \`${loopName}\`, so use that name if you meant the item.`;
  const block = findEnclosing(statement, 'with');
  if (block && !block.text.includes(' as '))
    return `To name the file, end line ${block.lineNumber} with \`as ${name}:\`.`;
  const relatedName = findRelatedName(context, name);
  if (
    findStatement(context.statements, regex`(?:^|[^.\w])${name}\.append\(`) &&
    getTypeName(context, relatedName ?? '') !== 'list'
  )
    return `Create the list first with \`${name} = []\`.`;
  const [member] = captureGroups(after, /^\.(\w+)\(/);
  if (member && findMethodOwners(member).length === 0 && !findDefinition(context, member))
    return `If it is a module, add \`import ${name}\` at the top; if not, give it a value first.`;
  if (statement?.text === `self.${name} = ${name}`)
    return `Add \`${name}\` to the parameters of this method.`;
  const [value] = captureGroups(after, /^ (?:-|is|<-) (.+)/);
  if (value && statement?.text.startsWith(name))
    return `To store a value, write \`${name} = ${value}\`.`;
  if (/\w\[$/.test(before) && after.startsWith(']') && /^(?:first|last|end)$/.test(name))
    return 'Positions are numbers: `[0]` is the first item, and `[-1]` is the last.';
  const [subject, negation] = captureGroups(before, /\b([A-Za-z_]\w*) (?:is|==) (not )?$/);
  const test = PROPERTY_TESTS.get(name);
  if (subject && test)
    return `To test for that, write \`${negation}${test.replace('NAME', subject)}\`.`;

  const [container] = captureGroups(before, /([\w.]+)\[[^[\]]*$/);
  const isPosition = /^(?:str|list|tuple)$/.test(getTypeName(context, container));
  const item = isPosition && findLoopVariable(context, container);
  if (item)
    return `To get each position as well, write \`for ${name}, ${item} in enumerate(${container})\`.`;

  const isWholeValue = /(?:[=([{,:+]|return) *$/.test(before) && /^ *(?:$|[)\]},:+])/.test(after);
  const isInFString = /["'][^"']*\{$/.test(before) && /\bf["']/.test(before);
  const mayBeText =
    isWholeValue &&
    !/[_\d]/.test(name) &&
    !isNumberType(getTypeName(context, captureGroups(before, /([\w.]+) *\+ *$/)[0])) &&
    !isInFString &&
    !isPosition &&
    !/\b(?:len|range|int|float|sum|max|min|sorted)\($|^for /.test(before);
  if (relatedName)
    return `If you meant \`${relatedName}\`, use that name; if not, give \`${name}\` a value first${mayBeText ? ', or put it in quotes as text' : ''}.`;
  if (mayBeText && /^[A-Z][a-z]/.test(name))
    return `If it is text, put it in quotes: \`"${name}"\`. If it is a variable, give it a value first.`;
  const advice = `Give it a value with \`${name} = …\` before this line${findEnclosing(statement, 'def') ? ', or make it a parameter' : ''}.`;
  return mayBeText ? `${advice} If you meant the word itself, write \`"${name}"\`.` : advice;
}

/** Names that resemble nothing known, diagnosed by how the line uses them. */
export const UNKNOWN_NAME_RULES: ErrorRule[] = [
  {
    title: 'Unknown exception type',
    entryId: 'custom-exception',
    pattern: UNDEFINED_NAME,
    explain: ({ before, statement }, name) => {
      const handler = findEnclosing(statement, 'except');
      if (handler && /^(?:e|err|error|exc?)$/.test(name) && !handler.text.includes(' as ')) {
        return {
          message: `The exception has not been given the name \`${name}\`. Write \`${handler.text.replace(/^except *:/, 'except Exception:').replace(/ *:$/, ` as ${name}:`)}\`.`,
          entryId: 'try',
        };
      }
      return (
        /^(?:except|raise)\b[\w (,]*$/.test(before) &&
        !/\w\(/.test(before) &&
        `There is no exception called \`${name}\`. Use the exact name from the error report, such as \`ValueError\`, or define it with \`class ${name}(Exception):\`.`
      );
    },
  },
  {
    title: 'Function never defined',
    entryId: 'def',
    pattern: UNDEFINED_NAME,
    explain: ({ after, error }, name) => {
      const definedNames = error.variables
        .filter(
          (variable) =>
            /^(?:function|type)$/.test(variable.typeName) && variable.name !== error.functionName,
        )
        .map((variable) => variable.name);
      const ownModule = error.variables.find(
        ({ typeName, valueText }) =>
          typeName === 'module' &&
          !listModuleNames().includes(valueText.slice('<module '.length, -1)),
      );
      if (ownModule && after.startsWith('('))
        return `\`${name}\` is not defined in this program. If it is in \`${ownModule.name}\`, write \`${ownModule.name}.${name}\`.`;
      const advice =
        definedNames.length > 0
          ? `use a name that you did define: ${formatNames(definedNames.slice(0, 3))}`
          : 'check its spelling';
      return (
        after.startsWith('(') &&
        `\`${name}\` is called here, but is not defined or imported anywhere. Create it with \`${/^[A-Z]/.test(name) ? 'class' : 'def'}\`, or ${advice}.`
      );
    },
  },
  {
    title: 'File name needs quotes',
    entryId: 'string-literal',
    pattern: UNDEFINED_NAME,
    explain: ({ after }, name) => {
      const [extension] = captureGroups(
        after,
        /^((?:[-/]\w+)*\.(?:txt|csv|json|log|md|db|py))\b(?!\()/,
      );
      return (
        extension &&
        `Without quotes, Python reads \`${name}\` as a variable. A file name is text, so write \`"${name}${extension}"\`.`
      );
    },
  },
  {
    title: 'Unknown parent class',
    entryId: 'inheritance',
    pattern: UNDEFINED_NAME,
    explain: ({ statement }, name) =>
      getFirstWord(statement) === 'class' &&
      `The brackets of a \`class\` line hold a parent class, and there is none called \`${name}\`. Values for each object belong in \`def __init__(self, …):\`.`,
  },
  {
    title: 'Field needs a type',
    entryId: 'dataclasses-dataclass',
    pattern: UNDEFINED_NAME,
    explain: ({ statement }, name) =>
      statement?.text === name &&
      getFirstWord(statement.parent) === 'class' &&
      `A bare name in a class does not create a field. Give it a type, as in \`${name}: str\`, or a value.`,
  },
  {
    title: 'key needs a function',
    entryId: 'sorted',
    pattern: UNDEFINED_NAME,
    explain: ({ before }, name) =>
      /[(,] *key *= *$/.test(before) &&
      `Nothing is called \`${name}\` here. \`key=\` needs a function that picks the part to compare, such as \`lambda item: item[1]\`.`,
  },
  {
    title: 'Name needs its owner',
    entryId: 'dot-notation',
    pattern: UNDEFINED_NAME,
    explain: (context, name) => {
      const [expression] = listMemberExpressions(context, name);
      if (!expression || unmaskText(context.before).includes(`${expression} `)) return null;
      return {
        message: `\`${name}\` is stored inside another value, so it cannot be used on its own. Say whose it is, as in \`${expression}\`.`,
        entryId: expression.endsWith(']') ? 'dictionary' : undefined,
      };
    },
  },
  {
    title: 'Answer was not stored',
    entryId: 'input',
    pattern: UNDEFINED_NAME,
    explain: ({ statements, lineNumber }, name) => {
      const question = findStatement(statements, /^(?:int\(|float\(|print\()?input\(/);
      if (
        !question ||
        question.lineNumber >= lineNumber ||
        /press/i.test(unmaskText(question.text))
      )
        return null;
      return `Nothing is called \`${name}\`, and the answer on line ${question.lineNumber} is not kept. Store it with \`${name} = ${question.text.replace(/^print\((.*)\)$/, '$1')}\`.`;
    },
  },
  {
    title: 'Name has no value',
    entryId: 'name-error',
    pattern: UNDEFINED_NAME,
    explain: (context, name) =>
      `Python reads \`${name}\` as a variable, but nothing has that name. ${getUnknownNameAdvice(context, name)}`,
  },
];
