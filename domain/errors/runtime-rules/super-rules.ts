import { captureGroups } from '@/domain/errors/expressions';
import { TYPE_OR_ATTRIBUTE_ERROR } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { countEdits } from '@/domain/errors/spelling';
import { findEnclosing, getDefinedName } from '@/domain/errors/statements';

/** Mistakes in the use of `super()`. */
export const SUPER_RULES: ErrorRule[] = [
  {
    title: 'super needs brackets',
    entryId: 'super',
    typePattern: TYPE_OR_ATTRIBUTE_ERROR,
    explain: ({ marked }) => {
      const [method] = captureGroups(marked, /^super\.(\w+)/);
      return method && `\`super\` needs its own brackets. Write \`super().${method}(…)\`.`;
    },
  },
  {
    title: 'super() takes no values',
    entryId: 'super',
    pattern: /^super(?:\(\))? (?:argument 1 must be|expected at most)/,
    explain: ({ error }) =>
      `The brackets of \`super()\` stay empty, and the values go to the parent's method. Write \`super().${error.functionName ?? '__init__'}(…)\`.`,
  },
  {
    title: 'super() outside a method',
    entryId: 'super',
    pattern: /^super\(\): /,
    explain:
      '`super()` only works inside a method that takes `self`. Indent this line into one, inside the class.',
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
