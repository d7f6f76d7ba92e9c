id: argparse-argument-parser-parse-args
kind: method
topic: Modules
name: parse_args
owner: argparse.ArgumentParser
signature: parser.parse_args(args=None)
summary: Checks the arguments, and returns them as attributes of one object.
parameters:
  args=None: A list of strings. Leave it out to read the real command line.
example:
  code: |
    from argparse import ArgumentParser
    parser = ArgumentParser()
    parser.add_argument("laps", type=int)
    args = parser.parse_args(["4"])
    print(args.laps * 400)
  expectedOutput: '1600'
mistake: A bad argument ends the program with `SystemExit`, and not `ValueError`.
relatedIds: [argparse-argument-parser-add-argument, sys-argv]
stepId: argparse/positional
aliases: [read options]
