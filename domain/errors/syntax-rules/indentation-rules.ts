import { CLAUSE_KEYWORDS, HEADER_START } from '@/domain/errors/block-keywords';
import { maskBrackets } from '@/domain/errors/expressions';
import { adviseLine } from '@/domain/errors/line-repair';
import { adviseRewrite, type ErrorRule, type RuleResult } from '@/domain/errors/rule';
import { getDefinedName, getFirstWord, type Statement } from '@/domain/errors/statements';
import { formatCount } from '@/domain/format-count';
import { KEYWORDS } from '@/domain/syntax/python-names';

const INDENT_WIDTH = 4;

/** True when `next` cannot be the first line of the body of `header`, however it is indented. */
function isOutsideBlock(header: Statement, next: Statement): boolean {
  const [keyword, nextKeyword] = [getFirstWord(header), getFirstWord(next)];
  if (keyword === 'class') return next.tokens.some(({ text }) => text === getDefinedName(header));
  return CLAUSE_KEYWORDS.includes(nextKeyword) || (keyword === 'def' && nextKeyword === 'def');
}

function explainEmptyBlock(header: Statement): RuleResult {
  const { next, indent, lineNumber } = header;
  const keyword = `\`${getFirstWord(header)}\``;
  const subject = `The ${keyword} on line ${lineNumber}`;
  if (!next || isOutsideBlock(header, next)) {
    const message = `${subject} has no code under it, and comments do not count. Add an indented line, or \`pass\` if there is nothing to do yet.`;
    return { message, line: lineNumber };
  }
  const cause = `${subject} needs at least one indented line under it`;
  if (next.indent < indent)
    return `${cause}. Add its code, or \`pass\`, four spaces further in than the ${keyword}.`;
  return next.lineNumber > lineNumber + 1
    ? `${cause}, and comments do not count. Indent line ${next.lineNumber} if it belongs there; if not, add the missing code or \`pass\`.`
    : `${cause}. Start line ${next.lineNumber} further in than the ${keyword}, usually by four spaces.`;
}

export const INDENTATION_RULES: ErrorRule[] = [
  {
    title: 'Tabs mixed with spaces',
    entryId: 'indentation',
    pattern: /^inconsistent use of tabs/,
    explain:
      'This block is indented with tabs on some lines and spaces on others. Delete the indentation and redo it with four spaces for each level.',
  },
  {
    title: 'Block needs indented lines',
    entryId: 'indentation',
    pattern: /^expected an indented block.* on line (\d+)/,
    explain: ({ statements }, headerLine) => {
      const header = statements.find(({ lineNumber }) => lineNumber === Number(headerLine));
      return header && getFirstWord(header) && explainEmptyBlock(header);
    },
  },
  {
    title: 'Keyword spelt differently',
    entryId: 'keyword',
    pattern: /^unexpected indent/,
    explain: ({ statement }) => {
      const header = statement?.previous;
      const word = getFirstWord(header);
      const keyword = word.toLowerCase();
      if (!header || word === keyword || !KEYWORDS.has(keyword)) return null;
      const { text, lineNumber } = header;
      const cause = `Line ${lineNumber} only starts a block with \`${keyword}\` in small letters and a colon at the end.`;
      return { ...adviseLine(cause, text, `${text.replace(word, keyword)}:`), line: lineNumber };
    },
  },
  {
    title: 'Code after the colon',
    entryId: 'colon',
    pattern: /^unexpected indent/,
    explain: ({ statement }) => {
      const { text = '', lineNumber: line } = statement?.previous ?? {};
      if (!HEADER_START.test(text) || !/:./.test(maskBrackets(text))) return null;
      const cause = `Line ${line} already has code after its colon, so no indented lines can follow.`;
      const header = text
        .replace(/^(class \w+) *: *([A-Z]\w*)$/, '$1($2):')
        .replace(/^except *: *([A-Z]\w*)$/, 'except $1:')
        .replace(/^else *: *(\w+ *(?:[<>]|[=!]=).*)/, 'elif $1:');
      if (header !== text) return { ...adviseRewrite(cause, text, header), line };
      return `${cause} Move that code down to an indented line of its own.`;
    },
  },
  {
    title: 'Unexpected indentation',
    entryId: 'indentation',
    pattern: /^unexpected indent/,
    explain: ({ statement }) => {
      const previous = statement?.previous;
      if (!previous)
        return 'This line starts with spaces, but it is not inside a block. Remove the spaces in front of it.';
      return `This line is indented further than line ${previous.lineNumber}, which does not start a block with a keyword and \`:\`. Line the two up.`;
    },
  },
  {
    title: 'Indentation does not match',
    entryId: 'indentation',
    pattern: /^unindent does not match/,
    explain: ({ statement, lines }) => {
      if (lines.some((line) => line.startsWith('\t')))
        return 'This line does not line up with any block above it, and some lines use tabs. Redo the indentation with four spaces for each level.';
      if (!statement) return null;
      const cause = `This line starts with ${formatCount(statement.indent, 'space')}`;
      const firstInBlock = statement.parent?.next;
      if (firstInBlock && statement.indent % INDENT_WIDTH === 0)
        return `${cause}, but its block begins on line ${firstInBlock.lineNumber} with ${firstInBlock.indent}. Give every line of a block the same indentation.`;
      const indents: number[] = [];
      for (let block = statement.previous; block; block = block.parent)
        indents.unshift(block.indent);
      return `${cause}, but the blocks above it use ${indents.join(' or ')}. Line it up exactly with the block that it belongs to.`;
    },
  },
  {
    title: 'Decorator without a function',
    entryId: 'decorator',
    explain: ({ statement }) => {
      const decorator = [statement?.previous, statement].find((candidate) => {
        const { text = '', next, indent } = candidate ?? {};
        const isApplied =
          next?.indent === indent && /^(?:@|def|class|async)|:$/.test(next?.text ?? '');
        return /^@.*[^:]$/.test(text) && !isApplied;
      });
      if (!decorator) return null;
      return `\`${decorator.text}\` must be followed straight away by a \`def\` with the same indentation.`;
    },
  },
];
