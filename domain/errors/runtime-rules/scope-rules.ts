import type { ErrorContext } from '@/domain/errors/error-context';
import { getKeywordLessonId } from '@/domain/errors/lesson-links';
import type { ErrorRule } from '@/domain/errors/rule';
import { countEdits, findSimilarName } from '@/domain/errors/spelling';
import {
  createNamePattern,
  findEnclosing,
  findStatement,
  getDefinedName,
  getFirstWord,
  listBody,
  listBoundNames,
  type Statement,
} from '@/domain/errors/statements';
import { getTypeName, getValue, isFunctionType } from '@/domain/errors/values';
import { BUILTINS } from '@/domain/syntax/python-names';

const UNDEFINED_NAME = /^name '(.+?)' is not defined/;
const UNBOUND_NAME = /^cannot access (?:local|free) variable '(.+?)'/;
const MISSING_NAME = /^(?:name|cannot access (?:local|free) variable) '(.+?)'/;

function listBindings({ statements }: ErrorContext, name: string): Statement[] {
  return statements.filter(
    (statement) => statement.text.includes(name) && listBoundNames(statement).includes(name),
  );
}

/** Lists the statements that bind `name` where the failing line can see it. */
function listVisibleBindings(context: ErrorContext, name: string): Statement[] {
  const scope = findEnclosing(context.statement, 'def', 'class');
  return listBindings(context, name).filter((binding) => {
    const bindingScope = findEnclosing(binding, 'def', 'class');
    if (bindingScope === scope) return true;
    return (
      context.error.typeName === 'NameError' &&
      (!bindingScope || bindingScope === findEnclosing(scope, 'def'))
    );
  });
}

