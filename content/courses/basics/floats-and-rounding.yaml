id: floats-and-rounding
title: Floats and rounding
xp: 10
introducedConcepts: [builtin:round]
steps:
  - id: nearly-exact
    kind: code
    title: A surprising answer
    body: |
      No, your phone isn't broken.

      Try writing a third as a decimal: 0.3333... You have to stop
      somewhere, so you are always slightly out. Computers store floats
      in **binary**, using only ones and zeros, and there the same thing
      happens to numbers like 0.1.

      The difference is far too small to matter in most programs. You just
      wouldn't want it on a price tag.
    code: |
      print(0.1 + 0.2)
      print(3 * 1.1)
    expectedOutput: |
      0.30000000000000004
      3.3000000000000003

  - id: round-to-places
    kind: code
    title: Tidy it with round
    body: |
      Give the `round` function a number and how many **decimal places**
      to keep: that is, how many digits after the point. It returns the
      nearest number that fits.

      Python leaves off spare zeros at the end, so 3.30 shows as `3.3`.
      You'll line up prices properly later in this course.
    code: |
      print(round(3 * 1.1, 2))

      share = 20 / 3
      print(share)
      print(round(share, 2))
    expectedOutput: |
      3.3
      6.666666666666667
      6.67

  - id: predict-rating
    kind: quiz
    title: What does this print?
    code: |
      rating = 4.268
      print(round(rating, 1))
    isOutputPrediction: true
    choices: ['4', '4.2', '4.27', '4.3']
    correctIndex: 3
    explanation: The `1` asks for one decimal place, and 4.268 is nearer to 4.3 than to 4.2.
    choiceExplanations:
      - The `1` counts the digits after the point, not all of the digits.
      - '`round` doesn''t just chop off the end. It looks for the nearest number.'
      - That has two decimal places. Check the second argument.
      - ''

  - id: running-pace
    kind: exercise
    title: A readable pace
    body: |
      Leila's running app says that she takes 5.333333333333333 minutes
      per kilometre. Make it show the pace rounded to one decimal place.
      For `32` minutes and `6` km, print:

      ```output
      5.3 min per km
      ```
    starterCode: |
      minutes = float(input("Minutes: "))
      distance = float(input("Km: "))
      pace = minutes / distance
      print(pace, "min per km")
    solution: |
      minutes = float(input("Minutes: "))
      distance = float(input("Km: "))
      pace = minutes / distance
      print(round(pace, 1), "min per km")
    incorrectSolutions:
      - |
        minutes = float(input("Minutes: "))
        distance = float(input("Km: "))
        pace = minutes / distance
        round(pace, 1)
        print(pace, "min per km")
    expectedConcepts:
      anyOf: [builtin:round]
      message: That works. Can you do it with `round`?
    tests:
      - { stdin: "32\n6", expectedStdout: 5.3 min per km }
      - { stdin: "20\n3", expectedStdout: 6.7 min per km }
      - { stdin: "124\n21.1", expectedStdout: 5.9 min per km, hidden: true }
    hints:
      - The calculation is right. Only the number of decimal places has to change.
      - '`round` returns a new number, so you must print it or assign it.'
      - 'On the last line, replace `pace` with `round(pace, ...)`.'

  - id: round-to-whole
    kind: code
    title: The nearest whole number
    body: |
      Leave out the second argument, and `round` returns the nearest
      integer. Compare that with `int`, which only drops the decimals.
      Asking for 0 places is different: `round(7.8, 0)` is the float `8.0`.

      A number exactly halfway between two integers goes to the **even**
      one. That may not be what you learnt at school, but it stops the
      halves from always pushing a total upwards.
    code: |
      print(round(7.8))
      print(int(7.8))

      # Exactly halfway
      print(round(2.5))
      print(round(3.5))
    expectedOutput: |
      8
      7
      2
      4

  - id: round-too-early
    kind: quiz
    format: select-line
    title: Find the lost weight
    body: A bolt weighs 2.4 grams. This should print what 100 weigh, to the nearest gram.
    code: |
      bolt = round(2.4)
      count = 100
      total = bolt * count
      print(round(total))
    expectedOutput: '240'
    actualOutput: '200'
    corrections:
      - { line: 1, code: bolt = 2.4 }
    explanation: Rounding first loses 0.4 grams from every bolt. Keep the decimals while you calculate, and round only the answer.

  - id: exam-percentage
    kind: exercise
    title: Mark the exam
    body: |
      An exam is marked out of 70. Print the score as a percentage,
      rounded to the nearest whole number, with no decimal point. To get a
      percentage, divide the score by 70 and multiply by 100. For `55`,
      print:

      ```output
      79
      ```
    starterCode: |
      score = int(input("Score: "))
    solution: |
      score = int(input("Score: "))
      percentage = score / 70 * 100
      print(round(percentage))
    incorrectSolutions:
      - |
        score = int(input("Score: "))
        print(int(score / 70 * 100))
      - |
        score = int(input("Score: "))
        print(round(score / 70) * 100)
    expectedConcepts:
      anyOf: [builtin:round]
      message: That works. Can you do it with `round`?
    tests:
      - { stdin: '55', expectedStdout: '79' }
      - { stdin: '31', expectedStdout: '44' }
      - { stdin: '69', expectedStdout: '99', hidden: true }
    hints:
      - Work out the exact percentage first, and round at the very end.
      - With only one argument, `round` returns a whole number with no decimal point.
      - 'Set `percentage = score / 70 * 100`, then print `round(...)`.'

cards:
  - id: inexact-floats
    stepId: nearly-exact
    front: Why does `0.1 + 0.2` give `0.30000000000000004`?
    back: Floats are stored in binary, where most decimals can't be written exactly.
  - id: two-places
    stepId: round-to-places
    front: How do you round `cost` to two decimal places?
    back: '`round(cost, 2)`. It returns a new number and leaves `cost` as it was.'
  - id: round-or-int
    stepId: round-to-whole
    front: How do `round(5.9)` and `int(5.9)` differ?
    back: '`round` gives the nearest whole number, `6`. `int` drops the decimals and gives `5`.'
