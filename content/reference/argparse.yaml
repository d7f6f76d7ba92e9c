id: argparse
kind: module
topic: Modules
name: argparse
signature: import argparse
summary: Reads command-line options, and writes their help text for you.
example:
  code: |
    from argparse import ArgumentParser
    parser = ArgumentParser()
    parser.add_argument("--city")
    words = ["--city", "York"]
    print(parser.parse_args(words).city)
  expectedOutput: York
relatedIds: [argparse-argument-parser, argparse-argument-parser-add-argument, argparse-argument-parser-parse-args, sys-argv]
stepId: argparse/positional
aliases: [command line options, flags, CLI, getopt]
