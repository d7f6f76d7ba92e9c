import sumBy from 'lodash/sumBy';

import { captureGroups } from '@/domain/errors/expressions';
import { getDefinedName } from '@/domain/errors/statements';
import { KEYWORDS } from '@/domain/syntax/python-names';
import type { CandidateEdit } from '@/types/fixes';

import {
  deleteCharacter,
  findOffsets,
  type FixSite,
  insertText,
  replaceRange,
  type SiteLine,
} from './fix-site';
import type { MistakeKind } from './mistake-kind';
import { isLibraryCallable, isLibraryName } from './vocabulary';

type BracketPair = [opening: string, closing: string];

const BRACKET_PAIRS: BracketPair[] = [
  ['(', ')'],
  ['[', ']'],
  ['{', '}'],
];

/** Matches where a value can end: before a closing bracket, separator, operator or comment. */
const VALUE_END =
  /(?=\s*$|[)\]}[:,]|\.[A-Za-z_]|\s+#|\s*[-+*/%<>=!&|^]|\s+(?:and|or|not|in|is|if|else|for|as|from)\b)/g;

function listOffsets(text: string, bracket: string): number[] {
  return findOffsets(text, /[()[\]{}]/g).filter((offset) => text[offset] === bracket);
}

/** Counts in the plain text too, because a stray brace makes an f-string scan wrongly. */
function hasSurplus({ lines }: FixSite, bracket: string, partner: string): boolean {
  return (['text', 'maskedText'] as const).some(
    (field) =>
      sumBy(
        lines,
        (line) => line[field].split(bracket).length - line[field].split(partner).length,
      ) > 0,
  );
}

/** Calls `listLineEdits` for each line and each pair that lacks a bracket on `missingSide`. */
function editUnpaired(
  missingSide: 'opening' | 'closing',
  listLineEdits: (line: SiteLine, pair: BracketPair, site: FixSite) => CandidateEdit[],
): MistakeKind['listEdits'] {
  return (site) =>
    BRACKET_PAIRS.filter(([opening, closing]) =>
      missingSide === 'closing'
        ? hasSurplus(site, opening, closing)
        : hasSurplus(site, closing, opening),
    ).flatMap((pair) =>
      [...site.lines].reverse().flatMap((line) => listLineEdits(line, pair, site)),
    );
}

/** Returns the cost of a closing bracket between `before` and `after`. */
function rateClosing(before: string, after: string): number {
  const isEmptyCall = /\w\($/.test(before) && after === '';
  const isGroupedSum = /\W\([^()]* [-+] [^()*/%]*$/.test(before) && /^ *[*/%]/.test(after);
  if (isEmptyCall || isGroupedSum) return -1;
  // Before an arithmetic operator or a clause, the bracket is as likely as at the end.
  return /^[)\]}:,]*$|^ *[-+*/%]|^ (?:as|for) /.test(after) ? 0 : 1;
}

