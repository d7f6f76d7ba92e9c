import { getCaretContext } from '@/domain/editor/caret-context';
import { getCompletions } from '@/domain/editor/completion/get-completions';
import { getSignatureHelp } from '@/domain/editor/completion/signature-help';
import { fitSignature } from '@/domain/reference/signature';

import { parseState } from './state-notation';

function getHelp(notation) {
  return getSignatureHelp(getCaretContext(parseState(notation)));
}

it.each([
  ['sorted(|)', 'sorted', 'items'],
  ['sorted(line.split(","), |)', 'sorted', 'key=None'],
  ['sorted([1, 2, |])', 'sorted', 'items'],
  ['sorted(a, reverse=|)', 'sorted', 'reverse=False'],
  ['sorted(\n    a,\n    |\n)', 'sorted', 'key=None'],
  ['print(a, "b, |")', 'print', '*values'],
  ['print(len(|))', 'len', 'value'],
  ['a = {}\na.pop(|)', 'dict-pop', 'key'],
  ['", ".join(|)', 'str-join', 'pieces'],
  ['line.split(|)', 'str-split', 'sep=None'],
  ['self.items.append(|)', 'list-append', 'item'],
  ['re.split(|)', 're-split', 'pattern'],
  ['range(5|)', 'range', 'stop'],
  ['range(1|, 5)', 'range', 'start'],
])('in %j shows the entry %s at the parameter %s', (notation, id, label) => {
  expect(getHelp(notation)).toMatchObject({ entry: { id }, currentParameter: { label } });
});

it.each([
  'len(a)|',
  '"len(|"',
  'greet(|)',
  'a = Path("b")\na.replace(|)',
  'def sum(|)',
  'def sum(a): pass\nsum(|)',
])('shows nothing in %j', (notation) => expect(getHelp(notation)).toBeNull());

it('offers the keywords first once the positional arguments are given', () => {
  const labels = getCompletions(parseState('sorted(a, |)')).map(({ label }) => label);
  expect(labels.slice(0, 2)).toEqual(['key=', 'reverse=True']);
});

it('omits a keyword that the call already has', () => {
  expect(getHelp('sorted(a, key=len, |)').unusedKeywords).toEqual(['reverse']);
});

it('elides earlier parameters to keep the current one visible', () => {
  expect(fitSignature('sorted(items, key=None, reverse=False)', 'reverse=False', 30)).toEqual([
    'sorted(…, ',
    'reverse=False',
    ')',
  ]);
});
