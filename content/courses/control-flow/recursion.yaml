id: recursion
title: Recursion
xp: 10
introducedConcepts:
  - syntax:recursion
steps:
  - id: ask-the-person-in-front
    kind: text
    title: Ask the person in front
    body: |
      You are in a long queue. What number are you? Ask the person in front for
      their number, and add one. They don't know either, so they do the same.
      At last someone says "I'm first!", and the answers travel back.

      That is **recursion**: solving a problem by solving a smaller copy of it.
      In Python, it means a function that calls itself. It needs:

      - a **base case**, simple enough to answer directly
      - a call that moves closer to the base case

  - id: lift-going-down
    kind: code
    title: A function that calls itself
    body: |
      To get down from floor 3, announce the floor and then get down from floor
      2. That is the same job, only smaller.

      Each call has its own local `floor`. The base case is floor 0, where the
      function makes no further call.

      ```diagram
      kind: stack
      caption: Each call waits for the one above it.
      ```
    code: |
      def lower_lift(floor):
          if floor == 0:
              print("Ground floor")
          else:
              print("Floor", floor)
              lower_lift(floor - 1)

      lower_lift(3)
    expectedOutput: |
      Floor 3
      Floor 2
      Floor 1
      Ground floor

  - id: fading-echo
    kind: exercise
    title: A fading echo
    body: |
      Complete `print_echo`. After printing the word, it should call itself
      with the word minus its **first** letter. The base case is already there:
      a `return` on its own simply ends the call.

      `print_echo("hey")` prints:

      ```output
      hey
      ey
      y
      ```
    starterCode: |
      def print_echo(word):
          if word == "":
              return
          print(word)
    solution: |
      def print_echo(word):
          if word == "":
              return
          print(word)
          print_echo(word[1:])
    incorrectSolutions:
      - |
        def print_echo(word):
            if word == "":
                return
            print(word)
            print(word[1:])
    expectedConcepts:
      anyOf: [syntax:recursion]
      message: That works. Can you make `print_echo` call itself?
    tests:
      - { testCode: 'print_echo("hey")', expectedStdout: "hey\ney\ny" }
      - { testCode: 'print_echo("hello")', expectedStdout: "hello\nello\nllo\nlo\no" }
      - { testCode: 'print_echo("a")', expectedStdout: a, hidden: true }
    hints:
      - The rest of the output is just the echo of a shorter word.
      - The slice `word[1:]` is everything except the first letter.
      - Add `print_echo(...)` as the last line, lined up with `print(word)`.

  - id: answers-travel-back
    kind: code
    title: The answers travel back
    body: |
      A shop stacks tins in a triangle. A stack of 3 rows is a row of 3 tins,
      plus a stack of 2 rows.

      Each call **waits** for the smaller one to finish. Then the answers come
      back, smallest first:

      ```diagram
      kind: stack
      ```

      > Tap **Try it**, then **Step**, and watch `rows`.
    code: |
      def count_tins(rows):
          if rows == 0:
              return 0
          above = count_tins(rows - 1)
          return rows + above

      print(count_tins(3))
    expectedOutput: |
      6

  - id: print-on-the-way-back
    kind: quiz
    format: order-lines
    title: Print on the way back
    body: The first call is for stair 3, yet the stairs should be counted upwards.
    code: |
      def climb_stairs(stair):
          if stair > 0:
              climb_stairs(stair - 1)
              print(stair)
      climb_stairs(3)
    expectedOutput: |
      1
      2
      3
    explanation: With the `print()` after the call, each call waits for the smaller one. Stair 1 finishes first.

  - id: no-way-to-stop
    kind: code
    title: With no base case
    body: |
      Take the base case away, and the calls never stop: 3, 2, 1, 0, -1 and on
      down. Every waiting call uses some memory, so Python gives up at about a
      thousand and stops with a `RecursionError`.

      For plain counting, a loop is usually simpler. Recursion comes into its
      own with things that contain smaller copies of themselves, like folders
      inside folders.
    code: |
      def count_tins(rows):
          above = count_tins(rows - 1)
          return rows + above

      print(count_tins(3))
    expectedOutput: ''
    expectedError: 'RecursionError: maximum recursion depth exceeded'

  - id: missed-base-case
    kind: quiz
    title: Which call goes wrong?
    body: This function has a base case, yet one of these calls ends in a `RecursionError`.
    code: |
      def count_pairs(shoes):
          if shoes == 0:
              return 0
          return 1 + count_pairs(shoes - 2)
    choices: ['`count_pairs(0)`', '`count_pairs(2)`', '`count_pairs(40)`', '`count_pairs(5)`']
    correctIndex: 3
    explanation: 5, 3, 1, -1 steps straight over zero. Having a base case is not enough, as every call must reach it. `if shoes < 2:` would be safe.
    choiceExplanations:
      - That is the base case itself, so it returns straight away.
      - One step takes it to 0, where it stops.
      - About twenty waiting calls are no trouble. Does it land on 0?
      - ''

  - id: folded-paper
    kind: exercise
    title: Folded paper, without a power
    body: |
      Every fold doubles the layers in a sheet of paper. You once worked this
      out with `**`, and this function uses recursion instead. With no folds,
      there is 1 layer, so `count_layers(3)` should return `8`.

      At the moment it ends in a `RecursionError`. Add what is missing, so that it
      works for 0 folds or more.
    starterCode: |
      def count_layers(folds):
          before = count_layers(folds - 1)
          return before * 2
    solution: |
      def count_layers(folds):
          if folds == 0:
              return 1
          before = count_layers(folds - 1)
          return before * 2
    incorrectSolutions:
      - |
        def count_layers(folds):
            if folds == 0:
                return 0
            return count_layers(folds - 1) * 2
      - |
        def count_layers(folds):
            if folds <= 1:
                return 2
            return count_layers(folds - 1) * 2
    expectedConcepts:
      anyOf: [syntax:recursion]
      noneOf: [syntax:power, builtin:pow]
      message: That works. Can you make `count_layers` call itself, without using a power?
    tests:
      - { testCode: 'print(count_layers(3))', expectedStdout: '8' }
      - { testCode: 'print(count_layers(0))', expectedStdout: '1' }
      - { testCode: 'print(count_layers(10))', expectedStdout: '1024', hidden: true }
    hints:
      - For which number of folds do you know the answer without any calculation?
      - The base case must come before the function calls itself.
      - Start the body with `if folds == 0:` and return the layers in an unfolded sheet.

cards:
  - id: recursive-function
    stepId: ask-the-person-in-front
    front: What is recursion?
    back: A function calling itself to solve a smaller version of the same problem.
  - id: base-case
    stepId: lift-going-down
    front: What is the base case of a recursive function?
    back: The case that it handles directly, without calling itself. It is what makes the calls stop.
  - id: recursion-error
    stepId: no-way-to-stop
    front: What is the usual cause of a `RecursionError`?
    back: A function keeps calling itself because its base case is missing or never reached.
