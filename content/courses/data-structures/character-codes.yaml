id: character-codes
title: Characters are numbers
xp: 10
introducedConcepts: [builtin:ord, builtin:chr]
steps:
  - id: ord-and-chr
    kind: code
    title: A number for every character
    body: |
      Inside a computer, text is numbers. A worldwide standard called
      **Unicode** gives every character its own number, or **code**.

      `ord()` turns a character into its code, and `chr()` turns a code back.

      ```diagram
      kind: table
      code: |
        codes = {char: ord(char) for char in "ABZa"}
      value: codes
      columns: [Character, Code]
      ```

      > Strings are compared by their codes. That's why `"Zoo"` sorts before
      > `"ant"`.
    code: |
      print(ord("A"), ord("B"), ord("Z"))
      print(ord("a"), ord("£"))
      print(chr(67))
      print(chr(ord("m") + 1))
    expectedOutput: |
      65 66 90
      97 163
      C
      n

  - id: codes-and-letters
    kind: quiz
    format: match-pairs
    title: Codes and letters
    body: The code of `"A"` is 65.
    pairs:
      - [ord("C"), '67']
      - [chr(66), '"B"']
      - [chr(ord("C") + 1), '"D"']
      - [ord("C") - 65, '2']
    explanation: The capitals have consecutive codes, so adding and subtracting moves you along the alphabet.

  - id: row-letters
    kind: exercise
    title: Label the rows
    body: |
      A theatre labels its rows A, B, C and so on. Complete `list_rows` to
      return the first `count` labels, up to 26.

      `list_rows(3)` returns `["A", "B", "C"]`.
    starterCode: |
      def list_rows(count):
          # Count up from the code of "A"
    solution: |
      def list_rows(count):
          rows = []
          for index in range(count):
              rows.append(chr(ord("A") + index))
          return rows
    otherSolutions:
      - |
        def list_rows(count):
            codes = range(65, 65 + count)
            return list(map(chr, codes))
    incorrectSolutions:
      - |
        def list_rows(count):
            rows = []
            for index in range(count):
                rows.append(chr(ord("A") + index + 1))
            return rows
    expectedConcepts:
      anyOf: [builtin:chr]
      message: That works. Can you make each letter from its code, with `chr()`?
    tests:
      - testCode: print(list_rows(3))
        expectedStdout: "['A', 'B', 'C']"
      - testCode: print(list_rows(0))
        expectedStdout: '[]'
      - testCode: print("".join(list_rows(26)))
        expectedStdout: ABCDEFGHIJKLMNOPQRSTUVWXYZ
        hidden: true
    hints:
      - Row B is one code after A, and row C is two after.
      - Loop over `range(count)`, add to the code of `"A"`, and convert back.
      - Each label is `chr(ord("A") + index)`.

  - id: wrap-around
    kind: code
    title: Round the end of the alphabet
    body: |
      After `z` comes `{`, which is no use for a secret message. To wrap round
      to `a`, take three steps:

      - Subtract the code of `"a"`, to get a position from 0 to 25.
      - Move along, and use `% 26` to stay in that range.
      - Add the code of `"a"` back on.
    code: |
      base = ord("a")
      for letter in "axz":
          index = ord(letter) - base
          index = (index + 3) % 26
          print(letter, chr(base + index))
    expectedOutput: |
      a d
      x a
      z c

  - id: one-letter-back
    kind: quiz
    format: order-lines
    title: One letter back
    body: Find the letter before `a`, wrapping round.
    code: |
      n = ord("a") - 97
      n = n - 1
      n = n % 26
      n = n + 97
      print(chr(n))
    expectedOutput: z
    explanation: Wrap after moving, while the number is still a position in the alphabet. `-1 % 26` is 25.

  - id: hide-the-spoiler
    kind: exercise
    title: Hide the spoiler
    body: |
      Write `shift_text(text, steps)` to return the text with each letter
      moved `steps` places along the alphabet, wrapping round. `steps` may be
      negative.

      Capitals stay capitals. Anything outside A to Z and a to z, such as `!`
      or `é`, stays as it is.

      `shift_text("Zoe wins!", 1)` returns `"Apf xjot!"`.
    starterCode: ''
    solution: |
      def shift_char(char, steps):
          if "a" <= char <= "z":
              base = ord("a")
          elif "A" <= char <= "Z":
              base = ord("A")
          else:
              return char
          index = (ord(char) - base + steps) % 26
          return chr(base + index)

      def shift_text(text, steps):
          result = ""
          for char in text:
              result += shift_char(char, steps)
          return result
    otherSolutions:
      - |
        def shift_text(text, steps):
            abc = "abcdefghijklmnopqrstuvwxyz"
            cut = steps % 26
            new = abc[cut:] + abc[:cut]
            table = dict(zip(abc + abc.upper(),
                             new + new.upper()))
            return "".join(
                table.get(c, c) for c in text)
    incorrectSolutions:
      - |
        def shift_char(char, steps):
            if "a" <= char <= "z":
                base = ord("a")
            elif "A" <= char <= "Z":
                base = ord("A")
            else:
                return char
            index = (ord(char) - base + steps)
            return chr(base + index)

        def shift_text(text, steps):
            result = ""
            for char in text:
                result += shift_char(char, steps)
            return result
      - |
        def shift_char(char, steps):
            if char.islower():
                base = ord("a")
            elif "A" <= char <= "Z":
                base = ord("A")
            else:
                return char
            index = (ord(char) - base + steps) % 26
            return chr(base + index)

        def shift_text(text, steps):
            result = ""
            for char in text:
                result += shift_char(char, steps)
            return result
    expectedConcepts:
      anyOf: [builtin:ord, builtin:chr]
      message: That works. Can you move the letters by their codes, with `ord()` and `chr()`?
    tests:
      - testCode: print(shift_text("Zoe wins!", 1))
        expectedStdout: Apf xjot!
      - testCode: print(shift_text("A café", -2))
        expectedStdout: Y aydé
      - testCode: print(shift_text("Lazy [4] {MAZE}", 27))
        expectedStdout: Mbaz [4] {NBAF}
        hidden: true
    hints:
      - Write a helper that shifts one character, then use it on each in turn.
      - '`"a" <= char <= "z"` tests for a small letter. Choose `ord("a")` or `ord("A")` as the base, or leave the character alone.'
      - The new letter is `chr(base + (ord(char) - base + steps) % 26)`.

cards:
  - id: character-to-code
    stepId: ord-and-chr
    front: Which functions turn a character into its number, and back?
    back: '`ord()` gives the number, and `chr()` gives the character.'
  - id: capitals-sort-first
    stepId: ord-and-chr
    front: Why is `"Z" < "a"` true?
    back: Strings are compared by their character codes, and A to Z come before a to z.
  - id: alphabet-position
    stepId: wrap-around
    front: How do you find a small letter's position in the alphabet, from 0?
    back: '`ord(letter) - ord("a")`'
