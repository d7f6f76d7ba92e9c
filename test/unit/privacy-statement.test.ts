import { readFileSync } from 'node:fs';

import { PRIVACY_HEADLINE, PRIVACY_SECTIONS, PRIVACY_SUMMARY } from '@/constants/privacy-statement';

it('has the same text in the app and on the page for the store listings', () => {
  const blocks = readFileSync('docs/privacy.md', 'utf8').trim().split('\n\n');
  expect(blocks.map((block) => block.replaceAll('\n', ' '))).toEqual([
    '# Snakelet privacy statement',
    `## ${PRIVACY_HEADLINE}`,
    PRIVACY_SUMMARY,
    ...PRIVACY_SECTIONS.flatMap(({ title, text }) => [`## ${title}`, text]),
  ]);
});
