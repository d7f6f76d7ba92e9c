id: import
items:
  - id: import-under-an-alias
    format: fill-gaps
    body: Bring in `sqrt` alone, under the name `sq`.
    code: |
      ____ math import sqrt ____ sq
      print(____(81))
    answer: [from, as, sq]
    distractors: [sqrt, math.sq, import]
    expectedOutput: '9.0'
    explanation: '`from` names the module, `import` picks one name out of it, and `as` renames that.'

  - id: import-replaces-a-name
    format: order-lines
    body: Print your own `digits` first, then the module's.
    code: |
      digits = "123"
      print(digits)
      from string import digits
      print(len(digits))
    expectedOutput: |
      123
      10
    explanation: An import assigns to a name, just as `=` does. Whichever ran last wins.

  - id: alias-replaces-the-name
    format: select-line
    body: This should print a square root.
    code: |
      import math as m
      area = 49
      side = math.sqrt(area)
      print(side)
    expectedOutput: '7.0'
    actualOutput: NameError
    corrections:
      - {line: 3, code: side = m.sqrt(area)}
      - {line: 1, code: import math}
    explanation: An import with `as` creates only the alias. The name `math` was never defined.

  - id: which-names-exist
    format: match-pairs
    code: |
      import string
      from math import sqrt
    pairs:
      - [sqrt(4), '2.0']
      - [math.sqrt(4), NameError]
      - [string.sqrt(4), AttributeError]
      - ['string.digits[4]', '"4"']
    explanation: '`from math import sqrt` creates `sqrt` but not `math`. `string` exists, and has only its own contents.'
