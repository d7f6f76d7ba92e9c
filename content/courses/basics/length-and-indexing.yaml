id: length-and-indexing
title: Length and indexing
xp: 10
introducedConcepts: [builtin:len, syntax:subscript]
steps:
  - id: count-characters
    kind: code
    title: How long is a piece of string?
    body: |
      A string is a row of **characters**. Every letter, digit,
      punctuation mark and space is one character.

      The `len` function returns a string's **length**: how many
      characters it has. The quotes around it don't count.
    code: |
      print(len("Paris"))
      print(len("On my way!"))
      print(len(""))
    expectedOutput: |
      5
      10
      0

  - id: characters-left
    kind: exercise
    title: Room on the ring
    body: |
      A jeweller can engrave up to 20 characters inside a ring. The
      program reads a message that fits. Print how many characters are
      still free. For `Love you`, print:

      ```output
      12 left
      ```
    starterCode: |
      message = input("Message: ")
    solution: |
      message = input("Message: ")
      print(20 - len(message), "left")
    incorrectSolutions:
      - |
        message = input("Message: ")
        print(20 - len("message"), "left")
    tests:
      - { stdin: Love you, expectedStdout: 12 left }
      - { stdin: Always, expectedStdout: 14 left }
      - { stdin: To the moon and back, expectedStdout: 0 left, hidden: true }
    hints:
      - Find how many characters the message uses, and take that from 20.
      - '`len(message)` is an integer, so you can use it in a calculation.'
      - 'Finish this line: `print(20 - ..., "left")`.'

  - id: index-from-zero
    kind: code
    title: Counting from zero
    body: |
      Each character has a numbered position, called its **index**. The
      numbering starts at 0, so think of it as "steps from the start".

      ```diagram
      kind: cells
      select: city[3]
      ```

      To get one character, write its index in **square brackets** after
      the string.

      > It's like the floors of a British building. The one that you start on is 0.
    code: |
      city = "TOKYO"
      print(city[0])
      print(city[3])
    expectedOutput: |
      T
      Y

  - id: predict-index
    kind: quiz
    title: What does this print?
    code: |
      fruit = "mango"
      print(fruit[2])
    isOutputPrediction: true
    choices: ['a', 'n', 'g', 'ma']
    correctIndex: 1
    explanation: '`m` is at index 0, `a` is at 1 and `n` is at 2.'
    choiceExplanations:
      - That is the second letter. Which number does Python start counting from?
      - ''
      - That is second from the end. This index counts from the start.
      - One index picks out exactly one character.

  - id: index-error
    kind: code
    title: One step too far
    body: |
      Because the counting starts at 0, the last index is always one less
      than the length. A five-letter word ends at index 4.

      Ask for a position that doesn't exist, and Python stops with an
      **IndexError**.
    code: |
      city = "TOKYO"
      print(len(city))
      print(city[5])
    expectedOutput: |
      5
    expectedError: 'IndexError: string index out of range'

  - id: negative-index
    kind: code
    title: Counting from the end
    body: |
      You often want the end of a string without knowing how long it is.
      A negative index counts backwards: `-1` is the last character, `-2`
      is the one before it, and so on.

      ```diagram
      kind: cells
      select: seat[-1]
      indexes: both
      ```

      On a plane, the seat letter comes last, whether the row has one
      digit or two.
    code: |
      seat = "7A"
      print(seat[-1])
      seat = "32F"
      print(seat[-1])
    expectedOutput: |
      A
      F

  - id: spot-index-error
    kind: quiz
    format: match-pairs
    title: Match each index
    code: |
      pin = "7392"
    pairs:
      - ['pin[1]', '"3"']
      - ['pin[-1]', '"2"']
      - ['pin[-4]', '"7"']
      - ['pin[len(pin)]', IndexError]
    explanation: Four characters have the indexes 0 to 3, or -4 to -1. The length, 4, is one step past the end.

  - id: crossword-clue
    kind: exercise
    title: A crossword clue
    body: |
      Ask for a word. Print its first letter, its last letter and its
      length, with a space between each. For `giraffe`, print:

      ```output
      g e 7
      ```
    starterCode: ''
    solution: |
      word = input("Word: ")
      print(word[0], word[-1], len(word))
    incorrectSolutions:
      - |
        word = input("Word: ")
        print(word[1], word[-1], len(word))
      - |
        word = input("Word: ")
        print(word[0], word[6], len(word))
    tests:
      - { stdin: giraffe, expectedStdout: g e 7 }
      - { stdin: owl, expectedStdout: o l 3 }
      - { stdin: hippopotamus, expectedStdout: h s 12, hidden: true }
    hints:
      - The word can be any length, so count from the end for its last letter.
      - You need index `0`, index `-1` and the `len` function.
      - 'After `word = input("Word: ")`, finish `print(word[0], ..., ...)`.'

cards:
  - id: length
    stepId: count-characters
    front: What is `len("a b")`?
    back: '`3`. `len` counts every character, spaces included.'
  - id: first-character
    stepId: index-from-zero
    front: How do you get the first character of the string `name`?
    back: '`name[0]`. Indexes start at 0.'
  - id: last-character
    stepId: negative-index
    front: How do you get the last character of the string `name`, whatever its length?
    back: '`name[-1]`'
  - id: index-error
    stepId: index-error
    front: What happens when Python runs `"cat"[3]`?
    back: It stops with an `IndexError`. The three characters are at indexes 0, 1 and 2.
