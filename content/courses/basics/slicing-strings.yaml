id: slicing-strings
title: Slicing
xp: 10
introducedConcepts: [syntax:slice]
steps:
  - id: start-and-stop
    kind: code
    title: Cut out a piece
    body: |
      An index gets one character. A **slice** gets several. Write two
      indexes in the square brackets, with a colon between them: where to
      start, and where to stop.

      ```diagram
      kind: cells
      select: word[1:5]
      ```

      The slice stops just **before** the second index. So `[1:5]` takes
      characters 1, 2, 3 and 4. You get a new string, and the original
      stays whole.
    code: |
      word = "TEACHER"
      print(word[0:3])
      print(word[1:5])
    expectedOutput: |
      TEA
      EACH

  - id: predict-slice
    kind: quiz
    title: What does this print?
    code: |
      word = "planets"
      print(word[1:4])
    isOutputPrediction: true
    choices: ['plan', 'lane', 'lan', 'pla']
    correctIndex: 2
    explanation: It takes indexes 1, 2 and 3. As a quick check, stop minus start gives the length, and 4 - 1 is 3.
    choiceExplanations:
      - Those are the first four letters, but index 1 is not the first letter.
      - The start is right. Is the character at the stop index included?
      - ''
      - The length is right. Which letter is at index 1?

  - id: fix-month
    kind: exercise
    title: Find the month
    body: |
      This program reads a date written as year-month-day, always in the
      form `2031-08-25`. It should print both digits of the month, but its
      slice catches only one. Fix it, so that this date gives:

      ```output
      Month 08
      ```
    starterCode: |
      date = input("Date: ")
      print("Month", date[6:7])
    solution: |
      date = input("Date: ")
      print("Month", date[5:7])
    incorrectSolutions:
      - |
        date = input("Date: ")
        print("Month", date[5:6])
      - |
        date = input("Date: ")
        print("Month", date[6:8])
    expectedConcepts:
      anyOf: [syntax:slice]
      message: That works. Can you take both digits with one slice?
    tests:
      - { stdin: '2031-08-25', expectedStdout: Month 08 }
      - { stdin: '1999-12-31', expectedStdout: Month 12 }
      - { stdin: '2040-10-03', expectedStdout: Month 10, hidden: true }
    hints:
      - Number the characters from 0, and remember that the dashes count.
      - The year takes indexes 0 to 3, and the first dash is at 4.
      - The month is at indexes 5 and 6, so start at 5 and stop at 7.

  - id: open-ends
    kind: code
    title: Leave an end open
    body: |
      Leave out the start, and the slice begins at the beginning. Leave
      out the stop, and it runs to the end.

      Negative indexes work too. `[-3:]` starts three from the end, so it
      means "the last three characters".

      ```diagram
      kind: cells
      panels:
        - select: flight[:2]
        - select: file_name[-3:]
          indexes: negative
      ```
    code: |
      flight = "BA2490"
      print(flight[:2])
      print(flight[2:])

      file_name = "tickets.pdf"
      print(file_name[-3:])
    expectedOutput: |
      BA
      2490
      pdf

  - id: drop-the-unit
    kind: quiz
    format: fill-gaps
    title: Split off the unit
    body: Print a parcel's weight, then its unit.
    code: |
      weight = "120kg"
      print(weight[____])
      print(weight[____])
    answer: [':-2', '-2:']
    distractors: [':2', '2:', '-2']
    expectedOutput: |
      120
      kg
    explanation: '`[:-2]` is everything but the last two characters, and `[-2:]` is those two. Both work however many digits there are.'

  - id: slice-step
    kind: code
    title: Skip along, or go backwards
    body: |
      A slice can have a second colon and a third number, the **step**. It
      says how far to move each time, so a step of 2 takes every other
      character.

      ```diagram
      kind: cells
      select: digits[::2]
      ```

      A step of `-1` walks backwards. With the start and stop both left
      out, that reverses the whole string.
    code: |
      digits = "123456789"
      print(digits[::2])

      mood = "stressed"
      print(mood[::-1])
    expectedOutput: |
      13579
      desserts

  - id: mask-phone-number
    kind: exercise
    title: Hide the middle
    body: |
      A bank shows only part of your phone number. Print its first 2
      characters, then exactly three asterisks, then its last 4
      characters. Phone numbers vary in length. For `07700900461`, print:

      ```output
      07***0461
      ```
    starterCode: |
      phone = input("Phone: ")
    solution: |
      phone = input("Phone: ")
      print(f"{phone[:2]}***{phone[-4:]}")
    incorrectSolutions:
      - |
        phone = input("Phone: ")
        print(phone[:2] + "***" + phone[7:])
      - |
        phone = input("Phone: ")
        print(phone[:2] + "***" + phone[-4:-1])
    expectedConcepts:
      anyOf: [syntax:slice]
      message: That works. Can you take each end with a slice?
    tests:
      - { stdin: '07700900461', expectedStdout: '07***0461' }
      - { stdin: '2025550173', expectedStdout: '20***0173' }
      - { stdin: '441632960825', expectedStdout: '44***0825', hidden: true }
    hints:
      - Take one slice from each end, and join them with the asterisks in between.
      - '`phone[:2]` is the first piece. For the last piece, start at a negative index and leave the stop out.'
      - 'Finish this line: `print(phone[:2] + "***" + phone[...:])`.'

cards:
  - id: stop-excluded
    stepId: start-and-stop
    front: Which indexes does the slice `text[2:5]` take?
    back: 2, 3 and 4. A slice stops just before its second index.
  - id: first-three
    stepId: open-ends
    front: Which slice gives the first three characters of `text`?
    back: '`text[:3]`'
  - id: last-three
    stepId: open-ends
    front: Which slice gives the last three characters of `text`?
    back: '`text[-3:]`'
  - id: reverse
    stepId: slice-step
    front: What does `text[::-1]` give you?
    back: The string reversed. A step of `-1` walks through it backwards.
