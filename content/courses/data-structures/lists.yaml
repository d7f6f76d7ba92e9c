id: lists
title: Lists
xp: 10
introducedConcepts: [syntax:list, builtin:list]
steps:
  - id: many-values-one-name
    kind: text
    title: Many values, one name
    body: |
      So far, each variable has held one value. That works for one bus
      stop, but a route with forty stops would need forty names.

      A **list** keeps many values together, in order. Write them in
      square brackets, with commas between. Each value is an **item**,
      and `len()` counts the items.

      ```python
      stops = ["Park", "Mill", "Quay"]
      print(stops)
      print(len(stops))
      ```

      ```output
      ['Park', 'Mill', 'Quay']
      3
      ```

      A way of organising values, like this one, is called a
      **data structure**.

      > Python shows the strings in a list with single quotes. You can type either kind.

  - id: pick-an-item
    kind: code
    title: Pick out one item
    body: |
      You already know how to pick a character out of a string, and lists
      work the same way. An item's position is its **index**. Counting
      starts at `0`, and `-1` means the last item.

      Items can be any kind of value. Once you have picked one out, use
      it like any other string or number.

      ```diagram
      kind: cells
      value: stops
      indexes: both
      highlight: '[0, -1]'
      ```
    code: |
      stops = ["Park", "Mill", "Quay"]
      print(stops[0])
      print(stops[-1].upper())

      minutes = [4, 7]
      print(minutes[0] + minutes[1])
    expectedOutput: |
      Park
      QUAY
      11

  - id: past-the-end
    kind: quiz
    format: match-pairs
    title: Read the list
    code: |
      sizes = ["S", "M", "L"]
    pairs:
      - ['sizes[1]', '"M"']
      - ['sizes[2]', '"L"']
      - [len(sizes), '3']
      - ['sizes[3]', IndexError]
    explanation: Three items have the indexes 0, 1 and 2. The highest index is always one less than the length, and going past it gives an `IndexError`.

  - id: award-a-medal
    kind: exercise
    title: Your first list
    body: |
      The program reads where someone finished in a race: 1, 2 or 3.

      Make a list of the medals `gold`, `silver` and `bronze`, and use an
      index to print the right one. You don't need an `if`. For `1`, print:

      ```output
      gold
      ```
    starterCode: |
      rank = int(input("Finished: "))
    solution: |
      rank = int(input("Finished: "))
      medals = ["gold", "silver", "bronze"]
      print(medals[rank - 1])
    incorrectSolutions:
      - |
        rank = int(input("Finished: "))
        medals = ["gold", "silver", "bronze"]
        print(medals[rank])
    tests:
      - { stdin: '1', expectedStdout: gold }
      - { stdin: '3', expectedStdout: bronze }
      - { stdin: '2', expectedStdout: silver, hidden: true }
    expectedConcepts:
      anyOf: [syntax:list, builtin:list, method:split]
      message: That works. Can you do it with a list of the medals and an index?
    hints:
      - The winner is number 1, but the first item of a list is at index 0.
      - Make the list with `medals = ["gold", "silver", "bronze"]`. The index is one less than `rank`.
      - Finish with `print(medals[rank - ...])`.

  - id: describe-route
    kind: exercise
    title: From here to there
    body: |
      Complete `describe_route`. It takes a list of stops, of any length
      from two upwards, and **returns** the first and the last with `to`
      between them.

      `describe_route(["Park", "Mill", "Quay"])` returns `"Park to Quay"`.
    starterCode: |
      def describe_route(stops):
          first = stops[0]
          # Get last, then return the text
    solution: |
      def describe_route(stops):
          first = stops[0]
          last = stops[-1]
          return f"{first} to {last}"
    incorrectSolutions:
      - |
        def describe_route(stops):
            return f"{stops[0]} to {stops[2]}"
      - |
        def describe_route(stops):
            return f"{stops[0]} to {stops[len(stops)]}"
    tests:
      - testCode: |
          stops = ["Park", "Mill", "Quay"]
          print(describe_route(stops))
        expectedStdout: Park to Quay
      - testCode: |
          stops = ["Zoo", "Airport"]
          print(describe_route(stops))
        expectedStdout: Zoo to Airport
      - testCode: |
          stops = ["A", "B", "C", "D", "E"]
          print(describe_route(stops))
        expectedStdout: A to E
        hidden: true
    hints:
      - You don't know how long the route is, so count from the end.
      - '`stops[-1]` is the last stop, whatever the length.'
      - Store it in `last`, then `return f"{first} to {...}"`.

  - id: loop-over-items
    kind: code
    title: Visit every item
    body: |
      A `for` loop hands you the items one at a time, from first to last.

      It works the other way round, too. `list()` takes anything that you
      can loop over, such as a range or a string, and collects its values
      into a list.
    code: |
      fares = [2, 5, 3]
      for fare in fares:
          print("Return fare:", fare * 2)

      print(list(range(1, 5)))
      print(list("bus"))
    expectedOutput: |
      Return fare: 4
      Return fare: 10
      Return fare: 6
      [1, 2, 3, 4]
      ['b', 'u', 's']

  - id: count-the-items
    kind: quiz
    title: How long is it?
    code: |
      order = ["fried rice", "tea"]
      print(len(order))
    isOutputPrediction: true
    choices: ['1', '2', '3', '13']
    correctIndex: 1
    explanation: The comma separates two items. `"fried rice"` is one string, however many words are in it.
    choiceExplanations:
      - That is the index of the last item. `len()` counts in the ordinary way, from 1.
      - ''
      - There are three words, but spaces don't separate items.
      - That is the number of characters. Here `len()` is given the list, not the strings inside it.

  - id: count-frosts
    kind: exercise
    title: Frosty nights
    body: |
      A gardener notes each night's lowest temperature in a list. Write
      `count_frosts(readings)`, which returns how many are **below** 0.

      `count_frosts([3, -1, 0, -4])` returns `2`. For `[]`, the **empty
      list** with no items, it returns `0`.
    starterCode: |
      def count_frosts(readings):
          count = 0
    solution: |
      def count_frosts(readings):
          count = 0
          for reading in readings:
              if reading < 0:
                  count += 1
          return count
    incorrectSolutions:
      - |
        def count_frosts(readings):
            count = 0
            for reading in readings:
                if reading <= 0:
                    count += 1
            return count
      - |
        def count_frosts(readings):
            count = 0
            for reading in readings:
                if reading < 0:
                    count += 1
                return count
    tests:
      - testCode: print(count_frosts([3, -1, 0, -4]))
        expectedStdout: '2'
      - testCode: print(count_frosts([]))
        expectedStdout: '0'
      - testCode: print(count_frosts([-2, -2, -0.5]))
        expectedStdout: '3'
        hidden: true
    hints:
      - Look at each reading in turn, and add 1 to `count` when it is below 0.
      - Start with `for reading in readings:` and put an `if` inside it.
      - Under `if reading < 0:` write `count += 1`. Return `count` after the loop has finished.

cards:
  - id: write-a-list
    stepId: many-values-one-name
    front: How do you write a list that holds the numbers 4, 7 and 9?
    back: In square brackets, with commas between the items, like `[4, 7, 9]`.
  - id: last-item
    stepId: pick-an-item
    front: How do you get the last item of the list `stops`, whatever its length?
    back: '`stops[-1]`. Negative indexes count from the end.'
  - id: highest-index
    stepId: past-the-end
    front: A list has 5 items. What is its highest index?
    back: '`4`, because counting starts at `0`. Index `5` gives an `IndexError`.'
  - id: range-to-list
    stepId: loop-over-items
    front: What does `list(range(3))` give?
    back: '`[0, 1, 2]`. `list()` collects the values of anything that you can loop over.'
