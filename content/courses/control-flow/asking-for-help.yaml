id: asking-for-help
title: Asking Python for help
xp: 10
introducedConcepts: [builtin:help, builtin:dir, method:zfill, method:center, method:removeprefix, method:removesuffix]
steps:
  - id: the-shell
    kind: text
    title: Try it in the shell
    body: |
      Nobody remembers all of Python. When programmers aren't sure, they ask
      it.

      The **shell** runs a line as soon as you enter it, and shows its value
      with no need for `print()`. Its prompt is `>>>`:

      ```output
      >>> 17 // 5
      3
      >>> town = "bath"
      >>> town.title()
      'Bath'
      ```

      An assignment shows nothing, but the variable is remembered. Strings
      appear in quotes, so you can tell `'3'` from `3`.

      > You have a shell already. Open the Playground and tap **Shell**.

  - id: what-the-shell-shows
    kind: quiz
    format: match-pairs
    title: What does the shell show?
    code: |
      seats = "12"
    pairs:
      - [seats, "'12'"]
      - [int(seats), '12']
      - [seats * 2, "'1212'"]
      - [seats + 2, TypeError]
    explanation: The quotes tell you that a value is a string. An error does no harm in the shell, so just try another line.

  - id: help
    kind: code
    title: Read the label with help()
    body: |
      `help()` shows a function's **signature**, which is its name and
      parameters, and then its docstring. Pass the function with no brackets
      after it, so that it isn't called.

      Here is a method that you haven't met. Skim for what it needs and what
      it does: given a `width`, it pads with zeros. So `"7".zfill(3)` is
      `"007"`.

      > A `/` isn't a parameter. It means that those before it can't be passed by name.
    code: |
      help("7".zfill)
    expectedOutput: |
      Help on built-in function zfill:

      zfill(width, /) method of builtins.str instance
          Pad a numeric string with zeros on the left, to fill a field of the given width.

          The string is never truncated.

  - id: read-a-signature
    kind: quiz
    format: fill-gaps
    title: Use a signature
    body: "`help()` shows `center(width, fillchar=' ', /)`. Use it to make this heading."
    code: |
      word = "MENU"
      print(word.center(____, ____))
    answer: ['10', '"*"']
    distractors: ['3', width=10]
    expectedOutput: '***MENU***'
    explanation: The width of the whole result comes first. `fillchar` has a default, so it is optional, and the `/` rules out `width=10`.

  - id: raffle-tickets
    kind: exercise
    title: Two new methods
    body: |
      Write `make_ticket(number)` for a raffle. It pads the int with zeros to
      at least four digits, and returns that in the centre of 10 characters,
      filled out with `=`.

      `make_ticket(42)` returns `"===0042==="`.

      ```diagram
      kind: cells
      code: ticket = "42".zfill(4).center(10, "=")
      value: ticket
      highlight: range(3, 7)
      indexes: none
      caption: 4 digits, in a width of 10.
      ```

      Use the two methods that you've just read about.
    starterCode: |
      def make_ticket(number):
          # Pad it, then centre it
          pass
    solution: |
      def make_ticket(number):
          digits = str(number).zfill(4)
          return digits.center(10, "=")
    expectedConcepts:
      anyOf: [method:zfill, method:center]
      message: That works. Can you do it with `zfill()` and `center()` too?
    otherSolutions:
      - |
        def make_ticket(number):
            return f"{number:04}".center(10, "=")
    incorrectSolutions:
      - |
        def make_ticket(number):
            return number.zfill(4).center(10, "=")
      - |
        def make_ticket(number):
            return "===" + str(number).zfill(4) + "==="
    tests:
      - { testCode: print(make_ticket(42)), expectedStdout: '===0042===' }
      - { testCode: print(make_ticket(123456)), expectedStdout: '==123456==' }
      - { testCode: print(make_ticket(7)), expectedStdout: '===0007===', hidden: true }
    hints:
      - Both are string methods, so turn the number into a string first.
      - '`str(number).zfill(4)` gives the digits.'
      - Return `digits.center(10, "=")`.

  - id: dir
    kind: code
    title: What can this value do?
    body: |
      `help()` needs a name. If you don't know the name, `dir()` gives all the
      names that can follow a value's dot. It works on a module too, as in
      `dir(random)`.

      A string has dozens, so this loop picks out those that start with `s`.
      In the shell, just enter `dir("")`.

      > Skip the names with double underscores. Python uses those behind the scenes.
    code: |
      for name in dir("any string"):
          if name.startswith("s"):
              print(name)
    expectedOutput: |
      split
      splitlines
      startswith
      strip
      swapcase

  - id: search-the-names
    kind: quiz
    format: order-lines
    title: Search for a method
    body: Show every string method with `strip` in its name.
    code: |
      names = dir("")
      for name in names:
          if "strip" in name:
              print(name)
    expectedOutput: |
      lstrip
      rstrip
      strip
    explanation: Get the names, loop over them, and test each one. Then `help()` can tell you how the three differ.

  - id: find-it-yourself
    kind: exercise
    title: Find the methods yourself
    body: |
      `clean_name(filename)` should return the name without one `"Copy of "`
      at its start, or one `".txt"` at its end. Anywhere else, they stay.

      `clean_name("Copy of rota.txt")` returns `"rota"`.

      Strings have two methods for exactly this. Run the code to find their
      names, and read about them with `help()`. Then delete the search and
      finish the function.
    starterCode: |
      for name in dir(""):
          if "remove" in name:
              print(name)

      def clean_name(filename):
          return filename
    solution: |
      def clean_name(filename):
          name = filename.removesuffix(".txt")
          return name.removeprefix("Copy of ")
    expectedConcepts:
      anyOf: [method:removeprefix, method:removesuffix]
      message: That works. Can you do it with the two methods that `dir()` finds?
    otherSolutions:
      - |
        def clean_name(filename):
            if filename.endswith(".txt"):
                filename = filename[:-4]
            return filename.removeprefix("Copy of ")
    incorrectSolutions:
      - |
        def clean_name(filename):
            name = filename.replace("Copy of ", "")
            return name.replace(".txt", "")
      - |
        def clean_name(filename):
            return filename.lstrip("Copy of ").rstrip(".txt")
    tests:
      - { testCode: print(clean_name("Copy of rota.txt")), expectedStdout: rota }
      - { testCode: print(clean_name("post.txt")), expectedStdout: post }
      - { testCode: print(clean_name("My Copy of it.txt.old")), expectedStdout: My Copy of it.txt.old }
      - { testCode: print(clean_name("Copy of Copy of menu")), expectedStdout: Copy of menu, hidden: true }
    hints:
      - A prefix comes at the start of some text, and a suffix comes at the end.
      - Run `help("".removeprefix)`. The method returns a new string, so keep its result.
      - Store `filename.removesuffix(".txt")` in `name`, then return `name.removeprefix("Copy of ")`.

cards:
  - id: shell
    stepId: the-shell
    front: What does Python's **shell** do with a line that you enter at `>>>`?
    back: It runs the line at once and shows its value, with no need for `print()`.
  - id: help-call
    stepId: help
    front: How do you ask Python what `round` does?
    back: '`help(round)`, with no brackets after `round`.'
  - id: dir-call
    stepId: dir
    front: How do you see the names of all the methods of a string?
    back: '`dir("")`. It works on any value or module.'
