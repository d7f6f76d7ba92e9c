id: exact-roll-to-finish
title: An exact roll to finish
track: everyday
topic: Games
difficulty: easy
lessonIds: [if-statements, while-loops]
body: |
  Write a program for a board game. You start on square 0, and must land
  exactly on square 12. Read one dice roll on each line until you do.

  If a roll takes you past 12, you bounce back by the spare steps. If a
  move ends on square 9, even after a bounce, you slide down to 2.

  Print your square after each move, then the number of rolls. For `6`,
  `5`, `3`, `2`:

  ```output
  6
  11
  10
  12
  Rolls: 4
  ```
starterCode: ''
solution: |
  square = 0
  rolls = 0
  while square != 12:
      square += int(input("Roll: "))
      rolls += 1
      if square > 12:
          square = 12 - (square - 12)
      if square == 9:
          square = 2
      print(square)
  print("Rolls:", rolls)
incorrectSolutions:
  - |
    square = 0
    rolls = 0
    while square != 12:
        square += int(input("Roll: "))
        rolls += 1
        if square > 12:
            square = 12 - (square - 12)
        elif square == 9:
            square = 2
        print(square)
    print("Rolls:", rolls)
tests:
  - stdin: |
      6
      5
      3
      2
    expectedStdout: |
      6
      11
      10
      12
      Rolls: 4
  - stdin: |
      6
      6
    expectedStdout: |
      6
      12
      Rolls: 2
  - stdin: |
      4
      5
      4
      6
    expectedStdout: |
      4
      2
      6
      12
      Rolls: 4
  - stdin: |
      5
      5
      5
      5
      5
    expectedStdout: |
      5
      10
      2
      7
      12
      Rolls: 5
    hidden: true
  - stdin: |
      1
      6
      6
      1
    expectedStdout: |
      1
      7
      11
      12
      Rolls: 4
    hidden: true
hints:
  - Keep your square and the number of rolls in two variables, and repeat until the square is 12.
  - Inside a `while` loop, use one `if` for the bounce and a separate `if` for the slide.
  - When `square > 12`, the new square is `12 - (square - 12)`.
discussion:
  approach: 'Apply the rules in the order in which they happen: move, bounce, slide. An `elif` would be a bug here, because one roll can cause both a bounce and a slide.'
  cost: The loop runs once for each roll.
  alternative: |
    After any move, you are as far below 12 as the roll left you from it.
    A dictionary can hold as many slides as you like.

    ```python
    SLIDES = {9: 2}
    square = rolls = 0
    while square != 12:
        square += int(input())
        square = 12 - abs(12 - square)
        square = SLIDES.get(square, square)
        rolls += 1
        print(square)
    print("Rolls:", rolls)
    ```
