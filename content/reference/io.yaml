id: io
kind: module
topic: Files
name: io
signature: import io
summary: The types behind open files, including files held in memory.
example:
  code: |
    import io
    file = io.StringIO("eggs\nflour\n")
    print(file.readlines())
  expectedOutput: '[''eggs\n'', ''flour\n'']'
relatedIds: [io-string-io, open]
aliases: [streams, file objects, TextIOWrapper]
