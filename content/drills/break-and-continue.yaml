id: break-and-continue
items:
  - id: skip-and-stop
    format: fill-gaps
    body: Skip the dashes, and stop at the `x`.
    code: |
      for mark in "4-7x9":
          if mark == "-":
              ____
          if mark == "x":
              ____
          print(mark)
    answer: [continue, break]
    distractors: [skip, stop]
    expectedOutput: "4\n7"
    explanation: '`continue` abandons one pass and starts the next. `break` ends the whole loop.'

  - id: closed-platform
    format: order-lines
    body: List the platforms, leaving out number 2.
    code: |
      for platform in range(1, 4):
          if platform == 2:
              continue
          print(platform)
    expectedOutput: "1\n3"
    explanation: '`continue` skips only the lines below it, so the check must come before the `print()`.'

  - id: spaces-in-a-code
    format: select-line
    body: This should remove the spaces from a code.
    code: |
      code = ""
      for mark in "12 34 56":
          if mark == " ":
              break
          code += mark
      print(code)
    expectedOutput: '123456'
    actualOutput: '12'
    corrections:
      - { line: 4, code: '        continue' }
    explanation: '`break` ended the loop at the first space. `continue` skips the space and carries on.'

  - id: where-the-loop-stopped
    format: match-pairs
    code: |
      total = 0
      for n in range(1, 9):
          if n == 2:
              continue
          if n == 5:
              break
          total += n
    pairs:
      - ['n', '5']
      - [total, '8']
      - ['total - n', '3']
    explanation: The loop skips 2 and ends as soon as `n` is 5, so it adds only 1, 3 and 4.
