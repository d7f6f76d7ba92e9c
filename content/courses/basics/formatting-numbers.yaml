id: formatting-numbers
title: Formatting numbers and columns
xp: 10
introducedConcepts: [syntax:format-spec]
steps:
  - id: fixed-decimals
    kind: code
    title: Prices that look like prices
    body: |
      No shop writes a price as 4.5, and `round` won't add the missing
      zero. An f-string can.

      Inside the curly brackets, follow the value with a colon and a
      **format spec**: a short code that specifies how to show it. `.2f`
      means "exactly 2 decimal places", rounding or adding zeros as
      needed. This `f` stands for fixed.

      Only the text is affected. The variable keeps its value.
    code: |
      price = 4.5
      print(f"{price:.2f}")
      print(f"{20 / 3:.2f}")
      print(price)
    expectedOutput: |
      4.50
      6.67
      4.5

  - id: fuel-pump
    kind: exercise
    title: Tidy the fuel pump
    body: |
      Fuel costs 1.45 a litre. Make the pump always show the cost with
      exactly two decimal places. For `10` litres, print:

      ```output
      Pay 14.50
      ```
    starterCode: |
      litres = float(input("Litres: "))
      cost = litres * 1.45
      print(f"Pay {cost}")
    solution: |
      litres = float(input("Litres: "))
      cost = litres * 1.45
      print(f"Pay {cost:.2f}")
    incorrectSolutions:
      - |
        litres = float(input("Litres: "))
        cost = litres * 1.45
        print(f"Pay {round(cost, 2)}")
      - |
        litres = float(input("Litres: "))
        cost = litres * 1.45
        print(f"Pay {cost:2f}")
    expectedConcepts:
      anyOf: [syntax:format-spec]
      message: That works. Can you do it with a format spec in an f-string?
    tests:
      - { stdin: '10', expectedStdout: Pay 14.50 }
      - { stdin: '31.24', expectedStdout: Pay 45.30 }
      - { stdin: '40', expectedStdout: Pay 58.00, hidden: true }
    hints:
      - The sum is right. Change only how the last line shows it.
      - Add a colon and a format spec after `cost`, inside the curly brackets.
      - The spec has three characters, a dot, a `2` and an `f`.

  - id: commas-and-percentages
    kind: code
    title: Big numbers and percentages
    body: |
      A comma in the spec separates the thousands. To have decimal places
      as well, put the comma first: `,.2f`.

      Use `%` in place of the `f`, and Python shows a fraction as a
      percentage. It multiplies by 100 and adds the sign for you.
    code: |
      raised = 18250
      target = 25000
      print(f"Target: {target:,}")
      print(f"Raised: {raised:,.2f}")
      print(f"{raised / target:.1%}")
    expectedOutput: |
      Target: 25,000
      Raised: 18,250.00
      73.0%

  - id: predict-distance
    kind: quiz
    title: What does this print?
    code: |
      miles = 3461.78
      print(f"{miles:,.1f}")
    isOutputPrediction: true
    choices: ['3461.8', '3,461.7', '3,461.78', '3,461.8']
    correctIndex: 3
    explanation: The comma separates the thousands, and `.1f` rounds to one decimal place.
    choiceExplanations:
      - The decimals are right, but this spec has two parts.
      - A format spec rounds. It doesn't just chop off the end.
      - Look at the number after the dot in the spec.
      - ''

  - id: width-and-alignment
    kind: code
    title: Make room
    body: |
      A spec can also give a value a **width**: the number of characters
      that it should take up. Python fills any spare room with spaces.

      A symbol before the width sets the **alignment**, or which side the
      value sits on. `<` is left, `>` is right and `^` is the centre.

      ```diagram
      kind: cells
      indexes: none
      panels:
        - title: '{word:<9}'
          value: 'f"{word:<9}"'
        - title: '{word:>9}'
          value: 'f"{word:>9}"'
        - title: '{word:^9}'
          value: 'f"{word:^9}"'
      ```

      > The arrow points to where the value goes.
    code: |
      word = "tea"
      print(f"[{word:<9}]")
      print(f"[{word:>9}]")
      print(f"[{word:^9}]")
    expectedOutput: |
      [tea      ]
      [      tea]
      [   tea   ]

  - id: columns
    kind: code
    title: Line up a table
    body: |
      Use the same widths on every line, and you get columns. Words read
      best on the left. Numbers go on the right, so that their decimal
      points line up.

      To combine specs, write the alignment, then the width, then the
      decimal places. `>7.2f` means "on the right, 7 wide, with 2 decimal
      places". The point and the decimals count towards the 7.
    code: |
      item = "Train"
      cost = 112.5
      print(f"{item:<8}{cost:>7.2f}")
      item = "Tea"
      cost = 3
      print(f"{item:<8}{cost:>7.2f}")
    expectedOutput: |
      Train    112.50
      Tea        3.00

  - id: pick-spec
    kind: quiz
    format: fill-gaps
    title: Build the spec
    body: Put the rainfall on the right of a column 6 characters wide, with 1 decimal place.
    code: |
      mm = 12.34
      cell = f"{mm:____.____}"
      print(f"[{cell}]")
    answer: ['>6', '1f']
    distractors: [<6, '6f', '>1']
    expectedOutput: '[  12.3]'
    explanation: The alignment and the width come first, then the decimal places.

  - id: race-result
    kind: exercise
    title: Add a row to the results
    body: |
      The program reads a sprinter's name and time, and prints a heading.
      Print their row under it, in two columns with nothing in between:

      - the name on the left, 10 wide
      - the time on the right, 6 wide, with 2 decimal places

      For `Dina` and `10.9`, the output is:

      ```output
      Runner      Time
      Dina       10.90
      ```
    starterCode: |
      name = input("Name: ")
      time = float(input("Time: "))
      print("Runner      Time")
    solution: |
      name = input("Name: ")
      time = float(input("Time: "))
      print("Runner      Time")
      print(f"{name:<10}{time:>6.2f}")
    incorrectSolutions:
      - |
        name = input("Name: ")
        time = float(input("Time: "))
        print("Runner      Time")
        print(f"{name}       {time:.2f}")
    expectedConcepts:
      anyOf: [syntax:format-spec]
      message: That works. Can you line up the columns with format specs?
    tests:
      - { stdin: "Dina\n10.9", expectedStdout: "Runner      Time\nDina       10.90" }
      - { stdin: "Emmanuel\n9.876", expectedStdout: "Runner      Time\nEmmanuel    9.88" }
      - { stdin: "Bo\n12", expectedStdout: "Runner      Time\nBo         12.00", hidden: true }
    hints:
      - Use one f-string with two gaps, and no space between them.
      - The spec for the name is `<10`. The time needs an alignment, a width and decimal places.
      - 'Finish this line: `print(f"{name:<10}{time:>6...}")`.'

cards:
  - id: two-decimals
    stepId: fixed-decimals
    front: How do you show `price` with exactly two decimal places?
    back: |
      Use the format spec `.2f` in an f-string.

      ```python
      price = 7.5
      print(f"{price:.2f}")
      ```

      ```output
      7.50
      ```
  - id: thousands
    stepId: commas-and-percentages
    front: Which f-string shows `population` with commas between the thousands?
    back: '`f"{population:,}"`'
  - id: align-right
    stepId: width-and-alignment
    front: What does the `>8` do in `f"{score:>8}"`?
    back: It puts the value on the right of a space 8 characters wide.
