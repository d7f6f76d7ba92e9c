id: tracking-down-a-bug
items:
  - id: reveal-the-space
    format: fill-gaps
    body: Show the hidden space, then have Python confirm the length.
    code: |
      name = "Kim "
      print(____(name))
      ____ len(name) == 4
    answer: [repr, assert]
    distractors: [str, type, check]
    expectedOutput: "'Kim '"
    explanation: "`repr()` shows a string with its quotes, so spaces can't hide. An `assert` is silent when its condition is true."

  - id: evidence-then-fix
    format: order-lines
    body: Show the untidy value, fix it, then check the fix.
    code: |
      code = " 42"
      print(repr(code))
      code = code.strip()
      assert code == "42"
    expectedOutput: "' 42'"
    explanation: Look at the evidence before you change anything. The `assert` passes only once the space has gone.

  - id: assert-catches-it
    format: select-line
    body: Orders of 30 or more are sent free. One of the checks has caught a bug.
    code: |
      def is_free(total):
          return total > 30

      assert not is_free(29)
      assert is_free(30)
      print("Free at 30:", is_free(30))
    expectedOutput: 'Free at 30: True'
    actualOutput: AssertionError
    corrections:
      - { line: 2, code: '    return total >= 30' }
    explanation: The check on the boundary is right, and the function is wrong. "30 or more" needs `>=`.

  - id: what-repr-reveals
    format: match-pairs
    body: Match each line to its output.
    code: |
      a = "7"
      b = 7
      c = a + " "
    pairs:
      - ['print(repr(a))', "'7'"]
      - ['print(repr(b))', '7']
      - ['print(repr(c))', "'7 '"]
    explanation: A plain `print()` would make all three look the same. `repr()` gives strings their quotes back.
