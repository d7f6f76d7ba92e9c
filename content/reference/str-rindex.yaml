id: str-rindex
kind: method
topic: Strings
name: rindex
owner: str
signature: text.rindex(piece)
summary: Gives the index where a piece of text last appears.
parameters:
  piece: The text to look for.
example:
  code: |
    path = "trips/rome/day1"
    print(path.rindex("/"))
  expectedOutput: '10'
mistake: A missing piece raises a `ValueError`, where `rfind()` gives -1.
relatedIds: [str-rfind, str-index]
aliases: [last position of a character, index from the right]
