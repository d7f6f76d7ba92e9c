id: unicode-decode-error
kind: exception
topic: Errors
name: UnicodeDecodeError
summary: Some bytes are not valid text in the encoding used to read them.
example:
  code: |
    data = "café".encode("latin-1")
    try:
        data.decode("utf-8")
    except UnicodeDecodeError:
        print("That is not UTF-8")
  expectedOutput: That is not UTF-8
relatedIds: [bytes-decode, open]
stepId: missing-files-and-encodings/say-which-encoding
aliases: [codec can't decode byte, wrong encoding, charmap, invalid start byte]
