id: variables
items:
  - id: nights-away
    format: fill-gaps
    body: Store the number of nights, then show the cost at 50 a night.
    code: |
      ____ = ____
      print(nights * 50)
    answer: [nights, '3']
    distractors: ['"nights"', '150']
    expectedOutput: '150'
    explanation: The name goes on the left of `=`, without quotes, and the value goes on the right.

  - id: weeks-to-hours
    format: order-lines
    body: Work out the hours in a fortnight.
    code: |
      weeks = 2
      days = weeks * 7
      hours = days * 24
      print(hours)
    expectedOutput: '336'
    explanation: A variable must be assigned before it is used, and each line here needs the one above it.

  - id: greet-the-guest
    format: select-line
    body: This should greet the guest by name.
    code: |
      guest = "Mina"
      room = 12
      print("Hello", "guest")
      print("Room", room)
    expectedOutput: "Hello Mina\nRoom 12"
    actualOutput: "Hello guest\nRoom 12"
    corrections:
      - { line: 3, code: 'print("Hello", guest)' }
    explanation: In quotes, `"guest"` is just that word. Without them, it stands for the variable's value.

  - id: names-and-values
    format: match-pairs
    code: |
      cats = 2
      legs = cats * 4
    pairs:
      - ['print(cats)', '2']
      - ['print("cats")', cats]
      - ['print(legs)', '8']
      - ['print(legs - cats)', '6']
    explanation: A name stands for its value, alone or in a sum. In quotes, it is only text.
