id: list-clear
kind: method
topic: Lists and tuples
name: clear
owner: list
signature: items.clear()
summary: Removes every item from a list.
example:
  code: |
    basket = ["tea", "jam"]
    basket.clear()
    print(basket)
  expectedOutput: '[]'
relatedIds: [list-pop, del]
aliases: [empty a list, remove all items, reset a list]
