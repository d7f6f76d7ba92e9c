import { createDraft, hasUnsavedCode } from '@/domain/playground/drafts';

it.each([
  ['print(1)', false],
  ['print(2)', true],
  [' \n', false],
])('with print(1) edited to %j, hasUnsavedCode is %s', (code, isUnsaved) => {
  expect(hasUnsavedCode({ ...createDraft({ title: 'One', code: 'print(1)' }), code })).toBe(
    isUnsaved,
  );
});
