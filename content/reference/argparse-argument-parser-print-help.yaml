id: argparse-argument-parser-print-help
kind: method
topic: Modules
name: print_help
owner: argparse.ArgumentParser
signature: parser.print_help()
summary: Prints the page that `--help` shows.
example:
  code: |
    from argparse import ArgumentParser
    parser = ArgumentParser()
    parser.print_help()
  expectedOutput: |
    usage: main.py [-h]

    options:
      -h, --help  show this help message and exit
relatedIds: [argparse-argument-parser]
stepId: argparse/help-text
aliases: [usage message]
