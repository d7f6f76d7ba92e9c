id: del
kind: keyword
topic: Variables and types
name: del
signature: del items[index]
summary: Deletes an item, a key or a variable.
example:
  code: |
    jobs = ["shop", "cook", "iron"]
    del jobs[0]
    print(jobs)
  expectedOutput: '[''cook'', ''iron'']'
relatedIds: [list-pop, list-remove, dict-pop]
stepId: changing-a-list/take-items-out
aliases: [delete, delete a key, remove by index, delete a variable, erase, unset]
concepts: ['syntax:del']
