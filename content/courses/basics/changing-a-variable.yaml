id: changing-a-variable
title: Changing a variable
xp: 10
introducedConcepts: [syntax:augmented-assignment]
steps:
  - id: assign-again
    kind: code
    title: The latest value wins
    body: |
      Scores rise, batteries run down and flights change gate. Variables
      get their name because their values can vary too.

      Assign to a name that already exists, and the new value replaces
      the old one from that line onwards. Here the same `print` line
      gives two different results.

      ```diagram
      kind: objects
      code: gate = 12
      names: [gate]
      panels:
        - title: gate = 12
        - run: gate = 31
          highlight: [gate]
      ```
    code: |
      gate = 12
      print("Go to gate", gate)
      gate = 31
      print("Go to gate", gate)
    expectedOutput: |
      Go to gate 12
      Go to gate 31

  - id: build-on-old-value
    kind: text
    title: Build on the old value
    body: |
      Your coffee card has 4 stamps, and you earn another.

      ```python
      stamps = 4
      stamps = stamps + 1
      print(stamps)
      ```

      ```output
      5
      ```

      Line 2 would be nonsense in maths, but `=` doesn't mean "equals".
      It is an instruction with two stages:

      1. Work out the right-hand side with the old value: `4 + 1`.
      2. Assign the answer to the name on the left.

  - id: unsaved-answer
    kind: quiz
    title: What does this print?
    body: Read line 2 carefully.
    code: |
      lives = 3
      lives - 1
      print(lives)
    isOutputPrediction: true
    choices: ['2', '-1', '3']
    correctIndex: 2
    explanation: Line 2 works out 2, but assigns it to nothing, so the answer is lost. To keep it, write `lives = lives - 1`.
    choiceExplanations:
      - Line 2 does work that out. But which symbol would it need to store the answer?
      - That would need the line `lives = -1`.
      - ''

  - id: shorthand
    kind: code
    title: A shorter way
    body: |
      Updating a variable is so common that it has a shorthand.
      `balance += 50` means `balance = balance + 50`.

      The other operators have one too: `-=`, `*=` and `/=`. The
      operator always comes before the `=`, with no space between them.

      > Tap Try it, then Step, to watch `balance` change one line at a time.
    code: |
      balance = 100
      balance += 50  # refund
      balance -= 30  # groceries
      print(balance)
    expectedOutput: |
      120

  - id: tram-passengers
    kind: exercise
    title: Count the passengers
    body: |
      A tram is carrying 18 people. At the next stop 5 get off, and then
      9 get on. Update `people` for each change, above the `print`, so
      that the output is:

      ```output
      On board: 22
      ```
    starterCode: |
      people = 18

      print("On board:", people)
    solution: |
      people = 18
      people -= 5
      people += 9
      print("On board:", people)
    incorrectSolutions:
      - |
        people = 18
        people - 5
        people + 9
        print("On board:", people)
      - |
        people = 18
        print("On board:", people - 5 + 9)
    expectedConcepts:
      anyOf: [syntax:augmented-assignment, syntax:arithmetic]
      message: That works. Can you have Python work out each new value of `people` from the old one?
    tests:
      - { expectedStdout: 'On board: 22' }
      - { testCode: print(people), expectedStdout: '22' }
    hints:
      - Take 5 away from the variable, then add 9 to it.
      - '`-=` subtracts from a variable and `+=` adds to it.'
      - 'The first new line is `people -= 5`. The second is very like it.'

  - id: no-recalculation
    kind: quiz
    title: Does the total follow?
    body: Go through it one line at a time, from the top. What does it print?
    code: |
      price = 5
      total = price * 2
      price = 8
      print(total)
    isOutputPrediction: true
    choices: ['10', '16', '8', '26']
    correctIndex: 0
    explanation: Line 2 ran while `price` was 5. Unlike a spreadsheet cell, a variable keeps the answer and not the formula.
    choiceExplanations:
      - ''
      - A spreadsheet would do that, but Python doesn't go back to run line 2 again.
      - That is the latest value of `price`. The program prints `total`.
      - Nothing is added to `total`. It is assigned only once.

  - id: fix-step-counter
    kind: exercise
    title: Fix the step counter
    body: |
      Mei walked 2000 steps in the morning, 3500 at lunch and 1500 in
      the evening. Her counter runs without an error, yet it shows only
      the last walk. Fix it so that it prints:

      ```output
      Steps: 7000
      ```
    starterCode: |
      steps = 2000
      steps = 3500
      steps =+ 1500
      print("Steps:", steps)
    solution: |
      steps = 2000
      steps += 3500
      steps += 1500
      print("Steps:", steps)
    incorrectSolutions:
      - |
        steps = 2000
        steps += 3500
        steps =+ 1500
        print("Steps:", steps)
    expectedConcepts:
      anyOf: [syntax:augmented-assignment, syntax:arithmetic]
      message: That works. Can you have Python work out each new value of `steps` from the old one?
    tests:
      - { expectedStdout: 'Steps: 7000' }
    hints:
      - Lines 2 and 3 both replace the count. They should add to it.
      - Check the order of the symbols on line 3. Python reads `=+ 1500` as "is set to plus 1500".
      - Use `+=` on both line 2 and line 3.

  - id: order-the-updates
    kind: quiz
    format: order-lines
    title: Order the updates
    body: Each line changes the dough, so the order matters. End up with 500 grams.
    code: |
      grams = 100
      grams += 25
      grams *= 4
      print(grams)
    expectedOutput: '500'
    explanation: 'Each update starts from the latest value: 100, then 125, then 500. Multiplying first would give 425.'

  - id: double-points
    kind: exercise
    title: Double points day
    body: |
      Luis has 120 loyalty points. The shop doubles them for his birthday,
      and then he spends 90. Update `points` twice, and print it after
      each change:

      ```output
      240
      150
      ```
    starterCode: |
      points = 120
    solution: |
      points = 120
      points *= 2
      print(points)
      points -= 90
      print(points)
    incorrectSolutions:
      - |
        points = 120
        print(points * 2)
        print(points - 90)
      - |
        points = 120
        print(points * 2)
        print(points * 2 - 90)
    expectedConcepts:
      anyOf: [syntax:augmented-assignment, syntax:arithmetic]
      message: That works. Can you have Python work out each new value of `points` from the old one?
    tests:
      - { expectedStdout: "240\n150" }
      - { testCode: print(points), expectedStdout: '150' }
    hints:
      - 'You need four lines: update, print, update, print.'
      - '`*=` multiplies a variable and keeps the answer, ready for the next change.'
      - 'Start with `points *= 2` and `print(points)`. Then do the same with `-=`.'

cards:
  - id: reassign
    stepId: assign-again
    front: What happens when you assign to a variable that already has a value?
    back: The new value replaces the old one.
  - id: plus-equals
    stepId: shorthand
    front: What is `score += 10` short for?
    back: '`score = score + 10`'
  - id: keeps-the-answer
    stepId: no-recalculation
    front: After `total = price * 2`, you give `price` a new value. Does `total` change?
    back: No. It keeps the answer that was worked out when its own line ran.