function insertClosingBracket(
  line: SiteLine,
  [, closing]: BracketPair,
  { lines }: FixSite,
): CandidateEdit[] {
  const { text, maskedText } = line;
  if (text.trim() === '') {
    const indentation = /^\s*/.exec(lines[0]?.text ?? '')?.[0];
    return [replaceRange(line, [0, text.length], `${indentation}${closing}`, 0)];
  }
  if (closing === '}' && /\bf["']/.test(text)) {
    // A field of an f-string can end before any text, and a format belongs inside it.
    return findOffsets(text, /[\w)\]%](?![\w([]|\.\w|![rsa]|:[^ "']|,\.\d)/g).map((offset) =>
      insertText(line, offset + 1, closing, text[offset + 1] === '%' ? 1 : 0),
    );
  }
  return findOffsets(text, VALUE_END)
    .filter((offset) => /\S/.test(text.charAt(offset - 1)))
    .map((offset) => {
      const cost = rateClosing(maskedText.slice(0, offset), maskedText.slice(offset));
      return insertText(line, offset, closing, cost);
    });
}

/** Returns the cost of a bracket that splits a name, which ran into the next one, or null. */
function rateSplit(left: string, right: string, line: string, site: FixSite): number | null {
  const isKnown = (name: string): boolean => site.knownNames.includes(name) || isLibraryName(name);
  const isUsed = (name: string): boolean =>
    isKnown(name) || /^(?:\d+|self)$/.test(name) || line.split(/\W/).includes(name);
  if (isKnown(left + right) || KEYWORDS.has(left) || /^\d|[^_]_$/.test(left) || right[0] === '_')
    return null;
  if (isUsed(left)) return isUsed(right) ? -2 : 0;
  return line.includes(`def ${left}`) && isUsed(right) && right.length > 2 ? 0 : null;
}

/** True when `before` ends with a function or class that is not being passed as an argument. */
function isAfterCallee(before: string, { statements }: FixSite): boolean {
  const [dot, name] = captureGroups(before, /(\.?)(\w+)$/);
  const isArgumentOrDefinition = /(?:[(,] ?|\b(?:def|class) )\w+$|\w=[\w.]+$/.test(before);
  if (!name || isArgumentOrDefinition) return false;
  return dot ? isLibraryCallable(name) : statements.some((item) => getDefinedName(item) === name);
}

/** Returns the cost of an opening bracket between `before` and `after`, or null if none fits. */
function rateOpening(before: string, after: string, site: FixSite): number | null {
  const [left] = captureGroups(before, /(\w*)$/);
  const [right] = captureGroups(after, /^(\w*)/);
  if (/^[fr]$/.test(left) && /^["']/.test(after)) return null;
  if (left && right) return rateSplit(left, right, before + after, site);
  return !after.startsWith('(') && isAfterCallee(before, site) ? -2 : 1;
}

function insertOpeningBracket(
  line: SiteLine,
  [opening]: BracketPair,
  site: FixSite,
): CandidateEdit[] {
  return findOffsets(line.text, /(?=[^\s,.=]|\.\d|$)/g).flatMap((offset) => {
    const cost = rateOpening(line.text.slice(0, offset), line.text.slice(offset), site);
    return cost === null ? [] : [insertText(line, offset, opening, cost)];
  });
}

const EXTRA_BRACKET_WORDING = {
  title: 'One bracket too many',
  message: 'This line has a bracket with no partner. Remove it.',
  entryId: 'brackets',
};

export const BRACKET_MISTAKES: MistakeKind[] = [
  {
    wording: EXTRA_BRACKET_WORDING,
    listEdits: editUnpaired('closing', (line, [opening]) =>
      // Alone on its line, a bracket starts a block or a list that closes further down.
      line.maskedText.trim() === opening
        ? []
        : listOffsets(line.text, opening).flatMap((offset) => deleteCharacter(line, offset)),
    ),
  },
  {
    wording: EXTRA_BRACKET_WORDING,
    agreeingTitles: ['Bracket never opened', 'Unmatched brace in f-string'],
    listEdits: editUnpaired('opening', (line, [, closing]) =>
      listOffsets(line.text, closing).flatMap((offset) => deleteCharacter(line, offset)),
    ),
  },
  {
    wording: {
      title: 'Bracket never closed',
      message: 'A bracket is opened but never closed. Add its partner where that part ends.',
      entryId: 'brackets',
    },
    agreeingTitles: ['Bracket never closed', 'Brackets do not match', 'Unclosed brace in f-string'],
    listEdits: editUnpaired('closing', insertClosingBracket),
  },
  {
    wording: {
      title: 'Bracket never opened',
      message: 'A bracket is closed but was never opened. Add its partner where that part starts.',
      entryId: 'brackets',
    },
    agreeingTitles: ['Bracket never opened', 'Unmatched brace in f-string'],
    listEdits: editUnpaired('opening', insertOpeningBracket),
  },
  {
    wording: {
      title: 'Brackets do not match',
      message: 'A bracket must be closed by a partner of the same shape.',
      entryId: 'brackets',
    },
    agreeingTitles: ['Brackets do not match'],
    listEdits: editUnpaired('closing', (line, [, closing]) =>
      findOffsets(line.maskedText, /[)\]}]/g)
        .filter((offset) => line.text[offset] !== closing)
        .map((offset) => replaceRange(line, [offset, offset + 1], closing, 1)),
    ),
  },
];
