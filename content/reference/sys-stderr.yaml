id: sys-stderr
kind: attribute
topic: Input and output
name: stderr
owner: sys
signature: sys.stderr
summary: A second output, kept apart for errors and warnings.
example:
  code: |
    import sys
    print("Low ink", file=sys.stderr)
  expectedOutput: Low ink
relatedIds: [sys-stdout, logging]
stepId: logging/levels
aliases: [standard error, console.error, System.err]