/** Names that the program binds somewhere, but not where or when they are used. */
export const SCOPE_RULES: ErrorRule[] = [
  {
    title: 'Changing an outside variable',
    lessonId: 'local-and-global',
    typePattern: /^UnboundLocalError$/,
    pattern: UNBOUND_NAME,
    explain: (context, name) => {
      const scope = findEnclosing(context.statement, 'def');
      if (
        context.after.startsWith('(') &&
        (BUILTINS.has(name) || isFunctionType(getTypeName(context, name)))
      ) {
        return `This function has a variable called \`${name}\`, which hides the function \`${name}()\`. Give the variable another name.`;
      }
      const outerScope = findEnclosing(scope, 'def');
      const isInOuterFunction =
        outerScope &&
        (findStatement([outerScope], /[(, ]NAME\b/, name) ||
          listBindings(context, name).some(
            (binding) => findEnclosing(binding, 'def') === outerScope,
          ));
      return (
        (isInOuterFunction || getValue(context, name)) &&
        `\`${getDefinedName(scope)}\` assigns to \`${name}\`, so it gets its own \`${name}\`, which has no value yet. Pass the value in and return the new one, or start the function with \`${isInOuterFunction ? 'nonlocal' : 'global'} ${name}\`.`
      );
    },
  },
  {
    title: 'Missing self parameter',
    lessonId: 'init-and-self',
    pattern: /^name '(self|cls)' is not defined/,
    explain: ({ statement }, name) => {
      const method = findEnclosing(statement, 'def');
      return method
        ? {
            message: `\`${getDefinedName(method)}\` uses \`${name}\`, but has no parameter with that name. Make \`${name}\` its first parameter on line ${method.lineNumber}.`,
          }
        : `\`${name}\` only exists inside a method. Indent this line into one, or use the name of your object instead.`;
    },
  },
  {
    title: 'Name was deleted',
    lessonId: 'variables',
    pattern: MISSING_NAME,
    explain: ({ statements, lineNumber }, name) => {
      const statement = findStatement(statements, /^del NAME$|^except .* as NAME:/, name);
      if (!statement || statement.lineNumber >= lineNumber) return null;
      return getFirstWord(statement) === 'del'
        ? `\`${name}\` was removed by \`del\` on line ${statement.lineNumber}. Use it before that line, or give it a new value.`
        : `\`${name}\` only exists inside the \`except\` block on line ${statement.lineNumber}. Use it there, or copy it to another variable.`;
    },
  },
  {
    title: 'Missing self before name',
    lessonId: 'init-and-self',
    pattern: MISSING_NAME,
    explain: ({ statement }, name) => {
      const owner = findEnclosing(statement, 'class');
      const body = owner && findEnclosing(statement, 'def') ? listBody(owner) : [];
      const member = body.find(
        (candidate) => candidate.parent === owner && listBoundNames(candidate).includes(name),
      );
      const assignment = findStatement(body, /^self\.NAME *=/, name);
      if (assignment && assignment === statement) return null;
      const prefix =
        member && getFirstWord(member) !== 'def' && !member.text.includes(':')
          ? getDefinedName(owner)
          : 'self';
      return (
        (member ?? assignment) &&
        `\`${name}\` belongs to the ${prefix === 'self' ? 'object' : 'class'}, so a method cannot use it by its bare name. Write \`${prefix}.${name}\`.`
      );
    },
  },
  {
    title: 'Assignment never ran',
    lessonId: 'if-statements',
    pattern: MISSING_NAME,
    explain: (context, name) => {
      const binding = listVisibleBindings(context, name)
        .filter(({ lineNumber }) => lineNumber < context.lineNumber)
        .pop();
      const header = getFirstWord(binding) === 'for' ? binding : binding?.parent;
      const keyword = getFirstWord(header);
      if (!binding || !header || /^(?:def|class)$/.test(keyword)) return null;
      const reason =
        keyword === 'try'
          ? 'an error ended the `try` block first'
          : `the \`${keyword}\` block on line ${header.lineNumber} did not run`;
      return {
        message: `\`${name}\` would get its value on line ${binding.lineNumber}, but ${reason}. Give \`${name}\` a value in every case, for example before that block.`,
        lessonId: getKeywordLessonId(keyword),
      };
    },
  },
  {
    title: 'No starting value',
    lessonId: 'changing-a-variable',
    pattern: MISSING_NAME,
    explain: (context, name) => {
      const { line, error } = context;
      const isUpdate = createNamePattern(/^NAME *(?:[-+*/%]+=|=(?!=))/, name).test(line);
      const isTypo =
        error.typeName === 'NameError' &&
        findSimilarName(
          name,
          error.variables.map((variable) => variable.name),
        );
      if (!isUpdate || isTypo || /^[.(]/.test(context.after)) return null;
      return `This line works out a new \`${name}\` from the old one, but there is no old one yet. Give it a starting value earlier, such as \`${name} = 0\` for a number or \`${name} = ""\` for text.`;
    },
  },
  {
    title: 'Used before it exists',
    lessonId: 'variables',
    pattern: MISSING_NAME,
    explain: (context, name) => {
      const bindings = listVisibleBindings(context, name).filter(
        (binding) => binding !== context.statement,
      );
      const [binding] = bindings;
      if (!binding || (context.line.startsWith(`${name} ==`) && context.before === '')) return null;
      if (getDefinedName(binding)) {
        return {
          message: `Python runs from top to bottom, and \`${name}\` is not defined until line ${binding.lineNumber}. Move the code that uses it below the end of that definition.`,
          lessonId: getKeywordLessonId(getFirstWord(binding)),
        };
      }
      return `Python runs from top to bottom, and \`${name}\` only gets its value on line ${binding.lineNumber}, which has not run yet. Give it a value before it is used.`;
    },
  },
  {
    title: 'Name lives somewhere else',
    lessonId: 'local-and-global',
    pattern: UNDEFINED_NAME,
    explain: (context, name) => {
      const { statements, statement, error } = context;
      const [binding] = listBindings(context, name).filter((candidate) => candidate !== statement);
      const attribute = findStatement(statements, /^self\.NAME *=/, name);
      const owner =
        findEnclosing(attribute === statement ? undefined : attribute, 'class') ??
        findEnclosing(binding, 'def', 'class') ??
        findStatement(statements, /^def \w+ *\((?:.*[ ,*])?NAME *[,:=)]/, name);
      const ownerName = getDefinedName(owner);
      if (!owner || error.variables.some((variable) => countEdits(name, variable.name) === 0))
        return null;
      if (getFirstWord(owner) === 'class') {
        const objectName =
          error.variables.find(({ typeName }) => typeName === ownerName)?.name ?? ownerName;
        return {
          message: `\`${name}\` belongs to the class \`${ownerName}\`, so it needs an object and a dot in front. Write \`${objectName}.${name}\`.`,
          lessonId: 'methods',
        };
      }
      if (findStatement(listBody(owner), /^global .*\bNAME\b/, name))
        return `\`${name}\` is only created when \`${ownerName}\` runs, and that has not happened yet. Call it first.`;
      if (!binding)
        return `\`${name}\` is a parameter of \`${ownerName}\`, so it only exists inside that function. Here, use a real value or a variable of your own.`;
      const isReturned = findStatement(listBody(owner), /^return NAME$/, name);
      return `\`${name}\` is created inside \`${ownerName}\`, so it only exists there. ${isReturned ? 'Store' : 'Return it, and store'} the result of the call: \`${name} = ${ownerName}(${owner.text.includes('()') ? '' : '…'})\`.`;
    },
  },
  {
    title: 'Name only inside comprehension',
    lessonId: 'list-comprehensions',
    pattern: UNDEFINED_NAME,
    explain: ({ statements, statement }, name) => {
      const comprehension = findStatement(statements, /. for NAME in /, name);
      if (comprehension && comprehension === statement)
        return `\`${name}\` is used outside the reach of its \`for\`. In a comprehension, write the \`for\` parts in the same order as nested loops.`;
      return (
        comprehension &&
        `\`${name}\` only exists inside the comprehension on line ${comprehension.lineNumber}. Use the result of the comprehension instead.`
      );
    },
  },
];
