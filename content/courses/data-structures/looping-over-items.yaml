id: looping-over-items
title: Looping over items
xp: 10
introducedConcepts: [method:items, method:keys, method:values, builtin:dict]
steps:
  - id: keys-and-values
    kind: code
    title: The whole dictionary
    body: |
      Sometimes you need every bill, not just one. A `for` loop over a
      dictionary gives you its **keys**, in the order that they were
      added.

      The method `keys()` gives the same keys, and `values()` gives the
      values. You can loop over either, or pass it to a function such as
      `list()`, `sum()` or `max()`.
    code: |
      bills = {"rent": 700, "gas": 55}
      for name in bills:
          print(name)

      print(list(bills.keys()))
      print(sum(bills.values()))
    expectedOutput: |
      rent
      gas
      ['rent', 'gas']
      755

  - id: max-of-keys
    kind: quiz
    title: Not what she meant
    body: Marta wants the greatest age. What does her program really print?
    code: |
      ages = {"Abe": 71, "Zoe": 9}
      print(max(ages))
    isOutputPrediction: true
    choices: ['71', 'Zoe', 'Abe', '9']
    correctIndex: 1
    explanation: Like a loop, `max()` sees only the keys, and `"Zoe"` is last in the alphabet. Marta needs `max(ages.values())`.
    choiceExplanations:
      - That is what she hoped for. What do you get when you loop over a dictionary itself?
      - ''
      - Abe is the oldest, but this code never looks at the ages.
      - That is a value, and nothing here asks for the values.

  - id: both-with-items
    kind: code
    title: Key and value together
    body: |
      Most of the time you want both. `items()` gives each pair as a
      `(key, value)` tuple, which you unpack into two loop variables.

      > Changing a value inside the loop is fine. Adding or deleting a key there stops the program with an error.
    code: |
      bills = {"rent": 700, "gas": 55}
      for name, cost in bills.items():
          print(name, cost * 12, "a year")
    expectedOutput: |
      rent 8400 a year
      gas 660 a year

  - id: low-stock
    kind: exercise
    title: Time to reorder
    body: |
      A clinic counts its supplies in a dictionary. Complete `find_low` so
      that it returns a list of the names with **fewer than 5** left, in
      the dictionary's own order.

      For `{"tape": 2, "masks": 40, "gel": 0}`, it returns
      `["tape", "gel"]`.
    starterCode: |
      def find_low(stock):
          low = []
          # Append each name with count < 5
          return low
    solution: |
      def find_low(stock):
          low = []
          for name, count in stock.items():
              if count < 5:
                  low.append(name)
          return low
    incorrectSolutions:
      - |
        def find_low(stock):
            low = []
            for name, count in stock.items():
                if count <= 5:
                    low.append(name)
            return low
    tests:
      - testCode: |
          print(find_low({
              "tape": 2, "masks": 40, "gel": 0
          }))
        expectedStdout: "['tape', 'gel']"
      - testCode: |
          stock = {"swabs": 5, "soap": 4}
          print(find_low(stock))
        expectedStdout: "['soap']"
      - testCode: |
          print(find_low({"gloves": 90}))
        expectedStdout: '[]'
        hidden: true
    expectedConcepts:
      anyOf: [method:items]
      message: That works. Can you get each name and its count from `items()` too?
    hints:
      - You test the value but keep the key, so the loop needs both.
      - Start with `for name, count in stock.items():`.
      - Inside, under `if count < 5:`, write `low.append(...)`.

  - id: pairs-to-dictionary
    kind: text
    title: From pairs to a dictionary
    body: |
      `items()` turns a dictionary into pairs, and `dict()` turns pairs
      into a dictionary. The first of each pair becomes the key. With
      `zip()`, that joins two lists in a single line.

      ```python
      roles = ["drums", "bass"]
      names = ["Femi", "Greta"]
      band = dict(zip(roles, names))
      print(band)
      for pair in sorted(band.items()):
          print(pair)
      ```

      ```output
      {'drums': 'Femi', 'bass': 'Greta'}
      ('bass', 'Greta')
      ('drums', 'Femi')
      ```

      As the loop shows, you can sort the pairs too. They are tuples
      with the key first, so they sort by key.

  - id: label-a-row
    kind: exercise
    title: Label the columns
    body: |
      A spreadsheet can be saved as text, with commas between its columns.
      Finish `label_row`, which takes the line of headings and one row, and
      returns a dictionary. Leave the values as strings.

      `label_row("name,age", "Ada,36")` returns
      `{"name": "Ada", "age": "36"}`. There can be any number of columns.
    starterCode: |
      def label_row(headings, row):
          keys = headings.split(",")
    solution: |
      def label_row(headings, row):
          keys = headings.split(",")
          values = row.split(",")
          return dict(zip(keys, values))
    incorrectSolutions:
      - |
        def label_row(headings, row):
            keys = headings.split(",")
            return dict(zip(keys, row))
    tests:
      - testCode: print(label_row("name,age", "Ada,36"))
        expectedStdout: "{'name': 'Ada', 'age': '36'}"
      - testCode: print(label_row("city", "La Paz"))
        expectedStdout: "{'city': 'La Paz'}"
      - testCode: print(label_row("x,y,z", "4,,4"))
        expectedStdout: "{'x': '4', 'y': '', 'z': '4'}"
        hidden: true
    expectedConcepts:
      anyOf: [builtin:zip]
      message: That works. Can you do it with `dict()` and `zip()` too?
    hints:
      - Split the row too, then pair each heading with its value.
      - '`zip()` makes the pairs, and `dict()` turns them into a dictionary.'
      - After `values = row.split(",")`, write `return dict(zip(...))`.

  - id: spot-missing-items
    kind: quiz
    format: select-line
    title: Too much to unpack
    body: This should print each player with their goals.
    code: |
      goals = {"Keira": 3}
      goals["Sam"] = 1
      for name, count in goals:
          print(name, count)
    expectedOutput: |
      Keira 3
      Sam 1
    actualOutput: ValueError
    corrections:
      - { line: 3, code: 'for name, count in goals.items():' }
    explanation: A plain loop gives only the keys, and `"Keira"` can't be unpacked into two names. `goals.items()` gives the pairs.

  - id: book-index
    kind: exercise
    title: The back of the cookbook
    body: |
      `pages` is a dictionary of dishes and their page numbers. Write
      `print_index(pages)`, which **prints** each dish and its page, in
      alphabetical order of dish. The dishes are all in lower case.

      For `{"soup": 4, "dal": 31}`, print:

      ```output
      dal 31
      soup 4
      ```
    starterCode: ''
    solution: |
      def print_index(pages):
          pairs = sorted(pages.items())
          for dish, page in pairs:
              print(dish, page)
    incorrectSolutions:
      - |
        def print_index(pages):
            for dish, page in pages.items():
                print(dish, page)
    tests:
      - testCode: |
          print_index({"soup": 4, "dal": 31})
        expectedStdout: "dal 31\nsoup 4"
      - testCode: |
          print_index({"pho": 12})
        expectedStdout: pho 12
      - testCode: |
          print_index({
              "pie": 9, "tart": 2, "flan": 9
          })
        expectedStdout: "flan 9\npie 9\ntart 2"
        hidden: true
    hints:
      - A dictionary keeps the order that its keys were added in, so you need to sort before you loop.
      - '`sorted(pages.items())` gives the pairs in order of key.'
      - Inside the function, write `for dish, page in sorted(...):` and print both names.

cards:
  - id: loop-gives-keys
    stepId: keys-and-values
    front: '`bills` is a dictionary. What does `x` receive in `for x in bills:`?'
    back: Each key, in the order that the keys were added.
  - id: sum-values
    stepId: keys-and-values
    front: How do you add up all the values in the dictionary `bills`?
    back: '`sum(bills.values())`'
  - id: items
    stepId: both-with-items
    front: How do you loop over the keys and values of the dictionary `bills` together?
    back: '`for name, cost in bills.items():`'
  - id: dict-from-lists
    stepId: pairs-to-dictionary
    front: How do you build a dictionary from a list `keys` and a matching list `values`?
    back: '`dict(zip(keys, values))`'
