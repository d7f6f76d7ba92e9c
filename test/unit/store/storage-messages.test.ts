import { describeCorruptRecords } from '@/components/status/storage-messages';

it.each([
  [['activity:2027-01:0', 'activity:2027-02:0'], 'part of your XP history'],
  [['snippets:a:0', 'snippets:a:1'], '1 snippet'],
  [
    ['settings:current:0', 'progress:print:0', 'snippets:a:0', 'snippets:b:0'],
    '2 snippets, your answers in 1 lesson and your settings',
  ],
])('describes the corrupt keys %j as "%s"', (keys, expectedList) => {
  expect(describeCorruptRecords(keys.map((key) => `snakelet:v1:${key}`))).toBe(
    `Snakelet couldn’t read ${expectedList}. Everything else has loaded.`,
  );
});

it('does not report corrupt stats, which the XP events restore', () => {
  expect(describeCorruptRecords(['snakelet:v1:stats:current:0'])).toBeNull();
});
