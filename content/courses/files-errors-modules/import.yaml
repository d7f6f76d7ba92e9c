id: import
title: import
xp: 10
introducedConcepts: [syntax:import-alias, module:string, module:math]
steps:
  - id: standard-library
    kind: text
    title: Someone has written it already
    body: |
      You've borrowed from `random`, `csv`, `json` and more. Each is a **module**: a
      collection of ready-made functions, classes and values on one subject.

      Python comes with about two hundred of them, known together as the **standard
      library**. Before you write something that feels like a common chore, it's
      worth asking whether it is in there.

      First, let's see what `import` really does, and the three ways to write it.

  - id: whole-module
    kind: code
    title: Import the whole module
    body: |
      `import math` creates one new name, `math`. The module is an object, and its
      contents are its attributes.

      Some are functions, like `sqrt()` for a square root. Others are plain values
      and take no brackets, like `pi`, or the handy alphabets in the `string` module.
      By custom, imports go at the top of the file.
    code: |
      import math
      import string

      print(math.sqrt(81))
      print(math.pi)
      print(string.ascii_uppercase)
      print(string.digits)
      print("?" in string.punctuation)
    expectedOutput: |
      9.0
      3.141592653589793
      ABCDEFGHIJKLMNOPQRSTUVWXYZ
      0123456789
      True

  - id: strip-punctuation
    kind: exercise
    title: Clean up a search
    body: |
      A search box should ignore punctuation. Write `clean_query(text)` to return
      the text without any of the characters in `string.punctuation`. Keep
      everything else as it is, and remember the import.

      `clean_query("What's on?!")` returns `"Whats on"`.
    starterCode: ''
    solution: |
      import string

      def clean_query(text):
          result = ""
          for char in text:
              if char not in string.punctuation:
                  result += char
          return result
    incorrectSolutions:
      - |
        def clean_query(text):
            for char in "'?!.,":
                text = text.replace(char, "")
            return text
    tests:
      - { testCode: 'print(clean_query("What''s on?!"))', expectedStdout: Whats on }
      - { testCode: 'print(clean_query("bus (no. 42)"))', expectedStdout: bus no 42 }
      - { testCode: 'print(clean_query("#sale: 50% off"))', expectedStdout: sale 50 off, hidden: true }
    expectedConcepts:
      anyOf: [library:string.punctuation]
      message: That works. Can you import `string` and use its `punctuation`?
    hints:
      - Build a new string from the characters that you want to keep.
      - After `import string`, you can test `char not in string.punctuation`.
      - Start with `result = ""`, add each character that passes the test, and return `result`.

  - id: from-and-as
    kind: code
    title: Pick a name, or rename it
    body: |
      You know the second way already. `from math import pi` brings in just that name,
      so you use it with no `math.` in front.

      Adding `as` imports something under a name that you choose, called an
      **alias**. It works on a single name, as here, or on a whole module, as in
      `import datetime as dt`.
    code: |
      from math import pi
      from string import ascii_uppercase as rows

      # The area of a pizza of radius 15
      print(round(pi * 15 ** 2))

      for row in rows[:3]:
          print("Row", row)
    expectedOutput: |
      707
      Row A
      Row B
      Row C

  - id: only-that-name
    kind: quiz
    format: select-line
    title: Only that name
    body: This should print a square root, then round another one.
    code: |
      from math import sqrt

      print(sqrt(16))
      side = math.sqrt(50)
      print(round(side))
    expectedOutput: |
      4.0
      7
    actualOutput: |
      4.0
      NameError
    corrections:
      - { line: 4, code: side = sqrt(50) }
    explanation: '`from math import sqrt` creates only the name `sqrt`. There is no name `math` until you write `import math`.'

  - id: name-clash
    kind: quiz
    title: Spot the error
    body: This should keep only the digits of a phone number, but it prints an empty line. Why?
    code: |
      from string import digits

      digits = ""
      for char in "020-7946":
          if char in digits:
              digits += char
      print(digits)
    choices:
      - The imported `digits` holds ints, not text
      - Line 3 gives the imported name a different value
      - '`digits` needs brackets after it'
    correctIndex: 1
    explanation: An imported name is a variable like any other. With `import string`, the name would be `string.digits`, and nothing could clash with it.
    choiceExplanations:
      - It is the string `"0123456789"`, which is just what this job needs.
      - ''
      - It's a plain value, not a function.

  - id: square-plot
    kind: exercise
    title: Supply the import
    body: |
      You've copied this from a gardening forum. It reads the area of a square plot
      and prints the length of a side, but its import got left behind.

      Add one line at the top so that the rest works unchanged. For `49`, it prints:

      ```output
      Side: 7.0
      ```
    starterCode: |
      # Add the import here

      area = int(input("Area: "))
      side = maths.sqrt(area)
      print(f"Side: {side:.1f}")
    solution: |
      import math as maths

      area = int(input("Area: "))
      side = maths.sqrt(area)
      print(f"Side: {side:.1f}")
    incorrectSolutions:
      - |
        import math
        side = maths.sqrt(int(input("Area: ")))
        print(f"Side: {side:.1f}")
    tests:
      - { stdin: '49', expectedStdout: 'Side: 7.0' }
      - { stdin: '200', expectedStdout: 'Side: 14.1' }
      - { stdin: '1', expectedStdout: 'Side: 1.0', hidden: true }
    expectedConcepts:
      anyOf: [syntax:import-alias]
      message: That works. Can you do it with a single import that uses `as`?
    hints:
      - The code says `maths`, but Python's module is called `math`.
      - An alias lets you import a module under another name.
      - Write `import math as ...`.

cards:
  - id: standard-library
    stepId: standard-library
    front: What is Python's **standard library**?
    back: The modules that come with Python, such as `math` and `json`. There is nothing to install.
  - id: alias-syntax
    stepId: from-and-as
    front: How do you import the module `datetime` under the name `dt`?
    back: '`import datetime as dt`'
  - id: from-import-name
    stepId: only-that-name
    front: After `from math import sqrt`, why does `math.sqrt(16)` fail?
    back: Only the name `sqrt` was created, not `math`. Call `sqrt(16)`.
