id: argparse
items:
  - id: optional-with-default
    format: fill-gaps
    body: No arguments are given.
    code: |
      from argparse import ArgumentParser
      cli = ArgumentParser()
      cli.add_argument(____, ____=3)
      print(cli.parse_args([]).laps)
    answer: ['"--laps"', default]
    distractors: ['"laps"', type]
    expectedOutput: '3'
    explanation: A name that starts with `--` is an option. Left out, it takes its `default`.

  - id: positional-order
    format: order-lines
    leadingCode: |
      from argparse import ArgumentParser
    code: |
      cli = ArgumentParser()
      cli.add_argument("start")
      cli.add_argument("end")
      args = cli.parse_args(["Ayr", "Rye"])
      print(args.start, "to", args.end)
    expectedOutput: Ayr to Rye
    explanation: Describe every argument before you parse. Positional ones are filled in the order in which you added them.

  - id: hyphen-in-a-name
    format: select-line
    code: |
      from argparse import ArgumentParser
      cli = ArgumentParser()
      cli.add_argument("--top-up")
      words = ["--top-up", "5"]
      args = cli.parse_args(words)
      print(args.top-up)
    expectedOutput: '5'
    actualOutput: AttributeError
    corrections:
      - { line: 6, code: print(args.top_up) }
    explanation: Python reads a hyphen as a minus sign, so `argparse` stores `--top-up` as `top_up`.

  - id: flag-and-number
    format: match-pairs
    code: |
      from argparse import ArgumentParser
      cli = ArgumentParser()
      cli.add_argument("cups", type=int)
      cli.add_argument("table")
      cli.add_argument(
          "--iced", action="store_true")
      args = cli.parse_args(["2", "2"])
    pairs:
      - [args.cups, '2']
      - [args.table, '"2"']
      - [args.iced, 'False']
    explanation: An argument is a string unless it has a `type`. A flag that is left out is `False`.
