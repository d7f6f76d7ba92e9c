id: length-and-indexing
items:
  - id: both-ends
    format: fill-gaps
    body: Show the first and last letters.
    code: |
      city = "Paris"
      print(city[____])
      print(city[____])
    answer: ['0', '-1']
    distractors: ['1', '5']
    expectedOutput: "P\ns"
    explanation: Indexes start at 0, so five letters end at index 4. `-1` is always the last.

  - id: spell-by-index
    format: order-lines
    body: Spell a new word, one letter on each line.
    leadingCode: |
      word = "stream"
    code: |
      print(word[-1])
      print(word[4])
      print(word[1])
    expectedOutput: "m\na\nt"
    explanation: Counting starts at 0, so index 1 is the second letter and index 4 is the fifth. `-1` is the last.

  - id: last-of-the-code
    format: select-line
    body: This should show a code's length, then its last character.
    code: |
      code = "K7Q"
      size = len(code)
      print(size)
      print(code[size])
    expectedOutput: "3\nQ"
    actualOutput: "3\nIndexError"
    corrections:
      - { line: 4, code: 'print(code[size - 1])' }
    explanation: The last index is one less than the length. Three characters are at 0, 1 and 2.

  - id: letters-of-lemon
    format: match-pairs
    code: |
      word = "lemon"
    pairs:
      - ['word[1]', '"e"']
      - ['word[-1]', '"n"']
      - ['word[-2]', '"o"']
      - ['word[5]', IndexError]
    explanation: Five letters have the indexes 0 to 4. Negative indexes count back from the end, starting at -1.
