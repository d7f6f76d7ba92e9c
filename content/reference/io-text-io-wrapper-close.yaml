id: io-text-io-wrapper-close
kind: method
topic: Files
name: close
owner: io.TextIOWrapper
signature: file.close()
summary: Finishes with a file, saving anything still to be written.
example:
  code: |
    file = open("log.txt", "w")
    file.write("Ran 5 km")
    file.close()
    print(file.closed)
  expectedOutput: 'True'
mistake: It is easy to forget. A `with` block closes the file for you.
relatedIds: [with, io-text-io-wrapper-closed, io-text-io-wrapper-flush]
aliases: [fclose, close a file, finish writing]
