id: eof-error
kind: exception
topic: Errors
name: EOFError
summary: '`input()` asked for a line, but the input had run out.'
example:
  code: |
    import io, sys
    sys.stdin = io.StringIO("")  # empty
    try:
        input()
    except EOFError:
        print("No more input")
  expectedOutput: No more input
relatedIds: [input]
aliases: [EOF when reading a line, end of input, ran out of input]
