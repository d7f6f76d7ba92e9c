id: index-error
kind: exception
topic: Errors
name: IndexError
summary: An index is beyond the end of a list, tuple or string.
example:
  code: |
    stops = ["Leeds", "York", "Hull"]
    print(stops[3])
  expectedError: 'IndexError: list index out of range'
mistake: Three items have the indexes 0, 1 and 2.
relatedIds: [index, len, lookup-error]
stepId: length-and-indexing/index-error
aliases: [list index out of range, out of bounds, ArrayIndexOutOfBoundsException, off by one]
