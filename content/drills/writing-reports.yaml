id: writing-reports
items:
  - id: wrap-a-notice
    format: fill-gaps
    code: |
      import textwrap
      text = "Lift out of order"
      print(textwrap.____(text, ____))
    answer: [fill, '9']
    distractors: [shorten, '2']
    expectedOutput: |
      Lift out
      of order
    explanation: '`fill()` breaks text between words. Its number is the most characters on a line, and not the number of lines.'

  - id: header-then-rows
    format: order-lines
    body: This writer prints its CSV on the screen.
    leadingCode: |
      from csv import DictWriter
      from sys import stdout
    code: |
      columns = ["van"]
      out = DictWriter(stdout, columns)
      out.writeheader()
      out.writerow({"van": 3})
    expectedOutput: "van\n3"
    explanation: A `DictWriter` needs its columns first, and writes the header only at the moment that you ask.

  - id: longest-not-last
    format: select-line
    body: The bars should line up.
    code: |
      items = ["Tea", "Biscuits"]
      width = len(max(items))
      for item in items:
          print(f"{item:<{width}}|", width)
    expectedOutput: |
      Tea     | 8
      Biscuits| 8
    actualOutput: |
      Tea| 3
      Biscuits| 3
    corrections:
      - { line: 2, code: 'width = len(max(items, key=len))' }
    explanation: '`max()` of strings is the last in the alphabet. For a column, you need the greatest length.'

  - id: spec-with-a-variable
    format: match-pairs
    code: |
      n = 7
      w = 3
    pairs:
      - ['f"{n:<{w}}|"', '"7  |"']
      - ['f"{n:>{w}}|"', '"  7|"']
      - ['f"{n:>{w - 2}}|"', '"7|"']
      - ['f"{n:>w}|"', ValueError]
    explanation: A width that comes from a variable or a sum needs its own curly brackets inside the spec.
