id: recursion
items:
  - id: nested-boxes
    format: fill-gaps
    body: Wrap the gift in two boxes.
    code: |
      def wrap_gift(n):
          if n == ____:
              return "gift"
          inner = wrap_gift(____)
          return f"[{inner}]"

      print(wrap_gift(2))
    answer: ['0', 'n - 1']
    distractors: ['1', 'n', 'n + 1']
    expectedOutput: '[[gift]]'
    explanation: Each call moves one step closer to the base case. With 0 boxes left, there is just the gift.

  - id: count-on-the-way-down
    format: order-lines
    body: Count down with recursion.
    leadingCode: |
      def show_count(n):
    code: |2
          if n == 0:
              return
          print(n)
          show_count(n - 1)
    trailingCode: |
      show_count(3)
    expectedOutput: "3\n2\n1"
    explanation: Check the base case first. Printing before the smaller call counts down, while printing after it would count up.

  - id: never-smaller
    format: select-line
    body: This should add up 3, 2 and 1.
    code: |
      def get_sum(n):
          if n == 0:
              return 0
          return n + get_sum(n)

      print(get_sum(3))
    expectedOutput: '6'
    actualOutput: RecursionError
    corrections:
      - { line: 4, code: '    return n + get_sum(n - 1)' }
    explanation: Each call must move closer to the base case. With the same `n` every time, it never gets there.

  - id: double-on-the-way-back
    format: match-pairs
    code: |
      def count_cells(n):
          if n == 0:
              return 1
          return 2 * count_cells(n - 1)
    pairs:
      - ['count_cells(0)', '1']
      - ['count_cells(1)', '2']
      - ['count_cells(3)', '8']
      - ['count_cells(-1)', RecursionError]
    explanation: Each call doubles the answer of the one below it. Counting down from -1 never reaches the base case.
