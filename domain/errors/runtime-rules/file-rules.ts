import { captureGroups, getQuotedName } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { matchMessage } from '@/domain/errors/rule-builders';
import { unmaskText } from '@/domain/errors/scan-program';
import { findStatement, regex } from '@/domain/errors/statements';
import { findLoopSource } from '@/domain/errors/value-origins';
import { formatValue, getTypeName } from '@/domain/errors/values';

const MISSING_FILE = /No such file or directory: '([^']*)'/;

export const FILE_RULES: ErrorRule[] = [
  {
    title: 'File was not kept',
    entryId: 'kept-files',
    pattern: MISSING_FILE,
    explain: ({ unkeptPaths }, path) =>
      unkeptPaths.includes(path.replace(/^\.\//, '')) &&
      `An earlier run wrote \`"${path}"\`, but it was not kept. In the Playground, tap Keep after the run that writes it.`,
  },
  {
    title: 'File opened for reading',
    entryId: 'file-mode',
    pattern: MISSING_FILE,
    explain: ({ line, marked, statements }) => {
      const file = captureGroups(line, / as (\w+)|^(\w+) *= *open\(/).join('');
      const hasMode = /,(?! *(?:encoding|newline) *=)/.test(marked);
      const write = regex`\b${file}\.write|(?:(?:dump|[wW]riter)\(.*|\bfile *= *)\b${file}\b`;
      const read = regex`\b${file}\.read|(?:load\(|[rR]eader\(| in )${file}\b`;
      if (!file || hasMode || !findStatement(statements, write) || findStatement(statements, read))
        return null;
      return 'Without a mode, `open()` reads a file that must already exist. To create it, add `"w"` after the file name, with a comma between them.';
    },
  },
  {
    title: 'File not found',
    entryId: 'file-not-found-error',
    pattern: MISSING_FILE,
    explain: (context, path) => {
      if (/^(?:str|PosixPath)$/.test(getTypeName(context, getQuotedName(context.argument))))
        return `The quotes make Python look for a file called \`"${path}"\`. To use the variable, leave them out: \`${getQuotedName(context.argument)}\`.`;
      if (/["'][wax]b?["']|mkdir|write_text/.test(unmaskText(context.line)) && path.includes('/'))
        return `The folder for \`"${path}"\` does not exist. Create it first, or use a plain file name.`;
      const loopSource = findLoopSource(context, context.argument);
      const [directory] = captureGroups(loopSource, /\blistdir\(([^()]+)\)/);
      if (directory)
        return `\`listdir()\` gives names without their folder, so Python looks for \`"${path}"\` in the wrong place. Write \`os.path.join(${directory}, ${context.argument})\`.`;
      const directoryAdvice = ` If it is inside a folder, name that too, as in \`"folder/${path}"\`.`;
      return `There is no file called \`"${path}"\` here, so check its spelling and its ending.${path.includes('/') ? '' : directoryAdvice} If an earlier run wrote it, it was not kept; the Playground has Keep for that.`;
    },
  },
  {
    title: 'Name already taken',
    entryId: 'file-exists-error',
    typePattern: /^FileExistsError$/,
    pattern: /: ('.*')/,
    explain: ({ line }, path) =>
      `\`${formatValue(path)}\` already exists. ${/mkdir|makedirs/.test(line) ? 'Use `Path(…).mkdir(exist_ok=True)` to allow that.' : 'Use mode `"w"` to replace it, or `"a"` to add to it.'}`,
  },
  {
    title: 'File and folder confused',
    entryId: 'os-error',
    pattern: /(Is|Not) a directory: ('.*')/,
    explain: (_, verb, path) =>
      `\`${formatValue(path)}\` ${verb === 'Is' ? 'is a folder, but a file' : 'leads to a file, but a folder'} is needed here. Check the path.`,
  },
  {
    title: 'File already closed',
    entryId: 'with',
    pattern: /^I\/O operation on closed file/,
    explain:
      'A file closes when its `with` block ends or `.close()` runs, and this line uses it after that. Move the line inside the block, or before `.close()`.',
  },
  {
    title: 'Wrong text encoding',
    entryId: 'encoding',
    explain: matchMessage(
      [
        /^invalid mode: '((?:utf|latin|ascii|cp|iso)[-\w]*)'/i,
        'The second value of `open()` is the mode, so an encoding has to be named. Write `encoding="$1"`.',
      ],
      [
        /^'(.+)' codec can't encode/,
        'This text has a character that the `$1` encoding cannot store. Use `"utf-8"`, which covers every language.',
      ],
      [
        /^'(.+)' codec can't decode/,
        'This data was not saved as `$1` text. Read it with the encoding that it was written in: new files mostly use `"utf-8"`, and old ones `"latin-1"`.',
      ],
      [
        /^unknown encoding: (.+)/,
        'Python has no encoding called `$1`. The usual one is `"utf-8"`.',
      ],
    ),
  },
  {
    title: 'Wrong file mode',
    entryId: 'file-mode',
    pattern: /^not (writable|readable)$|^invalid mode|exactly one of create\/read\/write/,
    explain: (_, missingAccess) => {
      if (missingAccess === 'writable')
        return 'This file was opened for reading only. Open it with mode `"w"` to replace its contents, or `"a"` to add to them.';
      if (missingAccess === 'readable')
        return 'This file was opened for writing only. Open it again with mode `"r"` to read it.';
      return 'Python does not know this file mode. Use `"r"` to read, `"w"` to write or `"a"` to add to the end.';
    },
  },
];
