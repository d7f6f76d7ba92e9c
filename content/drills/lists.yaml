id: lists
items:
  - id: second-and-last
    format: fill-gaps
    body: Show the second day, then how many there are.
    code: |
      days = ["Mon", "Wed", "Fri"]
      print(days[____])
      print(____(days))
    answer: ['1', len]
    distractors: ['2', list, max]
    expectedOutput: "Wed\n3"
    explanation: Indexes start at 0, so the second item is at index 1. `len()` counts the items.

  - id: floors-from-a-range
    format: order-lines
    body: Make a list of floors, and show it before visiting each one.
    code: |
      floors = list(range(1, 3))
      print(floors)
      for floor in floors:
          print(floor)
    expectedOutput: "[1, 2]\n1\n2"
    explanation: Printing a list shows it whole, in square brackets. A `for` loop hands you its items one at a time.

  - id: last-runner
    format: select-line
    body: This should show who came first and who came last.
    code: |
      runners = ["Ola", "Ben", "Kit"]
      first = runners[0]
      last = runners[len(runners)]
      print(first, last)
    expectedOutput: Ola Kit
    actualOutput: IndexError
    corrections:
      - { line: 3, code: 'last = runners[-1]' }
    explanation: Three items have the indexes 0, 1 and 2. `-1` finds the last, however long the list is.

  - id: items-and-indexes
    format: match-pairs
    code: |
      buses = [8, 3, 2, 1]
    pairs:
      - ['buses[1]', '3']
      - ['buses[3]', '1']
      - ['len(buses)', '4']
      - ['buses[4]', IndexError]
    explanation: The number in square brackets is a position, counted from 0. Four items end at index 3.

  - id: pack-a-bag
    format: fill-gaps
    body: Make a list of two things to pack.
    code: |
      bag = ____"map"____ "hat"]
      print(bag[____])
    answer: ['[', ',', '-1']
    distractors: ['(', '+', '2']
    expectedOutput: hat
    explanation: A list has square brackets around it and commas between its items. Two items end at index 1, and `-1` is always the last.

  - id: one-string-not-three
    format: select-line
    body: This should count the guests, then greet the first.
    code: |
      guests = ["Ana, Raj, Mo"]
      print(len(guests), "coming")
      print("Hi", guests[0])
    expectedOutput: "3 coming\nHi Ana"
    actualOutput: "1 coming\nHi Ana, Raj, Mo"
    corrections:
      - { line: 1, code: 'guests = ["Ana", "Raj", "Mo"]' }
    explanation: Commas inside quotes are just text, so the list held one long string. Each item needs quotes of its own.
