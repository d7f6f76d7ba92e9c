import type { ErrorRule } from '@/domain/errors/rule';

export const SHADOWED_MODULE_RULES: ErrorRule[] = [
  {
    title: 'File hides a module',
    entryId: 'shadowing',
    pattern: /\(consider renaming '([^']+)' since .* module named '(\w+)'/,
    explain: (_, path, name) =>
      `Your file \`${path}\` has the same name as Python's \`${name}\` module, so it was imported instead. Give your file another name.`,
  },
];
