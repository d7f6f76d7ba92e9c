import type { CandidateEdit } from '@/types/fixes';

import { deleteCharacter, findOffsets, insertText, replaceRange, type SiteLine } from './fix-site';
import type { MistakeKind } from './mistake-kind';

const QUOTES = ['"', "'"];

/** Matches before code that is spaced as usual, which the words of a text rarely are. */
const TEXT_END =
  /(?=$|[)\]}]|[,:](?:$| [^ )])|,["']|\.\w+\(| {2}#| (?:[+*%]|[=!]=|(?:not )?in|if|else|for|and|or) [^ )])/g;

/** The code that can precede a text, with the text's prefix. */
const BEFORE_TEXT =
  /(?:^ *|[([{]|\w=|[,:=+*/] |\b(?:return|yield|in|if|elif|else|and|or|not|case|while|assert) )f?$|(?:^ *|re\.\w+\(|[A-Z] = |pattern = )r$/;

function listQuoteOffsets({ text }: SiteLine, quote: string): number[] {
  return findOffsets(text, /\\.|["']/g).filter((offset) => text[offset] === quote);
}

function isAfterOpeningQuote(line: SiteLine, quote: string, offset: number): boolean {
  return listQuoteOffsets(line, quote).filter((start) => start < offset).length % 2 === 1;
}

/** Calls `listLineEdits` for each line that has an odd number of one kind of quote. */
function editUnpaired(
  listLineEdits: (line: SiteLine, quote: string) => CandidateEdit[],
): MistakeKind['listEdits'] {
  return ({ lines }) =>
    lines.flatMap((line) =>
      QUOTES.filter((quote) => isAfterOpeningQuote(line, quote, Infinity)).flatMap((quote) =>
        listLineEdits(line, quote),
      ),
    );
}

function replaceClosingQuote(line: SiteLine, quote: string): CandidateEdit[] {
  const openingQuote = quote === '"' ? "'" : '"';
  if (!isAfterOpeningQuote(line, openingQuote, Infinity)) return [];
  return listQuoteOffsets(line, quote)
    .filter((offset) => isAfterOpeningQuote(line, openingQuote, offset))
    .filter((offset) => line.text.slice(offset + 1).search(TEXT_END) === 0)
    .map((offset) => replaceRange(line, [offset, offset + 1], openingQuote, 0));
}

// Insertions are listed from the shortest text to the longest, which keeps the most code.
export const QUOTE_MISTAKES: MistakeKind[] = [
  {
    wording: {
      title: 'One quote too many',
      message: 'This line has a quote with no partner. Remove it.',
      entryId: 'string-literal',
    },
    listEdits: editUnpaired((line, quote) =>
      listQuoteOffsets(line, quote).flatMap((offset) => deleteCharacter(line, offset)),
    ),
  },
  {
    wording: {
      title: 'Quotes do not match',
      message: 'This text has a different quote at each end. Use the same one at both.',
      entryId: 'string-literal',
    },
    listEdits: editUnpaired(replaceClosingQuote),
  },
  {
    wording: {
      title: 'Missing quote',
      message: 'A text on this line is opened but never closed. Add a quote where it ends.',
      entryId: 'string-literal',
    },
    isOrdered: true,
    listEdits: editUnpaired((line, quote) =>
      findOffsets(line.text, TEXT_END)
        .filter((offset) => isAfterOpeningQuote(line, quote, offset))
        .map((offset) => insertText(line, offset, quote, 1)),
    ),
  },
  {
    wording: {
      title: 'Missing quote',
      message: 'A text on this line is closed but never opened. Add a quote where it starts.',
      entryId: 'string-literal',
    },
    isOrdered: true,
    listEdits: editUnpaired((line, quote) =>
      findOffsets(line.text, /./g)
        .filter((offset) => offset >= line.text.search(/\S/))
        .filter((offset) => BEFORE_TEXT.test(line.text.slice(0, offset)))
        .filter((offset) => !isAfterOpeningQuote(line, quote, offset))
        .reverse()
        .map((offset) => insertText(line, offset, quote, 1)),
    ),
  },
];
