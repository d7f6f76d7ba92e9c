id: reading-tracebacks
title: Reading tracebacks
xp: 10
steps:
  - id: exceptions
    kind: text
    title: Out into the real world
    body: |
      Real programs meet mistyped numbers, missing files and empty lists.
      This course gets yours ready for them.

      When Python can't carry out a line, it **raises** an **exception**:
      it makes an object that describes the problem, and abandons what it
      was doing. `ValueError` and `KeyError` are classes of exception.

      If nothing deals with the exception, the program stops and prints a
      **traceback**. Before you learn to recover, let's get every clue out
      of that report.

  - id: deep-crash
    kind: code
    title: A crash deep inside
    body: |
      Nobody has reviewed the new bakery yet, so its list is empty.

      The exception is raised inside `get_average`. That function is
      abandoned, and so is `print_rating`, which called it, and finally so
      is the main program.

      ```diagram
      kind: stack
      code: |
        def get_average(stars):
            return sum(stars) / len(stars)
        def print_rating(stars):
            print(get_average(stars))
        print_rating([])
      expectedError: 'ZeroDivisionError: division by zero'
      hasReturnValues: false
      ```

      > Tap Try it and run this to see the whole traceback. We'll take it apart next.
    code: |
      def get_average(stars):
          return sum(stars) / len(stars)

      def print_rating(stars):
          print(get_average(stars))

      print_rating([4, 5])
      print_rating([])
    expectedOutput: |
      4.5
    expectedError: 'ZeroDivisionError: division by zero'

  - id: bottom-up
    kind: text
    title: Read it from the bottom
    body: |
      Here is that traceback, slightly trimmed:

      ```output
      File "main.py", line 8, in <module>
        print_rating([])
      File "main.py", line 5, in print_rating
        print(get_average(stars))
      File "main.py", line 2, in get_average
        return sum(stars) / len(stars)
      ZeroDivisionError: division by zero
      ```

      The last line says **what** happened, and the entry above it says
      **where**. Each entry further up is the call that led there.
      `<module>` means "outside any function".

      Keep climbing to learn **why**. Line 2 crashed, but the empty list
      came from line 8.

  - id: follow-the-trail
    kind: quiz
    title: Follow the trail
    body: |
      What does this traceback tell you?

      ```output
      File "main.py", line 9, in <module>
      File "main.py", line 6, in make_bill
      File "main.py", line 3, in get_price
      KeyError: 'latte'
      ```
    choices:
      - Three separate errors happened
      - '`make_bill` called `get_price`, which failed'
      - '`get_price` called `make_bill`, which failed'
    correctIndex: 1
    explanation: Calls are listed in the order they were made. The last one, `get_price`, looked for the key `'latte'` and didn't find it.
    choiceExplanations:
      - A program stops at its first unhandled exception. What do the three entries stand for?
      - ''
      - The most recent call is the one nearest the bottom.

  - id: fix-the-cause
    kind: exercise
    title: Fix the cause
    body: |
      This program reads how many tickets were sold in the morning and in
      the afternoon, and prints how many of the 100 are left. For `30` and
      `45`, it should print:

      ```output
      25 left
      ```

      Run it and read the traceback. The line that crashes is not the one
      at fault.
    starterCode: |
      def ask_count(prompt):
          return input(prompt)

      def count_left(sales):
          return 100 - sum(sales)

      early = ask_count("Morning: ")
      late = ask_count("Afternoon: ")
      print(count_left([early, late]), "left")
    solution: |
      def ask_count(prompt):
          return int(input(prompt))

      def count_left(sales):
          return 100 - sum(sales)

      early = ask_count("Morning: ")
      late = ask_count("Afternoon: ")
      print(count_left([early, late]), "left")
    incorrectSolutions:
      - |
        early = input("Morning: ")
        late = input("Afternoon: ")
        print(100 - int(early + late), "left")
    tests:
      - { stdin: "30\n45", expectedStdout: 25 left }
      - { stdin: "0\n8", expectedStdout: 92 left }
      - { stdin: "60\n40", expectedStdout: 0 left, hidden: true }
    hints:
      - The message says that `sum()` met a `str`. Where did the items in that list come from?
      - They came from `ask_count`, and `input()` always gives a string.
      - Line 2 becomes `return int(...)`.

  - id: name-that-exception
    kind: quiz
    title: Name that exception
    body: |
      It helps to know the common exceptions by name:

      - `TypeError`: the wrong kind of value altogether
      - `ValueError`: the right kind, but with unusable contents
      - `IndexError`: no such position
      - `KeyError`: no such key

      Which one does this raise?
    code: |
      ages = {"Ivy": ["six", "6"]}
      print(int(ages["Ivy"][0]))
    isOutputPrediction: true
    choices: [TypeError, IndexError, KeyError, ValueError]
    correctIndex: 3
    explanation: '`int()` accepts strings, so the type is fine. It just can''t make a number out of `"six"`.'
    choiceExplanations:
      - '`int("6")` works, so a string is a type that `int()` accepts.'
      - The list has two items, so index 0 exists.
      - '`"Ivy"` is in the dictionary, spelt exactly that way.'
      - ''

  - id: match-the-exceptions
    kind: quiz
    format: match-pairs
    title: Four ways to fail
    code: |
      row = ["bus", {"fare": 2}]
    pairs:
      - ['row[2]', IndexError]
      - ['row[1]["time"]', KeyError]
      - ['float(row[0])', ValueError]
      - ['row[0] + 1', TypeError]
    explanation: A missing position is an `IndexError`, and a missing key a `KeyError`. `float()` takes strings, just not this one, but no string can be added to an int.

  - id: two-tracebacks
    kind: exercise
    title: One crash at a time
    body: |
      `describe_route(route)` should name a bus and its last stop. For
      `{"bus": 7, "stops": ["Quay", "Zoo"]}` it should return
      `"7 to Zoo"`. A route has one stop or more.

      There are two bugs, but a traceback only ever shows the first. Run,
      fix, and run again.
    starterCode: |
      def get_last(stops):
          return stops[len(stops)]

      def describe_route(route):
          last = get_last(route["stop"])
          return f"{route['bus']} to {last}"
    solution: |
      def get_last(stops):
          return stops[-1]

      def describe_route(route):
          last = get_last(route["stops"])
          return f"{route['bus']} to {last}"
    incorrectSolutions:
      - |
        def describe_route(route):
            return f"{route['bus']} to {route['stops'][1]}"
    tests:
      - testCode: |
          print(describe_route({
              "bus": 7,
              "stops": ["Quay", "Zoo"],
          }))
        expectedStdout: 7 to Zoo
      - testCode: |
          print(describe_route({
              "bus": 42,
              "stops": ["Mill", "Park", "Docks"],
          }))
        expectedStdout: 42 to Docks
      - testCode: |
          print(describe_route({
              "bus": 1,
              "stops": ["Airport"],
          }))
        expectedStdout: 1 to Airport
        hidden: true
    hints:
      - A `KeyError` shows the key that wasn't found. Compare it with the keys in the task.
      - The second is an `IndexError`. A list of two stops has indexes 0 and 1 only.
      - Use `route["stops"]` on line 5, and `stops[-1]` on line 2.

cards:
  - id: where-it-was-raised
    stepId: bottom-up
    front: A traceback lists several calls. Which one is where the exception was raised?
    back: The last one, just above the error message. The entries above it are the calls that led there.
  - id: module-entry
    stepId: bottom-up
    front: In a traceback, what does `in <module>` mean?
    back: That line is at the top level of the file, outside any function.
  - id: value-or-type
    stepId: name-that-exception
    front: Why is `int("six")` a `ValueError` and not a `TypeError`?
    back: A string is a type that `int()` accepts. It is this string's contents that can't be used.
