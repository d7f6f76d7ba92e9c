id: tuples
items:
  - id: tuple-of-one
    format: fill-gaps
    body: Make a tuple with a single item.
    code: |
      sizes = ____
      print(sizes[0], len(sizes))
    answer: ['("XL",)']
    distractors: ['("XL")', 'tuple("XL")', '"XL"']
    expectedOutput: XL 1
    explanation: It is the comma that makes a tuple. Without it, `("XL")` is just a string in brackets.

  - id: change-then-freeze
    format: order-lines
    body: Finish the list, then turn it into a tuple.
    code: |
      size = [30, 20]
      size.append(10)
      size = tuple(size)
      print(size)
    expectedOutput: '(30, 20, 10)'
    explanation: A tuple can't be changed, so do the appending while it is still a list.

  - id: move-the-meeting
    format: select-line
    body: This should move a meeting from 9:30 to 10:30.
    code: |
      time = (9, 30)
      hour = time[0] + 1
      time[0] = hour
      print(time)
    expectedOutput: '(10, 30)'
    actualOutput: TypeError
    corrections:
      - { line: 3, code: 'time = (hour, time[1])' }
    explanation: You can't replace an item of a tuple. Build a new tuple instead.

  - id: comma-makes-the-tuple
    format: match-pairs
    pairs:
      - ['len(("tea"))', '3']
      - ['len(("tea",))', '1']
      - ['len(("t", "ea"))', '2']
      - ['len(tuple("teas"))', '4']
    explanation: Brackets without a comma only group, so `("tea")` is a string. `tuple()` makes one item from each character.
