id: collections-ordered-dict
kind: class
topic: Dictionaries
name: OrderedDict
owner: collections
signature: OrderedDict(pairs)
summary: A dictionary that can move its keys to either end.
parameters:
  pairs: A dictionary, or pairs of a key and a value. Optional.
example:
  code: |
    from collections import OrderedDict
    recent = OrderedDict(tea=2, pie=6)
    recent.move_to_end("tea")
    print(list(recent))
  expectedOutput: '[''pie'', ''tea'']'
mistake: You don't need it just to keep keys in the order they were added. Every dictionary does that.
relatedIds: [dictionary, collections-deque]
aliases: [ordered dictionary, LinkedHashMap, move_to_end]
