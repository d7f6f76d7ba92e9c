import { findDefinition } from '@/domain/errors/definitions';
import { captureGroups, maskBrackets } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { countEdits } from '@/domain/errors/spelling';
import { createNamePattern } from '@/domain/errors/statements';

const KEYWORD_REPLACEMENTS: [pattern: RegExp, replacement: string, lessonId: string][] = [
  [/^(?:else +if|else?if)\b/i, 'elif', 'else-and-elif'],
  [
    /^(?:function|func|fun|fn|define|void|sub)(?= +\w+ *\()|^(?:int|float|str|string|bool)(?= +\w+\(.*:$)/i,
    'def',
    'defining-a-function',
  ],
  [/^for ?each(?= +\w+ +in\b)/i, 'for', 'for-and-range'],
  [/^(?:catch|rescue)\b(?=.*:$)/, 'except', 'try-and-except'],
  [/^throw(?: new)?(?= \w)/, 'raise', 'raise'],
  [/^switch\b(?=.*:$)/, 'match', 'enums-and-match'],
  [/^default(?= *:$)/, 'case _', 'enums-and-match'],
  [/^otherwise(?= *:$)/, 'else', 'else-and-elif'],
  [/^until(?= .*:$)/, 'while not', 'while-loops'],
  [/^unless(?= .*:$)/, 'if not', 'if-statements'],
  [/^when(?= .*:$)/, 'if', 'if-statements'],
  [/^(?:include|using|require|use)(?= \w+;?$)/, 'import', 'import'],
];

/** Habits from other languages and from Python 2. */
export const OTHER_LANGUAGE_RULES: ErrorRule[] = [
  {
    title: 'Loop from another language',
    lessonId: 'for-and-range',
    explain: ({ line }) => {
      if (/^do *[:{]?$/.test(line))
        return {
          message: 'Python has no `do` loop. Use `while True:` and leave it with `break`.',
          lessonId: 'while-loops',
        };
      if (/^goto \w+$/i.test(line))
        return {
          message: 'Python has no `goto`. Use a `while` loop to go back to earlier lines.',
          lessonId: 'while-loops',
        };
      const [name] = captureGroups(
        line,
        /^for[ (]+(?:(?:int|let|var) )?(\w+) *(?:=.*(?:;|,.*<| to )|from |in +\w+ *(?:to |\.\.))/,
      );
      return (
        (name || /^(?:repeat|loop)\b.*:$|^for \w+ times/.test(line)) &&
        `Python counts with \`range\`. For example, \`for ${name || 'i'} in range(1, 6):\` repeats its block for 1 to 5.`
      );
    },
  },
  {
    title: 'Braces around a block',
    lessonId: 'if-statements',
    explain: ({ lines, statement }) => {
      const header = statement && lines[statement.lineNumber - 1]?.trim();
      const hasBrace =
        header &&
        /^(?:\} *)?(?:if|elif|else|for|while|def|class|try|function|public|int|void|switch)\b/.test(
          header,
        ) &&
        /[\w)"':] *\{(?:_*\}|_*)$/.test(maskBrackets(header)) &&
        !/\b(?:in|return) *\{/.test(header);
      return (
        hasBrace && {
          message:
            'Python does not put `{ }` around a block. End this line with `:` and indent the lines that belong to it.',
          line: statement.lineNumber,
        }
      );
    },
  },
  {
    title: 'Word from another language',
    lessonId: null,
    explain: ({ line }) => {
      const [pattern, keyword = '', lessonId] =
        KEYWORD_REPLACEMENTS.find(([candidate]) => candidate.test(line)) ?? [];
      return (
        pattern && {
          message: `Python says \`${keyword}\` instead of \`${pattern.exec(line)?.[0]}\`. Write \`${line.replace(pattern, keyword)}\`.`,
          lessonId,
        }
      );
    },
  },
  {
    title: 'No declaration needed',
    lessonId: 'variables',
    explain: ({ line }) => {
      const [word, rest] = captureGroups(
        line,
        /^(var|let|const|int|float|double|[Ss]tring|str|char|bool|boolean|long|[Dd]im|val|set) +([A-Za-z_]\w* *(?:=.*|;?))$/,
      );
      return (
        word &&
        `Python creates a variable when you give it a value, so it needs no \`${word}\` in front. Write \`${rest.replace(/;$/, '')}${rest.includes('=') ? '' : ' = …'}\`.`
      );
    },
  },
  {
    title: 'No new needed',
    lessonId: 'first-class',
    explain: ({ line }) =>
      /[=(,] *new [A-Za-z]\w*\(/.test(line) &&
      `Python makes an object when you call its class, without \`new\`. Write \`${line.replace(/\bnew /, '')}\`.`,
  },
  {
    title: 'Word instead of colon',
    lessonId: 'if-statements',
    explain: ({ line }) => {
      const [header, word] = captureGroups(line, /^((?:if|elif|while|for)\b.*?),? (then|do)\b/);
      return (
        header && `Python uses a colon where other languages say \`${word}\`. Write \`${header}:\`.`
      );
    },
  },
  {
    title: 'No end marker needed',
    lessonId: 'if-statements',
    explain: ({ line }) =>
      /^end +(?:if|for|while|def|function)$/i.test(line) &&
      `A Python block ends where its indentation ends. Delete \`${line}\`.`,
  },
  {
    title: 'Printing needs print()',
    lessonId: 'first-program',
    explain: ({ line }) => {
      const [word, value] = captureGroups(line, /^(\w+) +(["'].*)$/);
      const isPrintWord =
        /^(?:echo|puts|say|display|output|write)$/i.test(word) ||
        (word !== 'print' && countEdits(word, 'print') <= 1);
      return (
        isPrintWord &&
        `Python shows text with \`print\`, in small letters and with brackets. Write \`print(${value})\`.`
      );
    },
  },
  {
    title: 'Call without brackets',
    lessonId: 'first-program',
    explain: (context) => {
      const argument = context.tokens.find(
        ({ kind, previous }) =>
          /^(?:name|string|number)$/.test(kind) &&
          previous?.kind === 'name' &&
          !/^(?:def|class|for)$/.test(previous.previous?.text ?? ''),
      );
      const name =
        argument?.previous?.text ?? captureGroups(context.error.message, /call to '(\w+)'/)[0];
      const isFunction =
        /^(?:print|exec|input|len|range|int|float|str|round|abs|sorted|append|\w+Error|Exception)$/.test(
          name,
        ) || findDefinition(context, name);
      const [head, rest, colon] = captureGroups(
        context.line,
        createNamePattern(/^(.*?)\bNAME\b *(.+?)(:?)$/, name),
      );
      if (!isFunction || /^(?:def|except)\b/.test(head) || /^[\w ]+=[^=]|^[({]/.test(rest))
        return null;
      if (context.error.message.startsWith('unmatched'))
        return `The \`(\` after \`${name}\` is missing. Write \`${head}${name}(${rest}${colon}\`.`;
      return `\`${name}\` needs round brackets around what you give it. Write \`${head.includes('(') ? `${name}(…)` : `${head}${name}(${rest})${colon}`}\`.`;
    },
  },
  {
    title: 'Old way to raise',
    lessonId: 'raise',
    explain: ({ line }) => {
      const [name, argument] = captureGroups(line, /^raise (\w+) *[,:] *(.+)/);
      return (
        name &&
        `The message goes in brackets after the exception's name. Write \`raise ${name}(${argument})\`.`
      );
    },
  },
];
