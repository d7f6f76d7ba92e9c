id: io-text-io-wrapper-closed
kind: attribute
topic: Files
name: closed
owner: io.TextIOWrapper
signature: file.closed
summary: True once a file has been closed.
example:
  code: |
    with open("log.txt", "w") as file:
        print(file.closed)
    print(file.closed)
  expectedOutput: |
    False
    True
relatedIds: [io-text-io-wrapper-close, with]
aliases: [is the file open, I/O operation on closed file]
