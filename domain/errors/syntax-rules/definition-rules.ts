import { captureGroups, isName, listArguments, maskBrackets } from '@/domain/errors/expressions';
import { getKeywordLessonId } from '@/domain/errors/lesson-links';
import type { ErrorRule } from '@/domain/errors/rule';
import { unmaskText } from '@/domain/errors/scan-program';
import { findStatement, getDefinedName, hasBody } from '@/domain/errors/statements';

const VALID_PARAMETER = /^(?:\*{0,2}[A-Za-z_]\w* *(?:[:=](?!=).*)?|[*/])$/;

/** Function headers, class headers and the argument lists of calls. */
export const DEFINITION_RULES: ErrorRule[] = [
  {
    title: 'Missing or invalid name',
    lessonId: 'defining-a-function',
    explain: ({ line }) => {
      const [keyword, name] = captureGroups(line, /^(def|class)\b *([^(:]*)(?:\(|:|$)/);
      const lessonId = getKeywordLessonId(keyword);
      if (
        !keyword ||
        isName(name.trim()) ||
        (keyword === 'def' && name && !line.includes('(')) ||
        /[=;[]/.test(name)
      )
        return null;
      if (!name)
        return {
          message: `\`${keyword}\` must be followed straight away by a name, as in \`${keyword === 'def' ? 'def greet():' : 'class Dog:'}\`.`,
          lessonId,
        };
      const [child, parent] = captureGroups(
        name,
        /^(\w+) (?:extends|inherits|inherits from|from|<) (\w+)/,
      );
      if (child)
        return {
          message: `The parent class goes in brackets. Write \`class ${child}(${parent}):\`.`,
          lessonId: 'subclasses',
        };
      const suggestion =
        unmaskText(name)
          .match(/\w+/g)
          ?.join(keyword === 'def' ? '_' : '') ?? 'name';
      return {
        message: `A name is one word of letters, digits and underscores, so \`${name.trim()}\` is not allowed. Try \`${suggestion.replace(/_{3,}/g, '__')}\`.`,
        lessonId,
      };
    },
  },
  {
    title: 'def without brackets',
    lessonId: 'defining-a-function',
    explain: ({ line }) => {
      const [name, parameters] = captureGroups(
        line,
        /^def +(\w+)\b(?: *[=:] *\(|[ [{=]*)(\w[\w, ]*|)[)\]}]?:?$/,
      );
      return (
        name &&
        `A function's name must be followed by round brackets, even if they are empty. Write \`def ${name}(${parameters}):\`.`
      );
    },
  },
  {
    title: 'Missing keyword',
    lessonId: 'defining-a-function',
    explain: ({ line, statement, tokens }) => {
      if (
        !hasBody(statement) ||
        !line.endsWith(':') ||
        tokens[0]?.kind === 'keyword' ||
        line.startsWith('case')
      )
        return null;
      if (/^\w+ *\(_*\) *:$/.test(maskBrackets(line))) {
        return /^[A-Z]\w*\([A-Z]/.test(line)
          ? `A class starts with the word \`class\`. Write \`class ${line}\`.`
          : `A function starts with the word \`def\`. Write \`def ${line}\`.`;
      }
      if (/^[A-Z]\w*:$/.test(line))
        return {
          message: `A class starts with the word \`class\`. Write \`class ${line}\`.`,
          lessonId: 'first-class',
        };
      if (/^\w+(?:, *\w+)* in /.test(line))
        return {
          message: `This line starts a block, but has no keyword. Write \`for ${line}\` to loop, or \`if ${line}\` to test.`,
          lessonId: 'for-and-range',
        };
      return (
        /^\S+ *(?:[<>%]|[=!]=)/.test(line) && {
          message: `A condition needs \`if\`, \`elif\` or \`while\` in front of it, as in \`if ${line}\`.`,
          lessonId: 'if-statements',
        }
      );
    },
  },
  {
    title: 'def in a call',
    lessonId: 'defining-a-function',
    explain: ({ line, statement, statements }) =>
      /^def \w+\(.*\)$/.test(line) &&
      !hasBody(statement) &&
      findStatement(statements, /^def NAME\(/, getDefinedName(statement)) !== statement &&
      `\`def\` is only for creating a function. To run it, write just \`${line.slice('def '.length)}\`.`,
  },
  {
    title: 'Parameter needs a name',
    lessonId: 'parameters',
    explain: ({ line }) => {
      const [header] = captureGroups(maskBrackets(line), /^(def +\w+ *\(_*\))/);
      const parameter = listArguments(line.slice(0, header.length)).find(
        (item) => !VALID_PARAMETER.test(item),
      );
      if (!parameter) return null;
      const [first, second] = captureGroups(parameter, /^([A-Za-z_]\w*) +([A-Za-z_]\w*)/);
      if (/^(?:int|str|float|bool|list|[Ss]tring|double)$/.test(first))
        return `A parameter needs no type in front of it. Write just \`${second}\`.`;
      if (first)
        return `\`${parameter}\` is not one name. Put a comma between parameters, \`${first}, ${second}\`, or join the words: \`${first}_${second}\`.`;
      return `The brackets of a \`def\` line hold plain names, so \`${parameter}\` cannot go there. Use a name, and give the value when you call the function.`;
    },
  },
  {
    title: 'Default comes too early',
    lessonId: 'defaults-and-keywords',
    pattern: /^parameter without a default follows/,
    explain: ({ marked }) =>
      `\`${marked}\` has no default value, but comes after a parameter that has one. Put the parameters with defaults last.`,
  },
  {
    title: 'Same name used twice',
    lessonId: 'parameters',
    pattern: /^(?:duplicate (?:argument|parameter) '|keyword argument repeated: )(\w+)/,
    explain: (_, name) =>
      `\`${name}\` appears twice between these brackets. Remove one, or give it a different name.`,
  },
  {
    title: 'Missing value after =',
    lessonId: 'defaults-and-keywords',
    pattern: /^expected (?:default|argument) value expression/,
    explain: ({ line }) =>
      `\`${captureGroups(line, /\b(\w+) *= *(?:[,)]|$)/)[0]}=\` has no value after it. Add one, or remove the \`=\`.`,
  },
  {
    title: 'Arguments in wrong order',
    lessonId: 'defaults-and-keywords',
    pattern: /^(?:positional argument|iterable argument unpacking) follows keyword/,
    explain: ({ statement }) => {
      const [argument] = captureGroups(statement?.text ?? '', /[(,] *(\w+ *=(?!=)[^,()]*|\*\*\w+)/);
      return `After a named value such as \`${argument}\`, every other value in the call needs a name too. Move the unnamed values to the front.`;
    },
  },
  {
    title: 'Star parameter misplaced',
    lessonId: 'args-and-kwargs',
    pattern:
      /var-(?:keyword|positional)|may appear only once|must follow bare \*|must be ahead of \*|must precede \/|between \/ and \*/,
    explain:
      'Parameters go in this order: `def f(a, /, b, *args, c, **kwargs)`. Each of `/`, `*` and `**` can appear once and takes no default, `/` needs a name before it, and a lone `*` needs one after it.',
  },
  {
    title: 'Words after the brackets',
    lessonId: 'defining-a-function',
    pattern: /^expected ':'/,
    explain: ({ before, line }) =>
      /^def .*\) *$/.test(before) &&
      line.endsWith(':') &&
      `The colon comes straight after the brackets, unless you add a return type with \`->\`. Write \`${before.trim()}:\`.`,
  },
  {
    title: 'Missing inner brackets',
    lessonId: 'list-comprehensions',
    pattern: /^Generator expression must be|parentheses around the comprehension/,
    explain: ({ marked }) =>
      `Python cannot tell what the comma here separates. Put \`${marked}\` in round brackets of its own.`,
  },
];
