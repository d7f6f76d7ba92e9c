id: list-comprehensions
items:
  - id: metres-to-centimetres
    format: fill-gaps
    body: Turn each length into centimetres.
    code: |
      metres = [2, 5]
      print([
          ____ ____ m in metres
      ])
    answer: ['m * 100', for]
    distractors: ['metres * 100', if, 'm']
    expectedOutput: '[200, 500]'
    explanation: The expression for each new item comes first, and uses the loop variable. The `for` follows it.

  - id: numbers-from-a-line
    format: order-lines
    body: Add up the numbers in the text.
    code: |
      scores = "4 10 6"
      scores = scores.split()
      scores = [int(s) for s in scores]
      print(sum(scores))
    expectedOutput: '20'
    explanation: Split the text into pieces first. The comprehension then converts each piece, ready for `sum()`.

  - id: same-length-each-time
    format: select-line
    body: This should list the length of each name.
    code: |
      names = ["Ida", "Omar"]
      sizes = [
          len(names)
          for name in names
      ]
      print(sizes)
    expectedOutput: '[3, 4]'
    actualOutput: '[2, 2]'
    corrections:
      - { line: 3, code: '    len(name)' }
    explanation: The expression should use the loop variable, `name`. `names` is the whole list every time.

  - id: three-comprehensions
    format: match-pairs
    code: |
      ns = [1, 2]
      a = [n * 2 for n in ns]
      b = [2 for n in ns]
      c = [n * n for n in ns]
      d = [n * 2 for n in range(2)]
    pairs:
      - ['a', '[2, 4]']
      - ['b', '[2, 2]']
      - ['c', '[1, 4]']
      - ['d', '[0, 2]']
    explanation: The expression at the front is worked out once for each item, even when it doesn't use the loop variable.
