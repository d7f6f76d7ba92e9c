id: break-and-continue
title: break and continue
xp: 10
introducedConcepts: [syntax:break, syntax:continue]
steps:
  - id: stop-looking
    kind: code
    title: Found it? Stop looking
    body: |
      Once you find your keys, you don't search the remaining drawers.

      `break` ends a loop on the spot. Python skips the rest of the block
      and any passes still to come, then carries on below the loop. This
      one could check nine drawers, but it needs only three.

      ```diagram
      kind: flow
      ```
    code: |
      for drawer in range(1, 10):
          if drawer == 3:
              print("Found them!")
              break
          print("Not in drawer", drawer)
      print("Off we go")
    expectedOutput: |
      Not in drawer 1
      Not in drawer 2
      Found them!
      Off we go

  - id: up-to-the-dot
    kind: quiz
    title: What does this print?
    code: |
      name = ""
      for character in "cv.old.pdf":
          if character == ".":
              break
          name += character
      print(name)
    isOutputPrediction: true
    choices: ['cv.', 'cv', 'cv.old', 'cvoldpdf']
    correctIndex: 1
    explanation: At the first dot, `break` leaves the loop before line 5 can add it. The `print()` is outside the loop, so it still runs.
    choiceExplanations:
      - On the pass with the dot, does Python ever reach line 5?
      - ''
      - The loop meets the characters from left to right. Which dot comes first?
      - '`break` does more than skip one character.'

  - id: while-true
    kind: code
    title: An exit in the middle
    body: |
      `while True:` starts a loop whose condition can never be false. That
      sounds like a mistake, but with a `break` inside, it lets you put the
      exit exactly where you need it.

      Ask, check whether to stop, and then use the answer. You need only
      one `input()` line this way.
    code: |
      while True:
          song = input("Song: ")
          if song == "stop":
              break
          print("Queued", song)
    stdin: "Jolene\nstop"
    expectedOutput: |
      Song: Jolene
      Queued Jolene
      Song: stop

  - id: last-stop
    kind: quiz
    format: order-lines
    title: Get off at your stop
    body: Announce each stop, up to and including stop 2. Then get off the bus.
    code: |
      for stop in range(1, 9):
          print("Stop", stop)
          if stop == 2:
              break
      print("Home")
    expectedOutput: |
      Stop 1
      Stop 2
      Home
    explanation: '`break` skips the rest of the block, so stop 2 has to be announced first. Python then carries on below the loop.'

  - id: load-the-trolley
    kind: exercise
    title: Load the trolley
    body: |
      A trolley carries **up to and including** 100 kg. The program reads
      one box's weight after another. Stop the loop at the first box that
      would take the load over 100, and leave that box off.

      For `40`, `50` and `30`, it prints `Loaded 90`.
    starterCode: |
      load = 0
      while True:
          box = int(input("Box: "))
          # Stop if box does not fit.

          load += box
      print("Loaded", load)
    solution: |
      load = 0
      while True:
          box = int(input("Box: "))
          if load + box > 100:
              break
          load += box
      print("Loaded", load)
    incorrectSolutions:
      - |
        load = 0
        while True:
            box = int(input())
            if load + box >= 100:
                break
            load += box
        print("Loaded", load)
    expectedConcepts:
      anyOf: [syntax:break]
      message: That works. Can you leave the loop with `break`?
    tests:
      - { stdin: "40\n50\n30", expectedStdout: Loaded 90 }
      - { stdin: "60\n40\n1", expectedStdout: Loaded 100 }
      - { stdin: '101', expectedStdout: Loaded 0, hidden: true }
    hints:
      - Before adding the box, work out what the load would become.
      - Compare `load + box` with 100, and use `break` when it is too much.
      - Write `if load + box > 100:` in place of the comment, with one word indented under it.

  - id: skip-one
    kind: code
    title: Skip one, keep going
    body: |
      `continue` is gentler than `break`. It abandons only the **current**
      pass: Python jumps back to the top of the loop and starts the next
      one.

      Some airlines have no row 13, but the plane doesn't end there.

      ```diagram
      kind: flow
      ```

      > Think of a playlist. `continue` is the skip button, and `break`
      > is the stop button.
    code: |
      for row in range(11, 16):
          if row == 13:
              continue
          print("Row", row)
    expectedOutput: |
      Row 11
      Row 12
      Row 14
      Row 15

  - id: skip-then-stop
    kind: quiz
    title: What does this print?
    body: This loop uses both `continue` and `break`.
    code: |
      for day in range(1, 6):
          if day == 2:
              continue
          if day == 4:
              break
          print(day)
    isOutputPrediction: true
    choices: ['1', "1\n3\n5", "1\n2\n3", "1\n3"]
    correctIndex: 3
    explanation: Day 2 is skipped and day 3 is printed. Day 4 ends the loop, so day 5 never comes.
    choiceExplanations:
      - '`continue` ends one pass, not the whole loop.'
      - Are there any more passes after a `break`?
      - '`continue` doesn''t mean "carry on down the block". Where does it jump to?'
      - ''

  - id: rain-gauge
    kind: exercise
    title: Fix the rain gauge
    body: |
      A gauge sends four rainfall readings. A negative one is a glitch and
      should be ignored, but this program loses every reading after a
      glitch as well. Make it add up all the good readings.

      For `3`, `-1`, `5` and `2`, print `10 mm`.
    starterCode: |
      total = 0
      for reading in range(4):
          rain = int(input("Rain: "))
          if rain < 0:
              break
          total += rain
      print(total, "mm")
    solution: |
      total = 0
      for reading in range(4):
          rain = int(input("Rain: "))
          if rain < 0:
              continue
          total += rain
      print(total, "mm")
    incorrectSolutions:
      - |
        total = 0
        for reading in range(4):
            rain = int(input())
            total += rain
            if rain < 0:
                continue
        print(total, "mm")
    expectedConcepts:
      anyOf: [syntax:continue]
      message: That works. Can you skip each glitch with `continue`?
    tests:
      - { stdin: "3\n-1\n5\n2", expectedStdout: 10 mm }
      - { stdin: "1\n0\n2\n4", expectedStdout: 7 mm }
      - { stdin: "-9\n-1\n0\n6", expectedStdout: 6 mm, hidden: true }
    hints:
      - A glitch should cost one pass, not the rest of the loop.
      - '`break` leaves the loop for good. Another word jumps to the next pass.'
      - On line 5, replace `break` with `continue`.

cards:
  - id: break
    stepId: stop-looking
    front: What does `break` do?
    back: It ends the loop at once. Python carries on with the code below the loop.
  - id: continue
    stepId: skip-one
    front: What does `continue` do?
    back: It skips the rest of the current pass and goes on to the loop's next pass.
  - id: leave-while-true
    stepId: while-true
    front: What is the usual way to end a `while True:` loop?
    back: With a `break`, placed under an `if` inside the loop.
