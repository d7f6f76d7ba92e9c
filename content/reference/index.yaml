id: index
kind: syntax
topic: Lists and tuples
name: index
signature: items[index]
summary: Picks one item or character by its position, counting from 0.
example:
  code: |
    stops = ["Leeds", "York", "Hull"]
    print(stops[0])
    print(stops[-1])
    print("Leeds"[3])
  expectedOutput: |
    Leeds
    Hull
    d
mistake: The last index is one less than the length. `-1` also reaches the last item.
relatedIds: [slicing, index-error, len]
stepId: length-and-indexing/index-from-zero
aliases: [indexing, square brackets, subscript, charAt, first item, last item, negative index, get an element, nth character]
concepts: ['syntax:subscript']
