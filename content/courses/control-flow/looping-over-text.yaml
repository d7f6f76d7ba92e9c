id: looping-over-text
title: Looping over text
xp: 10
steps:
  - id: spell-it-out
    kind: code
    title: Could you spell that?
    body: |
      A `for` loop doesn't need a range. Put a string after `in`, and the
      loop makes one pass for each **character**, from left to right.

      You don't have to count anything or look up indexes. The loop
      variable holds the character itself, and the loop ends when the text
      runs out.
    code: |
      name = "Niamh"
      for letter in name:
          print(letter.upper())
    expectedOutput: |
      N
      I
      A
      M
      H

  - id: how-many-beeps
    kind: quiz
    title: How many beeps?
    code: |
      for character in "Row 12":
          print("beep")
    choices: ['2', '5', '6', '12']
    correctIndex: 2
    explanation: Three letters, one space and two digits make six characters, so there are six passes.
    choiceExplanations:
      - You see two words, but the loop knows nothing about words.
      - A loop over text skips nothing. What counts as a character?
      - ''
      - Inside quotes, `12` is only text. It doesn't tell the loop how often to run.

  - id: if-inside-a-loop
    kind: code
    title: Decide on every pass
    body: |
      Put an `if` inside the loop, and Python asks its question afresh for
      each character. This one picks out the capital letters.

      Look at the indentation. The `if` is four spaces in, because it
      belongs to the loop. The `print()` is eight spaces in, because it
      belongs to the `if` as well.
    code: |
      name = "Papua New Guinea"
      for letter in name:
          if letter.isupper():
              print(letter)
    expectedOutput: |
      P
      N
      G

  - id: username-check
    kind: exercise
    title: What's wrong with my username?
    body: |
      A website allows only letters in usernames. Print `Remove` and the
      character for each one that is **not** a letter, in order. Finish
      with `Checked`, even if nothing was wrong. For `li.wei7`:

      ```output
      Remove .
      Remove 7
      Checked
      ```
    starterCode: |
      name = input("Username: ")
    solution: |
      name = input("Username: ")
      for character in name:
          if not character.isalpha():
              print("Remove", character)
      print("Checked")
    incorrectSolutions:
      - |
        for character in input():
            if character.isdigit():
                print("Remove", character)
        print("Checked")
    expectedConcepts:
      anyOf: [syntax:for, syntax:generator-expression, syntax:list-comprehension]
      message: That works. Can you go through the characters with a `for` loop?
    tests:
      - { stdin: li.wei7, expectedStdout: "Remove .\nRemove 7\nChecked" }
      - { stdin: Amara, expectedStdout: Checked }
      - { stdin: '-bo-', expectedStdout: "Remove -\nRemove -\nChecked", hidden: true }
    hints:
      - Visit each character and ask one question about it.
      - '`isalpha()` is true for a letter, so you want `not` in front of it.'
      - Inside `for character in name:`, write `if not character.isalpha():`. Print `Checked` with no indentation.

  - id: build-a-string
    kind: code
    title: Build a new string
    body: |
      Instead of printing characters, you can collect them. Start with an
      empty string **before** the loop, join a piece on with `+=` in each
      pass, and use the result **after** the loop.

      This turns a phrase into a puzzle by hiding its vowels.

      ```diagram
      kind: table
      code: |
        puzzle = ""
        for letter in "apple":
            puzzle += "_" if letter in "aeiou" else letter
      loop: [letter, puzzle]
      highlightColumns: [2]
      caption: The first five passes.
      ```
    code: |
      puzzle = ""
      for letter in "apple pie":
          if letter in "aeiou":
              puzzle += "_"
          else:
              puzzle += letter
      print(puzzle)
    expectedOutput: |
      _ppl_ p__

  - id: join-at-the-front
    kind: quiz
    title: What does this print?
    body: Follow `result` through the passes, one letter at a time.
    code: |
      result = ""
      for letter in "pots":
          result = letter + result
      print(result)
    isOutputPrediction: true
    choices: ['pots', 's', 'spot', 'stop']
    correctIndex: 3
    explanation: Each letter goes in front of those collected so far, giving `p`, `op`, `top` and finally `stop`.
    choiceExplanations:
      - That would be `result + letter`. With strings, the order matters.
      - '`result` appears on the right of the `=` too, so earlier letters are kept.'
      - The last letter does go to the front, but so did each letter before it.
      - ''

  - id: space-it-out
    kind: quiz
    format: order-lines
    title: Add the dots
    body: Put a dot after every letter, then show the result once.
    code: |
      dotted = ""
      for letter in "RSVP":
          dotted += letter
          dotted += "."
      print(dotted)
    expectedOutput: R.S.V.P.
    explanation: Start with an empty string before the loop, add to it in each pass, and print it afterwards.

  - id: tidy-phone-number
    kind: exercise
    title: Tidy a phone number
    body: |
      People write phone numbers with spaces, dashes and all sorts.
      Complete the program so that `digits` collects only the digits, in
      order. For `(020) 555-0199`, it prints:

      ```output
      0205550199
      ```
    starterCode: |
      phone = input("Phone: ")
      digits = ""
      # Add the loop here.

      print(digits)
    solution: |
      phone = input("Phone: ")
      digits = ""
      for character in phone:
          if character.isdigit():
              digits += character
      print(digits)
    incorrectSolutions:
      - |
        digits = ""
        for character in input():
            if character.isdigit():
                digits = character
        print(digits)
    expectedConcepts:
      anyOf: [syntax:for, syntax:generator-expression, syntax:list-comprehension]
      message: That works. Can you go through the characters with a `for` loop?
    tests:
      - { stdin: '(020) 555-0199', expectedStdout: '0205550199' }
      - { stdin: '555 0142', expectedStdout: '5550142' }
      - { stdin: 'tel. +44/7700', expectedStdout: '447700', hidden: true }
    hints:
      - Rather than removing what you don't want, keep what you do.
      - Loop over `phone` and test each character with `isdigit()`.
      - Inside the loop, under `if character.isdigit():`, write `digits += ...`.

cards:
  - id: loop-over-string
    stepId: spell-it-out
    front: In `for item in "a cat":`, what does `item` hold on each pass?
    back: One character, from left to right. The space gets a pass too.
  - id: build-string
    stepId: build-a-string
    front: You want to build up a string with `+=` in a loop. What must come before the loop?
    back: A starting value, usually the empty string, as in `result = ""`.
  - id: two-levels
    stepId: if-inside-a-loop
    front: How far do you indent a line that is inside an `if` that is inside a loop?
    back: Two levels, which is eight spaces. Each block adds four.
