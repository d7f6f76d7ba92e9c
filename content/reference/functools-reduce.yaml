id: functools-reduce
kind: function
topic: Functions
name: reduce
owner: functools
signature: reduce(function, items, initial)
summary: Combines items, two at a time, into one value.
parameters:
  function: Takes the result so far and the next item.
  items: The items to combine.
  initial: The value to start from. Optional.
example:
  code: |
    from functools import reduce
    def add_digit(total, digit):
        return total * 10 + digit

    print(reduce(add_digit, [4, 0, 7]))
  expectedOutput: '407'
relatedIds: [sum, itertools-accumulate]
aliases: [fold, Array.reduce, aggregate, combine into one value]
