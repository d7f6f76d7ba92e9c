import type { ErrorContext } from './error-context';
import { captureGroups } from './expressions';
import {
  findEnclosing,
  findPreviousSibling,
  findStatement,
  getFirstWord,
  listBody,
  type Statement,
} from './statements';
import { formatNames } from './values';

/** Exceptions that signal a bug, for which a handler is the wrong advice. */
const BUG_TYPE =
  /^(?:(?:Syntax|Indentation|Tab|Name|UnboundLocal|Type|Attribute|Recursion|EOF)Error|KeyboardInterrupt|SystemExit|)$/;

/** Groups the `except` clauses of the program by their `try`. */
function groupHandlers(statements: Statement[]): Map<Statement, Statement[]> {
  const groups = new Map<Statement, Statement[]>();
  const groupsByClause = new Map<Statement | undefined, Statement[]>();
  for (const statement of statements) {
    const keyword = getFirstWord(statement);
    if (keyword === 'try') groups.set(statement, []);
    const handlers =
      keyword === 'except'
        ? groupsByClause.get(findPreviousSibling(statement))
        : groups.get(statement);
    if (keyword === 'except') handlers?.push(statement);
    if (handlers) groupsByClause.set(statement, handlers);
  }
  return groups;
}

/** Returns a sentence on why the program's `except` missed the error, or an empty string. */
export function getHandlerNote({ error, statement, statements }: ErrorContext): string {
  if (!statement || BUG_TYPE.test(error.typeName)) return '';
  const groups = groupHandlers(statements);
  const header = findEnclosing(statement, 'try');
  const handlers = (header && groups.get(header)) ?? [];
  const typeTexts = handlers.map(
    ({ text }) => captureGroups(text, /^except *(.*?)(?: as \w+)?:/)[0],
  );
  const isRaisedAgain = findStatement(
    [...handlers, ...handlers.flatMap(listBody)],
    /\braise(?: \w+)?$/,
  );
  if (isRaisedAgain) return '';
  if (typeTexts.some((text) => / (?:or|and) /.test(text)))
    return 'To catch several errors, list them in round brackets after `except`, with commas between them.';
  if (header && typeTexts.length > 0 && !typeTexts.includes(''))
    return `The \`try\` on line ${header.lineNumber} only catches ${formatNames(typeTexts)}, not this \`${error.typeName}\`.`;

  const scope = findEnclosing(statement, 'def');
  const [matchingHeader] =
    [...groups].find(
      ([candidate, clauses]) =>
        findEnclosing(candidate, 'def') === scope &&
        clauses.some(({ text }) => text.includes(error.typeName)),
    ) ?? [];
  return matchingHeader && getFirstWord(statement) !== 'raise'
    ? `This line is outside the \`try\` on line ${matchingHeader.lineNumber}, so its \`except\` cannot catch the error.`
    : '';
}
