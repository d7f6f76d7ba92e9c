import { findDefinition } from '@/domain/errors/definitions';
import { captureGroups, isName } from '@/domain/errors/expressions';
import { describeOperandOfType } from '@/domain/errors/operations';
import type { ErrorRule } from '@/domain/errors/rule';
import { countEdits } from '@/domain/errors/spelling';
import { findEnclosing, findStatement, getDefinedName, regex } from '@/domain/errors/statements';
import {
  describeExpression,
  describeType,
  formatValue,
  getTypeName,
  getValue,
} from '@/domain/errors/values';

const RESULT_TYPES = new Map(Object.entries({ __len__: 'int', __bool__: 'bool' }));

/** Mistakes in the definition of a class, and in the use of `super()`. */
export const CLASS_RULES: ErrorRule[] = [
  {
    title: 'self must come first',
    entryId: 'self',
    typePattern: /^AttributeError$/,
    explain: ({ statement }) => {
      const header = findEnclosing(statement, 'def');
      if (!header || !/, *self\b/.test(header.text)) return null;
      const message = `Python always passes the object as the first value, whatever the parameter is called. Move \`self\` to the front in \`${header.text}\`.`;
      return { message, line: header.lineNumber };
    },
  },
  {
    title: '__init__ returns a value',
    entryId: 'object-init',
    pattern: /^__init__\(\) should return None/,
    explain: ({ statements }) =>
      findStatement(statements, /^return \w*(?:Error|Exception)\b/)
        ? '`return` hands the exception back as an ordinary value, which `__init__` must not do. Use `raise` instead of `return`.'
        : '`__init__` only sets up the object, so it must not return a value. Remove its `return`, and store the value on `self` instead.',
  },
  {
    title: 'Method returns wrong type',
    entryId: 'dunder-method',
    pattern:
      /^(?:(__\w+__) (?:returned non-string \(type|should return bool, returned) |'(?=\w+' object cannot be interpreted))(\w+)/,
    explain: (context, reportedMethod, typeName) => {
      const method = reportedMethod || '__len__';
      const line = findDefinition(context, method)?.statement.lineNumber;
      if (!reportedMethod && !(line && /^(?:len\(|$)/.test(context.marked))) return null;
      const message = `\`${method}\` must return ${describeType(RESULT_TYPES.get(method) ?? 'str')}, but yours gave back ${describeType(typeName)}. ${typeName === 'NoneType' ? 'Hand the result back with `return`; printing it is not enough.' : 'Return a single value of that type.'}`;
      return { message, line };
    },
  },
  {
    title: '__iter__ needs an iterator',
    entryId: 'dunder-iter',
    pattern: /^iter\(\) returned non-iterator/,
    explain:
      '`__iter__` must give back an iterator. Return `iter(…)` of your items, use `yield`, or add a `__next__` method.',
  },
  {
    title: 'Abstract method not written',
    entryId: 'abc-abstractmethod',
    pattern: /^Can't instantiate abstract class (\w+) .*methods? (.+)/,
    explain: (_, className, names) =>
      `\`${className}\` has no code of its own for ${names.replace(/'/g, '`')}, so it cannot make objects. Use a subclass that defines every abstract method.`,
  },
  {
    title: 'Parent must be a class',
    entryId: 'inheritance',
    typePattern: /^TypeError$/,
    pattern: /argument|metaclass conflict/,
    explain: (context) => {
      const [calledParent] = captureGroups(context.line, /^class \w+\(([A-Z]\w*)\(\)\)/);
      if (calledParent)
        return `\`${calledParent}()\` makes an object, but a parent must be the class itself. Write \`${calledParent}\` without its own brackets.`;
      const [parent] = captureGroups(context.marked, /^class \w+\(([^,()]+)\)/);
      return (
        getValue(context, parent)?.valueText.startsWith('<class') === false &&
        `${describeExpression(context, parent, getTypeName(context, parent))}, but only a parent class can go in these brackets. Values for an object belong in \`__init__\`.`
      );
    },
  },
  {
    title: 'Compared with another type',
    entryId: 'not-implemented',
    pattern: /^'(.+)' object has no attribute '(\w+)'/,
    explain: (context, typeName, name) =>
      /^__(?:eq|lt|le|gt|ge|r?add|r?sub|r?mul)__$/.test(context.error.functionName ?? '') &&
      isName(context.target) &&
      typeName !== getTypeName(context, 'self') &&
      `${describeOperandOfType(context, typeName)}, which has no \`.${name}\`. Check \`isinstance(${context.target}, ${getTypeName(context, 'self')})\` first, and handle other types or \`return NotImplemented\`.`,
  },
  {
    title: 'Parents in wrong order',
    entryId: 'inheritance',
    pattern: /^Cannot create a consistent method resolution|^duplicate base class/,
    explain:
      'One parent of this class is already included through another. List only the most specific parent.',
  },
  {
    title: 'Field order in dataclass',
    entryId: 'dataclasses-dataclass',
    pattern: /^non-default argument '(\w+)' follows default/,
    explain: ({ statements }, name) => ({
      message: `The field \`${name}\` has no default, but comes after one that has. Put the fields with defaults last.`,
      line: findStatement(statements, regex`^${name} *:`)?.lineNumber,
    }),
  },
  {
    title: 'Shared default in dataclass',
    entryId: 'dataclasses-field',
    pattern: /^mutable default <class '(?:\w+\.)*(\w+)'> for field (\w+)/,
    explain: ({ statements }, typeName, name) => ({
      message: `Every object would share one default \`${name}\`. Import \`field\` from \`dataclasses\` and write \`= field(default_factory=${typeName})\`.`,
      line: findStatement(statements, regex`^${name} *:`)?.lineNumber,
    }),
  },
  {
    title: 'Frozen object cannot change',
    entryId: 'dataclasses-dataclass',
    typePattern: /^FrozenInstanceError$/,
    pattern: /field '(\w+)'/,
    explain: (_, name) =>
      `This dataclass is frozen, so \`${name}\` cannot be changed. Make a new object, or remove \`frozen=True\`.`,
  },
  {
    title: 'Property has no setter',
    entryId: 'property-setter',
    pattern: /^property '(\w+)' of '.+' object has no setter/,
    explain: (_, name) =>
      `\`${name}\` is a property that can only be read. Add a method marked \`@${name}.setter\`, or store the value under another name, such as \`self._${name}\`.`,
  },
  {
    title: 'Attribute cannot be changed',
    entryId: 'immutable',
    pattern:
      /is read-only|is not writable|^can't set attribute|^readonly attribute|^cannot reassign member|attribute of immutable type/,
    explain: ({ marked, after, error }) =>
      marked &&
      (/^'[a-z]+' object attribute .* is read-only/.test(error.message)
        ? `\`${marked}\` is a method, so it is called with brackets, not given a value with \`=\`. Write \`${marked}(${after.replace(/^ *= *\(?(.*?)\)?$/, '$1')})\`.`
        : `\`${marked}\` can be read, but not changed. Make a new value instead.`),
  },
  {
    title: 'Not usable in with',
    entryId: 'with',
    pattern: /^'(.+)' object does not support the context manager/,
    explain: (context, typeName) =>
      `${describeExpression(context, context.marked, typeName)}, but \`with\` needs something that can be opened and closed. For a file, write \`with open(name) as file:\`.`,
  },
  {
    title: 'No such enum value',
    entryId: 'enum',
    typePattern: /^ValueError$/,
    pattern: /^(.+) is not a valid (\w+)$/,
    explain: (_, value, name) =>
      `No member of \`${name}\` has the value \`${formatValue(value)}\`. Round brackets look up by value, and \`${name}["NAME"]\` looks up by name.`,
  },
  {
    title: 'super() written incorrectly',
    entryId: 'super',
    pattern: /\bsuper\b/,
    explain: ({ marked, error }) => {
      if (error.message.startsWith('super(): '))
        return '`super()` only works inside a method that takes `self`. Indent this line into one, inside the class.';
      const [method] = captureGroups(marked, /^super\.(\w+)/);
      return (
        (method || /^super(?:\(\))? (?:argument 1|expected at most)/.test(error.message)) &&
        `\`super\` needs its own empty brackets, and any values go to the parent's method. Write \`super().${method || (error.functionName ?? '__init__')}(…)\`.`
      );
    },
  },
  {
    title: 'Parent lacks this name',
    entryId: 'super',
    pattern: /^'super' object has no attribute '(\w+)'/,
    explain: ({ after }, name) => {
      if (countEdits(name, 'init') <= 1)
        return 'The method is called `__init__`, with two underscores on each side. Write `super().__init__(…)`.';
      return after.startsWith('(')
        ? `No parent class has a method called \`${name}\`. Check its spelling, and that the parent is named in the \`class\` line.`
        : `\`super()\` reaches the parent's methods, not the object's data. Write \`self.${name}\`.`;
    },
  },
  {
    title: 'No parent class',
    entryId: 'super',
    pattern: /^object\.__init__\(\) takes exactly one/,
    explain: ({ statement }) =>
      `\`super().__init__\` is given values, but no parent class has an \`__init__\` for them. Name the parent, as in \`class ${getDefinedName(findEnclosing(statement, 'class'))}(Parent):\`, and check its \`__init__\`.`,
  },
];
