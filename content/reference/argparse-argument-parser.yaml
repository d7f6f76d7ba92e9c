id: argparse-argument-parser
kind: class
topic: Modules
name: ArgumentParser
owner: argparse
signature: ArgumentParser(description=None)
summary: Holds the description of the arguments that a script accepts.
parameters:
  description=None: A sentence for the `--help` page. Give it by name.
example:
  code: |
    from argparse import ArgumentParser
    parser = ArgumentParser()
    parser.add_argument("town")
    print(parser.parse_args(["Ayr"]).town)
  expectedOutput: Ayr
relatedIds: [argparse-argument-parser-add-argument, argparse-argument-parser-parse-args, argparse-argument-parser-print-help]
stepId: argparse/positional
aliases: [command line tool]
