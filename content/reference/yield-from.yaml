id: yield-from
kind: keyword
topic: Loops
name: yield from
signature: yield from items
summary: Hands out every item of a collection or generator, one at a time.
example:
  code: |
    def list_courses():
        yield "soup"
        yield from ["pie", "cake"]

    print(list(list_courses()))
  expectedOutput: '[''soup'', ''pie'', ''cake'']'
relatedIds: [yield, itertools-chain]
aliases: [yield*, delegate to a generator, yield every item]
