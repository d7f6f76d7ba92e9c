id: for-and-range
title: for and range
xp: 10
introducedConcepts: [syntax:for, builtin:range]
steps:
  - id: say-it-three-times
    kind: code
    title: Write it once, run it often
    body: |
      Computers never get bored, so hand them the repetitive jobs. A
      **loop** runs a block of code again and again, and each run through
      the block is called a **pass**, or an **iteration**.

      This `for` loop makes three passes, because of `range(3)`. As with
      `if`, the line ends in a colon and the block is indented. The last
      line is outside the block, so it runs once.

      `cheer` is just a variable name, and any name will do. You will see what
      it holds shortly.
    code: |
      for cheer in range(3):
          print("Hip hip, hooray!")
      print("Happy birthday, Nia")
    expectedOutput: |
      Hip hip, hooray!
      Hip hip, hooray!
      Hip hip, hooray!
      Happy birthday, Nia

  - id: clock-tower
    kind: exercise
    title: Strike the hour
    body: |
      A clock tower strikes once at one o'clock, twice at two, and so on. Read
      the hour and print `Bong` that many times, each on its own line. For `2`:

      ```output
      Bong
      Bong
      ```
    starterCode: |
      hour = int(input("Hour: "))
    solution: |
      hour = int(input("Hour: "))
      for strike in range(hour):
          print("Bong")
    incorrectSolutions:
      - |
        hour = int(input())
        for strike in range(2):
            print("Bong")
    expectedConcepts:
      anyOf: [syntax:for]
      message: That works. Can you do it with a `for` loop?
    tests:
      - { stdin: '2', expectedStdout: "Bong\nBong" }
      - { stdin: '5', expectedStdout: "Bong\nBong\nBong\nBong\nBong" }
      - { stdin: '1', expectedStdout: Bong, hidden: true }
    hints:
      - You need only one `print()`, in a loop that makes the right number of passes.
      - '`range()` accepts a variable too, as in `range(hour)`.'
      - Write `for strike in range(hour):` and indent the `print()` under it.

  - id: loop-variable
    kind: code
    title: The loop counts for you
    body: |
      `range(3)` produces three whole numbers: 0, 1 and 2. It starts from
      zero, like the indexes of a string, and stops **before** 3.

      The name after `for` is the **loop variable**, and you choose it.
      At the start of each pass, Python stores the next number in it for
      your block to use.

      ```diagram
      kind: table
      loop: [floor, output]
      ```

      > Tap **Try it**, then **Step**, and watch `floor` change.
    code: |
      for floor in range(3):
          print("Floor", floor)
    expectedOutput: |
      Floor 0
      Floor 1
      Floor 2

  - id: start-stop-step
    kind: text
    title: Start, stop and step
    body: |
      Give `range()` two numbers to choose the **start** as well as the
      **stop**. A third number is the **step**: how much to add each time.
      A negative step counts down.

      - `range(1, 4)` gives 1, 2, 3
      - `range(0, 60, 15)` gives 0, 15, 30, 45
      - `range(3, 0, -1)` gives 3, 2, 1

      Whichever way you count, the start is included and the stop is left
      out, just as in a slice.

  - id: which-rooms
    kind: quiz
    title: What does this print?
    code: |
      for room in range(2, 5):
          print(room)
    isOutputPrediction: true
    choices: ["2\n3\n4\n5", "2\n3\n4", "3\n4\n5", "2\n5"]
    correctIndex: 1
    explanation: The range starts at 2 and stops before 5. To include room 5, you would write `range(2, 6)`.
    choiceExplanations:
      - Is the stop value ever part of a range?
      - ''
      - One end of a range is left out, but not that one.
      - Those two numbers mark where to start and stop. The range counts from one towards the other.

  - id: savings-plan
    kind: exercise
    title: A savings plan
    body: |
      Jorge puts 15 in a jar every week. Read the number of weeks, then
      print each week's number and how much is in the jar by then. For `3`:

      ```output
      1 15
      2 30
      3 45
      ```
    starterCode: |
      weeks = int(input("Weeks: "))
    solution: |
      weeks = int(input("Weeks: "))
      for week in range(1, weeks + 1):
          print(week, week * 15)
    incorrectSolutions:
      - |
        for week in range(1, int(input())):
            print(week, week * 15)
    expectedConcepts:
      anyOf: [syntax:for]
      message: That works. Can you do it with a `for` loop?
    tests:
      - { stdin: '3', expectedStdout: "1 15\n2 30\n3 45" }
      - { stdin: '1', expectedStdout: 1 15 }
      - { stdin: '5', expectedStdout: "1 15\n2 30\n3 45\n4 60\n5 75", hidden: true }
    hints:
      - Count the weeks from 1. The jar holds the week's number times 15.
      - A range stops one short, so its stop must be `weeks + 1`.
      - Write `for week in range(1, weeks + 1):` with `print(week, ...)` indented under it.

  - id: every-twenty-minutes
    kind: quiz
    format: fill-gaps
    title: Every twenty minutes
    body: Trams leave at 10, 30 and 50 minutes past the hour.
    code: |
      times = range(10, ____, ____)
      for minute in times:
          print(f"08:{minute}")
    answer: ['60', '20']
    distractors: ['50', '30', '3']
    expectedOutput: |
      08:10
      08:30
      08:50
    explanation: The stop is left out, so it has to be beyond 50. The step is the gap between trams, not how many there are.

  - id: countdown
    kind: exercise
    title: Fix the countdown
    body: |
      The race starter should count down from the number you type to 1,
      and then say `Go!` once. At the moment it gives the runners no
      warning at all. For `3`, print:

      ```output
      3
      2
      1
      Go!
      ```
    starterCode: |
      start = int(input("From: "))
      for second in range(start, 1):
          print(second)
      print("Go!")
    solution: |
      start = int(input("From: "))
      for second in range(start, 0, -1):
          print(second)
      print("Go!")
    incorrectSolutions:
      - |
        for second in range(int(input()), 1, -1):
            print(second)
        print("Go!")
    expectedConcepts:
      anyOf: [syntax:for]
      message: That works. Can you do it with a `for` loop?
    tests:
      - { stdin: '3', expectedStdout: "3\n2\n1\nGo!" }
      - { stdin: '5', expectedStdout: "5\n4\n3\n2\n1\nGo!" }
      - { stdin: '1', expectedStdout: "1\nGo!", hidden: true }
    hints:
      - A range counts upwards unless told otherwise. Going up from 3 to 1 gives no numbers, so the block never runs.
      - Add a negative step. Then remember that the stop is left out.
      - Use `range(start, ..., -1)`, with a stop that is one below the last number you want.

cards:
  - id: range-of-four
    stepId: loop-variable
    front: Which numbers does `range(4)` produce?
    back: 0, 1, 2 and 3. It starts at zero and stops before 4.
  - id: one-to-ten
    stepId: start-stop-step
    front: Which range counts from 1 to 10, including 10?
    back: '`range(1, 11)`. The stop is always left out.'
  - id: count-down
    stepId: start-stop-step
    front: How do you make `range()` count downwards?
    back: Give it a negative step. `range(3, 0, -1)` produces 3, 2, 1.
