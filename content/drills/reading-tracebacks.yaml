id: reading-tracebacks
items:
  - id: avoid-two-errors
    format: fill-gaps
    body: Add 1 to the last score without raising an exception.
    code: |
      scores = ["4", "7"]
      last = scores[____]
      print(____(last) + 1)
    answer: ['1', int]
    distractors: ['2', str, '"7"']
    expectedOutput: '8'
    explanation: Index 2 would raise an `IndexError`, and adding 1 to a string would raise a `TypeError`.

  - id: fix-the-key-error
    format: fill-gaps
    body: 'This stopped with `KeyError: ''Tea''`. Print the price of tea.'
    code: |
      menu = {"tea": 2}
      def get_price(item):
          return menu[____.____()]
      print(get_price("Tea"))
    answer: [item, lower]
    distractors: [menu, title, strip]
    expectedOutput: '2'
    explanation: A `KeyError` shows the exact key that was missing. Here its capital letter is the clue.

  - id: guard-the-division
    format: order-lines
    body: Avoid a `ZeroDivisionError` when nobody comes.
    code: |
      def get_share(bill, people):
          if people == 0:
              return 0
          return bill / people
    trailingCode: |
      print(get_share(30, 0))
    expectedOutput: '0'
    explanation: An exception abandons the function at once, so the check has to come before the division.

  - id: convert-before-adding
    format: order-lines
    body: Avoid both a `ValueError` and a `TypeError`.
    leadingCode: |
      weight = "12kg"
    code: |
      weight = weight[:-2]
      weight = int(weight)
      weight += 3
      print(weight)
    expectedOutput: '15'
    explanation: '`int("12kg")` is a `ValueError`: the right type with unusable contents. `"12" + 3` is a `TypeError`: the wrong type altogether.'

  - id: cause-is-in-the-caller
    format: select-line
    body: '`add_tip` takes a number. The traceback ends at line 2, but where is the cause?'
    code: |
      def add_tip(bill):
          return bill + 3
      lunch = "20"
      print(add_tip(lunch))
    expectedOutput: '23'
    actualOutput: TypeError
    corrections:
      - {line: 3, code: lunch = 20}
      - {line: 4, code: print(add_tip(int(lunch)))}
    explanation: A traceback ends where the exception was raised. The bad value often comes from further up the chain of calls.

  - id: one-past-the-end
    format: select-line
    body: This should print the last stop.
    code: |
      def get_last(stops):
          index = len(stops)
          return stops[index]
      print(get_last(["Pier", "Zoo"]))
    expectedOutput: Zoo
    actualOutput: IndexError
    corrections:
      - {line: 2, code: '    index = len(stops) - 1'}
      - {line: 3, code: '    return stops[index - 1]'}
    explanation: An `IndexError` means that there is no such position. The last index is one less than the length.

  - id: four-ways-to-fail
    format: match-pairs
    code: |
      sizes = ["S", "M"]
      stock = {"S": 0}
    pairs:
      - ['sizes[2]', IndexError]
      - ['stock[2]', KeyError]
      - ['int(sizes[0])', ValueError]
      - ['sizes["S"]', TypeError]
    explanation: A list lacks a position, and a dictionary lacks a key. Unusable contents give a `ValueError`, and the wrong kind of value a `TypeError`.

  - id: name-the-crash
    format: match-pairs
    code: |
      tips = []
    pairs:
      - [1 / len(tips), ZeroDivisionError]
      - [max(tips), ValueError]
      - [tips.total, AttributeError]
      - [len(tip), NameError]
    explanation: 'The class of an exception says what went wrong: a zero divisor, an unusable value, a missing attribute or an unknown name.'
