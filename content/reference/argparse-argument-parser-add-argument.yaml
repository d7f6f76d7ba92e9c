id: argparse-argument-parser-add-argument
kind: method
topic: Modules
name: add_argument
owner: argparse.ArgumentParser
signature: parser.add_argument(name, type=None, default=None, action="store", help=None)
summary: Describes one command-line argument.
parameters:
  name: '`"town"` is required. `"--town"` is optional.'
  type=None: A function that converts the text, such as `int`.
  default=None: The value of an option that is left out.
  action="store": '`"store_true"` makes a flag with no value.'
  help=None: What the `--help` page says about it.
example:
  code: |
    from argparse import ArgumentParser
    parser = ArgumentParser()
    parser.add_argument(
        "--cups", type=int, default=1,
        help="how many to order",
    )
    parser.add_argument(
        "--iced", action="store_true"
    )
    args = parser.parse_args(["--iced"])
    print(args.cups, args.iced)
  expectedOutput: 1 True
mistake: '`--dry-run` is stored as `args.dry_run`, with an underscore.'
relatedIds: [argparse-argument-parser-parse-args, argparse-argument-parser]
stepId: argparse/options
aliases: [add an option, store_true]
