id: comma
kind: term
topic: Variables and types
name: comma
summary: Separates the values in a call, and the items of a collection.
example:
  code: |
    stops = ["Leeds", "York"]
    print("Stops:", len(stops))
  expectedOutput: 'Stops: 2'
mistake: 'It goes between the values and outside their quotes: `print("Seat", 12)`.'
relatedIds: [argument, list-literal, tuple-literal]
stepId: printing-several-things/commas
aliases: [missing comma, forgot a comma]
