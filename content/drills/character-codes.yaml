id: character-codes
items:
  - id: next-grade
    format: fill-gaps
    body: Print the grade that comes after B.
    code: |
      code = ____("B")
      print(____(code + 1))
    answer: [ord, chr]
    distractors: [int, str]
    expectedOutput: C
    explanation: '`ord()` gives a number that you can add to, and `chr()` turns the result back into a character.'

  - id: letter-to-position
    format: order-lines
    body: Print the position of E in the alphabet, counting A as 1.
    code: |
      letter = "E"
      n = ord(letter)
      n = n - ord("A")
      print(n + 1)
    expectedOutput: '5'
    explanation: Subtracting the code of `"A"` gives the distance from the start of the alphabet.

  - id: digits-of-a-code
    format: select-line
    body: This should print the letter after k.
    code: |
      code = ord("k")
      code += 1
      letter = str(code)
      print(letter)
    expectedOutput: l
    actualOutput: '108'
    corrections:
      - { line: 3, code: letter = chr(code) }
      - { line: 4, code: print(chr(code)) }
    explanation: "`str()` writes out the number's digits. `chr()` gives the character with that code."

  - id: compare-by-code
    format: match-pairs
    pairs:
      - ['max("a", "Z")', '"a"']
      - ['min("a", "Z")', '"Z"']
      - [chr(ord("a") + 2), '"c"']
      - [ord("ab"), TypeError]
    explanation: Capitals have lower codes than small letters. `ord()` takes exactly one character.
