id: itertools-zip-longest
kind: function
topic: Algorithms
name: zip_longest
owner: itertools
signature: zip_longest(*collections, fillvalue=None)
summary: Like `zip()`, but carries on to the end of the longest collection.
parameters:
  '*collections': The collections to walk through together.
  fillvalue=None: What stands in for a missing item.
example:
  code: |
    from itertools import zip_longest
    pairs = zip_longest("AB", [7],
                        fillvalue=0)
    print(list(pairs))
  expectedOutput: '[(''A'', 7), (''B'', 0)]'
relatedIds: [zip]
aliases: [zip uneven lists, pad the shorter list]
