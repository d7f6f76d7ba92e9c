id: and-or-not
title: and, or, not
xp: 10
introducedConcepts: [syntax:boolean-operator]
steps:
  - id: both-must-hold
    kind: code
    title: Two things at once
    body: |
      Real rules often have several parts. To hire this van, you must be
      at least 21 **and** have been driving for two years.

      `and` joins two conditions into one that is true only when
      **both** sides are true. Kwame is old enough, but he has been
      driving for just a year.
    code: |
      age = 34
      years = 1
      if age >= 21 and years >= 2:
          print("Here are the keys")
      else:
          print("Sorry, not yet")
    expectedOutput: |
      Sorry, not yet

  - id: either-and-opposite
    kind: code
    title: Either one, and the opposite
    body: |
      `or` is easier to please. It is true when **at least one** side is
      true, and that includes both. Ines is off work on Saturday or Sunday.

      ```diagram
      kind: table
      code: |
        both = [True, False]
        rows = [(a, b, a and b, a or b)
                for a in both for b in both]
      value: rows
      columns: [a, b, a and b, a or b]
      highlightColumns: [3]
      ```

      `not` goes in front of one condition and flips it: `True` becomes
      `False`, and `False` becomes `True`.

      > A Boolean variable is already a condition. Write
      > `if is_off:`, with no need for `== True`.
    code: |
      day = "Tue"
      is_off = day == "Sat" or day == "Sun"
      print(is_off)

      if not is_off:
          print("Alarm set for 7:00")
    expectedOutput: |
      False
      Alarm set for 7:00

  - id: cash-or-card
    kind: quiz
    title: What does this print?
    code: |
      has_cash = False
      has_card = True
      print(has_cash and has_card)
      print(has_cash or has_card)
      print(not has_cash)
    isOutputPrediction: true
    choices:
      - "True\nFalse\nTrue"
      - "False\nTrue\nFalse"
      - "False\nFalse\nTrue"
      - "False\nTrue\nTrue"
    correctIndex: 3
    explanation: '`and` needs both, and there is no cash. `or` is content with the card. `not` turns `False` into `True`.'
    choiceExplanations:
      - Which word needs both sides to be true, `and` or `or`?
      - The last line doesn't print `has_cash` as it is. What does `not` do to it?
      - How many true sides does `or` need?
      - ''

  - id: sailing-weather
    kind: exercise
    title: Is the sailing lesson on?
    body: |
      A club cancels sailing when the wind is **over** 20 knots, when the
      temperature is **below** 5, or both.

      Print the day, then `off` or `on`. For `Mon`, `25` and `14`:

      ```output
      Mon off
      ```
    starterCode: |
      day = input("Day: ")
      wind = int(input("Wind: "))
      degrees = int(input("Degrees: "))
    solution: |
      day = input("Day: ")
      wind = int(input("Wind: "))
      degrees = int(input("Degrees: "))
      if wind > 20 or degrees < 5:
          print(day, "off")
      else:
          print(day, "on")
    incorrectSolutions:
      - |
        day = input()
        wind = int(input())
        degrees = int(input())
        print(day, "off" if wind > 20 and degrees < 5 else "on")
    expectedConcepts:
      anyOf: [syntax:boolean-operator]
      message: That works. Can you join the two checks into one condition with `or`?
    tests:
      - { stdin: "Mon\n25\n14", expectedStdout: Mon off }
      - { stdin: "Tue\n10\n18", expectedStdout: Tue on }
      - { stdin: "Wed\n8\n4", expectedStdout: Wed off }
      - { stdin: "Thu\n20\n5", expectedStdout: Thu on, hidden: true }
      - { stdin: "Fri\n21\n0", expectedStdout: Fri off, hidden: true }
      - { stdin: "Sat\n21\n12", expectedStdout: Sat off, hidden: true }
    hints:
      - One problem on its own is enough to cancel.
      - Join two comparisons with `or`, and use `else` for a good day.
      - Start with `if wind > 20 or degrees < 5:` and put `print(day, "off")` under it.

  - id: complete-both-sides
    kind: text
    title: Two traps
    body: |
      **Each side needs a whole comparison.** `size == "S" or "M"` sounds
      right, but Python treats the lone `"M"` as a condition of its own,
      and one that always counts as true. Write
      `size == "S" or size == "M"`.

      **Mixing the two words needs care.** Python groups `and` before
      `or`, just as it multiplies before it adds. Brackets let you choose
      the grouping:

      ```python
      print(True or True and False)
      print((True or True) and False)
      ```

      ```output
      True
      False
      ```

  - id: boarding-gate
    kind: quiz
    format: fill-gaps
    title: At the boarding gate
    body: A passport or a permit counts as ID. To board, you need a ticket as well as ID.
    code: |
      ticket = False
      passport = False
      permit = True
      has_id = passport ____ permit
      can_board = ticket ____ has_id
      print(has_id, can_board)
    answer: [or, and]
    distractors: [not]
    expectedOutput: True False
    explanation: '`or` is happy with one document. `and` needs both sides, and this traveller has no ticket.'

  - id: lift-buttons
    kind: exercise
    title: Fix the lift
    body: |
      A hotel has floors 1 to 20, but no floor 13. This lift cheerfully
      sets off for any number at all. Fix the condition so that only real
      floors are accepted.

      For `7`, print `Going to 7`. For `13`, `0` or `21`, print
      `No such floor`.
    starterCode: |
      floor = int(input("Floor: "))
      if 1 <= floor <= 20 or floor != 13:
          print("Going to", floor)
      else:
          print("No such floor")
    solution: |
      floor = int(input("Floor: "))
      if 1 <= floor <= 20 and floor != 13:
          print("Going to", floor)
      else:
          print("No such floor")
    incorrectSolutions:
      - |
        floor = int(input())
        if floor != 13:
            print("Going to", floor)
        else:
            print("No such floor")
    expectedConcepts:
      anyOf: [syntax:boolean-operator]
      message: That works. Can you join the checks into one condition with `and`?
    tests:
      - { stdin: '7', expectedStdout: Going to 7 }
      - { stdin: '13', expectedStdout: No such floor }
      - { stdin: '21', expectedStdout: No such floor }
      - { stdin: '20', expectedStdout: Going to 20, hidden: true }
      - { stdin: '1', expectedStdout: Going to 1, hidden: true }
      - { stdin: '0', expectedStdout: No such floor, hidden: true }
    hints:
      - Try 99 in your head. It fails the first test, but it passes the second.
      - A real floor has to pass both tests, and `and` is the word that demands both.
      - Line 2 becomes `if 1 <= floor <= 20 and ...:`.

cards:
  - id: when-and
    stepId: both-must-hold
    front: When is the condition `a and b` true?
    back: Only when both `a` and `b` are true.
  - id: or-with-both
    stepId: either-and-opposite
    front: What is `True or True`?
    back: '`True`. `or` needs at least one true side, and two are fine.'
  - id: not-flips
    stepId: either-and-opposite
    front: How do you write an `if` line whose block runs when `is_open` is `False`?
    back: '`if not is_open:`'
  - id: lone-value
    stepId: complete-both-sides
    front: What is wrong with the condition `size == "S" or "M"`?
    back: The lone `"M"` always counts as true. Write `size == "S" or size == "M"`.
