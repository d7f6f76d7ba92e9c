id: str-rpartition
kind: method
topic: Strings
name: rpartition
owner: str
signature: text.rpartition(separator)
summary: Cuts text in three at the last appearance of a separator.
parameters:
  separator: Where to cut. If it is missing, the first two parts are empty.
example:
  code: |
    name = "trip.day1.jpg"
    print(name.rpartition("."))
  expectedOutput: ('trip.day1', '.', 'jpg')
relatedIds: [str-partition, str-rsplit]
aliases: [split once from the right, after the last separator]
