id: looping-over-text
items:
  - id: spell-a-code
    format: fill-gaps
    body: Spell out the code, one character on each line.
    code: |
      code = "B52"
      for ____ in ____:
          print(mark)
    answer: [mark, code]
    distractors: ['"code"', 'len(code)', 'range(3)']
    expectedOutput: "B\n5\n2"
    explanation: Put the string itself after `in`. The loop variable holds each character in turn.

  - id: double-each-letter
    format: order-lines
    body: Double every letter, and print the result once.
    code: |
      echo = ""
      for letter in "hey":
          echo += letter * 2
      print(echo)
    expectedOutput: hheeyy
    explanation: Start with an empty string before the loop, add to it inside, and use it afterwards.

  - id: only-one-initial
    format: select-line
    body: This should collect the capital letters.
    code: |
      initials = ""
      for letter in "Ada King":
          if letter.isupper():
              initials = letter
      print(initials)
    expectedOutput: AK
    actualOutput: K
    corrections:
      - { line: 4, code: '        initials += letter' }
    explanation: '`=` replaces what was collected so far. `+=` joins each new letter to the end.'

  - id: front-or-back
    format: match-pairs
    code: |
      a = ""
      b = ""
      for letter in "ten":
          a = letter + a
          b = b + letter
    pairs:
      - ['a', '"net"']
      - ['b', '"ten"']
      - [letter, '"n"']
    explanation: Joining each letter to the front reverses the text. After the loop, `letter` still holds the last character.
