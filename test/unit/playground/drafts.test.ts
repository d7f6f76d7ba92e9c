import { createDraft, hasUnsavedChanges } from '@/domain/playground/drafts';

it.each([
  ['print(1)', false],
  ['print(2)', true],
  [' \n', false],
])('with print(1) edited to %j, hasUnsavedChanges is %s', (code, isUnsaved) => {
  expect(hasUnsavedChanges({ ...createDraft({ title: 'One', code: 'print(1)' }), code })).toBe(
    isUnsaved,
  );
});
