import { findDefinition, listBoundNames, listInheritedBody } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups } from '@/domain/errors/expressions';
import { findInstance } from '@/domain/errors/instances';
import { MISSING_ATTRIBUTE } from '@/domain/errors/message-patterns';
import type { ErrorRule, RuleResult } from '@/domain/errors/rule';
import { countEdits, findSimilarName } from '@/domain/errors/spelling';
import {
  findEnclosing,
  findStatement,
  getDefinedName,
  getFirstWord,
  regex,
  type Statement,
} from '@/domain/errors/statements';
import { formatNames } from '@/domain/errors/values';

/** `bike.colour = …`; the group is the attribute. */
const OUTSIDE_ASSIGNMENT = /^(?!self\.)\w+\.(\w+) *=[^=]/;

interface ClassFacts {
  className: string;
  /** The missing attribute. */
  name: string;
  /** The statements of the class, followed by those of its ancestors. */
  body: Statement[];
  /** The first `self.name = …` in `body`. */
  assignment: Statement | undefined;
}

function listMemberNames(body: Statement[]): string[] {
  const names = body.flatMap((statement) =>
    getFirstWord(statement.parent) === 'class'
      ? listBoundNames(statement)
      : captureGroups(statement.text, /^self\.(\w+) *[:=]/)[0],
  );
  const fieldNames = body.map(({ text, parent }) =>
    getFirstWord(parent) === 'class' ? captureGroups(text, /^(\w+) *:/)[0] : '',
  );
  return [...new Set([...fieldNames, ...names])].filter(Boolean);
}

/** Applies `explain` when the class in the message is defined by the program. */
function matchOwnClass(
  explain: (context: ErrorContext, facts: ClassFacts) => RuleResult,
): ErrorRule['explain'] {
  return (context, className, name) => {
    const body = listInheritedBody(context, className);
    const assignment = findStatement(
      body.filter((statement) => statement !== context.statement),
      regex`^self\.${name} *(?::|=[^=])`,
    );
    return (
      findStatement(context.statements, regex`^class ${className}\b`) &&
      explain(context, { className, name, body, assignment })
    );
  };
}

