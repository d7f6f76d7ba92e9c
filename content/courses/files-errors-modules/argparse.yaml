id: argparse
title: Command-line tools
xp: 10
introducedConcepts: [module:argparse]
steps:
  - id: positional
    kind: code
    title: Describe your arguments
    body: |
      With `sys.argv`, you count, convert and check every argument yourself.
      With `argparse`, you describe them, and it does the rest.

      These two are **positional**: they are required, and recognised by their
      order. `type` is the function that converts the text.

      Our list stands in for `python3 split.py 90 4`. With no list,
      `parse_args()` reads the real arguments.

      > To give real ones in the Playground, tap **+**, then **Arguments**.
    code: |
      from argparse import ArgumentParser

      parser = ArgumentParser()
      parser.add_argument("bill", type=float)
      parser.add_argument("people", type=int)

      args = parser.parse_args(["90", "4"])
      print(args.bill / args.people)
    expectedOutput: '22.5'

  - id: still-a-string
    kind: quiz
    format: select-line
    title: Too many shoes
    body: This should print the number of shoes in 6 pairs.
    code: |
      import argparse
      cli = argparse.ArgumentParser()
      cli.add_argument("pairs")
      args = cli.parse_args(["6"])
      print(args.pairs * 2)
    expectedOutput: '12'
    actualOutput: '66'
    corrections:
      - { line: 3, code: 'cli.add_argument("pairs", type=int)' }
      - { line: 5, code: print(int(args.pairs) * 2) }
    explanation: An argument stays a string unless you give it a `type`. With `type=int`, a word also gets a clear error message.

  - id: options
    kind: code
    title: Options and flags
    body: |
      A name that starts with `--` is an **option**. It can come anywhere, or
      be left out, and then it has its `default`.

      `action="store_true"` makes a **flag**, an option with no value. It is
      `True` when it's there, and `False` when it isn't.

      > A hyphen inside the name becomes an underscore, so `--dry-run` is `args.dry_run`.
    code: |
      from argparse import ArgumentParser

      parser = ArgumentParser()
      parser.add_argument(
          "--days", type=int, default=30
      )
      parser.add_argument(
          "--dry-run", action="store_true"
      )

      for line in ["", "--dry-run --days 7"]:
          args = parser.parse_args(line.split())
          print(args.days, args.dry_run)
    expectedOutput: |
      30 False
      7 True

  - id: given-or-not
    kind: quiz
    format: match-pairs
    title: Given, or left out?
    code: |
      from argparse import ArgumentParser
      cli = ArgumentParser()
      cli.add_argument("--size")
      cli.add_argument("--note")
      cli.add_argument("--count", default=1)
      args = cli.parse_args(["--size", "8"])
    pairs:
      - [args.size, '"8"']
      - [args.count, '1']
      - [print(args.note), None]
      - [args.colour, AttributeError]
    explanation: An option that is left out gets its default, which is `None` unless you choose another. One that is given is a string, unless it has a `type`.

  - id: describe-the-options
    kind: exercise
    title: A label printer
    body: |
      The parser already takes the label's `text`. Add two more arguments:

      - `--copies`, a whole number, which is 1 if it's left out
      - `--fragile`, a flag

      Run and Check call `parse_args()` for you, so leave that out.
    starterCode: |
      from argparse import ArgumentParser

      parser = ArgumentParser()
      parser.add_argument("text")
      # Add --copies and --fragile
    solution: |
      from argparse import ArgumentParser

      parser = ArgumentParser()
      parser.add_argument("text")
      parser.add_argument(
          "--copies", type=int, default=1
      )
      parser.add_argument(
          "--fragile", action="store_true"
      )
    otherSolutions:
      - |
        import argparse
        parser = argparse.ArgumentParser(description="Labels")
        parser.add_argument("-f", "--fragile", action="store_true")
        parser.add_argument("-c", "--copies", default="1", type=int)
        parser.add_argument("text", help="the words")
    incorrectSolutions:
      - |
        from argparse import ArgumentParser
        parser = ArgumentParser()
        parser.add_argument("text")
        parser.add_argument("--copies", default=1)
        parser.add_argument("--fragile", action="store_true")
    tests:
      - testCode: |
          args = parser.parse_args(["Books", "--copies", "3"])
          print([args.text, args.copies, args.fragile])
        expectedStdout: "['Books', 3, False]"
      - testCode: |
          args = parser.parse_args(["Plates", "--fragile"])
          print([args.text, args.copies, args.fragile])
        expectedStdout: "['Plates', 1, True]"
      - testCode: |
          words = "--fragile --copies 12 Jars".split()
          args = parser.parse_args(words)
          print([args.text, args.copies, args.fragile])
        expectedStdout: "['Jars', 12, True]"
        hidden: true
    hints:
      - Each needs its own call to `add_argument()`.
      - The number needs both a `type` and a `default`.
      - The flag is `parser.add_argument("--fragile", action="store_true")`.

  - id: help-text
    kind: code
    title: The manual writes itself
    body: |
      Add a `description`, and some `help` for each argument. Anyone who runs
      your script with `--help` then sees this page.

      If they miss out an argument, or give the wrong kind, `argparse` shows the
      first line, says what is wrong and ends the program. They never see a
      traceback.
    code: |
      from argparse import ArgumentParser

      parser = ArgumentParser(
          description="Share a bill."
      )
      parser.add_argument(
          "bill", help="the total to pay"
      )
      parser.print_help()
    expectedOutput: |
      usage: main.py [-h] bill

      Share a bill.

      positional arguments:
        bill        the total to pay

      options:
        -h, --help  show this help message and exit

  - id: list-tool
    kind: exercise
    title: A tool for tidying lists
    body: |
      Write `main(words)`, which parses a list of arguments and prints lines from
      a text file. It takes the file's name, and three options that apply in
      this order:

      1. `--unique` keeps only the first of any identical lines.
      2. `--sort` sorts the lines.
      3. `--limit 2` keeps only the first 2, or however many are given.

      With no options, print every line.
    inputFiles:
      guests.txt: |
        Uma
        Ben
        Uma
        Ali
    starterCode: |
      from argparse import ArgumentParser
      from pathlib import Path

      def main(words):
          # Describe, parse, then do the job
          pass
    solution: |
      from argparse import ArgumentParser
      from pathlib import Path

      def main(words):
          parser = ArgumentParser()
          parser.add_argument("file", type=Path)
          parser.add_argument("--unique", action="store_true")
          parser.add_argument("--sort", action="store_true")
          parser.add_argument("--limit", type=int)
          args = parser.parse_args(words)

          lines = []
          for line in args.file.read_text().splitlines():
              if args.unique and line in lines:
                  continue
              lines.append(line)
          if args.sort:
              lines.sort()
          # A slice up to None takes everything
          for line in lines[:args.limit]:
              print(line)
    expectedConcepts:
      anyOf: [library:argparse]
      message: That works. Can you let `argparse` read the arguments too?
    otherSolutions:
      - |
        import argparse
        parser = argparse.ArgumentParser()
        parser.add_argument("filename")
        parser.add_argument("--limit")
        for flag in "--sort", "--unique":
            parser.add_argument(flag, action="store_true")
        def main(words):
            args = parser.parse_args(words)
            lines = [line.rstrip("\n") for line in open(args.filename)]
            if args.unique:
                lines = list(dict.fromkeys(lines))
            if args.sort:
                lines = sorted(lines)
            if args.limit is not None:
                lines = lines[:int(args.limit)]
            print("\n".join(lines))
    incorrectSolutions:
      - |
        def main(words):
            lines = open(words[0]).read().splitlines()
            if "--limit" in words:
                lines = lines[:int(words[words.index("--limit") + 1])]
            if "--unique" in words:
                lines = list(dict.fromkeys(lines))
            print("\n".join(sorted(lines) if "--sort" in words else lines))
    tests:
      - { testCode: 'main(["guests.txt", "--sort", "--limit", "2"])', expectedStdout: "Ali\nBen" }
      - { testCode: 'main(["guests.txt"])', expectedStdout: "Uma\nBen\nUma\nAli" }
      - { testCode: 'main(["--unique", "guests.txt"])', expectedStdout: "Uma\nBen\nAli" }
      - inputFiles: { shop.txt: "oat milk\noat milk\nrice\neggs\nrice" }
        testCode: |
          main("--limit 2 --unique shop.txt".split())
          main("shop.txt --sort --unique --limit 9".split())
        expectedStdout: "oat milk\nrice\neggs\noat milk\nrice"
        hidden: true
    hints:
      - Start with only the file's name, and print every line. Then add one option at a time.
      - Call `parser.parse_args(words)`. Two options are flags. `--limit` has `type=int`, and is `None` when it's left out.
      - Collect the lines in a list, skipping one if `args.unique and line in lines`. Sort if asked, then print `lines[:args.limit]`.

cards:
  - id: argument-type
    stepId: positional
    front: How do you make `argparse` give you the argument `people` as an int?
    back: '`parser.add_argument("people", type=int)`'
  - id: option-or-positional
    stepId: options
    front: In `add_argument()`, how does `"--days"` differ from `"days"`?
    back: '`--days` is an option, which can be left out. `days` is positional, and required.'
  - id: flag
    stepId: options
    front: How do you add `--quiet` as a flag that takes no value?
    back: '`parser.add_argument("--quiet", action="store_true")`'
