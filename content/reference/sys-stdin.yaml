id: sys-stdin
kind: attribute
topic: Input and output
name: stdin
owner: sys
signature: sys.stdin
summary: The program's input, as a file that you can read.
example:
  code: |
    import sys
    line = sys.stdin.readline()
    print(repr(line))
  stdin: Ana
  expectedOutput: |
    Ana
    'Ana\n'
mistake: Unlike `input()`, its `readline()` keeps the newline.
relatedIds: [input, sys-stdout]
aliases: [standard input, System.in, read all input]
