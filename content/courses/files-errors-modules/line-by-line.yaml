id: line-by-line
title: Line by line
xp: 10
steps:
  - id: loop-over-a-file
    kind: code
    title: One line at a time
    body: |
      Many files keep one item on each line. A file object is an iterator, so a
      `for` loop gives you those lines in turn. It never loads the whole file
      at once, so this works even on millions of lines.

      Each line still has its `\n`, and `print()` adds another.

      > Remove `.strip()` and see the gaps appear.
    inputFiles:
      packing.txt: |
        passport
        charger
        sun cream
    code: |
      with open("packing.txt") as file:
          for line in file:
              print("[ ]", line.strip())
    expectedOutput: |
      [ ] passport
      [ ] charger
      [ ] sun cream

  - id: blank-is-not-empty
    kind: quiz
    title: What does this print?
    body: The file has two names, with a blank line between them.
    inputFiles:
      team.txt: |
        Asha

        Bruno
    code: |
      count = 0
      with open("team.txt") as file:
          for line in file:
              if line != "":
                  count += 1
      print(count)
    isOutputPrediction: true
    choices: ['0', '1', '2', '3']
    correctIndex: 3
    explanation: A blank line is the string `"\n"`, which isn't empty. To skip blank lines, test `line.strip()` instead.
    choiceExplanations:
      - The names certainly aren't empty strings, so they are counted.
      - The loop doesn't stop at a blank line. It goes on to the end of the file.
      - That is what the author hoped for. Which character is on the blank line?
      - ''

  - id: rainfall
    kind: exercise
    title: Total the rainfall
    body: |
      Each line of `rain.txt` is one day's rain, in whole millimetres. Some
      lines are blank, and should be skipped. Print the total.

      For the sample file:

      ```output
      19 mm
      ```
    inputFiles:
      rain.txt: |
        4
        0

        15
    starterCode: |
      total = 0
      # Add up the lines of rain.txt
      print(total, "mm")
    solution: |
      total = 0
      with open("rain.txt") as file:
          for line in file:
              if line.strip():
                  total += int(line)
      print(total, "mm")
    incorrectSolutions:
      - |
        with open("rain.txt") as file:
            print(sum(int(line) for line in file), "mm")
    tests:
      - { expectedStdout: 19 mm }
      - { inputFiles: { rain.txt: "30\n12\n" }, expectedStdout: 42 mm }
      - { inputFiles: { rain.txt: "\n\n" }, expectedStdout: 0 mm, hidden: true }
    expectedConcepts:
      anyOf: [syntax:for, syntax:generator-expression, syntax:list-comprehension]
      message: That works. Can you go through the lines with a `for` loop too?
    hints:
      - Open the file and loop over it. Convert each line that has something on it.
      - '`int()` doesn''t mind a newline after the digits, but a blank line raises `ValueError`.'
      - 'Inside the loop, put `total += int(line)` under `if line.strip():`.'

  - id: heading-first
    kind: code
    title: Take the top line first
    body: |
      `readline()` reads just one line. The file object keeps its position,
      like a bookmark, so a loop afterwards starts at line 2. That's handy when
      a file begins with a heading.

      When a line holds several values, `split()` takes it apart.

      ```diagram
      kind: cells
      code: lines = open("quiz.txt").read().splitlines()
      value: lines
      title: After readline()
      direction: down
      indexes: none
      hasQuotes: false
      dim: '0'
      pointers: { next: 1 }
      ```
    inputFiles:
      quiz.txt: |
        Tuesday pub quiz
        Owls 18 21
        Foxes 20 15
    code: |
      with open("quiz.txt") as file:
          title = file.readline().strip()
          print(title.upper())
          for line in file:
              team, first, second = line.split()
              total = int(first) + int(second)
              print(team, total)
    expectedOutput: |
      TUESDAY PUB QUIZ
      Owls 39
      Foxes 35

  - id: read-twice
    kind: quiz
    title: Twice through
    body: '`list(file)` collects the remaining lines in a list. This file has two lines.'
    inputFiles:
      jobs.txt: |
        Hoover
        Iron
    code: |
      with open("jobs.txt") as file:
          first = list(file)
          second = list(file)
      print(len(first), len(second))
    isOutputPrediction: true
    choices: ['2 0', '2 2', '1 1', ValueError]
    correctIndex: 0
    explanation: After the first pass, the position is at the end of the file. To go through the lines twice, keep them in a list and use that.
    choiceExplanations:
      - ''
      - A file object doesn't go back to the top by itself.
      - '`list()` keeps taking lines until there are none left.'
      - The file is still open on line 3, and reading at its end isn't an error.

  - id: skip-the-heading
    kind: quiz
    format: order-lines
    title: Follow the bookmark
    body: '`bus.txt` has four lines: `Stops`, `Quay`, `Mill` and `Zoo`.'
    inputFiles:
      bus.txt: |
        Stops
        Quay
        Mill
        Zoo
    leadingCode: |
      with open("bus.txt") as file:
    code: |2
          file.readline()
          print(file.readline().strip())
          for line in file:
              print("-", line.strip())
    expectedOutput: |
      Quay
      - Mill
      - Zoo
    explanation: Every read moves the bookmark on. The first throws the heading away, the second takes `Quay`, and the loop gets what is left.

  - id: search-the-log
    kind: exercise
    title: Search the log
    body: |
      Print each line of `boiler.log` that contains `FAULT`, with its line
      number in front. A lower-case `fault` doesn't count. Number the lines
      from 1, and leave no gaps between the results.

      For the sample file:

      ```output
      2: FAULT low pressure
      4: pump FAULT
      ```
    inputFiles:
      boiler.log: |
        heating on
        FAULT low pressure
        heating off
        pump FAULT
    starterCode: |
      with open("boiler.log") as file:
          # Print the matching lines
          pass
    solution: |
      with open("boiler.log") as file:
          numbered = enumerate(file, start=1)
          for number, line in numbered:
              if "FAULT" in line:
                  print(f"{number}: {line.strip()}")
    incorrectSolutions:
      - |
        with open("boiler.log") as file:
            for number, line in enumerate(file, 1):
                if "FAULT" in line:
                    print(f"{number}: {line}")
    tests:
      - { expectedStdout: "2: FAULT low pressure\n4: pump FAULT" }
      - { inputFiles: { boiler.log: "FAULT no flame\nreset\n" }, expectedStdout: '1: FAULT no flame' }
      - { inputFiles: { boiler.log: "default mode\nwater on\nfan FAULT\n" }, expectedStdout: '3: fan FAULT', hidden: true }
    hints:
      - Number every line, but print only those that contain the word.
      - '`enumerate(file, start=1)` gives each line with its number, and `"FAULT" in line` tests it.'
      - 'Print `f"{number}: {line.strip()}"` for each match.'

  - id: load-prices
    kind: exercise
    title: From file to dictionary
    body: |
      Each line of a price list is an item, an equals sign and a whole number.
      Complete `load_prices(filename)` to return a dictionary of the items and
      their prices, as ints.

      `load_prices("cafe.txt")` returns `{'tea': 2, 'flat white': 4}`.
    inputFiles:
      cafe.txt: |
        tea=2
        flat white=4
    starterCode: |
      def load_prices(filename):
          prices = {}
          # Add a pair for each line
          return prices
    solution: |
      def load_prices(filename):
          prices = {}
          with open(filename) as file:
              for line in file:
                  item, price = line.split("=")
                  prices[item] = int(price)
          return prices
    incorrectSolutions:
      - |
        def load_prices(filename):
            with open(filename) as file:
                return dict(line.split("=") for line in file)
    tests:
      - { testCode: 'print(load_prices("cafe.txt"))', expectedStdout: "{'tea': 2, 'flat white': 4}" }
      - inputFiles: { barber.txt: "trim=14\n" }
        testCode: print(load_prices("barber.txt"))
        expectedStdout: "{'trim': 14}"
      - inputFiles: { empty.txt: '' }
        testCode: print(load_prices("empty.txt"))
        expectedStdout: '{}'
        hidden: true
    hints:
      - Open `filename`, with no quotes, because it's a variable. Then split each line in two.
      - '`item, price = line.split("=")` gives you both halves as strings.'
      - Store each pair with `prices[item] = int(price)`.

cards:
  - id: what-a-file-loop-gives
    stepId: loop-over-a-file
    front: 'In `for line in file:`, what does `line` hold each time?'
    back: One line as a string, with its newline still on the end.
  - id: skip-blank-lines
    stepId: blank-is-not-empty
    front: Which test lets you skip the blank lines of a file?
    back: '`if line.strip():`. A blank line is `"\n"`, so comparing it with `""` won''t work.'
  - id: read-one-line
    stepId: heading-first
    front: How do you read only the next line of an open file?
    back: '`file.readline()`'
