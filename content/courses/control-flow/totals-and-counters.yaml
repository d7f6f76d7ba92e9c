id: totals-and-counters
title: Totals and counters
xp: 10
steps:
  - id: running-total
    kind: code
    title: Keep a running total
    body: |
      A till doesn't need to remember every price. It starts at zero and
      adds each item to one **running total**.

      Do the same in three moves: set the total to 0 before the loop, add
      to it inside, and print it afterwards. Because `input()` is inside
      this loop, it asks again on every pass.

      ```diagram
      kind: table
      loop: [price, total]
      highlightColumns: [2]
      ```
    code: |
      total = 0
      for item in range(3):
          price = int(input("Price: "))
          total += price
      print("Total:", total)
    stdin: "4\n12\n7"
    expectedOutput: |
      Price: 4
      Price: 12
      Price: 7
      Total: 23

  - id: forgetful-total
    kind: quiz
    format: order-lines
    title: Add up the walks
    body: Hana walks 1 km, then 2 km, then 3 km. Show her total after each walk, then say when she is done.
    code: |
      total = 0
      for distance in range(1, 4):
          total += distance
          print(total, "km")
      print("Done")
    expectedOutput: |
      1 km
      3 km
      6 km
      Done
    explanation: '`total = 0` goes before the loop, so it runs only once. Each pass adds a walk before it shows the total.'

  - id: timesheet
    kind: exercise
    title: Add up a timesheet
    body: |
      The program reads how many shifts a nurse worked. Next, read the
      hours of each shift as a whole number, with one `input()` per shift.
      Print just the total, once.

      For `3` shifts of `8`, `12` and `6` hours, print `26`. With no shifts,
      print `0`.
    starterCode: |
      shifts = int(input("Shifts: "))
    solution: |
      shifts = int(input("Shifts: "))
      total = 0
      for shift in range(shifts):
          total += int(input("Hours: "))
      print(total)
    incorrectSolutions:
      - |
        total = 0
        for shift in range(int(input())):
            total += int(input())
            print(total)
    tests:
      - { stdin: "3\n8\n12\n6", expectedStdout: '26' }
      - { stdin: "1\n9", expectedStdout: '9' }
      - { stdin: '0', expectedStdout: '0', hidden: true }
    hints:
      - Start a total before the loop, add inside it, and print after it.
      - '`range(shifts)` gives one pass per shift. Convert each answer with `int()`.'
      - The line inside the loop can be `total += int(input())`.

  - id: count-matches
    kind: code
    title: How many, not how much
    body: |
      A **counter** is a variable that goes up by 1 each time something
      happens. Put the `+= 1` under an `if`, and it counts only the cases
      you care about.

      Each digit here is one guest's rating of a hotel. How many guests
      gave it four stars or more?
    code: |
      happy_count = 0
      for stars in "5342514":
          if int(stars) >= 4:
              happy_count += 1
      print(happy_count)
    expectedOutput: |
      4

  - id: league-points
    kind: exercise
    title: Fix the league table
    body: |
      A season is written as letters: `W` for a win (3 points), `D` for a
      draw (1 point) and `L` for a loss (none).

      The program should print the number of wins, then the points, but it
      has **two** mistakes. For `WDLW`, print `2 7`.
    starterCode: |
      wins = 0
      points = 0
      for result in input("Season: "):
          if result == "W":
              wins = 1
              points += 3
          else:
              points += 1
      print(wins, points)
    solution: |
      wins = 0
      points = 0
      for result in input("Season: "):
          if result == "W":
              wins += 1
              points += 3
          elif result == "D":
              points += 1
      print(wins, points)
    incorrectSolutions:
      - |
        wins = 0
        points = 0
        for result in input():
            if result == "W":
                wins += 1
                points += 3
            else:
                points += 1
        print(wins, points)
    tests:
      - { stdin: WDLW, expectedStdout: 2 7 }
      - { stdin: LL, expectedStdout: 0 0 }
      - { stdin: DWWDW, expectedStdout: 3 11, hidden: true }
    hints:
      - Run it with `WWW`, then with `LL`. Each one exposes a different mistake.
      - A counter must build on its old value. And `else` catches losses as well as draws.
      - Use `wins += 1`, and replace `else:` with an `elif` that tests for `"D"`.

  - id: best-so-far
    kind: code
    title: The best so far
    body: |
      The same shape finds a record. Keep the best value seen so far in a
      variable, and replace it whenever a new value beats it.

      ```diagram
      kind: table
      loop: [metres, longest]
      highlightColumns: [2]
      ```

      > Starting at 0 suits distances, which are never negative. For winter
      > temperatures, start with the first reading instead.
    code: |
      longest = 0
      for throw in range(3):
          metres = int(input("Throw: "))
          if metres > longest:
              longest = metres
      print("Best:", longest)
    stdin: "41\n56\n48"
    expectedOutput: |
      Throw: 41
      Throw: 56
      Throw: 48
      Best: 56

  - id: cheapest-quote
    kind: quiz
    title: Spot the error
    body: Three plumbers quote 90, 70 and 85. Why does this say that the cheapest is `0`?
    code: |
      cheapest = 0
      for plumber in range(3):
          quote = int(input("Quote: "))
          if quote < cheapest:
              cheapest = quote
      print(cheapest)
    choices:
      - The `<` on line 4 should be `>`
      - No quote is below the starting value of `cheapest`
      - Line 5 should add each quote with `+=` instead of using `=`
      - The `print()` belongs inside the loop
    correctIndex: 1
    explanation: Nothing beats 0, so line 5 never runs. Read the first quote before the loop, and start `cheapest` at that.
    choiceExplanations:
      - That would find the dearest plumber.
      - ''
      - That would build a total, not a record. Does line 5 ever run?
      - Then it would print `0` three times.

  - id: coldest-night
    kind: exercise
    title: The coldest night
    body: |
      A gardener records the temperature on four nights. The program starts
      `lowest` at the first reading. Complete the loop so that the lowest of all
      four is printed.

      For `6`, `2`, `5` and `3`, it prints `2`. Readings can be negative.
    starterCode: |
      lowest = int(input("Night: "))
      for night in range(3):
          degrees = int(input("Night: "))
          # Update lowest here.

      print(lowest)
    solution: |
      lowest = int(input("Night: "))
      for night in range(3):
          degrees = int(input("Night: "))
          if degrees < lowest:
              lowest = degrees
      print(lowest)
    incorrectSolutions:
      - |
        lowest = int(input())
        for night in range(3):
            degrees = int(input())
            if degrees < lowest:
                degrees = lowest
        print(lowest)
    expectedConcepts:
      anyOf: [syntax:for, syntax:while, syntax:generator-expression, syntax:list-comprehension]
      message: That works. Can you read the other nights in a loop?
    tests:
      - { stdin: "6\n2\n5\n3", expectedStdout: '2' }
      - { stdin: "0\n-1\n4\n-7", expectedStdout: '-7' }
      - { stdin: "8\n11\n9\n12", expectedStdout: '8', hidden: true }
    hints:
      - The record changes only when tonight is colder than every night so far.
      - Compare `degrees` with `lowest`, inside the loop.
      - Under `if degrees < lowest:`, write `lowest = ...`.

cards:
  - id: where-to-start
    stepId: forgetful-total
    front: When a loop adds up numbers, where does `total = 0` go?
    back: Before the loop. Inside it, the total would be wiped on every pass.
  - id: counter
    stepId: count-matches
    front: How do you count how many passes of a loop meet a condition?
    back: Set `count = 0` before the loop, and put `count += 1` under an `if` inside it.
  - id: largest
    stepId: best-so-far
    front: How does a loop find the largest of many values?
    back: It keeps the largest so far in a variable, and replaces it whenever a bigger one comes along.
