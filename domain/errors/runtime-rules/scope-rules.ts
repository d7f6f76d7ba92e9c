import { listBindings, listBoundNames, listInheritedBody } from '@/domain/errors/definitions';
import { captureGroups, hasOpenBracket } from '@/domain/errors/expressions';
import { MISSING_NAME, UNBOUND_NAME, UNDEFINED_NAME } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import {
  findEnclosing,
  findStatement,
  getDefinedName,
  getFirstWord,
  regex,
} from '@/domain/errors/statements';
import { findLoopVariable } from '@/domain/errors/value-origins';
import { getTypeName, getValue, isFunctionType } from '@/domain/errors/values';
import { BUILTINS } from '@/domain/syntax/python-names';

/** Missing names whose cause is a specific construct: `global`, `self`, `del` or a key. */
export const SCOPE_RULES: ErrorRule[] = [
  {
    title: 'Named value needs =',
    entryId: 'keyword-argument',
    pattern: UNDEFINED_NAME,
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
    entryId: 'sorted',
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
    title: 'Variable hides a function',
    entryId: 'shadowing',
    pattern: UNBOUND_NAME,
    explain: (context, name) =>
      context.after.startsWith('(') &&
      (BUILTINS.has(name) || isFunctionType(getTypeName(context, name))) &&
      `This function has a variable called \`${name}\`, which hides the function \`${name}()\`. Give the variable another name.`,
  },
  {
    title: 'Changing an outside variable',
    entryId: 'unbound-local-error',
    typePattern: /^UnboundLocalError$/,
    pattern: UNBOUND_NAME,
    explain: (context, name) => {
      const scope = findEnclosing(context.statement, 'def');
      const outerScope = findEnclosing(scope, 'def');
      const isInOuterFunction =
        outerScope &&
        (findStatement([outerScope], regex`[(, ]${name}\b`) ||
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
    title: 'Key needs quotes',
    entryId: 'key',
    pattern: MISSING_NAME,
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
  {
    title: 'No self here',
    entryId: 'self',
    pattern: /^name '(self|cls)' is not defined/,
    explain: (context, name) => {
      const method = findEnclosing(context.statement, 'def');
      const [parameter] = captureGroups(method?.text ?? '', /\( *(\w+)/);
      if (parameter === 'cls')
        return `\`${getDefinedName(method)}\` is a class method, so it receives the class as \`cls\` and has no \`self\`. Write \`cls\` here.`;
      const item = findLoopVariable(context, parameter);
      const candidate = item ? `the loop's item, \`${item}\`` : `its parameter, \`${parameter}\``;
      if (method && !findEnclosing(method, 'class'))
        return `\`${getDefinedName(method)}\` is a plain function outside any class, so it has no \`${name}\`. ${parameter ? `Use ${candidate}, if that is the object` : 'Pass the object in as a parameter'}, or make the function a method.`;
      return method
        ? {
            message: `\`${getDefinedName(method)}\` uses \`${name}\`, but has no parameter with that name. Make \`${name}\` its first parameter on line ${method.lineNumber}.`,
          }
        : `\`${name}\` only exists inside a method. Indent this line into one, or use the name of your object instead.`;
    },
  },
  {
    title: 'Name was deleted',
    entryId: 'del',
    pattern: MISSING_NAME,
    explain: ({ statements, lineNumber }, name) => {
      const statement = findStatement(statements, regex`^del ${name}$|^except .* as ${name}:`);
      if (!statement || statement.lineNumber >= lineNumber) return null;
      return getFirstWord(statement) === 'del'
        ? `\`${name}\` was removed by \`del\` on line ${statement.lineNumber}. Use it before that line, or give it a new value.`
        : `\`${name}\` only exists inside the \`except\` block on line ${statement.lineNumber}. Use it there, or copy it to another variable.`;
    },
  },
  {
    title: 'Missing self before name',
    entryId: 'self',
    pattern: MISSING_NAME,
    explain: (context, name) => {
      const { statement } = context;
      const owner = findEnclosing(statement, 'class');
      const body =
        owner && findEnclosing(statement, 'def')
          ? listInheritedBody(context, getDefinedName(owner))
          : [];
      const member = body.find(
        (candidate) =>
          getFirstWord(candidate.parent) === 'class' &&
          (listBoundNames(candidate).includes(name) || candidate.text.startsWith(`${name}:`)),
      );
      const assignment = findStatement(body, regex`^self\.${name} *=`);
      if (assignment && assignment === statement) return null;
      const decorator = findEnclosing(statement, 'def')?.previous?.text;
      if (
        (member ?? assignment) &&
        (decorator === '@classmethod' || decorator === '@staticmethod')
      ) {
        const isClassMember = member && !member.text.startsWith(`${name}:`);
        return {
          message: isClassMember
            ? `\`${name}\` belongs to the class, so a method cannot use it by its bare name. Write \`${decorator === '@classmethod' ? 'cls' : getDefinedName(owner)}.${name}\`.`
            : `\`${name}\` belongs to each object, and a method under \`${decorator}\` has no object. Give \`${name}\` a value in this method, or make it a parameter.`,
          entryId: 'classmethod',
        };
      }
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
];
