import { captureGroups, isName, maskBrackets } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { createNamePattern, findDefinition } from '@/domain/errors/statements';

const OPERATOR_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/&&/, 'and'],
  [/\|\|/, 'or'],
  [/!==|<>|=\/=|! =|\bnot *==?|=!(?= )/, '!='],
  [/===|= =/, '=='],
  [/=>|> =|>==/, '>='],
  [/=<|< =|<==/, '<='],
  [/\+ =/, '+='],
  [/- =/, '-='],
  [/\* =/, '*='],
  [/\* \*/, '**'],
  [/\/ \//, '//'],
];

const KEYWORD_REPLACEMENTS: [pattern: RegExp, replacement: string, lessonId: string][] = [
  [/^(?:else +if|else?if)\b/i, 'elif', 'else-and-elif'],
  [/^(?:function|func|fun|fn|define|void|sub)(?= +\w+ *\()/i, 'def', 'defining-a-function'],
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
        /^(?:\} *)?(?:if|elif|else|for|while|def|class|try|function|public)\b/.test(header) &&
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
    title: 'Arrow instead of lambda',
    lessonId: 'functions-as-values',
    explain: ({ line }) => {
      const [parameters] = captureGroups(line, /(?:= *\(|key *= *|lambda )([\w, ]*?)\)? *[=-]>/);
      return (
        parameters &&
        `Python writes a short function with \`lambda\` and a colon, not an arrow. Start it with \`lambda ${parameters}:\`.`
      );
    },
  },
  {
    title: 'Not a Python operator',
    lessonId: 'comparisons',
    explain: ({ line }) => {
      const [pattern, operator = ''] =
        OPERATOR_REPLACEMENTS.find(([candidate]) => candidate.test(line)) ?? [];
      if (!pattern) return null;
      const correctedLine = line
        .split(pattern)
        .map((part) => part.trim())
        .join(` ${operator} `);
      const message = `Python writes \`${pattern.exec(line)?.[0]}\` as \`${operator}\`. Try \`${correctedLine}\`.`;
      if (/^[-+*/]/.test(operator)) return { message, lessonId: 'changing-a-variable' };
      return isName(operator) ? { message, lessonId: 'and-or-not' } : message;
    },
  },
  {
    title: 'Exclamation mark in code',
    lessonId: 'and-or-not',
    explain: ({ marked, before, after }) => {
      if (marked !== '!') return null;
      return /^ *[\w(]/.test(after) &&
        /(?:^|\b(?:if|elif|while|and|or|return)|[=(,]) *$|^in\b/.test(
          /^in\b/.test(after) ? after : before,
        )
        ? `Python uses the word \`not\` instead of \`!\`. Write \`${before}not ${after.trim()}\`.`
        : 'In code, `!` only works as part of `!=`. Remove it, or move it inside the quotes if it is text.';
    },
  },
  {
    title: 'No ++ or --',
    lessonId: 'changing-a-variable',
    explain: ({ line }) => {
      const [name, operator] = captureGroups(line, /\b([\w.[\]]+) ?(\+\+|--) *(?:$|[;)\]])/);
      return (
        name &&
        `Python has no \`${operator}\`. Write \`${name} ${operator[0]}= 1\` on a line of its own.`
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
