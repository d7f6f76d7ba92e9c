id: pprint
kind: module
topic: Input and output
name: pprint
signature: import pprint
summary: Lays out nested data so that it is easier to read.
example:
  code: |
    import pprint
    prices = {"tea": 2, "pie": 6}
    pprint.pprint(prices, width=12)
  expectedOutput: |
    {'pie': 6,
     'tea': 2}
relatedIds: [pprint-pprint, print]
aliases: [pretty printer, pformat]
