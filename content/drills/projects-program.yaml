id: projects-program
items:
  - id: title-with-spaces
    format: fill-gaps
    body: The command ends with a title, which can have any number of words.
    code: |
      line = "rate 5 blue moon"
      match line.split():
          case ["rate", stars, ____]:
              print(" ".____(words))
    answer: ['*words', join]
    distractors: [words, split]
    expectedOutput: blue moon
    explanation: A starred name collects all the remaining words in a list, and `join()` puts them back together.

  - id: calculate-it-afresh
    format: order-lines
    body: Jo's party grows to 5. Print how many chairs are needed now.
    code: |
      guests = {"jo": 2, "raj": 3}
      guests["jo"] = 5
      chairs = sum(guests.values())
      print(chairs)
    expectedOutput: '8'
    explanation: A total doesn't follow later changes to the facts. Work it out afresh, just before you need it.

  - id: spare-instead-of-missing
    format: select-line
    body: This should print what you still have to buy.
    code: |
      from collections import Counter
      need = Counter(bolt=6, nut=2)
      have = Counter(bolt=4, nut=5)
      buy = have - need
      print(dict(buy))
    expectedOutput: "{'bolt': 2}"
    actualOutput: "{'nut': 3}"
    corrections:
      - { line: 4, code: 'buy = need - have' }
    explanation: Subtracting Counters keeps only what stays above zero. `need - have` is what's missing, and `have - need` is what's spare.

  - id: an-order-of-your-own
    format: match-pairs
    code: |
      SIZES = ["S", "M", "L", "XL"]
      sold = {"M": 4, "L": 1, "S": 2}
      shown = [size for size in SIZES
               if size in sold]
    pairs:
      - ['list(sold)[0]', '"M"']
      - ['sorted(sold)[0]', '"L"']
      - ['shown[0]', '"S"']
    explanation: A dictionary keeps the order in which keys were added, and `sorted()` is alphabetical. For an order of your own, loop over a list.
