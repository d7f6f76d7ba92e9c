id: dictionaries
items:
  - id: add-a-locker
    format: fill-gaps
    body: Give Bo locker 7.
    code: |
      lockers = {"Al": 3}
      lockers[____] = ____
      print(lockers)
    answer: ['"Bo"', '7']
    distractors: [Bo, '1']
    expectedOutput: "{'Al': 3, 'Bo': 7}"
    explanation: The key goes in the square brackets and the value after the `=`. A new key adds a pair.

  - id: restock-the-jam
    format: order-lines
    body: Add jam to the stock, then sell one jar.
    code: |
      stock = {"tea": 2}
      stock["jam"] = 5
      stock["jam"] -= 1
      print(stock)
    expectedOutput: "{'tea': 2, 'jam': 4}"
    explanation: Assigning to a new key adds it. `-=` needs a value to start from, so the key must exist by then.

  - id: key-not-position
    format: select-line
    body: This should show Mia's age after her birthday.
    code: |
      ages = {"Mia": 30, "Ned": 41}
      ages["Mia"] += 1
      print(ages[0])
    expectedOutput: '31'
    actualOutput: KeyError
    corrections:
      - { line: 3, code: 'print(ages["Mia"])' }
    explanation: A dictionary finds a value by its key, never by its position.

  - id: numbers-as-keys
    format: match-pairs
    code: |
      beds = {1: 2, 2: 4}
      beds[1] = 3
    pairs:
      - ['beds[1]', '3']
      - ['beds[2]', '4']
      - ['len(beds)', '2']
      - ['beds[0]', KeyError]
    explanation: Even a number in the brackets is a key, not a position. Assigning to an existing key replaces its value.
