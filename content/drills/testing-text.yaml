id: testing-text
items:
  - id: holiday-photo
    format: fill-gaps
    body: Check that the file is a JPG with `sea` in its name.
    code: |
      name = "my_sea.jpg"
      if name.____(".jpg"):
          print("sea" ____ name)
    answer: [endswith, in]
    distractors: [startswith, '==', 'not in']
    expectedOutput: 'True'
    explanation: '`endswith()` checks only the end of the text. `in` looks anywhere inside it.'

  - id: lower-before-searching
    format: order-lines
    body: Spot the word `free`, however it is capitalised.
    code: |
      text = "FREE prize"
      text = text.lower()
      is_spam = "free" in text
      print(is_spam)
    expectedOutput: 'True'
    explanation: '`in` treats capitals as different characters, so make the text lower case before you search it.'

  - id: milk-on-the-label
    format: select-line
    body: This should warn when a label mentions milk.
    code: |
      label = "oats, milk, honey"
      if label in "milk":
          print("Has milk")
      else:
          print("No milk")
    expectedOutput: Has milk
    actualOutput: No milk
    corrections:
      - { line: 2, code: 'if "milk" in label:' }
    explanation: The piece that you are looking for goes before `in`, and the text to search goes after it.

  - id: letters-then-digits
    format: fill-gaps
    body: Check that the flight number is two letters, then digits.
    code: |
      code = "Ba249"
      print(code[:2].____())
      print(code[2:].____())
    answer: [isalpha, isdigit]
    distractors: [isupper, islower]
    expectedOutput: "True\nTrue"
    explanation: '`isalpha()` accepts letters of either case, and `isdigit()` accepts only digits. `Ba` is neither all capitals nor all small.'
