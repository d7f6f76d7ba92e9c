id: random-numbers
items:
  - id: roll-in-range
    format: fill-gaps
    body: Pick a whole number, and confirm that it is from 1 to 6.
    code: |
      ____ random
      roll = random.____(1, 6)
      print(1 <= roll <= 6)
    answer: [import, randint]
    distractors: [use, range, choice]
    expectedOutput: 'True'
    explanation: '`import` loads the module. `randint(1, 6)` picks a whole number, and includes both ends.'

  - id: replay-a-draw
    format: order-lines
    body: Make the second draw repeat the first.
    leadingCode: |
      import random
      random.seed(4)
    code: |
      first = random.randint(1, 999)
      random.seed(4)
      second = random.randint(1, 999)
      print(first == second)
    otherAnswers: [[3, 2, 1, 4]]
    expectedOutput: 'True'
    explanation: Setting the same seed again restarts the same run of numbers, so it belongs between the two draws.

  - id: pick-a-direction
    format: select-line
    body: This should pick a compass direction and confirm that it is one of the four.
    code: |
      import random
      random.seed(7)
      ways = "NESW"
      way = choice(ways)
      print(way in ways)
    expectedOutput: 'True'
    actualOutput: NameError
    corrections:
      - { line: 4, code: 'way = random.choice(ways)' }
    explanation: 'After `import random`, a tool needs the module''s name and a dot in front of it.'

  - id: no-luck-needed
    format: match-pairs
    body: None of these leaves anything to chance.
    code: |
      import random
      a = random.randint(3, 3)
      b = random.choice("33")
      c = len(random.choice("333"))
    pairs:
      - ['a', '3']
      - ['b', '"3"']
      - ['c', '1']
    explanation: '`randint()` includes both ends and gives a number. `choice()` picks one character, which is still a string.'
