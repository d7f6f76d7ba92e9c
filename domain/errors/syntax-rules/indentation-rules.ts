import { captureGroups, maskBrackets } from '@/domain/errors/expressions';
import { getKeywordLessonId } from '@/domain/errors/lesson-links';
import type { ErrorRule } from '@/domain/errors/rule';
import { getFirstWord } from '@/domain/errors/statements';
import { formatCount } from '@/domain/format-count';

export const INDENTATION_RULES: ErrorRule[] = [
  {
    title: 'Tabs mixed with spaces',
    lessonId: 'if-statements',
    pattern: /^inconsistent use of tabs/,
    explain:
      'This block is indented with tabs on some lines and spaces on others. Delete the indentation and redo it with four spaces for each level.',
  },
  {
    title: 'Block needs indented lines',
    lessonId: 'if-statements',
    pattern: /^expected an indented block.* on line (\d+)/,
    explain: ({ statements }, headerLine) => {
      const header = statements.find(({ lineNumber }) => lineNumber === Number(headerLine));
      if (!header) return null;
      const { next, indent } = header;
      const keyword = getFirstWord(header);
      const lessonId = getKeywordLessonId(keyword);
      const nextKeyword = getFirstWord(next);
      if (
        !next ||
        /^(?:else|elif|except|finally)$/.test(nextKeyword) ||
        (keyword === 'def' && nextKeyword === 'def')
      ) {
        const message = `The \`${keyword}\` on line ${headerLine} has no code under it, and comments do not count. Add an indented line, or \`pass\` if there is nothing to do yet.`;
        return { message, lessonId, line: header.lineNumber };
      }
      if (
        header.parent &&
        header.previous === header.parent &&
        indent - header.parent.indent === 8 &&
        next.indent === indent
      ) {
        return {
          message: `The \`${keyword}\` on line ${headerLine} is indented as far as the line that should be inside it. Move the \`${keyword}\` line four spaces to the left.`,
          lessonId,
          line: header.lineNumber,
        };
      }
      const advice =
        next.indent < indent ? 'Add its code, or `pass`,' : `Start line ${next.lineNumber}`;
      return {
        message: `The \`${keyword}\` on line ${headerLine} needs at least one indented line under it. ${advice} four spaces further in than the \`${keyword}\`.`,
        lessonId,
      };
    },
  },
  {
    title: 'Unexpected indentation',
    lessonId: 'if-statements',
    pattern: /^unexpected indent/,
    explain: ({ statement }) => {
      const previous = statement?.previous;
      if (!previous)
        return 'This line starts with spaces, but it is not inside a block. Remove the spaces in front of it.';
      const [keyword, rest] = captureGroups(previous.text, /^(else|except) *: *(.+)$/);
      if (/^[A-Z]\w*$|^\w+ *(?:[<>]|[=!]=)/.test(rest))
        return {
          message: `On line ${previous.lineNumber}, the colon ends the \`${keyword}\` before \`${rest}\`. Write \`${keyword === 'else' ? 'elif' : keyword} ${rest}:\`.`,
          line: previous.lineNumber,
        };
      if (/^(?:if|elif|else|for|while|def|try|except)\b.*:./.test(maskBrackets(previous.text)))
        return `Line ${previous.lineNumber} already has code after its colon, so no indented lines can follow. Move that code down to an indented line of its own.`;
      return `This line is indented further than line ${previous.lineNumber}, which does not start a block with a keyword and \`:\`. Line the two up.`;
    },
  },
  {
    title: 'Indentation does not match',
    lessonId: 'if-statements',
    pattern: /^unindent does not match/,
    explain: ({ statement, lines }) => {
      if (lines.some((line) => line.startsWith('\t')))
        return 'This line does not line up with any block above it, and some lines use tabs. Redo the indentation with four spaces for each level.';
      if (!statement) return null;
      const cause = `This line starts with ${formatCount(statement.indent, 'space')}`;
      const firstInBlock = statement.parent?.next;
      if (firstInBlock && statement.indent % 4 === 0)
        return `${cause}, but its block begins on line ${firstInBlock.lineNumber} with ${firstInBlock.indent}. Give every line of a block the same indentation.`;
      const indents: number[] = [];
      for (let block = statement.previous; block; block = block.parent)
        indents.unshift(block.indent);
      return `${cause}, but the blocks above it use ${indents.join(' or ')}. Line it up exactly with the block that it belongs to.`;
    },
  },
  {
    title: 'Decorator without a function',
    lessonId: 'decorators',
    explain: ({ statement }) => {
      const decorator = [statement?.previous, statement].find(
        (candidate) =>
          candidate?.text.startsWith('@') &&
          !(
            candidate.next?.indent === candidate.indent &&
            /^(?:@|def|class|async)|:$/.test(candidate.next.text)
          ),
      );
      return (
        decorator &&
        `\`${decorator.text}\` must be followed straight away by a \`def\` with the same indentation.`
      );
    },
  },
];
