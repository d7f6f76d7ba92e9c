id: sys-stdout
kind: attribute
topic: Input and output
name: stdout
owner: sys
signature: sys.stdout
summary: The program's output, as a file that you can write to.
example:
  code: |
    import sys
    sys.stdout.write("No newline")
    sys.stdout.write(" is added\n")
  expectedOutput: No newline is added
relatedIds: [print, sys-stderr]
aliases: [standard output, System.out, process.stdout]
