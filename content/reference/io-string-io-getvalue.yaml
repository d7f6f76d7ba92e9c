id: io-string-io-getvalue
kind: method
topic: Files
name: getvalue
owner: io.StringIO
signature: buffer.getvalue()
summary: Gives all the text in a `StringIO`.
example:
  code: |
    from io import StringIO
    buffer = StringIO()
    print("Total:", 12, file=buffer)
    print(repr(buffer.getvalue()))
  expectedOutput: '''Total: 12\n'''
relatedIds: [io-string-io]
aliases: [contents of a buffer, captured output]
