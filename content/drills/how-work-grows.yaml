id: how-work-grows
items:
  - id: every-pairing
    format: fill-gaps
    body: Count the steps of a loop inside a loop.
    code: |
      teams = ["A", "B", "C"]
      steps = ____
      for home in teams:
          for away in ____:
              steps += 1
      print(steps)
    answer: ['0', teams]
    distractors: ['1', home]
    expectedOutput: '9'
    explanation: The inner loop runs three times for each of three teams. That is n times n steps, or O(n²).

  - id: total-before-loop
    format: order-lines
    body: Print each bill's percentage of the total, adding up only once.
    code: |
      bills = [10, 30]
      total = sum(bills)
      for bill in bills:
          print(bill * 100 // total)
    expectedOutput: |
      25
      75
    explanation: '`sum()` is a loop of its own. Running it once, before the `for`, keeps the job O(n).'

  - id: forgetful-set
    format: select-line
    body: This should spot the repeated seat in one pass.
    code: |
      taken = set()
      for seat in ["A1", "B2", "A1"]:
          if seat in taken:
              print("Twice:", seat)
          taken = {seat}
      print("Checked")
    expectedOutput: |
      Twice: A1
      Checked
    actualOutput: Checked
    corrections:
      - { line: 5, code: '    taken.add(seat)' }
    explanation: The set must remember every seat so far. `add()` keeps the earlier ones, but a new set forgets them.

  - id: steps-for-ten
    format: match-pairs
    body: Each list holds one item for each step taken.
    code: |
      r = range(10)
      one = [a for a in r]
      two = [a for a in r for b in r]
    pairs:
      - [len(one), '10']
      - [len(one + one), '20']
      - [len(two), '100']
    explanation: One loop takes n steps, and two in a row take twice that. One inside another takes n times n.
