import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';

import { INDENT_WIDTH } from '@/domain/editor/indentation';
import type { Statement } from '@/domain/errors/statements';
import type { CandidateEdit } from '@/types/fixes';

import { type FixSite, replaceRange } from './fix-site';
import type { MistakeKind } from './mistake-kind';

function getIndentation({ programLines }: FixSite, statement: Statement | undefined): string {
  return /^\s*/.exec(programLines[(statement?.lineNumber ?? 0) - 1] ?? '')?.[0] ?? '';
}

function measureIndentation(indentation: string): number {
  return indentation.replace(/\t/g, ' '.repeat(INDENT_WIDTH)).length;
}

/** Returns what most of the program's blocks add to the indentation of their header. */
function findIndentUnit(site: FixSite): string {
  const defaultUnit = ' '.repeat(INDENT_WIDTH);
  const units = site.statements
    .filter((statement) => statement.parent && statement !== site.statement)
    .map((statement) => getIndentation(site, statement).slice(statement.parent?.indent));
  const counts = countBy([defaultUnit, ...units]);
  return maxBy(Object.keys(counts), (unit) => counts[unit]) ?? defaultUnit;
}

function listWithParents(statement: Statement | undefined): Statement[] {
  return statement ? [statement, ...listWithParents(statement.parent)] : [];
}

/** Returns each indentation that the lines before `statement` allow it. */
function listAllowedIndentations(site: FixSite, statement: Statement, unit: string): string[] {
  const { previous, next } = statement;
  if (previous?.tokens.at(-1)?.text === ':') {
    return uniq([getIndentation(site, previous) + unit, getIndentation(site, next)]);
  }
  return uniq(['', ...listWithParents(previous).map((block) => getIndentation(site, block))]);
}

/** True when `statement` is out of place whatever the lines after it are. */
function isMisplaced({ programLines }: FixSite, statement: Statement, unit: string): boolean {
  const { previous, indent, lineNumber, text } = statement;
  if (!previous || previous.indent % unit.length !== 0) return false;
  if (previous.text.endsWith(':')) return indent > previous.indent + unit.length;
  const isUnreachable =
    previous.indent === indent && /^(?:return|raise|break|continue)\b/.test(previous.text);
  const isAfterTwoBlankLines = programLines.slice(lineNumber - 3, lineNumber - 1).join() === ',';
  return isUnreachable || (isAfterTwoBlankLines && indent > 0 && !text.includes('self'));
}

function listReindentations(site: FixSite, statement: Statement, unit: string): CandidateEdit[] {
  const { lineNumber } = statement;
  const line = {
    lineNumber,
    statementLineNumber: lineNumber,
    text: site.programLines[lineNumber - 1] ?? '',
  };
  const oldIndentation = getIndentation(site, statement);
  const [oldWidth, unitWidth] = [measureIndentation(oldIndentation), measureIndentation(unit)];
  const isAfterBlankLine = site.programLines[lineNumber - 2]?.trim() === '';
  const isHeader = statement.text.endsWith(':');
  const bodyWidth = measureIndentation(getIndentation(site, statement.next));
  return listAllowedIndentations(site, statement, unit)
    .filter((indentation) => indentation !== oldIndentation)
    .map((indentation) => {
      const width = measureIndentation(indentation);
      const penaltyConditions = [
        Math.abs(width - oldWidth) > unitWidth / 2,
        Math.abs(width - oldWidth) > unitWidth,
        width % unitWidth !== 0,
        // A blank line usually ends a block.
        isAfterBlankLine && width > oldWidth,
        isHeader && statement.next === site.statement,
        isHeader && bodyWidth - width !== unitWidth,
        isHeader && bodyWidth - oldWidth === unitWidth,
        width === 0 && /\bself\b/.test(statement.text),
      ];
      const cost =
        penaltyConditions.filter(Boolean).length - (isMisplaced(site, statement, unit) ? 2 : 0);
      return replaceRange(line, [0, oldIndentation.length], indentation, cost);
    });
}

export const INDENTATION_MISTAKE: MistakeKind = {
  wording: {
    title: 'Indentation does not match',
    message: 'This line does not line up with the block that it belongs to.',
    entryId: 'indentation',
  },
  agreeingTitles: [
    'Block needs indented lines',
    'Unexpected indentation',
    'Indentation does not match',
    'Branch has no start',
    'Not inside a function',
    'Not inside a loop',
    'Decorator without a function',
  ],
  symptomTitles: ['try without except', 'case outside match'],
  // Python can notice a wrong line at the next one, and a wrong header only after its block.
  listEdits: (site) => {
    const unit = findIndentUnit(site);
    const [previous, ...headers] = listWithParents(site.statement?.previous);
    const irregularHeaders = headers.filter(
      ({ indent, next }) => next?.indent !== indent + unit.length,
    );
    return [site.statement, previous, ...irregularHeaders].flatMap((statement) =>
      statement ? listReindentations(site, statement, unit) : [],
    );
  },
};
