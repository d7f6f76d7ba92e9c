id: comments
items:
  - id: note-the-rent
    format: fill-gaps
    body: Make line 1 a note for the reader.
    code: |
      ____ Rent for two months
      ____(600 * 2)
    answer: ['#', print]
    distractors: ['//', 'Note:', '*']
    expectedOutput: '1200'
    explanation: A comment starts with `#`. Python skips the rest of that line and carries on with the next.

  - id: ignore-the-notes
    format: order-lines
    body: Match the output. Mind the comments.
    code: |
      print(4)  # + 5
      print(2 + 3)  # - 1
      print(9)  # - 4
    expectedOutput: "4\n5\n9"
    explanation: Only the code before a `#` runs. The sums in the comments change nothing.

  - id: missing-passport
    format: select-line
    body: This should print three things to pack.
    code: |
      # Hand luggage
      print("Tickets")  # both ways
      # print("Passport")
      print("Charger")
    expectedOutput: "Tickets\nPassport\nCharger"
    actualOutput: "Tickets\nCharger"
    corrections:
      - { line: 3, code: 'print("Passport")' }
    explanation: A `#` at the start comments out the whole line. After the code, it does no harm.

  - id: hash-in-a-string
    format: fill-gaps
    body: Print the order number, and finish the line with a comment.
    code: |
      print(____)  ____ takeaway
    answer: ['"Order #7"', '#']
    distractors: ['"Order" #7', 'Order #7', '//']
    expectedOutput: 'Order #7'
    explanation: Between quotes, `#` is ordinary text. Anywhere else, it starts a comment.

  - id: up-to-the-hash
    format: match-pairs
    body: Match each line to its output.
    pairs:
      - ['print(1) # + 2', '1']
      - ['print(1 + 2) # - 1', '3']
      - ['print(2) # - 1', '2']
    explanation: Python runs the code before the `#` and skips everything after it.
