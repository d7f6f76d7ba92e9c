id: contextlib-suppress
kind: function
topic: Errors
name: suppress
owner: contextlib
signature: suppress(*exceptions)
summary: Leaves a `with` block quietly if it raises certain exceptions.
parameters:
  '*exceptions': The types of exception to ignore.
example:
  code: |
    from contextlib import suppress
    basket = ["tea"]
    with suppress(ValueError):
        basket.remove("jam")
    print(basket)
  expectedOutput: '[''tea'']'
mistake: After the error, the rest of the block is skipped.
relatedIds: [try, except, with]
aliases: [ignore an error, except pass, on error resume next]
