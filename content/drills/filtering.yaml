id: filtering
items:
  - id: heavy-bags
    format: fill-gaps
    body: Keep only the bags over 20 kg.
    code: |
      bags = [25, 20, 31]
      print([
          kg for kg in bags
          ____ kg ____ 20
      ])
    answer: [if, '>']
    distractors: [while, '>=', '<']
    expectedOutput: '[25, 31]'
    explanation: An `if` at the end of a comprehension says which items to keep, not which to drop.

  - id: filter-goes-last
    format: order-lines
    body: Convert only the answers that are digits.
    leadingCode: |
      answers = ["4", "no", "12"]
      print([
    code: |2
          int(text)
          for text in answers
          if text.isdigit()
    trailingCode: |
      ])
    expectedOutput: '[4, 12]'
    explanation: Write the expression, then the `for`, then the filter. Python runs the filter first, so `int()` never sees `"no"`.

  - id: kept-the-wrong-ones
    format: select-line
    body: This should drop the blank names and tidy the rest.
    code: |
      names = ["al", "", "bo"]
      print([
          name.title()
          for name in names
          if name == ""
      ])
    expectedOutput: "['Al', 'Bo']"
    actualOutput: "['']"
    corrections:
      - { line: 5, code: '    if name != ""' }
    explanation: A filter keeps the items that pass its test. To drop the blanks, test for names that are not blank.

  - id: drop-or-replace
    format: match-pairs
    code: |
      ns = [1, 5]
      a = [n for n in ns if n > 2]
      b = [0 for n in ns if n > 2]
      c = [n if n>2 else 0 for n in ns]
      d = [0 if n>2 else n for n in ns]
    pairs:
      - ['a', '[5]']
      - ['b', '[0]']
      - ['c', '[0, 5]']
      - ['d', '[1, 0]']
    explanation: An `if` at the end drops items. An `if` and `else` at the front keep every item, and choose its value.
