id: knitting-pattern
title: Read a knitting pattern
track: interview
topic: Stacks
difficulty: hard
lessonIds: [testing-text, while-loops, stacks]
body: |
  In a knitting `pattern`, each lower-case letter is a stitch. A number
  after a letter repeats that stitch, and a number after a group in
  round brackets repeats the whole group. With no number, a stitch or
  group is worked once.

  Groups can hold other groups. Numbers are at least 1 and can have
  several digits. The pattern is valid, has no spaces and may be empty.

  Return all the stitches as one text. `"k2(pk)3"` gives `"kkpkpkpk"`.
starterCode: |
  def expand_pattern(pattern):
solution: |
  def read_count(pattern, start):
      end = start
      while pattern[end:end + 1].isdigit():
          end += 1
      if end == start:
          return 1
      return int(pattern[start:end])

  def expand_pattern(pattern):
      stack = [""]
      for index in range(len(pattern)):
          char = pattern[index]
          count = read_count(pattern, index + 1)
          if char == "(":
              stack.append("")
          elif char == ")":
              group = stack.pop()
              stack[-1] += group * count
          elif char.isalpha():
              stack[-1] += char * count
      return stack.pop()
incorrectSolutions:
  - |
    def read_count(pattern, start):
        end = start
        while pattern[end:end + 1].isdigit():
            end += 1
        if end == start:
            return 1
        return int(pattern[start])

    def expand_pattern(pattern):
        stack = [""]
        for index in range(len(pattern)):
            char = pattern[index]
            count = read_count(pattern, index + 1)
            if char == "(":
                stack.append("")
            elif char == ")":
                group = stack.pop()
                stack[-1] += group * count
            elif char.isalpha():
                stack[-1] += char * count
        return stack.pop()
tests:
  - testCode: print(repr(expand_pattern("k2(pk)3")))
    expectedStdout: "'kkpkpkpk'"
  - testCode: print(repr(expand_pattern("(k(yp)2)2s")))
    expectedStdout: "'kypypkypyps'"
  - testCode: print(repr(expand_pattern("p12")))
    expectedStdout: "'pppppppppppp'"
  - testCode: print(repr(expand_pattern("")))
    expectedStdout: "''"
    hidden: true
  - testCode: print(repr(expand_pattern("s(kp)y")))
    expectedStdout: "'skpy'"
    hidden: true
  - testCode: |
      result = expand_pattern("((k2)2p)2(s)1")
      print(repr(result))
    expectedStdout: "'kkkkpkkkkps'"
    hidden: true
  - testCode: print(repr(expand_pattern("(kp)10k")))
    expectedStdout: "'kpkpkpkpkpkpkpkpkpkpk'"
    hidden: true
hints:
  - At a `(`, the text so far has to wait while you build the group. At a `)`, the group joins the text that waited last.
  - Keep a list with one text for each open group, starting with `[""]`. A helper can read the number, if any, that follows an index.
  - At a `)`, do `group = stack.pop()` and then `stack[-1] += group * count`. A letter is added in the same way.
discussion:
  approach: The stack holds one unfinished text for each level of brackets. An opening bracket starts a fresh one, and a closing bracket repeats it and adds it to the level below. Reading numbers in a helper keeps the main loop to three cases.
  cost: A stitch is copied again for each group around it, so the time depends on the length of the result and the depth of the brackets, more than on the length of the pattern.
  alternative: |
    Work from the inside out with a regular expression. Expand the single
    stitches, then keep replacing groups that have no brackets inside.

    ```python
    import re

    STITCH = re.compile(r"([a-z])(\d+)")
    GROUP = re.compile(r"\(([a-z]*)\)(\d*)")

    def repeat_match(match):
        return match[1] * int(match[2] or 1)

    def expand_pattern(pattern):
        text = STITCH.sub(repeat_match, pattern)
        while "(" in text:
            text = GROUP.sub(repeat_match, text)
        return text
    ```
