id: control-flow-program
items:
  - id: command-loop
    format: fill-gaps
    body: Someone types `go`, then `end`.
    stdin: "go\nend"
    code: |
      while ____:
          if input("> ") == "end":
              ____
          print("Going")
    answer: ['True', break]
    distractors: ['False', continue]
    expectedOutput: |
      > go
      Going
      > end
    explanation: The skeleton of a command loop repeats for ever, and one command leaves it with `break`.

  - id: update-then-report
    format: order-lines
    body: A card holds 10, and a trip costs 4. Show the balance after each trip.
    code: |
      balance = 10
      while balance >= 4:
          balance -= 4
          print(balance)
    expectedOutput: |
      6
      2
    explanation: Set the state before the loop. Inside, update it first and report it second.

  - id: exact-fit-refused
    format: select-line
    body: A booking fits if there are enough seats left, even exactly enough.
    code: |
      left = 4
      seats = 4
      if seats >= left:
          print("Full")
      else:
          print("Booked", seats, "of", left)
    expectedOutput: Booked 4 of 4
    actualOutput: Full
    corrections:
      - { line: 3, code: 'if seats > left:' }
    explanation: For every limit in a requirement, try the example that lands exactly on it.

  - id: one-branch-each
    format: match-pairs
    code: |
      def get_reply(text):
          if text == "q":
              return "Bye"
          if not text.isdigit():
              return "Eh?"
          return int(text) > 9
    pairs:
      - [get_reply("q"), '"Bye"']
      - [get_reply("-12"), '"Eh?"']
      - [get_reply("12"), 'True']
      - [get_reply("9"), 'False']
    explanation: Commands come first, then bad input. A minus sign isn't a digit, so only plain whole numbers reach `int()`.
