id: dictionaries
title: Dictionaries
xp: 10
introducedConcepts: [syntax:dict]
steps:
  - id: why-dictionaries
    kind: text
    title: When a position is no help
    body: |
      A list is perfect for "the third song". But in a café nobody asks
      for the price of item 3. They ask for the price of cake.

      A **dictionary**, or dict for short, stores each value under a
      label that you choose. The label is called a **key**.

      ```python
      prices = {"tea": 3, "cake": 5}
      ```

      ```diagram
      kind: table
      value: prices
      ```

      Curly brackets hold the pairs. A colon joins each key to its
      value, and commas separate one pair from the next.

  - id: look-up
    kind: code
    title: Look it up by key
    body: |
      Write the key in square brackets, like `prices["cake"]`, to get
      its value. Assign to a key to change its value. If the key is new,
      the same line adds it.

      > What happens if you ask for `"pie"`? Try it and see.
    code: |
      prices = {"tea": 3, "cake": 5}
      print(prices["cake"])

      prices["tea"] = 4  # new price
      prices["bun"] = 2  # new key
      print(prices)
    expectedOutput: |
      5
      {'tea': 4, 'cake': 5, 'bun': 2}

  - id: same-key-twice
    kind: quiz
    title: What does this print?
    body: '`len()` counts the pairs in a dictionary.'
    code: |
      stock = {"pen": 2, "ink": 7}
      stock["pen"] = 9
      print(len(stock))
    isOutputPrediction: true
    choices: ['2', '3', '9', '16']
    correctIndex: 0
    explanation: A dictionary holds each key once. Line 2 gave `"pen"` a new value, so there are still two pairs.
    choiceExplanations:
      - ''
      - '`"pen"` was already a key. What does assigning to an existing key do?'
      - That is the value now stored under `"pen"`. `len()` measures the whole dictionary.
      - '`len()` counts pairs. It never adds up the values.'

  - id: dialling-code
    kind: exercise
    title: Find the dialling code
    body: |
      The program reads the name of a country. Print a plus sign and
      that country's code from `codes`. For `Kenya`, print:

      ```output
      +254
      ```
    starterCode: |
      codes = {
          "Brazil": 55,
          "India": 91,
          "Kenya": 254,
      }
      country = input("Country: ")
    solution: |
      codes = {
          "Brazil": 55,
          "India": 91,
          "Kenya": 254,
      }
      country = input("Country: ")
      print(f"+{codes[country]}")
    incorrectSolutions:
      - |
        codes = {"Brazil": 55, "India": 91, "Kenya": 254}
        country = input("Country: ")
        print("+", codes[country])
    tests:
      - { stdin: Kenya, expectedStdout: '+254' }
      - { stdin: Brazil, expectedStdout: '+55' }
      - { stdin: India, expectedStdout: '+91', hidden: true }
    expectedConcepts:
      anyOf: [syntax:subscript, method:get]
      message: That works. Can you look the country up in `codes`, with square brackets?
    hints:
      - The country that was typed is one of the keys.
      - 'A variable works as a key: `codes[country]`, with no quotes.'
      - 'Put the lookup inside an f-string: `print(f"+{...}")`.'

  - id: move-a-booking
    kind: quiz
    format: order-lines
    title: Swap the rooms
    body: Give Bo the room that Al has now, and move Al to room 9.
    code: |
      rooms = {"Al": 4}
      rooms["Bo"] = rooms["Al"]
      rooms["Al"] = 9
      print(rooms)
    expectedOutput: "{'Al': 9, 'Bo': 4}"
    explanation: Assigning to a key replaces its value, so Al's old room has to be read before it is changed.

  - id: add-a-pair
    kind: quiz
    title: Pick the missing line
    body: Which line gives Omar desk 12 and keeps Lena's desk?
    code: |
      desks = {"Lena": 4}
      ____
    choices:
      - '`desks.append("Omar", 12)`'
      - '`desks = {"Omar": 12}`'
      - '`desks["Omar"] = 12`'
      - '`desks[12] = "Omar"`'
    correctIndex: 2
    explanation: Assigning to a key that isn't there yet adds the pair and leaves the others alone.
    choiceExplanations:
      - '`append()` belongs to lists. A dictionary has no such method.'
      - That builds a brand-new dictionary, and Lena is not in it.
      - ''
      - In this dictionary the names are the keys. That line has it the other way round.

  - id: restock
    kind: exercise
    title: Fix the delivery
    body: |
      This program reads an item and how many were delivered. It should
      **add** the delivery to the stock and print the dictionary, but it
      throws the old stock away. Fix it. For `pen` and `10`, print:

      ```output
      {'pen': 12, 'ink': 7}
      ```
    starterCode: |
      stock = {"pen": 2, "ink": 7}
      item = input("Item: ")
      amount = int(input("Amount: "))
      stock[item] = amount
      print(stock)
    solution: |
      stock = {"pen": 2, "ink": 7}
      item = input("Item: ")
      amount = int(input("Amount: "))
      stock[item] += amount
      print(stock)
    incorrectSolutions:
      - |
        stock = {"pen": 2, "ink": 7}
        item = input("Item: ")
        stock["pen"] += int(input("Amount: "))
        print(stock)
    tests:
      - { stdin: "pen\n10", expectedStdout: "{'pen': 12, 'ink': 7}" }
      - { stdin: "ink\n1", expectedStdout: "{'pen': 2, 'ink': 8}" }
      - { stdin: "ink\n0", expectedStdout: "{'pen': 2, 'ink': 7}", hidden: true }
    hints:
      - Line 4 replaces the old number. It should build on it.
      - '`stock[item]` behaves like a variable, so `+=` works on it.'
      - 'Line 4 becomes `stock[item] += ...`.'

cards:
  - id: read-value
    stepId: look-up
    front: How do you read the value stored under the key `"tea"` in the dictionary `prices`?
    back: |
      Put the key in square brackets.

      ```python
      prices = {"tea": 3, "cake": 5}
      print(prices["tea"])
      ```

      ```output
      3
      ```
  - id: duplicate-key
    stepId: same-key-twice
    front: Can a dict hold the same key twice?
    back: No. Assigning to a key that is already there replaces its value.
  - id: add-pair
    stepId: add-a-pair
    front: How do you add a new key and value to a dictionary?
    back: 'Assign to the new key: `desks["Omar"] = 12`.'
