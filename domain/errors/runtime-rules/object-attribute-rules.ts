import {
  findClass,
  findDefinition,
  listClassMembers,
  listInheritedBody,
} from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups, hasWord } from '@/domain/errors/expressions';
import { findMethodOwners } from '@/domain/errors/library-names';
import { MISSING_ATTRIBUTE } from '@/domain/errors/message-patterns';
import { adviseSameName, createFamily } from '@/domain/errors/rule-builders';
import { countEdits, findSimilarName } from '@/domain/errors/spelling';
import {
  findEnclosing,
  findStatement,
  getDecorator,
  getDefinedName,
  isClassMember,
  regex,
} from '@/domain/errors/statements';
import { findInstance } from '@/domain/errors/value-origins';
import { formatNames, getValue } from '@/domain/errors/values';

/** `bike.colour = …`; the group is the attribute. */
const OUTSIDE_ASSIGNMENT = /^(?!self\.)\w+\.(\w+) *=[^=]/;

const MISSING_CLASS_ATTRIBUTE = /^type object '(\w+)' has no attribute '(\w+)'/;

function listOwnNames(context: ErrorContext, className: string): string[] {
  return [...new Set(listClassMembers(context, className).map(({ name }) => name))];
}

/** Missing attributes of the program's own classes. */
export const OBJECT_ATTRIBUTE_RULES = createFamily({ pattern: MISSING_ATTRIBUTE }, [
  {
    title: 'Parameter needs no self',
    entryId: 'parameter',
    explain: (context, className, name) => {
      const { marked, before, error, statements } = context;
      const method = findDefinition(context, `${className}.${error.functionName}`);
      if (marked !== `self.${name}` || !before || error.functionName === '__init__') return null;
      return (
        method?.parameters.includes(name) &&
        !findStatement(statements, regex`^(?:self\.)?${name} *=`) &&
        `\`${name}\` is a parameter of this method, not an attribute of the object. Write \`${name}\` without \`self.\`.`
      );
    },
  },
  {
    title: 'Belongs to an attribute',
    entryId: 'composition',
    explain: (context, className, name) => {
      if (context.target !== 'self' || listOwnNames(context, className).includes(name)) return null;
      const builtinOwners = context.after.startsWith('(') ? findMethodOwners(name) : [];
      const [owner, otherOwner] = (getValue(context, 'self')?.attributes ?? []).filter(
        ({ typeName }) =>
          builtinOwners.includes(typeName) || listOwnNames(context, typeName).includes(name),
      );
      if (!owner || otherOwner) return null;
      return `\`${className}\` has no \`${name}\`, but \`self.${owner.name}\` does. Write \`self.${owner.name}.${name}\`.`;
    },
  },
  {
    title: 'Assignment is backwards',
    entryId: 'assignment',
    explain: (context, className, name) =>
      context.line === `${name} = ${context.marked}` &&
      getValue(context, name) &&
      findClass(context, className) &&
      `\`${context.line}\` reads an attribute that was never set. To store a value on the object, the order is \`${context.marked} = ${name}\`.`,
  },
  {
    title: 'Class used as object',
    entryId: 'class',
    pattern: MISSING_CLASS_ATTRIBUTE,
    explain: (context, className, name) => {
      const handler = findEnclosing(context.statement, 'except')?.text ?? '';
      const alias = captureGroups(handler, / as (\w+)/)[0] || 'error';
      if (hasWord(handler, className))
        return `\`${className}\` is the class, not the exception that was caught. Use \`except ${className} as ${alias}:\` and then \`${alias}.${name}\`.`;
      if (!listOwnNames(context, className).includes(name)) return null;
      const instance = findInstance(context, className);
      const cause = `\`${name}\` belongs to each object, but this is the class \`${className}\` itself.`;
      if (instance) return `${cause} Write \`${instance}.${name}\`.`;
      return `${cause} Make an object with \`${className}(…)\` and use its \`.${name}\`.`;
    },
  },
  {
    title: 'Attribute is private',
    entryId: 'property',
    explain: (context, className, name) => {
      const privateName = `__${name.replace(/^(?:_[A-Za-z]+)?_+/, '')}`;
      return (
        !privateName.endsWith('__') &&
        listOwnNames(context, className).includes(privateName) &&
        `Two leading underscores hide \`${privateName}\` from code outside its own class. Reach it through a method or a property, or rename it.`
      );
    },
  },
  {
    title: 'Attribute not set yet',
    entryId: 'object-init',
    explain: (context, className, name) => {
      const body = listInheritedBody(context, className).filter(
        (other) => other !== context.statement,
      );
      const assignment = findStatement(body, regex`^self\.${name} *(?::|=[^=])`);
      const method = findEnclosing(assignment, 'def');
      const [methodName, ownerName] = [method, method?.parent].map(getDefinedName);
      if (!assignment || !methodName || !ownerName) return null;
      if (countEdits(methodName, 'init') > 1)
        return `\`${name}\` is only created in \`${methodName}\`, which has not set it yet. Give \`self.${name}\` a starting value in \`__init__\`.`;
      if (methodName !== '__init__')
        return {
          message: `\`${methodName}\` never ran, so \`${name}\` was not set. Name it exactly \`__init__\`, with two underscores on each side.`,
          line: method?.lineNumber,
        };
      if (ownerName !== className && !findStatement(body, /\.__init__\(/))
        return {
          message: `\`${name}\` is set by the \`__init__\` of \`${ownerName}\`, which did not run. Call \`super().__init__(…)\` in the \`__init__\` of \`${className}\`.`,
          entryId: 'super',
          line: findDefinition(context, `${className}.__init__`)?.statement.lineNumber,
        };
      return `\`self.${name}\` is set on line ${assignment.lineNumber}, but that line had not run for this object. Make sure that it always runs first.`;
    },
  },
  {
    title: 'Not stored on self',
    entryId: 'self',
    explain: (context, className, name) => {
      const body = listInheritedBody(context, className).filter((other) => !isClassMember(other));
      const line = findStatement(body, regex`^(?:self_?)?${name} *=[^=]`)?.lineNumber;
      const message = `Line ${line} stores \`${name}\` in a plain variable, which is gone when the method ends. Write \`self.${name} = …\` to keep it on the object.`;
      return line ? { message, line } : null;
    },
  },
  {
    title: 'Attribute named differently',
    entryId: 'attribute-error',
    explain: (context, className, name) => {
      if (!findClass(context, className)) return null;
      const addedNames = context.statements.map(
        ({ text }) => captureGroups(text, OUTSIDE_ASSIGNMENT)[0],
      );
      const member = findSimilarName(name, [...listOwnNames(context, className), ...addedNames]);
      const cause = `\`${className}\` has \`${member}\`, but ${context.lineNumber ? 'this line' : 'the check'} asks for \`${name}\`.`;
      return member && adviseSameName(cause, name, member);
    },
  },
  {
    title: 'Method outside its class',
    entryId: 'method',
    explain: (context, className, name) => {
      const definition = findDefinition(context, name);
      if (!definition || !findClass(context, className)) return null;
      if (definition.className)
        return `\`${name}\` is a method of \`${definition.className}\`, and \`${className}\` does not inherit from that class. Use the right object, or give \`${className}\` this method or that parent.`;
      const message = `\`def ${name}\` is not directly inside \`${className}\`, so it is not one of its methods. Indent it exactly one level under the \`class\` line.`;
      return { message, line: definition.statement.lineNumber };
    },
  },
  {
    title: 'Class lacks this name',
    entryId: 'attribute-error',
    explain: (context, className, name) => {
      const header = findClass(context, className);
      if (!header) return null;
      const cause = `\`${className}\` has nothing called \`${name}\`.`;
      const examples = formatNames(listOwnNames(context, className).slice(0, 4));
      if (MISSING_CLASS_ATTRIBUTE.test(context.error.message))
        return `${cause} Add it to the class${examples && `, or use one of ${examples}`}.`;
      if (context.error.message.includes('no __dict__'))
        return `${cause} Its \`__slots__\` lists the only attributes allowed, so add \`"${name}"\` there.`;
      if (context.after.startsWith('('))
        return `${cause} Add the method to the class with \`def ${name}(self):\`, or check its name.`;
      if (getDecorator(header).endsWith('dataclass'))
        return `${cause} Add it to the fields of the dataclass, with its type: \`${name}: …\`.`;
      return `${cause} Set it in \`__init__\` with \`self.${name} = …\`${context.lineNumber ? '' : ', or define it as a method, as the task describes'}.`;
    },
  },
]);
