id: quotes-and-escapes
title: Quotes and escapes
xp: 10
steps:
  - id: two-kinds-of-quote
    kind: code
    title: Quotes inside quotes
    body: |
      A string can be wrapped in double quotes or in single quotes.
      `"tea"` and `'tea'` are exactly the same.

      Why have both? A string ends at the next quote of the kind that
      opened it. So when your text contains one kind, wrap it in the
      other. An apostrophe counts as a single quote.
    code: |
      print("It's nearly six o'clock")
      print('Press "Start" to begin')
    expectedOutput: |
      It's nearly six o'clock
      Press "Start" to begin

  - id: spot-broken-quote
    kind: quiz
    format: select-line
    title: Find the broken string
    body: One of these signs stops the whole program.
    code: |
      print("We're open")
      print('Say "cheese"')
      print('No entry')
      print('Don't park here')
    expectedOutput: |
      We're open
      Say "cheese"
      No entry
      Don't park here
    actualOutput: SyntaxError
    corrections:
      - { line: 4, code: print("Don't park here") }
    explanation: The apostrophe in `Don't` ends a string that began with a single quote. Wrap that text in double quotes.

  - id: escape-sequences
    kind: code
    title: The backslash
    body: |
      Inside a string, a **backslash**, `\`, gives the next character a
      special meaning. The pair is called an **escape sequence**, and it
      stands for a single character.

      - `\"` or `\'` is a quote that doesn't end the string.
      - `\n` is a **newline**, which starts a new line.
      - `\t` is a **tab**, a wide gap.
      - `\\` is one real backslash.

      > A backslash leans backwards. The slash that divides, `/`, leans forwards.
    code: |
      print("It's a 12\" pizza")
      print("Olives\nPeppers")
      print("C:\\Recipes")
    expectedOutput: |
      It's a 12" pizza
      Olives
      Peppers
      C:\Recipes

  - id: predict-escape-length
    kind: quiz
    title: What does this print?
    code: |
      options = "Yes\nNo"
      print(len(options))
    isOutputPrediction: true
    choices: ['6', '7', '5', '2']
    correctIndex: 0
    explanation: There are five letters and one newline. `\n` takes two keys to type, but it is a single character.
    choiceExplanations:
      - ''
      - That counts the backslash and the `n` separately. What do they stand for together?
      - You can't see a newline, but like a space, it still counts.
      - The text would fill two lines, but `len` counts characters.

  - id: fix-windows-path
    kind: exercise
    title: The vanishing letters
    body: |
      On Windows, the location of a file is written with backslashes.
      This program tries to print one, but it comes out mangled. Run it to
      see, then fix line 1. For `plan.txt`, print:

      ```output
      C:\trips\norway\plan.txt
      ```
    starterCode: |
      directory = "C:\trips\norway\\"
      file_name = input("File: ")
      print(directory + file_name)
    solution: |
      directory = "C:\\trips\\norway\\"
      file_name = input("File: ")
      print(directory + file_name)
    incorrectSolutions:
      - |
        directory = "C:\trips\\norway\\"
        file_name = input("File: ")
        print(directory + file_name)
    tests:
      - { stdin: plan.txt, expectedStdout: 'C:\trips\norway\plan.txt' }
      - { stdin: fjord.jpg, expectedStdout: 'C:\trips\norway\fjord.jpg' }
      - { stdin: tickets.pdf, expectedStdout: 'C:\trips\norway\tickets.pdf', hidden: true }
    hints:
      - Python is reading `\t` as a tab and `\n` as a newline.
      - It takes two backslashes in the code to make one in the string. The pair at the end is already right.
      - Add a second backslash before `trips`, and another before `norway`.

  - id: triple-quotes
    kind: code
    title: Several lines at once
    body: |
      A long message full of `\n` is hard to read. Open a string with
      **triple quotes**, `"""`, and it can run over as many lines as you
      like, until the next `"""`.

      The line breaks are kept, and ordinary quotes inside need no
      backslash. Put an `f` in front and it's an f-string too.
    code: |
      name = "Gran"
      postcard = f"""Dear {name},
      The "sea view" is a car park.
      We're having a lovely time."""
      print(postcard)
    expectedOutput: |
      Dear Gran,
      The "sea view" is a car park.
      We're having a lovely time.

  - id: poster-review
    kind: exercise
    title: Quote the critic
    body: |
      The program reads a few words from a film review, then the critic's
      name. Print the words inside double quotes, with the name on the
      next line after a dash and a space. For `A triumph` and `Joy Mensah`,
      print:

      ```output
      "A triumph"
      - Joy Mensah
      ```
    starterCode: |
      review = input("Review: ")
      critic = input("Critic: ")
    solution: |
      review = input("Review: ")
      critic = input("Critic: ")
      print(f'"{review}"')
      print("-", critic)
    incorrectSolutions:
      - |
        review = input("Review: ")
        critic = input("Critic: ")
        print(f"{review}")
        print("-", critic)
      - |
        review = input("Review: ")
        critic = input("Critic: ")
        print(f'"{review}"/n- {critic}')
    tests:
      - { stdin: "A triumph\nJoy Mensah", expectedStdout: "\"A triumph\"\n- Joy Mensah" }
      - { stdin: "Too long\nLars Berg", expectedStdout: "\"Too long\"\n- Lars Berg" }
      - { stdin: "Don't miss it\nAiko", expectedStdout: "\"Don't miss it\"\n- Aiko", hidden: true }
    hints:
      - The double quotes have to be part of the string, not the marks around it.
      - Wrap an f-string in single quotes, or write each double quote as `\"`.
      - 'The first new line can be `print(f''"{review}"'')`. Then print a dash and the critic.'

cards:
  - id: quote-in-string
    stepId: two-kinds-of-quote
    front: How can you put double quotes inside a string?
    back: |
      Wrap it in single quotes, or put a backslash before each one.

      ```python
      print('Say "hi"')
      print("Say \"hi\"")
      ```

      ```output
      Say "hi"
      Say "hi"
      ```
  - id: newline
    stepId: escape-sequences
    front: What does `\n` mean inside a string?
    back: A newline, the single character that starts a new line.
  - id: backslash
    stepId: escape-sequences
    front: How do you put one real backslash in a string?
    back: 'Type two: `\\`.'
  - id: triple-quotes
    stepId: triple-quotes
    front: How do you write a string that runs over several lines of code?
    back: Put triple quotes, `"""`, at each end.
