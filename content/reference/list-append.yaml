id: list-append
kind: method
topic: Lists and tuples
name: append
owner: list
signature: items.append(item)
summary: Adds one item to the end of a list.
parameters:
  item: The value to add.
example:
  code: |
    jobs = ["shop", "cook"]
    jobs.append("iron")
    print(jobs)
  expectedOutput: '[''shop'', ''cook'', ''iron'']'
mistake: It returns `None`, so `jobs = jobs.append("iron")` loses the list.
relatedIds: [list-extend, list-insert, list-pop]
stepId: changing-a-list/replace-and-append
aliases: [push, push_back, add to a list, add an item, put at the end, ArrayList.add]
