id: return-values
title: Return values
xp: 10
introducedConcepts: [syntax:return]
steps:
  - id: hand-it-back
    kind: code
    title: Hand back an answer
    body: |
      `len("tea")` doesn't print anything. It hands you `3`, and you decide
      what to do with it. Your functions can do the same with `return`.

      The value that comes back is the **return value**. Picture it taking
      the place of the call: `calculate_pay(8, 15)` turns into `120`, ready
      to be stored, printed or added.
    code: |
      def calculate_pay(hours, rate):
          return hours * rate

      friday = calculate_pay(8, 15)
      sunday = calculate_pay(4, 20)
      print(friday)
      print(friday + sunday)
    expectedOutput: |
      120
      200

  - id: call-inside-a-call
    kind: quiz
    title: What does this print?
    body: Two booking sites each add their fee. Work from the innermost brackets outwards.
    code: |
      def add_fee(price):
          return price + 3

      print(add_fee(add_fee(20)))
    isOutputPrediction: true
    choices: ['26', '23', '46', "23\n26"]
    correctIndex: 0
    explanation: The inner call returns 23. That becomes the argument of the outer call, which returns 26.
    choiceExplanations:
      - ''
      - That is the inner call's answer. Where does it go next?
      - The two results aren't added together. One is passed into the other call.
      - '`return` shows nothing by itself, and there is only one `print()`.'

  - id: use-the-result
    kind: quiz
    format: match-pairs
    title: Use the return value
    code: |
      def add_fee(price):
          return price + 3
    pairs:
      - [add_fee(5), '8']
      - [add_fee(5) * 2, '16']
      - [add_fee(5 * 2), '13']
      - [add_fee(5) - 5, '3']
    explanation: Picture the return value taking the place of the call. Whatever is inside the brackets is worked out first.

  - id: running-time
    kind: exercise
    title: Time for a run?
    body: |
      Sofia warms up for 10 minutes, then runs `distance` kilometres, taking
      `pace` minutes for each. Write `count_minutes(distance, pace)`. It
      should **return** her total time in minutes, as a number.

      For example, `count_minutes(5, 6)` returns `40`. **Run** and **Check**
      will print the result for you.
    starterCode: ''
    solution: |
      def count_minutes(distance, pace):
          return 10 + distance * pace
    incorrectSolutions:
      - |
        def count_minutes(distance, pace):
            print(10 + distance * pace)
      - |
        def count_minutes(distance, pace):
            return distance * pace
    tests:
      - { testCode: 'print(count_minutes(5, 6))', expectedStdout: '40' }
      - { testCode: 'print(count_minutes(3, 7))', expectedStdout: '31' }
      - { testCode: 'print(count_minutes(10, 5) + 20)', expectedStdout: '80', hidden: true }
    hints:
      - The run takes the distance times the pace, and the warm-up goes on top.
      - The body needs just one line, starting with `return`.
      - Under `def count_minutes(distance, pace):`, write `return 10 + ...`.

  - id: return-ends-the-call
    kind: code
    title: return is also the way out
    body: |
      As soon as Python runs a `return`, the call is over. Any lines below it
      are skipped, even in the middle of a loop.

      So a function can have several `return` lines, and the first one reached
      wins. There is no need for `else` here: a light letter has already left
      by line 3.
    code: |
      def get_postage(grams):
          if grams <= 100:
              return 2
          if grams <= 750:
              return 4
          return 9

      print(get_postage(60))
      print(get_postage(2000))
    expectedOutput: |
      2
      9

  - id: leaves-too-early
    kind: exercise
    title: Fix the register
    body: |
      A school register has `P` for present and `A` for absent.
      `count_absences("PAPAA")` should return `3`, but it returns `0`.

      Fix the function. For an empty register, `""`, it should return `0`.
    starterCode: |
      def count_absences(register):
          count = 0
          for mark in register:
              if mark == "A":
                  count += 1
              return count
    solution: |
      def count_absences(register):
          count = 0
          for mark in register:
              if mark == "A":
                  count += 1
          return count
    incorrectSolutions:
      - |
        def count_absences(register):
            count = 0
            for mark in register:
                if mark == "A":
                    count += 1
                    return count
    tests:
      - { testCode: 'print(count_absences("PAPAA"))', expectedStdout: '3' }
      - { testCode: 'print(count_absences("PPPA"))', expectedStdout: '1' }
      - { testCode: 'print(count_absences(""))', expectedStdout: '0', hidden: true }
    hints:
      - How many marks does the loop see before it meets `return`?
      - The answer should go back only after the whole loop has finished.
      - Delete four spaces before `return count`, so that it lines up with the word `for`.

  - id: return-a-boolean
    kind: code
    title: Functions that answer yes or no
    body: |
      A comparison already produces `True` or `False`, so you can return it
      directly. A call to such a function can then be the condition of an
      `if`.

      > Start these names with `is_` or `has_`, and your conditions will read
      > like sentences.
    code: |
      def is_open(hour):
          return 9 <= hour < 17

      print(is_open(20))
      if is_open(10):
          print("Come on in")
    expectedOutput: |
      False
      Come on in

  - id: answer-thrown-away
    kind: quiz
    format: select-line
    title: Find the lost discount
    body: The coat is in the half-price sale.
    code: |
      def halve_price(price):
          return price / 2
      coat = 80
      halve_price(coat)
      print(coat)
    expectedOutput: '40.0'
    actualOutput: '80'
    corrections:
      - { line: 4, code: coat = halve_price(coat) }
      - { line: 5, code: print(halve_price(coat)) }
    explanation: The function returns 40.0, but line 4 throws it away. A return value is lost unless you store it or use it.

  - id: car-park
    kind: exercise
    title: The car park machine
    body: |
      Parking for up to and including 2 hours is free. Stay longer, and you pay
      3 for **every** hour, including the first two, but never more than 20 in
      all.

      Write `calculate_fee(hours)` to return the fee as a whole number.
      `calculate_fee(4)` returns `12`, and a free stay returns `0`.
    starterCode: ''
    solution: |
      def calculate_fee(hours):
          if hours <= 2:
              return 0
          return min(hours * 3, 20)
    incorrectSolutions:
      - |
        def calculate_fee(hours):
            if hours < 2:
                return 0
            return min(hours * 3, 20)
      - |
        def calculate_fee(hours):
            if hours <= 2:
                return 0
            return hours * 3
    tests:
      - { testCode: 'print(calculate_fee(4))', expectedStdout: '12' }
      - { testCode: 'print(calculate_fee(2))', expectedStdout: '0' }
      - { testCode: 'print(calculate_fee(7))', expectedStdout: '20' }
      - { testCode: 'print(calculate_fee(3))', expectedStdout: '9', hidden: true }
      - { testCode: 'print(calculate_fee(6))', expectedStdout: '18', hidden: true }
      - { testCode: 'print(calculate_fee(1))', expectedStdout: '0', hidden: true }
    hints:
      - Deal with the free stay first and return straight away.
      - For longer stays, the fee is the smaller of `hours * 3` and 20.
      - Under `if hours <= 2:`, return 0. After that `if`, write `return min(..., 20)`.

cards:
  - id: what-return-does
    stepId: hand-it-back
    front: How does a function hand a result back to the code that called it?
    back: With `return`, as in `return hours * rate`.
  - id: return-in-a-loop
    stepId: return-ends-the-call
    front: What happens when a function reaches `return` in the middle of a loop?
    back: The whole call ends at once, so the loop makes no more passes.
  - id: return-a-comparison
    stepId: return-a-boolean
    front: Which single line makes `is_adult(age)` give `True` for 18 and over, and `False` otherwise?
    back: '`return age >= 18`'
