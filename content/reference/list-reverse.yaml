id: list-reverse
kind: method
topic: Lists and tuples
name: reverse
owner: list
signature: items.reverse()
summary: Turns the list itself back to front.
example:
  code: |
    stops = ["Leeds", "York", "Hull"]
    stops.reverse()
    print(stops)
  expectedOutput: '[''Hull'', ''York'', ''Leeds'']'
mistake: It returns `None`. For a reversed copy, use `items[::-1]`.
relatedIds: [reversed, list-sort, slicing]
stepId: sorting/sort-in-place
aliases: [reverse a list, flip a list, back to front]
