id: io-text-io-wrapper-writelines
kind: method
topic: Files
name: writelines
owner: io.TextIOWrapper
signature: file.writelines(lines)
summary: Writes several strings to a file, one after another.
parameters:
  lines: A list, or any other collection, of strings.
example:
  code: |
    lines = ["Ran\n", "Swam\n"]
    with open("log.txt", "w") as file:
        file.writelines(lines)
    with open("log.txt") as file:
        print(file.read())
  expectedOutput: |
    Ran
    Swam
mistake: Despite its name, it adds no newlines.
relatedIds: [io-text-io-wrapper-write, io-text-io-wrapper-readlines]
aliases: [write a list to a file, save several lines]
