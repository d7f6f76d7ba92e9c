id: bytes
kind: term
topic: Files
name: bytes
signature: b"text"
summary: Raw data, as a file stores it, in a row of numbers from 0 to 255.
example:
  code: |
    data = "Hi".encode()
    print(data)
    print(list(data))
  expectedOutput: |
    b'Hi'
    [72, 105]
mistake: Bytes never equal text, so `b"Hi" == "Hi"` is `False`. Call `decode()` first.
relatedIds: [bytes-decode, str-encode, encoding]
stepId: missing-files-and-encodings/text-is-numbers
aliases: [binary data, byte string]
