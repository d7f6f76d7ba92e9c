id: map-and-filter
items:
  - id: only-the-long
    format: fill-gaps
    body: Keep the words with more than three letters.
    code: |
      def is_long(word):
          return len(word) > 3
      words = ["oak", "birch"]
      print(list(____(____, words)))
    answer: [filter, is_long]
    distractors: [map, is_long(), len]
    expectedOutput: "['birch']"
    explanation: '`filter()` keeps the items that pass. `map()` would give the `True` and `False` answers themselves.'

  - id: join-the-numbers
    format: order-lines
    body: Join the numbers with dashes.
    code: |
      code = [20, 45, 7]
      texts = map(str, code)
      line = "-".join(texts)
      print(line)
    expectedOutput: '20-45-7'
    explanation: '`join()` needs strings, and `map(str, ...)` converts each number on the way.'

  - id: called-too-soon
    format: select-line
    body: This should print the size of each change.
    code: |
      changes = [-3, 5]
      sizes = map(abs(), changes)
      print(list(sizes))
    expectedOutput: '[3, 5]'
    actualOutput: TypeError
    corrections:
      - { line: 2, code: 'sizes = map(abs, changes)' }
    explanation: Give `map()` the function itself. Brackets would call it straight away, with no argument.

  - id: mapped-or-filtered
    format: match-pairs
    code: |
      nums = [0, 2]
      a = map(bool, nums)
      b = filter(bool, nums)
      c = map(float, nums)
    pairs:
      - [list(a), '[False, True]']
      - [list(b), '[2]']
      - [list(c), '[0.0, 2.0]']
    explanation: '`map()` gives one result for every item. `filter()` gives the original items that pass the test.'
