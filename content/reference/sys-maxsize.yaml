id: sys-maxsize
kind: attribute
topic: Modules
name: maxsize
owner: sys
signature: sys.maxsize
summary: The upper limit on the length of a list or string.
example:
  code: |
    import sys
    print(sys.maxsize + 1 > sys.maxsize)
  expectedOutput: 'True'
mistake: It is not the largest `int`. Whole numbers can grow as far as memory allows.
relatedIds: [math-inf, int]
aliases: [INT_MAX, Integer.MAX_VALUE, largest integer]
