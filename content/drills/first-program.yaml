id: first-program
items:
  - id: open-for-business
    format: fill-gaps
    body: Show the message on the screen.
    code: |
      ____(____)
    answer: [print, '"We are open"']
    distractors: [Print, 'We are open', show]
    expectedOutput: We are open
    explanation: '`print` is all small letters, and the text to show goes between quotes.'

  - id: traffic-lights
    format: order-lines
    body: Show the traffic lights in this order.
    code: |
      print("Green")
      print("Amber")
      print("Red")
    expectedOutput: "Green\nAmber\nRed"
    explanation: Python starts at the top and works down, so the output follows the order of the lines.

  - id: platform-announcement
    format: select-line
    body: This should print a station announcement.
    code: |
      print("Doors closing")
      Print("Stand clear")
      print("Thank you")
    expectedOutput: "Doors closing\nStand clear\nThank you"
    actualOutput: "Doors closing\nNameError"
    corrections:
      - { line: 2, code: 'print("Stand clear")' }
    explanation: To Python, a capital makes a different word. It knows `print`, but not `Print`.

  - id: what-reaches-the-screen
    format: match-pairs
    body: Match each line to its output or its error.
    pairs:
      - ['print("Print")', Print]
      - ['Print("print")', NameError]
      - ['print("print")', print]
    explanation: Between quotes, any word is ordinary text. Outside them, Python knows `print` but not `Print`, and says so with a NameError.

  - id: wrap-the-warning
    format: fill-gaps
    body: Finish the line so that it prints the warning.
    code: |
      print____Wet paint____
    answer: ['("', '")']
    distractors: ['(', ')', '"']
    expectedOutput: Wet paint
    explanation: The quotes go around the text, and the round brackets go around the quotes. Both come in pairs.

  - id: laundry-day
    format: order-lines
    body: Print the jobs in this order.
    code: |
      print("Sort")
      print("Wash")
      print("Dry")
      print("Fold")
    expectedOutput: "Sort\nWash\nDry\nFold"
    explanation: Each `print` makes one line of output, and the line at the top runs first.

  - id: note-on-the-fridge
    format: select-line
    body: This should print a note for a flatmate.
    code: |
      print("Hi Sam")
      print("We need milk")
      print("Back soon)
    expectedOutput: "Hi Sam\nWe need milk\nBack soon"
    actualOutput: SyntaxError
    corrections:
      - { line: 3, code: 'print("Back soon")' }
    explanation: A string needs a quote at each end. Without the second, Python can't tell where the text stops.

  - id: mind-the-step
    format: select-line
    body: This should print a sign for a shop door.
    code: |
      print "Welcome"
      print("Mind the step")
      print("Push (hard)")
    expectedOutput: "Welcome\nMind the step\nPush (hard)"
    actualOutput: SyntaxError
    corrections:
      - { line: 1, code: 'print("Welcome")' }
    explanation: '`print` needs round brackets to hold the thing to show. Between quotes, brackets are ordinary text.'
