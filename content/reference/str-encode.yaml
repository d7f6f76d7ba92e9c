id: str-encode
kind: method
topic: Files
name: encode
owner: str
signature: text.encode(encoding="utf-8")
summary: Turns text into the bytes that store it.
parameters:
  encoding="utf-8": The encoding to use.
example:
  code: |
    data = "café".encode()
    print(data)
    print(len(data))
  expectedOutput: |
    b'caf\xc3\xa9'
    5
relatedIds: [bytes-decode, open]
stepId: missing-files-and-encodings/text-is-numbers
aliases: [string to bytes, getBytes, TextEncoder, UTF-8, encoding]
