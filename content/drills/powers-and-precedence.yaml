id: powers-and-precedence
items:
  - id: cube-of-boxes
    format: fill-gaps
    body: A crate is 4 boxes wide, 4 deep and 4 high. Count the boxes.
    code: |
      side = 4
      print(side ____ ____)
    answer: ['**', '3']
    distractors: ['*', '^', '4']
    expectedOutput: '64'
    explanation: '`side ** 3` means `side * side * side`. Python writes a power with two asterisks.'

  - id: square-patio
    format: order-lines
    body: A square patio has sides of 3 metres. Make them 2 metres longer, then show its area.
    code: |
      size = 3
      size = size + 2
      size = size ** 2
      print(size)
    expectedOutput: '25'
    explanation: Adding first gives `(3 + 2) ** 2`, which is 25. Squaring first would give 11.

  - id: tripling-rumour
    format: select-line
    body: One person knows a secret, and the number triples every day. How many know after 4 days?
    code: |
      growth = 3
      days = 4
      people = days ** growth
      print(people)
    expectedOutput: '81'
    actualOutput: '64'
    corrections:
      - { line: 3, code: 'people = growth ** days' }
    explanation: 'The number being multiplied goes before `**`, and how many times goes after: `3 ** 4`.'

  - id: what-goes-first
    format: match-pairs
    pairs:
      - ['2 * 5 ** 2', '50']
      - ['(2 * 5) ** 2', '100']
      - ['2 ** 5 * 2', '64']
      - ['2 * 5 * 2', '20']
    explanation: Brackets go first, then powers, then multiplying.
