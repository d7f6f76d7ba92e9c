id: else-and-elif
title: else and elif
xp: 10
introducedConcepts: [syntax:else, syntax:conditional-expression]
steps:
  - id: otherwise
    kind: code
    title: One way or the other
    body: |
      A cash machine either pays out or tells you why not. For the
      "otherwise" part, add `else:` with a block of its own. Line it up
      with the `if`. It takes no condition, because it catches whatever
      is left.

      Each possible route is called a **branch**. Here exactly one of
      the two will run.

      ```diagram
      kind: flow
      startLine: 3
      ```
    code: |
      balance = 40
      amount = 60
      if amount <= balance:
          print("Take your cash")
      else:
          print("Not enough money")
    expectedOutput: |
      Not enough money

  - id: house-numbers
    kind: exercise
    title: Which side of the street?
    body: |
      Help a courier. Even house numbers are on the right, and odd ones
      are on the left. A number is even when `number % 2` is 0.

      Print the number and its side: `14 right` for `14`, and `7 left`
      for `7`.
    starterCode: |
      number = int(input("House: "))
    solution: |
      number = int(input("House: "))
      if number % 2 == 0:
          print(number, "right")
      else:
          print(number, "left")
    incorrectSolutions:
      - |
        number = int(input())
        if number % 2 == 0:
            print(number, "right")
        print(number, "left")
    expectedConcepts:
      anyOf: [syntax:else, syntax:conditional-expression]
      message: That works. Can you use `else`, so that there is only one question to ask?
    tests:
      - { stdin: '14', expectedStdout: 14 right }
      - { stdin: '7', expectedStdout: 7 left }
      - { stdin: '1', expectedStdout: 1 left, hidden: true }
      - { stdin: '100', expectedStdout: 100 right, hidden: true }
    hints:
      - There are two possibilities, so one question is enough.
      - Test for an even number with `if`, and let `else` handle the odd ones.
      - Under `if number % 2 == 0:` put `print(number, "right")`. Then add `else:` with its own `print()`.

  - id: more-branches
    kind: code
    title: More than two choices
    body: |
      `elif` is short for "else if". It asks another question, but only
      when every answer above it was no.

      ```diagram
      kind: flow
      startLine: 2
      ```

      Python works down the chain, runs the **first** branch whose
      condition is true, and skips the rest. You can have as many `elif`
      branches as you need, and the final `else` is optional.

      > Tap **Try it**, then **Step**, to watch Python pick a branch one
      > line at a time.
    code: |
      hour = 14
      if hour < 12:
          print("Good morning")
      elif hour < 18:
          print("Good afternoon")
      else:
          print("Good evening")
    expectedOutput: |
      Good afternoon

  - id: first-match-wins
    kind: quiz
    title: What does this print?
    body: Mei scored 92 in her piano exam.
    code: |
      score = 92
      if score >= 50:
          print("Pass")
      elif score >= 80:
          print("Merit")
      else:
          print("Resit")
    isOutputPrediction: true
    choices: ['Merit', "Pass\nMerit", 'Resit', 'Pass']
    correctIndex: 3
    explanation: Poor Mei! 92 is at least 50, so the first branch runs and the `elif` is never checked. When conditions overlap, put the strictest one first.
    choiceExplanations:
      - She deserves it, but Python doesn't look for the best match. It reads from the top.
      - That would take two separate `if` statements. This is one chain.
      - '`else` runs only when every condition above it is false.'
      - ''

  - id: flood-warning
    kind: exercise
    title: Fix the flood warning
    body: |
      A river gauge should print `Flood` at 300 cm or more, `Watch` from 200 to
      299, and `Normal` below that.

      For `340` it should print `Flood`, but however high the water gets, it
      only ever says `Watch`. Fix it.
    starterCode: |
      level = int(input("Level: "))
      if level >= 200:
          print("Watch")
      elif level >= 300:
          print("Flood")
      else:
          print("Normal")
    solution: |
      level = int(input("Level: "))
      if level >= 300:
          print("Flood")
      elif level >= 200:
          print("Watch")
      else:
          print("Normal")
    incorrectSolutions:
      - |
        level = int(input())
        if level >= 200:
            print("Watch")
        if level >= 300:
            print("Flood")
        else:
            print("Normal")
    expectedConcepts:
      anyOf: [syntax:else]
      message: That works. Can you do it with one chain of `if`, `elif` and `else`?
    tests:
      - { stdin: '340', expectedStdout: Flood }
      - { stdin: '200', expectedStdout: Watch }
      - { stdin: '199', expectedStdout: Normal, hidden: true }
      - { stdin: '299', expectedStdout: Watch, hidden: true }
      - { stdin: '300', expectedStdout: Flood, hidden: true }
    hints:
      - 340 makes both conditions true. Which one does Python meet first?
      - The stricter test has to come first.
      - Swap the two numbers, and swap their two messages to match.

  - id: ferry-fares
    kind: exercise
    title: Complete the ferry fares
    body: |
      Add the missing branches so that the program prints exactly one
      word for any age:

      - under 5: `Free`
      - 5 to 17: `Child`
      - 18 to 64: `Adult`
      - 65 and over: `Senior`

      For `12`, print `Child`.
    starterCode: |
      age = int(input("Age: "))
      if age < 5:
          print("Free")
    solution: |
      age = int(input("Age: "))
      if age < 5:
          print("Free")
      elif age < 18:
          print("Child")
      elif age < 65:
          print("Adult")
      else:
          print("Senior")
    incorrectSolutions:
      - |
        age = int(input())
        if age < 5:
            print("Free")
        if age < 18:
            print("Child")
        elif age < 65:
            print("Adult")
        else:
            print("Senior")
    expectedConcepts:
      anyOf: [syntax:else]
      message: That works. Can you do it with one chain of `if`, `elif` and `else`?
    tests:
      - { stdin: '12', expectedStdout: Child }
      - { stdin: '4', expectedStdout: Free }
      - { stdin: '18', expectedStdout: Adult }
      - { stdin: '5', expectedStdout: Child, hidden: true }
      - { stdin: '17', expectedStdout: Child, hidden: true }
      - { stdin: '64', expectedStdout: Adult, hidden: true }
      - { stdin: '65', expectedStdout: Senior, hidden: true }
      - { stdin: '80', expectedStdout: Senior, hidden: true }
    hints:
      - Work upwards through the ages. Anyone who reaches the second question is already 5 or more.
      - Add two `elif` branches and an `else`, all lined up with the `if`.
      - Start with `elif age < 18:`, then `elif age < 65:`. Everybody left over is a senior.

  - id: one-line-choice
    kind: code
    title: Choosing between two values
    body: |
      When all you need is one of two values, there is a one-line form
      called a **conditional expression**. It reads almost like English:
      "am" if the hour is under 12, else "pm".

      It has no colons, and the `else` part is required. Keep it for
      small choices like this one.
    code: |
      hour = 9
      half = "am" if hour < 12 else "pm"
      print(half)
    expectedOutput: |
      am

  - id: one-egg-two-eggs
    kind: quiz
    format: fill-gaps
    title: One egg, six eggs
    body: Add an `s` unless there is exactly one egg.
    code: |
      n = 1
      end = ____ if n == 1 ____ "s"
      print(f"{n} egg{end}")
    answer: ['""', else]
    distractors: ['"s"', elif, 'else:']
    expectedOutput: '1 egg'
    explanation: The value for a true condition comes first. The other follows `else`, with no colon.

cards:
  - id: when-else-runs
    stepId: more-branches
    front: When does the `else` branch of an `if` statement run?
    back: When the `if` condition, and every `elif` condition, is false.
  - id: several-true
    stepId: first-match-wins
    front: Two conditions in one `if`/`elif` chain are true. Which branch runs?
    back: Only the first. Python skips the rest of the chain.
  - id: conditional-expression
    stepId: one-line-choice
    front: In one line, how do you set `fee` to 0 when `age < 5`, and to 8 otherwise?
    back: '`fee = 0 if age < 5 else 8`'
