id: unpacking
items:
  - id: winner-and-the-rest
    format: fill-gaps
    body: Separate the winner from everyone else.
    code: |
      names = ["Ivy", "Tom", "Raj"]
      ____, ____ = names
      print(winner)
      print(rest)
    answer: [winner, '*rest']
    distractors: [rest, '*winner']
    expectedOutput: "Ivy\n['Tom', 'Raj']"
    explanation: A plain name takes one item. The starred name collects whatever is left, as a list.

  - id: return-journey
    format: order-lines
    body: Unpack the trip, then swap its ends for the way home.
    code: |
      trip = ("Ely", "Rye")
      start, end = trip
      start, end = end, start
      print(start, "to", end)
    expectedOutput: Rye to Ely
    explanation: Unpacking hands out the items in order. In a swap, Python builds the right-hand side before it assigns anything.

  - id: one-name-short
    format: select-line
    body: This should show the day and month of a date.
    code: |
      date = "14/03/2031"
      parts = date.split("/")
      day, month = parts
      print(day, month)
    expectedOutput: '14 03'
    actualOutput: ValueError
    corrections:
      - { line: 3, code: 'day, month, year = parts' }
      - { line: 2, code: 'parts = date.split("/")[:2]' }
    explanation: Unpacking needs exactly one name for each item, and this date has three parts.

  - id: who-gets-what
    format: match-pairs
    code: |
      a, *b = [4, 5]
      *c, d = divmod(9, 2)
    pairs:
      - ['a', '4']
      - ['b', '[5]']
      - ['c', '[4]']
      - ['d', '1']
    explanation: '`divmod(9, 2)` gives 4 and 1. A starred name always gets a list, even for a single item.'
