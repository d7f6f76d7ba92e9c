import { captureGroups } from '@/domain/errors/expressions';
import { findMethodOwners, listMemberNames } from '@/domain/errors/library-names';
import { matchLine } from '@/domain/errors/match-line';
import { UNDEFINED_NAME } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { findSimilarName } from '@/domain/errors/spelling';
import { findEnclosing, findStatement, regex } from '@/domain/errors/statements';
import { getTypeName, getValue } from '@/domain/errors/values';
import { BUILTINS, splitWords } from '@/domain/syntax/python-names';

/** Undefined names that closely resemble a defined one. */
export const NAME_RULES: ErrorRule[] = [
  {
    title: 'f-string written incorrectly',
    entryId: 'f-string',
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
    entryId: 'dot-notation',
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
    entryId: 'dot-notation',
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
    title: 'Capital letters matter',
    entryId: 'name-error',
    pattern: UNDEFINED_NAME,
    explain: ({ error, after, line }, name) => {
      const mayBeBuiltin = /^ *\(/.test(after) || /error$/i.test(name) || line === name;
      const knownNames = [
        ...error.variables.map((variable) => variable.name),
        ...splitWords('True False None break continue pass return not'),
        ...(mayBeBuiltin ? BUILTINS : []),
      ];
      const knownName = knownNames.find(
        (candidate) => candidate !== name && candidate.toLowerCase() === name.toLowerCase(),
      );
      const isClass = error.variables.some(
        (variable) => variable.name === knownName && variable.typeName === 'type',
      );
      if (isClass && after.startsWith('.'))
        return `There is a class \`${knownName}\`, but nothing called \`${name}\`. Use \`${knownName}\` for the class, or first make an object with \`${name} = ${knownName}(…)\`.`;
      return (
        knownName &&
        `To Python, \`${name}\` and \`${knownName}\` are different words. Write \`${knownName}\`.`
      );
    },
  },
  {
    title: 'Missing dot or space',
    entryId: 'name-error',
    pattern: UNDEFINED_NAME,
    explain: (context, name) => {
      const [keyword, value] = captureGroups(name, /^(return|print|not|del)(\w+)$/);
      if (getValue(context, value) || /^(?:True|False|None)$/.test(value))
        return `\`${name}\` runs two words together. Write \`${keyword === 'print' ? `print(${value})` : `${keyword} ${value}`}\`.`;
      for (const variable of context.error.variables) {
        const member = name.startsWith(variable.name)
          ? name.slice(variable.name.length).replace(/^_/, '')
          : '';
        const isMethod =
          context.after.startsWith('(') &&
          listMemberNames(
            variable.typeName === 'module' ? variable.name : variable.typeName,
          ).includes(member);
        const isAttribute =
          variable.name === 'self' &&
          member &&
          findStatement(context.statements, regex`\bself\.${member}\b`);
        if (isMethod || isAttribute)
          return `\`${name}\` needs a dot between its two parts. Write \`${variable.name}.${member}\`.`;
      }
      return null;
    },
  },
  {
    title: 'Misspelt name',
    entryId: 'name-error',
    pattern: UNDEFINED_NAME,
    explain: ({ error, after, statement }, name) => {
      const candidates = error.variables.filter(
        ({ valueText }) => !after.startsWith('(') || valueText.startsWith('<'),
      );
      const knownName = findSimilarName(
        name,
        candidates.map((variable) => variable.name),
      );
      const loopText = `${statement?.text} ${findEnclosing(statement, 'for')?.text}`;
      const [loopName] = captureGroups(loopText, regex`\bfor (\w+) in ${name}s\b`);
      if (loopName && loopName !== name)
        return `Nothing is called \`${name}\`: the loop calls each item \`${loopName}\`. Use the same name in both places.`;
      return (
        knownName &&
        `Nothing is called \`${name}\`, but your program has \`${knownName}\`. If you meant that, spell it the same way in both places.`
      );
    },
  },
];
