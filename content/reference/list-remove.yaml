id: list-remove
kind: method
topic: Lists and tuples
name: remove
owner: list
signature: items.remove(value)
summary: Removes the first item that equals a value.
parameters:
  value: The value to remove, not its index.
example:
  code: |
    basket = ["tea", "jam", "tea"]
    basket.remove("tea")
    print(basket)
  expectedOutput: '[''jam'', ''tea'']'
mistake: A missing value raises a `ValueError`. Check with `in` first.
relatedIds: [list-pop, del, comprehension-filter]
stepId: changing-a-list/take-items-out
aliases: [delete from a list, remove an item by value, take out of a list]
