id: list-extend
kind: method
topic: Lists and tuples
name: extend
owner: list
signature: items.extend(more)
summary: Adds every item of another collection to the end of a list.
parameters:
  more: The items to add.
example:
  code: |
    basket = ["tea"]
    basket.extend(["jam", "rice"])
    print(basket)
  expectedOutput: '[''tea'', ''jam'', ''rice'']'
mistake: A string is added letter by letter. Use `append()` for one word.
relatedIds: [list-append, addition]
stepId: changing-a-list/insert-and-extend
aliases: [addAll, add several items, merge lists, join two lists]
