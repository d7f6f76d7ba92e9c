id: division-and-remainders
title: Whole division and remainders
xp: 10
introducedConcepts: [syntax:floor-division, syntax:modulo]
steps:
  - id: how-many-fit
    kind: code
    title: How many fit?
    body: |
      A farmer has 27 eggs, and boxes that hold 6. Ordinary division says
      4.5 boxes, but she can't sell half a box.

      A double slash, `//`, divides and then rounds **down** to a whole
      number. It's called **floor division**, and it tells you how many
      full groups you can make.
    code: |
      eggs = 27
      print(eggs / 6)
      print(eggs // 6)
    expectedOutput: |
      4.5
      4

  - id: what-is-left
    kind: code
    title: What's left over?
    body: |
      Four boxes take 24 eggs, which leaves 3 for breakfast. The amount
      left over is the **remainder**, and the `%` operator finds it.

      ```diagram
      kind: table
      columns: []
      rows:
        - [Box 1, o o o o o o]
        - [Box 2, o o o o o o]
        - [Box 3, o o o o o o]
        - [Box 4, o o o o o o]
        - [Left over, o o o]
      highlightRows: [4]
      ```

      Programmers call this operator **modulo**. Despite the symbol, it
      has nothing to do with percentages.

      > Tap Try it and make it 30 eggs. A remainder of 0 means that they fit exactly.
    code: |
      eggs = 27
      print("Full boxes:", eggs // 6)
      print("Left over:", eggs % 6)
    expectedOutput: |
      Full boxes: 4
      Left over: 3

  - id: predict-deal
    kind: quiz
    format: match-pairs
    title: Deal the cards
    body: You share 19 or 20 cards between 5 players.
    pairs:
      - ['19 // 5', '3']
      - ['19 % 5', '4']
      - ['19 / 5', '3.8']
      - ['20 % 5', '0']
    explanation: With 19 cards, each player gets 3 and 4 are left over. With 20, nothing is left over.

  - id: five-a-side
    kind: exercise
    title: Pick the teams
    body: |
      The program reads how many players have turned up, and the size of
      a team. Print the number of full teams, and how many players are
      spare. For `23` and `5`, print:

      ```output
      Teams: 4
      Spare: 3
      ```
    starterCode: |
      players = int(input("Players: "))
      size = int(input("Team size: "))
    solution: |
      players = int(input("Players: "))
      size = int(input("Team size: "))
      print("Teams:", players // size)
      print("Spare:", players % size)
    incorrectSolutions:
      - |
        players = int(input("Players: "))
        size = int(input("Team size: "))
        print("Teams:", round(players / size))
        print("Spare:", players % size)
    expectedConcepts:
      anyOf: [syntax:modulo, builtin:divmod]
      message: That works. Can you find the spare players with `%`?
    tests:
      - { stdin: "23\n5", expectedStdout: "Teams: 4\nSpare: 3" }
      - { stdin: "22\n11", expectedStdout: "Teams: 2\nSpare: 0" }
      - { stdin: "6\n7", expectedStdout: "Teams: 0\nSpare: 6", hidden: true }
    hints:
      - One line asks "how many fit?" and the other asks "what's left over?"
      - Use `//` for the teams and `%` for the spare players.
      - 'The first new line is `print("Teams:", players // size)`.'

  - id: clock-arithmetic
    kind: code
    title: Round and round
    body: |
      Remainders are also perfect for things that go round in a circle.

      A night shift starts at 22:00 and lasts 9 hours, but there's no
      such time as 31:00. `% 24` takes away any full days, and always
      leaves an hour from 0 to 23.

      The brackets matter. Like `/`, both `//` and `%` go before `+` and `-`.
    code: |
      start = 22
      finish = (start + 9) % 24
      print("Finish at", finish)
    expectedOutput: |
      Finish at 7

  - id: ferry-arrival
    kind: exercise
    title: Fix the ferry timetable
    body: |
      This program reads the hour when a ferry leaves, and how many hours
      the crossing takes. It should print the hour of arrival, from 0 to
      23, but it has the night ferry docking at 32. For `21` and `11`,
      print:

      ```output
      Arrives at 8
      ```
    starterCode: |
      start = int(input("Leaves at: "))
      hours = int(input("Hours: "))
      arrival = start + hours % 24
      print("Arrives at", arrival)
    solution: |
      start = int(input("Leaves at: "))
      hours = int(input("Hours: "))
      arrival = (start + hours) % 24
      print("Arrives at", arrival)
    incorrectSolutions:
      - |
        start = int(input("Leaves at: "))
        hours = int(input("Hours: "))
        print("Arrives at", start + hours - 24)
    expectedConcepts:
      anyOf: [syntax:modulo, builtin:divmod]
      message: That works. Can you wrap the hour round with `%`?
    tests:
      - { stdin: "21\n11", expectedStdout: Arrives at 8 }
      - { stdin: "9\n4", expectedStdout: Arrives at 13 }
      - { stdin: "18\n30", expectedStdout: Arrives at 0, hidden: true }
    hints:
      - '`%` is a kind of division, so Python does it before the addition.'
      - You want the remainder of the whole sum. Round brackets make a sum go first.
      - 'Line 3 should look like `arrival = (... + ...) % 24`.'

  - id: odd-or-even
    kind: quiz
    format: fill-gaps
    title: Odd or even?
    body: A postman sorts letters by the side of the street. Print `0` for an even house number and `1` for an odd one.
    code: |
      print(14 ____ 2)
      print(27 % ____)
    answer: ['%', '2']
    distractors: [//, /, '1']
    expectedOutput: |
      0
      1
    explanation: Dividing by 2 leaves a remainder of 0 for every even number, and 1 for every odd one.

  - id: song-length
    kind: exercise
    title: Minutes and seconds
    body: |
      Ask for the length of a song as a whole number of seconds. Print it
      as full minutes, and the seconds that remain. For `215`, print:

      ```output
      3 min 35 sec
      ```
    starterCode: ''
    solution: |
      length = int(input("Seconds: "))
      minutes = length // 60
      seconds = length % 60
      print(minutes, "min", seconds, "sec")
    incorrectSolutions:
      - |
        length = int(input("Seconds: "))
        print(length / 60, "min", length % 60, "sec")
      - |
        length = int(input("Seconds: "))
        print(length % 60, "min", length // 60, "sec")
    expectedConcepts:
      anyOf: [syntax:modulo, builtin:divmod]
      message: That works. Can you find the remaining seconds with `%`?
    tests:
      - { stdin: '215', expectedStdout: 3 min 35 sec }
      - { stdin: '240', expectedStdout: 4 min 0 sec }
      - { stdin: '59', expectedStdout: 0 min 59 sec, hidden: true }
    hints:
      - Think of a minute as a box that holds 60 seconds.
      - Convert the answer with `int`. Then `// 60` gives the minutes and `% 60` gives the seconds.
      - 'Keep each result in a variable, and finish with `print(minutes, "min", seconds, "sec")`.'

cards:
  - id: floor-division
    stepId: how-many-fit
    front: What is `7 // 2`?
    back: '`3`. Floor division divides, then rounds down to a whole number.'
  - id: modulo
    stepId: what-is-left
    front: What does the `%` operator do between two numbers?
    back: It gives the remainder after dividing. `17 % 5` is `2`.
  - id: even-number
    stepId: odd-or-even
    front: If `number` is even, what is `number % 2`?
    back: '`0`. For an odd number it is `1`.'
