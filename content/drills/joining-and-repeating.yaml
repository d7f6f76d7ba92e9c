id: joining-and-repeating
items:
  - id: goal-cheer
    format: fill-gaps
    body: Stretch the cheer.
    code: |
      print("G" + "o" ____ ____)
    answer: ['*', '3']
    distractors: ['"3"', '+', '**']
    expectedOutput: Gooo
    explanation: '`*` repeats a string a whole number of times. It goes before `+`, so only the `"o"` is repeated.'

  - id: build-a-laugh
    format: order-lines
    body: Build the message a piece at a time.
    code: |
      text = "ha"
      text *= 2
      text += "!"
      print(text)
    expectedOutput: haha!
    explanation: Repeating copies everything in the string so far. Adding the `!` first would give `ha!ha!`.

  - id: flat-number-label
    format: select-line
    body: This should print the first line of an address.
    code: |
      number = 2 + 3
      label = "Flat "
      label += number
      print(label)
    expectedOutput: Flat 5
    actualOutput: TypeError
    corrections:
      - { line: 3, code: 'label += str(number)' }
      - { line: 1, code: 'number = str(2 + 3)' }
    explanation: A number can't be joined to a string. Convert it with `str` first.

  - id: join-or-repeat
    format: match-pairs
    pairs:
      - ['"2" * 3', '"222"']
      - ['2 * "3"', '"33"']
      - ['"2" + "3"', '"23"']
      - ['"2" * "3"', TypeError]
    explanation: '`*` needs one string and one integer, either way round. `+` joins two strings.'
