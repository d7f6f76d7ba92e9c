id: io-text-io-wrapper-write
kind: method
topic: Files
name: write
owner: io.TextIOWrapper
signature: file.write(text)
summary: Writes text to a file.
parameters:
  text: A string. Convert a number with `str()` first.
example:
  code: |
    with open("log.txt", "w") as file:
        file.write("Ran 5 km\n")
    with open("log.txt") as file:
        print(file.read())
  expectedOutput: Ran 5 km
mistake: Unlike `print()`, it adds no newline. End each line with `\n`.
relatedIds: [io-text-io-wrapper-writelines, open, print]
stepId: writing-and-appending/first-write
aliases: [save text to a file, fprintf, fputs, writeFile]
