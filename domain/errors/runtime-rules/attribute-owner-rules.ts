import { listInheritedBody } from '@/domain/errors/definitions';
import { findInstance } from '@/domain/errors/instances';
import { findMethodOwners } from '@/domain/errors/library-names';
import { MISSING_ATTRIBUTE } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { findEnclosing, findStatement, getDefinedName, regex } from '@/domain/errors/statements';
import { getValue } from '@/domain/errors/values';

/** Attributes that are read from the wrong object, or on the wrong side of an assignment. */
export const ATTRIBUTE_OWNER_RULES: ErrorRule[] = [
  {
    title: 'Belongs to an attribute',
    entryId: 'composition',
    pattern: MISSING_ATTRIBUTE,
    explain: (context, className, name) => {
      const isOwnMember = findStatement(
        listInheritedBody(context, className),
        regex`^def ${name}\(|^self\.${name} *=[^=]`,
      );
      if (context.marked !== `self.${name}` || isOwnMember) return null;
      const definition = findStatement(
        context.statements,
        regex`^def ${name}\(|^self\.${name} *=[^=]`,
      );
      const ownerName = getDefinedName(findEnclosing(definition, 'class'));
      const builtinOwners = (getValue(context, 'self')?.attributes ?? [])
        .filter(({ typeName }) => findMethodOwners(name).includes(typeName))
        .map((attribute) => `self.${attribute.name}`);
      const isBuiltinCall =
        !definition && builtinOwners.length === 1 && context.after.startsWith('(');
      const owner = isBuiltinCall
        ? builtinOwners[0]
        : ownerName && findInstance(context, ownerName);
      return (
        owner?.startsWith('self.') &&
        `\`${className}\` has no \`${name}\`, but \`${owner}\` does. Write \`${owner}.${name}\`.`
      );
    },
  },
  {
    title: 'Assignment is backwards',
    entryId: 'attribute',
    pattern: MISSING_ATTRIBUTE,
    explain: (context, className, name) =>
      context.line === `${name} = ${context.marked}` &&
      !context.marked.startsWith('self.') &&
      getValue(context, name) &&
      findStatement(context.statements, regex`^class ${className}\b`) &&
      `\`${context.line}\` reads an attribute that was never set. To store a value on the object, the order is \`${context.marked} = ${name}\`.`,
  },
];
