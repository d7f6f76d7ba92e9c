id: and-or-not
items:
  - id: beach-or-cinema
    format: fill-gaps
    body: The beach needs both sun and warmth. A walk needs only one of them.
    code: |
      is_sunny = True
      is_warm = False
      beach = is_sunny ____ is_warm
      walk = is_sunny ____ is_warm
      print(beach, walk)
    answer: [and, or]
    distractors: [not, '+']
    expectedOutput: False True
    explanation: '`and` is true only when both sides are. `or` is true when at least one is.'

  - id: flip-then-decide
    format: order-lines
    body: Unlock the door, then check whether a member can get in.
    leadingCode: |
      is_member = True
    code: |
      is_locked = True
      is_locked = not is_locked
      ok = is_member and not is_locked
      print(ok)
    expectedOutput: 'True'
    explanation: '`not` flips a Boolean. Only once `is_locked` is false are both sides of the `and` true.'

  - id: always-the-weekend
    format: select-line
    body: Only Saturday and Sunday count as the weekend.
    code: |
      day = "Tue"
      if day == "Sat" or "Sun":
          print("Weekend")
      else:
          print("Weekday")
    expectedOutput: Weekday
    actualOutput: Weekend
    corrections:
      - { line: 2, code: 'if day == "Sat" or day == "Sun":' }
    explanation: Each side of `or` needs a whole comparison. On its own, `"Sun"` always counts as true.

  - id: quiet-carriage
    format: fill-gaps
    body: Allow a call only when there is a signal and this is not the quiet coach.
    code: |
      signal = True
      quiet = False
      if signal ____ ____ quiet:
          print("Call away")
    answer: [and, not]
    distractors: ['!', but, 'no']
    expectedOutput: Call away
    explanation: '`not` flips `quiet` to true, so both sides of the `and` are true.'
