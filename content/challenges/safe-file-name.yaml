id: safe-file-name
title: A name that will save
track: work
topic: Files and folders
difficulty: easy
lessonIds: [looping-over-text, testing-text, return-values]
body: |
  You are saving emails as files, but a subject can contain characters
  that file names can't. Write `make_filename(subject)`, following these
  steps in order:

  - Change each of `/ \ : * ? " < > |` to a space.
  - Shrink each run of spaces to one, and remove spaces at both ends.
  - Keep the first 20 characters, then remove any dots and spaces from the
    end.
  - If nothing is left, use `untitled`.

  Return that with `.txt` added. `"Re: Q1/Q2 plan?"` gives
  `"Re Q1 Q2 plan.txt"`.
starterCode: |
  def make_filename(subject):
solution: |
  def make_filename(subject):
      name = subject
      for char in '/\\:*?"<>|':
          name = name.replace(char, " ")
      while "  " in name:
          name = name.replace("  ", " ")
      name = name.strip()[:20].rstrip(". ")
      if not name:
          name = "untitled"
      return name + ".txt"
incorrectSolutions:
  - |
    def make_filename(subject):
        name = subject
        for char in '/\\:*?"<>|':
            name = name.replace(char, " ")
        if "  " in name:
            name = name.replace("  ", " ")
        name = name.strip()[:20].rstrip(". ")
        if not name:
            name = "untitled"
        return name + ".txt"
tests:
  - testCode: |
      print(make_filename(
          "Re: Q1/Q2 plan?",
      ))
    expectedStdout: Re Q1 Q2 plan.txt
  - testCode: |
      print(make_filename(
          "Minutes of the annual meeting",
      ))
    expectedStdout: Minutes of the annua.txt
  - testCode: print(make_filename("???"))
    expectedStdout: untitled.txt
  - testCode: |
      print(make_filename(
          ' <"A"> *|* B\\C',
      ))
    expectedStdout: A B C.txt
    hidden: true
  - testCode: |
      print(make_filename(
          "Please read v1.2... now",
      ))
    expectedStdout: Please read v1.2.txt
    hidden: true
  - testCode: |
      print(make_filename(
          "** Invoice 2026/0042 overdue",
      ))
    expectedStdout: Invoice 2026 0042 ov.txt
    hidden: true
  - testCode: print(make_filename(". . ."))
    expectedStdout: untitled.txt
    hidden: true
hints:
  - Take the steps one at a time, each working on the result of the last.
  - Loop over a string of the forbidden characters, calling `replace()` for each. A backslash is written `\\`.
  - Shrink the spaces in a `while` loop, then use `name.strip()[:20].rstrip(". ")`.
discussion:
  approach: 'The order matters: replacing creates new spaces, and cutting can expose a new ending. `rstrip(". ")` removes any mixture of those two characters, which Windows doesn''t allow at the end of a name.'
  cost: A dozen or so passes through one short string.
  alternative: |
    One regular expression can turn any run of spaces and forbidden
    characters into a single space.

    ```python
    import re

    def make_filename(subject):
        pattern = r'[/\\:*?"<>| ]+'
        name = re.sub(pattern, " ", subject)
        name = name.strip()[:20].rstrip(". ")
        return f"{name or 'untitled'}.txt"
    ```
