id: str-index
kind: method
topic: Strings
name: index
owner: str
signature: text.index(piece, start)
summary: Gives the index where a piece of text first appears.
parameters:
  piece: The text to look for.
  start: The index to search from. Optional.
example:
  code: |
    grades = "ABCDE"
    print(grades.index("C"))
  expectedOutput: '2'
mistake: A missing piece raises a `ValueError`, where `find()` gives -1.
relatedIds: [str-find, str-rindex, list-index]
aliases: [position of a character, where is a letter, place in the alphabet]
