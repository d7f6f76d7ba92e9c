id: idea-to-requirements
items:
  - id: rule-from-examples
    format: fill-gaps
    body: 'Your examples: parking for 2 hours is free, 3 hours costs 4, and 5 hours costs 12.'
    code: |
      for hours in [2, 3, 5]:
          charged = hours - ____
          print(charged * ____)
    answer: ['2', '4']
    distractors: ['1', '3']
    expectedOutput: |
      0
      4
      12
    explanation: 'The rule has to fit every example: two free hours, then 4 an hour. The examples are then its tests.'

  - id: tidy-then-look-up
    format: order-lines
    body: 'The requirement: capitals and spaces around a name are ignored.'
    leadingCode: 'shelves = {"rice": 2}'
    code: |
      name = " Rice "
      name = name.strip().lower()
      shelf = shelves.get(name, "?")
      print(shelf)
    expectedOutput: '2'
    explanation: Ask what happens if an input is untidy or unknown. Tidy it first, or a known name looks like an unknown one.

  - id: example-on-the-limit
    format: select-line
    body: 'The requirement: reorder when 3 or fewer are left.'
    code: |
      def should_reorder(stock):
          return stock < 3
      for stock in [2, 3, 4]:
          is_low = should_reorder(stock)
          print(stock, is_low)
    expectedOutput: |
      2 True
      3 True
      4 False
    actualOutput: |
      2 True
      3 False
      4 False
    corrections:
      - { line: 2, code: '    return stock <= 3' }
    explanation: Only the example that sits exactly on the limit tells `<` from `<=`, so always write that one down.

  - id: stored-or-calculated
    format: match-pairs
    body: This record was saved in 2026. It is now 2030.
    code: |
      car = {"built": 2020, "age": 6}
      def get_age(year):
          return year - car["built"]
      now = 2030
    pairs:
      - ['car["age"]', '6']
      - ['get_age(now)', '10']
      - ['now - car["age"]', '2024']
      - ['now - get_age(now)', '2020']
    explanation: A stored age goes stale, and so does anything worked out from it. Store the year, which stays true, and calculate the rest.
