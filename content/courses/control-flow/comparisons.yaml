id: comparisons
title: Comparisons
xp: 10
introducedConcepts: [syntax:comparison]
steps:
  - id: yes-or-no-questions
    kind: code
    title: Ask Python a question
    body: |
      So far, your programs have run the same lines every time. In this
      course they learn to decide, and every decision starts with a
      yes-or-no question. Is this suitcase over the 23 kg limit?

      A **comparison** asks such a question about two values. `>` means
      "is greater than" and `<` means "is less than". The answer is a
      **Boolean**: either `True` or `False`.
    code: |
      weight = 25
      print(weight > 23)
      print(weight < 10)
    expectedOutput: |
      True
      False

  - id: six-operators
    kind: text
    title: Six ways to compare
    body: |
      - `a < b` less than
      - `a > b` greater than
      - `a <= b` less than or equal: "at most"
      - `a >= b` greater than or equal: "at least"
      - `a == b` equal
      - `a != b` not equal

      Python does any arithmetic first, so `2 + 3 == 5` is `True`.

      > One `=` stores a value. Two, `==`, ask a question. Everybody
      > mixes them up at first.

  - id: exactly-on-the-limit
    kind: quiz
    format: fill-gaps
    title: Exactly on the limit
    body: Is this suitcase over the 23 kg limit? Is it at most 23 kg?
    code: |
      kg = 23
      print("Over:", kg ____ 23)
      print("Allowed:", kg ____ 23)
    answer: ['>', <=]
    distractors: ['=', =<]
    expectedOutput: |
      Over: False
      Allowed: True
    explanation: '23 is not greater than 23, but it is "less than or equal". In `<=`, the equals sign comes second.'

  - id: can-i-afford-it
    kind: exercise
    title: Can I afford it?
    body: |
      The program reads your balance and a price. Print two lines, each
      `True` or `False`:

      - Is the balance **at least** the price?
      - Is the balance **exactly** the price?

      For `50` and `20`, print:

      ```output
      True
      False
      ```
    starterCode: |
      balance = int(input("Balance: "))
      price = int(input("Price: "))
    solution: |
      balance = int(input("Balance: "))
      price = int(input("Price: "))
      print(balance >= price)
      print(balance == price)
    incorrectSolutions:
      - |
        balance = int(input())
        price = int(input())
        print(balance > price)
        print(balance == price)
    tests:
      - { stdin: "50\n20", expectedStdout: "True\nFalse" }
      - { stdin: "20\n20", expectedStdout: "True\nTrue" }
      - { stdin: "19\n20", expectedStdout: "False\nFalse", hidden: true }
    hints:
      - You never type `True` or `False` yourself. Print a comparison and Python works out which it is.
      - '"At least" is `>=`, and "exactly" is `==`.'
      - The first line is `print(balance >= price)`. The second differs by one character.

  - id: comparing-text
    kind: code
    title: Text must match exactly
    body: |
      `==` and `!=` work on strings too, and they are strict. A capital
      letter or a stray space makes two strings different, so tidy up
      what people type before you compare it.

      The answer is an ordinary value that you can keep in a variable.
      A name that starts with `is_` tells readers to expect a Boolean.
    code: |
      answer = "Lima"
      print(answer == "lima")

      tidy = answer.lower()
      is_correct = tidy == "lima"
      print(is_correct)
    expectedOutput: |
      False
      True

  - id: text-is-not-a-number
    kind: quiz
    title: Spot the error
    body: Farida types `7`, yet this prints `False`. Why?
    code: |
      days = input("Days in a week? ")
      print(days == 7)
    choices:
      - Line 2 needs `=` instead of `==`
      - '`==` can only compare strings'
      - A comparison must be stored before it is printed
      - '`days` holds a string, not a number'
    correctIndex: 3
    explanation: '`input()` always gives text, and the string `"7"` is not equal to the number `7`. Convert it with `int()` first.'
    choiceExplanations:
      - A single `=` stores a value. This line needs to ask a question.
      - You compared two numbers with `==` in the last exercise.
      - '`print()` happily shows the result of a comparison.'
      - ''

  - id: between-two-values
    kind: code
    title: Somewhere in between
    body: |
      To ask whether a value lies between two others, put it in the
      middle of a **chained comparison**. The answer is `True` only
      when both halves are true.

      A railcard is for ages 16 to 25, including both. Tap **Try it**
      and test the boundaries: 15, 16, 25 and 26.
    code: |
      age = 19
      print(16 <= age <= 25)
    expectedOutput: |
      True

  - id: vaccine-fridge
    kind: exercise
    title: Fix the fridge check
    body: |
      A pharmacy fridge is safe from 2 to 8 degrees, **including** 2 and
      8. This check misses a fridge that is too cold, and it gets 8
      wrong too. Fix line 2. For `1`, print:

      ```output
      1 is safe: False
      ```
    starterCode: |
      degrees = int(input("Degrees: "))
      is_safe = degrees < 8
      print(degrees, "is safe:", is_safe)
    solution: |
      degrees = int(input("Degrees: "))
      is_safe = 2 <= degrees <= 8
      print(degrees, "is safe:", is_safe)
    incorrectSolutions:
      - |
        degrees = int(input())
        print(degrees, "is safe:", 2 < degrees <= 8)
    tests:
      - { stdin: '1', expectedStdout: '1 is safe: False' }
      - { stdin: '8', expectedStdout: '8 is safe: True' }
      - { stdin: '2', expectedStdout: '2 is safe: True', hidden: true }
      - { stdin: '9', expectedStdout: '9 is safe: False', hidden: true }
    hints:
      - There are two limits, and the temperature must lie between them.
      - Chain two comparisons. Use `<=` so that the limits themselves count as safe.
      - Line 2 becomes `is_safe = 2 <= degrees <= ...`.

cards:
  - id: one-or-two-equals
    stepId: six-operators
    front: What is the difference between `=` and `==`?
    back: '`=` stores a value in a variable. `==` asks whether two values are equal.'
  - id: not-equal
    stepId: six-operators
    front: Which operator means "is not equal to"?
    back: '`!=`, as in `answer != "yes"`.'
  - id: string-and-number
    stepId: text-is-not-a-number
    front: What is the result of `"7" == 7`?
    back: '`False`. A string is never equal to a number, however alike they look.'
  - id: chained-comparison
    stepId: between-two-values
    front: How do you test in one comparison that `month` is from 1 to 12, including both?
    back: '`1 <= month <= 12`'
