id: random-numbers
title: Random numbers
xp: 10
introducedConcepts: [syntax:import, module:random]
steps:
  - id: borrow-a-module
    kind: text
    title: Leave it to chance
    body: |
      Games and raffles need surprises. Python keeps its tools for that in a
      **module**, a bundle of ready-made code, named `random`. An `import`
      line at the top of your program loads it.

      ```python
      import random

      roll = random.randint(1, 6)
      print("You rolled", roll)
      ```

      To use a tool, write the module's name, a dot and the tool's name.
      `randint(1, 6)` picks a whole number from 1 to 6. Unlike `range()`, it
      **includes both ends**.

  - id: repeatable-luck
    kind: code
    title: The same luck twice
    body: |
      Python calculates its "random" numbers from a starting value called a
      **seed**. Normally the seed is different on every run. Set it yourself
      with `random.seed()`, and you get the same numbers each time, which
      is handy for testing.

      > Tap **Try it**, delete the seed line, and run it a few times for a
      > fair raffle.
    code: |
      import random

      random.seed(7)
      for prize in range(2):
          ticket = random.randint(1, 200)
          print("Ticket", ticket, "wins")
    expectedOutput: |
      Ticket 83 wins
      Ticket 39 wins

  - id: possible-results
    kind: quiz
    title: Which numbers could appear?
    code: |
      import random

      print(random.randint(0, 2))
    choices: ['0 or 1', '0, 1 or 2', '0 or 2', 'Anything from 0 to 2, such as 1.37']
    correctIndex: 1
    explanation: '`randint()` picks a whole number, and both ends are included. All three are equally likely.'
    choiceExplanations:
      - That is how `range()` treats its stop. `randint()` has a different rule.
      - ''
      - The two numbers are limits, not the only options.
      - The "int" in its name is a clue to the type it gives.

  - id: two-dice
    kind: exercise
    title: Roll two dice
    body: |
      Roll two dice, using `random.randint(1, 6)` once for each. Print the
      first roll, the second roll and their total on one line, like this:

      ```output
      2 5 7
      ```

      Don't set a seed. **Check** sets its own, so that it knows which
      rolls to expect.
    starterCode: ''
    solution: |
      import random

      first = random.randint(1, 6)
      second = random.randint(1, 6)
      print(first, second, first + second)
    incorrectSolutions:
      - |
        import random
        roll = random.randint(1, 6)
        print(roll, roll, roll + roll)
      - |
        first = random.randint(1, 6)
        second = random.randint(1, 6)
        print(first, second, first + second)
      - |
        import random
        first = random.randint(1, 7)
        second = random.randint(1, 7)
        print(first, second, first + second)
      - |
        import random

        first = random.randint(1, 7)
        second = random.randint(1, 7)
        print(first, second, first + second)
    tests:
      - { setupCode: '__import__("random").seed(1)', expectedStdout: 2 5 7 }
      - { setupCode: '__import__("random").seed(5)', expectedStdout: 5 3 8 }
      - { setupCode: '__import__("random").seed(20)', expectedStdout: 6 6 12, hidden: true }
      - setupCode: __import__("random").seed(56)
        expectedStdout: 5 1 6
        hidden: true
      - { setupCode: '__import__("random").seed(0)', expectedStdout: 4 4 8, hidden: true }
    hints:
      - Each roll is needed twice, once to show and once to add, so keep each in a variable.
      - Begin with `import random`. Then write `first = random.randint(1, 6)`.
      - Roll `second` the same way, and finish with `print(first, second, ...)`.

  - id: pick-a-character
    kind: code
    title: Pick one, any one
    body: |
      `random.choice()` picks one character from a string. Use it in a loop
      and you can make up a booking reference.

      Every pick is a fresh one, so the same letter may well come up twice.
    code: |
      import random

      random.seed(3)
      letters = "ACEHKMPRTX"
      code = ""
      for index in range(5):
          code += random.choice(letters)
      print("Reference:", code)
    expectedOutput: |
      Reference: HXTEM

  - id: vanishing-coin
    kind: quiz
    title: Spot the error
    body: Now and then, this coin toss prints nothing at all. Why?
    code: |
      import random

      if random.choice("HT") == "H":
          print("Heads")
      elif random.choice("HT") == "T":
          print("Tails")
    choices:
      - '`choice()` sometimes picks nothing'
      - The `elif` tosses the coin a second time
      - The program never sets a seed
      - '`choice()` can pick both letters'
    correctIndex: 1
    explanation: Each use of `choice()` is a new toss. Tails and then heads makes both conditions false. Toss once, keep the result in a variable, and test that.
    choiceExplanations:
      - It always gives one of the string's characters.
      - ''
      - A seed only makes the results repeatable. Random picks work without one.
      - It gives exactly one character each time. How many times is it used?

  - id: pick-a-tool
    kind: quiz
    format: fill-gaps
    title: Pick the right tool
    body: Draw a random seat. Its label is always a letter and a digit, so it has two characters.
    code: |
      ____ random
      row = random.____("ABC")
      seat = random.____(1, 9)
      print(len(f"{row}{seat}"))
    answer: [import, choice, randint]
    distractors: [range]
    expectedOutput: '2'
    explanation: '`import` loads the module. `choice()` picks one character of a string, and `randint()` a whole number between two limits.'

  - id: six-to-start
    kind: exercise
    title: A six to start
    body: |
      In many board games you need a six to start. Keep rolling
      `random.randint(1, 6)` until you get one. Print every roll on its own
      line, **including** the six. Don't set a seed. One game might go:

      ```output
      5
      3
      6
      ```
    starterCode: |
      import random
    solution: |
      import random

      roll = 0
      while roll != 6:
          roll = random.randint(1, 6)
          print(roll)
    incorrectSolutions:
      - |
        import random
        roll = random.randint(1, 6)
        while roll != 6:
            print(roll)
            roll = random.randint(1, 6)
      - |
        import random
        roll = 0
        while roll != 6:
            roll = random.randint(1, 7)
            print(roll)
    tests:
      - { setupCode: '__import__("random").seed(5)', expectedStdout: "5\n3\n6" }
      - { setupCode: '__import__("random").seed(4)', expectedStdout: "2\n3\n1\n6" }
      - { setupCode: '__import__("random").seed(19)', expectedStdout: '6', hidden: true }
      - setupCode: __import__("random").seed(72)
        expectedStdout: "1\n5\n6"
        hidden: true
    hints:
      - You can't know how many rolls it will take, so this is a job for `while`.
      - On each pass, roll once into a variable, print it, and only then decide whether to stop.
      - Inside `while True:`, roll and print. Then write `if roll == 6:` with `break` under it.

cards:
  - id: import-first
    stepId: borrow-a-module
    front: Which line must run before you can use `random.randint()`?
    back: '`import random`, usually at the top of the program.'
  - id: randint-ends
    stepId: possible-results
    front: Can `random.randint(1, 10)` give 10?
    back: Yes. Unlike `range()`, `randint()` includes both ends.
  - id: seed
    stepId: repeatable-luck
    front: Why would a program start with `random.seed(42)`?
    back: To get the same random results on every run, which makes it easier to test.
  - id: choice
    stepId: pick-a-character
    front: How do you pick one character at random from `"NESW"`?
    back: '`random.choice("NESW")`'
