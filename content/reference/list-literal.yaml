id: list-literal
kind: syntax
topic: Lists and tuples
name: list
signature: '[a, b, c]'
summary: Holds items in order, and can grow, shrink and change.
example:
  code: |
    basket = ["tea", "jam"]
    basket[1] = "honey"
    basket.append("rice")
    print(basket)
  expectedOutput: '[''tea'', ''honey'', ''rice'']'
mistake: Miss a comma between two strings, and Python joins them into one.
relatedIds: [index, list-append, list, tuple-literal]
stepId: lists/many-values-one-name
aliases: [array, ArrayList, vector, make a list, create a list, empty list, '[]', store many values]
concepts: ['syntax:list']
