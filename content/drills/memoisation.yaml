id: memoisation
items:
  - id: import-the-cache
    format: fill-gaps
    body: Make `Adding` appear only once.
    code: |
      from functools ____ cache
      ____
      def add_tip(bill):
          print("Adding")
          return bill + 2
      print(add_tip(8), add_tip(8))
    answer: [import, '@cache']
    distractors: [cache, as]
    expectedOutput: |
      Adding
      10 10
    explanation: With `@cache` above it, a function runs once for each argument. Without the `@`, the line does nothing.

  - id: check-store-return
    format: order-lines
    body: Work out the cube only if the memo lacks it.
    leadingCode: |
      memo = {}
      def get_cube(n):
    code: |2
          if n not in memo:
              memo[n] = n ** 3
          return memo[n]
      print(get_cube(2), memo)
    expectedOutput: '8 {2: 8}'
    explanation: Check the memo, fill it if you must, then return what it holds.

  - id: wrong-memo-key
    format: select-line
    body: The second call should reuse the first answer.
    code: |
      memo = {}
      def get_fee(days):
          if "days" not in memo:
              print("Working")
              memo[days] = days * 5
          return memo[days]
      print(get_fee(2), get_fee(2))
    expectedOutput: |
      Working
      10 10
    actualOutput: |
      Working
      Working
      10 10
    corrections:
      - { line: 3, code: '    if days not in memo:' }
    explanation: The answer is stored under the value of `days`. The string `"days"` is never a key, so the work is repeated.

  - id: inside-the-memo
    format: match-pairs
    code: |
      memo = {}
      asked = [3, 5, 3, 3]
      for n in asked:
          if n not in memo:
              memo[n] = n * n
    pairs:
      - [len(asked), '4']
      - [len(memo), '2']
      - ['memo[3]', '9']
      - ['memo[9]', KeyError]
    explanation: Four questions needed only two answers. Each is stored under its question, not under its result.
