import { captureGroups, isName, listArguments, maskBrackets } from '@/domain/errors/expressions';
import { matchLine } from '@/domain/errors/match-line';
import { adviseRewrite, type ErrorRule } from '@/domain/errors/rule';
import { unmaskText } from '@/domain/errors/scan-program';
import {
  findStatement,
  getDefinedName,
  getFirstWord,
  hasBody,
  regex,
} from '@/domain/errors/statements';

/** `name: value` or `"name"=value` in a call; one of the groups is the name. */
const MALFORMED_KEYWORD_ARGUMENT = /, *(\w+) *:|[(,] *["'](\w+)["'] *=(?!=)/;
const VALID_PARAMETER = /^(?:\*{0,2}[A-Za-z_]\w* *(?:[:=](?!=).*)?|[*/])$/;

/** Function headers, class headers, and the argument lists of calls. */
export const DEFINITION_RULES: ErrorRule[] = [
  {
    title: 'Comma after a field',
    entryId: 'dataclasses-dataclass',
    explain: ({ line, statement }) =>
      getFirstWord(statement?.parent) === 'class' &&
      line === statement?.text &&
      /^\w+ *:.*,$/.test(line) &&
      adviseRewrite(
        'Each field has its own line, with no comma after it.',
        line,
        line.slice(0, -1),
      ),
  },
  {
    title: 'def before a variable',
    entryId: 'assignment',
    explain: matchLine([/^def (\w+ *= *[\d"'].*)$/, '`def` only creates functions.', '$1']),
  },
  {
    title: 'Parent class needs brackets',
    entryId: 'inheritance',
    explain: matchLine([
      /^class (\w+) (?:extends|inherits from|inherits|from|<) (\w+).*$/,
      'The parent class goes in brackets.',
      'class $1($2):',
    ]),
  },
  {
    title: 'Missing or invalid name',
    entryId: 'def',
    explain: ({ line }) => {
      const [keyword, name] = captureGroups(
        line,
        /^(def|class)\b *([^(:=;[]*?)(?: *[(:]| pass$| def |$)/,
      );
      const isFunction = keyword === 'def';
      if (!keyword || isName(name) || (isFunction && name && !line.includes('('))) return null;
      const words = unmaskText(name).match(/\w+/g) ?? ['name'];
      const suggestion = words.join(isFunction ? '_' : '').replace(/_{3,}/g, '__');
      const message = name
        ? `A name is one word of letters, digits and underscores, so \`${name}\` is not allowed. Try \`${suggestion}\`.`
        : `\`${keyword}\` must be followed straight away by a name, as in \`${isFunction ? 'def greet():' : 'class Dog:'}\`.`;
      return { message, entryId: keyword };
    },
  },
  {
    title: 'def without brackets',
    entryId: 'def',
    explain: matchLine([
      /\bdef +(\w+)\b(?: *[=:] *\(|[ [{=]*)(\w[\w, ]*|)[)\]}]?:?$/,
      "A function's name must be followed by round brackets, even if they are empty.",
      'def $1($2):',
    ]),
  },
  {
    title: 'Missing keyword',
    entryId: 'def',
    explain: ({ line, statement, tokens }) => {
      const isHeader = hasBody(statement) && line.endsWith(':') && !line.startsWith('case');
      if (!isHeader || tokens[0]?.kind === 'keyword') return null;
      const isCall = /^\w+ *\(_*\) *:$/.test(maskBrackets(line));
      if (/^[A-Z]\w*:$/.test(line) || (isCall && /^[A-Z]\w*\([A-Z]/.test(line))) {
        const cause = 'A class starts with the word `class`.';
        return { ...adviseRewrite(cause, line, `class ${line}`), entryId: 'class' };
      }
      if (isCall)
        return adviseRewrite('A function starts with the word `def`.', line, `def ${line}`);
      if (/^\w+(?:, *\w+)* in /.test(line)) {
        const message = `This line starts a block, but has no keyword. Write \`for ${line}\` to loop, or \`if ${line}\` to test.`;
        return { message, entryId: 'for' };
      }
      const message = `A condition needs \`if\`, \`elif\` or \`while\` in front of it, as in \`if ${line}\`.`;
      return /^\S+ *(?:[<>%]|[=!]=)/.test(line) && { message, entryId: 'if' };
    },
  },
  {
    title: 'def in a call',
    entryId: 'def',
    explain: ({ line, statement, statements }) =>
      /^def \w+\(.*\)$/.test(line) &&
      !hasBody(statement) &&
      findStatement(statements, regex`^def ${getDefinedName(statement)}\(`) !== statement &&
      `\`def\` is only for creating a function. To run it, write just \`${line.slice('def '.length)}\`.`,
  },
  {
    title: 'Setting outside the brackets',
    entryId: 'keyword-argument',
    explain: matchLine([
      /^([^()]*\w\([^()]+)\),? *((?:sep|end|key|reverse|start) *=[^()]+?)(:?)$/,
      '`$2` is part of the call, so it goes inside the brackets.',
      '$1, $2)$3',
    ]),
  },
  {
    title: 'Parameter written incorrectly',
    entryId: 'parameter',
    explain: matchLine(
      [/^(def .*[(,] *\w+) *== *(.*)/, 'A default value takes one equals sign, not two.', '$1=$2'],
      [/^(def .*[(, ])(\w+)(\*\*?)([,)].*)$/, 'The `$3` goes in front of the name.', '$1$3$2$4'],
      [
        /^def \w+\((?:self, *)?self\. *(\w+)/,
        'Parameters are plain names with commas between them, as in `(self, $1)`. `self.` is only used inside the method.',
      ],
    ),
  },
  {
    title: 'Named value written incorrectly',
    entryId: 'keyword-argument',
    explain: ({ line, statements, marked }) => {
      const name = captureGroups(unmaskText(line), MALFORMED_KEYWORD_ARGUMENT).join('');
      return (
        name &&
        /[:=]/.test(marked) &&
        !/^def |\{/.test(line) &&
        findStatement(statements, regex`^def .*[(, ]${name}\b`) &&
        `To pass a value by name, write the name without quotes and then \`=\`: \`${name}=…\`.`
      );
    },
  },
  {
    title: 'Parameter needs a name',
    entryId: 'parameter',
    explain: ({ line }) => {
      const [header] = captureGroups(maskBrackets(line), /^(def +\w+ *\(_*\))/);
      const parameter = listArguments(line.slice(0, header.length)).find(
        (item) => !VALID_PARAMETER.test(item),
      );
      if (!parameter || parameter.includes(';')) return null;
      const [first, second] = captureGroups(parameter, /^([A-Za-z_]\w*) +([A-Za-z_]\w*)/);
      if (/^(?:int|str|float|bool|list|[Ss]tring|double)$/.test(first))
        return `A parameter needs no type in front of it. Write just \`${second}\`.`;
      if (second === 'and')
        return `Parameters are separated by commas, not by \`and\`. Write \`${parameter.replace(/ and /g, ', ')}\`.`;
      if (first)
        return `\`${parameter}\` is not one name. Put a comma between parameters, \`${first}, ${second}\`, or join the words: \`${first}_${second}\`.`;
      return `The brackets of a \`def\` line hold plain names, so \`${parameter}\` cannot go there. Use a name, and give the value when you call the function.`;
    },
  },
  {
    title: 'Default comes too early',
    entryId: 'default-parameter',
    pattern: /^parameter without a default follows/,
    explain: ({ marked }) =>
      marked &&
      `\`${marked}\` has no default value, but comes after a parameter that has one. Put the parameters with defaults last.`,
  },
  {
    title: 'Same name used twice',
    entryId: 'parameter',
    pattern: /^(?:duplicate (?:argument|parameter) '|keyword argument repeated: )(\w+)/,
    explain: (_, name) =>
      `\`${name}\` appears twice between these brackets. Remove one, or give it a different name.`,
  },
  {
    title: 'Missing value after =',
    entryId: 'keyword-argument',
    pattern: /^expected (?:default|argument) value expression/,
    explain: matchLine([
      /\b(\w+) *= *(?:[,)]|$)/,
      '`$1=` has no value after it. Add one, or remove the `=`.',
    ]),
  },
  {
    title: 'Arguments in wrong order',
    entryId: 'keyword-argument',
    pattern: /^(?:positional argument|iterable argument unpacking) follows keyword/,
    explain: ({ statement }) => {
      const [argument] = captureGroups(statement?.text ?? '', /[(,] *(\w+ *=(?!=)[^,()]*|\*\*\w+)/);
      if (!argument) return null;
      return `After a named value such as \`${argument}\`, every other value in the call needs a name too. Move the unnamed values to the front.`;
    },
  },
  {
    title: 'Star parameter misplaced',
    entryId: 'args',
    pattern:
      /var-(?:keyword|positional)|may appear only once|must follow bare \*|must be ahead of \*|must precede \/|between \/ and \*/,
    explain:
      'Parameters go in this order: `def f(a, /, b, *args, c, **kwargs)`. Each of `/`, `*` and `**` can appear once and takes no default, `/` needs a name before it, and a lone `*` needs one after it.',
  },
  {
    title: 'Words after the brackets',
    entryId: 'def',
    pattern: /^expected ':'/,
    explain: matchLine([
      /^(def .*\)) *\w.*:$/,
      'The colon comes straight after the brackets, unless you add a return type with `->`.',
      '$1:',
    ]),
  },
  {
    title: 'Comma instead of colon',
    entryId: 'dict-comprehension',
    pattern: /parentheses around the comprehension/,
    explain: matchLine([
      /\{([^,{:]+?) *, *(.+?) for /,
      'In a dictionary, a colon joins each key to its value. Write `$1: $2`.',
    ]),
  },
  {
    title: 'Missing inner brackets',
    entryId: 'brackets',
    pattern: /^Generator expression must be|parentheses around the comprehension/,
    explain: ({ marked }) =>
      marked &&
      `Python cannot tell what the comma here separates. Put \`${marked}\` in round brackets of its own.`,
  },
];
