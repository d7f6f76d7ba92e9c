id: aliases-and-copies
items:
  - id: keep-the-original
    format: fill-gaps
    body: Add to the new order without changing the usual one.
    code: |
      usual = ["tea"]
      today = ____
      today.append("bun")
      print(usual, today)
    answer: ['usual.copy()']
    distractors: [usual, '[usual]', 'usual.copy']
    expectedOutput: "['tea'] ['tea', 'bun']"
    explanation: Assignment alone gives the same list a second name. `copy()` makes a separate list.

  - id: copy-at-the-right-time
    format: order-lines
    body: The backup should have the 2, but not the 3.
    leadingCode: |
      pages = [1]
    code: |
      pages.append(2)
      backup = pages.copy()
      pages.append(3)
    trailingCode: |
      print(backup)
    expectedOutput: '[1, 2]'
    explanation: A copy holds the items that were there when it was made. Later changes to the original don't reach it.

  - id: rota-changed-twice
    format: select-line
    body: Next week's rota should change, while this week's stays the same.
    code: |
      this_week = ["Al", "Bo"]
      next_week = this_week
      next_week[0] = "Cy"
      print(this_week)
      print(next_week)
    expectedOutput: "['Al', 'Bo']\n['Cy', 'Bo']"
    actualOutput: "['Cy', 'Bo']\n['Cy', 'Bo']"
    corrections:
      - { line: 2, code: 'next_week = this_week.copy()' }
    explanation: Assignment never copies. Both names stood for one list, so both showed the change.

  - id: alias-or-copy
    format: match-pairs
    code: |
      a = [1]
      b = a
      c = a.copy()
      b.append(2)
      c.append(3)
    pairs:
      - ['a', '[1, 2]']
      - ['c', '[1, 3]']
      - ['a is b', 'True']
      - ['a is c', 'False']
    explanation: '`b` is another name for `a`, so they share every change. `c` is a separate list.'
