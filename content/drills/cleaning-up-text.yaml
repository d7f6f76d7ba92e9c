id: cleaning-up-text
items:
  - id: tidy-a-city
    format: fill-gaps
    body: Trim the spaces and fix the capitals.
    code: |
      city = "  new york "
      city = city.____().____()
      print(f"To {city}!")
    answer: [strip, title]
    distractors: [capitalize, lstrip, upper]
    otherAnswers: [[title, strip]]
    expectedOutput: To New York!
    explanation: '`strip()` trims both ends. `title()` gives every word a capital, while `capitalize()` gives only the first word one.'

  - id: trim-before-capital
    format: order-lines
    body: Tidy the reply so that it starts with a capital.
    code: |
      reply = " thank you"
      reply = reply.strip()
      reply = reply.capitalize()
      print(reply)
    expectedOutput: Thank you
    explanation: '`capitalize()` gives a capital only to the very first character. Until you strip the text, that is a space.'

  - id: postcode-capitals
    format: select-line
    body: This should trim a postcode and put it in capitals.
    code: |
      code = " ls1 4ap "
      code.upper()
      code = code.strip()
      print(code)
    expectedOutput: LS1 4AP
    actualOutput: ls1 4ap
    corrections:
      - { line: 2, code: 'code = code.upper()' }
      - { line: 3, code: 'code = code.strip().upper()' }
    explanation: A string method returns a new string and leaves the original alone. Assign the result to keep it.

  - id: four-kinds-of-case
    format: match-pairs
    code: |
      sign = "no ENTRY"
    pairs:
      - ['sign.title()', '"No Entry"']
      - ['sign.capitalize()', '"No entry"']
      - ['sign.lower()', '"no entry"']
      - ['sign.strip()', '"no ENTRY"']
    explanation: '`title()` starts each word with a capital, and `capitalize()` only the first. `strip()` trims the ends, never the middle.'
