import { findDefinition, findRelatedName } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups, hasWord } from '@/domain/errors/expressions';
import { findMethodOwners, listModuleNames } from '@/domain/errors/library-names';
import { UNDEFINED_NAME } from '@/domain/errors/message-patterns';
import { createFamily } from '@/domain/errors/rule-builders';
import { unmaskText } from '@/domain/errors/scan-program';
import { findEnclosing, findStatement, getFirstWord, regex } from '@/domain/errors/statements';
import { findLoopVariable, listLocalVariables } from '@/domain/errors/value-origins';
import { formatNames, getTypeName, isNumberType } from '@/domain/errors/values';

/** What follows the subject in the test that an English word stands for, as in `number is even`. */
const PROPERTY_TESTS = new Map(
  Object.entries({
    even: ' % 2 == 0',
    odd: ' % 2 == 1',
    blank: ' == ""',
    positive: ' > 0',
    negative: ' < 0',
    digit: '.isdigit()',
  }),
);

/** Advises on a construct that shows what `name` was meant to be. */
function getConstructAdvice(context: ErrorContext, name: string): string | undefined {
  const { before, after, statement } = context;
  const [loopName] = captureGroups(after, /\bfor (\w+) in /);
  if (loopName && loopName !== '_' && !hasWord(before, loopName))
    return `The \`for\` here calls each item \`${loopName}\`, so use that name if you meant the item.`;
  const block = findEnclosing(statement, 'with', 'except');
  const isAlias = getFirstWord(block) === 'with' || /^(?:e|err|error|exc?)$/.test(name);
  if (block && isAlias && !block.text.includes(' as '))
    return `Give it that name on line ${block.lineNumber}: \`${block.text.replace(/^except *:/, 'except Exception:').replace(/ *:$/, ` as ${name}:`)}\`.`;
  if (/[(,] *key *= *$/.test(before))
    return '`key=` needs a function that picks the part to compare, such as `lambda item: item[1]`.';
  const isList = findStatement(context.statements, regex`(?:^|[^.\w])${name}\.append\(`);
  if (isList && getTypeName(context, findRelatedName(context, name) ?? '') !== 'list')
    return `Create the list first with \`${name} = []\`.`;
  const [member] = captureGroups(after, /^\.(\w+)\(/);
  if (member && findMethodOwners(member).length === 0 && !findDefinition(context, member))
    return `If it is a module, add \`import ${name}\` at the top; if not, give it a value first.`;
  if (statement?.text === `self.${name} = ${name}`)
    return `Add \`${name}\` to the parameters of this method.`;
  const [value] = captureGroups(after, /^ (?:-|is|<-) (.+)/);
  if (value && before === '') return `To store a value, write \`${name} = ${value}\`.`;
  if (/\w\[$/.test(before) && after.startsWith(']') && /^(?:first|last|end)$/.test(name))
    return 'Positions are numbers: `[0]` is the first item, and `[-1]` is the last.';
  const [subject, negation] = captureGroups(before, /\b([A-Za-z_]\w*) (?:is|==) (not )?$/);
  if (subject && name === 'empty')
    return `To test for that, write \`${negation}len(${subject}) == 0\`.`;
  const test = subject && PROPERTY_TESTS.get(name);
  return test ? `To test for that, write \`${negation}${subject}${test}\`.` : undefined;
}

function getValueAdvice(context: ErrorContext, name: string): string {
  const { before, after, statement } = context;
  const [container] = captureGroups(before, /([\w.]+)\[[^[\]]*$/);
  const isPosition = /^(?:str|list|tuple)$/.test(getTypeName(context, container));
  const item = isPosition && findLoopVariable(context, container);
  if (item)
    return `To get each position as well, write \`for ${name}, ${item} in enumerate(${container})\`.`;
  const isWholeValue = /(?:[=([{,:+]|return) *$/.test(before) && /^ *(?:$|[)\]},:+])/.test(after);
  const isInFString = /["'][^"']*\{$/.test(before) && /\bf["']/.test(before);
  const isNumeric =
    isPosition ||
    isNumberType(getTypeName(context, captureGroups(before, /([\w.]+) *\+ *$/)[0])) ||
    /\b(?:len|range|int|float|sum|max|min|sorted)\($|^for /.test(before);
  const mayBeText = isWholeValue && !/[_\d]/.test(name) && !isInFString && !isNumeric;
  const relatedName = findRelatedName(context, name);
  if (relatedName)
    return `If you meant \`${relatedName}\`, use that name; if not, give \`${name}\` a value first${mayBeText ? ', or put it in quotes as text' : ''}.`;
  if (mayBeText && /^[A-Z][a-z]/.test(name))
    return `If it is text, put it in quotes: \`"${name}"\`. If it is a variable, give it a value first.`;
  const advice = `Give it a value with \`${name} = …\` before this line${findEnclosing(statement, 'def') ? ', or make it a parameter' : ''}.`;
  return mayBeText ? `${advice} If you meant the word itself, write \`"${name}"\`.` : advice;
}

/** Names that resemble nothing known, diagnosed by how the line uses them. */
export const UNKNOWN_NAME_RULES = createFamily({ pattern: UNDEFINED_NAME }, [
  {
    title: 'Unknown exception type',
    entryId: 'custom-exception',
    explain: ({ before }, name) =>
      /^(?:except|raise)\b[\w (,]*$/.test(before) &&
      !/\w\(/.test(before) &&
      `There is no exception called \`${name}\`. Use the exact name from the error report, such as \`ValueError\`, or define it with \`class ${name}(Exception):\`.`,
  },
  {
    title: 'Function never defined',
    entryId: 'def',
    explain: ({ after, error }, name) => {
      if (!after.startsWith('(')) return null;
      const ownModule = error.variables.find(
        ({ typeName, valueText }) =>
          typeName === 'module' &&
          !listModuleNames().includes(valueText.slice('<module '.length, -1)),
      );
      if (ownModule)
        return `\`${name}\` is not defined in this program. If it is in \`${ownModule.name}\`, write \`${ownModule.name}.${name}\`.`;
      const definedNames = error.variables
        .filter(({ typeName }) => typeName === 'function' || typeName === 'type')
        .map((variable) => variable.name)
        .filter((definedName) => definedName !== error.functionName);
      const examples = formatNames(definedNames.slice(0, 3));
      return `\`${name}\` is called here, but is not defined or imported anywhere. Create it with \`${/^[A-Z]/.test(name) ? 'class' : 'def'}\`, or ${examples ? `use a name that you did define: ${examples}` : 'check its spelling'}.`;
    },
  },
  {
    title: 'File name needs quotes',
    entryId: 'string-literal',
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
    explain: ({ statement }, name) =>
      getFirstWord(statement) === 'class' &&
      `The brackets of a \`class\` line hold a parent class, and there is none called \`${name}\`. Values for each object belong in \`def __init__(self, …):\`.`,
  },
  {
    title: 'Field needs a type',
    entryId: 'dataclasses-dataclass',
    explain: ({ statement }, name) =>
      statement?.text === name &&
      getFirstWord(statement.parent) === 'class' &&
      `A bare name in a class does not create a field. Give it a type, as in \`${name}: str\`, or a value.`,
  },
  {
    title: 'Name needs its owner',
    entryId: 'attribute',
    explain: (context, name) => {
      const owner = listLocalVariables(context).find(
        ({ attributes, keys }) =>
          keys?.includes(`'${name}'`) || attributes?.some((attribute) => attribute.name === name),
      );
      if (!owner) return null;
      const expression = owner.keys ? `${owner.name}["${name}"]` : `${owner.name}.${name}`;
      if (unmaskText(context.before).includes(`${expression} `)) return null;
      const message = `\`${name}\` is stored inside another value, so it cannot be used on its own. Say whose it is, as in \`${expression}\`.`;
      return owner.keys ? { message, entryId: 'key' } : message;
    },
  },
  {
    title: 'Answer was not stored',
    entryId: 'input',
    explain: ({ statements, lineNumber }, name) => {
      const question = findStatement(statements, /^(?:int\(|float\(|print\()?input\(/);
      if (!question || question.lineNumber >= lineNumber) return null;
      if (/press/i.test(unmaskText(question.text))) return null;
      return `Nothing is called \`${name}\`, and the answer on line ${question.lineNumber} is not kept. Store it with \`${name} = ${question.text.replace(/^print\((.*)\)$/, '$1')}\`.`;
    },
  },
  {
    title: 'Name has no value',
    entryId: 'name-error',
    explain: (context, name) =>
      `Python reads \`${name}\` as a variable, but nothing has that name. ${getConstructAdvice(context, name) ?? getValueAdvice(context, name)}`,
  },
]);
