id: division-and-remainders
items:
  - id: weeks-and-days
    format: fill-gaps
    body: Turn 25 days into full weeks and spare days.
    code: |
      days = 25
      print(days ____ 7, "weeks")
      print(days ____ 7, "days")
    answer: ['//', '%']
    distractors: ['/', '-']
    expectedOutput: "3 weeks\n4 days"
    explanation: '`//` counts the full groups of 7, and `%` gives what is left over.'

  - id: notes-from-the-machine
    format: order-lines
    body: Pay out 70 in 20s. Show the number of notes, then what is left.
    code: |
      cash = 70
      notes = cash // 20
      cash = cash % 20
      print(notes, cash)
    expectedOutput: '3 10'
    explanation: Count the notes while `cash` is still 70. After the `%` line, it holds only the remainder.

  - id: leftover-biscuits
    format: select-line
    body: Share the biscuits evenly. Show how many each person gets, and how many are left.
    code: |
      biscuits = 14
      people = 4
      each = biscuits // people
      left = people % biscuits
      print(each, left)
    expectedOutput: '3 2'
    actualOutput: '3 4'
    corrections:
      - { line: 4, code: 'left = biscuits % people' }
    explanation: As with dividing, the amount being shared goes on the left of `%`.

  - id: three-ways-to-divide
    format: match-pairs
    pairs:
      - ['11 / 4', '2.75']
      - ['11 // 4', '2']
      - ['11 % 4', '3']
      - ['12 % 4', '0']
    explanation: '`/` keeps the decimals, `//` rounds down and `%` gives the remainder, which is 0 for an exact fit.'
