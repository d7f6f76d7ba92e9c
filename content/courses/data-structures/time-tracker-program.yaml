id: time-tracker-program
title: 'Your program: time tracker'
xp: 20
steps:
  - id: examples-first
    kind: text
    title: Start with an example
    body: |
      You're about to write a whole program from an empty file: a time tracker
      for a freelancer.

      Don't start with code. Start by writing down what someone types, and
      what should come back.

      - `log logo 50` records 50 minutes on the logo.
      - `total` prints `Total: 50 min`.
      - `undo` prints `Removed logo 50`.

      Then ask the awkward questions. What should `undo` do when there is
      nothing left?

  - id: choose-the-data
    kind: quiz
    title: Choose the data
    body: |
      The tracker must total the minutes for each project, and undo any number
      of entries, latest first. What should it store?
    choices:
      - A dictionary of total minutes for each project
      - A list of `(project, minutes)`
      - A set of the entries
      - The grand total and the last entry
    correctIndex: 1
    explanation: The list is a stack for `undo`, and totals can be worked out from it at any time. Store the facts, and calculate the rest.
    choiceExplanations:
      - Totals are easy, but how would you know which entry came last?
      - ''
      - A set has no latest item, and it would lose a repeated entry.
      - That allows only one undo, and it forgets the projects.

  - id: steps-as-comments
    kind: code
    title: Sketch the steps
    body: |
      Next, write the steps as comments, and fill in just enough to run. Here
      is the outline of a different program, a shopping list, with a list
      standing in for the typing.

      It does little, but it **works**. From here you add one command, run it,
      and only then start the next.
    code: |
      items = []
      lines = ["add milk", "add eggs", "show"]
      for line in lines:
          # Split the line into words
          words = line.split()
          # The first word picks the command
          if words[0] == "add":
              items.append(words[1])
          elif words[0] == "show":
              print(", ".join(items))
          # To do: remove an item
    expectedOutput: |
      milk, eggs

  - id: command-loop
    kind: quiz
    format: order-lines
    title: Read until quit
    body: |
      Build the loop that reads commands. The user types `add tea`, then
      `quit`.
    leadingCode: |
      lines = ["add tea", "quit"]
    code: |
      while True:
          words = lines.pop(0).split()
          if words[0] == "quit":
              break
          print("Doing", words[0])
    expectedOutput: Doing add
    explanation: Read a line, check for the way out, and then do the work. In your program, `input()` supplies the line.

  - id: try-the-hard-part
    kind: quiz
    format: fill-gaps
    title: Try the hard part alone
    body: |
      Test a tricky line on tiny data before it goes in your program. Sort
      these by most votes, with ties in alphabetical order.
    code: |
      votes = {"c": 2, "b": 5, "a": 2}
      def get_rank(name):
          return (____, ____)
      print(sorted(votes, key=get_rank))
    answer: ['-votes[name]', name]
    distractors: ['votes[name]', votes]
    expectedOutput: "['b', 'a', 'c']"
    explanation: The minus sign puts the biggest number first, and the second item of the tuple settles ties.

  - id: time-tracker
    kind: exercise
    title: Write the time tracker
    body: |
      Read commands with `input()`, one a line, until `quit`. A project's name
      is one word, minutes are whole numbers, and no line is empty.

      Build one requirement at a time, and tap **Check** after each.
    snippetTitle: Time tracker
    requirements:
      log: '`log logo 50` prints `Logged logo`, and `quit` ends the program.'
      total: '`total` prints all the minutes so far, as `Total: 50 min`.'
      undo: '`undo` removes the latest entry and prints `Removed logo 50`, or else `Nothing to undo`.'
      report: '`report` prints a line like `logo: 50 min` for each project with entries: most minutes first, and ties alphabetically.'
      unknown: Any other command prints `Unknown command`.
    starterCode: ''
    solution: |
      def print_report(entries):
          totals = {}
          for name, minutes in entries:
              before = totals.get(name, 0)
              totals[name] = before + minutes
          rows = list(totals.items())
          rows.sort(key=lambda r: (-r[1], r[0]))
          for name, minutes in rows:
              print(f"{name}: {minutes} min")

      def undo_entry(entries):
          if entries:
              name, minutes = entries.pop()
              print("Removed", name, minutes)
          else:
              print("Nothing to undo")

      entries = []
      while True:
          command, *details = input("> ").split()
          if command == "quit":
              break
          elif command == "log":
              name, minutes = details
              entries.append((name, int(minutes)))
              print("Logged", name)
          elif command == "total":
              total = sum(e[1] for e in entries)
              print(f"Total: {total} min")
          elif command == "undo":
              undo_entry(entries)
          elif command == "report":
              print_report(entries)
          else:
              print("Unknown command")
    otherSolutions:
      - |
        names, times = [], []
        line = input()
        while line != "quit":
            words = line.split()
            if words[0] == "log":
                names.append(words[1])
                times.append(int(words[2]))
                print("Logged", words[1])
            elif line == "total":
                print("Total:", sum(times), "min")
            elif line == "undo" and names:
                print("Removed", names.pop(),
                      times.pop())
            elif line == "undo":
                print("Nothing to undo")
            elif line == "report":
                sums = {n: 0 for n in sorted(names)}
                for n, t in zip(names, times):
                    sums[n] += t
                while sums:
                    n = max(sums, key=sums.get)
                    print(f"{n}: {sums.pop(n)} min")
            else:
                print("Unknown command")
            line = input()
    incorrectSolutions:
      - |
        def print_report(entries):
            totals = {}
            for name, minutes in entries:
                before = totals.get(name, 0)
                totals[name] = before + minutes
            rows = list(totals.items())
            rows.sort(key=lambda r: (-r[1], r[0]))
            for name, minutes in rows:
                print(f"{name}: {minutes} min")

        def undo_entry(entries):
            if entries:
                name, minutes = entries.pop(0)
                print("Removed", name, minutes)
            else:
                print("Nothing to undo")

        entries = []
        while True:
            command, *details = input("> ").split()
            if command == "quit":
                break
            elif command == "log":
                name, minutes = details
                entries.append((name, int(minutes)))
                print("Logged", name)
            elif command == "total":
                total = sum(e[1] for e in entries)
                print(f"Total: {total} min")
            elif command == "undo":
                undo_entry(entries)
            elif command == "report":
                print_report(entries)
            else:
                print("Unknown command")
      - |
        def print_report(entries):
            totals = {}
            for name, minutes in entries:
                before = totals.get(name, 0)
                totals[name] = before + minutes
            rows = list(totals.items())
            rows.sort(key=lambda r: -r[1])
            for name, minutes in rows:
                print(f"{name}: {minutes} min")

        def undo_entry(entries):
            if entries:
                name, minutes = entries.pop()
                print("Removed", name, minutes)
            else:
                print("Nothing to undo")

        entries = []
        while True:
            command, *details = input("> ").split()
            if command == "quit":
                break
            elif command == "log":
                name, minutes = details
                entries.append((name, int(minutes)))
                print("Logged", name)
            elif command == "total":
                total = sum(e[1] for e in entries)
                print(f"Total: {total} min")
            elif command == "undo":
                undo_entry(entries)
            elif command == "report":
                print_report(entries)
            else:
                print("Unknown command")
    tests:
      - requirementId: log
        stdin: |
          log logo 50
          log site 20
          quit
        expectedStdout: |
          Logged logo
          Logged site
      - requirementId: total
        stdin: |
          total
          log logo 50
          log site 20
          total
          quit
        expectedStdout: |
          Total: 0 min
          Logged logo
          Logged site
          Total: 70 min
      - requirementId: undo
        stdin: |
          undo
          log logo 50
          log site 20
          undo
          total
          quit
        expectedStdout: |
          Nothing to undo
          Logged logo
          Logged site
          Removed site 20
          Total: 50 min
      - requirementId: undo
        stdin: |
          log a 5
          log a 5
          undo
          undo
          undo
          total
          quit
        expectedStdout: |
          Logged a
          Logged a
          Removed a 5
          Removed a 5
          Nothing to undo
          Total: 0 min
        hidden: true
      - requirementId: report
        stdin: |
          log logo 50
          log site 40
          log site 30
          report
          quit
        expectedStdout: |
          Logged logo
          Logged site
          Logged site
          site: 70 min
          logo: 50 min
      - requirementId: report
        stdin: |
          report
          log c 9
          log b 9
          log a 2
          log d 30
          undo
          report
          report
          quit
        expectedStdout: |
          Logged c
          Logged b
          Logged a
          Logged d
          Removed d 30
          b: 9 min
          c: 9 min
          a: 2 min
          b: 9 min
          c: 9 min
          a: 2 min
        hidden: true
      - requirementId: unknown
        stdin: |
          help
          total
          quit
        expectedStdout: |
          Unknown command
          Total: 0 min
      - requirementId: unknown
        stdin: |
          add logo 5
          log tax 5
          quit
        expectedStdout: |
          Unknown command
          Logged tax
        hidden: true
    hints:
      - Start with an empty list of entries and a `while True:` loop that handles only `log` and `quit`. Then add one `elif` at a time.
      - Store `(name, int(minutes))` tuples, so that `undo` is a `pop()`. For `report`, build a fresh dictionary of totals from the list.
      - 'Sort the `(name, minutes)` totals with `key=lambda r: (-r[1], r[0])`.'

cards:
  - id: store-the-facts
    stepId: choose-the-data
    front: A program needs totals and an undo. Should it store the totals or the entries?
    back: The entries. Totals can be worked out from them, but entries can't be recovered from totals.
  - id: most-first-then-name
    stepId: try-the-hard-part
    front: Which sort key puts the highest `score` first, with ties in order of `name`?
    back: The tuple `(-score, name)`.
