id: dynamic-programming
items:
  - id: best-of-two-choices
    format: fill-gaps
    body: |
      You cannot work two shifts in a row. Record the most you can earn so
      far.
    code: |
      best = [0, 0]
      for pay in [5, 9, 6]:
          work = best[____] + pay
          rest = best[-1]
          best.append(____(work, rest))
      print(best[2:])
    answer: ['-2', max]
    distractors: ['-1', min]
    expectedOutput: '[5, 9, 11]'
    explanation: Working this shift builds on the answer from two shifts ago. Resting keeps the previous answer.

  - id: grow-the-table
    format: order-lines
    body: Each entry is the sum of the two before it. Build the table.
    code: |
      table = [1, 2]
      for step in range(3):
          new = table[-1] + table[-2]
          table.append(new)
      print(table)
    expectedOutput: '[1, 2, 3, 5, 8]'
    explanation: The smallest answers go in first. Each new one is stored, ready for those that follow.

  - id: entry-not-there-yet
    format: select-line
    body: Each entry should be the cost of the journey so far.
    code: |
      fares = [3, 4, 2]
      cost = [fares[0]]
      for n in [1, 2]:
          before = cost[n]
          cost.append(before + fares[n])
      print(cost)
    expectedOutput: '[3, 7, 9]'
    actualOutput: IndexError
    corrections:
      - { line: 4, code: '    before = cost[n - 1]' }
    explanation: An entry can be built only from **earlier** entries. `cost[n]` doesn't exist yet.

  - id: fewest-coins
    format: match-pairs
    body: '`best[n]` is the fewest coins that make `n`, using 1s and 2s.'
    code: |
      best = [0, 1]
      for n in range(2, 6):
          best.append(min(best[-2:]) + 1)
    pairs:
      - ['best[2]', '1']
      - ['best[4]', '2']
      - ['best[5]', '3']
      - ['best[6]', IndexError]
    explanation: Each amount takes one coin more than the better of the two before it. The table stops at 5.
