id: changing-a-variable
items:
  - id: top-up-and-travel
    format: fill-gaps
    body: Top up a travel card by 10, then pay a fare of 3.
    code: |
      credit = 5
      credit ____ 10
      credit ____ 3
      print(credit)
    answer: ['+=', '-=']
    distractors: ['+', '-', '=']
    expectedOutput: '12'
    explanation: '`+=` and `-=` store the new value. Plain `+` and `-` work out an answer and then lose it.'

  - id: bonus-then-double
    format: order-lines
    body: Make the score come out right.
    code: |
      score = 4
      score += 1
      score *= 2
      print(score)
    expectedOutput: '10'
    explanation: 'Each update starts from the latest value: 4, then 5, then 10. Doubling first would give 9.'

  - id: unsold-loaves
    format: select-line
    body: A baker starts with 10 loaves, bakes 6 and sells 4.
    code: |
      loaves = 10
      loaves += 6
      loaves - 4
      print(loaves)
    expectedOutput: '12'
    actualOutput: '16'
    corrections:
      - { line: 3, code: 'loaves -= 4' }
    explanation: '`loaves - 4` works out an answer but stores it nowhere. `-=` updates the variable.'

  - id: before-the-rise
    format: match-pairs
    code: |
      rent = 50
      old = rent
      rent += 10
      rise = rent - old
    pairs:
      - [rent, '60']
      - [old, '50']
      - [rise, '10']
    explanation: '`old = rent` takes the value at that moment. Changing `rent` afterwards leaves `old` alone.'
