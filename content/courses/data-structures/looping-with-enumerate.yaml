id: looping-with-enumerate
title: Looping with enumerate
xp: 10
introducedConcepts: [builtin:enumerate, syntax:loop-unpacking]
steps:
  - id: counting-by-hand
    kind: text
    title: Which one is this?
    body: |
      A `for` loop gives you each item, but it doesn't say where in the
      list you are. You could keep count yourself:

      ```python
      floors = ["Lobby", "Gym", "Pool"]
      index = 0
      for floor in floors:
          print(index, floor)
          index += 1
      ```

      ```output
      0 Lobby
      1 Gym
      2 Pool
      ```

      It works, but it takes two extra lines, and it's easy to forget the
      second. Python can do the counting for you.

  - id: meet-enumerate
    kind: code
    title: Let Python count
    body: |
      To enumerate things is to number them. Each time round the loop,
      `enumerate()` supplies **two** values: the index, then the item.

      So the loop has two variables, with a comma between them. The names
      are up to you. Programmers often shorten `index` to `i`.

      ```diagram
      kind: table
      loop: [i, floor]
      ```
    code: |
      floors = ["Lobby", "Gym", "Pool"]
      for i, floor in enumerate(floors):
          print(i, floor)
    expectedOutput: |
      0 Lobby
      1 Gym
      2 Pool

  - id: names-in-order
    kind: quiz
    title: Do the names matter?
    body: Someone has written the loop variables the other way round. What is printed?
    code: |
      pets = ["cat", "dog"]
      for pet, i in enumerate(pets):
          print(pet)
    isOutputPrediction: true
    choices: ["cat\ndog", "0\n1", "1\n2", 'TypeError']
    correctIndex: 1
    explanation: The first variable always receives the index and the second the item, whatever you call them.
    choiceExplanations:
      - Python doesn't know what the word `pet` means. It fills the variables in order.
      - ''
      - Unless told otherwise, `enumerate()` counts the way indexes do.
      - Any two names are allowed here, so the loop runs without an error.

  - id: start-at-one
    kind: code
    title: Counting for people
    body: |
      No recipe begins with step 0. Add `start=1` and the count begins
      at 1 instead.

      Only the numbers change. The loop still begins with the first item
      and visits them all.
    code: |
      steps = ["Chop", "Fry", "Serve"]
      numbered = enumerate(steps, start=1)
      for n, step in numbered:
          print(f"Step {n}: {step}")
    expectedOutput: |
      Step 1: Chop
      Step 2: Fry
      Step 3: Serve

  - id: race-results
    kind: exercise
    title: Post the results
    body: |
      The list `names` holds runners in the order that they finished.
      Complete `print_results` so that it **prints** a numbered line for
      each. For `["Zola", "Finn"]`, print:

      ```output
      1. Zola
      2. Finn
      ```
    starterCode: |
      def print_results(names):
          # Print one line for each name
    solution: |
      def print_results(names):
          for n, name in enumerate(names, start=1):
              print(f"{n}. {name}")
    incorrectSolutions:
      - |
        def print_results(names):
            for n, name in enumerate(names):
                print(f"{n}. {name}")
    tests:
      - testCode: print_results(["Zola", "Finn"])
        expectedStdout: "1. Zola\n2. Finn"
      - testCode: print_results(["Hana"])
        expectedStdout: 1. Hana
      - testCode: print_results(["Sam", "Ola", "Sam"])
        expectedStdout: "1. Sam\n2. Ola\n3. Sam"
        hidden: true
    expectedConcepts:
      anyOf: [builtin:enumerate]
      message: That works. Can you let `enumerate()` do the counting?
    hints:
      - You need a number and a name each time round, and the numbers begin at 1.
      - Loop with `for n, name in enumerate(names, start=1):`.
      - Inside the loop, write `print(f"{n}. {...}")`.

  - id: update-by-index
    kind: code
    title: Changing items as you go
    body: |
      The index has another use. Assigning to the loop variable changes
      only that variable, and the list stays as it was. To replace an item
      in the list, assign to its index.

      > Leave out `start=1` here. You need the real index.
    code: |
      ages = [7, 34]
      for age in ages:
          age = age + 1
      print(ages)

      for i, age in enumerate(ages):
          ages[i] = age + 1
      print(ages)
    expectedOutput: |
      [7, 34]
      [8, 35]

  - id: capitalise-names
    kind: quiz
    format: fill-gaps
    title: Change the list itself
    body: Give each town in the list its capital letter.
    code: |
      towns = ["cork", "pune"]
      for i, town in enumerate(____):
          ____ = ____.title()
      print(towns)
    answer: [towns, 'towns[i]', town]
    distractors: ['towns[town]', i]
    expectedOutput: "['Cork', 'Pune']"
    explanation: Only assigning to `towns[i]` replaces an item. Assigning to `town` would change the loop variable and leave the list as it was.

  - id: cap-marks
    kind: exercise
    title: Nobody gets 104%
    body: |
      Bonus questions have pushed some exam marks past 100. `cap_marks`
      should change the list in place, so that every mark above 100
      becomes 100. It doesn't need to return anything.

      `[88, 104, 97]` should become `[88, 100, 97]`, but at the moment
      nothing changes. Fix it.
    starterCode: |
      def cap_marks(marks):
          for mark in marks:
              if mark > 100:
                  mark = 100
    solution: |
      def cap_marks(marks):
          for i, mark in enumerate(marks):
              if mark > 100:
                  marks[i] = 100
    incorrectSolutions:
      - |
        def cap_marks(marks):
            for i, mark in enumerate(marks, start=1):
                if mark > 100:
                    marks[i] = 100
    tests:
      - testCode: |
          marks = [88, 104, 97]
          cap_marks(marks)
          print(marks)
        expectedStdout: '[88, 100, 97]'
      - testCode: |
          marks = [100, 99]
          cap_marks(marks)
          print(marks)
        expectedStdout: '[100, 99]'
      - testCode: |
          marks = [101, 0, 120]
          cap_marks(marks)
          print(marks)
        expectedStdout: '[100, 0, 100]'
        hidden: true
    expectedConcepts:
      anyOf: [builtin:enumerate]
      message: That works. Can you get each index from `enumerate()` too?
    hints:
      - '`mark = 100` changes only the loop variable. To change the list, you need the index.'
      - Get both with `for i, mark in enumerate(marks):`.
      - The last line becomes `marks[...] = 100`.

cards:
  - id: two-values
    stepId: meet-enumerate
    front: In `for a, b in enumerate(names):`, what do `a` and `b` receive?
    back: '`a` receives the index and `b` the item.'
  - id: count-from-one
    stepId: start-at-one
    front: How do you make `enumerate()` count from 1?
    back: '`enumerate(names, start=1)`'
  - id: loop-variable
    stepId: update-by-index
    front: Inside `for age in ages:`, does `age = 0` change the list?
    back: No, only the variable. To replace an item, assign to its index, as in `ages[i] = 0`.
