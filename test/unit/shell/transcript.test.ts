import { createNoticeItem, findOutcomeIndex } from '@/domain/shell/transcript';

const CODE = { type: 'code' };
const FAILURE = { type: 'failure' };

it.each([
  ['nothing after output', [CODE, { type: 'output' }], 2],
  ['an explanation', [CODE, FAILURE, createNoticeItem('undone')], 1],
  ['a loss of variables before its cause', [CODE, FAILURE, createNoticeItem('lost')], 2],
  [
    'a load that follows an error',
    [FAILURE, createNoticeItem('loading'), createNoticeItem('loaded')],
    2,
  ],
])('keeps %s in view', (_name, items, expectedIndex) => {
  expect(findOutcomeIndex(items)).toBe(expectedIndex);
});
