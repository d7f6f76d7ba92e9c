id: split-and-join
title: split and join
xp: 10
introducedConcepts: [method:split, method:join, method:splitlines]
steps:
  - id: split-text
    kind: code
    title: From text to a list
    body: |
      Data often arrives as one long string. The string method `split()`
      cuts it into a list.

      With empty brackets, it cuts at the gaps between words, however wide
      they are. Or you can give it a **separator**: the text to cut at.
      The separator itself is thrown away.

      ```diagram
      kind: cells
      value: booking.split(",")
      title: booking.split(",")
      ```
    code: |
      note = "back in   ten minutes"
      print(note.split())

      booking = "Ana Silva,Friday,4"
      print(booking.split(","))
    expectedOutput: |
      ['back', 'in', 'ten', 'minutes']
      ['Ana Silva', 'Friday', '4']

  - id: pieces-are-strings
    kind: quiz
    title: How many goals?
    body: The match ended 2-1. What does this print?
    code: |
      goals = "2-1".split("-")
      print(goals[0] + goals[1])
    isOutputPrediction: true
    choices:
      - '3'
      - '21'
      - TypeError
      - 2-1
    correctIndex: 1
    explanation: '`split()` always gives strings, and `"2" + "1"` is `"21"`. Convert each piece with `int()` before doing sums.'
    choiceExplanations:
      - That would need two numbers. What type are the pieces of a string?
      - ''
      - Both pieces have the same type, so `+` has no trouble with them.
      - The separator isn't kept in either piece.

  - id: track-length
    kind: exercise
    title: How long is the song?
    body: |
      The program reads the length of a song as minutes and seconds, with
      a colon between them. Print the length in seconds. For `3:25`,
      print:

      ```output
      205
      ```

      Some songs last ten minutes or more.
    starterCode: |
      length = input("Length: ")
    solution: |
      length = input("Length: ")
      parts = length.split(":")
      minutes = int(parts[0])
      seconds = int(parts[1])
      print(minutes * 60 + seconds)
    incorrectSolutions:
      - |
        length = input("Length: ")
        print(int(length[0]) * 60 + int(length[-2:]))
      - |
        parts = input("Length: ").split(":")
        print(parts[0] * 60 + parts[1])
    tests:
      - { stdin: '3:25', expectedStdout: '205' }
      - { stdin: '12:00', expectedStdout: '720' }
      - { stdin: '0:07', expectedStdout: '7', hidden: true }
    expectedConcepts:
      anyOf: [method:split, method:partition, method:rsplit]
      message: That works. Can you cut the text up with `split()` too?
    hints:
      - Cut the text at the colon, then turn both pieces into numbers.
      - After `parts = length.split(":")`, the minutes are `int(parts[0])`.
      - Finish with `print(int(parts[0]) * 60 + ...)`.

  - id: join-items
    kind: code
    title: And back again
    body: |
      `join()` does the opposite, and makes one string from a list. It
      reads a little back to front: you call it on the **separator**, and
      the list goes in the brackets.

      The separator goes only between items, so there's no stray comma at
      the end.

      > Every item must be a string. Convert numbers with `str()` first, or you'll get a `TypeError`.
    code: |
      toppings = ["ham", "egg", "leek"]
      print(", ".join(toppings))
      print(" and ".join(toppings))
    expectedOutput: |
      ham, egg, leek
      ham and egg and leek

  - id: join-a-date
    kind: quiz
    format: fill-gaps
    title: Rewrite a date
    body: Cut the date at its dots, then put it back together with slashes.
    code: |
      parts = "14.03.2031".____(".")
      print(____.join(____))
    answer: [split, '"/"', parts]
    distractors: [join, '"."']
    expectedOutput: 14/03/2031
    explanation: '`split()` is called on the text, but `join()` is called on the separator, with the list in its brackets.'

  - id: split-lines
    kind: text
    title: One item for each line
    body: |
      Text that runs over several lines, such as an address, has a
      newline character, `\n`, at each line break. `splitlines()` cuts
      there and leaves the spaces alone.

      ```python
      address = "8 Elm Road\nSt Ives\n"
      print(address.splitlines())
      ```

      ```output
      ['8 Elm Road', 'St Ives']
      ```

      You'll use it again when you read files.

  - id: one-line-address
    kind: exercise
    title: An address on one line
    body: |
      `format_address` should return an address on a single line, with a
      comma and a space between its parts. `"8 Elm Road\nSt Ives"` should
      give `"8 Elm Road, St Ives"`.

      There's a mistake on each line of the function's body. Fix the crash
      first, then run it again to find the other.
    starterCode: |
      def format_address(address):
          parts = address.split()
          return parts.join(", ")
    solution: |
      def format_address(address):
          parts = address.splitlines()
          return ", ".join(parts)
    incorrectSolutions:
      - |
        def format_address(address):
            parts = address.split()
            return ", ".join(parts)
    tests:
      - testCode: |
          address = "8 Elm Road\nSt Ives"
          print(format_address(address))
        expectedStdout: 8 Elm Road, St Ives
      - testCode: print(format_address("The Mill"))
        expectedStdout: The Mill
      - testCode: |
          address = "Flat 2\n5 Bow Lane\nHull"
          print(format_address(address))
        expectedStdout: Flat 2, 5 Bow Lane, Hull
        hidden: true
    expectedConcepts:
      anyOf: [method:join]
      message: That works. Can you put the parts together with `join()` too?
    hints:
      - '`join()` is the wrong way round, and the address is being cut at every space.'
      - Call `join()` on the separator. Cut the address with `splitlines()`.
      - Use `parts = address.splitlines()`, then `return ", ".join(...)`.

  - id: make-slug
    kind: exercise
    title: Title to web address
    body: |
      Websites turn a page's title into a **slug** for its address: the
      words in lower case, with one hyphen between each pair.

      Write `make_slug(title)`, so that `make_slug("Easy Lentil Soup")`
      returns `"easy-lentil-soup"`. Extra spaces anywhere in the title must
      make no difference.
    starterCode: |
      def make_slug(title):
          # Return the slug for title
    solution: |
      def make_slug(title):
          words = title.lower().split()
          return "-".join(words)
    incorrectSolutions:
      - |
        def make_slug(title):
            return title.lower().replace(" ", "-")
      - |
        def make_slug(title):
            return "-".join(title.split())
    tests:
      - testCode: print(make_slug("Easy Lentil Soup"))
        expectedStdout: easy-lentil-soup
      - testCode: print(make_slug(" Top  10 Walks "))
        expectedStdout: top-10-walks
      - testCode: print(make_slug("NEWS"))
        expectedStdout: news
        hidden: true
    expectedConcepts:
      anyOf: [method:join]
      message: That works. Can you put the words together with `join()` too?
    hints:
      - Take the title apart into words, then put it back together with hyphens.
      - '`title.lower().split()` gives the words, and drops any extra spaces.'
      - Store that list in `words`, then `return "-".join(...)`.

cards:
  - id: split-words
    stepId: split-text
    front: How do you turn the string `note` into a list of its words?
    back: '`note.split()`'
  - id: split-type
    stepId: pieces-are-strings
    front: What does `"4,5".split(",")` give?
    back: '`["4", "5"]`. The pieces are always strings, even when they look like numbers.'
  - id: join
    stepId: join-items
    front: How do you join the strings in the list `names`, with `", "` between them?
    back: '`", ".join(names)`. The separator comes first.'
  - id: splitlines
    stepId: split-lines
    front: Which string method gives a list with one item for each line of the text?
    back: '`splitlines()`'
