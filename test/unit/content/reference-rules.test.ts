import {
  checkConceptCoverage,
  checkReferenceEntries,
} from '@/scripts/content/rules/reference-rules';
import { createContentFiles, parseLesson } from '@/test/support/content-fixtures';
import { parseReferenceEntry } from '@/test/support/reference-fixtures';

function listMessages(check, overrides) {
  const files = createContentFiles({
    lessons: [parseLesson()],
    reference: [parseReferenceEntry(overrides)],
  });
  return check(files).map(({ message }) => message);
}

it.each([
  ['signature must end with "print(*values, sep=" ")"', { signature: 'print(*values)' }],
  ['Unknown id "absent" in relatedIds', { relatedIds: ['absent'] }],
  ['Unknown stepId "first/absent"', { stepId: 'first/absent' }],
])('reports: %s', (message, overrides) => {
  expect(listMessages(checkReferenceEntries, overrides)).toEqual([message]);
});

it('reports a taught concept without an entry', () => {
  expect(listMessages(checkConceptCoverage, { concepts: [] })).toEqual([
    'builtin:input has no reference entry',
  ]);
});

it("counts an entry's further concepts as covered", () => {
  expect(listMessages(checkConceptCoverage, { concepts: ['builtin:input'] })).toEqual([]);
});
