id: functions-as-values
title: Functions as values
xp: 10
introducedConcepts: [syntax:lambda]
steps:
  - id: without-brackets
    kind: code
    title: Leave the brackets off
    body: |
      With brackets, you call a function and get its result. Without them, you
      get **the function itself**. It is a value, like a number or a string, so
      you can store it in a variable.

      Line 4 runs nothing. It gives the function a second name, `offer`, and
      line 5 calls it by that name.

      ```diagram
      kind: objects
      names: [halve_price, offer]
      highlight: [offer]
      ```
    code: |
      def halve_price(price):
          return price / 2

      offer = halve_price
      print(offer(30))
      print(type(offer))
    expectedOutput: |
      15.0
      <class 'function'>

  - id: pass-a-function
    kind: code
    title: Hand over the rule
    body: |
      If a function is a value, it can be an argument too.

      `show_sale` knows how to print a sale label, but nothing about this week's
      offer. The caller passes in a function, and `show_sale` calls it through
      its parameter. A new offer needs no change to the label code.
    code: |
      def halve_price(price):
          return price / 2

      def use_voucher(price):
          return price - 5

      def show_sale(price, offer):
          print(price, "now", offer(price))

      show_sale(40, halve_price)
      show_sale(40, use_voucher)
    expectedOutput: |
      40 now 20.0
      40 now 35

  - id: pass-it-uncalled
    kind: quiz
    format: select-line
    title: Find the early knock
    body: '`repeat_action` should be the one to knock, twice.'
    code: |
      def tap_door():
          print("Knock")
      def repeat_action(action):
          action()
          action()
      repeat_action(tap_door())
    expectedOutput: |
      Knock
      Knock
    actualOutput: |
      Knock
      TypeError
    corrections:
      - { line: 6, code: repeat_action(tap_door) }
    explanation: With brackets, `tap_door()` runs at once and passes on `None`. Leave them off to pass the function itself.

  - id: conversion-table
    kind: exercise
    title: One table for any conversion
    body: |
      Complete `print_table`. For each number from 1 up to and including `last`,
      print the number and what the function `convert` returns for it. **Check**
      will pass in other functions too.

      `print_table(count_days, 2)` prints:

      ```output
      1 7
      2 14
      ```
    starterCode: |
      def count_days(weeks):
          return weeks * 7

      def print_table(convert, last):
          pass
    solution: |
      def count_days(weeks):
          return weeks * 7

      def print_table(convert, last):
          for value in range(1, last + 1):
              print(value, convert(value))
    incorrectSolutions:
      - |
        def count_days(weeks):
            return weeks * 7

        def print_table(convert, last):
            for value in range(1, last + 1):
                print(value, count_days(value))
    tests:
      - { testCode: 'print_table(count_days, 2)', expectedStdout: "1 7\n2 14" }
      - testCode: |
          def count_inches(feet):
              return feet * 12

          print_table(count_inches, 3)
        expectedStdout: "1 12\n2 24\n3 36"
      - testCode: |
          def count_hours(days):
              return days * 24

          print_table(count_hours, 1)
        expectedStdout: 1 24
        hidden: true
    hints:
      - '`convert` holds whichever function was passed in. Call it by that name.'
      - Loop with `for value in range(1, last + 1):`.
      - Inside the loop, write `print(value, convert(...))`.

  - id: lambda
    kind: code
    title: A function on the spot
    body: |
      A whole `def` is a lot for a tiny rule that you need once. A **lambda** is
      a function with no name, written right where it is used.

      Write `lambda`, any parameters, a colon, and one expression. Its value is
      returned automatically, so you never write `return`. Read
      `lambda old: old - 8` as "given `old`, hand back `old - 8`".

      > In the next course, lambdas will tell Python how to sort things.
    code: |
      def show_sale(price, offer):
          print(price, "now", offer(price))

      show_sale(40, lambda old: old - 8)
      show_sale(40, lambda old: old // 4)
    expectedOutput: |
      40 now 32
      40 now 10

  - id: rule-applied-twice
    kind: quiz
    title: What does this print?
    body: A baker feeds her sourdough twice, tripling its weight each time.
    code: |
      def feed_dough(grams, grow):
          grams = grow(grams)
          return grow(grams)

      print(feed_dough(10, lambda g: g * 3))
    isOutputPrediction: true
    choices: ['30', '90', '60', 'None']
    correctIndex: 1
    explanation: '`grow` is the lambda, and it is called twice. The first call turns 10 into 30, and the second turns 30 into 90.'
    choiceExplanations:
      - That is the value after line 2. What does line 3 do with it?
      - ''
      - The second call doesn't start from 10 again. What is in `grams` by then?
      - A lambda returns its expression without needing the word `return`.

  - id: count-with-a-rule
    kind: exercise
    title: Write the rule
    body: |
      `count_matches` counts the characters for which `test` returns `True`. At
      the moment, the lambda accepts every character, `c`. (A long call can be
      spread over several lines inside its brackets, like this one.)

      Change the lambda so that the program counts only the **digits** in a
      password. For `blue42sky`, print `2`.
    starterCode: |
      def count_matches(text, test):
          count = 0
          for character in text:
              if test(character):
                  count += 1
          return count

      digits = count_matches(
          input("Password: "),
          lambda c: True
      )
      print(digits)
    solution: |
      def count_matches(text, test):
          count = 0
          for character in text:
              if test(character):
                  count += 1
          return count

      digits = count_matches(
          input("Password: "),
          lambda c: c.isdigit()
      )
      print(digits)
    incorrectSolutions:
      - |
        def count_matches(text, test):
            count = 0
            for character in text:
                if test(character):
                    count += 1
            return count

        print(count_matches(input(), lambda c: c.isdigit))
    expectedConcepts:
      anyOf: [syntax:lambda]
      message: That works. Can you write the rule as a lambda?
    tests:
      - { stdin: blue42sky, expectedStdout: '2' }
      - { stdin: letmein, expectedStdout: '0' }
      - { stdin: '7-up!2030', expectedStdout: '5', hidden: true }
    hints:
      - The lambda receives one character and should answer "is this a digit?"
      - A string method answers that question. Remember its brackets.
      - Replace `True` with a call to `isdigit()` on `c`.

cards:
  - id: brackets-or-not
    stepId: without-brackets
    front: What is the difference between `get_total` and `get_total()`?
    back: Without brackets, it is the function itself. With them, the function is called and you get its result.
  - id: pass-function
    stepId: pass-it-uncalled
    front: How do you pass the function `ring_bell` to `set_timer`, to be called later?
    back: '`set_timer(ring_bell)`, with no brackets after `ring_bell`.'
  - id: write-lambda
    stepId: lambda
    front: How do you write a lambda that takes `price` and returns double that price?
    back: '`lambda price: price * 2`'
