import type { ErrorContext } from './error-context';
import { captureGroups } from './expressions';
import {
  findEnclosing,
  findStatement,
  getFirstWord,
  isMentioned,
  listBody,
  type Statement,
} from './statements';
import { formatNames } from './values';

/** Exceptions that signal a bug, for which a handler is the wrong advice. */
const BUG_TYPE =
  /^(?:(?:Syntax|Indentation|Tab|Name|UnboundLocal|Type|Attribute|Recursion|EOF)Error|KeyboardInterrupt|SystemExit|)$/;

/** Lists the `except` clauses of the `try` statement `header`. */
function listHandlers(header: Statement): Statement[] {
  const { next } = listBody(header).pop() ?? header;
  return next && getFirstWord(next) === 'except' && next.indent === header.indent
    ? [next, ...listHandlers(next)]
    : [];
}

/** Returns a sentence on why the program's `except` missed the error, or an empty string. */
export function getHandlerNote({ error, statement, statements }: ErrorContext): string {
  if (!statement || BUG_TYPE.test(error.typeName)) return '';
  const header = findEnclosing(statement, 'try');
  const handlers = header ? listHandlers(header) : [];
  const typeTexts = handlers.map(
    ({ text }) => captureGroups(text, /^except *(.*?)(?: as \w+)?:/)[0],
  );
  if (findStatement([...handlers, ...handlers.flatMap(listBody)], /\braise(?: \w+)?$/)) return '';
  if (typeTexts.some((text) => / (?:or|and) /.test(text)))
    return 'To catch several errors, list them in round brackets after `except`, with commas between them.';
  if (header && typeTexts.length > 0 && !typeTexts.includes(''))
    return `The \`try\` on line ${header.lineNumber} only catches ${formatNames(typeTexts)}, not this \`${error.typeName}\`.`;

  const matchingHeader = statements.find(
    (candidate) =>
      getFirstWord(candidate) === 'try' &&
      findEnclosing(candidate, 'def') === findEnclosing(statement, 'def') &&
      isMentioned(listHandlers(candidate), error.typeName),
  );
  return matchingHeader && getFirstWord(statement) !== 'raise'
    ? `This line is outside the \`try\` on line ${matchingHeader.lineNumber}, so its \`except\` cannot catch the error.`
    : '';
}