/** Missing attributes of the program's own classes. */
export const OBJECT_ATTRIBUTE_RULES: ErrorRule[] = [
  {
    title: 'Exception needs a name',
    entryId: 'as',
    pattern: /^type object '(\w+)' has no attribute '(\w+)'/,
    explain: ({ statement }, className, name) => {
      const handler = findEnclosing(statement, 'except')?.text ?? '';
      const alias = captureGroups(handler, / as (\w+)/)[0] || 'error';
      return (
        handler.includes(className) &&
        `\`${className}\` is the class, not the exception that was caught. Use \`except ${className} as ${alias}:\` and then \`${alias}.${name}\`.`
      );
    },
  },
  {
    title: 'Class used as object',
    entryId: 'class',
    pattern: /^type object '(\w+)' has no attribute '(\w+)'/,
    explain: matchOwnClass((context, { className, name, body }) => {
      const instance = findInstance(context, className);
      const advice = instance
        ? `Write \`${instance}.${name}\`.`
        : `Make an object with \`${className}(…)\` and use its \`.${name}\`.`;
      return (
        listMemberNames(body).includes(name) &&
        `\`${name}\` belongs to each object, but this is the class \`${className}\` itself. ${advice}`
      );
    }),
  },
  {
    title: 'Attribute is private',
    entryId: 'attribute',
    pattern: MISSING_ATTRIBUTE,
    explain: matchOwnClass((_, { name, body }) => {
      const privateName = `__${name.replace(/^(?:_[A-Za-z]+)?_+/, '')}`;
      return (
        !privateName.endsWith('__') &&
        listMemberNames(body).includes(privateName) &&
        `Two leading underscores hide \`${privateName}\` from code outside its own class. Reach it through a method or a property, or rename it.`
      );
    }),
  },
  {
    title: 'Attribute not set yet',
    entryId: 'object-init',
    pattern: MISSING_ATTRIBUTE,
    explain: matchOwnClass((context, { className, name, assignment, body }) => {
      const method = findEnclosing(assignment, 'def');
      if (!assignment || !method) return null;
      const methodName = getDefinedName(method);
      const ownerName = getDefinedName(method.parent);
      if (methodName !== '__init__' && countEdits(methodName, 'init') <= 1) {
        return {
          message: `\`${methodName}\` never ran, so \`${name}\` was not set. Name it exactly \`__init__\`, with two underscores on each side.`,
          line: method.lineNumber,
        };
      }
      if (methodName !== '__init__')
        return `\`${name}\` is only created in \`${methodName}\`, which has not set it yet. Give \`self.${name}\` a starting value in \`__init__\`.`;
      if (ownerName !== className && !findStatement(body, /\.__init__\(/)) {
        return {
          message: `\`${name}\` is set by the \`__init__\` of \`${ownerName}\`, which did not run. Call \`super().__init__(…)\` in the \`__init__\` of \`${className}\`.`,
          entryId: 'super',
          line: findDefinition(context, `${className}.__init__`)?.statement.lineNumber,
        };
      }
      return `\`self.${name}\` is set on line ${assignment.lineNumber}, but that line had not run for this object. Make sure that it always runs first.`;
    }),
  },
  {
    title: 'Not stored on self',
    entryId: 'self',
    pattern: MISSING_ATTRIBUTE,
    explain: matchOwnClass((_, { name, body }) => {
      const methodBodies = body.filter(({ parent }) => getFirstWord(parent) !== 'class');
      const local = findStatement(methodBodies, regex`^(?:self_?)?${name} *=[^=]`);
      if (local?.text.endsWith(`self.${name}`))
        return `\`${local.text}\` reads an attribute that was never set. To store a value on the object, the order is \`self.${name} = ${name}\`.`;
      return (
        local && {
          message: `Line ${local.lineNumber} stores \`${name}\` in a plain variable, which is gone when the method ends. Write \`self.${name} = …\` to keep it on the object.`,
          line: local.lineNumber,
        }
      );
    }),
  },
  {
    title: 'Attribute named differently',
    entryId: 'attribute',
    pattern: MISSING_ATTRIBUTE,
    explain: matchOwnClass(({ lineNumber, statements }, { className, name, body }) => {
      const assignedNames = statements.map(
        ({ text }) => captureGroups(text, OUTSIDE_ASSIGNMENT)[0],
      );
      const member = findSimilarName(name, [...listMemberNames(body), ...assignedNames]);
      return (
        member &&
        `\`${className}\` has \`${member}\`, but ${lineNumber ? 'this line' : 'the check'} asks for \`${name}\`. Use the same name in both places.`
      );
    }),
  },
  {
    title: 'Method outside its class',
    entryId: 'method',
    pattern: MISSING_ATTRIBUTE,
    explain: matchOwnClass((context, { className, name }) => {
      const definition = findDefinition(context, name);
      if (!definition) return null;
      if (definition.className)
        return {
          message: `\`${name}\` is a method of \`${definition.className}\`, and \`${className}\` does not inherit from that class. Use the right object, or give \`${className}\` this method or that parent.`,
          entryId: 'inheritance',
        };
      return {
        message: `\`def ${name}\` is not directly inside \`${className}\`, so it is not one of its methods. Indent it exactly one level under the \`class\` line.`,
        line: definition.statement.lineNumber,
      };
    }),
  },
  {
    title: 'Class lacks this name',
    entryId: 'attribute-error',
    pattern: MISSING_ATTRIBUTE,
    explain: matchOwnClass(
      ({ after, lineNumber, error, statements }, { className, name, body }) => {
        const cause = `\`${className}\` has nothing called \`${name}\`.`;
        if (error.message.startsWith('type object'))
          return `${cause} Add it to the class${body.length > 1 ? `, or use one of ${formatNames(listMemberNames(body).slice(0, 4))}` : ''}.`;
        if (error.message.includes('no __dict__'))
          return `${cause} Its \`__slots__\` lists the only attributes allowed, so add \`"${name}"\` there.`;
        if (after.startsWith('('))
          return {
            message: `${cause} Add the method to the class with \`def ${name}(self):\`, or check its name.`,
            entryId: 'method',
          };
        const header = findStatement(statements, regex`^class ${className}\b`);
        if (/^@(?:dataclasses\.)?dataclass\b/.test(header?.previous?.text ?? ''))
          return {
            message: `${cause} Add it to the fields of the dataclass, with its type: \`${name}: …\`.`,
            entryId: 'dataclasses-dataclass',
          };
        return `${cause} Set it in \`__init__\` with \`self.${name} = …\`${lineNumber ? '' : ', or define it as a method, as the task describes'}.`;
      },
    ),
  },
];
