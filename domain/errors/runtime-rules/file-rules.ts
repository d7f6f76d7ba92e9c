import { captureGroups, getFirstArgument, listArguments } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { unmaskText } from '@/domain/errors/scan-program';
import { findStatement, regex } from '@/domain/errors/statements';
import { findLoopSource } from '@/domain/errors/value-origins';
import { formatValue, getTypeName } from '@/domain/errors/values';

export const FILE_RULES: ErrorRule[] = [
  {
    title: 'File opened for reading',
    entryId: 'file-mode',
    typePattern: /^FileNotFoundError$/,
    explain: ({ line, marked, statements }) => {
      const fileName = captureGroups(line, / as (\w+)|^(\w+) *= *open\(/).join('');
      const hasMode = listArguments(marked)
        .slice(1)
        .some((text) => !/^(?:encoding|newline) *=/.test(text));
      return (
        fileName &&
        !hasMode &&
        findStatement(
          statements,
          regex`\b${fileName}\.write|(?:(?:dump|[wW]riter)\(.*|\bfile *= *)\b${fileName}\b`,
        ) &&
        !findStatement(
          statements,
          regex`\b${fileName}\.read|(?:load\(|[rR]eader\(| in )${fileName}\b`,
        ) &&
        'Without a mode, `open()` reads a file that must already exist. To create it, add `"w"` after the file name, with a comma between them.'
      );
    },
  },
  {
    title: 'Variable in quotes',
    entryId: 'variable',
    typePattern: /^FileNotFoundError$/,
    pattern: /directory: '([A-Za-z_]\w*)'/,
    explain: (context, name) =>
      /^(?:str|PosixPath)$/.test(getTypeName(context, name)) &&
      /["']/.test(context.marked) &&
      `The quotes make Python look for a file called \`"${name}"\`. To use the variable, leave them out: \`${name}\`.`,
  },
  {
    title: 'File not found',
    entryId: 'file-not-found-error',
    typePattern: /^FileNotFoundError$/,
    pattern: /directory: ('[^']*')/,
    explain: (context, path) => {
      if (/["'][wax]b?["']|mkdir|write_text/.test(unmaskText(context.line)) && path.includes('/'))
        return `The folder for \`${formatValue(path)}\` does not exist. Create it first, or use a plain file name.`;
      const name = getFirstArgument(context.marked);
      const [directory] = captureGroups(findLoopSource(context, name), /\blistdir\(([^()]+)\)/);
      if (directory)
        return `\`listdir()\` gives names without their folder, so Python looks for \`${formatValue(path)}\` in the wrong place. Write \`os.path.join(${directory}, ${name})\`.`;
      const directoryAdvice = path.includes('/')
        ? ''
        : ` If it is inside a folder, name that too, as in \`"folder/${path.slice(1, -1)}"\`.`;
      return `There is no file called \`${formatValue(path)}\` here, so check its spelling and its ending.${directoryAdvice} If an earlier run wrote it, it was not kept; the Playground has Keep for that.`;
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
    title: 'Encoding needs its name',
    entryId: 'encoding',
    pattern: /^invalid mode: '((?:utf|latin|ascii|cp|iso)[-\w]*)'/i,
    explain: (_, encoding) =>
      `The second value of \`open()\` is the mode, so an encoding has to be named. Write \`encoding="${encoding}"\`.`,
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
  {
    title: 'Wrong text encoding',
    entryId: 'encoding',
    pattern: /^'(.+)' codec can't (en|de)code/,
    explain: (_, encoding, direction) =>
      direction === 'en'
        ? `This text has a character that the \`${encoding}\` encoding cannot store. Use \`"utf-8"\`, which covers every language.`
        : `This data was not saved as \`${encoding}\` text. Read it with the encoding that it was written in, such as \`"${encoding === 'utf-8' ? 'latin-1' : 'utf-8'}"\`.`,
  },
  {
    title: 'Unknown text encoding',
    entryId: 'encoding',
    pattern: /^unknown encoding: (.+)/,
    explain: (_, name) =>
      `Python has no encoding called \`${name}\`. The usual one is \`"utf-8"\`.`,
  },
];
