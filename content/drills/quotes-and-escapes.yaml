id: quotes-and-escapes
items:
  - id: two-line-sign
    format: fill-gaps
    body: Print the sign on two lines.
    code: |
      print('We____re____shut')
    answer: ['\''', '\n']
    distractors: ["'", '/n', '\t']
    expectedOutput: "We're\nshut"
    explanation: '`\''` is a quote that doesn''t end the string, and `\n` starts a new line. Both begin with a backslash.'

  - id: triple-quoted-note
    format: order-lines
    body: Print a note of three lines.
    code: |
      note = """Dear Al,
      Key's under the mat.
      Love, Jo"""
      print(note)
    expectedOutput: "Dear Al,\nKey's under the mat.\nLove, Jo"
    explanation: A triple-quoted string runs until the next triple quotes. It keeps its line breaks, and a quote inside needs no backslash.

  - id: early-closing-quote
    format: select-line
    body: This should print three lines of a story.
    code: |
      print('It's late')
      print('"Go," I said')
      print("He didn't")
    expectedOutput: "It's late\n\"Go,\" I said\nHe didn't"
    actualOutput: SyntaxError
    corrections:
      - { line: 1, code: 'print("It''s late")' }
    explanation: A string ends at the next quote of the kind that opened it. Wrap text with an apostrophe in double quotes.

  - id: count-the-escapes
    format: match-pairs
    pairs:
      - ['len("\n")', '1']
      - ['len("\\n")', '2']
      - ['len("a\tb")', '3']
      - ['len("a/nb")', '4']
    explanation: An escape sequence such as `\n`, `\t` or `\\` is one character. A forward slash has no special meaning.
