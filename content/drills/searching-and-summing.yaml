id: searching-and-summing
items:
  - id: average-sleep
    format: fill-gaps
    body: Work out the average.
    code: |
      hours = [6, 9, 6]
      total = ____(hours)
      print(total / ____(hours))
    answer: [sum, len]
    distractors: [max, min, count]
    expectedOutput: '7.0'
    explanation: The average is the total, from `sum()`, divided by the number of items, from `len()`.

  - id: busiest-day
    format: order-lines
    body: Find the day with the most sales.
    leadingCode: |
      days = ["Fri", "Sat", "Sun"]
    code: |
      sales = [4, 9, 6]
      most = max(sales)
      i = sales.index(most)
      print(days[i])
    expectedOutput: Sat
    explanation: '`max()` gives the largest value, and `index()` says where it is. That index then picks the matching day.'

  - id: how-many-sixes
    format: select-line
    body: This should count the sixes, then total the rolls.
    code: |
      rolls = [2, 6, 6, 6]
      sixes = rolls.index(6)
      total = sum(rolls)
      print(sixes, total)
    expectedOutput: '3 20'
    actualOutput: '1 20'
    corrections:
      - { line: 2, code: 'sixes = rolls.count(6)' }
    explanation: '`index()` says where the first match is. `count()` says how many there are.'

  - id: ask-the-list
    format: match-pairs
    code: |
      goals = [3, 0, 3, 1]
    pairs:
      - ['goals.count(3)', '2']
      - ['goals.index(3)', '0']
      - ['goals.index(1)', '3']
      - ['goals.index(2)', ValueError]
    explanation: Both methods look for a value. `count()` says how many match, and `index()` finds the first or fails.
