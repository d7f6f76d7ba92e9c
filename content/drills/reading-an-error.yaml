id: reading-an-error
items:
  - id: no-name-error
    format: fill-gaps
    body: Print the destination without causing an error.
    code: |
      print("Next stop"____ ____)
    answer: [',', '"Leeds"']
    distractors: [Leeds, '"Leeds', ':']
    expectedOutput: Next stop Leeds
    explanation: 'Without quotes, `Leeds` is an unknown name, which causes a NameError. Leaving a quote unclosed causes a SyntaxError.'

  - id: stray-space
    format: select-line
    body: This should print a sign for a lift.
    code: |
      print("Lift broken")
      print( "Use the stairs" )
       print("Sorry")
    expectedOutput: "Lift broken\nUse the stairs\nSorry"
    actualOutput: IndentationError
    corrections:
      - { line: 3, code: 'print("Sorry")' }
    explanation: An IndentationError is about space at the start of a line. Spare spaces inside the brackets do no harm.

  - id: how-far-it-got
    format: select-line
    body: This should print a coach ticket. What was printed is a clue.
    code: |
      print("Coach", 6)
      print("To", Derby)
      print("Seat", 21)
    expectedOutput: "Coach 6\nTo Derby\nSeat 21"
    actualOutput: "Coach 6\nNameError"
    corrections:
      - { line: 2, code: 'print("To", "Derby")' }
    explanation: Without quotes, `Derby` is a name that Python has never heard of. The program runs as far as that line, then stops.

  - id: name-the-error
    format: match-pairs
    body: Match each line to its output or its error.
    pairs:
      - ['print(5 / 0)', ZeroDivisionError]
      - ['print(0 / 5)', '0.0']
      - ['print(five)', NameError]
      - ['print("5 / 0")', '5 / 0']
    explanation: Zero can be divided, but nothing can be divided by zero. A word outside quotes must be a name that Python knows.
