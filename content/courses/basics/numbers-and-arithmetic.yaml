id: numbers-and-arithmetic
title: Numbers and arithmetic
xp: 10
introducedConcepts: [syntax:arithmetic]
steps:
  - id: four-operators
    kind: text
    title: Let Python do the sums
    body: |
      Give `print` a calculation, and Python works it out before showing
      it.

      ```python
      print(19 + 23)
      ```

      ```output
      42
      ```

      A symbol such as `+` is called an **operator**. These four will
      take you a long way:

      - `+` adds
      - `-` subtracts
      - `*` multiplies
      - `/` divides

      > You don't have to be good at maths. You say what to work out, and Python does the working.

  - id: day-out
    kind: code
    title: A day out
    body: |
      Three tickets cost 14 each. You pay with a 50, then split a taxi
      fare of 25 between two.

      A piece of code that works out to an answer, like `3 * 14`, is an
      **expression**. The answer is its **value**.

      Dividing with `/` always gives a number with a decimal point, even
      when nothing is left over: `8 / 2` is `4.0`.
    code: |
      print("Tickets:", 3 * 14)
      print("Change:", 50 - 42)
      print("Taxi each:", 25 / 2)
    expectedOutput: |
      Tickets: 42
      Change: 8
      Taxi each: 12.5

  - id: sum-in-quotes
    kind: quiz
    title: What does this print?
    body: Look closely at what is inside the brackets.
    code: |
      print("6 + 4")
    isOutputPrediction: true
    choices: ['6 + 4', '10', '64', '6 + 4 = 10']
    correctIndex: 0
    explanation: The quotes make this a string, and Python prints a string just as it is. Without them you would get `10`.
    choiceExplanations:
      - ''
      - That is what `print(6 + 4)` shows. This line has something extra.
      - Python doesn't leave out any part of a string.
      - Python never adds an equals sign or shows its working by itself.

  - id: match-operators
    kind: quiz
    format: match-pairs
    title: Match each calculation
    pairs:
      - ['12 + 3', '15']
      - ['12 - 3', '9']
      - ['12 * 3', '36']
      - ['12 / 3', '4.0']
    explanation: '`*` multiplies and `/` divides. Dividing always gives a number with a decimal point.'

  - id: count-seats
    kind: exercise
    title: How many seats?
    body: |
      A theatre has 23 rows with 18 seats in each. Make Python work out
      the number of seats, and print only that number.
    starterCode: ''
    solution: |
      print(23 * 18)
    incorrectSolutions:
      - |
        print("23 * 18")
      - |
        print(23 x 18)
    expectedConcepts:
      anyOf: [syntax:arithmetic]
      message: That works. Can you write the calculation, and let Python work it out?
    tests:
      - { expectedStdout: '414' }
    hints:
      - Multiply the number of rows by the seats in each row.
      - Python multiplies with `*`. Leave out the quotes, so that it does the sum.
      - 'Finish this line: `print(23 * ...)`.'

  - id: brackets-first
    kind: code
    title: Which part goes first?
    body: |
      As in school maths, Python multiplies and divides before it adds
      and subtracts. To make another part go first, put round brackets
      around it.

      Two friends share a pizza costing 12 and a salad costing 6. Line 1
      halves only the salad. Line 2 adds up the bill first, then halves
      it.
    code: |
      print(12 + 6 / 2)
      print((12 + 6) / 2)
    expectedOutput: |
      15.0
      9.0

  - id: predict-fare
    kind: quiz
    title: Work out the fare
    body: |
      A taxi driver types this to work out a fare. What does it print?
    code: |
      print(3 + 2 * 5)
    isOutputPrediction: true
    choices: ['13', '25', '10', '13.0']
    correctIndex: 0
    explanation: Multiplying comes first. `2 * 5` is 10, and adding 3 makes 13.
    choiceExplanations:
      - ''
      - That would be `(3 + 2) * 5`. Without those brackets, which operator goes first?
      - There are two operators here, and they do different jobs. Use both.
      - A decimal point appears when you divide with `/`. Nothing is divided here.

  - id: split-the-rent
    kind: exercise
    title: Fix the flat share
    body: |
      Three flatmates share 900 in rent and 150 in bills equally. This
      program says that they owe 950.0 each, which can't be right. Fix
      the calculation so that it prints:

      ```output
      Each: 350.0
      ```
    starterCode: |
      print("Each:", 900 + 150 / 3)
    solution: |
      print("Each:", (900 + 150) / 3)
    incorrectSolutions:
      - |
        print("Each:", 900 + (150 / 3))
    expectedConcepts:
      anyOf: [syntax:arithmetic]
      message: That works. Can you write the calculation, and let Python work it out?
    tests:
      - { expectedStdout: 'Each: 350.0' }
    hints:
      - Python divides first, so only the bills are being shared.
      - Round brackets can make the addition go first.
      - 'The calculation should look like `(... + ...) / 3`.'

  - id: plant-change
    kind: exercise
    title: At the garden centre
    body: |
      Grace buys 7 plants at 6 each, and pays with a 50. Print the word
      `Change`, followed by a calculation that works out what she gets
      back:

      ```output
      Change 8
      ```
    starterCode: ''
    solution: |
      print("Change", 50 - 7 * 6)
    incorrectSolutions:
      - |
        print("Change, 50 - 7 * 6")
      - |
        print("Change", (50 - 7) * 6)
    expectedConcepts:
      anyOf: [syntax:arithmetic]
      message: That works. Can you write the calculation, and let Python work it out?
    tests:
      - { expectedStdout: Change 8 }
    hints:
      - Her change is 50, minus the cost of all the plants.
      - Give `print` two arguments. The word needs quotes, and the calculation doesn't.
      - 'Finish this line: `print("Change", 50 - ...)`.'

cards:
  - id: multiply
    stepId: four-operators
    front: Which operator multiplies two numbers in Python?
    back: The asterisk, `*`. For example, `6 * 7` is `42`.
  - id: division-result
    stepId: day-out
    front: What does `print(8 / 2)` show?
    back: '`4.0`. Dividing with `/` always gives a number with a decimal point.'
  - id: quoted-sum
    stepId: sum-in-quotes
    front: Why doesn't `print("2 + 2")` show `4`?
    back: The quotes make it a string, so Python prints the text `2 + 2` without working it out.
  - id: add-first
    stepId: brackets-first
    front: How do you make Python do the addition first in `1 + 2 * 3`?
    back: 'Put round brackets around it: `(1 + 2) * 3`.'
