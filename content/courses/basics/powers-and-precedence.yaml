id: powers-and-precedence
title: Powers and precedence
xp: 10
introducedConcepts: [syntax:power]
steps:
  - id: power-operator
    kind: code
    title: Multiply again and again
    body: |
      A bike lock has four dials with ten digits on each, so there are
      `10 * 10 * 10 * 10` possible codes.

      Multiplying a number by itself like this is called raising it to a
      **power**. Python writes it with two asterisks: `10 ** 4` is "10 to
      the power of 4".

      A number to the power of 2 is said to be **squared**, because it
      gives the area of a square.
    code: |
      print("Codes:", 10 ** 4)
      print("Chess squares:", 8 ** 2)
    expectedOutput: |
      Codes: 10000
      Chess squares: 64

  - id: predict-power
    kind: quiz
    title: What does this print?
    code: |
      print(2 ** 3)
    isOutputPrediction: true
    choices: ['6', '8', '9', '222']
    correctIndex: 1
    explanation: It means three twos multiplied together, and `2 * 2 * 2` is 8.
    choiceExplanations:
      - That is `2 * 3`, with a single asterisk.
      - ''
      - That is `3 ** 2`. The number on the left is the one that gets multiplied.
      - The 2 is used three times, but in a calculation.

  - id: folded-paper
    kind: exercise
    title: Fix the folded paper
    body: |
      Every fold of a sheet of paper doubles its layers, so the number of
      layers is 2 to the power of the folds.

      This program is right for 1 fold and for 2, so its author thought
      that it worked. It doesn't. Fix it, so that `5` folds gives:

      ```output
      Layers: 32
      ```

      > Spreadsheets use `^` for powers. In Python it does a different job, so steer clear.
    starterCode: |
      folds = int(input("Folds: "))
      print("Layers:", 2 * folds)
    solution: |
      folds = int(input("Folds: "))
      print("Layers:", 2 ** folds)
    incorrectSolutions:
      - |
        folds = int(input("Folds: "))
        print("Layers:", 2 ^ folds)
      - |
        folds = int(input("Folds: "))
        print("Layers:", folds ** 2)
    expectedConcepts:
      anyOf: [syntax:power]
      message: That works. Can you write the power with `**`?
    tests:
      - { stdin: '5', expectedStdout: 'Layers: 32' }
      - { stdin: '7', expectedStdout: 'Layers: 128' }
      - { stdin: '0', expectedStdout: 'Layers: 1', hidden: true }
    hints:
      - Only the operator on line 2 is wrong.
      - Python's power operator is two asterisks, with no space between them.
      - 'The calculation should be `2 ** ...`.'

  - id: precedence
    kind: text
    title: Who goes first
    body: |
      When an expression has several operators, Python follows a fixed
      order, called **precedence**:

      1. Anything in round brackets
      2. Powers: `**`
      3. Multiplying and dividing: `*`, `/`, `//` and `%`
      4. Adding and subtracting: `+` and `-`

      Within level 3 or level 4, Python works from left to right. So
      `12 / 2 * 3` is 6 times 3.

      > Not sure of the order? Add brackets. They cost nothing, and they help the next reader too.

  - id: predict-precedence
    kind: quiz
    format: match-pairs
    title: Follow the brackets
    pairs:
      - ['1 + 2 * 3 ** 2', '19']
      - [(1 + 2) * 3 ** 2, '27']
      - ['1 + (2 * 3) ** 2', '37']
      - [(1 + 2 * 3) ** 2, '49']
    explanation: Brackets go first, then the power, then multiplying, and adding comes last.

  - id: oven-temperature
    kind: exercise
    title: An American recipe
    body: |
      The recipe is in Fahrenheit, but your oven is in Celsius. To
      convert, subtract 32, then multiply by 5, then divide by 9.

      Print the result, rounded to the nearest whole number. For `350`,
      print:

      ```output
      177
      ```
    starterCode: |
      degrees = int(input("Fahrenheit: "))
    solution: |
      degrees = int(input("Fahrenheit: "))
      celsius = (degrees - 32) * 5 / 9
      print(round(celsius))
    incorrectSolutions:
      - |
        degrees = int(input("Fahrenheit: "))
        print(round(degrees - 32 * 5 / 9))
      - |
        degrees = int(input("Fahrenheit: "))
        print((degrees - 32) * 5 // 9)
    tests:
      - { stdin: '350', expectedStdout: '177' }
      - { stdin: '212', expectedStdout: '100' }
      - { stdin: '425', expectedStdout: '218', hidden: true }
    hints:
      - The subtraction must happen first, but left alone, Python would do it last.
      - Put the subtraction in brackets. Use `round` on the final answer.
      - 'Set `celsius = (degrees - 32) * 5 / 9`, then print `round(...)`.'

  - id: compound-growth
    kind: code
    title: A formula, piece by piece
    body: |
      Savings that earn 5% interest are multiplied by 1.05 every year.
      Over ten years that happens ten times, which is a power.

      You could squeeze it all into one line. Naming each piece makes the
      order obvious, and leaves a mistake nowhere to hide.
    code: |
      rate = 5
      growth = 1 + rate / 100
      savings = 1000 * growth ** 10
      print(round(savings, 2))
    expectedOutput: |
      1628.89

  - id: tablecloth
    kind: exercise
    title: Cut the tablecloth
    body: |
      The program reads the width of a square table in centimetres. Its
      cloth is also square, and 40 centimetres wider than the table in
      total.

      Print the area of the cloth, which is the cloth's width squared.
      For `60`, the cloth is 100 wide, so print:

      ```output
      10000
      ```
    starterCode: |
      width = int(input("Table width: "))
    solution: |
      width = int(input("Table width: "))
      print((width + 40) ** 2)
    incorrectSolutions:
      - |
        width = int(input("Table width: "))
        print(width + 40 ** 2)
      - |
        width = int(input("Table width: "))
        print((width + 40) * 2)
    expectedConcepts:
      anyOf: [syntax:power]
      message: That works. Can you square the width with `**`?
    tests:
      - { stdin: '60', expectedStdout: '10000' }
      - { stdin: '80', expectedStdout: '14400' }
      - { stdin: '95', expectedStdout: '18225', hidden: true }
    hints:
      - Add the 40 first, then square the result.
      - '`**` goes before `+`, so the addition needs brackets or a line of its own.'
      - 'The line has this shape: `print((... + ...) ** 2)`.'

cards:
  - id: power
    stepId: power-operator
    front: How do you write "5 to the power of 3" in Python?
    back: '`5 ** 3`, which is `5 * 5 * 5`.'
  - id: operator-order
    stepId: precedence
    front: With no brackets, in what order does Python apply `+`, `**` and `*`?
    back: First `**`, then `*`, then `+`.
  - id: left-to-right
    stepId: precedence
    front: In `20 / 5 * 2`, does Python divide or multiply first?
    back: It divides first, and the answer is `8.0`. The two have equal precedence, so it works from left to right.
