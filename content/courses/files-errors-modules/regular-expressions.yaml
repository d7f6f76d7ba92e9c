id: regular-expressions
title: Regular expressions
xp: 10
introducedConcepts: [module:re]
steps:
  - id: search-by-shape
    kind: code
    title: Search for a shape
    body: |
      `find()` needs the exact text. But how do you look for "any number"? A **regular
      expression**, or regex, is a pattern that describes what text looks like.

      In a pattern, `\d` means any digit and `+` means "one or more of those".
      `re.findall()` returns every match, as a list of strings.

      The `r` before the quotes makes a **raw string**, in which Python leaves
      backslashes alone.
    code: |
      import re

      text = "Gate 7, seat 23, boards in 105 min"
      print(re.findall(r"\d+", text))
      print(re.findall(r"seat \d+", text))
    expectedOutput: |
      ['7', '23', '105']
      ['seat 23']

  - id: pattern-pieces
    kind: text
    title: A small kit goes a long way
    body: |
      Most characters simply match themselves. These say **what** to match:

      - `\d` a digit
      - `\w` a letter, digit or underscore
      - `[A-Z]` one character from that range
      - `.` anything but a newline, so write `\.` for a real dot

      These follow a piece, and say **how many**:

      - `+` one or more
      - `*` none or more
      - `?` none or one
      - `{3}` exactly three

      > Nobody remembers all of these. Build a pattern a piece at a time, and test as you go.

  - id: no-plus
    kind: quiz
    title: What does this print?
    code: |
      import re

      print(re.findall(r"\d", "Flat 12b"))
    isOutputPrediction: true
    choices: ["['12']", "['1']", "['1', '2']", "['1', '2', 'b']"]
    correctIndex: 2
    explanation: On its own, `\d` matches a single digit, so there are two matches. `\d+` would keep them together.
    choiceExplanations:
      - Does this pattern say "one or more"?
      - '`findall()` doesn''t stop at the first match.'
      - ''
      - A letter would fit `\w`, but that isn't the pattern here.

  - id: build-a-pattern
    kind: quiz
    format: fill-gaps
    title: Build a pattern
    body: 'Find the seat numbers: a capital letter, then one or more digits. The two pieces are joined to make one pattern.'
    code: |
      import re

      pattern = ____ + ____
      text = "Seats B7 and C12, gate 40"
      print(re.findall(pattern, text))
    answer: ['r"[A-Z]"', r"\d+"]
    distractors: [r"\d", r"\w", r"\d*"]
    expectedOutput: "['B7', 'C12']"
    explanation: '`[A-Z]` takes one capital, and `\d+` takes all the digits after it. With `*`, the `S` of `Seats` would match too.'

  - id: hashtags
    kind: exercise
    title: Collect the hashtags
    body: |
      A hashtag is a `#` followed by one or more letters, digits or underscores.
      Complete `find_tags(text)` to return a list of all the hashtags, in order.

      `find_tags("Up early! #run #5k")` returns `['#run', '#5k']`. Punctuation after a
      tag isn't part of it.
    starterCode: |
      import re

      def find_tags(text):
          # Return every match
          pass
    solution: |
      import re

      def find_tags(text):
          return re.findall(r"#\w+", text)
    incorrectSolutions:
      - |
        def find_tags(text):
            return [w for w in text.split() if w[0] == "#"]
    tests:
      - { testCode: 'print(find_tags("Up early! #run #5k"))', expectedStdout: "['#run', '#5k']" }
      - { testCode: 'print(find_tags("More #Cake, please"))', expectedStdout: "['#Cake']" }
      - { testCode: 'print(find_tags("Press # to hold"))', expectedStdout: '[]', hidden: true }
      - testCode: 'print(find_tags("#bake_off! #tea."))'
        expectedStdout: "['#bake_off', '#tea']"
        hidden: true
    expectedConcepts:
      anyOf: [library:re]
      message: That works. Can you find the tags with a regular expression too?
    hints:
      - 'The pattern has three pieces: the `#`, a kind of character, and how many.'
      - '`\w` matches a letter, digit or underscore, and `+` asks for at least one.'
      - Return `re.findall(r"#...", text)` with those two pieces filled in.

  - id: groups
    kind: code
    title: Pick out the parts
    body: |
      `re.search()` finds the first match. It returns a **match object**, or `None` if
      there is no match, so test it with `if`.

      Round brackets in a pattern mark a **group**: a part that you want back
      separately. `group(1)` is the first of them, and `group(0)` is the whole match.

      ```diagram
      kind: table
      expressions: [found.group(0), found.group(1), found.group(2)]
      ```
    code: |
      import re

      text = "Your table is at 19:45 tonight"
      found = re.search(r"(\d+):(\d{2})", text)
      if found:
          print(found.group(0))
          print("Hour", found.group(1))
          print("Minute", found.group(2))
    expectedOutput: |
      19:45
      Hour 19
      Minute 45

  - id: check-and-replace
    kind: code
    title: Check it, or change it
    body: |
      `re.fullmatch()` is like `search()`, except that the **whole** text has to fit.
      That makes it the one for checking what people type.

      `re.sub()`, short for substitute, replaces every match with other text. Here it
      hides a phone number.
    code: |
      import re

      for pin in ["4071", "40712"]:
          if re.fullmatch(r"\d{4}", pin):
              print(pin, "is valid")

      text = "Ring 07700 900123"
      print(re.sub(r"\d", "*", text))
    expectedOutput: |
      4071 is valid
      Ring ***** ******

  - id: read-a-pattern
    kind: quiz
    title: Read the pattern
    body: Which `price` passes this check?
    code: |
      re.fullmatch(r"\d+\.\d{2}", price)
    choices:
      - '`"4.25 each"`'
      - '`"3.5"`'
      - '`".99"`'
      - '`"120.50"`'
    correctIndex: 3
    explanation: One or more digits, a real dot, and then exactly two digits, with nothing else around them.
    choiceExplanations:
      - '`search()` would find a price in there, but `fullmatch()` allows nothing extra.'
      - How many digits does `{2}` ask for after the dot?
      - '`+` needs at least one digit before the dot.'
      - ''

  - id: booking-reference
    kind: exercise
    title: Tighten the check
    body: |
      A booking reference is exactly two capital letters, a dash and four digits, such
      as `KX-2048`, with nothing before or after.

      This check lets far too much through. Fix it, so that `is_reference("KX-2048")` is
      `True` but `is_reference("KX-20481")` is `False`.
    starterCode: |
      import re

      def is_reference(text):
          pattern = r"\w+-\d+"
          found = re.search(pattern, text)
          return found is not None
    solution: |
      import re

      def is_reference(text):
          pattern = r"[A-Z]{2}-\d{4}"
          found = re.fullmatch(pattern, text)
          return found is not None
    incorrectSolutions:
      - |
        import re
        def is_reference(text):
            return bool(re.search(r"[A-Z]{2}-\d{4}", text))
    tests:
      - testCode: |
          print(is_reference("KX-2048"))
          print(is_reference("KX-20481"))
        expectedStdout: "True\nFalse"
      - { testCode: 'print(is_reference("kx-2048"))', expectedStdout: 'False' }
      - testCode: |
          print(is_reference("ABC-1234"))
          print(is_reference("AB-123"))
          print(is_reference("ZA-0000"))
        expectedStdout: "False\nFalse\nTrue"
        hidden: true
    expectedConcepts:
      anyOf: [library:re]
      message: That works. Can you check it with a regular expression too?
    hints:
      - Both the pattern and the function that uses it are too easy-going.
      - '`[A-Z]{2}` is exactly two capitals, and `fullmatch()` allows nothing extra.'
      - Use the pattern `r"[A-Z]{2}-\d{4}"` with `re.fullmatch`.

cards:
  - id: find-numbers
    stepId: search-by-shape
    front: How do you get every run of digits in `text`, as a list of strings?
    back: '`re.findall(r"\d+", text)`'
  - id: why-raw
    stepId: search-by-shape
    front: Why are regex patterns written with an `r` in front, as in `r"\d+"`?
    back: It makes a raw string, so Python passes the backslashes on untouched.
  - id: no-match
    stepId: groups
    front: What does `re.search()` return when nothing matches?
    back: '`None`. Test the result before you call `group()` on it.'
  - id: whole-text
    stepId: check-and-replace
    front: Which function in `re` checks that the **whole** of a string fits a pattern?
    back: '`re.fullmatch()`'
