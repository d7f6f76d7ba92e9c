id: min-max-abs
title: min, max and abs
xp: 10
introducedConcepts: [builtin:min, builtin:max, builtin:abs]
steps:
  - id: smallest-and-largest
    kind: code
    title: Smallest and largest
    body: |
      Three garages have given you a price for the same repair. Which is
      lowest?

      Give `min` two or more numbers and it returns the smallest, or
      minimum. `max` returns the largest.

      Like `print` and `round`, these are **built-in** functions: they
      come with Python and are always ready to use.
    code: |
      lowest = min(180, 145, 210)
      highest = max(180, 145, 210)
      print("From", lowest, "to", highest)
    expectedOutput: |
      From 145 to 210

  - id: drop-the-worst
    kind: exercise
    title: Drop the worst score
    body: |
      A gymnast gets three scores, and the lowest one doesn't count.
      Print the total of the other two. For `8`, `5` and `9`, print:

      ```output
      17
      ```
    starterCode: |
      first = int(input("Score 1: "))
      second = int(input("Score 2: "))
      third = int(input("Score 3: "))
    solution: |
      first = int(input("Score 1: "))
      second = int(input("Score 2: "))
      third = int(input("Score 3: "))
      total = first + second + third
      lowest = min(first, second, third)
      print(total - lowest)
    incorrectSolutions:
      - |
        first = int(input("Score 1: "))
        second = int(input("Score 2: "))
        third = int(input("Score 3: "))
        print(first + third)
    expectedConcepts:
      anyOf: [builtin:min, builtin:max]
      message: That works. Can you let `min` find the lowest score?
    tests:
      - { stdin: "8\n5\n9", expectedStdout: '17' }
      - { stdin: "4\n7\n6", expectedStdout: '13' }
      - { stdin: "10\n9\n2", expectedStdout: '19', hidden: true }
    hints:
      - Add up all three scores, then take the lowest away.
      - '`min` accepts variables as well as plain numbers.'
      - Subtract `min(first, second, third)` from `first + second + third`, and print the result.

  - id: set-a-limit
    kind: code
    title: Setting a limit
    body: |
      A car park charges 3 an hour, but never more than 12 a day. You pay
      whichever is **smaller**, so an upper limit is a job for `min`.

      It works the other way too. For "never less than", you want
      whichever is **larger**, so use `max`.

      > It feels backwards at first. Tap Try it and park for 2 hours, then for 20.
    code: |
      hours = int(input("Hours: "))
      charge = min(hours * 3, 12)
      print("Pay", charge)
    stdin: '7'
    expectedOutput: |
      Hours: 7
      Pay 12

  - id: never-below-zero
    kind: quiz
    format: fill-gaps
    title: Never below zero
    body: A voucher takes 10 off any bill, but the amount to pay must never go below 0.
    code: |
      bill = 6
      to_pay = ____(bill - 10, ____)
      print("Pay", to_pay)
    answer: [max, '0']
    distractors: [min, abs, '10']
    expectedOutput: Pay 0
    explanation: '`max` picks the larger of -4 and 0, so it sets a lower limit.'

  - id: minimum-charge
    kind: exercise
    title: Fix the window cleaner's bill
    body: |
      Bogdan charges 4 a window, but never less than 20 a visit. His
      program is losing him money. Fix it. For `3` windows, print:

      ```output
      Charge: 20
      ```

      For `9` windows, the charge should be 36.
    starterCode: |
      windows = int(input("Windows: "))
      charge = min(windows * 4, 20)
      print("Charge:", charge)
    solution: |
      windows = int(input("Windows: "))
      charge = max(windows * 4, 20)
      print("Charge:", charge)
    incorrectSolutions:
      - |
        windows = int(input("Windows: "))
        print("Charge:", max(windows, 20) * 4)
    expectedConcepts:
      anyOf: [builtin:max]
      message: That works. Can you set the lower limit with `max`?
    tests:
      - { stdin: '3', expectedStdout: 'Charge: 20' }
      - { stdin: '9', expectedStdout: 'Charge: 36' }
      - { stdin: '6', expectedStdout: 'Charge: 24', hidden: true }
    hints:
      - With 3 windows, line 2 chooses between 12 and 20. Which should it pick?
      - A minimum charge means paying whichever amount is larger.
      - 'Keep the arguments on line 2, and change the function: `max(...)`.'

  - id: distance-between
    kind: code
    title: How far apart?
    body: |
      A lift goes from floor 9 to floor 2. Subtracting gives -7, but it
      travelled 7 floors, whichever way it was going.

      `abs` returns a number's **absolute value**: its size, without any
      minus sign. Put a subtraction inside it, and you get the gap
      between two numbers, no matter which is bigger.
    code: |
      print(2 - 9)
      print(abs(2 - 9))
      print(abs(9 - 2))
    expectedOutput: |
      -7
      7
      7

  - id: predict-coldest
    kind: quiz
    format: match-pairs
    title: Three temperatures
    pairs:
      - ['min(3, -8, -2)', '-8']
      - ['max(3, -8, -2)', '3']
      - ['abs(min(-8, -2))', '8']
      - ['abs(max(-8, -2))', '2']
    explanation: '-8 is smaller than -2, because it is further below zero. The inner call goes first, then `abs` drops the minus sign.'

  - id: guess-the-sweets
    kind: exercise
    title: Sweets in the jar
    body: |
      The jar at the school fair holds 250 sweets. Ask for a guess, as a
      whole number, and print how far out it is. The result must never be
      negative. For either `230` or `270`, print:

      ```output
      Out by 20
      ```
    starterCode: ''
    solution: |
      guess = int(input("Guess: "))
      print("Out by", abs(guess - 250))
    incorrectSolutions:
      - |
        guess = int(input("Guess: "))
        print("Out by", 250 - guess)
      - |
        guess = int(input("Guess: "))
        print("Out by", abs(guess) - 250)
    expectedConcepts:
      anyOf: [builtin:abs]
      message: That works. Can you find the gap with `abs`?
    tests:
      - { stdin: '230', expectedStdout: Out by 20 }
      - { stdin: '400', expectedStdout: Out by 150 }
      - { stdin: '250', expectedStdout: Out by 0, hidden: true }
    hints:
      - You want the gap between the guess and 250, no matter which is bigger.
      - Convert the answer with `int`, then put the whole subtraction inside `abs`.
      - 'Finish with `print("Out by", abs(... - 250))`.'

cards:
  - id: largest
    stepId: smallest-and-largest
    front: Which built-in function returns the largest of several numbers?
    back: '`max`. For example, `max(4, 11, 7)` is `11`.'
  - id: upper-limit
    stepId: set-a-limit
    front: A fee must never be more than 50. Do you use `min(fee, 50)` or `max(fee, 50)`?
    back: '`min(fee, 50)`. It picks the smaller, so anything over 50 gives 50.'
  - id: gap
    stepId: distance-between
    front: How do you find the gap between the numbers `start` and `end`, without knowing which is bigger?
    back: '`abs(start - end)`. `abs` removes any minus sign.'
