import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import { getCommonPrefixLength } from '@/domain/common-prefix';
import { getIndentWidth } from '@/domain/editor/indentation';

const MIN_PUZZLE_LINE_COUNT = 3;
/** Beyond this, too few tiles fit on a screen to compare them. */
const MAX_PUZZLE_LINE_COUNT = 40;
const MAX_TILE_COUNT = 10;
/** In lines. See `calculateMergeCost`. */
const INDENT_CHANGE_COST = 3;

export interface LinePuzzle {
  /** Solution lines that stay fixed before and after the shuffled ones. */
  leadingLines: string[];
  trailingLines: string[];
  /** One entry for each tile. In a long solution an entry holds several adjacent lines. */
  shuffledLines: string[];
}

function isCodeLine(line: string): boolean {
  return line.trim() !== '';
}

/** Sorts by reversed text, so the order is the same at every visit. Never the order of `lines`. */
function shuffleLines(lines: string[]): string[] {
  const sortedLines = sortBy(lines, (line) => [...line].reverse().join(''));
  return isEqual(sortedLines, lines) ? sortedLines.reverse() : sortedLines;
}

/** Lowest for short groups where `second` starts a block's body, and highest across a dedent. */
function calculateMergeCost(first: string[], second: string[]): number {
  const dedentSign = Math.sign(
    getIndentWidth(first.at(-1) ?? '') - getIndentWidth(second[0] ?? ''),
  );
  return first.length + second.length + dedentSign * INDENT_CHANGE_COST;
}

/** Merges adjacent lines until at most `MAX_TILE_COUNT` groups remain. */
function groupLines(lines: string[]): string[] {
  const groups = lines.map((line) => [line]);
  while (groups.length > MAX_TILE_COUNT) {
    const costs = groups
      .slice(1)
      .map((second, index) => calculateMergeCost(groups[index] ?? [], second));
    const index = costs.indexOf(Math.min(...costs));
    groups.splice(index, 2, groups.slice(index, index + 2).flat());
  }
  return groups.map((group) => group.join('\n'));
}

/**
 * Shuffles the lines in which the solution differs from the starter, with enough of their
 * neighbours to make a puzzle. Returns null when there is only one possible order, or too many lines.
 */
export function createLinePuzzle(starterCode: string, solution: string): LinePuzzle | null {
  const starterLines = starterCode.trimEnd().split('\n');
  const lines = solution.trimEnd().split('\n');
  let start = getCommonPrefixLength(lines, starterLines);
  let end =
    lines.length - getCommonPrefixLength(lines.slice(start).reverse(), starterLines.reverse());

  const getPuzzleLines = (): string[] => lines.slice(start, end).filter(isCodeLine);
  while (getPuzzleLines().length < MIN_PUZZLE_LINE_COUNT && end - start < lines.length) {
    if (end < lines.length) end += 1;
    else start -= 1;
  }

  const puzzleLines = getPuzzleLines();
  if (new Set(puzzleLines).size < 2 || puzzleLines.length > MAX_PUZZLE_LINE_COUNT) return null;
  return {
    leadingLines: lines.slice(0, start),
    trailingLines: lines.slice(end),
    shuffledLines: shuffleLines(groupLines(puzzleLines)),
  };
}

/** `lineIndexes` are indexes into `shuffledLines`, in the learner's order. */
export function assembleProgram(puzzle: LinePuzzle, lineIndexes: number[]): string {
  const orderedLines = lineIndexes.map((index) => puzzle.shuffledLines[index]);
  return [...puzzle.leadingLines, ...orderedLines, ...puzzle.trailingLines, ''].join('\n');
}
