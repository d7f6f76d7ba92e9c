id: kept-files
kind: term
topic: Files
name: keeping files
summary: Each run in Snakelet starts afresh, unless you tap Keep on a written file in the Playground.
example:
  code: |
    with open("score.txt", "w") as file:
        file.write("12")
    with open("score.txt") as file:  # the same run
        print(file.read())
  expectedOutput: '12'
mistake: A file that one run wrote is gone in the next, so keep it, or write it before you read it.
relatedIds: [open, file-mode, file-not-found-error]
aliases: [file was not kept, file disappeared]
