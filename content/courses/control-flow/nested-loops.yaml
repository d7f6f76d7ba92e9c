id: nested-loops
title: Nested loops
xp: 10
steps:
  - id: every-seat
    kind: code
    title: A loop inside a loop
    body: |
      To label a theatre's seats, you go through every row, and within each
      row you go through every seat.

      A loop inside another loop is called a **nested loop**. For each
      single pass of the **outer** loop, the **inner** loop runs from start
      to finish.

      ```diagram
      kind: table
      loop: [row, seat, output]
      line: 2
      highlightRows: [0, 1, 2]
      caption: The highlighted passes all belong to row A.
      ```

      > It works like a clock. The minutes go all the way round before the
      > hour moves on by one.
    code: |
      for row in "AB":
          for seat in range(1, 4):
              print(f"{row}{seat}")
    expectedOutput: |
      A1
      A2
      A3
      B1
      B2
      B3

  - id: count-the-doses
    kind: quiz
    title: How many lines are printed?
    code: |
      for day in range(5):
          for meal in range(3):
              print("Feed the cat")
    choices: ['3', '8', '15', '24']
    correctIndex: 2
    explanation: Each of the 5 days has 3 meals, so the innermost line runs 5 times 3 times.
    choiceExplanations:
      - That covers one day. The inner loop starts afresh on the next.
      - You would add them if one loop came after the other. This one is inside.
      - ''
      - '`range(5)` starts at 0 but stops before 5, so it gives five numbers, not six.'

  - id: stock-codes
    kind: exercise
    title: Every size in every colour
    body: |
      A T-shirt stall needs a code for each combination. The program reads
      some size letters and some colour letters. Print every colour for
      the first size, then for the next size, and so on. For `SM` and `RG`:

      ```output
      SR
      SG
      MR
      MG
      ```
    starterCode: |
      sizes = input("Sizes: ")
      colours = input("Colours: ")
    solution: |
      sizes = input("Sizes: ")
      colours = input("Colours: ")
      for size in sizes:
          for colour in colours:
              print(size + colour)
    incorrectSolutions:
      - |
        sizes = input()
        for colour in input():
            for size in sizes:
                print(size + colour)
    expectedConcepts:
      anyOf: [syntax:for]
      noneOf: [library:itertools.product]
      message: That works. Can you do it with one `for` loop inside another?
    tests:
      - { stdin: "SM\nRG", expectedStdout: "SR\nSG\nMR\nMG" }
      - { stdin: "L\nRGB", expectedStdout: "LR\nLG\nLB" }
      - { stdin: "SML\nWB", expectedStdout: "SW\nSB\nMW\nMB\nLW\nLB", hidden: true }
    hints:
      - The part that changes more slowly belongs to the outer loop.
      - Loop over `sizes`, and inside that loop over `colours`.
      - The innermost line, eight spaces in, is `print(size + colour)`.

  - id: rows-and-columns
    kind: code
    title: Rows and columns
    body: |
      Nested loops can draw a table. Each pass of the outer loop makes one
      line: it starts with an empty string, lets the inner loop fill it,
      and prints it. `:4` pads each number to four characters.

      The `print()` lines up with the inner `for`, so it runs **after** that
      loop, once per row.
    code: |
      for row in range(1, 4):
          line = ""
          for column in range(1, 5):
              line += f"{row * column:4}"
          print(line)
    expectedOutput: |2
         1   2   3   4
         2   4   6   8
         3   6   9  12

  - id: seating-plan
    kind: exercise
    title: Fix the seating plan
    body: |
      This should draw each row with its seats numbered from 1, but the rows
      keep getting longer. Fix it. For `2` rows of `4` seats:

      ```output
      1234
      1234
      ```
    starterCode: |
      rows = int(input("Rows: "))
      seats = int(input("Seats: "))
      line = ""
      for row in range(rows):
          for seat in range(seats):
              line += str(seat + 1)
          print(line)
    solution: |
      rows = int(input("Rows: "))
      seats = int(input("Seats: "))
      for row in range(rows):
          line = ""
          for seat in range(seats):
              line += str(seat + 1)
          print(line)
    incorrectSolutions:
      - |
        rows = int(input())
        seats = int(input())
        for row in range(rows):
            for seat in range(seats):
                line = ""
                line += str(seat + 1)
            print(line)
    tests:
      - { stdin: "2\n4", expectedStdout: "1234\n1234" }
      - { stdin: "3\n2", expectedStdout: "12\n12\n12" }
      - { stdin: "1\n5", expectedStdout: '12345', hidden: true }
    hints:
      - When the second row begins, what is already in `line`?
      - '`line` must be emptied once for every row.'
      - Move `line = ""` between the two `for` lines, four spaces in.

  - id: break-one-level
    kind: code
    title: break leaves one loop
    body: |
      In nested loops, `break` and `continue` affect only the **innermost**
      loop that contains them.

      A cleaner has three rooms on each floor, but always gives up after
      room 1. The `break` ends that floor's rooms, and the outer loop still
      moves on to the next floor.
    code: |
      for floor in range(1, 3):
          print("Floor", floor)
          for room in range(1, 4):
              if room == 2:
                  break
              print("- room", room)
    expectedOutput: |
      Floor 1
      - room 1
      Floor 2
      - room 1

  - id: fixtures
    kind: quiz
    format: select-line
    title: Find the missing matches
    body: Each of three teams should host both of the others. No team plays itself.
    code: |
      for home in "ABC":
          line = ""
          for away in "ABC":
              if home == away:
                  break
              line += away
          print(home, "hosts", line)
    expectedOutput: |
      A hosts BC
      B hosts AC
      C hosts AB
    actualOutput: |
      A hosts 
      B hosts A
      C hosts AB
    corrections:
      - { line: 5, code: '            continue' }
    explanation: '`break` ends the inner loop, so the later opponents are lost. `continue` skips only the one pairing.'

cards:
  - id: inner-passes
    stepId: count-the-doses
    front: A loop of 4 passes contains a loop of 3 passes. How many times does the inner block run?
    back: 12 times. The inner loop runs in full on every pass of the outer one.
  - id: nested-break
    stepId: break-one-level
    front: Which loop does `break` end when loops are nested?
    back: Only the innermost loop that contains it.
  - id: once-per-row
    stepId: rows-and-columns
    front: In nested loops, how do you indent a line so that it runs each time the inner loop has finished?
    back: Put it below the inner loop, lined up with the inner `for`.
