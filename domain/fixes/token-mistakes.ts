import { CONDITION_SIGN } from '@/domain/errors/line-repair';
import { countEdits } from '@/domain/errors/spelling';
import { KEYWORDS } from '@/domain/syntax/python-names';
import type { CandidateEdit } from '@/types/fixes';

import { deleteCharacter, findOffsets, type FixSite, insertText, replaceRange } from './fix-site';
import type { MistakeKind } from './mistake-kind';

const ALL_KEYWORDS = [...KEYWORDS, 'match', 'case'];

function respellKeywords({ lines, knownNames }: FixSite): CandidateEdit[] {
  return lines.flatMap((line) =>
    Array.from(line.maskedText.matchAll(/\b[A-Za-z]+\b(?!["'])/g))
      .filter(([word]) => !KEYWORDS.has(word) && !knownNames.includes(word))
      .flatMap(({ 0: word, index }) =>
        ALL_KEYWORDS.filter((keyword) => countEdits(word, keyword) <= 1).map((keyword) => {
          const typoCost = word[0]?.toLowerCase() === keyword[0]?.toLowerCase() ? 0 : 1;
          const cost = word.toLowerCase() === keyword ? -1 : typoCost;
          return replaceRange(line, [index, index + word.length], keyword, cost);
        }),
      ),
  );
}

/** Mistakes in a colon, an equals sign or a keyword. */
export const TOKEN_MISTAKES: MistakeKind[] = [
  {
    wording: {
      title: 'Missing colon',
      message: 'Python needs a colon on this line.',
      entryId: 'colon',
    },
    agreeingTitles: ['Missing colon', 'Key without a value', 'lambda written incorrectly'],
    symptomTitles: ['case outside match'],
    listEdits: ({ lines }) =>
      lines.flatMap((line) =>
        findOffsets(line.maskedText, /\S(?= |$)/g).map((offset) =>
          insertText(line, offset + 1, ':', offset === line.maskedText.length - 1 ? 0 : 1),
        ),
      ),
  },
  {
    wording: {
      title: 'One colon too many',
      message: 'This line has a colon that does not belong there. Remove it.',
      entryId: 'colon',
    },
    agreeingTitles: ['Colon before equals sign'],
    listEdits: ({ lines }) =>
      lines.flatMap((line) =>
        findOffsets(line.maskedText, /:/g).flatMap((offset) => deleteCharacter(line, offset)),
      ),
  },
  {
    wording: {
      title: 'Single = in comparison',
      message: 'One `=` stores a value, and two compare values. Write `==` here.',
      entryId: 'equal',
    },
    symptomTitles: ['Assignment inside brackets', 'Cannot store value there'],
    listEdits: ({ lines }) =>
      lines.flatMap((line) => {
        // Beside a text, `+` is as likely, unless the line tests something.
        const sign = CONDITION_SIGN.test(line.maskedText) ? /. = /g : /[^"'] = (?!f?["'])/g;
        return findOffsets(line.maskedText, sign).map((offset) =>
          insertText(line, offset + 2, '=', 0),
        );
      }),
  },
  {
    wording: {
      title: 'Keyword spelt differently',
      message: "One of Python's own words is misspelt on this line. They must be spelt exactly.",
      entryId: 'keyword',
    },
    symptomTitles: [
      'Keyword spelt differently',
      'Missing comma or operator',
      'Incomplete for loop',
      'Import written incorrectly',
      'Colon in wrong place',
      'Missing keyword',
      'Missing space after keyword',
      'Choice without else',
      'Key without a value',
      'case outside match',
    ],
    listEdits: respellKeywords,
  },
];
