id: bytes-decode
kind: method
topic: Files
name: decode
owner: bytes
signature: data.decode(encoding="utf-8", errors="strict")
summary: Turns bytes back into text.
parameters:
  encoding="utf-8": The encoding that made the bytes.
  errors="strict": '`"replace"` marks unreadable bytes instead of raising an error.'
example:
  code: |
    data = "café".encode("utf-8")
    print(data.decode("utf-8"))
    print(data.decode("latin-1"))
  expectedOutput: |
    café
    cafÃ©
relatedIds: [str-encode, unicode-decode-error]
stepId: missing-files-and-encodings/text-is-numbers
aliases: [bytes to string, TextDecoder, garbled characters]
