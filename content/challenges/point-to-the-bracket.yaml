id: point-to-the-bracket
title: Point to the bad bracket
track: interview
topic: Stacks
difficulty: medium
lessonIds: [looping-with-enumerate, dictionaries, stacks]
body: |
  A formula editor underlines the bracket that is wrong. Brackets are
  `()`, `[]` and `{}`, and other characters do not matter. Return an
  index into `text`:

  - that of the first closing bracket that has nothing to close, or does not match the latest bracket still open
  - failing that, that of the last bracket still open at the end

  Return `None` if all is well.

  For `"(a[1)]"` the answer is `4`, because the `)` arrives while `[` is
  open.
starterCode: |
  def find_bad_bracket(text):
solution: |
  OPENERS = {")": "(", "]": "[", "}": "{"}

  def find_bad_bracket(text):
      stack = []
      for index, char in enumerate(text):
          if char in "([{":
              stack.append(index)
          elif char in OPENERS:
              if not stack:
                  return index
              opener = text[stack.pop()]
              if opener != OPENERS[char]:
                  return index
      if stack:
          return stack[-1]
      return None
incorrectSolutions:
  - |
    OPENERS = {")": "(", "]": "[", "}": "{"}

    def find_bad_bracket(text):
        stack = []
        for index, char in enumerate(text):
            if char in "([{":
                stack.append(index)
            elif char in OPENERS:
                if not stack:
                    return index
                opener = text[stack.pop()]
                if opener != OPENERS[char]:
                    return index
        if stack:
            return stack[0]
        return None
tests:
  - testCode: print(find_bad_bracket("(a[1)]"))
    expectedStdout: '4'
  - testCode: 'print(find_bad_bracket("{a: [(1), 2]}"))'
    expectedStdout: None
  - testCode: print(find_bad_bracket("(1 + (2 * (3)"))
    expectedStdout: '5'
  - testCode: print(find_bad_bracket(""))
    expectedStdout: None
    hidden: true
  - testCode: print(find_bad_bracket(")("))
    expectedStdout: '0'
    hidden: true
  - testCode: print(find_bad_bracket("[]{}}]"))
    expectedStdout: '4'
    hidden: true
  - testCode: print(find_bad_bracket("x{"))
    expectedStdout: '1'
    hidden: true
hints:
  - A closing bracket must match the most recent bracket that is still open.
  - Keep the open brackets in a list. If you store their indexes, you can look up the character and report where it is.
  - On a closing bracket, return its index if the list is empty or `text[stack.pop()]` is the wrong kind. Check for leftovers after the loop.
discussion:
  approach: 'Brackets close in the opposite order to how they opened, which is just what a **stack** gives you. There are three ways to fail: nothing to pop, the wrong kind popped, or something left over.'
  cost: One pass, so twice the text takes twice the time, written O(n). The stack grows as deep as the brackets are nested.
  alternative: |
    Store the closing bracket that you expect, beside the index. The check
    is then a direct comparison.

    ```python
    CLOSERS = dict(zip("([{", ")]}"))

    def find_bad_bracket(text):
        stack = [("", None)]
        for index, char in enumerate(text):
            if char in CLOSERS:
                stack.append((CLOSERS[char], index))
            elif char in ")]}":
                if stack.pop()[0] != char:
                    return index
        return stack[-1][1]
    ```
