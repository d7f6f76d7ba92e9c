id: encoding
kind: term
topic: Files
name: encoding
summary: The rule that turns text into the bytes of a file, and back.
example:
  code: |
    data = "café".encode("utf-8")
    print(len(data), data.decode("utf-8"))
  expectedOutput: '5 café'
mistake: 'Read a file with the encoding that wrote it, and pass it by name: `encoding="utf-8"`.'
relatedIds: [open, str-encode, unicode-decode-error]
stepId: missing-files-and-encodings/say-which-encoding
aliases: [character set]
