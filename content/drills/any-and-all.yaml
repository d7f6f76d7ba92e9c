id: any-and-all
items:
  - id: someone-or-everyone
    format: fill-gaps
    body: Is anyone a child? Is everyone?
    code: |
      ages = [34, 9, 41]
      is_child = [n < 18 for n in ages]
      print(____(is_child))
      print(____(is_child))
    answer: [any, all]
    distractors: [sum, list]
    expectedOutput: "True\nFalse"
    explanation: '`any()` needs just one true value. `all()` needs every one to be true.'

  - id: compare-before-all
    format: order-lines
    body: Check whether every mark is at least 50.
    code: |
      marks = [70, 45]
      marks = [n >= 50 for n in marks]
      is_pass = all(marks)
      print(is_pass)
    expectedOutput: 'False'
    explanation: Work out the Booleans first. Given the marks themselves, `all()` would only check that none is zero.

  - id: one-late-train
    format: select-line
    body: This should say whether at least one train was late.
    code: |
      trains = ["ok", "late", "ok"]
      was_late = all(
          t == "late" for t in trains
      )
      print(was_late)
    expectedOutput: 'True'
    actualOutput: 'False'
    corrections:
      - { line: 2, code: 'was_late = any(' }
    explanation: '`all()` needs every train to be late. For "at least one", use `any()`.'

  - id: truthy-items
    format: match-pairs
    code: |
      tips = [2, 0, 3]
      paid = sum(1 for n in tips if n)
    pairs:
      - ['any(tips)', 'True']
      - ['all(tips)', 'False']
      - [paid, '2']
      - ['sum(tips)', '5']
    explanation: Zero is falsy, so some of the items are truthy but not all. Adding 1 for each truthy item counts them.
