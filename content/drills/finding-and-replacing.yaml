id: finding-and-replacing
items:
  - id: dots-to-slashes
    format: fill-gaps
    body: Write the date with slashes.
    code: |
      day = "3.5.31"
      print(day.____(
          ____, ____
      ))
    answer: [replace, '"."', '"/"']
    distractors: [find, '""']
    expectedOutput: '3/5/31'
    explanation: '`replace` takes the text to look for, then the text to put in its place. It swaps every match.'

  - id: find-after-replacing
    format: order-lines
    body: Remove the spaces, then show the part before the dash.
    leadingCode: |
      code = "A B-12"
    code: |
      code = code.replace(" ", "")
      dash = code.find("-")
      print(code[:dash])
    expectedOutput: AB
    explanation: Removing a character moves everything after it. Find the index once the text has stopped changing.

  - id: after-the-at-sign
    format: select-line
    body: This should show where the `@` is, then everything after it.
    code: |
      email = "jo@site.uk"
      at = email.find("@")
      print(at)
      print(email[at:])
    expectedOutput: "2\nsite.uk"
    actualOutput: "2\n@site.uk"
    corrections:
      - { line: 4, code: 'print(email[at + 1:])' }
    explanation: '`find` gives the index of the `@` itself. Add 1 to start the slice just after it.'

  - id: search-the-cocoa
    format: match-pairs
    code: |
      word = "cocoa"
    pairs:
      - ['word.find("o")', '1']
      - ['word.count("o")', '2']
      - ['word.find("C")', '-1']
      - ['word.count("C")', '0']
    explanation: '`find` gives the first index, or -1 for no match, and `count` gives how many. Both are case-sensitive.'
