id: sys-argv
kind: attribute
topic: Modules
name: argv
owner: sys
signature: sys.argv
summary: The script's name and the words typed after it, as a list.
example:
  code: |
    import sys
    # A terminal fills this in for you
    sys.argv = ["share.py", "90"]
    print(int(sys.argv[1]) / 4)
  expectedOutput: '22.5'
mistake: The first argument is at index 1, and it is always text.
relatedIds: [argparse, input]
stepId: moving-to-a-computer/arguments
aliases: [command line arguments, process.argv, argc, script arguments]
