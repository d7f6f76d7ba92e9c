id: dict-and-set-comprehensions
items:
  - id: word-to-length
    format: fill-gaps
    body: Store each word's length under the word.
    code: |
      print({
          ____ ____ ____
          for word in ["ox", "hen"]
      })
    answer: [word, ':', 'len(word)']
    distractors: ['=', '"word"', ',']
    expectedOutput: "{'ox': 2, 'hen': 3}"
    explanation: A dict comprehension starts with the key, a colon and the value.

  - id: sale-prices
    format: order-lines
    body: Take 5 off everything that costs over 10, and leave out the rest.
    leadingCode: |
      shop = {"hat": 15, "pin": 2}
      print({
    code: |2
          item: cost - 5
          for item, cost in shop.items()
          if cost > 10
    trailingCode: |
      })
    expectedOutput: "{'hat': 10}"
    explanation: 'The `key: value` pair comes first, then the `for`, and the filter last.'

  - id: repeated-initials
    format: select-line
    body: This should list each first letter once.
    code: |
      names = ["Ann", "Abe", "Cy"]
      firsts = [n[0] for n in names]
      print(sorted(firsts))
    expectedOutput: "['A', 'C']"
    actualOutput: "['A', 'A', 'C']"
    corrections:
      - { line: 2, code: 'firsts = {n[0] for n in names}' }
      - { line: 3, code: 'print(sorted(set(firsts)))' }
    explanation: Square brackets make a list, which keeps duplicates. Curly brackets make a set, which drops them.

  - id: which-brackets
    format: match-pairs
    code: |
      ns = [1, 2, 2]
      a = [n * 3 for n in ns]
      b = {n * 3 for n in ns}
      c = {n: n * 3 for n in ns}
    pairs:
      - ['sum(a)', '15']
      - ['sum(b)', '9']
      - ['c[1]', '3']
      - ['len(c)', '2']
    explanation: A list keeps every result. A set keeps each value once, and a dictionary keeps each key once.
