id: f-strings
items:
  - id: table-for-four
    format: fill-gaps
    body: Put the variable's value into the message.
    code: |
      size = 4
      print(____"Table for ____")
    answer: ['f', '{size}']
    distractors: ['(size)', size, str]
    expectedOutput: Table for 4
    explanation: 'An f-string needs both parts: the `f` before the quote, and curly brackets around the name.'

  - id: filled-in-once
    format: order-lines
    body: Make the message show the latest count.
    code: |
      unread = 1
      unread += 2
      text = f"{unread} new"
      print(text)
    expectedOutput: '3 new'
    explanation: An f-string is filled in once, when its line runs. A later change to the variable doesn't reach it.

  - id: parcel-message
    format: select-line
    body: This should tell Ivy when her parcel is due.
    code: |
      name = "Ivy"
      days = 2
      print("Hello {name}")
      print(f"Due in {days * 24}h")
    expectedOutput: "Hello Ivy\nDue in 48h"
    actualOutput: "Hello {name}\nDue in 48h"
    corrections:
      - { line: 3, code: 'print(f"Hello {name}")' }
    explanation: Without the `f`, curly brackets are ordinary text and nothing is filled in.

  - id: inside-the-curly-brackets
    format: match-pairs
    code: |
      cups = 3
    pairs:
      - ['f"{cups * 2}"', '"6"']
      - ['f"{cups} * 2"', '"3 * 2"']
      - ['f"{cups}" * 2', '"33"']
      - ['f"cups * {2}"', '"cups * 2"']
    explanation: Inside the quotes, only what is in curly brackets is worked out. The result is a string, so `* 2` after it repeats it.
