id: missing-files-and-encodings
title: Missing files and encodings
xp: 10
introducedConcepts: [method:encode, method:decode]
steps:
  - id: first-run
    kind: code
    title: When the file isn't there
    body: |
      Two things trip up programs that read files. The first is simple: opening
      a missing file for reading raises `FileNotFoundError`.

      That's often quite normal. The first time an app runs, it hasn't saved
      anything yet. Catch the exception and carry on with a sensible default.
    inputFiles:
      tara.txt: |
        dark
    code: |
      def load_theme(filename):
          try:
              with open(filename) as file:
                  return file.read().strip()
          except FileNotFoundError:
              return "light"

      print(load_theme("tara.txt"))
      print(load_theme("guest.txt"))
    expectedOutput: |
      dark
      light

  - id: which-mode-fails
    kind: quiz
    title: Which one fails?
    body: There is no file called `diary.txt`. Which call raises `FileNotFoundError`?
    choices:
      - '`open("diary.txt", "r")`'
      - '`open("diary.txt", "w")`'
      - '`open("diary.txt", "a")`'
      - All three of them
    correctIndex: 0
    explanation: Only reading needs the file to exist. The other two modes create it.
    choiceExplanations:
      - ''
      - That is the usual way to create a new file.
      - With nothing to add to, this mode starts an empty file.
      - If every mode needed an existing file, you could never make one.

  - id: high-score
    kind: exercise
    title: Load the high score
    body: |
      `load_score(filename)` returns the whole number in a file, so
      `load_score("best.txt")` is `740`.

      Make it return `0` if the file is missing. It should also return `0` if
      the file is damaged and doesn't hold a whole number.
    inputFiles:
      best.txt: |
        740
    starterCode: |
      def load_score(filename):
          with open(filename) as file:
              return int(file.read())
    solution: |
      def load_score(filename):
          try:
              with open(filename) as file:
                  return int(file.read())
          except (FileNotFoundError, ValueError):
              return 0
    incorrectSolutions:
      - |
        def load_score(filename):
            with open(filename) as file:
                try:
                    return int(file.read())
                except (FileNotFoundError, ValueError):
                    return 0
    tests:
      - testCode: |
          print(load_score("best.txt"))
          print(load_score("missing.txt"))
        expectedStdout: "740\n0"
      - { inputFiles: { best.txt: "7?0\n" }, testCode: 'print(load_score("best.txt"))', expectedStdout: '0' }
      - { inputFiles: { darts.txt: "180\n" }, testCode: 'print(load_score("darts.txt"))', expectedStdout: '180', hidden: true }
    expectedConcepts:
      anyOf: [syntax:try]
      message: That works. Can you do it by catching the exceptions too?
    hints:
      - It is `open()` that raises for a missing file, so the whole `with` goes inside the `try`.
      - A missing file is a `FileNotFoundError`. Damaged text makes `int()` raise a `ValueError`.
      - 'Finish with `except (FileNotFoundError, ValueError):` and `return 0`.'

  - id: text-is-numbers
    kind: code
    title: Text is stored as numbers
    body: |
      Now for the second trap. A file really holds **bytes**, which are numbers
      from 0 to 255. An **encoding** is the rule for turning characters into
      bytes.

      The usual one, **UTF-8**, covers the world's languages by using up to four
      bytes for a character. `encode()` turns a string into bytes, and `decode()`
      turns them back. Here `é` takes two.

      ```diagram
      kind: table
      value: '[(char, list(char.encode())) for char in "café"]'
      columns: [character, UTF-8 bytes]
      highlightRows: [3]
      ```
    code: |
      data = "café".encode("utf-8")
      print(list(data))
      print(data.decode("utf-8"))

      # The same bytes, another encoding
      print(data.decode("latin-1"))
    expectedOutput: |
      [99, 97, 102, 195, 169]
      café
      cafÃ©

  - id: count-the-bytes
    kind: quiz
    format: match-pairs
    title: Characters and bytes
    body: With no argument, `decode()` uses UTF-8.
    code: |
      name = "Léa"
      data = name.encode("utf-8")
      text = data.decode("latin-1")
    pairs:
      - [len(name), '3']
      - [len(data), '4']
      - [data.decode(), '"Léa"']
      - [text, '"LÃ©a"']
    explanation: '`é` is one character but two bytes in UTF-8. The `latin-1` encoding reads each of those bytes as a character of its own.'

  - id: say-which-encoding
    kind: text
    title: Say which encoding
    body: |
      A text file doesn't record its encoding. Read it with the wrong one and you
      get either a muddle like `cafÃ©` or a `UnicodeDecodeError`. So tell `open()`
      which to use:

      ```python
      open("menu.txt", encoding="utf-8")
      ```

      In this app UTF-8 is the default, so our short examples leave it out. Some
      computers, Windows ones especially, have a different default. In programs
      that you share, always name it, for writing as well as reading.

  - id: garbled-name
    kind: quiz
    title: Diagnose the muddle
    body: Your program reads a list of customers and prints `ZoÃ«` instead of `Zoë`. The file looks fine in other apps. What went wrong?
    choices:
      - The line was printed without `strip()`
      - Python strings can't hold accented letters
      - The file was closed before it was all read
      - It was read with the wrong encoding
    correctIndex: 3
    explanation: UTF-8 stores `ë` as two bytes, and an older encoding has taken each for a character. Open the file with `encoding="utf-8"`.
    choiceExplanations:
      - That leaves an extra line break. It doesn't change any letters.
      - They can hold accents, other alphabets and even emoji.
      - Reading a closed file raises an exception. Here there is one character too many.
      - ''

  - id: old-export
    kind: exercise
    title: Names from an old computer
    body: |
      An old membership system saves its files in the `latin-1` encoding.
      `count_letters(filename)` should return the length of the name in such a
      file, so `4` for René. Instead it raises a `UnicodeDecodeError`.

      Fix it. Run and Check each write an old-style file for you to read.
    starterCode: |
      def count_letters(filename):
          with open(filename) as file:
              return len(file.read().strip())
    solution: |
      def count_letters(filename):
          with open(
              filename, encoding="latin-1"
          ) as file:
              return len(file.read().strip())
    incorrectSolutions:
      - |
        def count_letters(filename):
            with open(filename, encoding="utf-8") as file:
                return len(file.read().strip())
    tests:
      - testCode: |
          with open(
              "old.txt", "w", encoding="latin-1"
          ) as file:
              file.write("René\n")
          print(count_letters("old.txt"))
        expectedStdout: '4'
      - testCode: |
          with open(
              "old.txt", "w", encoding="latin-1"
          ) as file:
              file.write("Núñez\n")
          print(count_letters("old.txt"))
        expectedStdout: '5'
      - inputFiles: { plain.txt: "Margaret\n" }
        testCode: print(count_letters("plain.txt"))
        expectedStdout: '8'
        hidden: true
    hints:
      - A file has to be read with the same encoding that wrote it.
      - '`open()` takes a keyword argument called `encoding`.'
      - Write `open(filename, encoding="latin-1")`.

cards:
  - id: missing-file-exception
    stepId: first-run
    front: Which exception do you get when you open a file for reading and it doesn't exist?
    back: '`FileNotFoundError`'
  - id: what-encode-does
    stepId: text-is-numbers
    front: What does `"café".encode("utf-8")` give you?
    back: The bytes that store that text. There are five, because `é` takes two.
  - id: name-the-encoding
    stepId: say-which-encoding
    front: How do you make `open()` use UTF-8 on every computer?
    back: Pass `encoding="utf-8"`.
