id: own-module
title: Your own module
xp: 10
introducedConcepts: [builtin:__name__]
steps:
  - id: any-file-is-a-module
    kind: code
    title: A module is just a file
    body: |
      Save some functions in `kitchen.py` and you've made a module called `kitchen`.
      Any program in the same directory can import it. That's how big programs are
      organised: several small files, each with one subject.

      In a lesson your code is `main.py`, so we've supplied the second file. Look
      inside: it's ordinary Python. In the Playground, tap **+** to add your own.
    inputFiles:
      kitchen.py: |
        CUP_ML = 240

        def convert_cups(cups):
            return cups * CUP_ML
    code: |
      import kitchen

      print(kitchen.CUP_ML)
      print(kitchen.convert_cups(3), "ml")
    expectedOutput: |
      240
      720 ml

  - id: use-the-postage-module
    kind: exercise
    title: Use a colleague's module
    body: |
      Your colleague keeps the shop's postal rates in `postage.py`. Its function
      `get_price(grams)` returns a price in pence.

      Use it to print the price for the weight that is typed. The rates often
      change, so import them rather than copying them. For `80`, print:

      ```output
      95p
      ```
    inputFiles:
      postage.py: |
        def get_price(grams):
            if grams <= 100:
                return 95
            return 210
    starterCode: |
      # Import the module here

      grams = int(input("Grams: "))
    solution: |
      import postage

      grams = int(input("Grams: "))
      print(f"{postage.get_price(grams)}p")
    incorrectSolutions:
      - |
        grams = int(input("Grams: "))
        print("95p" if grams <= 100 else "210p")
    tests:
      - { stdin: '80', expectedStdout: 95p }
      - { stdin: '450', expectedStdout: 210p }
      - stdin: '80'
        inputFiles:
          postage.py: |
            def get_price(grams):
                return grams * 2
        expectedStdout: 160p
        hidden: true
    expectedConcepts:
      anyOf: [syntax:import, syntax:from-import]
      message: That works. Can you get the price with an `import` of `postage`?
    hints:
      - A module's name is its file's name without the `.py`.
      - After `import postage`, call `postage.get_price(grams)`.
      - 'An f-string puts the `p` right next to the number: `print(f"{...}p")`.'

  - id: import-runs-the-file
    kind: code
    title: Importing runs the file
    body: |
      Where did that first line of output come from? The author of `tips.py` left a
      trial `print()` at the bottom.

      The first time a program imports a module, Python **runs the whole file**. That
      is how its functions get defined, but any other lines run too.

      Python keeps the result, so importing it again does nothing more.
    inputFiles:
      tips.py: |
        def get_tip(bill):
            return bill // 10

        print("Trying it:", get_tip(50))
    code: |
      import tips

      print("Tip:", tips.get_tip(80))
    expectedOutput: |
      Trying it: 5
      Tip: 8

  - id: import-in-order
    kind: quiz
    format: order-lines
    title: When does it run?
    body: "`shop.py` prints `Loading`, then sets `VAT` to 20. Imports usually go first, but this one doesn't."
    inputFiles:
      shop.py: |
        print("Loading")
        VAT = 20
    code: |
      print("Hello")
      import shop
      print(shop.VAT)
    expectedOutput: |
      Hello
      Loading
      20
    explanation: A module's lines run at the moment of the first `import`. Only after that can you use its names.

  - id: main-guard
    kind: code
    title: Run, or imported?
    body: |
      Every file has a variable called `__name__`. In an imported file, it holds the
      module's name. In the file that you ran, whatever that is called, it holds
      `"__main__"`.

      So code under `if __name__ == "__main__":` runs only when its file is the
      program. This is called a **main guard**. `tips.py` has one now, and stays quiet.

      ```diagram
      kind: table
      columns: [file, how, __name__]
      rows:
        - [main.py, run, '"__main__"']
        - [tips.py, imported, '"tips"']
      highlightColumns: [2]
      ```
    inputFiles:
      tips.py: |
        def get_tip(bill):
            return bill // 10

        if __name__ == "__main__":
            print("Trying it:", get_tip(50))
    code: |
      import tips

      print(tips.__name__)
      print(__name__)

      if __name__ == "__main__":
          print("Tip:", tips.get_tip(80))
    expectedOutput: |
      tips
      __main__
      Tip: 8

  - id: what-an-import-prints
    kind: quiz
    title: What does this print?
    body: |
      Here is `radio.py`, followed by the program that you run.

      ```python
      print("Tuning")
      if __name__ == "__main__":
          print("Playing")
      ```
    inputFiles:
      radio.py: |
        print("Tuning")
        if __name__ == "__main__":
            print("Playing")
    code: |
      import radio
      print("Done")
    isOutputPrediction: true
    choices: [Done, "Tuning\nDone", "Tuning\nPlaying\nDone", "Playing\nDone"]
    correctIndex: 1
    explanation: The import runs `radio.py`, but in there `__name__` is `"radio"`, so the guarded line is skipped.
    choiceExplanations:
      - An import runs the file, and one of its lines is outside the guard.
      - ''
      - What does `__name__` hold in a file that has been imported?
      - The guard is for code that should **not** run on import.

  - id: add-a-guard
    kind: exercise
    title: Make it safe to import
    body: |
      Other programs would like to use `get_initials`, but importing this file would
      make it ask for a name. Add a main guard.

      Run as a program, it should still print `AL` for `Ada Lovelace`. One test acts
      as if the file were being imported. Then it must define the function, but ask
      and print nothing.
    starterCode: |
      def get_initials(name):
          initials = ""
          for word in name.split():
              initials += word[0]
          return initials

      name = input("Name: ")
      print(get_initials(name))
    solution: |
      def get_initials(name):
          initials = ""
          for word in name.split():
              initials += word[0]
          return initials

      if __name__ == "__main__":
          name = input("Name: ")
          print(get_initials(name))
    incorrectSolutions:
      - |
        def get_initials(name):
            return "".join(word[0] for word in name.split())
        name = input("Name: ")
        if __name__ == "__main__":
            print(get_initials(name))
    tests:
      - { stdin: Ada Lovelace, expectedStdout: AL }
      - setupCode: __name__ = "initials"
        testCode: |
          # As if imported: there is no input
          print(get_initials("Mary Seacole"))
        expectedStdout: MS
      - { stdin: Chien Shiung Wu, expectedStdout: CSW, hidden: true }
    hints:
      - The function stays where it is. Only the last two lines belong to the program.
      - 'The guard is `if __name__ == "__main__":`, with two underscores on each side of both words.'
      - Indent both the `input()` line and the `print()` line under the guard.

  - id: unlucky-file-name
    kind: quiz
    title: An unlucky name
    body: On a computer, you save a raffle program as `random.py`. Now another program in that directory fails with `module 'random' has no attribute 'randint'`. Why?
    choices:
      - Only one program at a time can import `random`
      - The raffle has overwritten the standard library
      - '`import random` now finds your file first'
    correctIndex: 2
    explanation: Python looks beside your program before it looks in the standard library. Rename the file `raffle.py` and all is well.
    choiceExplanations:
      - Any number of programs can import the same module.
      - Python's own `random.py` is safe in another directory. It just isn't being reached.
      - ''

cards:
  - id: import-own-file
    stepId: any-file-is-a-module
    front: How do you import your own file `kitchen.py` from a program beside it?
    back: '`import kitchen`, without the `.py`.'
  - id: import-runs-code
    stepId: import-runs-the-file
    front: What happens to a module's top-level code when the module is first imported?
    back: All of it runs, including any `print()` or `input()` calls.
  - id: main-guard
    stepId: main-guard
    front: 'When does code under `if __name__ == "__main__":` run?'
    back: Only when that file is run as the program, not when it is imported.
