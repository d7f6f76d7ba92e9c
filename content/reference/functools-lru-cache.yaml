id: functools-lru-cache
kind: function
topic: Functions
name: lru_cache
owner: functools
signature: '@lru_cache(maxsize=128)'
summary: Like `cache`, but keeps only the most recently used results.
parameters:
  maxsize=128: How many results to keep.
example:
  code: |
    from functools import lru_cache
    @lru_cache(maxsize=1)
    def look_up(name):
        print("Finding", name)

    names = ["Al", "Al", "Bo", "Al"]
    for name in names:
        look_up(name)
  expectedOutput: |
    Finding Al
    Finding Bo
    Finding Al
relatedIds: [functools-cache]
aliases: [limited cache, least recently used]
