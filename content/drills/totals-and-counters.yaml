id: totals-and-counters
items:
  - id: count-the-absences
    format: fill-gaps
    body: Count the days marked `A` for absent.
    code: |
      absent = ____
      for day in "PAPPA":
          if day == "A":
              absent ____ ____
      print(absent)
    answer: ['0', '+=', '1']
    distractors: ['=', day, '+']
    expectedOutput: '2'
    explanation: A counter starts at 0 and goes up by 1 each time its condition is true.

  - id: add-the-digits
    format: order-lines
    body: Add up the digits, and print the total once.
    code: |
      total = 0
      for digit in "352":
          value = int(digit)
          total += value
      print(total)
    expectedOutput: '10'
    explanation: Set the total to 0 before the loop, add to it inside, and print it afterwards.

  - id: best-throw
    format: select-line
    body: Each digit is the score of one dart. This should find the highest.
    code: |
      best = 0
      for digit in "364":
          throw = int(digit)
          if throw > best:
              best += throw
      print(best)
    expectedOutput: '6'
    actualOutput: '9'
    corrections:
      - { line: 5, code: '        best = throw' }
    explanation: A new record replaces the old one. `+=` is for running totals.

  - id: total-or-count
    format: match-pairs
    code: |
      a = 0
      b = 0
      for n in range(2, 5):
          a += 1
          b += n
    pairs:
      - ['a', '3']
      - ['b', '9']
      - ['n', '4']
    explanation: Adding 1 counts the passes, and adding `n` totals 2, 3 and 4. The loop variable keeps its last value.
